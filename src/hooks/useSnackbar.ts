import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import type { SnackbarMessage } from '@/stores/sessionStore';

import { useAppContext } from './useAppContext';

export function useIsSnackbarVisible(): boolean {
  const { sessionStore } = useAppContext();
  return useStore(sessionStore, session => session.snackbar !== null);
}

export function useSnackbar(): (message: SnackbarMessage) => void {
  const { sessionStore } = useAppContext();
  return useCallback(
    message =>
      sessionStore.setState({ snackbar: { ...message, id: createUuid() } }),
    [sessionStore],
  );
}
