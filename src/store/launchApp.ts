import {MODE_RULES} from '../domain/modes';
import type {SessionRun} from '../domain/session';
import {getQuestionStatus} from '../services/questionStatus';
import type {QuestionBank} from '../services/types';
import {adStateStored} from './adsSlice';
import {launchStatusChanged, noticeShown} from './appSlice';
import type {AppThunk} from './createAppStore';
import {snapshotLoaded} from './learnerSlice';
import {refreshDate} from './learnerThunks';
import {leaveSession} from './sessionThunks';

/** An app update may have changed or removed a question of the stored session. */
function canResumeRun(run: SessionRun, questionBank: QuestionBank): boolean {
  if (!MODE_RULES[run.session.mode].isResumable) {
    return false;
  }
  try {
    return run.items
      .slice(run.attempts.length)
      .every(item => getQuestionStatus(questionBank, item) === 'current');
  } catch {
    // Home throws the same `ContentError` to the error boundary, and the session stays stored.
    return true;
  }
}

/** Loads the stored state. No screen, and so no ad request, comes before it ends. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(launchStatusChanged('loading'));
    dispatch(refreshDate());
    let snapshot;
    try {
      dispatch(adStateStored(await services.adStateRepository.loadAdState()));
      snapshot = await services.learnerRepository.loadSnapshot();
    } catch {
      dispatch(launchStatusChanged('failed'));
      return;
    }
    dispatch(snapshotLoaded(snapshot));
    const {activeRun, hasDataLoss} = snapshot;
    if (activeRun && !canResumeRun(activeRun, services.questionBank)) {
      const isAbandoned = await dispatch(leaveSession());
      if (!isAbandoned) {
        // Home must not offer it; the next start or launch abandons it in storage.
        dispatch(snapshotLoaded({...snapshot, activeRun: null}));
      }
    }
    if (hasDataLoss) {
      dispatch(noticeShown({messageKey: 'dataLoss', isError: true}));
    }
    dispatch(launchStatusChanged('ready'));
  };
}
