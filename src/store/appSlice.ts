import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalDate} from '../domain/primitives';
import type {Translation} from '../i18n/resources';

/** A brief message over the current screen. */
export interface Notice {
  readonly messageKey: keyof Translation['notices'];
  readonly isError: boolean;
  readonly values?: Readonly<Record<string, string>>;
}

type LaunchStatus = 'loading' | 'ready' | 'failed';

interface AppSliceState {
  launchStatus: LaunchStatus;
  isInBackground: boolean;
  today: LocalDate;
  notice: Notice | null;
}

const initialState: AppSliceState = {
  launchStatus: 'loading',
  isInBackground: false,
  today: '',
  notice: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.launchStatus = action.payload;
    },
    backgroundChanged(state, action: PayloadAction<boolean>) {
      state.isInBackground = action.payload;
    },
    dateChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
    noticeShown(state, action: PayloadAction<Notice>) {
      state.notice = action.payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
});

export const {
  launchStatusChanged,
  backgroundChanged,
  dateChanged,
  noticeShown,
  noticeDismissed,
} = appSlice.actions;
