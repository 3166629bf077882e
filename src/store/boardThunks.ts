import {
  findEmptySlot,
  getCard,
  getCardKind,
  hasHalfFilledLine,
  moveCard,
  type Card,
  type LineAddress,
  type SlotAddress,
} from '../domain/board';
import {noticeShown} from './appSlice';
import {sideSelected} from './boardSlice';
import type {AppThunk} from './createAppStore';
import {dropCard, editDraft, returnCard} from './editDraft';
import {confirmKeypad, openKeypad} from './keypadThunks';
import {
  selectDraft,
  selectDraftTotals,
  selectModeRules,
  selectUsesKeypad,
} from './selectors';

export interface SubmitWarning {
  readonly difference: number;
  readonly hasHalfFilledLine: boolean;
}

/** Puts a tray card in the first empty matching slot of the active side. */
export function tapCard(card: Card): AppThunk {
  return (dispatch, getState) => {
    const {draft, activeSide} = getState().board;
    const slot = findEmptySlot(draft, activeSide, getCardKind(card));
    if (slot) {
      dispatch(dropCard(card, slot));
    } else {
      dispatch(noticeShown({messageKey: 'sideFull', isError: false}));
    }
  };
}

/** Opens the keypad, returns the slot's card, or activates an empty slot's side. */
export function tapSlot(slot: SlotAddress): AppThunk {
  return (dispatch, getState) => {
    if (!dispatch(confirmKeypad())) {
      return;
    }
    if (slot.kind === 'amount' && selectUsesKeypad(getState())) {
      dispatch(sideSelected(slot.side));
      dispatch(openKeypad(slot));
    } else if (getCard(selectDraft(getState()), slot) === null) {
      dispatch(sideSelected(slot.side));
    } else {
      dispatch(returnCard(slot));
    }
  };
}

export function movePlacedCard(
  source: SlotAddress,
  line: LineAddress,
): AppThunk {
  return (dispatch, getState) => {
    if (!dispatch(confirmKeypad())) {
      return;
    }
    const draft = selectDraft(getState());
    const card = getCard(draft, source);
    if (card !== null) {
      const edit = {type: 'placed', card, side: line.side} as const;
      dispatch(editDraft(moveCard(draft, source, line), edit));
    }
  };
}

/** What to ask before submitting. A mode with a time limit asks nothing. */
export function findSubmitWarning(): AppThunk<SubmitWarning | null> {
  return (_dispatch, getState) => {
    const state = getState();
    const warning = {
      difference: selectDraftTotals(state).difference,
      hasHalfFilledLine: hasHalfFilledLine(selectDraft(state)),
    };
    const hasProblem = warning.difference > 0 || warning.hasHalfFilledLine;
    return hasProblem && !selectModeRules(state).timeLimit ? warning : null;
  };
}
