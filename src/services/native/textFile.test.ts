import {Buffer} from 'node:buffer';
import {
  CACHE_DIRECTORY,
  files,
  fileSystemModule,
} from '../../../test/native/fakeFileModules';
import {CHUNK_LENGTH, readTextFile, writeTextFile} from './textFile';

const PATH = `${CACHE_DIRECTORY}/text.json`;

beforeEach(() => {
  jest.clearAllMocks();
  files.set(CACHE_DIRECTORY, null);
});

async function expectRoundTrip(text) {
  await writeTextFile(PATH, text);
  expect(files.get(PATH).equals(Buffer.from(text))).toBe(true);
  expect((await readTextFile(PATH)) === text).toBe(true);
}

it.each([
  ['empty text', ''],
  ['a byte-order mark and CRLF', '\ufeff{"現金": 1}\r\n'],
  ['exactly one chunk', 'a'.repeat(CHUNK_LENGTH)],
])('writes and reads %s', (_description, text) => expectRoundTrip(text));

it.each([
  ['¥', 1],
  ['仕訳', 0],
  ['仕訳', 1],
  ['仕訳', 2],
  ['𠮷田', 1],
  ['𠮷田', 2],
  ['𠮷田', 3],
])(
  'keeps %s intact when it starts %i bytes before a chunk ends',
  (text, byteCount) =>
    expectRoundTrip('a'.repeat(CHUNK_LENGTH - byteCount) + text),
);

it('transfers one chunk per native call', async () => {
  await expectRoundTrip('a'.repeat(3 * CHUNK_LENGTH));

  const readLengths = fileSystemModule.read.mock.calls.map(
    ([, length]) => length,
  );
  expect(Math.max(...readLengths)).toBe(CHUNK_LENGTH);
  expect(fileSystemModule.appendFile).toHaveBeenCalledTimes(3);
});

it('reads invalid UTF-8 as replacement characters', async () => {
  files.set(PATH, Buffer.alloc(CHUNK_LENGTH + 10, 0x80));
  expect(new Set(await readTextFile(PATH))).toEqual(new Set('\ufffd'));
});
