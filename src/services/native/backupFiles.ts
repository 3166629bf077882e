import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import {v4 as generateUuid} from 'uuid';
import type {BackupFiles} from '../types';
import {getByteCount, readTextFile, writeTextFile} from './textFile';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs takes `content:` URIs unchanged but does not decode `file:` URIs. */
function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
}

async function runWithTemporaryPath<Result>(
  fileName: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${CachesDirectoryPath}/${generateUuid()}`;
  await mkdir(directory);
  try {
    return await operation(`${directory}/${fileName}`);
  } finally {
    await unlink(directory).catch((error: unknown) => {
      console.warn(`Failed to remove temporary directory ${directory}`, error);
    });
  }
}

/**
 * Unlike a local copy, a document provider's stream may have no size and may not
 * be seekable. The picker's `keepLocalCopy` is unsuitable because on
 * iOS it moves the learner's file.
 */
function runWithLocalCopy<Result>(
  uri: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  return runWithTemporaryPath('backup.json', async path => {
    await copyFile(convertUriToPath(uri), path);
    return operation(path);
  });
}

export function createBackupFiles(): BackupFiles {
  // iOS grants access to a picked file until it is released. The caller may
  // never read the file, so the release happens at the next pick.
  let accessedUris: string[] = [];

  return {
    saveFile: (fileName, text) =>
      runWithTemporaryPath(fileName, async path => {
        await writeTextFile(path, text);
        const results = await saveDocuments({
          sourceUris: [convertPathToUri(path)],
          fileName,
          mimeType: 'application/json',
          copy: true,
        }).catch(ignoreCancellation);
        if (results === null) {
          return 'cancelled';
        }
        const [{error}] = results;
        if (error) {
          throw new Error(`Failed to save ${fileName}: ${error}`);
        }
        return 'saved';
      }),

    async pickFile() {
      await releaseSecureAccess(accessedUris);
      // `open` mode makes no copy. There is no type filter because Android
      // providers report JSON files under several MIME types.
      const results = await pick({mode: 'open'}).catch(ignoreCancellation);
      if (results === null) {
        return null;
      }
      const [{uri, size}] = results;
      accessedUris = [uri];
      return {
        byteCount: size ?? (await runWithLocalCopy(uri, getByteCount)),
        readText: () => runWithLocalCopy(uri, readTextFile),
      };
    },
  };
}
