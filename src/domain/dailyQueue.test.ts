import {buildQuestions, listIds} from '../../test/builders/questions';
import {buildRandomSource, listSeeds} from '../../test/builders/random';
import {
  buildRecord,
  buildSelectionContext,
  buildStats,
} from '../../test/builders/sessions';
import {buildDailyQueue} from './dailyQueue';
import {addLocalDays} from './localDate';
import {MODE_RULES} from './modes';
import type {SelectionContext} from './selection';
import {DEFAULT_SETTINGS} from './settings';
import {appendRecords, EMPTY_STATS} from './stats';

const TODAY = '2027-01-10';
const questions = buildQuestions(80);

function buildQueue(overrides: Partial<SelectionContext> = {}) {
  const queue = buildDailyQueue(
    buildSelectionContext({questions, today: TODAY, ...overrides}),
  );
  return {
    dueIds: listIds(queue.dueQuestions),
    unseenIds: listIds(queue.unseenQuestions),
  };
}

function selectSessionIds(overrides: Partial<SelectionContext>) {
  const {selectQuestions, getQuestionLimit} = MODE_RULES.dailyReview;
  const context = buildSelectionContext({
    questions,
    today: TODAY,
    ...overrides,
  });
  return listIds(
    selectQuestions(context, getQuestionLimit('3'), buildRandomSource()),
  );
}

/** `dueDates[index]` is the due date of `question-<index>`. */
function buildScheduledStats(dueDates: string[]) {
  const card = {
    stability: 5,
    difficulty: 5,
    firstReviewDate: '2027-01-01',
    lastReviewDate: '2027-01-01',
  };
  const reviewCards = Object.fromEntries(
    dueDates.map((dueDate, index) => [`question-${index}`, {...card, dueDate}]),
  );
  return {...EMPTY_STATS, reviewCards};
}

function sliceIds(startIndex: number, endIndex: number) {
  return listIds(questions.slice(startIndex, endIndex));
}

describe('buildDailyQueue', () => {
  it('starts with 10 unseen questions', () => {
    expect(buildQueue()).toEqual({dueIds: [], unseenIds: sliceIds(0, 10)});
  });

  it.each([
    [{dailyUnseenQuota: 3}, 3],
    [{dailyUnseenQuota: 0}, 0],
    [{examDate: '2027-01-27'}, 8],
    [{examDate: '2027-01-09'}, 10],
  ])('with %j offers %i unseen questions', (overrides, unseenCount) => {
    const settings = {...DEFAULT_SETTINGS, ...overrides};
    expect(buildQueue({settings}).unseenIds).toHaveLength(unseenCount);
  });

  it('lists due questions, longest overdue first', () => {
    const stats = buildScheduledStats([TODAY, '2027-01-11', '2027-01-03']);
    expect(buildQueue({stats})).toEqual({
      dueIds: ['question-2', 'question-0'],
      unseenIds: sliceIds(3, 13),
    });
  });

  it.each([
    [4, 6],
    [10, 0],
    [15, 0],
  ])(
    'after %i new questions today leaves %i of the quota',
    (seenCount, unseenCount) => {
      const stats = buildStats(
        sliceIds(0, seenCount).map(questionId => ({
          questionId,
          isCorrect: false,
        })),
      );
      expect(buildQueue({stats})).toEqual({
        dueIds: [],
        unseenIds: sliceIds(seenCount, seenCount + unseenCount),
      });
    },
  );

  it('keeps a question unseen after a timeout', () => {
    const stats = buildStats([
      {questionId: 'question-0', isCorrect: false, timedOut: true},
    ]);
    expect(buildQueue({stats}).unseenIds).toEqual(sliceIds(0, 10));
  });

  it('drops a due question that was removed', () => {
    const stats = buildScheduledStats([TODAY, TODAY]);
    expect(buildQueue({stats, questions: questions.slice(1)}).dueIds).toEqual([
      'question-1',
    ]);
  });

  it.each([
    ['2027-01-12', []],
    ['2027-01-11', ['question-0']],
    ['2027-01-10', ['question-0']],
    ['2027-01-09', []],
  ])(
    'moves a later review to the day before an exam on %s',
    (examDate, dueIds) => {
      const stats = buildScheduledStats(['2027-03-01']);
      const settings = {...DEFAULT_SETTINGS, examDate};
      expect(buildQueue({stats, settings}).dueIds).toEqual(dueIds);
    },
  );
});

describe('a daily review session', () => {
  it('reserves the unseen quota within 20 questions', () => {
    const stats = buildScheduledStats([
      ...Array(20).fill(TODAY),
      ...Array(10).fill('2027-01-05'),
    ]);
    expect(selectSessionIds({stats}).sort()).toEqual(sliceIds(20, 40));
  });

  it('holds 20 questions when the quota alone is larger', () => {
    const settings = {...DEFAULT_SETTINGS, dailyUnseenQuota: 30};
    const stats = buildScheduledStats(Array(15).fill(TODAY));
    expect(selectSessionIds({stats, settings})).toEqual(sliceIds(15, 35));
  });
});

describe.each(listSeeds(8))(
  'a learner with 70 percent accuracy, seed %i',
  seed => {
    const settings = {...DEFAULT_SETTINGS, examDate: '2027-02-28'};
    /** Index 0 is 30 days before the exam, and index 30 is the exam day. */
    const answersByDay: {questionId: string; isCorrect: boolean}[][] = [];
    const listAnsweredIds = (startIndex: number, endIndex = startIndex + 1) =>
      answersByDay
        .slice(startIndex, endIndex)
        .flat()
        .map(answer => answer.questionId);

    beforeAll(() => {
      const random = buildRandomSource(seed);
      let stats = EMPTY_STATS;
      for (let dayOffset = -30; dayOffset <= 0; dayOffset++) {
        const today = addLocalDays(settings.examDate, dayOffset);
        const answers = [];
        // The bound ends the loop if the queue never empties.
        while (answers.length <= questions.length) {
          const record = buildRecord(
            selectSessionIds({stats, settings, today}).map(questionId => ({
              questionId,
              isCorrect: random() < 0.7,
              localDate: today,
            })),
            {mode: 'dailyReview'},
          );
          if (record.attempts.length === 0) {
            break;
          }
          stats = appendRecords(stats, [record]);
          answers.push(...record.attempts);
        }
        answersByDay.push(answers);
      }
    });

    it('has seen all 80 questions with 7 days to spare', () => {
      expect(new Set(listAnsweredIds(0, 30 - 7)).size).toBe(80);
    });

    it('gets every missed question again the next day', () => {
      const misses = answersByDay
        .slice(0, -1)
        .flatMap((answers, dayIndex) =>
          answers
            .filter(({isCorrect}) => !isCorrect)
            .map(({questionId}) => ({questionId, dayIndex})),
        );
      expect(misses.length).toBeGreaterThan(50);
      expect(
        misses.filter(
          ({questionId, dayIndex}) =>
            !listAnsweredIds(dayIndex + 1).includes(questionId),
        ),
      ).toEqual([]);
    });

    it('gets no question twice on one day', () => {
      answersByDay.forEach((answers, dayIndex) => {
        expect(new Set(listAnsweredIds(dayIndex)).size).toBe(answers.length);
      });
    });
  },
);
