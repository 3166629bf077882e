import {parseBoard, parseEntry} from '../../test/builders/entries';
import {
  clearSlot,
  countPlacements,
  countVisibleLines,
  EMPTY_BOARD,
  findEmptySlot,
  findRepeatedAccount,
  hasCompleteLineOnEachSide,
  hasHalfFilledLine,
  isBoardEmpty,
  listCompleteLines,
  moveCard,
  placeCard,
  type SlotAddress,
} from './board';

/** Parses `<kind>-<side>-<index>`. */
function parseSlot(text: string) {
  const [kind, side, index] = text.split('-');
  return {kind, side, index: Number(index)} as SlotAddress;
}

describe('placeCard', () => {
  it.each([
    [
      'fills an empty slot',
      '売上',
      'account-credit-1',
      '現金 500 / _ _, 売上 _',
    ],
    ['replaces a card', '仕入', 'account-debit-0', '仕入 500 /'],
    ['reuses a placed card', 500, 'amount-credit-0', '現金 500 / _ 500'],
    ['redirects an amount', 800, 'account-debit-0', '現金 800 /'],
    ['redirects an account', '仕入', 'amount-debit-0', '仕入 500 /'],
  ])('%s', (_name, card, slot, expected) => {
    const board = parseBoard('現金 500 /');
    expect(placeCard(board, card, parseSlot(slot))).toEqual(
      parseBoard(expected),
    );
    expect(board).toEqual(parseBoard('現金 500 /'));
  });
});

describe('clearSlot', () => {
  it('clears one slot and lowers the placement count of its card', () => {
    const board = parseBoard('現金 500 / 売上 500');
    const clearedBoard = clearSlot(board, parseSlot('amount-debit-0'));
    expect(clearedBoard).toEqual(parseBoard('現金 _ / 売上 500'));
    expect(countPlacements(board, 500)).toBe(2);
    expect(countPlacements(clearedBoard, 500)).toBe(1);
    expect(countPlacements(clearedBoard, '現金')).toBe(1);
    expect(countPlacements(clearedBoard, '仕入')).toBe(0);
  });
});

describe('moveCard on "現金 500 / 売上 800"', () => {
  it.each([
    ['account-debit-0', 'account-credit-0', '売上 500 / 現金 800'],
    ['amount-debit-0', 'amount-credit-0', '現金 800 / 売上 500'],
    ['account-debit-0', 'account-debit-1', '_ 500, 現金 _ / 売上 800'],
    ['account-debit-0', 'amount-credit-0', '売上 500 / 現金 800'],
    ['account-debit-0', 'account-debit-0', '現金 500 / 売上 800'],
    ['account-debit-0', 'amount-debit-0', '現金 500 / 売上 800'],
  ])('from %s to %s gives "%s"', (source, target, expected) => {
    const board = parseBoard('現金 500 / 売上 800');
    expect(moveCard(board, parseSlot(source), parseSlot(target))).toEqual(
      parseBoard(expected),
    );
  });
});

describe('findEmptySlot', () => {
  it.each([
    ['', 'account-debit-0'],
    ['現金 _ /', 'account-debit-1'],
    ['現金 _ /', 'amount-debit-0'],
    ['現金 _ /', 'account-credit-0'],
    ['現金 1, _ 2, 仕入 3 /', 'account-debit-1'],
  ])('on "%s" finds %s', (board, expected) => {
    const slot = parseSlot(expected);
    expect(findEmptySlot(parseBoard(board), slot.side, slot.kind)).toEqual(
      slot,
    );
  });

  it('returns null when the side has four cards of that kind', () => {
    const board = parseBoard('_ 1, _ 2, _ 3, _ 4 /');
    expect(findEmptySlot(board, 'debit', 'amount')).toBeNull();
  });
});

describe('countVisibleLines', () => {
  it.each([
    ['', 2],
    ['現金 1 /', 2],
    ['現金 1, _ 2 /', 3],
    ['_ _, 現金 _ /', 3],
    ['現金 1, 仕入 2, 備品 _ /', 4],
    ['現金 1, 仕入 2, 備品 3, 建物 4 /', 4],
    ['_ _, _ _, _ _, _ 4 /', 4],
  ])('gives "%s" %i debit lines and 2 credit lines', (board, lineCount) => {
    expect(countVisibleLines(parseBoard(board), 'debit')).toBe(lineCount);
    expect(countVisibleLines(parseBoard(board), 'credit')).toBe(2);
  });
});

describe('board state', () => {
  it('leaves half-filled lines out of the entry', () => {
    const board = parseBoard('仕入 _, 現金 500 / 売上 500, _ 800');
    expect(listCompleteLines(board)).toEqual(parseEntry('現金 500 / 売上 500'));
  });

  it.each([
    {board: '', canSubmit: false, isHalfFilled: false},
    {board: '現金 5, 仕入 5 /', canSubmit: false, isHalfFilled: false},
    {board: '現金 5 / 売上 _', canSubmit: false, isHalfFilled: true},
    {board: '現金 _, _ 5 / 売上 5', canSubmit: false, isHalfFilled: true},
    {board: '現金 5 / 売上 8', canSubmit: true, isHalfFilled: false},
    {board: '現金 5, _ 3 / 売上 5', canSubmit: true, isHalfFilled: true},
  ])('classifies "$board"', ({board, canSubmit, isHalfFilled}) => {
    expect(hasCompleteLineOnEachSide(parseBoard(board))).toBe(canSubmit);
    expect(hasHalfFilledLine(parseBoard(board))).toBe(isHalfFilled);
  });

  it('is empty only without any card', () => {
    expect(isBoardEmpty(EMPTY_BOARD)).toBe(true);
    expect(isBoardEmpty(parseBoard('/ _ _, _ 5'))).toBe(false);
  });
});

describe('findRepeatedAccount', () => {
  it.each([
    ['', null],
    ['仕入 5 / 仕入 5', null],
    ['現金 5, 仕入 5 /', null],
    ['現金 5, 現金 _ /', '現金'],
    ['/ 売上 1, 雑益 2, 売上 3', '売上'],
  ])('on "%s" returns %s', (board, expected) => {
    expect(findRepeatedAccount(parseBoard(board))).toBe(expected);
  });
});
