import {
  clearSlot,
  getCard,
  listCompleteLines,
  type Board,
  type SlotAddress,
} from '../domain/board';
import {
  appendDigits,
  appendOperator,
  evaluateExpression,
  findInputError,
  setLastOperand,
  type Expression,
  type Operator,
} from '../domain/calculator';
import {calculateTotals} from '../domain/journal';
import {keypadChanged, type KeypadState} from './boardSlice';
import type {AppThunk} from './createAppStore';
import {dropCard, returnCard} from './editDraft';
import {selectDraft} from './selectors';

export type KeypadInput =
  | {readonly type: 'digits'; readonly digits: string}
  | {readonly type: 'operator'; readonly operator: Operator}
  | {readonly type: 'backspace' | 'clear' | 'difference'};

function applyInput(
  {slot, expression, isPristine}: KeypadState,
  input: KeypadInput,
  draft: Board,
): Expression {
  switch (input.type) {
    case 'digits':
      return appendDigits(isPristine ? '' : expression, input.digits);
    case 'operator':
      return appendOperator(expression, input.operator);
    case 'backspace':
      return expression.slice(0, -1);
    case 'clear':
      return '';
    case 'difference': {
      const otherLines = listCompleteLines(clearSlot(draft, slot));
      const {difference} = calculateTotals(otherLines);
      return setLastOperand(expression, String(difference));
    }
  }
}

export function openKeypad(slot: SlotAddress): AppThunk {
  return (dispatch, getState) => {
    const expression = String(getCard(selectDraft(getState()), slot) ?? '');
    dispatch(keypadChanged({slot, expression, isPristine: true, error: null}));
  };
}

export function pressKey(input: KeypadInput): AppThunk {
  return (dispatch, getState) => {
    const {keypad, draft} = getState().board;
    if (!keypad) {
      return;
    }
    const expression = applyInput(keypad, input, draft);
    const error = findInputError(expression);
    dispatch(
      keypadChanged(
        error
          ? {...keypad, error}
          : {...keypad, error, expression, isPristine: false},
      ),
    );
  };
}

/**
 * Enters the keypad's result and closes it; an empty input clears the slot. An
 * invalid input keeps the keypad open with its error. Returns whether it is closed.
 */
export function confirmKeypad(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const {keypad} = getState().board;
    if (!keypad) {
      return true;
    }
    if (keypad.expression === '') {
      dispatch(returnCard(keypad.slot));
    } else {
      const evaluation = evaluateExpression(keypad.expression);
      if ('error' in evaluation) {
        dispatch(keypadChanged({...keypad, error: evaluation.error}));
        return false;
      }
      dispatch(dropCard(evaluation.amount, keypad.slot));
    }
    dispatch(keypadChanged(null));
    return true;
  };
}
