import {useTheme} from '@rneui/themed';
import {StyleSheet, type ViewStyle} from 'react-native';
import {CARD_PADDING, CARD_RADIUS} from './metrics';
import {PALETTES, type ColorScheme, type Palette} from './palette';

export function usePalette(): Palette {
  return PALETTES[useTheme().theme.mode];
}

/**
 * Returns a hook that gives the current theme's style sheet. Unlike RNEUI's
 * `makeStyles`, it builds a sheet once per theme, not once per component instance.
 */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const {mode} = useTheme().theme;
    return (sheets[mode] ??= StyleSheet.create(createStyles(PALETTES[mode])));
  };
}

/** A white card on the grey page. */
export function getSurfaceStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  };
}

/** Virtualized rows share no parent, so each draws its own part of the card. */
export function getCardSegmentStyles(
  palette: Palette,
): Record<'top' | 'body' | 'bottom', ViewStyle> {
  const body = {
    paddingHorizontal: CARD_PADDING,
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  };
  return {
    body,
    top: {
      ...body,
      borderTopWidth: 1,
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
    },
    bottom: {
      ...body,
      minHeight: CARD_RADIUS,
      borderBottomWidth: 1,
      borderBottomLeftRadius: CARD_RADIUS,
      borderBottomRightRadius: CARD_RADIUS,
    },
  };
}
