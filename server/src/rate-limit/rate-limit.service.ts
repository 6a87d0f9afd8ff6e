import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { eq, lt, sql } from 'drizzle-orm';

import { ApiException } from '../common/api.exception.js';
import { computeSha256Hex } from '../common/hash.js';
import { DatabaseService } from '../database/database.service.js';
import { rateLimits } from '../database/schema.js';

/** Fixed one-hour windows in PostgreSQL, shared by all instances. */
@Injectable()
export class RateLimitService {
  constructor(private readonly database: DatabaseService) {}

  /** Throws `rate_limited` when `key` has more than `hourlyLimit` hits. */
  async addHit(key: string, hourlyLimit: number): Promise<void> {
    const isOpen = sql`${rateLimits.expiresAt} > now()`;
    const expiresAt = sql`now() + interval '1 hour'`;
    const [window] = await this.database.executor
      .insert(rateLimits)
      .values({ key: computeSha256Hex(key), hitCount: 1, expiresAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          hitCount: sql`case when ${isOpen} then ${rateLimits.hitCount} + 1 else 1 end`,
          expiresAt: sql`case when ${isOpen} then ${rateLimits.expiresAt} else ${expiresAt} end`,
        },
      })
      .returning({
        hitCount: rateLimits.hitCount,
        retryAfterSeconds: sql<number>`ceil(extract(epoch from ${rateLimits.expiresAt} - now()))::int`,
      });
    if (window && window.hitCount > hourlyLimit) {
      throw new ApiException(
        'rate_limited',
        `The limit is ${hourlyLimit} requests per hour.`,
        {
          retryAfterSeconds: window.retryAfterSeconds,
        },
      );
    }
  }

  async removeHit(key: string): Promise<void> {
    await this.database.executor
      .update(rateLimits)
      .set({ hitCount: sql`${rateLimits.hitCount} - 1` })
      .where(eq(rateLimits.key, computeSha256Hex(key)));
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredWindows(): Promise<void> {
    await this.database.executor
      .delete(rateLimits)
      .where(lt(rateLimits.expiresAt, sql`now()`));
  }
}
