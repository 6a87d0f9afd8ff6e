import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { RateLimitByIp } from '../rate-limit/ip-rate-limit.guard.js';
import { Public } from '../session/session.decorators.js';
import { type FeedbackRequest, feedbackRequestSchema } from './feedback.dto.js';
import { FeedbackService } from './feedback.service.js';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @Public()
  @RateLimitByIp()
  @HttpCode(204)
  @ApiNoContentResponse({
    description: 'Stored. A repeated `id` is stored once.',
  })
  @ApiErrors('invalid_request')
  submitFeedback(
    @Body({ schema: feedbackRequestSchema }) body: FeedbackRequest,
  ): Promise<void> {
    return this.feedback.storeFeedback(body);
  }
}
