/** Hermes implements it, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Android writes a value of about 2 MB but cannot read it back. */
export const MAX_VALUE_BYTE_COUNT = 1_000_000;

/** The number of variables that SQLite accepts on older Android versions. */
export const MAX_KEYS_PER_CALL = 999;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxByteCount &&
    countUtf8Bytes(text) > maxByteCount
  );
}
