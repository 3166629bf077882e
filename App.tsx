import {useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorFallback} from './src/components/ErrorScreen';
import {LaunchGate} from './src/components/LaunchGate';
import {NoticeToast} from './src/components/NoticeToast';
import {AppThemeProvider} from './src/context/AppThemeProvider';
import {ServicesContext} from './src/context/ServicesContext';
import {createI18n} from './src/i18n/createI18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/types';
import {createAppStore} from './src/store/createAppStore';

interface AppProps {
  readonly services: Services;
}

export default function App({services}: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [i18n] = useState(() => createI18n(services.locale.getLanguage()));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <AppThemeProvider>
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <LaunchGate>
                    <RootNavigator />
                    <NoticeToast />
                  </LaunchGate>
                </ErrorBoundary>
              </AppThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
