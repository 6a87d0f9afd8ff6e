import type { ApiSchemas, SubscriptionStatus } from '@/api/apiTypes';

export type Store = ApiSchemas['ReceiptRequest']['store'];

export interface Plan {
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** What the store says about the subscription. The server has the last word. */
export interface StoreSubscription {
  /** `none` while the payment is pending. */
  status: SubscriptionStatus;
  /** Null when the store does not tell the app, as on Android. */
  expiresAt: string | null;
  receipt: string;
  /** Call only after the server has verified `receipt`. */
  finishTransaction(): Promise<void>;
}

export type BillingFailure =
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'alreadyOwned'
  | 'unreachable';

export class BillingError extends Error {
  name = 'BillingError';
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`Store request failed: ${reason}.`);
    this.reason = reason;
  }
}

/** The app store's billing. Methods reject with a `BillingError`. */
export interface Billing {
  store: Store;
  getPlan(): Promise<Plan>;
  /** Opens the store's purchase sheet, and ties the purchase to `userId`. */
  purchase(userId: string): Promise<StoreSubscription>;
  /** Returns the store account's current subscriptions. It may ask for a password. */
  restore(): Promise<StoreSubscription[]>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage(): Promise<void>;
  /** The store keeps these across restarts until they are finished. */
  listUnfinishedPurchases(): Promise<StoreSubscription[]>;
  /**
   * Reports changes that `purchase` did not return, such as a renewal or an
   * approved payment. Returns an unsubscribe function.
   */
  subscribeToStatus(
    listener: (subscription: StoreSubscription) => void,
  ): () => void;
}
