import { z } from 'zod';

import { subscriptionStatusEnum } from '../src/database/schema.js';
import {
  InvalidReceiptError,
  type StoreSubscription,
  type StoreVerifier,
} from '../src/subscription/store-verifier.js';

const fakeReceiptSchema = z.object({
  ownerUserId: z.string(),
  status: z.enum(subscriptionStatusEnum.enumValues),
  expiresAt: z.iso.datetime().pipe(z.coerce.date()).nullable(),
  subscriptionId: z.string().optional(),
});

/** Accepts the unsigned JSON receipts of the fake `Billing`. See README.md. */
export class FakeStoreVerifier implements StoreVerifier {
  private readonly subscriptionsById = new Map<string, StoreSubscription>();

  verifyReceipt(receipt: string): Promise<StoreSubscription> {
    try {
      const { subscriptionId, ...fields } = fakeReceiptSchema.parse(
        JSON.parse(receipt),
      );
      const subscription = {
        id: subscriptionId ?? fields.ownerUserId,
        ...fields,
      };
      this.subscriptionsById.set(subscription.id, subscription);
      return Promise.resolve(subscription);
    } catch {
      return Promise.reject(
        new InvalidReceiptError(
          'receipt is not JSON with ownerUserId, status and expiresAt.',
        ),
      );
    }
  }

  /** After a restart it acts as a store that does not answer, so the status stays. */
  getSubscription(id: string): Promise<StoreSubscription> {
    const subscription = this.subscriptionsById.get(id);
    return subscription
      ? Promise.resolve(subscription)
      : Promise.reject(
          new Error(`No receipt for subscription ${id} since start.`),
        );
  }
}
