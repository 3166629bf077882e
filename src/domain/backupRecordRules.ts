import {millisecondsInDay} from 'date-fns/constants';
import {MODE_RULES} from './modes';
import {toRemainingSeconds} from './scoring';
import {
  countCombo,
  summarizeAttempts,
  type Session,
  type SessionRecord,
} from './session';

/** With the field limits of the schemas, these keep a stored value under 1 MB. */
export const MAX_ATTEMPTS_PER_SESSION = 100;
export const MAX_TOPIC_FILTER_LENGTH = 100;

/** A review can be due 100 years later, and its year must have four digits. */
const MAX_LOCAL_DATE = '8999-12-31';

/** Returns the path, relative to the session, of each value that breaks the rule. */
type RecordRule = (record: SessionRecord) => string[];

function listFailedChecks(
  checks: Record<string, boolean>,
  pathPrefix = '',
): string[] {
  return Object.keys(checks)
    .filter(field => !checks[field])
    .map(field => pathPrefix + field);
}

/** The points that an answer can earn when it brings the combo to `combo`. */
function listPossiblePoints({mode, level}: Session, combo: number): number[] {
  const {scoring, timeLimit} = MODE_RULES[mode];
  if (!scoring || combo === 0) {
    return [0];
  }
  const maxSeconds =
    timeLimit?.scope === 'question'
      ? toRemainingSeconds(timeLimit.getDurationMs(level))
      : 1;
  return Array.from({length: maxSeconds}, (_, index) =>
    scoring.getPoints({level, remainingSeconds: index + 1, combo}),
  );
}

function calculateMaxScore(session: Session): number {
  const answerCount = Math.min(session.correctCount, MAX_ATTEMPTS_PER_SESSION);
  let maxScore = 0;
  for (let combo = 1; combo <= answerCount; combo += 1) {
    maxScore += Math.max(...listPossiblePoints(session, combo));
  }
  return maxScore;
}

const validateSession: RecordRule = ({session}) => {
  const rules = MODE_RULES[session.mode];
  // Retry missed and merges take an unscored session past its mode's limit.
  const maxAttemptCount = rules.scoring
    ? rules.getQuestionLimit(session.level)
    : MAX_ATTEMPTS_PER_SESSION;
  return listFailedChecks({
    topicFilter: session.topicFilter.length <= MAX_TOPIC_FILTER_LENGTH,
    endedAt: (session.endedAt === null) === (session.state === 'active'),
    totalCount: session.totalCount > 0 && session.totalCount <= maxAttemptCount,
  });
};

const validateAttempts: RecordRule = ({session, attempts}) =>
  attempts.slice(0, MAX_ATTEMPTS_PER_SESSION).flatMap((attempt, index) => {
    const combo = countCombo(attempts.slice(0, index + 1));
    const utcDate = attempt.answeredAt.slice(0, attempt.localDate.length);
    const offsetMs = Date.parse(attempt.localDate) - Date.parse(utcDate);
    return listFailedChecks(
      {
        mistakeCategory:
          attempt.isCorrect === (attempt.mistakeCategory === 'none'),
        confusions: attempt.confusions.length <= attempt.userLines.length,
        localDate:
          Math.abs(offsetMs) <= millisecondsInDay &&
          attempt.localDate <= MAX_LOCAL_DATE,
        pointsEarned: listPossiblePoints(session, combo).includes(
          attempt.pointsEarned,
        ),
      },
      `attempts.${index}.`,
    );
  });

const validateTotals: RecordRule = record => {
  const {session, attempts} = record;
  if (hasLostAttempts(record)) {
    return listFailedChecks({
      correctCount: session.correctCount <= session.totalCount,
      maxCombo: session.maxCombo <= session.correctCount,
      score: session.score <= calculateMaxScore(session),
    });
  }
  const totals = summarizeAttempts(attempts);
  return listFailedChecks({
    totalCount: session.totalCount === totals.totalCount,
    correctCount: session.correctCount === totals.correctCount,
    maxCombo: session.maxCombo === totals.maxCombo,
    score: session.score === totals.score,
  });
};

/** A stored session whose attempts were damaged keeps its totals and has no attempts. */
export function hasLostAttempts({attempts}: SessionRecord): boolean {
  return attempts.length === 0;
}

/**
 * Lists the paths of the values that the session engine cannot produce. The
 * order of timestamps is unchecked, because a device's clock can move backwards.
 */
export function listImpossibleValues(record: SessionRecord): string[] {
  return [validateSession, validateAttempts, validateTotals].flatMap(rule =>
    rule(record),
  );
}

/** The path of the first session or attempt id that repeats an earlier one, or null. */
export function findDuplicateId(
  records: readonly SessionRecord[],
): string | null {
  const sessionIds = new Set<string>();
  const attemptIds = new Set<string>();
  for (const [sessionIndex, {session, attempts}] of records.entries()) {
    if (sessionIds.has(session.id)) {
      return `${sessionIndex}.id`;
    }
    sessionIds.add(session.id);
    for (const [attemptIndex, {id}] of attempts.entries()) {
      if (attemptIds.has(id)) {
        return `${sessionIndex}.attempts.${attemptIndex}.id`;
      }
      attemptIds.add(id);
    }
  }
  return null;
}
