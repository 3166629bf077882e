import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import type {SessionRecord} from '../../src/domain/session';
import {BackupError} from '../../src/services/backup/backupError';
import {MAX_BACKUP_BYTE_COUNT} from '../../src/services/backup/backupFormat';
import * as serialization from '../../src/services/backup/serializeBackup';
import * as historyImport from '../../src/services/storage/historyImport';
import {
  buildShortRecords,
  createPickedFile,
  EXPORT_DATE,
  openWithRecords,
  readBackupContent,
  replaceJsonValue,
} from '../storage/testHistory';
import {advanceTime, pressElements, startSession} from './actions';
import {renderApp, restartApp} from './renderApp';

const RECORDS = buildShortRecords(3);
const BACKUP_TEXT = serialization.serializeBackup(RECORDS, EXPORT_DATE);

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 0, 30)}));

function createEditedFile(path: string, value: unknown) {
  return createPickedFile(replaceJsonValue(BACKUP_TEXT, path, value));
}

async function openSettings(records: SessionRecord[] = RECORDS.slice(0, 1)) {
  const {storage} = await openWithRecords(records);
  const services = await renderApp({storage});
  services.backupFiles.pickFile.mockResolvedValue(
    createPickedFile(BACKUP_TEXT),
  );
  services.backupFiles.saveFile.mockResolvedValue('saved');
  await pressElements('tab-settings');
  const initialValues = storage.dumpValues();
  return {
    ...services,
    expectUnchangedStorage: () =>
      expect(storage.dumpValues()).toEqual(initialValues),
  };
}

/** Jest's Modal mock does not emit `onShow`. */
async function emitDialogShown() {
  act(() => screen.UNSAFE_getByType(Modal).props.onShow());
  await advanceTime();
}

async function startFlow(testId: 'export-backup' | 'import-backup') {
  await pressElements(testId);
  await emitDialogShown();
}

function expectStep(expectedText: RegExp) {
  expect(screen.getByTestId('backup-step')).toHaveTextContent(expectedText);
}

function expectFailure(expectedCause: RegExp) {
  expectStep(expectedCause);
  expectStep(/Your history has not changed/);
  expect(screen.queryByTestId('notice')).toBeNull();
}

describe('export', () => {
  it('saves the history under a file name with the local date', async () => {
    const {backupFiles} = await openSettings(RECORDS);

    await startFlow('export-backup');

    const [[fileName, text]] = backupFiles.saveFile.mock.calls;
    expect(fileName).toBe('shiwakefuda-2027-01-07.json');
    expect((await readBackupContent(text)).records).toEqual(RECORDS);
    expectStep(/^3Sessions3Attemptsshiwakefuda-2027-01-07\.json/);
  });

  it('saves no file for an empty history', async () => {
    const {backupFiles} = await openSettings([]);

    await startFlow('export-backup');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(backupFiles.saveFile).not.toHaveBeenCalled();
  });

  it('reports each failure and a cancellation, and retries from the dialog', async () => {
    const {storage, backupFiles, expectUnchangedStorage} = await openSettings();

    storage.injectFault({kind: 'fail'});
    await startFlow('export-backup');
    expectFailure(/could not be read from this device/);

    jest.spyOn(serialization, 'serializeBackup').mockImplementationOnce(() => {
      throw new BackupError('tooLarge');
    });
    await pressElements('dialog-confirm');
    expectFailure(/history is larger than the 200 MB/);

    backupFiles.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressElements('dialog-confirm');
    expectFailure(/file could not be saved/);

    backupFiles.saveFile.mockResolvedValueOnce('cancelled');
    await pressElements('dialog-confirm');
    expectStep(/No file was saved/);
    expectUnchangedStorage();
  });
});

describe('import', () => {
  it('opens the picker once, after the dialog is presented', async () => {
    const {backupFiles} = await openSettings();

    await pressElements('import-backup');
    expect(backupFiles.pickFile).not.toHaveBeenCalled();
    await emitDialogShown();
    await emitDialogShown();

    expect(backupFiles.pickFile).toHaveBeenCalledTimes(1);
  });

  it('shows progress, the summary and the added counts in one modal', async () => {
    const {storage, expectUnchangedStorage} = await openSettings();
    await pressElements('import-backup');
    const modal = screen.UNSAFE_getByType(Modal).instance;
    expect(screen.getByText('Reading the file')).toBeOnTheScreen();

    await emitDialogShown();
    expectStep(/^3Sessions3AttemptsFirst studiedDec 1, 2026/);
    expectUnchangedStorage();

    const {setMany} = storage.learnerData;
    jest
      .spyOn(storage.learnerData, 'setMany')
      .mockImplementationOnce(async entries => {
        await new Promise(resolve => setTimeout(resolve, 1000));
        await setMany(entries);
      });
    await pressElements('dialog-confirm');
    expect(screen.getByText('Adding to your history')).toBeOnTheScreen();
    expectStep(/^[1-9]\d%$/);
    expect(screen.queryByTestId('dialog-cancel')).toBeNull();

    await advanceTime(1000);
    expectStep(/^2Sessions added2Attempts added/);
    expect(modal).not.toBeNull();
    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  });

  it('changes nothing when the picker or the confirmation is cancelled', async () => {
    const {backupFiles, expectUnchangedStorage} = await openSettings();
    backupFiles.pickFile.mockResolvedValueOnce(null);

    await startFlow('import-backup');
    expectStep(/No file was chosen/);
    await pressElements('dialog-confirm');
    expect(screen.getByText('Import this backup?')).toBeOnTheScreen();
    await pressElements('dialog-cancel');

    expect(screen.queryByTestId('backup-step')).toBeNull();
    expectUnchangedStorage();
  });

  it('changes nothing when the history already holds the file', async () => {
    const {expectUnchangedStorage} = await openSettings(RECORDS);

    await startFlow('import-backup');
    await pressElements('dialog-confirm');

    expectStep(/already in your history/);
    expectUnchangedStorage();
  });

  it.each([
    [
      'tooLarge',
      {...createPickedFile(BACKUP_TEXT), byteCount: MAX_BACKUP_BYTE_COUNT + 1},
      /larger than the 200 MB limit/,
    ],
    [
      'unreadable',
      {byteCount: 1, readText: () => Promise.reject(new Error('EIO'))},
      /could not be opened/,
    ],
    ['empty', createPickedFile(''), /is empty/],
    [
      'wrongEncoding',
      createPickedFile(Buffer.from(BACKUP_TEXT, 'utf16le')),
      /text encoding/,
    ],
    ['invalidJson', createPickedFile(BACKUP_TEXT.slice(0, -40)), /cut short/],
    [
      'otherFormat',
      createPickedFile('{"books":[]}'),
      /not a Shiwakefuda backup/,
    ],
    ['newerVersion', createEditedFile('formatVersion', 2), /newer version/],
    [
      'impossibleValue',
      createEditedFile('sessions.0.correctCount', 99),
      /impossible values/,
    ],
  ])('names the cause of %s', async (_reason, file, expectedCause) => {
    const {backupFiles, expectUnchangedStorage} = await openSettings();
    backupFiles.pickFile.mockResolvedValue(file);

    await startFlow('import-backup');

    expectFailure(expectedCause);
    expectUnchangedStorage();
  });

  it('names the cause of a picker error and of each merge failure', async () => {
    const {storage, backupFiles, expectUnchangedStorage} = await openSettings();
    const pickAndConfirm = () =>
      pressElements('dialog-confirm', 'dialog-confirm');

    backupFiles.pickFile.mockRejectedValueOnce(new Error('EACCES'));
    await startFlow('import-backup');
    expectFailure(/could not be opened/);

    backupFiles.pickFile.mockResolvedValueOnce(
      createEditedFile('sessions.0.id', crypto.randomUUID()),
    );
    await pickAndConfirm();
    expectFailure(/contradicts/);

    jest
      .spyOn(historyImport, 'importHistory')
      .mockRejectedValueOnce(new BackupError('storageLimit'));
    await pickAndConfirm();
    expectFailure(/more than the app can store/);

    storage.injectFault({kind: 'fail', method: 'setMany'});
    await pickAndConfirm();
    expectFailure(/could not be updated/);
    expectUnchangedStorage();
  });
});

it('names the path of an impossible value', async () => {
  const {backupFiles} = await openSettings();
  backupFiles.pickFile.mockResolvedValue(
    createEditedFile('sessions.1.score', -1),
  );

  await startFlow('import-backup');

  expectFailure(/Found at: sessions\.1\.score/);
});

it('does not offer a killed Time Attack after an import, when launch failed to abandon it', async () => {
  const services = await openSettings();
  await pressElements('tab-home');
  await startSession('timeAttack');
  services.storage.injectFault({kind: 'fail', method: 'setMany'});
  await restartApp(services);

  await pressElements('tab-settings');
  await startFlow('import-backup');
  await pressElements('dialog-confirm');
  await advanceTime(1000);
  expectStep(/Sessions added/);
  await pressElements('dialog-cancel', 'tab-home');

  expect(screen.queryByTestId('resume-session')).toBeNull();
});
