import {getRemainingMs} from '../domain/sessionEngine';
import type {AppThunk} from './createAppStore';
import {confirmKeypad} from './keypadThunks';
import {captureRun, saveDrafts} from './runPersistence';
import {selectModeRules, selectRun} from './selectors';
import {
  clockPaused,
  clockResumed,
  questionOpened,
  timeExpired,
} from './sessionSlice';
import {submitAnswer} from './sessionThunks';

export function pauseClock(): AppThunk {
  return (dispatch, getState) => {
    const runAtOpening = selectRun(getState());
    const run = dispatch(captureRun());
    if (!run || !runAtOpening) {
      return;
    }
    if (selectModeRules(getState()).isResumable) {
      dispatch(clockPaused(run));
      dispatch(saveDrafts());
    } else {
      dispatch(clockPaused(runAtOpening));
    }
  };
}

/** A mode that is not resumable restarts its question with an empty board. */
export function resumeClock(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {run, isQuestionOpen, clockStartedAt} = getState().session;
    if (!run || !isQuestionOpen || clockStartedAt !== null) {
      return;
    }
    const now = clock.getMonotonicTime();
    dispatch(
      selectModeRules(getState()).isResumable
        ? clockResumed(now)
        : questionOpened({run, clockStartedAt: now}),
    );
  };
}

/**
 * Submits if the time limit has really passed, so a stale timer callback does
 * nothing. Resolves with whether a result was stored.
 */
export function submitOnTimeout(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const run = dispatch(captureRun());
    if (!run || getRemainingMs(run) > 0) {
      return false;
    }
    dispatch(confirmKeypad());
    dispatch(timeExpired());
    return dispatch(submitAnswer());
  };
}
