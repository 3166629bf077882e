import {hasLostAttempts} from '../../domain/backupRecordRules';
import type {SessionRecord, SessionRun} from '../../domain/session';
import {appendRecords, EMPTY_STATS} from '../../domain/stats';
import type {Stats} from '../../domain/statsSchema';
import type {KeyValueDatabase} from '../types';
import {processInBatches, splitIntoChunks} from './batches';
import type {HistoryScan} from './historyScan';
import {cacheSessions, type HistoryState} from './historyState';
import {
  ACTIVE_SESSION_KEY,
  getAttemptsKey,
  getPageKey,
  isAttemptsKey,
  PAGE_SIZE,
  serializeActiveRun,
  serializeRecord,
  serializeStats,
  STATS_KEY,
} from './learnerKeys';
import {copyDamagedEntries, type Entries} from './storedValue';
import type {ProgressListener} from './types';

interface GenerationContent {
  readonly records: readonly SessionRecord[];
  readonly stats: Stats;
  readonly activeRun: SessionRun | null;
}

export async function rebuildStats(
  records: readonly SessionRecord[],
  onProgress: ProgressListener,
): Promise<Stats> {
  let stats = EMPTY_STATS;
  await processInBatches(
    records,
    batch => {
      stats = appendRecords(stats, batch);
    },
    onProgress,
  );
  return stats;
}

/** The records that replace a readable value, and so must be part of the commit. */
export function listReplacingRecords(
  {storedRecords}: HistoryScan,
  records: readonly SessionRecord[],
): SessionRecord[] {
  return records.filter(
    record => (storedRecords.get(record.session.id) ?? record) !== record,
  );
}

function createRecordEntries(
  records: readonly SessionRecord[],
  minGeneration?: number,
): Entries {
  return Object.fromEntries(
    records.map(record => [
      getAttemptsKey(record.session.id),
      serializeRecord(record, minGeneration),
    ]),
  );
}

/** Damaged attempts stay under their key unless one of `addedRecords` replaces them. */
function selectReplacedEntries(
  damagedEntries: Entries,
  addedRecords: readonly SessionRecord[],
): Entries {
  const addedKeys = new Set(
    addedRecords.map(({session}) => getAttemptsKey(session.id)),
  );
  return Object.fromEntries(
    Object.entries(damagedEntries).filter(
      ([key]) => !isAttemptsKey(key) || addedKeys.has(key),
    ),
  );
}

/** Replaces the history of `scan`. No reader sees a change before the one commit. */
export async function writeGeneration(
  database: KeyValueDatabase,
  scan: HistoryScan,
  {records, stats, activeRun}: GenerationContent,
  onProgress: ProgressListener,
): Promise<HistoryState> {
  const generation = scan.generation + 1;
  const sessions = records.map(({session}) => session);
  const pageEntries = splitIntoChunks(sessions, PAGE_SIZE).map(
    (page, pageIndex) =>
      [getPageKey(generation, pageIndex), JSON.stringify(page)] as const,
  );
  const addedRecords = records.filter(
    record =>
      !scan.storedRecords.has(record.session.id) && !hasLostAttempts(record),
  );
  const removeKeys = (keys: string[]): Promise<void> =>
    processInBatches(keys, batch => database.removeMany(batch));

  await copyDamagedEntries(
    database,
    selectReplacedEntries(scan.damagedEntries, addedRecords),
  );
  // An interrupted import used the same generation, so the commit would expose its keys.
  await removeKeys(scan.staleKeys);
  await processInBatches(
    addedRecords,
    batch => database.setMany(createRecordEntries(batch, generation)),
    onProgress,
  );
  await processInBatches(pageEntries.slice(1), batch =>
    database.setMany(Object.fromEntries(batch)),
  );
  await database.setMany({
    ...createRecordEntries(listReplacingRecords(scan, records)),
    ...Object.fromEntries(pageEntries.slice(0, 1)),
    [ACTIVE_SESSION_KEY]: serializeActiveRun(activeRun),
    [STATS_KEY]: serializeStats(generation, stats),
  });
  // The commit stands if this fails: the next generation removes the pages as stale.
  await removeKeys(scan.pageKeys).catch(() => undefined);

  return {
    generation,
    stats,
    activeRun,
    ...cacheSessions(sessions, sessions.length),
  };
}
