import type {Question} from '../../src/domain/content';
import {MAX_LINES_PER_SIDE, SIDES} from '../../src/domain/journal';
import {
  checkEachVariant,
  reportUnless,
  type QuestionRule,
} from './questionRule';

// The Drill screen at 390×844. Heights are in points, widths in full-width characters.
const AVAILABLE_HEIGHT = 470;
const TEXT_LINE_HEIGHT = 24;
const BOARD_ROW_HEIGHT = 48;
const AMOUNT_ROW_HEIGHT = 50;
const TEXT_LINE_WIDTH = 21;
const WRAPPING_ALLOWANCE = 1;
const NARROW_CHARACTER_WIDTH = 0.56;
const MIN_BOARD_ROW_COUNT = 2;
const AMOUNT_CARDS_PER_ROW = 4;

function countTextLines(text: string): number {
  const textWidth = [...text].reduce(
    (width, character) =>
      width + (/[ -~¥]/.test(character) ? NARROW_CHARACTER_WIDTH : 1),
    0,
  );
  return Math.ceil(textWidth / (TEXT_LINE_WIDTH - WRAPPING_ALLOWANCE));
}

/** The board keeps one empty row below the longer side. */
function countBoardRows({correctLines}: Question): number {
  const rowCounts = SIDES.map(
    side => correctLines.filter(line => line.side === side).length + 1,
  );
  return Math.min(
    MAX_LINES_PER_SIDE,
    Math.max(MIN_BOARD_ROW_COUNT, ...rowCounts),
  );
}

export const checkScreenFit: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question}) => {
    const textLineCount = countTextLines(question.transactionText);
    const boardRowCount = countBoardRows(question);
    const amountRowCount = Math.ceil(
      question.amountChoices.length / AMOUNT_CARDS_PER_ROW,
    );
    const height =
      TEXT_LINE_HEIGHT * textLineCount +
      BOARD_ROW_HEIGHT * boardRowCount +
      AMOUNT_ROW_HEIGHT * amountRowCount;
    return reportUnless(
      height <= AVAILABLE_HEIGHT,
      `${textLineCount} text lines, ${boardRowCount} board rows and ${amountRowCount} amount rows need ${height} points; the limit is ${AVAILABLE_HEIGHT}`,
    );
  });
