import {Platform, type ViewStyle} from 'react-native';

/** Android finds a bundled font by its file name, other platforms by its family name. */
export const FONT_FAMILY = Platform.select({
  android: 'NotoSansJP',
  default: 'Noto Sans JP',
});

export const PAGE_MARGIN = 10;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 10;
export const CONTROL_RADIUS = 8;
export const MIN_TOUCH_SIZE = 44;

/** Centers a screen's content in one column on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** The content of a scrolling page of cards. */
export const PAGE_STYLE = {
  ...COLUMN_STYLE,
  padding: PAGE_MARGIN,
  gap: PAGE_MARGIN,
} as const satisfies ViewStyle;

export const PRESSED_STYLE = {opacity: 0.6} as const satisfies ViewStyle;
