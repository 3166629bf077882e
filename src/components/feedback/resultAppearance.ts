import type {Tone} from '../../theme/palette';
import type {IconName} from '../Icon';

interface ResultAppearance {
  /** Also the key of its label in the `common` strings. */
  readonly name: 'correct' | 'incorrect';
  readonly icon: IconName;
  readonly tone: Tone;
}

export function getResultAppearance(isCorrect: boolean): ResultAppearance {
  return isCorrect
    ? {name: 'correct', icon: 'check-circle', tone: 'success'}
    : {name: 'incorrect', icon: 'close-circle', tone: 'error'};
}
