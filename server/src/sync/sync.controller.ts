import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import type { User } from '../database/schema.js';
import { CurrentUser } from '../session/session.decorators.js';
import { RequireSubscription } from '../subscription/subscription.guard.js';
import {
  type PullQuery,
  pullQuerySchema,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.dto.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@RequireSubscription()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get('pull')
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  @ApiErrors('invalid_request', 'cursor_invalid')
  pullRecords(
    @CurrentUser() user: User,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<string> {
    return this.sync.pullRecords(user, query);
  }

  @Post('push')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  @ApiErrors(
    'invalid_request',
    'body_too_large',
    'batch_too_large',
    'storage_limit_exceeded',
  )
  pushRecords(
    @CurrentUser() user: User,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushResponse> {
    return this.sync.pushRecords(user.id, body.records);
  }
}
