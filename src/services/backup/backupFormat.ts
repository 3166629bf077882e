export const MAX_BACKUP_BYTE_COUNT = 200_000_000;

export const BACKUP_HEADER = {
  format: 'shiwakefuda-backup',
  formatVersion: 1,
  /** Any re-encoding that garbles the account names also changes this text. */
  appName: '仕訳ふだ',
} as const;
