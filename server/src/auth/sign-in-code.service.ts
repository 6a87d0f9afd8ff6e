import { createHmac, randomInt } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { ApiException } from '../common/api.exception.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { DatabaseService } from '../database/database.service.js';
import { signInCodes } from '../database/schema.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { CodeRequest } from './auth.dto.js';
import { MailService } from './mail.service.js';
import { createSignInMail } from './sign-in-mail.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

@Injectable()
export class SignInCodeService {
  constructor(
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitService,
    private readonly mail: MailService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  /** A failed delivery keeps the previous code and does not count against the address. */
  async sendCode({ email, language }: CodeRequest): Promise<void> {
    const rateLimitKey = `signInCode:${email}`;
    await this.rateLimits.addHit(
      rateLimitKey,
      this.config.CODES_PER_ADDRESS_PER_HOUR,
    );
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await this.mail.sendMail(
        email,
        createSignInMail(language, code, CODE_LIFETIME_MINUTES),
      );
    } catch (cause) {
      await this.rateLimits.removeHit(rateLimitKey);
      throw new ApiException(
        'email_delivery_failed',
        'The SMTP server did not accept the message.',
        { cause },
      );
    }
    const values = {
      codeHash: this.hashCode(email, code),
      attemptCount: 0,
      expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    };
    await this.database.executor
      .insert(signInCodes)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInCodes.email, set: values });
  }

  /** The attempt is counted before the comparison, so parallel guesses share the limit. */
  async consumeCode(email: string, code: string): Promise<void> {
    const { executor } = this.database;
    const hasEmail = eq(signInCodes.email, email);
    const [attempt] = await executor
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(and(hasEmail, gt(signInCodes.expiresAt, sql`now()`)))
      .returning({ number: signInCodes.attemptCount });
    if (!attempt) {
      throw new ApiException(
        'code_expired',
        'The address has no unused, unexpired code.',
      );
    }
    if (attempt.number <= MAX_ATTEMPT_COUNT) {
      const { rowCount } = await executor
        .delete(signInCodes)
        .where(
          and(hasEmail, eq(signInCodes.codeHash, this.hashCode(email, code))),
        );
      if (rowCount === 1) {
        return;
      }
    }
    throw attempt.number < MAX_ATTEMPT_COUNT
      ? new ApiException('code_incorrect', 'The code does not match.')
      : new ApiException(
          'code_attempts_exceeded',
          `All ${MAX_ATTEMPT_COUNT} attempts for the code are used.`,
        );
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredCodes(): Promise<void> {
    await this.database.executor
      .delete(signInCodes)
      .where(lt(signInCodes.expiresAt, sql`now()`));
  }

  /** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.config.SIGN_IN_CODE_SECRET)
      .update(`${email}:${code}`)
      .digest('hex');
  }
}
