import {createSeededRandom} from '../../content/seededRandom';
import type {RandomSource} from '../../src/domain/random';

export function buildRandomSource(seed = 1): RandomSource {
  return createSeededRandom(seed);
}

/** The seeds 1 to `count`. */
export function listSeeds(count: number): number[] {
  return Array.from({length: count}, (_, index) => index + 1);
}
