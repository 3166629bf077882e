import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {
  hasCompleteLineOnEachSide,
  listCompleteLines,
  placeCard,
  type Board,
} from '../domain/board';
import type {Edition} from '../domain/content';
import {resolveEdition} from '../domain/examDate';
import {calculateTotals} from '../domain/journal';
import {MODE_RULES, type ModeRules} from '../domain/modes';
import type {LocalDate} from '../domain/primitives';
import type {Mode, SessionRun} from '../domain/session';
import {getRemainingMs} from '../domain/sessionEngine';
import type {Settings} from '../domain/settings';
import type {Stats} from '../domain/statsSchema';
import type {RootState} from './createAppStore';

export function selectToday(state: RootState): LocalDate {
  return state.app.today;
}

export function selectSettings(state: RootState): Settings {
  return state.learner.settings;
}

export function selectStats(state: RootState): Stats {
  return state.learner.stats;
}

export function selectEdition(state: RootState): Edition {
  return resolveEdition(selectSettings(state), selectToday(state));
}

export function selectAreAdsRemoved(state: RootState): boolean {
  return state.ads.entitlement?.adsRemoved ?? false;
}

export function selectRun(state: RootState): SessionRun | null {
  return state.session.run;
}

export function selectActiveRun(state: RootState): SessionRun | null {
  const run = selectRun(state);
  return run?.session.state === 'active' ? run : null;
}

export function selectMode(state: RootState): Mode {
  return selectRun(state)?.session.mode ?? 'standard';
}

export function selectModeRules(state: RootState): ModeRules {
  return MODE_RULES[selectMode(state)];
}

export function selectDraft(state: RootState): Board {
  return state.board.draft;
}

export const selectDraftTotals = createSelector(
  [selectDraft],
  draft => calculateTotals(listCompleteLines(draft)),
  {memoize: lruMemoize},
);

export function selectCanSubmit({session, board}: RootState): boolean {
  // Submit enters the keypad's input first, so any input stands for an amount.
  const draft = board.keypad?.expression
    ? placeCard(board.draft, 1, board.keypad.slot)
    : board.draft;
  // After a timeout whose write failed, even an empty board must be submittable.
  return session.isExpired || hasCompleteLineOnEachSide(draft);
}

export function selectIsBoardEditable({session}: RootState): boolean {
  return session.isQuestionOpen && !session.isSaving && !session.isExpired;
}

/** The monotonic time of the timeout, or null while the clock is stopped. */
export function selectDeadline({session}: RootState): number | null {
  return session.run && session.clockStartedAt !== null
    ? session.clockStartedAt + getRemainingMs(session.run)
    : null;
}

export function selectQuestionCount(state: RootState): number {
  return selectRun(state)?.items.length ?? 0;
}

export function selectUsesKeypad(state: RootState): boolean {
  return selectRun(state)?.usesKeypad ?? false;
}
