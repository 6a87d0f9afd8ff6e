import { Module } from '@nestjs/common';

import { SubscriptionModule } from '../subscription/subscription.module.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [SubscriptionModule],
  controllers: [AccountController],
  providers: [AccountService],
  exports: [AccountService],
})
export class AccountModule {}
