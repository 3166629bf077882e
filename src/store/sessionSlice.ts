import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SessionRun} from '../domain/session';
import {runSaved, snapshotLoaded} from './learnerSlice';

interface SessionState {
  /** The session in progress, or the one that has just ended. */
  run: SessionRun | null;
  /** True from the moment a question shows until its answer is stored. */
  isQuestionOpen: boolean;
  /** Monotonic time from which `run` has not been charged; null while the clock is stopped. */
  clockStartedAt: number | null;
  isExpired: boolean;
  isSaving: boolean;
}

const initialState: SessionState = {
  run: null,
  isQuestionOpen: false,
  clockStartedAt: null,
  isExpired: false,
  isSaving: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    questionOpened(
      _state,
      action: PayloadAction<{run: SessionRun; clockStartedAt: number | null}>,
    ) {
      return {...initialState, ...action.payload, isQuestionOpen: true};
    },
    flagToggled({run}) {
      const item = run?.items[run.position];
      if (item) {
        item.isFlagged = !item.isFlagged;
      }
    },
    clockPaused(state, action: PayloadAction<SessionRun>) {
      state.run = action.payload;
      state.clockStartedAt = null;
    },
    clockResumed(state, action: PayloadAction<number>) {
      state.clockStartedAt = action.payload;
    },
    timeExpired(state) {
      state.isExpired = true;
    },
    saveStarted(state) {
      state.isSaving = true;
    },
    saveFailed(state) {
      state.isSaving = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotLoaded, (_state, action) => ({
        ...initialState,
        run: action.payload.activeRun,
      }))
      .addCase(runSaved, (_state, action) => ({
        ...initialState,
        run: action.payload.run,
      })),
});

export const {
  questionOpened,
  flagToggled,
  clockPaused,
  clockResumed,
  timeExpired,
  saveStarted,
  saveFailed,
} = sessionSlice.actions;
