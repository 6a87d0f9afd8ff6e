import { Inject, Injectable, Logger } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { describeError } from '../common/describe-error.js';
import {
  EXTERNAL_SERVICES,
  type ExternalServices,
} from '../config/external-services.js';
import { DatabaseService } from '../database/database.service.js';
import { signInCodes, type User, users } from '../database/schema.js';
import { SubscriptionService } from '../subscription/subscription.service.js';
import { type Account, toAccount } from './account.dto.js';

@Injectable()
export class AccountService {
  private readonly logger = new Logger(AccountService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly subscriptions: SubscriptionService,
    @Inject(EXTERNAL_SERVICES) private readonly external: ExternalServices,
  ) {}

  async getAccount(user: User): Promise<Account> {
    return toAccount(user, await this.subscriptions.getState(user.id));
  }

  /** Waits for a write that holds the user's row lock, then cascades to its rows too. */
  async deleteAccount(user: User): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await transaction.delete(users).where(eq(users.id, user.id));
      await transaction
        .delete(signInCodes)
        .where(eq(signInCodes.email, user.subject));
    });
    await this.revokeAppleToken(user);
  }

  /** A failure is only logged: the account is already deleted. */
  private async revokeAppleToken({
    appleClientId,
    appleRefreshToken,
  }: User): Promise<void> {
    if (appleClientId === null || appleRefreshToken === null) {
      return;
    }
    try {
      await this.external.appleIdClient.revokeRefreshToken(
        appleClientId,
        appleRefreshToken,
      );
    } catch (error) {
      this.logger.warn({
        message: 'Apple token revocation failed.',
        error: describeError(error),
      });
    }
  }
}
