import type {SessionRun} from '../domain/session';
import type {AppThunk} from './createAppStore';
import {confirmKeypad} from './keypadThunks';
import {captureRun, saveDrafts} from './runPersistence';
import {selectIsBoardEditable} from './selectors';
import {flagToggled, questionOpened} from './sessionSlice';

/** The run with any keypad input entered; null if that input is invalid or the board is locked. */
export function captureExam(): AppThunk<SessionRun | null> {
  return (dispatch, getState) =>
    selectIsBoardEditable(getState()) && dispatch(confirmKeypad())
      ? dispatch(captureRun())
      : null;
}

export function moveToQuestion(position: number): AppThunk {
  return (dispatch, _getState, {clock}) => {
    const run = dispatch(captureExam());
    if (run?.items[position]) {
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
