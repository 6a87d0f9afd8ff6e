import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  Logger,
  NotFoundException,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';

import { isConnectionError } from '../database/connection-error.js';
import { ApiException, STATUS_BY_ERROR_CODE } from './api.exception.js';
import { describeError } from './describe-error.js';

/** The shape of the 4xx errors of Nest, the router and the body parsers. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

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
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.limit !== undefined) {
    return new ApiException(
      'body_too_large',
      `The request body exceeds ${clientError.limit} bytes.`,
    );
  }
  if (clientError) {
    return new ApiException(
      'invalid_request',
      'The URL or the body cannot be parsed.',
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
