import {Buffer} from 'node:buffer';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {
  CACHE_DIRECTORY,
  createNativeError,
  files,
  fileSystemModule,
  pickerModule,
} from '../../../test/native/fakeFileModules';
import {createBackupFiles} from './backupFiles';

const FILE_NAME = '仕訳 #1.json';
const TEXT = '{"account":"現金"}';
const BYTE_COUNT = Buffer.byteLength(TEXT);
const CONTENT_URI = 'content://documents/primary%3ADownload%2Fbackup.json';

function listTemporaryPaths() {
  return [...files.keys()].filter(path => path.startsWith(CACHE_DIRECTORY));
}

describe.each([
  {
    platform: 'ios',
    uri: 'file:///Mobile%20Documents/%E4%BB%95%E8%A8%B3%20%231.json',
    path: `/Mobile Documents/${FILE_NAME}`,
    showSaveDialog: pickerModule.writeDocuments,
  },
  {
    platform: 'android',
    uri: CONTENT_URI,
    path: CONTENT_URI,
    showSaveDialog: pickerModule.saveDocument,
  },
])('on $platform', ({platform, uri, path, showSaveDialog}) => {
  let backupFiles;

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    files.clear();
    backupFiles = createBackupFiles();
  });

  describe('saveFile', () => {
    beforeEach(() => {
      pickerModule.saveDocument.mockResolvedValue({uri});
      pickerModule.writeDocuments.mockImplementation(async () => {
        const [{sourceUris}] = showSaveDialog.mock.lastCall;
        files.set(path, files.get(fileURLToPath(sourceUris[0])));
        return [{uri, name: FILE_NAME, error: null}];
      });
    });

    it('saves the text under the file name and removes the temporary file', async () => {
      expect(await backupFiles.saveFile(FILE_NAME, TEXT)).toBe('saved');

      expect(files.get(path).toString()).toBe(TEXT);
      expect(showSaveDialog).toHaveBeenCalledWith({
        sourceUris: [expect.stringContaining(encodeURIComponent(FILE_NAME))],
        fileName: FILE_NAME,
        mimeType: 'application/json',
        copy: true,
      });
      expect(listTemporaryPaths()).toEqual([]);
    });

    it('resolves with cancelled when the dialog is dismissed', async () => {
      showSaveDialog.mockRejectedValueOnce(
        createNativeError('OPERATION_CANCELED'),
      );

      expect(await backupFiles.saveFile(FILE_NAME, TEXT)).toBe('cancelled');
      expect(listTemporaryPaths()).toEqual([]);
    });

    it('rejects when the picker resolves with an error', async () => {
      const error = 'No output stream found for destination file';
      pickerModule.writeDocuments.mockResolvedValueOnce([
        {uri, name: null, error},
      ]);

      await expect(backupFiles.saveFile(FILE_NAME, TEXT)).rejects.toThrow(
        error,
      );
      expect(listTemporaryPaths()).toEqual([]);
    });

    it.each([
      ['EUNSPECIFIED', fileSystemModule.appendFile],
      ['ASYNC_OP_IN_PROGRESS', showSaveDialog],
      ['NULL_PRESENTER', showSaveDialog],
    ])('rejects on %s and leaves no file', async (code, nativeMethod) => {
      nativeMethod.mockRejectedValueOnce(createNativeError(code));

      await expect(backupFiles.saveFile(FILE_NAME, TEXT)).rejects.toThrow(code);
      expect(files.size).toBe(0);
    });

    it('resolves with saved when only the cleanup fails', async () => {
      const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      fileSystemModule.unlink.mockRejectedValueOnce(
        createNativeError('ENOENT'),
      );

      expect(await backupFiles.saveFile(FILE_NAME, TEXT)).toBe('saved');
      expect(warn).toHaveBeenCalledTimes(1);
    });
  });

  describe('pickFile', () => {
    beforeEach(() => {
      files.set(path, Buffer.from(TEXT));
      pickerModule.pick.mockResolvedValue([{uri, size: BYTE_COUNT}]);
    });

    it('reports the size without copying or reading the file', async () => {
      expect((await backupFiles.pickFile()).byteCount).toBe(BYTE_COUNT);

      expect(pickerModule.pick.mock.lastCall[0].mode).toBe('open');
      expect(fileSystemModule.copyFile).not.toHaveBeenCalled();
      expect(fileSystemModule.read).not.toHaveBeenCalled();
    });

    it('measures a copy when the provider reports no size', async () => {
      pickerModule.pick.mockResolvedValueOnce([{uri, size: null}]);

      expect((await backupFiles.pickFile()).byteCount).toBe(BYTE_COUNT);
      expect(fileSystemModule.read).not.toHaveBeenCalled();
      expect(listTemporaryPaths()).toEqual([]);
    });

    it('reads the text and leaves only the original file', async () => {
      const file = await backupFiles.pickFile();

      expect(await file.readText()).toBe(TEXT);
      expect([...files.keys()]).toEqual([path]);
    });

    it('rejects the read when the file was deleted after the pick', async () => {
      const file = await backupFiles.pickFile();
      files.delete(path);

      await expect(file.readText()).rejects.toThrow('ENOENT');
      expect(listTemporaryPaths()).toEqual([]);
    });

    it('releases access to a file at the next pick', async () => {
      await backupFiles.pickFile();
      expect(pickerModule.releaseSecureAccess).not.toHaveBeenCalledWith([uri]);

      await backupFiles.pickFile();
      expect(pickerModule.releaseSecureAccess).toHaveBeenCalledWith([uri]);
    });

    it('resolves with null when the dialog is dismissed', async () => {
      pickerModule.pick.mockRejectedValueOnce(
        createNativeError('OPERATION_CANCELED'),
      );
      expect(await backupFiles.pickFile()).toBeNull();
    });

    it.each([
      'ASYNC_OP_IN_PROGRESS',
      'INVALID_DATA_RETURNED',
      'NULL_PRESENTER',
      'UNABLE_TO_OPEN_FILE_TYPE',
    ])('rejects on %s', async code => {
      pickerModule.pick.mockRejectedValueOnce(createNativeError(code));
      await expect(backupFiles.pickFile()).rejects.toThrow(code);
    });
  });
});
