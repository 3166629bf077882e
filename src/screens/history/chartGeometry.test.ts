import {buildSession} from '../../../test/builders/sessions';
import {calculateChartPoints, getAccuracyY, PLOT_LEFT} from './chartGeometry';

const CHART_WIDTH = 340;

it.each([1, 2, 30])('centers %i points inside the plot', count => {
  const sessions = Array.from({length: count}, () => buildSession());
  const points = calculateChartPoints(sessions, CHART_WIDTH);
  const leftMargin = points[0]!.x - PLOT_LEFT;
  expect(leftMargin).toBeGreaterThan(0);
  expect(CHART_WIDTH - points.at(-1)!.x).toBeCloseTo(leftMargin);
  expect(new Set(points.map(({x}) => x)).size).toBe(count);
});

it('plots the oldest session first, and a higher accuracy higher', () => {
  const sessions = [10, 5, 0].map(correctCount =>
    buildSession({correctCount, totalCount: 10}),
  );
  expect(calculateChartPoints(sessions, CHART_WIDTH).map(({y}) => y)).toEqual(
    [0, 0.5, 1].map(getAccuracyY),
  );
  expect(getAccuracyY(1)).toBeLessThan(getAccuracyY(0));
});

it.each([
  ['completed', 10, 'regular'],
  ['completed', 1, 'single'],
  ['abandoned', 1, 'abandoned'],
  ['active', 1, 'regular'],
] as const)(
  'marks state %s with totalCount %i as %s',
  (state, totalCount, kind) => {
    const sessions = [buildSession({state, totalCount})];
    expect(calculateChartPoints(sessions, CHART_WIDTH)).toMatchObject([{kind}]);
  },
);
