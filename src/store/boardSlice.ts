import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  EMPTY_BOARD,
  type Board,
  type Card,
  type SlotAddress,
} from '../domain/board';
import type {CalculatorError, Expression} from '../domain/calculator';
import type {Side} from '../domain/journal';
import type {SessionItem, SessionRun} from '../domain/session';
import {questionOpened, timeExpired} from './sessionSlice';

export interface BoardEdit {
  readonly type: 'placed' | 'removed';
  readonly card: Card;
  readonly side: Side;
}

export interface KeypadState {
  readonly slot: SlotAddress;
  readonly expression: Expression;
  /** `expression` is still the slot's amount, so a digit starts a new number. */
  readonly isPristine: boolean;
  readonly error: CalculatorError | null;
}

interface BoardState {
  item: SessionItem | null;
  position: number;
  draft: Board;
  activeSide: Side;
  lastEdit: BoardEdit | null;
  balanceCheckCount: number;
  keypad: KeypadState | null;
}

const initialState: BoardState = {
  item: null,
  position: 0,
  draft: EMPTY_BOARD,
  activeSide: 'debit',
  lastEdit: null,
  balanceCheckCount: 0,
  keypad: null,
};

function createBoardState({items, position}: SessionRun): BoardState {
  const item = items[position];
  return item
    ? {...initialState, item, position, draft: item.draft}
    : initialState;
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    questionPrepared(_state, action: PayloadAction<SessionRun>) {
      return createBoardState(action.payload);
    },
    draftEdited(state, action: PayloadAction<{draft: Board; edit: BoardEdit}>) {
      state.draft = action.payload.draft;
      state.lastEdit = action.payload.edit;
    },
    sideSelected(state, action: PayloadAction<Side>) {
      state.activeSide = action.payload;
    },
    balanceChecked(state) {
      state.balanceCheckCount += 1;
      state.lastEdit = null;
    },
    keypadChanged(state, action: PayloadAction<KeypadState | null>) {
      state.keypad = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timeExpired, state => {
        state.keypad = null;
      })
      .addCase(questionOpened, (_state, action) =>
        createBoardState(action.payload.run),
      ),
});

export const {
  questionPrepared,
  draftEdited,
  sideSelected,
  balanceChecked,
  keypadChanged,
} = boardSlice.actions;
