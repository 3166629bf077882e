import fc from 'fast-check';
import {BackupError} from '../../src/services/backup/backupError';
import {serializeBackup} from '../../src/services/backup/serializeBackup';
import {ignoreProgress} from '../../src/services/storage/batches';
import {
  createSample,
  EXPORT_DATE,
  exportBackup,
  listWrites,
  openRepository,
  openWithRecords,
  readBackupContent,
  replaceJsonValue,
} from './testHistory';

const RECORDS = createSample(30);
const TEXT = serializeBackup(RECORDS, EXPORT_DATE);
const BYTES = Buffer.from(TEXT);

function listNodes(
  value: unknown,
  path: string[] = [],
): {path: string[]; value: unknown}[] {
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, child]) => [
      {path: [...path, key], value: child},
      ...listNodes(child, [...path, key]),
    ],
  );
}

function replaceValue(path: string[], value: unknown) {
  return replaceJsonValue(TEXT, path.join('.'), value);
}

const NODES = listNodes(JSON.parse(TEXT));
const nodeArbitrary = fc.noBias(fc.constantFrom(...NODES));
const offsetArbitrary = fc.noBias(fc.nat(BYTES.length - 1));

const mutatedContentArbitrary = fc.oneof(
  offsetArbitrary.map(offset => BYTES.subarray(0, offset)),
  fc
    .tuple(offsetArbitrary, fc.nat(3), fc.uint8Array({maxLength: 3}))
    .map(([offset, deleteCount, bytes]) =>
      Buffer.concat([
        BYTES.subarray(0, offset),
        bytes,
        BYTES.subarray(offset + deleteCount),
      ]),
    ),
  fc
    .tuple(
      nodeArbitrary,
      fc.oneof(
        fc.jsonValue({maxDepth: 1}),
        fc.constantFrom(
          undefined,
          null,
          -1,
          2 ** 53,
          '__proto__',
          'constructor',
          '9999-12-31',
          '0000-01-01T00:00:00.000Z',
        ),
      ),
    )
    .map(([{path}, value]) => replaceValue(path, value)),
  // Another value of the same field passes the schema, and reaches the later rules.
  nodeArbitrary.chain(({path}) =>
    fc
      .constantFrom(...NODES.filter(node => node.path.at(-1) === path.at(-1)))
      .map(({value}) => replaceValue(path, value)),
  ),
);

it('refuses a mutated file without a write, or imports it into a usable history', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(mutatedContentArbitrary, async content => {
    const {storage, repository} = await openWithRecords(RECORDS.slice(0, 1));
    const result = await readBackupContent(content)
      .then(({records}) => repository.importRecords(records, ignoreProgress))
      .catch((error: unknown) => error);
    if (result instanceof BackupError) {
      outcomes.add(result.reason);
      expect(listWrites(storage)).toEqual([]);
      return;
    }
    outcomes.add('imported');
    expect(result).toEqual((await openRepository(storage)).snapshot);
    const {records} = await readBackupContent(await exportBackup(repository));
    expect(records.flatMap(({attempts}) => attempts)).toEqual(
      expect.arrayContaining(RECORDS[0]!.attempts),
    );
  });
  await fc.assert(property, {seed: 1, numRuns: 1000});
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['imported', 'invalidJson', 'impossibleValue']),
  );
});
