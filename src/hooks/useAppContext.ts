import { createContext, useContext } from 'react';

import type { AppContext } from '@/appContext';
import type { PlatformServices } from '@/platform/PlatformServices';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppReactContext);
  if (!context) {
    throw new Error('useAppContext requires an AppReactContext provider.');
  }
  return context;
}

export function usePlatform(): PlatformServices {
  return useAppContext().platform;
}
