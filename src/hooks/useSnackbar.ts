import { useCallback, useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import type { Session, SnackbarMessage } from '@/stores/sessionStore';

import { useAppContext } from './useAppContext';

/**
 * Returns a function that shows a message. To show it on the next screen, call
 * it in the same tick as the navigation or later.
 */
export function useSnackbar(): (message: SnackbarMessage) => void {
  const { sessionStore } = useAppContext();
  return useCallback(
    message =>
      sessionStore.setState({
        snackbar: { ...message, id: createUuid(), routeKey: null },
      }),
    [sessionStore],
  );
}

interface RouteSnackbar {
  message: Session['snackbar'];
  dismissMessage(): void;
}

/**
 * Returns the message to show on `routeKey`. A message belongs to the first
 * focused route that renders it, and is dismissed when another route gets focus.
 */
export function useRouteSnackbar(
  routeKey: string,
  isFocused: boolean,
): RouteSnackbar {
  const { sessionStore } = useAppContext();
  const message = useStore(sessionStore, session =>
    isFocused ? session.snackbar : null,
  );
  const isStale = (message?.routeKey ?? routeKey) !== routeKey;

  useEffect(() => {
    // The store can hold a newer message by the time this effect runs.
    if (message === null || message !== sessionStore.getState().snackbar) {
      return;
    }
    if (message.routeKey !== routeKey) {
      sessionStore.setState({
        snackbar: isStale ? null : { ...message, routeKey },
      });
    }
  }, [isStale, message, routeKey, sessionStore]);

  return {
    message: isStale ? null : message,
    dismissMessage: () => sessionStore.setState({ snackbar: null }),
  };
}
