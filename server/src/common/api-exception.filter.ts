import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
  NotFoundException,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';

import { isConnectionError } from '../database/connection-error.js';
import { ApiException, STATUS_BY_ERROR_CODE } from './api.exception.js';
import { describeError } from './describe-error.js';

/** The error of a body parser, which Nest wraps in an `HttpException`. */
const bodyLimitErrorSchema = z.object({ limit: z.number() });

function toApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error;
  }
  if (error instanceof NotFoundException) {
    return new ApiException(
      'not_found',
      'No route matches the method and path.',
    );
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    const limit = bodyLimitErrorSchema.safeParse(error.cause).data?.limit;
    return limit === undefined
      ? new ApiException(
          'invalid_request',
          'The URL or the body cannot be parsed.',
        )
      : new ApiException(
          'body_too_large',
          `The request body exceeds ${limit} bytes.`,
        );
  }
  if (isConnectionError(error)) {
    return new ApiException(
      'database_unavailable',
      'The database is unavailable.',
      { cause: error },
    );
  }
  return new ApiException('internal_error', 'Unexpected error.', {
    cause: error,
  });
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { code, message, retryAfterSeconds, cause } = toApiException(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      this.logger.error({ code, message, error: describeError(cause) });
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response
      .status(status)
      .type('json')
      .json({ code, message, retryAfterSeconds });
  }
}
