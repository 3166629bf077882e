import type {SessionRecord} from '../domain/session';
import type {ProgressListener} from '../services/storage/types';
import type {AppThunk} from './createAppStore';
import {snapshotLoaded} from './learnerSlice';
import {runWrite} from './runWrite';

/** Merges a backup's `records` into the history. Resolves with whether they were stored. */
export function importBackup(
  records: readonly SessionRecord[],
  onProgress: ProgressListener,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {learnerRepository}) =>
    dispatch(
      runWrite(learnerRepository.importRecords(records, onProgress), snapshot =>
        dispatch(snapshotLoaded(snapshot)),
      ),
    );
}
