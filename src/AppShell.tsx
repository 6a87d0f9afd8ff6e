import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import type { AppContext } from '@/appContext';
import { SheetHost } from '@/components/SheetHost';
import { AppReactContext } from '@/hooks/useAppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/startup/CrashScreen';
import { StartupGate } from '@/screens/startup/StartupGate';
import { THEMES } from '@/theme/themes';

/** The whole app. Each entry point renders it with its own context. */
export function AppShell({ context }: { context: AppContext }): ReactElement {
  const theme = THEMES[useStore(context.settingsStore, state => state.theme)];
  // The system's own dialogs and sheets follow the app's theme.
  useEffect(() => {
    Appearance.setColorScheme(theme.dark ? 'dark' : 'light');
  }, [theme.dark]);

  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={context.queryClient}>
        <I18nextProvider i18n={context.i18n}>
          <PaperProvider theme={theme}>
            {/* For the screens outside the navigator. iOS follows the color scheme. */}
            {Platform.OS === 'android' && (
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
            )}
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartupGate>
                {/* Sheets render in this host, inside the gate's providers. */}
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </StartupGate>
            </ErrorBoundary>
          </PaperProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}
