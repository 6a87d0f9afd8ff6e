import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  apple_credential_invalid: 400,
  receipt_invalid: 400,
  unauthenticated: 401,
  subscription_inactive: 403,
  not_found: 404,
  cursor_invalid: 409,
  subscription_owned_by_another_account: 409,
  body_too_large: 413,
  batch_too_large: 413,
  storage_limit_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  email_delivery_failed: 503,
  apple_unavailable: 503,
  store_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const apiErrorSchema = z
  .object({
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE))
      .meta({ id: 'ErrorCode', 'x-http-statuses': STATUS_BY_ERROR_CODE }),
    message: z.string().describe('For developers. The app shows its own text.'),
    retryAfterSeconds: z.int().optional().describe('Set with `rate_limited`.'),
  })
  .meta({ id: 'ApiError' });

/** `message` is sent to the client and logged, so it must hold no user data. */
export class ApiException extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
