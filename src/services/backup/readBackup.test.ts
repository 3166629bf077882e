import {buildRecord} from '../../../test/builders/sessions';
import {
  EXPORT_DATE,
  readBackupContent,
  replaceJsonValue,
} from '../../../test/storage/testHistory';
import {ignoreProgress} from '../storage/batches';
import {MAX_BACKUP_BYTE_COUNT} from './backupFormat';
import {readBackup} from './readBackup';
import {serializeBackup} from './serializeBackup';

const RECORDS = [
  buildRecord([
    {localDate: '2027-01-08'},
    {localDate: '2026-12-30', isCorrect: false},
  ]),
  buildRecord([{pointsEarned: 160}, {pointsEarned: 116}], {mode: 'timeAttack'}),
  buildRecord([{pointsEarned: 3}], {mode: 'mockExam'}),
  {...buildRecord([{pointsEarned: 200}], {mode: 'timeAttack'}), attempts: []},
];
const TEXT = serializeBackup(RECORDS, EXPORT_DATE);
const BYTES = Buffer.from(TEXT);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, '\t');

it.each([
  ['as exported', TEXT],
  [
    'with timestamps at another offset',
    TEXT.replaceAll('T03:05:00.000Z', 'T12:05:00+09:00'),
  ],
  ['re-indented', INDENTED_TEXT],
  ['with CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  [
    'with an added entitlement',
    replaceJsonValue(TEXT, 'entitlement', {adsRemoved: true}),
  ],
])('reads a file %s', async (_, text) => {
  expect(await readBackupContent(text)).toEqual({
    records: RECORDS,
    summary: {
      exportedAt: '2027-01-10T12:00:00.000Z',
      sessionCount: 4,
      attemptCount: 5,
      firstStudyDate: '2026-12-30',
      lastStudyDate: '2027-01-10',
    },
  });
});

it('reads the backup of an empty history', async () => {
  expect(
    await readBackupContent(serializeBackup([], EXPORT_DATE)),
  ).toMatchObject({
    records: [],
    summary: {attemptCount: 0, firstStudyDate: null, lastStudyDate: null},
  });
});

it.each([
  ['no bytes', '', 'empty'],
  ['only white space', '\ufeff \r\n', 'empty'],
  ['a truncated file', TEXT.slice(0, -10), 'invalidJson'],
  [
    'a file truncated inside a character',
    BYTES.subarray(0, BYTES.indexOf('現') + 2),
    'invalidJson',
  ],
  ['CSV', 'date,amount\n2027-01-10,500', 'invalidJson'],
  [
    'a PNG image',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'invalidJson',
  ],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'wrongEncoding'],
  ['UTF-16BE', Buffer.from(TEXT, 'utf16le').swap16(), 'wrongEncoding'],
  [
    'Shift_JIS',
    Buffer.from(TEXT.replace(/[^ -~]/g, '\x8e\x64'), 'latin1'),
    'wrongEncoding',
  ],
  [
    'Shift_JIS with a backslash as trail byte',
    Buffer.from(TEXT.replace(/[^ -~]/g, '\x97\x5c'), 'latin1'),
    'wrongEncoding',
  ],
  [
    'UTF-8 that was decoded as Latin-1',
    BYTES.toString('latin1'),
    'wrongEncoding',
  ],
  [
    'Japanese replaced by question marks',
    TEXT.replace(/[^ -~]/g, '?'),
    'wrongEncoding',
  ],
  ["another app's JSON", '{"formatVersion":9,"sessions":[]}', 'otherFormat'],
  [
    'one garbled account name',
    TEXT.replace('現金', '\ufffd?金'),
    'wrongEncoding',
  ],
  ['JSON null', 'null', 'otherFormat'],
  [
    'a newer version',
    '{"format":"shiwakefuda-backup","formatVersion":2}',
    'newerVersion',
  ],
])('refuses %s', async (_, content, reason) => {
  await expect(readBackupContent(content)).rejects.toMatchObject({
    reason,
    path: null,
  });
});

it.each([
  ['formatVersion', 0],
  ['exportedAt', '2027-02-30T00:00:00.000Z'],
  ['sessions', {}],
  ['sessions.0', null],
  ['sessions.0.startedAt', '2027-01-08T03:05:00'],
  ['sessions.0.mode', 'survival'],
  ['sessions.0.endedAt', null],
  ['sessions.0.totalCount', 3],
  ['sessions.0.correctCount', 2],
  ['sessions.0.maxCombo', 2],
  ['sessions.0.topicFilter', Array(101).fill('cash')],
  ['sessions.0.attempts', []],
  ['sessions.0.attempts.0.pointsEarned', 100],
  ['sessions.0.attempts.0.mistakeCategory', 'reversed'],
  ['sessions.0.attempts.0.timeTakenMs', -1],
  ['sessions.0.attempts.0.localDate', '2027-01-10'],
  ['sessions.0.attempts.0.questionId', '__proto__'],
  ['sessions.0.attempts.0.userLines.0.amount', 0.5],
  [
    'sessions.0.attempts.1.confusions',
    Array(3).fill({submitted: '現金', expected: '売上'}),
  ],
  ['sessions.1.id', RECORDS[0].session.id],
  ['sessions.1.attempts.1.id', RECORDS[0].attempts[0].id],
  ['sessions.1.score', 9999],
  ['sessions.1.attempts.0.pointsEarned', 205],
  ['sessions.2.attempts.0.pointsEarned', 4],
  ['sessions.3.score', 201],
  ['sessions.3.totalCount', 16],
])('names the impossible value at %s', async (path, value) => {
  await expect(
    readBackupContent(replaceJsonValue(TEXT, path, value)),
  ).rejects.toMatchObject({
    reason: 'impossibleValue',
    path,
  });
});

it.each([
  ['tooLarge', MAX_BACKUP_BYTE_COUNT + 1, 0],
  ['unreadable', MAX_BACKUP_BYTE_COUNT, 1],
])(
  'gives the reason %s for a failing file of %i bytes',
  async (reason, byteCount, readCount) => {
    const readText = jest.fn().mockRejectedValue(new Error('EIO'));
    await expect(
      readBackup({byteCount, readText}, ignoreProgress),
    ).rejects.toMatchObject({reason});
    expect(readText).toHaveBeenCalledTimes(readCount);
  },
);
