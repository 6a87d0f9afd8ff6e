import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';

import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../config/external-services.js';
import {
  InvalidReceiptError,
  type StoreSubscription,
  type StoreVerifier,
  type SubscriptionState,
} from './store-verifier.js';

export const GOOGLE_PLAY_BASE_URL = 'https://androidpublisher.googleapis.com';
export const GOOGLE_PLAY_SCOPE =
  'https://www.googleapis.com/auth/androidpublisher';

interface GooglePlayOptions {
  baseUrl: string;
  packageName: string;
  productId: string;
  authClient: AuthClient;
}

const STATUS_BY_STATE: Record<string, SubscriptionState['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off, and the paid period runs until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING: 'none',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'none',
};

/** The fields of `SubscriptionPurchaseV2` that decide the status. */
const purchaseSchema = z.object({
  subscriptionState: z
    .string()
    .transform(state => STATUS_BY_STATE[state])
    .nonoptional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }),
  ),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export class GooglePlayVerifier implements StoreVerifier {
  constructor(private readonly options: GooglePlayOptions) {}

  verifyReceipt(purchaseToken: string): Promise<StoreSubscription> {
    return this.getSubscription(purchaseToken);
  }

  async getSubscription(purchaseToken: string): Promise<StoreSubscription> {
    const purchase = purchaseSchema.parse(
      await this.fetchPurchase(purchaseToken),
    );
    const lineItem = purchase.lineItems.find(
      item => item.productId === this.options.productId,
    );
    if (!lineItem) {
      throw new InvalidReceiptError(
        `The purchase has no line item for ${this.options.productId}.`,
      );
    }
    return {
      id: purchaseToken,
      ownerUserId:
        purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      status: purchase.subscriptionState,
      expiresAt: lineItem.expiryTime ?? null,
    };
  }

  private async fetchPurchase(purchaseToken: string): Promise<unknown> {
    const { authClient, baseUrl, packageName } = this.options;
    const response = await authClient.request({
      url: `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(
        purchaseToken,
      )}`,
      timeout: EXTERNAL_REQUEST_TIMEOUT_MS,
      // Not a catch: a 400 from the OAuth endpoint says nothing about the purchase.
      validateStatus: status =>
        status === 200 || INVALID_TOKEN_STATUSES.includes(status),
    });
    if (response.status !== 200) {
      throw new InvalidReceiptError(
        `Google Play refused the purchase token with HTTP ${response.status}.`,
      );
    }
    return response.data;
  }
}
