import {millisecondsInDay} from 'date-fns/constants';
import {v4 as generateUuid} from 'uuid';
import {EMPTY_BOARD, type Board} from '../src/domain/board';
import type {LevelFilter, Question} from '../src/domain/content';
import {resolveEdition} from '../src/domain/examDate';
import {swapSide, type JournalLine, type Side} from '../src/domain/journal';
import {toLocalDate} from '../src/domain/localDate';
import {MODE_RULES} from '../src/domain/modes';
import {shuffleItems, type RandomSource} from '../src/domain/random';
import {filterQuestions, getNextVariantIndex} from '../src/domain/selection';
import {MODES, type Mode, type SessionRecord} from '../src/domain/session';
import {abandonIfActive} from '../src/domain/mergeRecords';
import {
  addElapsedTime,
  createRun,
  submitDrafts,
  updateOpenItem,
  type EngineContext,
  type SessionPlan,
} from '../src/domain/sessionEngine';
import {DEFAULT_SETTINGS} from '../src/domain/settings';
import {appendRecords, EMPTY_STATS} from '../src/domain/stats';
import type {QuestionBank} from '../src/services/types';

const MAX_ANSWER_MS = 50_000;
const MAX_TIME_ATTACK_ANSWER_MS = 21_000;
const REST_DAY_RATE = 0.2;
const ABANDON_RATE = 0.1;

const WEIGHTED_MODES: readonly Mode[] = [
  ...MODES,
  'standard',
  'standard',
  'timeAttack',
  'dailyReview',
];
const WEIGHTED_LEVELS: readonly LevelFilter[] = ['3', '3', '3', '2', 'both'];

interface SampleOptions {
  readonly questionBank: QuestionBank;
  readonly attemptCount: number;
  /** No answer is later than this instant. */
  readonly endDate: Date;
  readonly random: RandomSource;
}

function pickItem<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** The number of attempts made by the end of each day, oldest day first. */
function planCumulativeCounts({attemptCount, random}: SampleOptions): number[] {
  // The curve passes through 21 days at 300 attempts and 3 years at 100,000.
  const dayCount = Math.ceil(21 * (attemptCount / 300) ** 0.68);
  let totalWeight = 0;
  return Array.from({length: dayCount}, (_, dayIndex) => {
    const isRestDay =
      dayIndex > 0 && dayIndex < dayCount - 1 && random() < REST_DAY_RATE;
    totalWeight += isRestDay ? 0 : 1 + random();
    return totalWeight;
  }).map(weight => Math.round((attemptCount * weight) / totalWeight));
}

function createWrongLines(
  {correctLines, accountChoices, amountChoices}: Question,
  random: RandomSource,
): JournalLine[] {
  const target = pickItem(correctLines, random);
  const field = pickItem(
    ['account', 'account', 'amount', 'side'] as const,
    random,
  );
  if (!target || !field || field === 'side') {
    return correctLines.map(swapSide);
  }
  const choices = field === 'account' ? accountChoices : amountChoices;
  const distractor = pickItem(
    choices.filter(choice =>
      correctLines.every(line => line[field] !== choice),
    ),
    random,
  );
  return correctLines.map(line =>
    line[field] === target[field]
      ? {...line, [field]: distractor ?? line[field]}
      : line,
  );
}

function createBoard(lines: readonly JournalLine[]): Board {
  const createColumn = (side: Side): Board[Side] => {
    const sideLines = lines.filter(line => line.side === side);
    return EMPTY_BOARD[side].map((empty, index) => sideLines[index] ?? empty);
  };
  return {debit: createColumn('debit'), credit: createColumn('credit')};
}

/** Plays exactly `attemptCount` answers through the session engine. Every session has ended. */
export function createSampleRecords(options: SampleOptions): SessionRecord[] {
  const {questionBank, attemptCount, endDate, random} = options;
  const questions = questionBank.listQuestions(
    resolveEdition(DEFAULT_SETTINGS, toLocalDate(endDate)),
  );
  const weakTopics = shuffleItems(
    [...new Set(questions.map(({topic}) => topic))],
    random,
  ).filter((_, index) => index % 4 === 0);
  const records: SessionRecord[] = [];
  let stats = EMPTY_STATS;
  let timeMs = 0;

  const createContext = (): EngineContext => ({
    now: new Date(timeMs),
    random,
    generateId: () =>
      generateUuid({random: new Uint8Array(16).map(() => random() * 256)}),
    getVariant: questionBank.getVariant,
  });

  function planSession(mode: Mode, maxQuestionCount: number): SessionPlan {
    const rules = MODE_RULES[mode];
    const levels = WEIGHTED_LEVELS.filter(
      level => level !== 'both' || rules.allowsBothLevels,
    );
    const level = pickItem(levels, random) ?? '3';
    const context = {
      questions: filterQuestions(questions, level),
      stats,
      settings: DEFAULT_SETTINGS,
      today: toLocalDate(new Date(timeMs)),
    };
    const variants = rules
      .selectQuestions(context, rules.getQuestionLimit(level), random)
      .map(question => ({
        question,
        variantIndex: getNextVariantIndex(stats, question.id),
      }));
    const isPlayable =
      variants.length > 0 &&
      (mode === 'standard' || variants.length <= maxQuestionCount);
    return isPlayable
      ? {mode, level, topicFilter: [], variants, prefersKeypad: false}
      : planSession('standard', maxQuestionCount);
  }

  function createAnswer(question: Question): Board {
    const accuracy =
      0.6 +
      (0.35 * stats.totals.attempts) / attemptCount -
      (weakTopics.includes(question.topic) ? 0.3 : 0);
    return createBoard(
      random() < accuracy
        ? question.correctLines
        : createWrongLines(question, random),
    );
  }

  function playSession(): SessionRecord {
    const remainingCount = attemptCount - stats.totals.attempts;
    // The first sessions cover every mode, so that a small sample has them all.
    const mode = MODES[records.length] ?? pickItem(WEIGHTED_MODES, random);
    const plan = planSession(mode ?? 'standard', remainingCount);
    const {feedback, timeLimit} = MODE_RULES[plan.mode];
    const maxAnswerMs =
      timeLimit?.scope === 'question'
        ? MAX_TIME_ATTACK_ANSWER_MS
        : MAX_ANSWER_MS;
    const isAbandoned = feedback !== 'atEnd' && random() < ABANDON_RATE;
    const answerCount = Math.min(
      remainingCount,
      Math.ceil(plan.variants.length * (isAbandoned ? 1 - random() : 1)),
    );
    let run = createRun(plan, createContext());
    plan.variants.slice(0, answerCount).forEach((variant, position) => {
      const draft = createAnswer(
        questionBank.getVariant(variant.question.id, variant.variantIndex),
      );
      const answerMs = Math.round(maxAnswerMs * (0.3 + 0.7 * random()));
      timeMs += answerMs;
      run = updateOpenItem({...run, position}, () => ({draft}));
      run = addElapsedTime(run, answerMs);
      if (feedback === 'afterEachAnswer' || position === answerCount - 1) {
        run = submitDrafts(run, createContext());
      }
    });
    return abandonIfActive({session: run.session, attempts: run.attempts});
  }

  const cumulativeCounts = planCumulativeCounts(options);
  for (const [dayIndex, cumulativeCount] of cumulativeCounts.entries()) {
    timeMs =
      endDate.getTime() -
      (cumulativeCounts.length - 1 - dayIndex) * millisecondsInDay -
      (cumulativeCount - stats.totals.attempts) * MAX_ANSWER_MS;
    while (stats.totals.attempts < cumulativeCount) {
      const record = playSession();
      records.push(record);
      // Selection reads no per-day counts, and copying them would take quadratic time.
      stats = appendRecords({...stats, days: {}}, [record]);
    }
  }
  return records;
}
