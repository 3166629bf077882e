import * as v from 'valibot';

export const SIDES = ['debit', 'credit'] as const;
export const MAX_LINES_PER_SIDE = 4;
export const MAX_AMOUNT = 999_999_999;

export const SideSchema = v.picklist(SIDES);
export type Side = v.InferOutput<typeof SideSchema>;

export const AccountNameSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(40),
);

/** Whole yen. */
export const AmountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_AMOUNT),
);

export const JournalLineSchema = v.object({
  side: SideSchema,
  account: AccountNameSchema,
  amount: AmountSchema,
});
export type JournalLine = v.InferOutput<typeof JournalLineSchema>;

export const JournalEntrySchema = v.pipe(
  v.array(JournalLineSchema),
  v.maxLength(SIDES.length * MAX_LINES_PER_SIDE),
);

interface EntryTotals {
  readonly debit: number;
  readonly credit: number;
  /** The absolute difference between the two totals. */
  readonly difference: number;
  /** Both totals are equal and above 0. */
  readonly isBalanced: boolean;
}

export function getOppositeSide(side: Side): Side {
  return side === 'debit' ? 'credit' : 'debit';
}

export function calculateTotals(lines: readonly JournalLine[]): EntryTotals {
  const totals = {debit: 0, credit: 0};
  for (const line of lines) {
    totals[line.side] += line.amount;
  }
  const difference = Math.abs(totals.debit - totals.credit);
  return {
    ...totals,
    difference,
    isBalanced: difference === 0 && totals.debit > 0,
  };
}

/** Sums lines that share a side and an account. It never nets across sides. */
export function mergeLines(lines: readonly JournalLine[]): JournalLine[] {
  const mergedLines = new Map<string, JournalLine>();
  for (const line of lines) {
    const key = `${line.side}:${line.account}`;
    const amount = line.amount + (mergedLines.get(key)?.amount ?? 0);
    mergedLines.set(key, {...line, amount});
  }
  return [...mergedLines.values()];
}

export function swapSide(line: JournalLine): JournalLine {
  return {...line, side: getOppositeSide(line.side)};
}

export function includesLine(
  lines: readonly JournalLine[],
  {side, account, amount}: JournalLine,
): boolean {
  return lines.some(
    line =>
      line.side === side && line.account === account && line.amount === amount,
  );
}

/** Compares two entries as multisets of the given `fields`. */
export function areEntriesEqual(
  firstLines: readonly JournalLine[],
  secondLines: readonly JournalLine[],
  fields: readonly (keyof JournalLine)[] = ['side', 'account', 'amount'],
): boolean {
  const serializeLines = (lines: readonly JournalLine[]): string =>
    lines
      .map(line => JSON.stringify(fields.map(field => line[field])))
      .sort()
      .join();
  return serializeLines(firstLines) === serializeLines(secondLines);
}
