import * as v from 'valibot';
import {AccountNameSchema, AmountSchema, JournalEntrySchema} from './journal';
import {ContentIdSchema, CountSchema, TextSchema} from './primitives';

export const VARIANT_COUNT = 24;

export const EDITIONS = ['2022', '2027'] as const;
export type Edition = (typeof EDITIONS)[number];

export const LevelSchema = v.picklist([3, 2]);
export type Level = v.InferOutput<typeof LevelSchema>;

export const SINGLE_LEVELS = ['3', '2'] as const;
export const LEVEL_FILTERS = [...SINGLE_LEVELS, 'both'] as const;
export const LevelFilterSchema = v.picklist(LEVEL_FILTERS);
export type LevelFilter = v.InferOutput<typeof LevelFilterSchema>;

export const QuestionVersionSchema = v.pipe(CountSchema, v.minValue(1));

export const QuestionSchema = v.object({
  id: ContentIdSchema,
  level: LevelSchema,
  topic: ContentIdSchema,
  transactionText: TextSchema,
  correctLines: v.pipe(JournalEntrySchema, v.minLength(2)),
  accountChoices: v.pipe(v.array(AccountNameSchema), v.nonEmpty()),
  /** In ascending order. */
  amountChoices: v.pipe(v.array(AmountSchema), v.nonEmpty()),
  /** Lines separated by `\n`. A line that does not end in `。` is a calculation. */
  explanation: TextSchema,
  version: QuestionVersionSchema,
  /** Why each distractor account is wrong here, by account name. */
  accountNotes: v.record(v.string(), TextSchema),
  /** Why each distractor amount is wrong here, by the amount's digits. */
  amountNotes: v.record(v.string(), TextSchema),
});
export type Question = v.InferOutput<typeof QuestionSchema>;

export const TopicSchema = v.object({
  id: ContentIdSchema,
  nameJa: TextSchema,
  nameEn: TextSchema,
  level: LevelSchema,
});
export type Topic = v.InferOutput<typeof TopicSchema>;

export const ACCOUNT_ELEMENTS = [
  'asset',
  'liability',
  'equity',
  'revenue',
  'expense',
  'other',
] as const;

export const AccountSchema = v.object({
  nameJa: AccountNameSchema,
  /** The reading in hiragana, for search. */
  reading: TextSchema,
  nameEn: TextSchema,
  element: v.picklist(ACCOUNT_ELEMENTS),
  normalSide: v.picklist(['debit', 'credit', 'either']),
  definition: TextSchema,
  /** Accounts that learners confuse with this one, and how the two differ. */
  confusedWith: v.array(
    v.object({account: AccountNameSchema, note: TextSchema}),
  ),
});
export type Account = v.InferOutput<typeof AccountSchema>;

export function matchesLevel(level: Level, filter: LevelFilter): boolean {
  return filter === 'both' || filter === String(level);
}
