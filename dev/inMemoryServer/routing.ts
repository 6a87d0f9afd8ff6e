import type { components } from '@/api/schema.generated';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];

export type RouteName =
  | 'POST /auth/email/request'
  | 'POST /auth/email/verify'
  | 'POST /auth/apple'
  | 'POST /auth/sign-out'
  | 'GET /account'
  | 'DELETE /account'
  | 'POST /subscription/receipt'
  | 'GET /sync/pull'
  | 'POST /sync/push'
  | 'POST /media'
  | 'GET /media/{id}'
  | 'POST /feedback'
  | 'GET /health';

export interface RouteRequest {
  route: RouteName;
  token: string | undefined;
  /** The query and path parameters. */
  parameters: Record<string, string | undefined>;
  /** Parsed JSON, or the bytes of an upload. */
  body: unknown;
}

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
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
};

export class RouteError extends Error {
  name = 'RouteError';

  constructor(readonly code: ErrorCode) {
    super(`The in-memory server refused the request with code ${code}.`);
  }
}
