import {toLocalDate} from '../domain/localDate';
import type {Attempt, Session} from '../domain/session';
import type {Settings} from '../domain/settings';
import {dateChanged, noticeShown} from './appSlice';
import type {AppThunk} from './createAppStore';
import {settingsSaved, snapshotLoaded} from './learnerSlice';
import {awaitWrite} from './awaitWrite';
import {selectToday} from './selectors';

export function refreshDate(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const today = toLocalDate(clock.getCurrentDate());
    if (today !== selectToday(getState())) {
      dispatch(dateChanged(today));
    }
  };
}

export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {learnerRepository}) =>
    dispatch(
      awaitWrite(learnerRepository.updateSettings(changes), settings =>
        dispatch(settingsSaved(settings)),
      ),
    );
}

export function resetHistory(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {learnerRepository}) =>
    dispatch(
      awaitWrite(learnerRepository.resetData(), snapshot => {
        dispatch(snapshotLoaded(snapshot));
        dispatch(noticeShown({messageKey: 'historyReset', isError: false}));
      }),
    );
}

export function readSessions(
  indexes: readonly number[],
): AppThunk<Promise<Session[]>> {
  return (_dispatch, _getState, {learnerRepository}) =>
    learnerRepository.readSessions(indexes);
}

export function readAttempts(
  sessionId: string,
): AppThunk<Promise<Attempt[] | null>> {
  return (_dispatch, _getState, {learnerRepository}) =>
    learnerRepository.readAttempts(sessionId);
}
