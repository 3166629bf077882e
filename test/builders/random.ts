import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';
import type {RandomSource} from '../../src/domain/random';

export function buildRandomSource(seed = 1): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** The seeds 1 to `count`. */
export function listSeeds(count: number): number[] {
  return Array.from({length: count}, (_, index) => index + 1);
}
