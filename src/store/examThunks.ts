import {isBoardEmpty} from '../domain/board';
import type {SessionRun} from '../domain/session';
import type {AppThunk} from './createAppStore';
import {confirmKeypad} from './keypadThunks';
import {captureRun, saveDrafts} from './runPersistence';
import {
  selectActiveRun,
  selectIsBoardEditable,
  selectModeRules,
} from './selectors';
import {flagToggled, questionOpened} from './sessionSlice';

/** The run with any keypad input entered; null if that input is invalid. */
export function captureExam(): AppThunk<SessionRun | null> {
  return dispatch =>
    dispatch(confirmKeypad()) ? dispatch(captureRun()) : null;
}

export function moveToQuestion(position: number): AppThunk {
  return (dispatch, getState, {clock}) => {
    const run = dispatch(captureExam());
    if (run?.items[position] && selectIsBoardEditable(getState())) {
      const clockStartedAt = clock.getMonotonicTime();
      dispatch(questionOpened({run: {...run, position}, clockStartedAt}));
      dispatch(saveDrafts());
    }
  };
}

export function toggleFlag(): AppThunk {
  return dispatch => {
    dispatch(flagToggled());
    dispatch(saveDrafts());
  };
}

/** Whether abandoning the session in progress would discard exam entries. */
export function hasUngradedExam(): AppThunk<boolean> {
  return (_dispatch, getState) =>
    selectModeRules(getState()).feedback === 'atEnd' &&
    (selectActiveRun(getState())?.items ?? []).some(
      item => !isBoardEmpty(item.draft),
    );
}
