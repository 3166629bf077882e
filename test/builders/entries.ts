import type {Board} from '../../src/domain/board';
import {
  MAX_LINES_PER_SIDE,
  SIDES,
  type JournalLine,
  type Side,
} from '../../src/domain/journal';

const EMPTY_SLOT = '_';
const LINE_PATTERN = /^(\S+) ([\d,]+|_)$/;

function parseColumn(text: string, side: Side): Board[Side] {
  const columnTexts = (text || '/').split('/');
  if (columnTexts.length !== SIDES.length) {
    throw new Error(`Entry "${text}" must contain exactly one "/"`);
  }
  const lineTexts = columnTexts[SIDES.indexOf(side)]!.trim().split(', ');
  return lineTexts.filter(Boolean).map(lineText => {
    const [, account, amount] = LINE_PATTERN.exec(lineText) ?? [];
    if (account === undefined || amount === undefined) {
      throw new Error(`Line "${lineText}" must match "<account> <amount>"`);
    }
    return {
      account: account === EMPTY_SLOT ? null : account,
      amount: amount === EMPTY_SLOT ? null : Number(amount.replace(/,/g, '')),
    };
  });
}

/**
 * Parses `debit lines / credit lines`, such as
 * `仕入 100,000 / 現金 30,000, 買掛金 70,000`. Either side, or `text`, may be empty.
 */
export function parseEntry(text: string): JournalLine[] {
  return SIDES.flatMap(side =>
    parseColumn(text, side).map(({account, amount}) => {
      if (account === null || amount === null) {
        throw new Error(`Entry "${text}" must not contain an empty slot`);
      }
      return {side, account, amount};
    }),
  );
}

/** Takes the notation of `parseEntry`, with `_` for an empty slot: `現金 _ / _ 500`. */
export function parseBoard(text: string): Board {
  const buildColumn = (side: Side): Board[Side] => {
    const lines = parseColumn(text, side);
    if (lines.length > MAX_LINES_PER_SIDE) {
      throw new Error(`Board "${text}" has too many ${side} lines`);
    }
    return Array.from(
      {length: MAX_LINES_PER_SIDE},
      (_, index) => lines[index] ?? {account: null, amount: null},
    );
  };
  return {debit: buildColumn('debit'), credit: buildColumn('credit')};
}
