import type {QuestionStat} from './statsSchema';

export type LastResult = 'correct' | 'missed' | 'unseen';

/** `stat` is undefined for a question without attempts. */
export function getLastResult(stat: QuestionStat | undefined): LastResult {
  if (!stat) {
    return 'unseen';
  }
  return stat.lastResult ? 'correct' : 'missed';
}
