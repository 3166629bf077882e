import {createAdStateRepository} from '../../src/services/storage/adStateRepository';
import {ignoreProgress} from '../../src/services/storage/batches';
import {createMemoryStorage} from '../fakes/memoryStorage';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import {
  listWrites,
  openRepository,
  openWithRecords,
  readBackupContent,
} from './testHistory';

// Learners hold data in these formats. When a test fails, add a migration and keep the fixture.

it('opens stored data of version 1', async () => {
  const storage = createMemoryStorage(storageV1);
  const {repository, snapshot} = await openRepository(storage);
  const records = await repository.readAllRecords(ignoreProgress);
  expect(listWrites(storage)).toEqual([]);
  expect(records.flatMap(({attempts}) => attempts)).toHaveLength(44);
  expect(records.map(({session}) => session.mode)).toEqual([
    'standard',
    'timeAttack',
    'weakness',
    'single',
    'mockExam',
    'dailyReview',
    'standard',
  ]);
  expect(snapshot).toMatchObject({
    hasDataLoss: false,
    settings: {soundOn: false, theme: 'dark', examDate: '2027-02-28'},
    stats: {
      totals: {attempts: 44, correct: 19},
      personalBests: {both: {score: 1122}},
      lastExamScores: {'3': {score: 12}},
    },
    activeRun: {position: 1, attempts: [{isCorrect: true}]},
  });
  expect(snapshot.activeRun?.items[1]?.draft.debit[0]?.account).toBe(
    '普通預金ひつじ銀行',
  );
  expect(
    await createAdStateRepository(storage.adState).loadAdState(),
  ).toMatchObject({
    entitlement: {adsRemoved: true},
    trackingStatus: 'denied',
  });
});

it('imports a backup of version 1 with the history that it was exported from', async () => {
  const {records, summary} = await readBackupContent(JSON.stringify(backupV1));
  expect(summary).toEqual({
    exportedAt: '2027-01-10T12:00:00.000Z',
    sessionCount: 7,
    attemptCount: 44,
    firstStudyDate: '2026-12-21',
    lastStudyDate: '2027-01-10',
  });
  const {snapshot} = await openWithRecords(records);
  const source = await openRepository(createMemoryStorage(storageV1));
  expect(records).toEqual(
    await source.repository.readAllRecords(ignoreProgress),
  );
  expect(snapshot.stats.personalBests).toEqual(
    source.snapshot.stats.personalBests,
  );
  expect(snapshot.recentSessions[0]?.state).toBe('abandoned');
});
