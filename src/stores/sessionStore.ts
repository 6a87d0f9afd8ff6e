import { createStore, type StoreApi } from 'zustand';

import type { Account } from '@/api/apiTypes';
import type { ImportResult } from '@/spreadsheet/importGames';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface LastImport extends ImportResult {
  fileName: string;
}

/** State that lasts until the app is closed. */
export interface Session {
  /** Null when signed out. Only `AccountSession` writes it. */
  account: Account | null;
  /** Whether the last session ended without the user signing out. */
  isSessionExpired: boolean;
  /** Null selects the default player. */
  selectedPlayerId: string | null;
  /** The spreadsheet import that can be undone. */
  lastImport: LastImport | null;
  /** `routeKey` is null until a screen has shown the message. */
  snackbar: (SnackbarMessage & { id: string; routeKey: string | null }) | null;
}

export type SessionStore = StoreApi<Session>;

export function createSessionStore(): SessionStore {
  return createStore<Session>(() => ({
    account: null,
    isSessionExpired: false,
    selectedPlayerId: null,
    lastImport: null,
    snackbar: null,
  }));
}
