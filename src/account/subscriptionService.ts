import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/ApiError';
import type { Account } from '@/api/apiTypes';
import type { Billing, StoreSubscription } from '@/platform/billing';

import { type AccountSession, hasActiveSubscription } from './accountSession';

export interface SubscriptionService {
  /** `hasUnsentReceipt`: the store has charged, but the server has not received the receipt. */
  receiptStore: StoreApi<{ hasUnsentReceipt: boolean }>;
  purchasePlan(): Promise<void>;
  restorePurchases(): Promise<void>;
  /** Sends an unfinished transaction to the server, then finishes it. */
  submitReceipt(subscription: StoreSubscription): Promise<void>;
  /** Sends the store's unfinished purchases, then reads the account. */
  refreshStatus(): Promise<void>;
}

export function createSubscriptionService(
  billing: Billing,
  api: ApiClient,
  session: AccountSession,
): SubscriptionService {
  const receiptStore = createStore(() => ({ hasUnsentReceipt: false }));
  // One request at a time, so that an older account never replaces a newer one.
  const enqueueRequest = pLimit(1);

  function sendReceipt(subscription: StoreSubscription): Promise<void> {
    const { receipt, status } = subscription;
    return enqueueRequest(async () => {
      session.updateAccount(
        await api.submitReceipt({ store: billing.store, receipt }),
      );
      // A pending payment cannot be finished. If finishing fails, the store lists
      // the purchase again at the next refresh.
      if (status !== 'none') {
        await subscription.finishTransaction().catch(() => undefined);
      }
    });
  }

  async function submitReceipt(subscription: StoreSubscription): Promise<void> {
    try {
      await sendReceipt(subscription);
      receiptStore.setState({ hasUnsentReceipt: false });
    } catch (error) {
      const canRetry =
        error instanceof ApiError &&
        error.isTransient &&
        error.kind !== 'aborted';
      receiptStore.setState({
        hasUnsentReceipt: canRetry && subscription.status === 'active',
      });
      throw error;
    }
  }

  function refreshAccount(): Promise<Account> {
    return enqueueRequest(async () => {
      const account = await api.getAccount();
      session.updateAccount(account);
      return account;
    });
  }

  async function sendUnfinishedPurchases(): Promise<void> {
    const subscriptions = await billing.listUnfinishedPurchases();
    if (subscriptions.length === 0) {
      receiptStore.setState({ hasUnsentReceipt: false });
    }
    await Promise.allSettled(subscriptions.map(submitReceipt));
  }

  return {
    receiptStore,
    submitReceipt,
    async purchasePlan() {
      // Nobody is charged while the server is unreachable, or twice for an
      // account that has just subscribed on another phone.
      const account = await refreshAccount();
      if (!hasActiveSubscription(account)) {
        await submitReceipt(await billing.purchase(account.userId));
      }
    },
    async restorePurchases() {
      // A restored transaction is already finished, so no refresh would resend it.
      await Promise.all((await billing.restore()).map(sendReceipt));
    },
    async refreshStatus() {
      // An unreachable store must not hide the status that the server holds.
      await sendUnfinishedPurchases().catch(() => undefined);
      await refreshAccount();
    },
  };
}
