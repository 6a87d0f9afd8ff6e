import type { SubscriptionStatus } from '@/api/apiTypes';
import {
  type Billing,
  BillingError,
  type Plan,
  type Store,
  type StoreSubscription,
} from '@/platform/billing';

import { createFakeReceipt, EXPIRY_BY_STATUS } from './fakeReceipt';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
  'alreadyOwned',
  'unreachable',
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** A store whose receipts the development and in-memory servers accept. */
export class FakeBilling implements Billing {
  store: Store = 'apple';
  plan: Plan = { price: '$1.99', period: { unit: 'month', count: 1 } };
  /** `unreachable` makes every other method fail too. */
  purchaseOutcome: PurchaseOutcome = 'purchased';
  private subscription: StoreSubscription | null = null;
  private readonly unfinishedPurchases = new Set<StoreSubscription>();
  private readonly listeners = new Set<(update: StoreSubscription) => void>();

  async getPlan(): Promise<Plan> {
    this.assertReachable();
    return this.plan;
  }

  async purchase(userId: string): Promise<StoreSubscription> {
    if (this.purchaseOutcome !== 'purchased') {
      throw new BillingError(this.purchaseOutcome);
    }
    return this.createTransaction(userId, 'active');
  }

  async restore(): Promise<StoreSubscription[]> {
    this.assertReachable();
    const { subscription } = this;
    return subscription && ['active', 'grace'].includes(subscription.status)
      ? [subscription]
      : [];
  }

  async manage(): Promise<void> {
    this.assertReachable();
  }

  async listUnfinishedPurchases(): Promise<StoreSubscription[]> {
    this.assertReachable();
    return [...this.unfinishedPurchases];
  }

  subscribeToStatus(listener: (update: StoreSubscription) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Changes the subscription of `userId` in the store and reports it to the app. */
  setStatus(userId: string, status: SubscriptionStatus): void {
    const subscription = this.createTransaction(userId, status);
    this.listeners.forEach(listener => listener(subscription));
  }

  private createTransaction(
    userId: string,
    status: SubscriptionStatus,
  ): StoreSubscription {
    const subscription: StoreSubscription = {
      status,
      expiresAt: EXPIRY_BY_STATUS[status],
      receipt: createFakeReceipt(userId, status),
      finishTransaction: async () => {
        this.unfinishedPurchases.delete(subscription);
      },
    };
    this.subscription = subscription;
    this.unfinishedPurchases.clear();
    this.unfinishedPurchases.add(subscription);
    return subscription;
  }

  private assertReachable(): void {
    if (this.purchaseOutcome === 'unreachable') {
      throw new BillingError('unreachable');
    }
  }
}
