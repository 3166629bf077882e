import * as v from 'valibot';
import {
  AccountNameSchema,
  AmountSchema,
  MAX_LINES_PER_SIDE,
  SIDES,
  type JournalLine,
  type Side,
} from './journal';

const MIN_VISIBLE_LINE_COUNT = 2;

const BoardLineSchema = v.object({
  account: v.nullable(AccountNameSchema),
  amount: v.nullable(AmountSchema),
});
type BoardLine = v.InferOutput<typeof BoardLineSchema>;

const ColumnSchema = v.pipe(
  v.array(BoardLineSchema),
  v.length(MAX_LINES_PER_SIDE),
);

export const BoardSchema = v.object({
  debit: ColumnSchema,
  credit: ColumnSchema,
});
export type Board = v.InferOutput<typeof BoardSchema>;

/** An account card is its title and an amount card is its value in yen. */
export type Card = string | number;
export type CardKind = keyof BoardLine;

export interface LineAddress {
  readonly side: Side;
  readonly index: number;
}

export interface SlotAddress extends LineAddress {
  readonly kind: CardKind;
}

const EMPTY_COLUMN: BoardLine[] = Array.from(
  {length: MAX_LINES_PER_SIDE},
  () => ({account: null, amount: null}),
);
export const EMPTY_BOARD: Board = {debit: EMPTY_COLUMN, credit: EMPTY_COLUMN};

function isLineUsed(line: BoardLine): boolean {
  return line.account !== null || line.amount !== null;
}

function listBoardLines(board: Board): BoardLine[] {
  return [...board.debit, ...board.credit];
}

export function getCardKind(card: Card): CardKind {
  return typeof card === 'string' ? 'account' : 'amount';
}

export function getCard(board: Board, slot: SlotAddress): Card | null {
  return board[slot.side][slot.index]?.[slot.kind] ?? null;
}

function setSlot(board: Board, slot: SlotAddress, card: Card | null): Board {
  return {
    ...board,
    [slot.side]: board[slot.side].map((line, index) =>
      index === slot.index ? {...line, [slot.kind]: card} : line,
    ),
  };
}

/** Puts `card` in the matching slot of `line`, replacing what is there. */
export function placeCard(board: Board, card: Card, line: LineAddress): Board {
  return setSlot(board, {...line, kind: getCardKind(card)}, card);
}

export function clearSlot(board: Board, slot: SlotAddress): Board {
  return setSlot(board, slot, null);
}

/** Swaps the card in `source` with the content of the matching slot of `line`. */
export function moveCard(
  board: Board,
  source: SlotAddress,
  line: LineAddress,
): Board {
  const target = {...line, kind: source.kind};
  return setSlot(
    setSlot(board, source, getCard(board, target)),
    target,
    getCard(board, source),
  );
}

/** The slot that a tap on a card of `kind` fills, or null when `side` is full. */
export function findEmptySlot(
  board: Board,
  side: Side,
  kind: CardKind,
): SlotAddress | null {
  const index = board[side].findIndex(line => line[kind] === null);
  return index === -1 ? null : {side, index, kind};
}

/** Two lines at first, then one spare line below the last used one. */
export function countVisibleLines(board: Board, side: Side): number {
  const usedLineCount = board[side].map(isLineUsed).lastIndexOf(true) + 1;
  return Math.min(
    MAX_LINES_PER_SIDE,
    Math.max(MIN_VISIBLE_LINE_COUNT, usedLineCount + 1),
  );
}

export function countPlacements(board: Board, card: Card): number {
  const kind = getCardKind(card);
  return listBoardLines(board).filter(line => line[kind] === card).length;
}

/** The lines that count in the totals and in the grade. */
export function listCompleteLines(board: Board): JournalLine[] {
  return SIDES.flatMap(side =>
    board[side].flatMap(({account, amount}) =>
      account === null || amount === null ? [] : [{side, account, amount}],
    ),
  );
}

export function isBoardEmpty(board: Board): boolean {
  return !listBoardLines(board).some(isLineUsed);
}

export function hasHalfFilledLine(board: Board): boolean {
  return listBoardLines(board).some(
    line => (line.account === null) !== (line.amount === null),
  );
}

export function hasCompleteLineOnEachSide(board: Board): boolean {
  const lines = listCompleteLines(board);
  return SIDES.every(side => lines.some(line => line.side === side));
}

/** An account that is on one side twice, or null. */
export function findRepeatedAccount(board: Board): string | null {
  const [repeatedAccount] = SIDES.flatMap(side =>
    board[side]
      .map(line => line.account)
      .filter(
        (account, index, accounts) =>
          account !== null && accounts.indexOf(account) !== index,
      ),
  );
  return repeatedAccount ?? null;
}
