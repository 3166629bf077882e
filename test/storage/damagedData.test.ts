import {abandonIfActive} from '../../src/domain/mergeRecords';
import type {SessionRecord} from '../../src/domain/session';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {appendRecords, EMPTY_STATS} from '../../src/domain/stats';
import {ignoreProgress} from '../../src/services/storage/batches';
import {buildRecord} from '../builders/sessions';
import {
  createMemoryStorage,
  FAULT_KINDS,
  type StoredValues,
} from '../fakes/memoryStorage';
import {
  answerQuestion,
  buildShortRecords,
  exportBackup,
  listIndexes,
  listWrites,
  openRepository,
  openWithRecords,
  readBackupContent,
  readConsistentHistory,
  startRun,
  toRecord,
} from './testHistory';

const DAMAGED_TEXTS = [
  ['unparsable', '{"id":"0000'],
  ['schema-invalid', '{"id":7}'],
  ['missing', undefined],
] as const;

const BEST_RECORD = buildRecord(
  [{pointsEarned: 200, localDate: '2026-11-30'}],
  {mode: 'timeAttack'},
);
const ENDED_RECORDS = [BEST_RECORD, ...buildShortRecords(239)];
const RUN = answerQuestion(startRun());
const RECORDS = [...ENDED_RECORDS, toRecord(RUN)];
const SETTINGS = {...DEFAULT_SETTINGS, soundOn: false};
const BEST_ATTEMPTS_KEY = `v1:attempts:${BEST_RECORD.session.id}`;

let intactValues: StoredValues;

beforeAll(async () => {
  const {storage, repository} = await openWithRecords(ENDED_RECORDS);
  await repository.updateSettings(SETTINGS);
  await repository.saveRun(RUN);
  intactValues = storage.dumpValues();
});

/** An undefined `text` removes the keys. */
function createDamagedStorage(
  keys: string[],
  text: string | undefined,
  values = intactValues,
) {
  const learnerData = {...values.learnerData};
  for (const key of keys) {
    expect(learnerData[key]).toBeDefined();
    if (text === undefined) {
      delete learnerData[key];
    } else {
      learnerData[key] = text;
    }
  }
  return createMemoryStorage({learnerData});
}

function dropAttempts({session}: SessionRecord): SessionRecord {
  return {session, attempts: []};
}

const CASES = [
  {
    name: 'the settings',
    key: 'v1:settings',
    settings: DEFAULT_SETTINGS,
    hasDataLoss: true,
  },
  {name: 'the stats', key: 'v1:stats'},
  {name: 'the first page', key: 'v1:sessions:1:0'},
  {name: 'a middle page', key: 'v1:sessions:1:1'},
  {name: 'the newest page', key: 'v1:sessions:1:2'},
  {
    name: 'the active session',
    key: 'v1:activeSession',
    activeRun: null,
    hasDataLoss: true,
    records: [...ENDED_RECORDS, abandonIfActive(RUN)],
  },
  {
    name: "the active session's attempts",
    key: `v1:attempts:${RUN.session.id}`,
    activeRun: null,
    hasDataLoss: true,
    records: [...ENDED_RECORDS, dropAttempts(abandonIfActive(RUN))],
    stats: {
      ...appendRecords(EMPTY_STATS, ENDED_RECORDS),
      sessionCount: RECORDS.length,
    },
  },
  {
    name: "an ended session's attempts",
    key: BEST_ATTEMPTS_KEY,
    records: [dropAttempts(BEST_RECORD), ...RECORDS.slice(1)],
  },
].map(overrides => ({
  settings: SETTINGS,
  stats: appendRecords(EMPTY_STATS, RECORDS),
  activeRun: RUN,
  hasDataLoss: false,
  records: RECORDS,
  ...overrides,
}));

describe.each(CASES)(
  'damage to $name',
  ({key, records, settings, stats, activeRun, hasDataLoss}) => {
    it.each(DAMAGED_TEXTS)(
      'loses nothing else when the value is %s',
      async (_, text) => {
        const {storage, repository, snapshot} = await openRepository(
          createDamagedStorage([key], text),
        );
        expect(snapshot).toEqual(
          expect.objectContaining({settings, stats, activeRun}),
        );

        const run = answerQuestion(activeRun ?? startRun());
        await repository.saveRun(run);
        const expectedRecords = [
          ...(activeRun ? records.slice(0, -1) : records),
          toRecord(run),
        ];
        const backup = await readBackupContent(await exportBackup(repository));
        expect(backup.records).toEqual(expectedRecords);
        expect(
          await repository.readSessions(listIndexes(expectedRecords.length)),
        ).toEqual(expectedRecords.map(({session}) => session));
        for (const {session, attempts} of expectedRecords) {
          expect(await repository.readAttempts(session.id)).toEqual(
            attempts.length > 0 ? attempts : null,
          );
        }

        const olderRecords = buildShortRecords(2, '2026-01-01');
        const imported = await repository.importRecords(
          olderRecords,
          ignoreProgress,
        );
        const reopened = await openRepository(storage);
        expect(reopened.snapshot).toEqual({...imported, hasDataLoss: false});
        expect(imported.stats.personalBests).toEqual(stats.personalBests);
        expect(
          await reopened.repository.readAllRecords(ignoreProgress),
        ).toEqual([...olderRecords, ...expectedRecords]);
        // Damaged attempts are not replaced, so they stay under their own key.
        const copyKey = key.startsWith('v1:attempts:')
          ? key
          : `corrupt:${key}:0`;
        expect(storage.dumpValues().learnerData[copyKey]).toBe(text);
      },
    );

    it(`reports hasDataLoss ${hasDataLoss} at launch`, async () => {
      const {snapshot} = await openRepository(createDamagedStorage([key], '{'));
      expect(snapshot.hasDataLoss).toBe(hasDataLoss);
    });

    it.each(FAULT_KINDS)(
      'recovers after the fault %s at each call of the launch',
      async kind => {
        const reference = await openRepository(
          createDamagedStorage([key], '{'),
        );
        for (const [skipCount, {method}] of reference.storage.calls.entries()) {
          const storage = createDamagedStorage([key], '{');
          storage.injectFault({kind, skipCount});
          const [{status}] = await Promise.allSettled([
            openRepository(storage),
          ]);
          if (method.startsWith('get')) {
            expect([status, listWrites(storage)]).toEqual(['rejected', []]);
          }
          storage.restartProcess();
          const {snapshot} = await openRepository(storage);
          expect({...snapshot, hasDataLoss}).toEqual(reference.snapshot);
          expect(Object.values(storage.dumpValues().learnerData)).toContain(
            '{',
          );
        }
      },
    );
  },
);

it('rebuilds the stats and every page from the attempts alone', async () => {
  const keys = [
    'v1:stats',
    ...listIndexes(3).map(index => `v1:sessions:1:${index}`),
  ];
  const {storage} = await openRepository(createDamagedStorage(keys, '{'));
  expect((await readConsistentHistory(storage)).records).toEqual(RECORDS);
});

it.each(DAMAGED_TEXTS)(
  'restores %s attempts from a backup',
  async (_, text) => {
    const {storage, repository} = await openRepository(
      createDamagedStorage([BEST_ATTEMPTS_KEY], text),
    );
    const snapshot = await repository.importRecords(RECORDS, ignoreProgress);
    expect(snapshot.hasDataLoss).toBe(false);
    expect((await readConsistentHistory(storage)).records).toEqual(RECORDS);
    expect(
      storage.dumpValues().learnerData[`corrupt:${BEST_ATTEMPTS_KEY}:0`],
    ).toBe(text);
  },
);

it('treats stored attempts that import would refuse as damaged', async () => {
  const text = intactValues.learnerData[BEST_ATTEMPTS_KEY]!.replace(
    '"pointsEarned":200',
    '"pointsEarned":900',
  );
  const {repository} = await openRepository(
    createDamagedStorage([BEST_ATTEMPTS_KEY], text),
  );
  const {records} = await readBackupContent(await exportBackup(repository));
  expect(records[0]).toEqual(dropAttempts(BEST_RECORD));
});

it.each(DAMAGED_TEXTS)(
  'finds the committed generation when the stats are %s after a killed import',
  async (_, text) => {
    const importedRecords = buildShortRecords(120, '2026-01-01');
    let isCommitted = false;
    let isKilled = true;
    for (let skipCount = 0; isKilled; skipCount += 1) {
      const {storage, repository} = await openRepository(
        createMemoryStorage(intactValues),
      );
      storage.injectFault({kind: 'killAfter', skipCount});
      await Promise.allSettled([
        repository.importRecords(importedRecords, ignoreProgress),
      ]);
      isKilled = storage.isKilled();
      isCommitted = listWrites(storage).some(({keys}) =>
        keys.includes('v1:stats'),
      );

      const reopened = await openRepository(
        createDamagedStorage(['v1:stats'], text, storage.dumpValues()),
      );
      expect((await readConsistentHistory(reopened.storage)).records).toEqual([
        ...(isCommitted ? importedRecords : []),
        ...RECORDS,
      ]);
    }
    expect(isCommitted).toBe(true);
  },
);
