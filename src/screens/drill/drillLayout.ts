import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../theme/metrics';

export const CARD_GAP = 6;
const MAX_SHORT_SCREEN_HEIGHT = 700;

/** The width between the page margins. Cards are sized from it before layout. */
export function useContentWidth(): number {
  const {width} = useSafeAreaFrame();
  return Math.min(width, COLUMN_STYLE.maxWidth) - 2 * PAGE_MARGIN;
}

/** Whether the tray leaves too little height for a typical question and its board. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height <= MAX_SHORT_SCREEN_HEIGHT;
}

const TALLEST_PHONE_HEIGHT = 960;

/** A tablet's extra height goes above the question, which keeps the board near the tray. */
export function useTopMargin(): number {
  return Math.max(0, useSafeAreaFrame().height - TALLEST_PHONE_HEIGHT);
}
