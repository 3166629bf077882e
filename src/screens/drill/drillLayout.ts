import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../theme/metrics';

export const CARD_GAP = 6;

/** The width between the page margins. Cards are sized from it before layout. */
export function useContentWidth(): number {
  const {width} = useSafeAreaFrame();
  return Math.min(width, COLUMN_STYLE.maxWidth) - 2 * PAGE_MARGIN;
}
