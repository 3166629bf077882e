import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SessionRun} from '../domain/session';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';
import {EMPTY_STATS} from '../domain/stats';
import type {HistorySummary, LearnerSnapshot} from '../services/storage/types';

/** Mirrors what is stored; it changes only after a write has succeeded. */
export interface LearnerState extends HistorySummary {
  readonly settings: Settings;
  /** Changes at launch, import and reset. In between, session indexes are stable. */
  readonly snapshotVersion: number;
}

const initialState: LearnerState = {
  settings: DEFAULT_SETTINGS,
  stats: EMPTY_STATS,
  recentSessions: [],
  snapshotVersion: 0,
};

export const learnerSlice = createSlice({
  name: 'learner',
  initialState,
  reducers: {
    snapshotLoaded(state, action: PayloadAction<LearnerSnapshot>) {
      const {settings, stats, recentSessions} = action.payload;
      const snapshotVersion = state.snapshotVersion + 1;
      return {settings, stats, recentSessions, snapshotVersion};
    },
    settingsSaved(state, action: PayloadAction<Settings>) {
      state.settings = action.payload;
    },
    runSaved(state, action: PayloadAction<HistorySummary & {run: SessionRun}>) {
      state.stats = action.payload.stats;
      state.recentSessions = action.payload.recentSessions;
    },
  },
});

export const {snapshotLoaded, settingsSaved, runSaved} = learnerSlice.actions;
