import {
  buildShortRecords,
  EXPORT_DATE,
} from '../../../test/storage/testHistory';
import {serializeBackup} from './serializeBackup';

jest.mock('./backupFormat', () => ({
  ...jest.requireActual('./backupFormat'),
  MAX_BACKUP_BYTE_COUNT: 1000,
}));

it('writes only the header and the sessions, without white space', () => {
  const text = serializeBackup(buildShortRecords(1), EXPORT_DATE);
  expect(Object.keys(JSON.parse(text))).toEqual([
    'format',
    'formatVersion',
    'appName',
    'exportedAt',
    'sessions',
  ]);
  expect(text).not.toMatch(/\s/);
});

it('refuses to write a file above the size limit of import', () => {
  expect(() => serializeBackup(buildShortRecords(2), EXPORT_DATE)).toThrow(
    expect.objectContaining({reason: 'tooLarge'}),
  );
});
