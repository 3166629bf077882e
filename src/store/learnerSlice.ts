import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SessionRun} from '../domain/session';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';
import {EMPTY_STATS} from '../domain/stats';
import type {HistorySummary, LearnerSnapshot} from '../services/storage/types';

/** Mirrors what is stored; it changes only after a write has succeeded. */
interface LearnerState extends HistorySummary {
  readonly settings: Settings;
}

const initialState: LearnerState = {
  settings: DEFAULT_SETTINGS,
  stats: EMPTY_STATS,
  recentSessions: [],
};

export const learnerSlice = createSlice({
  name: 'learner',
  initialState,
  reducers: {
    snapshotLoaded(_state, action: PayloadAction<LearnerSnapshot>) {
      const {settings, stats, recentSessions} = action.payload;
      return {settings, stats, recentSessions};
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
