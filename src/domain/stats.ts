import {addLocalDays} from './localDate';
import {MODE_RULES} from './modes';
import type {LocalDate} from './primitives';
import {scheduleReview} from './reviewSchedule';
import type {Attempt, Session, SessionRecord} from './session';
import type {AnswerCounts, Stats} from './statsSchema';

/** A topic's weakness reaches its full weight at this many attempts. */
const FULL_WEIGHT_ATTEMPT_COUNT = 10;

export const EMPTY_STATS: Stats = {
  totals: {attempts: 0, correct: 0},
  sessionCount: 0,
  questions: {},
  topics: {},
  days: {},
  reviewCards: {},
  confusedPairs: {},
  personalBests: {},
  lastExamScores: {},
};

/** From 0 to 1, or null without attempts. */
export function calculateAccuracy({
  attempts,
  correct,
}: AnswerCounts): number | null {
  return attempts === 0 ? null : correct / attempts;
}

export function calculateWeakness(counts: AnswerCounts): number {
  return (
    ((1 - (calculateAccuracy(counts) ?? 1)) *
      Math.min(counts.attempts, FULL_WEIGHT_ATTEMPT_COUNT)) /
    FULL_WEIGHT_ATTEMPT_COUNT
  );
}

/** Consecutive study days. Today does not break the streak before it is over. */
export function countStreakDays({days}: Stats, today: LocalDate): number {
  let dayCount = 0;
  let date = days[today] ? today : addLocalDays(today, -1);
  while (days[date]) {
    dayCount += 1;
    date = addLocalDays(date, -1);
  }
  return dayCount;
}

function addAnswer(
  counts: AnswerCounts | undefined,
  isCorrect: boolean,
): AnswerCounts {
  return {
    attempts: (counts?.attempts ?? 0) + 1,
    correct: (counts?.correct ?? 0) + Number(isCorrect),
  };
}

/**
 * The apply functions assign into a draft's tables and never change a row, so
 * one shallow copy serves any number of attempts and a rebuild stays linear.
 */
function createDraft(stats: Stats): Stats {
  return {
    ...stats,
    questions: {...stats.questions},
    topics: {...stats.topics},
    days: {...stats.days},
    reviewCards: {...stats.reviewCards},
    confusedPairs: {...stats.confusedPairs},
    personalBests: {...stats.personalBests},
    lastExamScores: {...stats.lastExamScores},
  };
}

function applyAttempt(draft: Stats, attempt: Attempt): void {
  const {questionId, topicId, localDate, isCorrect} = attempt;
  draft.totals = addAnswer(draft.totals, isCorrect);

  const questionStat = draft.questions[questionId];
  draft.questions[questionId] = {
    ...addAnswer(questionStat, isCorrect),
    lastResult: isCorrect,
    lastAnsweredAt: attempt.answeredAt,
    missStreak: isCorrect ? 0 : (questionStat?.missStreak ?? 0) + 1,
  };

  const topicCounts = addAnswer(draft.topics[topicId], isCorrect);
  draft.topics[topicId] = {
    ...topicCounts,
    weakness: calculateWeakness(topicCounts),
  };

  const sessionIndex = draft.sessionCount - 1;
  const {attempts = 0, sessionIndexes = []} = draft.days[localDate] ?? {};
  draft.days[localDate] = {
    attempts: attempts + 1,
    sessionIndexes:
      sessionIndexes.at(-1) === sessionIndex
        ? sessionIndexes
        : [...sessionIndexes, sessionIndex],
  };

  const reviewCard = scheduleReview(draft.reviewCards[questionId], attempt);
  if (reviewCard) {
    draft.reviewCards[questionId] = reviewCard;
  }

  for (const {submitted, expected} of attempt.confusions) {
    const accounts: [string, string] =
      submitted < expected ? [submitted, expected] : [expected, submitted];
    const key = accounts.join('/');
    const count = (draft.confusedPairs[key]?.count ?? 0) + 1;
    draft.confusedPairs[key] = {accounts, count};
  }
}

function applySessionScore(draft: Stats, session: Session): void {
  const {id: sessionId, mode, level, score, state, endedAt} = session;
  if (state !== 'completed' || endedAt === null) {
    return;
  }
  const sessionScore = {score, achievedAt: endedAt, sessionId};
  const scoringKind = MODE_RULES[mode].scoring?.kind;
  if (scoringKind === 'exam') {
    draft.lastExamScores[level] = sessionScore;
  } else if (
    scoringKind === 'combo' &&
    score > (draft.personalBests[level]?.score ?? 0)
  ) {
    draft.personalBests[level] = sessionScore;
  }
}

function applyRecord(
  draft: Stats,
  {session, attempts}: SessionRecord,
  appliedAttemptCount: number,
): void {
  // `totalCount` also covers a session whose attempts were lost to damage.
  if (appliedAttemptCount === 0 && session.totalCount > 0) {
    draft.sessionCount += 1;
  }
  for (const attempt of attempts.slice(appliedAttemptCount)) {
    applyAttempt(draft, attempt);
  }
  applySessionScore(draft, session);
}

/** `record` is the newest session; `stats` holds its first `appliedAttemptCount` attempts. */
export function updateStats(
  stats: Stats,
  record: SessionRecord,
  appliedAttemptCount: number,
): Stats {
  const draft = createDraft(stats);
  applyRecord(draft, record, appliedAttemptCount);
  return draft;
}

/** Adds whole sessions in stored order. From `EMPTY_STATS`, this is a rebuild. */
export function appendRecords(
  stats: Stats,
  records: readonly SessionRecord[],
): Stats {
  const draft = createDraft(stats);
  for (const record of records) {
    applyRecord(draft, record, 0);
  }
  return draft;
}
