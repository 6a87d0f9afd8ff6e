import type { Subscription } from '../database/schema.js';

export type Store = Subscription['store'];

export type SubscriptionState = Pick<Subscription, 'status' | 'expiresAt'>;

export interface StoreSubscription extends SubscriptionState {
  /** Stable across renewals. */
  id: string;
  /** The user id that the app attached to the purchase. */
  ownerUserId: string | null;
}

/** The store does not confirm a purchase of this app's subscription. */
export class InvalidReceiptError extends Error {}

/** Any rejection but `InvalidReceiptError` means that the store did not answer. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
  getSubscription(id: string): Promise<StoreSubscription>;
}

export type StoreVerifiers = Record<Store, StoreVerifier>;

export function isEntitled({ status }: SubscriptionState): boolean {
  return status === 'active' || status === 'grace';
}
