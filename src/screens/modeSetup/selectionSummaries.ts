import type {TFunction} from 'i18next';
import type {Figure} from '../../components/FigureRow';
import {buildDailyQueue} from '../../domain/dailyQueue';
import {
  listMissedQuestions,
  type SelectionContext,
} from '../../domain/selection';
import type {Mode} from '../../domain/session';

interface SelectionSummary {
  readonly figures: Figure[];
  readonly emptyMessage: string;
}

type Summarizer = (t: TFunction, context: SelectionContext) => SelectionSummary;

const summarizeWeakness: Summarizer = (t, context) => {
  const missedQuestions = listMissedQuestions(context);
  const lastMissedCount = missedQuestions.filter(
    ({id}) => !context.stats.questions[id]?.lastResult,
  ).length;
  return {
    emptyMessage: t('setup.noQuestions.weakness'),
    figures: [
      {
        label: t('setup.qualifyingCount'),
        value: String(missedQuestions.length),
        testID: 'qualifying-count',
      },
      {
        label: t('setup.lastMissedCount'),
        value: String(lastMissedCount),
        testID: 'last-missed-count',
      },
    ],
  };
};

const summarizeDailyQueue: Summarizer = (t, context) => {
  const {dueQuestions, unseenQuestions} = buildDailyQueue(context);
  return {
    emptyMessage: t('setup.noQuestions.dailyReview'),
    figures: [
      {
        label: t('setup.dueCount'),
        value: String(dueQuestions.length),
        testID: 'due-count',
      },
      {
        label: t('setup.unseenCount'),
        value: String(unseenQuestions.length),
        testID: 'unseen-count',
      },
    ],
  };
};

/** The modes whose questions depend on the learner's history explain their selection. */
export const SELECTION_SUMMARIZERS: Partial<Record<Mode, Summarizer>> = {
  weakness: summarizeWeakness,
  dailyReview: summarizeDailyQueue,
};
