import {
  areEntriesEqual,
  calculateTotals,
  includesLine,
  mergeLines,
  swapSide,
  type JournalLine,
} from './journal';

export const MISTAKE_CATEGORIES = [
  'none',
  'reversed',
  'partialReversal',
  'wrongAccount',
  'wrongAmount',
  'incomplete',
] as const;
type MistakeCategory = (typeof MISTAKE_CATEGORIES)[number];

interface Grade {
  readonly isCorrect: boolean;
  readonly mistakeCategory: MistakeCategory;
}

/** Both entries must be merged. The first rule that applies gives the category. */
function categorizeMistake(
  submitted: readonly JournalLine[],
  expected: readonly JournalLine[],
): MistakeCategory {
  if (areEntriesEqual(submitted, expected)) {
    return 'none';
  }
  if (
    submitted.length < expected.length ||
    !calculateTotals(submitted).isBalanced
  ) {
    return 'incomplete';
  }
  if (areEntriesEqual(submitted.map(swapSide), expected)) {
    return 'reversed';
  }
  const hasLineOnWrongSide = submitted.some(
    line =>
      includesLine(expected, swapSide(line)) && !includesLine(expected, line),
  );
  if (hasLineOnWrongSide) {
    return 'partialReversal';
  }
  if (areEntriesEqual(submitted, expected, ['side', 'account'])) {
    return 'wrongAmount';
  }
  if (areEntriesEqual(submitted, expected, ['side', 'amount'])) {
    return 'wrongAccount';
  }
  return 'incomplete';
}

export function gradeEntry(
  userLines: readonly JournalLine[],
  correctLines: readonly JournalLine[],
): Grade {
  const mistakeCategory = categorizeMistake(
    mergeLines(userLines),
    mergeLines(correctLines),
  );
  return {isCorrect: mistakeCategory === 'none', mistakeCategory};
}
