import type {Theme as NavigationTheme} from '@react-navigation/native';
import {createTheme, type CreateThemeOptions} from '@rneui/themed';
import {FONT_FAMILY} from './metrics';
import {PALETTES, type ColorScheme} from './palette';

interface LibraryThemes {
  readonly elements: CreateThemeOptions;
  readonly navigation: NavigationTheme;
}

function createLibraryThemes(scheme: ColorScheme): LibraryThemes {
  const palette = PALETTES[scheme];
  const regular = {fontFamily: FONT_FAMILY, fontWeight: '400'} as const;
  const bold = {fontFamily: FONT_FAMILY, fontWeight: '700'} as const;
  return {
    elements: createTheme({
      mode: scheme,
      [`${scheme}Colors`]: {
        primary: palette.primaryFill,
        background: palette.card,
        divider: palette.border,
        disabled: palette.border,
      },
    }),
    navigation: {
      dark: scheme === 'dark',
      colors: {
        primary: palette.primary.text,
        background: palette.background,
        card: palette.card,
        text: palette.text,
        border: palette.border,
        notification: palette.errorFill,
      },
      fonts: {regular, medium: regular, bold, heavy: bold},
    },
  };
}

export const THEMES: Readonly<Record<ColorScheme, LibraryThemes>> = {
  light: createLibraryThemes('light'),
  dark: createLibraryThemes('dark'),
};
