import {appendFile, read, stat, writeFile} from '@dr.pogodin/react-native-fs';

/**
 * The library transfers each call's data as one Base64 string, so reading or
 * writing a large backup in one call would exhaust Android's Java heap.
 */
export const CHUNK_LENGTH = 2 ** 18;

const MAX_CONTINUATION_BYTE_COUNT = 3;
const NON_CONTINUATION_BYTE_PATTERN = /[^\x80-\xbf]|$/;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

export async function getByteCount(path: string): Promise<number> {
  return (await stat(path)).size;
}

/** The first UTF-8 character boundary at or after `offset`. */
async function findCharacterBoundary(
  path: string,
  offset: number,
): Promise<number> {
  const bytes = await read(path, MAX_CONTINUATION_BYTE_COUNT, offset, 'ascii');
  return offset + bytes.search(NON_CONTINUATION_BYTE_PATTERN);
}

export async function readTextFile(path: string): Promise<string> {
  const byteCount = await getByteCount(path);
  const chunks: string[] = [];
  let start = 0;
  while (start < byteCount) {
    const end =
      start + CHUNK_LENGTH < byteCount
        ? await findCharacterBoundary(path, start + CHUNK_LENGTH)
        : byteCount;
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  await writeFile(path, '');
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = LOW_SURROGATE_PATTERN.test(
      text.charAt(start + CHUNK_LENGTH),
    );
    const end = start + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    await appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
}
