import type { AppContext } from '@/appContext';

import { runOnRetryTriggers } from './retryTriggers';

/** A failure leaves the status as it was, and the next trigger tries again. */
function startSubscriptionUpdates({
  platform,
  subscriptionService,
}: AppContext): () => void {
  const unsubscribeFromStore = platform.billing.subscribeToStatus(update => {
    subscriptionService.submitReceipt(update).catch(() => undefined);
  });
  const stopRefreshing = runOnRetryTriggers(platform, () => {
    subscriptionService.refreshStatus().catch(() => undefined);
  });
  return () => {
    unsubscribeFromStore();
    stopRefreshing();
    subscriptionService.receiptStore.setState({ hasUnsentReceipt: false });
  };
}

/**
 * Sends queued feedback and, while signed in, keeps the subscription status
 * current. With neither, it makes no request. Returns a function that stops it.
 */
export function startAccountServices(context: AppContext): () => void {
  const { platform, sessionStore, feedbackQueue } = context;
  let activeUserId: string | undefined;
  let stopUpdates: (() => void) | undefined;

  function handleSessionChange(): void {
    const userId = sessionStore.getState().account?.userId;
    if (userId !== activeUserId) {
      activeUserId = userId;
      stopUpdates?.();
      stopUpdates = userId ? startSubscriptionUpdates(context) : undefined;
    }
  }

  handleSessionChange();
  const unsubscribeFromSession = sessionStore.subscribe(handleSessionChange);
  const stopSendingFeedback = runOnRetryTriggers(platform, () => {
    void feedbackQueue.sendQueuedFeedback();
  });
  return () => {
    unsubscribeFromSession();
    stopUpdates?.();
    stopSendingFeedback();
  };
}
