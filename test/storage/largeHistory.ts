import type {SessionRecord} from '../../src/domain/session';
import {ignoreProgress} from '../../src/services/storage/batches';
import {createMemoryStorage, type MemoryStorage} from '../fakes/memoryStorage';
import {
  answerQuestion,
  exportBackup,
  openRepository,
  openWithRecords,
  readBackupContent,
  startRun,
} from './testHistory';

export type MeasureOperation = <Result>(
  name: 'launch' | 'export' | 'import' | 'submit',
  storage: MemoryStorage,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Stores and reopens `records`, answers on a copy, exports them and imports the file. */
export async function runRoundTrip(
  records: readonly SessionRecord[],
  measureOperation: MeasureOperation,
) {
  const {storage} = await openWithRecords(records);
  const source = await measureOperation('launch', storage, () =>
    openRepository(storage),
  );
  const copy = await openRepository(createMemoryStorage(storage.dumpValues()));
  await measureOperation('submit', copy.storage, () =>
    copy.repository.saveRun(answerQuestion(startRun())),
  );
  const text = await measureOperation('export', storage, () =>
    exportBackup(source.repository),
  );
  const target = await openRepository();
  const importedSnapshot = await measureOperation(
    'import',
    target.storage,
    async () =>
      target.repository.importRecords(
        (await readBackupContent(text)).records,
        ignoreProgress,
      ),
  );
  return {text, sourceSnapshot: source.snapshot, importedSnapshot};
}
