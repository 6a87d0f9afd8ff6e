import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { json, raw } from 'express';

import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ApiExceptionFilter } from './common/api-exception.filter.js';
import { ValidationPipe } from './common/validation.pipe.js';
import { DatabaseModule } from './database/database.module.js';
import { FeedbackModule } from './feedback/feedback.module.js';
import { HealthModule } from './health/health.module.js';
import { MediaModule } from './media/media.module.js';
import { SessionModule } from './session/session.module.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { SyncModule } from './sync/sync.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    SessionModule,
    AuthModule,
    AccountModule,
    SubscriptionModule,
    SyncModule,
    MediaModule,
    FeedbackModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class AppModule implements NestModule {
  /**
   * The first parser that matches reads the body. Parsers run before the guards,
   * so `inflate` would let an anonymous request of a few kilobytes occupy megabytes.
   */
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(raw({ type: () => true, limit: '5mb', inflate: false }))
      .forRoutes('media');
    // Holds a full batch of the largest valid records.
    consumer
      .apply(raw({ type: 'application/json', limit: '8mb', inflate: false }))
      .forRoutes('sync/push');
    consumer.apply(json({ limit: '32kb' })).forRoutes('{*path}');
  }
}
