import {
  matchesLevel,
  VARIANT_COUNT,
  type LevelFilter,
  type Question,
} from './content';
import type {LocalDate} from './primitives';
import {shuffleItems, type RandomSource} from './random';
import type {Settings} from './settings';
import type {Stats} from './statsSchema';

/** What a person can read and enter within the Time Attack limit. */
const SHORT_QUESTION_MAX_LINE_COUNT = 4;
const SHORT_QUESTION_MAX_TEXT_LENGTH = 100;

const WEIGHT_DECIMAL_COUNT = 9;

export interface SelectionContext {
  /** Already filtered by edition, level and topic. */
  readonly questions: readonly Question[];
  readonly stats: Stats;
  readonly settings: Pick<Settings, 'examDate' | 'dailyUnseenQuota'>;
  readonly today: LocalDate;
}

/** Returns at most `limit` distinct questions, in the order of serving. */
export type QuestionSelector = (
  context: SelectionContext,
  limit: number,
  random: RandomSource,
) => Question[];

/** An empty `topicFilter` accepts every topic. */
export function filterQuestions(
  questions: readonly Question[],
  level: LevelFilter,
  topicFilter: readonly string[] = [],
): Question[] {
  return questions.filter(
    question =>
      matchesLevel(question.level, level) &&
      (topicFilter.length === 0 || topicFilter.includes(question.topic)),
  );
}

export function getNextVariantIndex(stats: Stats, questionId: string): number {
  return (stats.questions[questionId]?.attempts ?? 0) % VARIANT_COUNT;
}

export const selectRandomQuestions: QuestionSelector = (
  {questions},
  limit,
  random,
) => shuffleItems(questions, random).slice(0, limit);

function isShortQuestion(question: Question): boolean {
  return (
    question.correctLines.length <= SHORT_QUESTION_MAX_LINE_COUNT &&
    question.transactionText.length <= SHORT_QUESTION_MAX_TEXT_LENGTH
  );
}

export const selectShortQuestionsFirst: QuestionSelector = (
  {questions},
  limit,
  random,
) =>
  shuffleItems(questions, random)
    .sort(
      (first, second) =>
        Number(isShortQuestion(second)) - Number(isShortQuestion(first)),
    )
    .slice(0, limit);

/** Takes a second question of a topic only once every topic has given one. */
export const selectAcrossTopics: QuestionSelector = (
  {questions},
  limit,
  random,
) => {
  const countByTopic = new Map<string, number>();
  return shuffleItems(questions, random)
    .map(question => {
      const indexInTopic = countByTopic.get(question.topic) ?? 0;
      countByTopic.set(question.topic, indexInTopic + 1);
      return {question, indexInTopic};
    })
    .sort((first, second) => first.indexInTopic - second.indexInTopic)
    .slice(0, limit)
    .map(({question}) => question);
};

/** The questions that qualify for Weakness Review: missed at least once. */
export function listMissedQuestions({
  questions,
  stats,
}: Pick<SelectionContext, 'questions' | 'stats'>): Question[] {
  return questions.filter(question => {
    const stat = stats.questions[question.id];
    return stat !== undefined && stat.correct < stat.attempts;
  });
}

export function calculateQuestionWeight(
  question: Question,
  stats: Stats,
): number {
  const stat = stats.questions[question.id];
  if (!stat) {
    return 0;
  }
  const weight =
    3 * stat.missStreak +
    2 * (1 - stat.correct / stat.attempts) +
    (stats.topics[question.topic]?.weakness ?? 0);
  // Rounding keeps floating-point error from deciding a tie.
  return Number(weight.toFixed(WEIGHT_DECIMAL_COUNT));
}

export const selectWeakestQuestions: QuestionSelector = (
  context,
  limit,
  random,
) =>
  shuffleItems(listMissedQuestions(context), random)
    .sort(
      (first, second) =>
        calculateQuestionWeight(second, context.stats) -
        calculateQuestionWeight(first, context.stats),
    )
    .slice(0, limit);
