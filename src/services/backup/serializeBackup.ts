import {nestRecord} from '../../domain/backupRecord';
import type {SessionRecord} from '../../domain/session';
import {exceedsByteCount} from '../storage/limits';
import {BackupError} from './backupError';
import {BACKUP_HEADER, MAX_BACKUP_BYTE_COUNT} from './backupFormat';

/** Throws `BackupError` when `readBackup` would refuse the result for its size. */
export function serializeBackup(
  records: readonly SessionRecord[],
  exportedAt: Date,
): string {
  const text = JSON.stringify({
    ...BACKUP_HEADER,
    exportedAt,
    sessions: records.map(nestRecord),
  });
  if (exceedsByteCount(text, MAX_BACKUP_BYTE_COUNT)) {
    throw new BackupError('tooLarge');
  }
  return text;
}
