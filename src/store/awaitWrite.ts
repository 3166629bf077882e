import {noticeDismissed, noticeShown, type Notice} from './appSlice';
import type {AppThunk} from './createAppStore';

/**
 * Awaits `write`, and passes its result to `onWritten` only if it succeeded, so
 * a failed write leaves the store as it was. Resolves with whether it succeeded.
 */
export function awaitWrite<Result>(
  write: Promise<Result>,
  onWritten?: (result: Result) => void,
  failureKey: Notice['messageKey'] = 'saveFailed',
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    write.then(
      result => {
        if (getState().app.notice?.messageKey === failureKey) {
          dispatch(noticeDismissed());
        }
        onWritten?.(result);
        return true;
      },
      () => {
        dispatch(noticeShown({messageKey: failureKey, isError: true}));
        return false;
      },
    );
}
