import {
  clearSlot,
  findRepeatedAccount,
  getCard,
  placeCard,
  type Board,
  type Card,
  type LineAddress,
  type SlotAddress,
} from '../domain/board';
import {noticeShown} from './appSlice';
import {draftEdited, type BoardEdit} from './boardSlice';
import type {AppThunk} from './createAppStore';
import {playSound} from './playSound';
import {saveDrafts} from './runPersistence';
import {selectDraft, selectIsBoardEditable, selectModeRules} from './selectors';

/** Every change to the board passes through here, by tap, drag or keypad. */
export function editDraft(draft: Board, edit: BoardEdit): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsBoardEditable(getState())) {
      return;
    }
    const {allowsRepeatedAccount, feedback} = selectModeRules(getState());
    const account = allowsRepeatedAccount ? null : findRepeatedAccount(draft);
    if (account !== null) {
      dispatch(
        noticeShown({
          messageKey: 'repeatedAccount',
          isError: false,
          values: {account},
        }),
      );
      return;
    }
    dispatch(draftEdited({draft, edit}));
    if (edit.type === 'placed') {
      dispatch(playSound('place'));
    }
    if (feedback === 'atEnd') {
      dispatch(saveDrafts());
    }
  };
}

export function dropCard(card: Card, line: LineAddress): AppThunk {
  return (dispatch, getState) => {
    const draft = placeCard(selectDraft(getState()), card, line);
    dispatch(editDraft(draft, {type: 'placed', card, side: line.side}));
  };
}

export function returnCard(slot: SlotAddress): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    const card = getCard(draft, slot);
    if (card !== null) {
      const edit = {type: 'removed', card, side: slot.side} as const;
      dispatch(editDraft(clearSlot(draft, slot), edit));
    }
  };
}
