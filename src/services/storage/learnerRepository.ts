import {DEFAULT_SETTINGS, SettingsSchema} from '../../domain/settings';
import type {KeyValueDatabase} from '../types';
import {importHistory} from './historyImport';
import {loadHistory, repairHistory} from './historyLoad';
import {readPagedSessions, readRecord} from './historyReads';
import {scanHistory} from './historyScan';
import {EMPTY_HISTORY, type LoadedHistory} from './historyState';
import {ACTIVE_SESSION_KEY, SETTINGS_KEY, STATS_KEY} from './learnerKeys';
import {prepareSessionWrite} from './sessionWrite';
import {copyDamagedEntries, createValueParser} from './storedValue';
import {createTaskQueue} from './taskQueue';
import type {LearnerRepository, LearnerSnapshot} from './types';

/** `settings` and `history` mirror the database, and change only after a write succeeds. */
export function createLearnerRepository(
  database: KeyValueDatabase,
): LearnerRepository {
  const enqueueTask = createTaskQueue();
  let isLoaded = false;
  let settings = DEFAULT_SETTINGS;
  let history = EMPTY_HISTORY;

  function enqueueAfterLoad<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(() => {
      if (!isLoaded) {
        throw new Error('loadSnapshot must resolve before any other call');
      }
      return task();
    });
  }

  function applyLoadedHistory(loaded: LoadedHistory): LearnerSnapshot {
    history = loaded.history;
    const {stats, recentSessions, activeRun} = history;
    const {hasDataLoss} = loaded;
    return {settings, stats, recentSessions, activeRun, hasDataLoss};
  }

  return {
    loadSnapshot: () =>
      enqueueTask(async () => {
        const texts = await database.getMany([
          SETTINGS_KEY,
          STATS_KEY,
          ACTIVE_SESSION_KEY,
        ]);
        const loaded = await loadHistory(database, texts);
        const {parseValue, damagedEntries} = createValueParser();
        const storedSettings = parseValue(texts, SETTINGS_KEY, SettingsSchema);
        const areSettingsLost = SETTINGS_KEY in damagedEntries;
        if (areSettingsLost) {
          await copyDamagedEntries(database, damagedEntries);
          await database.removeMany([SETTINGS_KEY]);
        }
        settings = storedSettings ?? DEFAULT_SETTINGS;
        isLoaded = true;
        return applyLoadedHistory({
          history: loaded.history,
          hasDataLoss: loaded.hasDataLoss || areSettingsLost,
        });
      }),

    updateSettings: changes =>
      enqueueAfterLoad(async () => {
        const nextSettings = {...settings, ...changes};
        await database.setMany({[SETTINGS_KEY]: JSON.stringify(nextSettings)});
        settings = nextSettings;
        return settings;
      }),

    saveRun: run =>
      enqueueAfterLoad(async () => {
        const write = prepareSessionWrite(history, run);
        await database.setMany(write.entries);
        history = write.history;
        return {stats: history.stats, recentSessions: history.recentSessions};
      }),

    readSessions: indexes =>
      enqueueAfterLoad(async () => {
        let sessions = await readPagedSessions(database, history, indexes);
        if (!sessions) {
          history = (await repairHistory(database, history)).history;
          sessions = await readPagedSessions(database, history, indexes);
        }
        if (!sessions) {
          throw new Error('A session page is still damaged after its repair');
        }
        return sessions;
      }),

    readAttempts: sessionId =>
      enqueueAfterLoad(
        async () => (await readRecord(database, sessionId))?.attempts ?? null,
      ),

    readAllRecords: onProgress =>
      enqueueAfterLoad(
        async () => (await scanHistory(database, history, onProgress)).records,
      ),

    importRecords: (records, onProgress) =>
      enqueueAfterLoad(async () =>
        applyLoadedHistory(
          await importHistory(database, history, records, onProgress),
        ),
      ),

    resetData: () =>
      enqueueAfterLoad(async () => {
        await database.clear();
        settings = DEFAULT_SETTINGS;
        return applyLoadedHistory({history: EMPTY_HISTORY, hasDataLoss: false});
      }),
  };
}
