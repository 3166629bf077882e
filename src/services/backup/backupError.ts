const MESSAGES = {
  tooLarge: 'The file exceeds MAX_BACKUP_BYTE_COUNT',
  unreadable: 'The platform failed to read the file',
  empty: 'The file is empty',
  wrongEncoding:
    'The file was saved in, or converted from, a non-UTF-8 encoding',
  invalidJson: 'The file is truncated or is not JSON',
  otherFormat: 'The file is JSON but not a Shiwakefuda backup',
  newerVersion: 'The formatVersion of the file is above the supported one',
  impossibleValue: 'The file holds an impossible value',
  conflict: 'A session in the file contradicts the stored history',
  storageLimit: 'The merged history would exceed the storage limits',
};

export type BackupErrorReason = keyof typeof MESSAGES;

/** A refused export or import. Stored data is unchanged. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** For `impossibleValue`, a path such as `sessions.3.attempts.0.pointsEarned`. */
  readonly path: string | null;

  constructor(reason: BackupErrorReason, path: string | null = null) {
    super(path === null ? MESSAGES[reason] : `${MESSAGES[reason]} at ${path}`);
    this.name = 'BackupError';
    this.reason = reason;
    this.path = path;
  }
}
