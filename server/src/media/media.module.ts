import { Module } from '@nestjs/common';

import { SubscriptionModule } from '../subscription/subscription.module.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';

@Module({
  imports: [SubscriptionModule],
  controllers: [MediaController],
  providers: [MediaService],
})
export class MediaModule {}
