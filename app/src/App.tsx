import { type ReactElement, useEffect, useMemo } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Hero } from './components/Hero';
import { ScreenLayout } from './components/ScreenLayout';
import { startClock } from './data/clock/slice';
import type { AppStore } from './data/store';
import { startSyncScheduler } from './data/sync/scheduler';
import { SyncOverlay } from './features/sync/components/SyncOverlay';
import { Toast } from './features/toast/Toast';
import { PaletteContext } from './hooks/usePalette';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { createPaperTheme, DARK_PALETTE, LIGHT_PALETTE } from './theme';

const API_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;

interface Props {
  services: Services;
  store: AppStore;
}

function ConnectedApp({ services, store }: Props): ReactElement {
  useEffect(() => store.dispatch(startClock()), [store]);
  useEffect(() => store.dispatch(startSyncScheduler()), [store]);

  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <ErrorBoundary>
          <Portal.Host>
            <RootNavigator />
            <SyncOverlay />
            <Toast />
          </Portal.Host>
        </ErrorBoundary>
      </ReduxProvider>
    </ServicesContext>
  );
}

function MissingApiUrlScreen(): ReactElement {
  return (
    <ScreenLayout>
      <Hero
        tile={{ icon: 'server-off', tint: 'slate' }}
        title="No server address"
        message="This copy of Towboard was built without a valid API_URL. Ask whoever gave it to you for a new one."
      />
    </ScreenLayout>
  );
}

export function App({ services, store }: Props): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
        <ThemeProvider theme={paperTheme}>
          <StatusBar barStyle={paperTheme.dark ? 'light-content' : 'dark-content'} />
          <PaletteContext value={palette}>
            {API_URL_PATTERN.test(services.apiUrl) ? (
              <ConnectedApp services={services} store={store} />
            ) : (
              <MissingApiUrlScreen />
            )}
          </PaletteContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
