import type { PlatformServices } from '@/platform/PlatformServices';
import type { Database } from '@/storage/database';

export const SAVE_DEBOUNCE_MS = 5_000;

/**
 * Calls `syncNow` on a return to the foreground, on a reconnect, and once the
 * saves have paused. Returns an unsubscribe function.
 */
export function subscribeToSyncTriggers(
  { lifecycle, network }: PlatformServices,
  database: Database,
  engine: { isEnabled(): boolean; syncNow(): unknown },
): () => void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFunctions = [
    lifecycle.subscribeToForeground(() => engine.syncNow()),
    network.subscribeToChanges(isOnline => isOnline && engine.syncNow()),
    database.subscribeToCommits(origin => {
      if (origin === 'local' && engine.isEnabled()) {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(() => engine.syncNow(), SAVE_DEBOUNCE_MS);
      }
    }),
  ];
  return () => {
    clearTimeout(debounceTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
