import type { PlatformServices } from '@/platform/PlatformServices';

/** Calls `task` now, on each return to the foreground and on each reconnect. */
export function runOnRetryTriggers(
  { lifecycle, network }: Pick<PlatformServices, 'lifecycle' | 'network'>,
  task: () => void,
): () => void {
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(task);
  const unsubscribeFromNetwork = network.subscribeToChanges(isOnline => {
    if (isOnline) {
      task();
    }
  });
  task();
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
  };
}
