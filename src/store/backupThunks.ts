import {toLocalDate} from '../domain/localDate';
import {countAttempts, type SessionRecord} from '../domain/session';
import type {Stats} from '../domain/statsSchema';
import {
  BackupError,
  type BackupErrorReason,
} from '../services/backup/backupError';
import {readBackup, type Backup} from '../services/backup/readBackup';
import {serializeBackup} from '../services/backup/serializeBackup';
import type {
  LearnerSnapshot,
  ProgressListener,
} from '../services/storage/types';
import type {AppThunk} from './createAppStore';
import {snapshotLoaded} from './learnerSlice';
import {selectActiveRun, selectStats} from './selectors';

export interface HistoryCounts {
  readonly sessionCount: number;
  readonly attemptCount: number;
}

export type BackupResult =
  | {kind: 'exported'; fileName: string; counts: HistoryCounts}
  | {kind: 'nothingToExport' | 'exportCancelled'}
  | {kind: 'exportFailed'; reason: 'readFailed' | 'tooLarge' | 'writeFailed'}
  | {kind: 'validated'; backup: Backup}
  | {kind: 'imported'; addedCounts: HistoryCounts; hasDataLoss: boolean}
  | {kind: 'nothingToImport' | 'importCancelled'}
  | {
      kind: 'importFailed';
      reason: BackupErrorReason | 'storageFailed';
      path?: string | null;
    };

function createImportFailure(
  error: unknown,
  defaultReason: 'unreadable' | 'storageFailed',
): BackupResult {
  return error instanceof BackupError
    ? {kind: 'importFailed', reason: error.reason, path: error.path}
    : {kind: 'importFailed', reason: defaultReason};
}

function createImportResult(
  previousStats: Stats,
  {stats, hasDataLoss}: LearnerSnapshot,
): BackupResult {
  // The repository returns the same `stats` object when it wrote nothing.
  if (stats === previousStats) {
    return {kind: 'nothingToImport'};
  }
  // With `hasDataLoss`, the rebuilt totals can be lower than the previous ones.
  const addedCounts = {
    sessionCount: Math.max(0, stats.sessionCount - previousStats.sessionCount),
    attemptCount: Math.max(
      0,
      stats.totals.attempts - previousStats.totals.attempts,
    ),
  };
  return {kind: 'imported', addedCounts, hasDataLoss};
}

export function exportBackup(
  onProgress: ProgressListener,
): AppThunk<Promise<BackupResult>> {
  return async (_dispatch, _getState, services) => {
    const records = await services.learnerRepository
      .readAllRecords(onProgress)
      .catch(() => null);
    if (records === null) {
      return {kind: 'exportFailed', reason: 'readFailed'};
    }
    if (records.length === 0) {
      return {kind: 'nothingToExport'};
    }
    const now = services.clock.getCurrentDate();
    const fileName = `shiwakefuda-${toLocalDate(now)}.json`;
    const counts = {
      sessionCount: records.length,
      attemptCount: countAttempts(records),
    };
    try {
      const text = serializeBackup(records, now);
      return (await services.backupFiles.saveFile(fileName, text)) === 'saved'
        ? {kind: 'exported', fileName, counts}
        : {kind: 'exportCancelled'};
    } catch (error) {
      const reason = error instanceof BackupError ? 'tooLarge' : 'writeFailed';
      return {kind: 'exportFailed', reason};
    }
  };
}

/** Opens the file picker and validates the selected file. Writes nothing. */
export function pickBackup(
  onProgress: ProgressListener,
): AppThunk<Promise<BackupResult>> {
  return async (_dispatch, _getState, {backupFiles}) => {
    try {
      const file = await backupFiles.pickFile();
      return file
        ? {kind: 'validated', backup: await readBackup(file, onProgress)}
        : {kind: 'importCancelled'};
    } catch (error) {
      return createImportFailure(error, 'unreadable');
    }
  };
}

/** Merges a backup's `records` into the history. */
export function importBackup(
  records: readonly SessionRecord[],
  onProgress: ProgressListener,
): AppThunk<Promise<BackupResult>> {
  return (dispatch, getState, {learnerRepository}) =>
    learnerRepository.importRecords(records, onProgress).then(
      snapshot => {
        const previousStats = selectStats(getState());
        // Storage can still hold a session that launch refused to resume.
        const activeRun = selectActiveRun(getState()) && snapshot.activeRun;
        dispatch(snapshotLoaded({...snapshot, activeRun}));
        return createImportResult(previousStats, snapshot);
      },
      (error: unknown) => createImportFailure(error, 'storageFailed'),
    );
}
