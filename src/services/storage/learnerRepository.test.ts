import {freeze} from '@reduxjs/toolkit';
import {setDraft} from '../../../test/builders/runs';
import {CORRECT_ENTRY} from '../../../test/builders/questions';
import {
  answerQuestion,
  buildShortRecords,
  listWrites,
  openRepository,
  openWithRecords,
  readConsistentHistory,
  startRun,
  toRecord,
} from '../../../test/storage/testHistory';
import {abandonIfActive} from '../../domain/mergeRecords';
import {abandonSession} from '../../domain/session';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {EMPTY_STATS} from '../../domain/stats';
import {createLearnerRepository} from './learnerRepository';

const EMPTY_SNAPSHOT = {
  settings: DEFAULT_SETTINGS,
  stats: EMPTY_STATS,
  recentSessions: [],
  activeRun: null,
  hasDataLoss: false,
};

describe('loadSnapshot', () => {
  it('opens an empty database without writing', async () => {
    const {storage, snapshot} = await openRepository();
    expect(snapshot).toEqual(EMPTY_SNAPSHOT);
    expect(listWrites(storage)).toEqual([]);
  });

  it.each([0, 1, 2])(
    'rejects and refuses writes when read %i fails',
    async skipCount => {
      const {storage, repository: previous} = await openRepository();
      const run = answerQuestion(startRun());
      await previous.saveRun(run);
      storage.calls.length = 0;
      storage.injectFault({kind: 'fail', skipCount});

      const repository = createLearnerRepository(storage.learnerData);
      await expect(repository.loadSnapshot()).rejects.toThrow('Injected fault');
      await expect(repository.saveRun(startRun())).rejects.toThrow(
        'loadSnapshot',
      );
      expect(listWrites(storage)).toEqual([]);
      expect((await repository.loadSnapshot()).activeRun).toEqual(run);
    },
  );
});

describe('saveRun', () => {
  it.each([0, 29, 99, 100, 129, 200])(
    'stores each answer in one call after %i sessions',
    async sessionCount => {
      const records = buildShortRecords(sessionCount);
      const {storage, repository} = await openWithRecords(records);
      let run = startRun();
      await repository.saveRun(run);
      while (run.session.state === 'active') {
        storage.calls.length = 0;
        run = freeze(answerQuestion(run), true);
        const summary = freeze(await repository.saveRun(run), true);

        expect(storage.calls.map(({method}) => method)).toEqual(['setMany']);
        expect(await readConsistentHistory(storage)).toEqual({
          ...EMPTY_SNAPSHOT,
          ...summary,
          activeRun: run.session.state === 'active' ? run : null,
          records: [...records, toRecord(run)],
        });
      }
      expect(await repository.readAttempts(run.session.id)).toEqual(
        run.attempts,
      );
    },
  );

  it('writes only the active session for a draft', async () => {
    const {storage, repository} = await openRepository();
    const run = answerQuestion(startRun());
    const {stats, recentSessions} = await repository.saveRun(run);
    const draftRun = setDraft(run, CORRECT_ENTRY);
    const summary = await repository.saveRun(draftRun);

    expect(storage.calls.at(-1)?.keys).toEqual(['v1:activeSession']);
    expect(summary.stats).toBe(stats);
    expect(summary.recentSessions).toBe(recentSessions);
    expect((await readConsistentHistory(storage)).activeRun).toEqual(draftRun);
  });

  it('drops sessions that end without an attempt', async () => {
    const {storage, repository} = await openRepository();
    const run = startRun();
    await repository.saveRun(startRun());
    await repository.saveRun(run);
    await repository.saveRun({...run, session: abandonSession(run)});
    expect(await readConsistentHistory(storage)).toEqual({
      ...EMPTY_SNAPSHOT,
      records: [],
    });
  });

  it('abandons the stored run in the write of a new one, across a page boundary', async () => {
    const {storage, repository} = await openWithRecords(buildShortRecords(99));
    const firstRun = answerQuestion(startRun({mode: 'timeAttack'}));
    const secondRun = answerQuestion(startRun());
    await Promise.all([firstRun, secondRun].map(repository.saveRun));

    const {records, stats} = await readConsistentHistory(storage);
    expect(storage.calls).toHaveLength(2);
    expect(records.slice(99)).toEqual([
      abandonIfActive(firstRun),
      toRecord(secondRun),
    ]);
    expect(stats.personalBests).toEqual({});
  });

  it('counts an answer once when a failed write is repeated', async () => {
    const {storage, repository} = await openRepository();
    const run = answerQuestion(startRun());
    storage.injectFault({kind: 'fail'});
    await expect(repository.saveRun(run)).rejects.toThrow('Injected fault');
    await repository.saveRun(run);
    expect((await readConsistentHistory(storage)).records).toEqual([
      toRecord(run),
    ]);
  });

  it('refuses a stale run', async () => {
    const {storage, repository} = await openRepository();
    const staleRun = answerQuestion(startRun());
    const run = answerQuestion(staleRun);
    await repository.saveRun(run);
    await expect(repository.saveRun(staleRun)).rejects.toThrow(
      'lacks a stored attempt',
    );
    await repository.saveRun(answerQuestion(run));
    await expect(repository.saveRun(run)).rejects.toThrow('already ended');
    expect((await readConsistentHistory(storage)).stats.totals.attempts).toBe(
      3,
    );
  });
});

it('reads sessions in the order of the indexes, from only their pages', async () => {
  const records = buildShortRecords(250);
  const {storage, repository} = await openWithRecords(records);
  expect(await repository.readSessions([249, 0, 250, 200])).toEqual(
    [249, 0, 200].map(index => records[index]!.session),
  );
  expect(storage.calls.flatMap(({keys}) => keys)).toEqual([
    'v1:sessions:1:2',
    'v1:sessions:1:0',
  ]);
});

it('applies concurrent settings changes in order, except a failed one', async () => {
  const {storage, repository} = await openRepository();
  storage.injectFault({kind: 'fail', skipCount: 1});
  await Promise.allSettled([
    repository.updateSettings({level: '2'}),
    repository.updateSettings({theme: 'dark'}),
    repository.updateSettings({soundOn: false}),
  ]);
  expect((await readConsistentHistory(storage)).settings).toEqual({
    ...DEFAULT_SETTINGS,
    level: '2',
    soundOn: false,
  });
});

it('resets with one clear call, and stores answers afterwards', async () => {
  const {storage, repository} = await openWithRecords(buildShortRecords(120));
  await repository.updateSettings({level: '2'});
  await repository.saveRun(answerQuestion(startRun()));
  storage.calls.length = 0;

  expect(await repository.resetData()).toEqual(EMPTY_SNAPSHOT);
  expect(storage.calls).toMatchObject([
    {databaseName: 'learnerData', method: 'clear'},
  ]);
  const run = answerQuestion(startRun());
  await repository.saveRun(run);
  expect((await readConsistentHistory(storage)).records).toEqual([
    toRecord(run),
  ]);
});
