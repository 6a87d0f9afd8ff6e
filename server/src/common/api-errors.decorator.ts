import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';

import {
  apiErrorSchema,
  type ErrorCode,
  STATUS_BY_ERROR_CODE,
} from './api.exception.js';

/** Documents one error response for each code. */
export function ApiErrors(
  ...codes: ErrorCode[]
): MethodDecorator & ClassDecorator {
  return applyDecorators(
    ...codes.map(code =>
      ApiResponse({
        status: STATUS_BY_ERROR_CODE[code],
        description: `\`${code}\``,
        standardSchema: apiErrorSchema,
      }),
    ),
  );
}
