import type {SessionRun} from '../domain/session';
import {addElapsedTime, updateOpenItem} from '../domain/sessionEngine';
import type {AppThunk} from './createAppStore';
import {runSaved} from './learnerSlice';
import {awaitWrite} from './awaitWrite';
import {selectDeadline} from './selectors';
import {saveFailed, saveStarted} from './sessionSlice';

/** The run with the board and the clock as they are now; null without an open question. */
export function captureRun(): AppThunk<SessionRun | null> {
  return (_dispatch, getState, {clock}) => {
    const {session, board} = getState();
    if (!session.run || !session.isQuestionOpen) {
      return null;
    }
    const now = clock.getMonotonicTime();
    // Tests the deadline as the countdown does: `now - clockStartedAt` can round below the limit.
    const hasExpired = now >= (selectDeadline(getState()) ?? Infinity);
    return addElapsedTime(
      updateOpenItem(session.run, () => ({draft: board.draft})),
      hasExpired ? Infinity : now - (session.clockStartedAt ?? now),
    );
  };
}

/** Stores a start, an answer or an end. A second call during the write is refused. */
export function commitRun(run: SessionRun): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {learnerRepository}) => {
    if (getState().session.isSaving) {
      return false;
    }
    dispatch(saveStarted());
    const isSaved = await dispatch(
      awaitWrite(learnerRepository.saveRun(run), summary =>
        dispatch(runSaved({...summary, run})),
      ),
    );
    if (!isSaved) {
      dispatch(saveFailed());
    }
    return isSaved;
  };
}

/** Stores the drafts and the clock without blocking the board. */
export function saveDrafts(): AppThunk {
  return (dispatch, getState, {learnerRepository}) => {
    const run = dispatch(captureRun());
    // Queued behind a commit, this older run would overwrite it.
    if (run && !getState().session.isSaving) {
      dispatch(awaitWrite(learnerRepository.saveRun(run)));
    }
  };
}
