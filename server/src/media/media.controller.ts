import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { idSchema } from '../common/field.schemas.js';
import type { User } from '../database/schema.js';
import { CurrentUser } from '../session/session.decorators.js';
import { RequireSubscription } from '../subscription/subscription.guard.js';
import { IMAGE_TYPES, MediaService } from './media.service.js';

const binarySchema = { type: 'string', format: 'binary' };

@Controller('media')
@RequireSubscription()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @HttpCode(204)
  @ApiConsumes('application/octet-stream')
  @ApiBody({
    schema: binarySchema,
    description: 'The bytes of a JPEG or PNG file of at most 5 MiB.',
  })
  @ApiNoContentResponse({
    description:
      'Stored under `id`, the UUID in `photoUri`. A repeated upload keeps the first content.',
  })
  @ApiErrors(
    'invalid_request',
    'body_too_large',
    'storage_limit_exceeded',
    'unsupported_media_type',
  )
  uploadPhoto(
    @CurrentUser() user: User,
    @Query('id', { schema: idSchema }) id: string,
    @Body() content: Buffer | undefined,
  ): Promise<void> {
    return this.media.storePhoto(user.id, id, content ?? Buffer.alloc(0));
  }

  @Get(':id')
  @ApiOkResponse({
    content: Object.fromEntries(
      IMAGE_TYPES.map(type => [type, { schema: binarySchema }]),
    ),
  })
  @ApiErrors('invalid_request', 'not_found')
  async downloadPhoto(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<StreamableFile> {
    const { content, contentType } = await this.media.getPhoto(user.id, id);
    return new StreamableFile(content, { type: contentType });
  }
}
