import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import {
  type Account,
  accountSchema,
  toAccount,
} from '../account/account.dto.js';
import { ApiErrors } from '../common/api-errors.decorator.js';
import type { User } from '../database/schema.js';
import { RateLimitByIp } from '../rate-limit/ip-rate-limit.guard.js';
import { CurrentUser } from '../session/session.decorators.js';
import {
  type ReceiptRequest,
  receiptRequestSchema,
} from './subscription.dto.js';
import { SubscriptionService } from './subscription.service.js';

@Controller('subscription')
export class SubscriptionController {
  constructor(private readonly subscriptions: SubscriptionService) {}

  @Post('receipt')
  @RateLimitByIp()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: accountSchema })
  @ApiErrors(
    'invalid_request',
    'receipt_invalid',
    'unauthenticated',
    'subscription_owned_by_another_account',
    'store_unavailable',
  )
  async submitReceipt(
    @CurrentUser() user: User,
    @Body({ schema: receiptRequestSchema }) body: ReceiptRequest,
  ): Promise<Account> {
    return toAccount(
      user,
      await this.subscriptions.submitReceipt(user.id, body),
    );
  }
}
