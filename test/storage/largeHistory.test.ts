import {generateUuid} from '../builders/sessions';
import {runRoundTrip} from './largeHistory';
import {createSample, listIndexes} from './testHistory';

const SAMPLE_ATTEMPT_COUNT = 2500;
const SAMPLE_SPAN_MS = 90 * 86_500_000;
const SAMPLE = createSample(SAMPLE_ATTEMPT_COUNT);

/** Repeats `SAMPLE` at later dates, which is much faster than grading every answer. */
function repeatSample(attemptCount: number) {
  return listIndexes(attemptCount / SAMPLE_ATTEMPT_COUNT).flatMap(copyIndex => {
    const shiftDate = (text: string) =>
      new Date(Date.parse(text) + copyIndex * SAMPLE_SPAN_MS)
        .toJSON()
        .slice(0, text.length);
    return SAMPLE.map(({session, attempts}) => {
      const sessionId = generateUuid();
      return {
        session: {
          ...session,
          id: sessionId,
          startedAt: shiftDate(session.startedAt),
          endedAt: shiftDate(session.endedAt!),
        },
        attempts: attempts.map(attempt => ({
          ...attempt,
          id: generateUuid(),
          sessionId,
          answeredAt: shiftDate(attempt.answeredAt),
          localDate: shiftDate(attempt.localDate),
        })),
      };
    });
  });
}

async function countStorageCosts(attemptCount: number) {
  const costs: Record<
    string,
    {callCount: number; keyCount: number; byteCount: number}
  > = {};
  const {sourceSnapshot, importedSnapshot} = await runRoundTrip(
    repeatSample(attemptCount),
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
    expect(launch!.byteCount).toBeLessThan(500_000);
    expect(submit).toMatchObject({callCount: 1, keyCount: 4});
    expect(submit!.byteCount).toBeLessThan(500_000);
  }
}, 300_000);
