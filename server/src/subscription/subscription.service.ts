import { Inject, Injectable, Logger } from '@nestjs/common';
import { firstValueFrom, from, timeout } from 'rxjs';

import { ApiException } from '../common/api.exception.js';
import { describeError } from '../common/describe-error.js';
import { idSchema } from '../common/field.schemas.js';
import {
  EXTERNAL_REQUEST_TIMEOUT_MS,
  EXTERNAL_SERVICES,
  type ExternalServices,
} from '../config/external-services.js';
import type { Subscription } from '../database/schema.js';
import {
  InvalidReceiptError,
  type StoreSubscription,
  type SubscriptionState,
} from './store-verifier.js';
import {
  getRetryTime,
  type ScheduledState,
  scheduleRefresh,
  selectBestState,
} from './subscription-state.js';
import type { ReceiptRequest } from './subscription.dto.js';
import { SubscriptionRepository } from './subscription.repository.js';

/** Also bounds the token and certificate requests that the store SDKs make. */
function applyTimeout(
  request: Promise<StoreSubscription>,
): Promise<StoreSubscription> {
  return firstValueFrom(
    from(request).pipe(timeout(2 * EXTERNAL_REQUEST_TIMEOUT_MS)),
  );
}

@Injectable()
export class SubscriptionService {
  private readonly logger = new Logger(SubscriptionService.name);
  /** The app sends several requests at launch, which share one read of the store. */
  private readonly runningRefreshes = new Map<
    string,
    Promise<SubscriptionState>
  >();

  constructor(
    private readonly repository: SubscriptionRepository,
    @Inject(EXTERNAL_SERVICES) private readonly external: ExternalServices,
  ) {}

  /** Reads the store again for each of the user's subscriptions that is due. */
  async getState(userId: string): Promise<SubscriptionState> {
    const subscriptions = await this.repository.findByUser(userId);
    return selectBestState(
      await Promise.all(
        subscriptions.map(subscription => this.refreshIfDue(subscription)),
      ),
    );
  }

  async submitReceipt(
    userId: string,
    request: ReceiptRequest,
  ): Promise<SubscriptionState> {
    const { id, ownerUserId, ...state } = await this.verifyReceipt(request);
    const isClaimed = await this.repository.claimSubscription(
      { store: request.store, id, userId, ...scheduleRefresh(state) },
      idSchema.safeParse(ownerUserId).data ?? null,
    );
    if (!isClaimed) {
      throw new ApiException(
        'subscription_owned_by_another_account',
        'The subscription belongs to another account.',
      );
    }
    return this.getState(userId);
  }

  private async verifyReceipt({
    store,
    receipt,
  }: ReceiptRequest): Promise<StoreSubscription> {
    try {
      return await applyTimeout(
        this.external.storeVerifiers[store].verifyReceipt(receipt),
      );
    } catch (cause) {
      throw cause instanceof InvalidReceiptError
        ? new ApiException('receipt_invalid', cause.message)
        : new ApiException(
            'store_unavailable',
            `The request to store ${store} failed.`,
            { cause },
          );
    }
  }

  private async refreshIfDue(
    subscription: Subscription,
  ): Promise<SubscriptionState> {
    if (subscription.refreshAt > new Date()) {
      return subscription;
    }
    const key = `${subscription.store}:${subscription.id}`;
    const refresh =
      this.runningRefreshes.get(key) ??
      this.refreshSubscription(subscription).finally(() =>
        this.runningRefreshes.delete(key),
      );
    this.runningRefreshes.set(key, refresh);
    return refresh;
  }

  private async refreshSubscription(
    subscription: Subscription,
  ): Promise<SubscriptionState> {
    const state = await this.readStoreState(subscription);
    await this.repository.updateSubscription(subscription, state);
    return state;
  }

  /** If the store does not answer, the status stays as it was. */
  private async readStoreState({
    store,
    id,
    status,
    expiresAt,
  }: Subscription): Promise<ScheduledState> {
    try {
      return scheduleRefresh(
        await applyTimeout(
          this.external.storeVerifiers[store].getSubscription(id),
        ),
      );
    } catch (error) {
      if (error instanceof InvalidReceiptError) {
        return scheduleRefresh({ status: 'expired', expiresAt });
      }
      this.logger.warn({
        message: 'Subscription refresh failed.',
        store,
        error: describeError(error),
      });
      return { status, expiresAt, refreshAt: getRetryTime() };
    }
  }
}
