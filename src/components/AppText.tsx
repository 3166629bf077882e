import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {FONT_FAMILY} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook} from '../theme/styles';

export type TextColor = Tone | 'default' | 'secondary' | 'onFill';

export interface AppTextProps extends TextProps {
  readonly size?: 'caption' | 'body' | 'large' | 'title' | 'figure';
  readonly color?: TextColor;
  readonly isBold?: boolean;
  readonly isCentered?: boolean;
}

export function AppText({
  size = 'body',
  color = 'default',
  isBold = false,
  isCentered = false,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      {...textProps}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[
        styles.base,
        styles[size],
        colorStyles[color],
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export const useTextColorStyles = createStylesHook(palette => ({
  default: {color: palette.text},
  secondary: {color: palette.secondaryText},
  onFill: {color: palette.onFill},
  primary: {color: palette.primary.text},
  success: {color: palette.success.text},
  warning: {color: palette.warning.text},
  error: {color: palette.error.text},
}));

const styles = StyleSheet.create({
  base: {fontFamily: FONT_FAMILY, includeFontPadding: false},
  caption: {fontSize: 12, lineHeight: 18},
  body: {fontSize: 14, lineHeight: 22},
  large: {fontSize: 16, lineHeight: 24},
  title: {fontSize: 18, lineHeight: 26},
  figure: {fontSize: 26, lineHeight: 34},
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
});
