import type { components } from '@/api/schema.generated';

import openApiDocument from '../../server/openapi.json';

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

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> =
  openApiDocument.components.schemas.ErrorCode['x-http-statuses'];

export class RouteError extends Error {
  name = 'RouteError';

  constructor(readonly code: ErrorCode) {
    super(`The in-memory server refused the request with code ${code}.`);
  }
}
