import {
  findDuplicateId,
  hasLostAttempts,
  listImpossibleValues,
} from '../../domain/backupRecordRules';
import {mergeRecords} from '../../domain/mergeRecords';
import {countAttempts, type SessionRecord} from '../../domain/session';
import {BackupError} from '../backup/backupError';
import type {KeyValueDatabase} from '../types';
import {scaleProgress} from './batches';
import {
  listReplacingRecords,
  rebuildStats,
  writeGeneration,
} from './generationWrite';
import {scanHistory} from './historyScan';
import type {HistoryState, LoadedHistory} from './historyState';
import {
  exceedsByteCount,
  MAX_KEYS_PER_CALL,
  MAX_VALUE_BYTE_COUNT,
} from './limits';
import type {ProgressListener} from './types';

/** The commit also writes the stats, the active session and page 0. */
const MAX_REPLACING_RECORD_COUNT = MAX_KEYS_PER_CALL - 3;

/** Leaves room for years of further answers. */
const MAX_IMPORTED_STATS_BYTE_COUNT = 0.9 * MAX_VALUE_BYTE_COUNT;

export async function importHistory(
  database: KeyValueDatabase,
  history: HistoryState,
  importedRecords: readonly SessionRecord[],
  onProgress: ProgressListener,
): Promise<LoadedHistory> {
  const scan = await scanHistory(
    database,
    history,
    scaleProgress(onProgress, 0, 0.3),
  );
  const records = mergeRecords(scan.records, importedRecords);
  if (records.every((record, index) => record === scan.records[index])) {
    onProgress(1);
    return {history, hasDataLoss: false};
  }

  const replacingRecords = listReplacingRecords(scan, records);
  if (
    replacingRecords.some(record => listImpossibleValues(record).length > 0) ||
    findDuplicateId(records) !== null
  ) {
    throw new BackupError('conflict');
  }
  const stats = await rebuildStats(
    records,
    scaleProgress(onProgress, 0.3, 0.6),
  );
  if (
    replacingRecords.length > MAX_REPLACING_RECORD_COUNT ||
    exceedsByteCount(JSON.stringify(stats), MAX_IMPORTED_STATS_BYTE_COUNT)
  ) {
    throw new BackupError('storageLimit');
  }

  const isRunEnded = records.some(
    ({session}) =>
      session.id === history.activeRun?.session.id &&
      session.state !== 'active',
  );
  return {
    history: await writeGeneration(
      database,
      scan,
      {records, stats, activeRun: isRunEnded ? null : history.activeRun},
      scaleProgress(onProgress, 0.6, 1),
    ),
    hasDataLoss:
      countAttempts(scan.records) < history.stats.totals.attempts &&
      records.some(hasLostAttempts),
  };
}
