import {includesLine, mergeLines, type JournalLine} from './journal';
import type {AccountConfusion} from './session';

type MismatchKind = 'wrongSide' | 'wrongAccount' | 'wrongAmount';

export type Difference =
  | {kind: MismatchKind; submitted: JournalLine; expected: JournalLine}
  | {kind: 'missingLine'; expected: JournalLine}
  | {kind: 'extraLine'; submitted: JournalLine}
  /** The account's net amount is right, but only one entry has it on both sides. */
  | {kind: 'notNetted' | 'wronglyNetted'; account: string};

export interface MarkedLine extends JournalLine {
  readonly isAccountMarked: boolean;
  readonly isAmountMarked: boolean;
}

interface EntryComparison {
  readonly differences: Difference[];
  /** The learner's lines as they were entered, unmerged. */
  readonly submittedLines: MarkedLine[];
  readonly expectedLines: MarkedLine[];
}

type Field = keyof JournalLine;

const MISMATCH_KINDS: readonly [Field, MismatchKind][] = [
  ['side', 'wrongSide'],
  ['account', 'wrongAccount'],
  ['amount', 'wrongAmount'],
];

/** The fields that two lines must share to be paired, strongest evidence first. */
const PAIRING_FIELDS: readonly Field[][] = [
  ['account', 'amount'],
  ['account', 'side'],
  ['account'],
  ['side', 'amount'],
  ['side'],
];

function summarizeAccount(
  lines: readonly JournalLine[],
  account: string,
): {netAmount: number; isOnBothSides: boolean} {
  const accountLines = lines.filter(line => line.account === account);
  return {
    netAmount: accountLines.reduce(
      (sum, line) => sum + (line.side === 'debit' ? line.amount : -line.amount),
      0,
    ),
    isOnBothSides: accountLines.length === 2,
  };
}

function listNettingDifferences(
  submitted: readonly JournalLine[],
  expected: readonly JournalLine[],
): Extract<Difference, {account: string}>[] {
  // While an expected line is missing, an account outside the answer is a wrong
  // account, even if its two sides cancel out.
  const candidateLines = expected.every(line => includesLine(submitted, line))
    ? submitted
    : submitted.filter(line =>
        expected.some(({account}) => account === line.account),
      );
  const accounts = new Set(candidateLines.map(line => line.account));
  return [...accounts].flatMap(account => {
    const submittedSummary = summarizeAccount(submitted, account);
    const expectedSummary = summarizeAccount(expected, account);
    if (
      submittedSummary.netAmount !== expectedSummary.netAmount ||
      submittedSummary.isOnBothSides === expectedSummary.isOnBothSides
    ) {
      return [];
    }
    const kind = submittedSummary.isOnBothSides ? 'notNetted' : 'wronglyNetted';
    return [{kind, account}];
  });
}

/** Pairs each wrong line with the expected line that it most resembles. */
function listLineDifferences(
  submittedLines: readonly JournalLine[],
  expectedLines: readonly JournalLine[],
): Difference[] {
  const unpairedLines = new Set(submittedLines);
  const submittedByExpected = new Map<JournalLine, JournalLine>();
  // Among pairs that share the same fields, the nearest amounts go first.
  const candidatePairs = expectedLines
    .flatMap(expected =>
      submittedLines.map(submitted => ({
        submitted,
        expected,
        distance: Math.abs(submitted.amount - expected.amount),
      })),
    )
    .sort((first, second) => first.distance - second.distance);
  for (const fields of PAIRING_FIELDS) {
    for (const {submitted, expected} of candidatePairs) {
      if (
        unpairedLines.has(submitted) &&
        !submittedByExpected.has(expected) &&
        fields.every(field => submitted[field] === expected[field])
      ) {
        submittedByExpected.set(expected, submitted);
        unpairedLines.delete(submitted);
      }
    }
  }
  return [
    ...expectedLines.flatMap((expected): Difference[] => {
      const submitted = submittedByExpected.get(expected);
      return submitted
        ? MISMATCH_KINDS.filter(
            ([field]) => submitted[field] !== expected[field],
          ).map(([, kind]) => ({kind, submitted, expected}))
        : [{kind: 'missingLine', expected}];
    }),
    ...[...unpairedLines].map((submitted): Difference => ({
      kind: 'extraLine',
      submitted,
    })),
  ];
}

function markLine(
  line: JournalLine,
  entryName: 'submitted' | 'expected',
  differences: readonly Difference[],
): MarkedLine {
  const kinds = differences
    .filter(difference => {
      if ('account' in difference) {
        return difference.account === line.account;
      }
      const lines: Partial<Record<typeof entryName, JournalLine>> = difference;
      return (
        lines[entryName]?.side === line.side &&
        lines[entryName].account === line.account
      );
    })
    .map(difference => difference.kind);
  return {
    ...line,
    isAccountMarked: kinds.some(kind => kind !== 'wrongAmount'),
    isAmountMarked: kinds.some(kind => kind !== 'wrongAccount'),
  };
}

/** Lists every difference between two entries, and marks the cells involved. */
export function compareEntries(
  userLines: readonly JournalLine[],
  correctLines: readonly JournalLine[],
): EntryComparison {
  const submitted = mergeLines(userLines);
  const expected = mergeLines(correctLines);
  const nettingDifferences = listNettingDifferences(submitted, expected);
  const listUnmatchedLines = (
    lines: readonly JournalLine[],
    otherLines: readonly JournalLine[],
  ): JournalLine[] =>
    lines.filter(
      line =>
        !includesLine(otherLines, line) &&
        !nettingDifferences.some(({account}) => account === line.account),
    );
  const differences = [
    ...nettingDifferences,
    ...listLineDifferences(
      listUnmatchedLines(submitted, expected),
      listUnmatchedLines(expected, submitted),
    ),
  ];
  return {
    differences,
    submittedLines: userLines.map(line =>
      markLine(line, 'submitted', differences),
    ),
    expectedLines: correctLines.map(line =>
      markLine(line, 'expected', differences),
    ),
  };
}

export function listConfusions(
  userLines: readonly JournalLine[],
  correctLines: readonly JournalLine[],
): AccountConfusion[] {
  return compareEntries(userLines, correctLines).differences.flatMap(
    difference =>
      difference.kind === 'wrongAccount'
        ? {
            submitted: difference.submitted.account,
            expected: difference.expected.account,
          }
        : [],
  );
}
