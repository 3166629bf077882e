import * as v from 'valibot';
import {VARIANT_COUNT, type Question} from './content';
import {TextSchema} from './primitives';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

const VariantValueSchema = v.union([v.number(), v.string()]);
export type VariantValue = v.InferOutput<typeof VariantValueSchema>;

/** One question's entry in variants.json. A `{name}` placeholder refers to a column. */
export const VariantTableSchema = v.pipe(
  v.object({
    transactionText: TextSchema,
    explanation: TextSchema,
    /** The amount column of each of the question's `correctLines`. */
    lineColumns: v.array(TextSchema),
    /** By account name; only the notes that have a placeholder. */
    accountNotes: v.record(v.string(), TextSchema),
    /** By the column of each distractor amount. */
    amountNotes: v.record(v.string(), TextSchema),
    columns: v.array(TextSchema),
    rows: v.pipe(v.array(v.array(VariantValueSchema)), v.length(VARIANT_COUNT)),
  }),
  v.forward(
    v.check(
      ({columns, rows}) => rows.every(row => row.length === columns.length),
      'Every row must have one value per column',
    ),
    ['rows'],
  ),
  v.forward(
    v.check(
      table => listColumns(table).every(name => table.columns.includes(name)),
      'Every placeholder and amount must have a column',
    ),
    ['columns'],
  ),
);
export type VariantTable = v.InferOutput<typeof VariantTableSchema>;

/** A variant table without its values. */
export interface VariantPatterns {
  readonly transactionText: string;
  readonly explanation: string;
  readonly lineColumns: string[];
  readonly accountNotes: Record<string, string>;
  readonly amountNotes: Record<string, string>;
}

/** The fields of a question that all of its variants share. */
export type QuestionBase = Pick<
  Question,
  'id' | 'level' | 'topic' | 'version' | 'accountChoices' | 'accountNotes'
> & {
  readonly correctLines: readonly Omit<
    Question['correctLines'][number],
    'amount'
  >[];
};

export function listPlaceholders(pattern: string): string[] {
  return (pattern.match(PLACEHOLDER_PATTERN) ?? []).map(placeholder =>
    placeholder.slice(1, -1),
  );
}

/** The names of all values that `patterns` refers to. */
export function listColumns(patterns: VariantPatterns): string[] {
  const texts = [
    patterns.transactionText,
    patterns.explanation,
    ...Object.values(patterns.accountNotes),
    ...Object.values(patterns.amountNotes),
  ];
  return [
    ...new Set([
      ...texts.flatMap(listPlaceholders),
      ...patterns.lineColumns,
      ...Object.keys(patterns.amountNotes),
    ]),
  ];
}

/** Separates the thousands of the integer part with commas. */
export function groupDigits(value: number): string {
  return String(value).replace(/\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Substitutes the values of `row`, which is ordered as `table.columns`. */
export function renderVariant(
  base: QuestionBase,
  table: Omit<VariantTable, 'rows'>,
  row: readonly VariantValue[],
): Question {
  const getValue = (name: string): VariantValue | undefined =>
    row[table.columns.indexOf(name)];
  const getAmount = (name = ''): number => Number(getValue(name));
  const fillPlaceholders = (pattern: string): string =>
    pattern.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
      const value = getValue(name) ?? placeholder;
      return typeof value === 'number' ? groupDigits(value) : value;
    });
  const cardColumns = [...table.lineColumns, ...Object.keys(table.amountNotes)];

  return {
    id: base.id,
    level: base.level,
    topic: base.topic,
    transactionText: fillPlaceholders(table.transactionText),
    correctLines: base.correctLines.map(({side, account}, index) => ({
      side,
      account,
      amount: getAmount(table.lineColumns[index]),
    })),
    accountChoices: base.accountChoices,
    amountChoices: [...new Set(cardColumns.map(getAmount))].sort(
      (first, second) => first - second,
    ),
    explanation: fillPlaceholders(table.explanation),
    version: base.version,
    accountNotes: Object.fromEntries(
      Object.entries({...base.accountNotes, ...table.accountNotes}).map(
        ([account, note]) => [account, fillPlaceholders(note)],
      ),
    ),
    amountNotes: Object.fromEntries(
      Object.entries(table.amountNotes).map(([name, note]) => [
        getAmount(name),
        fillPlaceholders(note),
      ]),
    ),
  };
}
