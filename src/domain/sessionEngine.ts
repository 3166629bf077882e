import {
  EMPTY_BOARD,
  hasCompleteLineOnEachSide,
  listCompleteLines,
} from './board';
import type {Question} from './content';
import {listConfusions} from './differences';
import {gradeEntry} from './grading';
import {toLocalDate} from './localDate';
import {MODE_RULES} from './modes';
import {shuffleItems, type RandomSource} from './random';
import {toRemainingSeconds} from './scoring';
import {
  countCombo,
  summarizeAttempts,
  type Attempt,
  type Session,
  type SessionItem,
  type SessionRun,
} from './session';

export interface SessionPlan extends Pick<
  Session,
  'mode' | 'level' | 'topicFilter'
> {
  readonly variants: readonly {question: Question; variantIndex: number}[];
  readonly prefersKeypad: boolean;
}

export interface EngineContext {
  readonly now: Date;
  readonly random: RandomSource;
  readonly generateId: () => string;
  readonly getVariant: (questionId: string, variantIndex: number) => Question;
}

export function createRun(
  {mode, level, topicFilter, variants, prefersKeypad}: SessionPlan,
  {now, random, generateId}: EngineContext,
): SessionRun {
  const {amountInput} = MODE_RULES[mode];
  return {
    session: {
      id: generateId(),
      mode,
      level,
      topicFilter,
      startedAt: now.toISOString(),
      endedAt: null,
      state: 'active',
      ...summarizeAttempts([]),
    },
    items: variants.map(({question, variantIndex}) => ({
      questionId: question.id,
      questionVersion: question.version,
      variantIndex,
      accountOrder: shuffleItems(question.accountChoices, random),
      draft: EMPTY_BOARD,
      isFlagged: false,
      elapsedMs: 0,
    })),
    position: 0,
    usesKeypad:
      amountInput === 'preference' ? prefersKeypad : amountInput === 'keypad',
    attempts: [],
  };
}

export function updateOpenItem(
  run: SessionRun,
  getChanges: (item: SessionItem) => Partial<SessionItem>,
): SessionRun {
  return {
    ...run,
    items: run.items.map((item, index) =>
      index === run.position ? {...item, ...getChanges(item)} : item,
    ),
  };
}

function listItemsInScope(
  run: SessionRun,
  isWholeSession: boolean,
): SessionItem[] {
  return isWholeSession
    ? run.items
    : run.items.slice(run.position, run.position + 1);
}

/** `Infinity` in an untimed mode. */
export function getRemainingMs(run: SessionRun): number {
  const {timeLimit} = MODE_RULES[run.session.mode];
  if (!timeLimit) {
    return Infinity;
  }
  return listItemsInScope(run, timeLimit.scope === 'session').reduce(
    (remainingMs, item) => remainingMs - item.elapsedMs,
    timeLimit.getDurationMs(run.session.level),
  );
}

/** Charges `durationMs` to the open question, up to the time limit. */
export function addElapsedTime(
  run: SessionRun,
  durationMs: number,
): SessionRun {
  const chargedMs = Math.min(Math.floor(durationMs), getRemainingMs(run));
  return updateOpenItem(run, item => ({elapsedMs: item.elapsedMs + chargedMs}));
}

function createAttempt(
  run: SessionRun,
  item: SessionItem,
  {now, generateId, getVariant}: EngineContext,
): Attempt {
  const {timeLimit, scoring} = MODE_RULES[run.session.mode];
  const question = getVariant(item.questionId, item.variantIndex);
  const userLines = listCompleteLines(item.draft);
  const grade = gradeEntry(userLines, question.correctLines);
  const remainingSeconds = toRemainingSeconds(getRemainingMs(run));
  // Under a session-wide limit, an answer that was written in time still counts.
  const timedOut =
    remainingSeconds === 0 &&
    (timeLimit?.scope === 'question' || !hasCompleteLineOnEachSide(item.draft));
  return {
    id: generateId(),
    sessionId: run.session.id,
    questionId: item.questionId,
    questionVersion: item.questionVersion,
    variantIndex: item.variantIndex,
    topicId: question.topic,
    userLines,
    ...grade,
    confusions: listConfusions(userLines, question.correctLines),
    timeTakenMs: item.elapsedMs,
    timedOut,
    pointsEarned:
      scoring && grade.isCorrect && !timedOut
        ? scoring.getPoints({
            level: run.session.level,
            remainingSeconds,
            combo: countCombo(run.attempts) + 1,
          })
        : 0,
    answeredAt: now.toISOString(),
    localDate: toLocalDate(now),
  };
}

/**
 * Grades the open question's draft, or every draft in a mode that gives
 * feedback at the end. The last answer completes the session.
 */
export function submitDrafts(
  run: SessionRun,
  context: EngineContext,
): SessionRun {
  if (run.session.state !== 'active') {
    return run;
  }
  const {feedback} = MODE_RULES[run.session.mode];
  const attempts = [
    ...run.attempts,
    ...listItemsInScope(run, feedback === 'atEnd').map(item =>
      createAttempt(run, item, context),
    ),
  ];
  const session = {...run.session, ...summarizeAttempts(attempts)};
  if (attempts.length < run.items.length) {
    return {...run, session, attempts, position: attempts.length};
  }
  const endedAt = context.now.toISOString();
  return {...run, session: {...session, state: 'completed', endedAt}, attempts};
}
