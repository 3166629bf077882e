import {ThemeProvider} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/selectors';
import {THEMES} from '../theme/themes';

export function AppThemeProvider({children}: PropsWithChildren): ReactElement {
  const deviceScheme = useColorScheme();
  const preference = useAppSelector(state => selectSettings(state).theme);
  const isDark =
    (preference === 'system' ? deviceScheme : preference) === 'dark';
  return (
    <ThemeProvider theme={THEMES[isDark ? 'dark' : 'light'].elements}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
