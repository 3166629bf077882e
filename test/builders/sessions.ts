import type {SelectionContext} from '../../src/domain/selection';
import {
  summarizeAttempts,
  type Attempt,
  type Session,
  type SessionRecord,
} from '../../src/domain/session';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {appendRecords, EMPTY_STATS} from '../../src/domain/stats';
import type {Stats} from '../../src/domain/statsSchema';
import {parseEntry} from './entries';
import {CORRECT_ENTRY, REVERSED_ENTRY} from './questions';

const DEFAULT_DATE = '2027-01-10';

let uuidCount = 0;

/** A valid UUID that differs on each call. */
export function generateUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

/** Correct by default. `isCorrect: false` gives a reversed entry. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const {isCorrect = true, localDate = DEFAULT_DATE} = overrides;
  return {
    id: generateUuid(),
    sessionId: generateUuid(),
    questionId: 'cash-sale',
    questionVersion: 1,
    variantIndex: 0,
    topicId: 'merchandise',
    userLines: parseEntry(isCorrect ? CORRECT_ENTRY : REVERSED_ENTRY),
    isCorrect,
    mistakeCategory: isCorrect ? 'none' : 'reversed',
    confusions: [],
    timeTakenMs: 8_000,
    timedOut: false,
    pointsEarned: 0,
    answeredAt: `${localDate}T03:05:00.000Z`,
    localDate,
    ...overrides,
  };
}

/** A completed Level 3 Standard Drill by default. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: generateUuid(),
    mode: 'standard',
    level: '3',
    topicFilter: [],
    startedAt: `${DEFAULT_DATE}T03:00:00.000Z`,
    endedAt:
      overrides.state === 'active' ? null : `${DEFAULT_DATE}T03:05:00.000Z`,
    state: 'completed',
    ...summarizeAttempts([]),
    ...overrides,
  };
}

/** A session whose id, times and totals agree with its attempts. */
export function buildRecord(
  attemptOverrides: readonly Partial<Attempt>[],
  sessionOverrides: Partial<Session> = {},
): SessionRecord {
  const {id = generateUuid(), state} = sessionOverrides;
  const attempts = attemptOverrides.map(overrides =>
    buildAttempt({...overrides, sessionId: id}),
  );
  const session = buildSession({
    id,
    ...(attempts.length > 0 && {
      startedAt: attempts[0]!.answeredAt,
      endedAt: state === 'active' ? null : attempts.at(-1)!.answeredAt,
    }),
    ...summarizeAttempts(attempts),
    ...sessionOverrides,
  });
  return {session, attempts};
}

/** The stats after one session with these attempts. */
export function buildStats(
  attemptOverrides: readonly Partial<Attempt>[],
): Stats {
  return appendRecords(EMPTY_STATS, [buildRecord(attemptOverrides)]);
}

export function buildSelectionContext(
  overrides: Partial<SelectionContext> = {},
): SelectionContext {
  return {
    questions: [],
    stats: EMPTY_STATS,
    settings: DEFAULT_SETTINGS,
    today: DEFAULT_DATE,
    ...overrides,
  };
}
