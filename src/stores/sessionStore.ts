import { createStore, type StoreApi } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

/** State that lasts until the app is closed. */
export interface Session {
  /** Null selects the default player. */
  selectedPlayerId: string | null;
  snackbar: (SnackbarMessage & { id: string }) | null;
}

export type SessionStore = StoreApi<Session>;

export function createSessionStore(): SessionStore {
  return createStore<Session>(() => ({
    selectedPlayerId: null,
    snackbar: null,
  }));
}
