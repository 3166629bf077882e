import {
  hasCompleteLineOnEachSide,
  hasHalfFilledLine,
  isBoardEmpty,
} from '../../../domain/board';
import type {SessionItem} from '../../../domain/session';

export function getAnswerStatus({
  draft,
}: SessionItem): 'answered' | 'partial' | 'blank' {
  if (isBoardEmpty(draft)) {
    return 'blank';
  }
  return hasCompleteLineOnEachSide(draft) && !hasHalfFilledLine(draft)
    ? 'answered'
    : 'partial';
}
