import * as v from 'valibot';
import {BoardSchema} from './board';
import {
  LevelFilterSchema,
  QuestionVersionSchema,
  VARIANT_COUNT,
} from './content';
import {MISTAKE_CATEGORIES} from './grading';
import {AccountNameSchema, JournalEntrySchema} from './journal';
import {
  ContentIdSchema,
  CountSchema,
  LocalDateSchema,
  TimestampSchema,
  UuidSchema,
} from './primitives';

export const MODES = [
  'standard',
  'timeAttack',
  'weakness',
  'single',
  'mockExam',
  'dailyReview',
] as const;
export type Mode = (typeof MODES)[number];

export const SessionSchema = v.object({
  id: UuidSchema,
  mode: v.picklist(MODES),
  level: LevelFilterSchema,
  /** Empty when every topic is selected. */
  topicFilter: v.array(ContentIdSchema),
  startedAt: TimestampSchema,
  endedAt: v.nullable(TimestampSchema),
  state: v.picklist(['active', 'completed', 'abandoned']),
  score: CountSchema,
  maxCombo: CountSchema,
  correctCount: CountSchema,
  /** The number of attempts, which is below the planned size if the session was left. */
  totalCount: CountSchema,
});
export type Session = v.InferOutput<typeof SessionSchema>;

const QuestionReferenceSchema = v.object({
  questionId: ContentIdSchema,
  questionVersion: QuestionVersionSchema,
  variantIndex: v.pipe(CountSchema, v.maxValue(VARIANT_COUNT - 1)),
});
export type QuestionReference = v.InferOutput<typeof QuestionReferenceSchema>;

const AccountConfusionSchema = v.object({
  submitted: AccountNameSchema,
  expected: AccountNameSchema,
});
export type AccountConfusion = v.InferOutput<typeof AccountConfusionSchema>;

/** Holds every fact that the stats need, so a rebuild reads no question. */
export const AttemptSchema = v.object({
  id: UuidSchema,
  sessionId: UuidSchema,
  ...QuestionReferenceSchema.entries,
  topicId: ContentIdSchema,
  userLines: JournalEntrySchema,
  isCorrect: v.boolean(),
  mistakeCategory: v.picklist(MISTAKE_CATEGORIES),
  confusions: v.array(AccountConfusionSchema),
  timeTakenMs: CountSchema,
  timedOut: v.boolean(),
  pointsEarned: CountSchema,
  answeredAt: TimestampSchema,
  localDate: LocalDateSchema,
});
export type Attempt = v.InferOutput<typeof AttemptSchema>;

const SessionItemSchema = v.object({
  ...QuestionReferenceSchema.entries,
  /** The account cards in this attempt's shuffled order. */
  accountOrder: v.array(AccountNameSchema),
  draft: BoardSchema,
  isFlagged: v.boolean(),
  elapsedMs: CountSchema,
});
export type SessionItem = v.InferOutput<typeof SessionItemSchema>;

/** A session in progress, without its attempts. */
export const ActiveSessionSchema = v.pipe(
  v.object({
    session: SessionSchema,
    items: v.array(SessionItemSchema),
    /** The index in `items` of the open question. */
    position: CountSchema,
    usesKeypad: v.boolean(),
  }),
  v.check(
    ({items, position}) => position < items.length,
    'position must be an index of items',
  ),
);
export type ActiveSession = v.InferOutput<typeof ActiveSessionSchema>;

/** A session with its attempts in the order of answering. */
export interface SessionRecord {
  readonly session: Session;
  readonly attempts: Attempt[];
}

/** The session engine's whole state. */
export type SessionRun = ActiveSession & SessionRecord;

type SessionTotals = Pick<
  Session,
  'score' | 'maxCombo' | 'correctCount' | 'totalCount'
>;

function advanceCombo(
  combo: number,
  {isCorrect, timedOut}: Pick<Attempt, 'isCorrect' | 'timedOut'>,
): number {
  return isCorrect && !timedOut ? combo + 1 : 0;
}

/** The run of answers, correct and in time, at the end of `attempts`. */
export function countCombo(attempts: readonly Attempt[]): number {
  return attempts.reduce(advanceCombo, 0);
}

export function countAttempts(records: readonly SessionRecord[]): number {
  return records.reduce((count, {attempts}) => count + attempts.length, 0);
}

export function summarizeAttempts(attempts: readonly Attempt[]): SessionTotals {
  const totals = {score: 0, maxCombo: 0, correctCount: 0};
  let combo = 0;
  for (const attempt of attempts) {
    combo = advanceCombo(combo, attempt);
    totals.score += attempt.pointsEarned;
    totals.maxCombo = Math.max(totals.maxCombo, combo);
    totals.correctCount += Number(attempt.isCorrect);
  }
  return {...totals, totalCount: attempts.length};
}

/** An abandoned session ends at its last answer, however much later it is left. */
export function abandonSession({session, attempts}: SessionRecord): Session {
  return {
    ...session,
    state: 'abandoned',
    endedAt: attempts.at(-1)?.answeredAt ?? session.startedAt,
  };
}
