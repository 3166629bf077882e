import {buildQuestion, listIds} from '../../test/builders/questions';
import {buildStats} from '../../test/builders/sessions';
import {getCommonLevel, rankConfusedPairs, rankTopics} from './weaknessRanking';

/** One miss per entry, each with that account in place of 現金. */
function buildConfusionStats(submittedAccounts: readonly string[]) {
  return buildStats(
    submittedAccounts.map(submitted => ({
      isCorrect: false,
      confusions: [{submitted, expected: '現金'}],
    })),
  );
}

it('ranks topics by weakness, with unattempted topics last', () => {
  const topics = ['unattempted', 'perfect', 'weak', 'weakest'].map(id => ({
    id,
    nameJa: id,
    nameEn: id,
    level: 3 as const,
  }));
  const stats = buildStats([
    {topicId: 'perfect'},
    {topicId: 'weak', isCorrect: false},
    {topicId: 'weakest', isCorrect: false},
    {topicId: 'weakest', isCorrect: false},
    {topicId: 'removed', isCorrect: false},
  ]);
  expect(
    rankTopics(topics, stats).map(row => [row.topic.id, row.weakness]),
  ).toEqual([
    ['weakest', 0.2],
    ['weak', 0.1],
    ['perfect', 0],
    ['unattempted', 0],
  ]);
});

describe('rankConfusedPairs', () => {
  it('returns the five most frequent pairs that a question tests', () => {
    const question = buildQuestion({accountChoices: ['現金', ...'ABCDEF']});
    const stats = buildConfusionStats([...'ABBCCDDEEFFFXXXX']);
    expect(
      rankConfusedPairs([question], stats, '3').map(
        ({accounts, count}) => `${accounts[0]}:${count}`,
      ),
    ).toEqual(['F:3', 'B:2', 'C:2', 'D:2', 'E:2']);
  });

  it('ignores a question in which both accounts are distractors', () => {
    const stats = buildStats([
      {confusions: [{submitted: '仕入', expected: '買掛金'}]},
    ]);
    expect(rankConfusedPairs([buildQuestion()], stats, '3')).toEqual([]);
  });

  it.each([
    ['3', [3, 2], ['level-3']],
    ['both', [3, 2], ['level-3', 'level-2']],
    ['3', [2], ['level-2']],
  ] as const)(
    'with preferredLevel %s and levels %j, selects %j',
    (preferredLevel, levels, expectedIds) => {
      const questions = levels.map(level =>
        buildQuestion({id: `level-${level}`, level}),
      );
      const stats = buildConfusionStats(['売掛金']);
      const [pair] = rankConfusedPairs(questions, stats, preferredLevel);
      expect(listIds(pair!.questions)).toEqual(expectedIds);
    },
  );
});

it.each([
  [[3, 3], '3'],
  [[2], '2'],
  [[3, 2], 'both'],
] as const)('gives levels %j the common level %s', (levels, expected) => {
  expect(getCommonLevel(levels.map(level => ({level})))).toBe(expected);
});
