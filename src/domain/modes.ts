import type {LevelFilter} from './content';
import {selectDailyQuestions} from './dailyQueue';
import {getExamFormat} from './mockExam';
import {calculatePoints} from './scoring';
import {
  selectAcrossTopics,
  selectRandomQuestions,
  selectShortQuestionsFirst,
  selectWeakestQuestions,
  type QuestionSelector,
} from './selection';
import type {Mode} from './session';

interface TimeLimit {
  readonly scope: 'question' | 'session';
  readonly getDurationMs: (level: LevelFilter) => number;
}

interface CorrectAnswer {
  readonly level: LevelFilter;
  readonly remainingSeconds: number;
  /** Includes this answer. */
  readonly combo: number;
}

interface Scoring {
  /** `combo` scores compete for a personal best; `exam` scores face the pass line. */
  readonly kind: 'combo' | 'exam';
  readonly getPoints: (answer: CorrectAnswer) => number;
}

export interface ModeRules {
  readonly getQuestionLimit: (level: LevelFilter) => number;
  readonly selectQuestions: QuestionSelector;
  readonly timeLimit: TimeLimit | null;
  readonly scoring: Scoring | null;
  readonly feedback: 'afterEachAnswer' | 'atEnd';
  readonly amountInput: 'cards' | 'keypad' | 'preference';
  readonly hasTopicFilter: boolean;
  readonly allowsBothLevels: boolean;
  /** Whether one account may fill two lines of one side. */
  readonly allowsRepeatedAccount: boolean;
  /** Otherwise the background restarts the question, and a kill ends the session. */
  readonly isResumable: boolean;
}

const STANDARD_RULES: ModeRules = {
  getQuestionLimit: () => 10,
  selectQuestions: selectRandomQuestions,
  timeLimit: null,
  scoring: null,
  feedback: 'afterEachAnswer',
  amountInput: 'preference',
  hasTopicFilter: true,
  allowsBothLevels: true,
  allowsRepeatedAccount: true,
  isResumable: true,
};

export const MODE_RULES: Readonly<Record<Mode, ModeRules>> = {
  standard: STANDARD_RULES,
  single: {...STANDARD_RULES, getQuestionLimit: () => 1},
  weakness: {...STANDARD_RULES, selectQuestions: selectWeakestQuestions},
  timeAttack: {
    ...STANDARD_RULES,
    getQuestionLimit: () => 15,
    selectQuestions: selectShortQuestionsFirst,
    timeLimit: {scope: 'question', getDurationMs: () => 20_000},
    scoring: {
      kind: 'combo',
      getPoints: ({remainingSeconds, combo}) =>
        calculatePoints(remainingSeconds, combo),
    },
    amountInput: 'cards',
    isResumable: false,
  },
  dailyReview: {
    ...STANDARD_RULES,
    getQuestionLimit: () => 20,
    selectQuestions: selectDailyQuestions,
    hasTopicFilter: false,
  },
  mockExam: {
    ...STANDARD_RULES,
    getQuestionLimit: level => getExamFormat(level).questionCount,
    selectQuestions: selectAcrossTopics,
    timeLimit: {
      scope: 'session',
      getDurationMs: level => getExamFormat(level).minutes * 60_000,
    },
    scoring: {
      kind: 'exam',
      getPoints: ({level}) => getExamFormat(level).pointsPerQuestion,
    },
    feedback: 'atEnd',
    amountInput: 'keypad',
    hasTopicFilter: false,
    allowsBothLevels: false,
    allowsRepeatedAccount: false,
  },
};
