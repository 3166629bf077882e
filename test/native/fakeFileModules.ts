// Fakes of the native halves of react-native-fs and the document picker, so that
// the libraries' own JavaScript runs. Import this module before either library.
import {Buffer} from 'node:buffer';
import {NativeModules} from 'react-native';

/** Contains a space, which a file URI must percent-encode. */
export const CACHE_DIRECTORY = '/app data/cache';

/** File contents by path or `content:` URI. A directory's value is null. */
export const files = new Map();

export function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

function getBytes(path) {
  if (!files.has(path)) {
    throw createNativeError('ENOENT');
  }
  return files.get(path);
}

function setBytes(path, bytes) {
  if (!files.has(path.slice(0, path.lastIndexOf('/')))) {
    throw createNativeError('ENOENT');
  }
  files.set(path, bytes);
}

export const fileSystemModule = {
  getConstants: () => ({CachesDirectoryPath: CACHE_DIRECTORY}),
  mkdir: jest.fn(async path => {
    files.set(path, null);
  }),
  stat: jest.fn(async path => ({size: getBytes(path).length})),
  copyFile: jest.fn(async (source, target) =>
    setBytes(target, getBytes(source)),
  ),
  writeFile: jest.fn(async (path, base64) =>
    setBytes(path, Buffer.from(base64, 'base64')),
  ),
  appendFile: jest.fn(async (path, base64) =>
    setBytes(
      path,
      Buffer.concat([getBytes(path), Buffer.from(base64, 'base64')]),
    ),
  ),
  read: jest.fn(async (path, length, offset) => {
    const bytes = getBytes(path);
    // Android rejects a read that starts at the end of the file.
    if (offset >= bytes.length) {
      throw createNativeError('EUNSPECIFIED');
    }
    return bytes.toString('base64', offset, offset + length);
  }),
  unlink: jest.fn(async directory => {
    for (const path of files.keys()) {
      if (`${path}/`.startsWith(`${directory}/`)) {
        files.delete(path);
      }
    }
  }),
};

export const pickerModule = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
  releaseSecureAccess: jest.fn(async () => null),
};

Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  RNDocumentPicker: pickerModule,
});
