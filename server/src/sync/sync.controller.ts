import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ApiBody, ApiOkResponse, getSchemaPath } from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import type { User } from '../database/schema.js';
import { CurrentUser } from '../session/session.decorators.js';
import { RequireSubscription } from '../subscription/subscription.guard.js';
import {
  type PullQuery,
  pullQuerySchema,
  pullResponseSchema,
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
  @Header('Content-Type', 'application/json')
  @ApiBody({ schema: { $ref: getSchemaPath('PushRequest') } })
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  @ApiErrors(
    'invalid_request',
    'body_too_large',
    'batch_too_large',
    'storage_limit_exceeded',
  )
  pushRecords(
    @CurrentUser() user: User,
    @Body() body: Buffer | undefined,
  ): Promise<string> {
    return this.sync.pushRecords(user.id, body ?? Buffer.alloc(0));
  }
}
