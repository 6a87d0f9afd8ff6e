import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service.js';
import { lockUser } from '../database/lock-user.js';
import { type Subscription, subscriptions, users } from '../database/schema.js';

@Injectable()
export class SubscriptionRepository {
  constructor(private readonly database: DatabaseService) {}

  findByUser(userId: string): Promise<Subscription[]> {
    return this.database.executor
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId));
  }

  /**
   * Stores the subscription and returns true, unless it belongs to another
   * account: the purchaser while that account exists, else the first claimant.
   */
  claimSubscription(
    subscription: Subscription,
    purchaserId: string | null,
  ): Promise<boolean> {
    const { userId } = subscription;
    return this.database.runTransaction(async transaction => {
      await lockUser(transaction, userId);
      const isPurchaser = purchaserId === userId;
      if (
        !isPurchaser &&
        purchaserId !== null &&
        (await transaction.$count(users, eq(users.id, purchaserId))) > 0
      ) {
        return false;
      }
      const { rowCount } = await transaction
        .insert(subscriptions)
        .values(subscription)
        .onConflictDoUpdate({
          target: [subscriptions.store, subscriptions.id],
          set: subscription,
          setWhere: isPurchaser ? undefined : eq(subscriptions.userId, userId),
        });
      return rowCount === 1;
    });
  }

  /** Does nothing if the row changed since `previous` was read: that write is newer. */
  async updateSubscription(
    previous: Subscription,
    changes: Partial<Subscription>,
  ): Promise<void> {
    await this.database.executor
      .update(subscriptions)
      .set(changes)
      .where(
        and(
          eq(subscriptions.store, previous.store),
          eq(subscriptions.id, previous.id),
          sql`date_trunc('milliseconds', ${subscriptions.refreshAt}) = ${previous.refreshAt}`,
        ),
      );
  }
}
