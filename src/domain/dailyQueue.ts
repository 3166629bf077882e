import type {Question} from './content';
import {calculateUnseenQuota, getUpcomingExamDate} from './examDate';
import {addLocalDays} from './localDate';
import type {LocalDate} from './primitives';
import {shuffleItems} from './random';
import type {QuestionSelector, SelectionContext} from './selection';
import type {ReviewCard} from './statsSchema';

interface DailyQueue {
  /** Longest overdue first. */
  readonly dueQuestions: Question[];
  /** What is left of today's quota, in syllabus order. */
  readonly unseenQuestions: Question[];
}

/** A review that would fall after the exam moves to the day before it. */
function getDueDate(card: ReviewCard, examDate: LocalDate | null): LocalDate {
  if (examDate === null || card.dueDate <= examDate) {
    return card.dueDate;
  }
  const lastStudyDate = addLocalDays(examDate, -1);
  return card.lastReviewDate < lastStudyDate ? lastStudyDate : card.dueDate;
}

export function buildDailyQueue({
  questions,
  stats,
  settings,
  today,
}: SelectionContext): DailyQueue {
  const examDate = getUpcomingExamDate(settings, today);
  const reviews = questions.flatMap(question => {
    const card = stats.reviewCards[question.id];
    return card ? {question, card, dueDate: getDueDate(card, examDate)} : [];
  });
  const unseenQuestions = questions.filter(({id}) => !stats.reviewCards[id]);
  const firstSeenTodayCount = reviews.filter(
    ({card}) => card.firstReviewDate === today,
  ).length;
  const quota =
    examDate === null
      ? settings.dailyUnseenQuota
      : calculateUnseenQuota(
          unseenQuestions.length + firstSeenTodayCount,
          today,
          examDate,
        );
  return {
    dueQuestions: reviews
      .filter(({dueDate}) => dueDate <= today)
      .sort(
        (first, second) =>
          Date.parse(first.dueDate) - Date.parse(second.dueDate),
      )
      .map(({question}) => question),
    unseenQuestions: unseenQuestions.slice(
      0,
      Math.max(0, quota - firstSeenTodayCount),
    ),
  };
}

/** Reserves room for the unseen questions, so a backlog never displaces them. */
export const selectDailyQuestions: QuestionSelector = (
  context,
  limit,
  random,
) => {
  const queue = buildDailyQueue(context);
  const unseenQuestions = queue.unseenQuestions.slice(0, limit);
  const dueQuestions = queue.dueQuestions.slice(
    0,
    limit - unseenQuestions.length,
  );
  return [...shuffleItems(dueQuestions, random), ...unseenQuestions];
};
