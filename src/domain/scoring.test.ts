import {calculatePoints, toRemainingSeconds} from './scoring';

describe('calculatePoints', () => {
  it.each([
    [12, 3, 192],
    [13, 5, 231],
    [1, 2, 116],
    [10, 15, 300],
    [20, 1, 200],
    [1, 1, 105],
    [20, 10, 380],
    [20, 11, 400],
    [20, 12, 400],
    [3, 10, 219],
  ])('scores %i s at combo %i as %i', (remainingSeconds, combo, points) => {
    expect(calculatePoints(remainingSeconds, combo)).toBe(points);
  });

  it('rounds half up exactly for every reachable time and combo', () => {
    for (let seconds = 1n; seconds <= 20n; seconds++) {
      for (let combo = 1n; combo <= 15n; combo++) {
        const percent = combo > 11n ? 200n : 100n + 10n * (combo - 1n);
        const points = ((100n + 5n * seconds) * percent + 50n) / 100n;
        expect(calculatePoints(Number(seconds), Number(combo))).toBe(
          Number(points),
        );
      }
    }
  });
});

describe('toRemainingSeconds', () => {
  it.each([
    [20_000, 20],
    [19_001, 20],
    [19_000, 19],
    [11_600, 12],
    [1, 1],
    [0, 0],
    [-1, 0],
    [-5_000, 0],
  ])('shows %i ms as %i', (remainingMs, seconds) => {
    expect(toRemainingSeconds(remainingMs)).toBe(seconds);
  });
});
