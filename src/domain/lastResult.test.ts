import {buildStats} from '../../test/builders/sessions';
import {getLastResult} from './lastResult';

it.each([
  [[], 'unseen'],
  [[false, true], 'correct'],
  [[true, false], 'missed'],
])('classifies the results %j as %s', (results, expectedResult) => {
  const stats = buildStats(
    results.map(isCorrect => ({questionId: 'sale', isCorrect})),
  );
  expect(getLastResult(stats.questions.sale)).toBe(expectedResult);
});
