import { Module } from '@nestjs/common';

import { SubscriptionModule } from '../subscription/subscription.module.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [SubscriptionModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
