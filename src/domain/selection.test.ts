import {parseEntry} from '../../test/builders/entries';
import {
  buildQuestion,
  buildQuestions,
  listIds,
} from '../../test/builders/questions';
import {buildRandomSource, listSeeds} from '../../test/builders/random';
import {buildSelectionContext, buildStats} from '../../test/builders/sessions';
import {
  calculateQuestionWeight,
  filterQuestions,
  getNextVariantIndex,
  selectAcrossTopics,
  selectRandomQuestions,
  selectShortQuestionsFirst,
  selectWeakestQuestions,
  type QuestionSelector,
  type SelectionContext,
} from './selection';

/** Returns one selection per seed. */
function sampleSelections(
  selectQuestions: QuestionSelector,
  context: Partial<SelectionContext>,
  limit: number,
) {
  return listSeeds(40).map(seed =>
    selectQuestions(
      buildSelectionContext(context),
      limit,
      buildRandomSource(seed),
    ),
  );
}

/** Each row is `[id, topic, results]`; in `results`, 1 is correct and 0 is a miss. */
function buildHistory(rows: [string, string, string][]) {
  return {
    questions: rows.map(([id, topic]) => buildQuestion({id, topic})),
    stats: buildStats(
      rows.flatMap(([questionId, topicId, results]) =>
        [...results].map(result => ({
          questionId,
          topicId,
          isCorrect: result === '1',
        })),
      ),
    ),
  };
}

describe('filterQuestions', () => {
  const questions = [
    buildQuestion({id: 'cash', level: 3, topic: 'cash'}),
    buildQuestion({id: 'tax', level: 3, topic: 'tax'}),
    buildQuestion({id: 'leases', level: 2, topic: 'leases'}),
  ];

  it.each([
    ['3', [], ['cash', 'tax']],
    ['2', [], ['leases']],
    ['both', [], ['cash', 'tax', 'leases']],
    ['both', ['tax', 'leases'], ['tax', 'leases']],
    ['3', ['leases'], []],
  ] as const)('applies level %s and topics %j', (level, topics, ids) => {
    expect(listIds(filterQuestions(questions, level, topics))).toEqual(ids);
  });
});

describe.each(
  Object.entries({
    selectRandomQuestions,
    selectShortQuestionsFirst,
    selectAcrossTopics,
  }),
)('%s', (_name, selectQuestions) => {
  it.each([
    [10, 25],
    [4, 4],
    [0, 0],
  ])('draws %i distinct questions out of any of %i', (size, questionCount) => {
    const questions = buildQuestions(questionCount);
    const selections = sampleSelections(selectQuestions, {questions}, 10);
    for (const selection of selections) {
      expect([selection.length, new Set(selection).size]).toEqual([size, size]);
    }
    expect(new Set(selections.flat()).size).toBe(questionCount);
  });
});

describe('Time Attack selection', () => {
  const questions = [
    buildQuestion({id: 'long-text', transactionText: 'あ'.repeat(101)}),
    buildQuestion({
      id: 'five-lines',
      correctLines: parseEntry('現金 1, 売掛金 2, 前受金 3 / 売上 5, 雑益 1'),
    }),
    buildQuestion({
      id: 'at-limit',
      transactionText: 'あ'.repeat(100),
      correctLines: parseEntry('現金 1, 売掛金 2 / 売上 2, 雑益 1'),
    }),
    buildQuestion({id: 'short'}),
  ];

  it('takes questions within 4 lines and 100 characters before the rest', () => {
    const selections = sampleSelections(
      selectShortQuestionsFirst,
      {questions},
      3,
    ).map(listIds);
    expect(new Set(selections.flatMap(ids => ids.slice(0, 2)))).toEqual(
      new Set(['at-limit', 'short']),
    );
    expect(new Set(selections.map(ids => ids[2]))).toEqual(
      new Set(['long-text', 'five-lines']),
    );
  });
});

describe('calculateQuestionWeight', () => {
  it.each([
    ['0', 5.1], // 3 × 1 + 1 × 2 + 0.1
    ['00', 8.2], // 3 × 2 + 1 × 2 + 0.2
    ['01', 1.1], // 3 × 0 + 0.5 × 2 + 0.1
    ['0010', 4.8], // 3 × 1 + 0.75 × 2 + 0.3
    ['', 0],
  ])('weighs the results "%s" as %d', (results, weight) => {
    const {questions, stats} = buildHistory([['first', 'cash', results]]);
    expect(calculateQuestionWeight(questions[0]!, stats)).toBe(weight);
  });
});

describe('selectWeakestQuestions', () => {
  function listDistinctOrders(context: Partial<SelectionContext>, limit = 10) {
    const selections = sampleSelections(selectWeakestQuestions, context, limit);
    return [
      ...new Set(selections.map(selection => listIds(selection).join())),
    ].sort();
  }

  const history = buildHistory([
    ['unseen', 'cash', ''],
    ['never-missed', 'cash', '11'],
    ['corrected', 'cash', '001'],
    ['once', 'cash', '0'],
    ['twice', 'cash', '1100'],
  ]);

  it('serves only missed questions, in descending weight, without padding', () => {
    expect(listDistinctOrders(history)).toEqual(['twice,once,corrected']);
  });

  it('keeps the highest weights within the limit', () => {
    expect(listDistinctOrders(history, 2)).toEqual(['twice,once']);
  });

  it('drops a missed question that is filtered out or removed', () => {
    const questions = history.questions.filter(({id}) => id !== 'twice');
    expect(listDistinctOrders({...history, questions})).toEqual([
      'once,corrected',
    ]);
  });

  it('orders equal results by topic weakness', () => {
    const context = buildHistory([
      ['cash', 'cash', '0'],
      ['tax', 'tax', '0'],
      ['corrected', 'tax', '01'],
    ]);
    expect(listDistinctOrders(context)).toEqual(['tax,cash,corrected']);
  });

  it.each([
    ['identical results', '0', '0'],
    // 2 × 1/4 + 0.1 and 2 × 2/10 + 0.2 are both 0.6, but differ as doubles.
    ['weights with floating-point error', '0111', '0011111111'],
  ])(
    'breaks a tie between %s at random',
    (_name, firstResults, secondResults) => {
      const context = buildHistory([
        ['first', 'cash', firstResults],
        ['second', 'tax', secondResults],
      ]);
      expect(listDistinctOrders(context)).toEqual([
        'first,second',
        'second,first',
      ]);
    },
  );
});

describe('getNextVariantIndex', () => {
  it.each([
    [0, 0],
    [1, 1],
    [23, 23],
    [24, 0],
  ])('after %i attempts returns %i', (attemptCount, variantIndex) => {
    const {stats} = buildHistory([['first', 'cash', '1'.repeat(attemptCount)]]);
    expect(getNextVariantIndex(stats, 'first')).toBe(variantIndex);
  });
});
