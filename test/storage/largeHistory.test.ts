import {runRoundTrip} from './largeHistory';
import {createSample} from './testHistory';

async function countStorageCosts(attemptCount: number) {
  const costs: Record<
    string,
    {callCount: number; keyCount: number; byteCount: number}
  > = {};
  const {sourceSnapshot, importedSnapshot} = await runRoundTrip(
    createSample(attemptCount),
    async (name, {calls}, operation) => {
      calls.length = 0;
      const result = await operation();
      costs[name] = {
        callCount: calls.length,
        keyCount: calls.flatMap(({keys}) => keys).length,
        byteCount: calls.reduce((sum, {byteCount}) => sum + byteCount, 0),
      };
      return result;
    },
  );
  expect(sourceSnapshot.stats.totals.attempts).toBe(attemptCount);
  expect(importedSnapshot).toEqual(sourceSnapshot);
  return costs;
}

it('round-trips 100,000 attempts within the Android limits, at linear cost', async () => {
  const smallCosts = await countStorageCosts(10_000);
  const largeCosts = await countStorageCosts(100_000);

  for (const name of ['export', 'import']) {
    for (const metric of ['callCount', 'keyCount', 'byteCount'] as const) {
      expect(
        largeCosts[name]![metric] / smallCosts[name]![metric],
      ).toBeLessThan(11);
    }
  }
  for (const {launch, submit} of [smallCosts, largeCosts]) {
    expect(launch!.callCount).toBe(2);
    expect(launch!.keyCount).toBeLessThanOrEqual(5);
    expect(launch!.byteCount).toBeLessThan(300_000);
    expect(submit).toMatchObject({callCount: 1, keyCount: 4});
    expect(submit!.byteCount).toBeLessThan(300_000);
  }
}, 300_000);
