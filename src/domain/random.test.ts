import {buildRandomSource} from '../../test/builders/random';
import {shuffleItems} from './random';

describe('shuffleItems', () => {
  const items = Object.freeze(['a', 'b', 'c']);

  it('returns each permutation about equally often', () => {
    const random = buildRandomSource();
    const countByOrder: Record<string, number> = {};
    for (let shuffleCount = 0; shuffleCount < 6_000; shuffleCount++) {
      const order = shuffleItems(items, random).join('');
      countByOrder[order] = (countByOrder[order] ?? 0) + 1;
    }
    expect(Object.keys(countByOrder).sort().join()).toBe(
      'abc,acb,bac,bca,cab,cba',
    );
    for (const count of Object.values(countByOrder)) {
      expect(Math.abs(count - 1_000)).toBeLessThan(100);
    }
  });

  it('depends only on the random source', () => {
    const numbers = [...Array(20).keys()];
    expect(shuffleItems(numbers, buildRandomSource(7))).toEqual(
      shuffleItems(numbers, buildRandomSource(7)),
    );
  });
});
