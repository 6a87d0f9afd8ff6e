import { Injectable, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';

import { ApiException } from './api.exception.js';

@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: issues =>
        new ApiException('invalid_request', z.prettifyError({ issues })),
    });
  }
}
