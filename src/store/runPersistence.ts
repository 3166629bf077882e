import type {SessionRun} from '../domain/session';
import {
  addElapsedTime,
  updateOpenItem,
  type EngineContext,
} from '../domain/sessionEngine';
import type {Services} from '../services/types';
import type {AppThunk} from './createAppStore';
import {runSaved} from './learnerSlice';
import {runWrite} from './runWrite';
import {saveFailed, saveStarted} from './sessionSlice';

export function createEngineContext(services: Services): EngineContext {
  return {
    now: services.clock.getCurrentDate(),
    random: services.random,
    generateId: services.generateId,
    getVariant: services.questionBank.getVariant,
  };
}

/** The run with the board and the clock as they are now; null without an open question. */
export function captureRun(): AppThunk<SessionRun | null> {
  return (_dispatch, getState, {clock}) => {
    const {session, board} = getState();
    if (!session.run || !session.isQuestionOpen) {
      return null;
    }
    const now = clock.getMonotonicTime();
    return addElapsedTime(
      updateOpenItem(session.run, () => ({draft: board.draft})),
      now - (session.clockStartedAt ?? now),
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
      runWrite(learnerRepository.saveRun(run), summary =>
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
      dispatch(runWrite(learnerRepository.saveRun(run)));
    }
  };
}
