import type { KeyValueStorage } from '@/platform/storageServices';

import type { SyncStatusStore } from './syncStatus';

// Storage errors are ignored: the time is only displayed, and each sync writes it again.

const LAST_PULLED_AT_KEY = 'lastPulledAt';

export function loadLastPulledAt(
  storage: KeyValueStorage,
): Promise<string | null> {
  return storage.getItem(LAST_PULLED_AT_KEY).catch(() => null);
}

/** Stores each change of `lastPulledAt`. Returns an unsubscribe function. */
export function persistLastPulledAt(
  storage: KeyValueStorage,
  statusStore: SyncStatusStore,
): () => void {
  return statusStore.subscribe(({ lastPulledAt }, previousStatus) => {
    if (lastPulledAt !== previousStatus.lastPulledAt) {
      const write = lastPulledAt
        ? storage.setItem(LAST_PULLED_AT_KEY, lastPulledAt)
        : storage.removeItem(LAST_PULLED_AT_KEY);
      write.catch(() => undefined);
    }
  });
}
