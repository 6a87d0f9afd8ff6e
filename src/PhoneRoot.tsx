import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { AppContext } from '@/appContext';
import { AppShell } from '@/AppShell';

/** The app inside the providers that measure a real phone. */
export function PhoneRoot({ context }: { context: AppContext }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppShell context={context} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
