import * as v from 'valibot';
import {LevelFilterSchema} from './content';
import {AccountNameSchema} from './journal';
import {
  ContentIdSchema,
  CountSchema,
  LocalDateSchema,
  TimestampSchema,
  UuidSchema,
} from './primitives';

const AnswerCountsSchema = v.object({
  attempts: CountSchema,
  correct: CountSchema,
});
export type AnswerCounts = v.InferOutput<typeof AnswerCountsSchema>;

const QuestionStatSchema = v.object({
  ...AnswerCountsSchema.entries,
  lastResult: v.boolean(),
  lastAnsweredAt: TimestampSchema,
  missStreak: CountSchema,
});
export type QuestionStat = v.InferOutput<typeof QuestionStatSchema>;

const TopicStatSchema = v.object({
  ...AnswerCountsSchema.entries,
  weakness: v.number(),
});
export type TopicStat = v.InferOutput<typeof TopicStatSchema>;

const SessionScoreSchema = v.object({
  score: CountSchema,
  achievedAt: TimestampSchema,
  sessionId: UuidSchema,
});

/** One question's memory state in the daily review. */
const ReviewCardSchema = v.object({
  stability: v.number(),
  difficulty: v.number(),
  firstReviewDate: LocalDateSchema,
  lastReviewDate: LocalDateSchema,
  dueDate: LocalDateSchema,
});
export type ReviewCard = v.InferOutput<typeof ReviewCardSchema>;

const DayStatSchema = v.object({
  attempts: CountSchema,
  /** Indexes, from the oldest stored session, of the sessions with an attempt that day. */
  sessionIndexes: v.array(CountSchema),
});
export type DayStat = v.InferOutput<typeof DayStatSchema>;

const ConfusedPairSchema = v.object({
  /** In code-unit order, so both directions of a mistake count together. */
  accounts: v.tuple([AccountNameSchema, AccountNameSchema]),
  count: CountSchema,
});
export type ConfusedPair = v.InferOutput<typeof ConfusedPairSchema>;

/** Every aggregate that a screen needs. It is a pure function of the stored sessions. */
export const StatsSchema = v.object({
  totals: AnswerCountsSchema,
  /** Sessions with at least one attempt. No other session is stored or listed. */
  sessionCount: CountSchema,
  questions: v.record(ContentIdSchema, QuestionStatSchema),
  topics: v.record(ContentIdSchema, TopicStatSchema),
  days: v.record(LocalDateSchema, DayStatSchema),
  reviewCards: v.record(ContentIdSchema, ReviewCardSchema),
  confusedPairs: v.record(v.string(), ConfusedPairSchema),
  personalBests: v.record(LevelFilterSchema, SessionScoreSchema),
  lastExamScores: v.record(LevelFilterSchema, SessionScoreSchema),
});
export type Stats = v.InferOutput<typeof StatsSchema>;
