import {buildRecord} from '../../../test/builders/sessions';
import {
  createMemoryStorage,
  FAULT_KINDS,
} from '../../../test/fakes/memoryStorage';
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
} from '../../../test/storage/testHistory';
import {
  MAX_ATTEMPTS_PER_SESSION,
  MAX_TOPIC_FILTER_LENGTH,
} from '../../domain/backupRecordRules';
import {MAX_AMOUNT} from '../../domain/journal';
import {abandonIfActive} from '../../domain/mergeRecords';
import type {SessionRecord} from '../../domain/session';
import {ignoreProgress} from './batches';

describe('two copies of one session', () => {
  const oneAnswer = answerQuestion(startRun());
  const twoAnswers = answerQuestion(oneAnswer);
  const completed = answerQuestion(twoAnswers);
  const diverged = answerQuestion(answerQuestion(oneAnswer));
  const abandoned = {...oneAnswer, ...abandonIfActive(oneAnswer)};

  it.each([
    ['active', 'older active', twoAnswers, oneAnswer, 'active', 2, false],
    ['active', 'newer active', oneAnswer, twoAnswers, 'abandoned', 2, true],
    ['active', 'abandoned', twoAnswers, abandoned, 'abandoned', 2, true],
    ['active', 'completed', oneAnswer, completed, 'completed', 3, true],
    ['abandoned', 'active', abandoned, oneAnswer, 'abandoned', 1, false],
    ['abandoned', 'completed', abandoned, completed, 'completed', 3, true],
    ['completed', 'abandoned', completed, abandoned, 'completed', 3, false],
    ['completed', 'diverged', completed, diverged, 'completed', 5, true],
  ])(
    'merges local %s with imported %s',
    async (
      _local,
      _imported,
      local,
      imported,
      state,
      totalCount,
      isWritten,
    ) => {
      const {storage, repository} = await openRepository();
      await repository.saveRun(local);
      storage.calls.length = 0;
      const snapshot = await repository.importRecords(
        [toRecord(imported)],
        ignoreProgress,
      );

      const {records, ...storedSnapshot} = await readConsistentHistory(storage);
      expect(snapshot).toEqual(storedSnapshot);
      expect(records).toMatchObject([{session: {state, totalCount}}]);
      expect(snapshot.activeRun).toEqual(state === 'active' ? local : null);
      expect(listWrites(storage).length > 0).toBe(isWritten);
      const backup = await readBackupContent(await exportBackup(repository));
      expect(backup.records).toEqual(records);
    },
  );
});

it('interleaves sessions by start time, and keeps the active one last and resumable', async () => {
  const [first, second, third] = buildShortRecords(3);
  const [future] = buildShortRecords(1, '2030-01-01');
  const importedRun = answerQuestion(startRun());
  const {storage, repository} = await openWithRecords([second]);
  const run = answerQuestion(startRun());
  await repository.saveRun(run);

  const {activeRun} = await repository.importRecords(
    [first, third, toRecord(importedRun), future],
    ignoreProgress,
  );
  expect(activeRun).toEqual(run);
  const nextRun = answerQuestion(run);
  await repository.saveRun(nextRun);
  expect((await readConsistentHistory(storage)).records).toEqual([
    first,
    second,
    third,
    abandonIfActive(importedRun),
    future,
    toRecord(nextRun),
  ]);
});

it('keeps the order of a file whose clock moved backwards, and writes nothing the second time', async () => {
  const records = buildShortRecords(3).reverse();
  const {storage, repository, snapshot} = await openWithRecords(records);
  expect(await repository.importRecords(records, ignoreProgress)).toEqual(
    snapshot,
  );
  expect(listWrites(storage)).toEqual([]);
  expect((await readConsistentHistory(storage)).records).toEqual(records);
});

it('reports ascending progress up to 1, and lets timers run meanwhile', async () => {
  const {repository} = await openRepository();
  const records = buildShortRecords(350);
  const fractions: number[] = [];
  let fractionAtTimer;
  setTimeout(() => (fractionAtTimer = fractions.at(-1)), 0);
  await repository.importRecords(records, fraction => fractions.push(fraction));

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
  expect(fractionAtTimer).toBeLessThan(1);
});

it.each(FAULT_KINDS)(
  'is atomic under the fault %s at each call',
  async kind => {
    const localRecords = buildShortRecords(110, '2026-12-02');
    const importedRecords = buildShortRecords(110, '2026-12-01');
    const laterRecords = buildShortRecords(1, '2026-12-03');
    const reference = await openWithRecords(localRecords);
    const initialValues = reference.storage.dumpValues();
    await reference.repository.importRecords(importedRecords, ignoreProgress);
    const {calls} = reference.storage;
    const commitIndex = calls.findIndex(({keys}) => keys.includes('v1:stats'));

    for (const skipCount of calls.keys()) {
      const {storage, repository} = await openRepository(
        createMemoryStorage(initialValues),
      );
      storage.injectFault({kind, skipCount});
      const [{status}] = await Promise.allSettled([
        repository.importRecords(importedRecords, ignoreProgress),
      ]);
      expect(status).toBe(skipCount > commitIndex ? 'fulfilled' : 'rejected');

      storage.restartProcess();
      const reopened = await openRepository(storage);
      await reopened.repository.importRecords(laterRecords, ignoreProgress);
      const isCommitted =
        skipCount + Number(kind === 'killAfter') > commitIndex;
      const {records} = await readConsistentHistory(storage);
      expect(records).toEqual([
        ...(isCommitted ? importedRecords : []),
        ...localRecords,
        ...laterRecords,
      ]);
      const pageCount = Math.ceil(records.length / 100);
      expect(await storage.learnerData.getAllKeys()).toHaveLength(
        records.length + pageCount + 2,
      );
    }
  },
);

it('stores a page of the largest sessions that a file can hold', async () => {
  const account = '\u0001'.repeat(40);
  const id = 'a'.repeat(80);
  const attempt = {
    questionId: id,
    topicId: id,
    isCorrect: false,
    userLines: Array(8).fill({side: 'credit', account, amount: MAX_AMOUNT}),
    confusions: Array(8).fill({submitted: account, expected: account}),
  };
  const records = listIndexes(100).map(index =>
    buildRecord(
      Array(index === 0 ? MAX_ATTEMPTS_PER_SESSION : 1).fill(attempt),
      {
        topicFilter: Array(MAX_TOPIC_FILTER_LENGTH).fill(id),
      },
    ),
  );
  const {storage} = await openWithRecords(records);
  expect((await readConsistentHistory(storage)).records).toEqual(records);
});

describe('refusals', () => {
  async function expectRefusal(
    local: SessionRecord[],
    imported: SessionRecord[],
    reason: string,
  ) {
    const {storage, repository} = await openWithRecords(local);
    await expect(
      repository.importRecords(imported, ignoreProgress),
    ).rejects.toMatchObject({reason});
    expect(listWrites(storage)).toEqual([]);
  }

  it('refuses a second set of answers to one exam', () => {
    const exam = startRun({mode: 'mockExam', level: '2'});
    return expectRefusal(
      [answerQuestion(exam)],
      [answerQuestion(exam)],
      'conflict',
    );
  });

  it('refuses an attempt id that another stored session has', () => {
    const local = buildRecord([{}]);
    return expectRefusal([local], [buildRecord(local.attempts)], 'conflict');
  });

  it('refuses stats that would exceed the value limit', () => {
    const records = listIndexes(2500).map(index =>
      buildRecord([{questionId: String(index).padStart(80, 'q')}]),
    );
    return expectRefusal([], records, 'storageLimit');
  });

  it('refuses a commit that would exceed the key limit', () => {
    const local = buildShortRecords(997);
    const extended = local.map(({session}) =>
      buildRecord([{}], {id: session.id}),
    );
    return expectRefusal(local, extended, 'storageLimit');
  });
});
