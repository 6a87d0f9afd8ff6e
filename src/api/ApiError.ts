import { AxiosError, isAxiosError, isCancel } from 'axios';

import type { ApiErrorCode, ApiSchemas } from './apiTypes';

/**
 * - `offline`: no response, because the device or the server is unreachable.
 * - `timeout`: no response in time. The server may have applied the request.
 * - `aborted`: the signal fired, or the session changed before the response.
 * - `server`: a 5xx response.
 * - `client`: any other error response; see `code`.
 */
type ApiErrorKind = 'offline' | 'timeout' | 'aborted' | 'server' | 'client';

interface ErrorResponse extends Partial<ApiSchemas['ApiError']> {
  status: number;
}

/** The only error that `ApiClient` rejects with. It holds no token or request body. */
export class ApiError extends Error {
  name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** Null without a response, and for a response from a proxy. */
  readonly code: ApiErrorCode | null;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, response?: ErrorResponse) {
    super(
      response
        ? `API request failed with status ${response.status} and code ${response.code}.`
        : `API request failed: ${kind}.`,
    );
    this.kind = kind;
    this.status = response?.status ?? null;
    this.code = response?.code ?? null;
    this.retryAfterSeconds = response?.retryAfterSeconds ?? null;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.kind !== 'client' || this.status === 429;
  }
}

// A binary request receives its error body as bytes. These statuses have one code each.
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthenticated',
  403: 'subscription_inactive',
  404: 'not_found',
};

/** Android reports a timeout as a plain network error, which `hasTimeoutElapsed` tells apart. */
export function convertToApiError(
  error: unknown,
  { hasTimeoutElapsed }: { hasTimeoutElapsed: boolean },
): ApiError {
  if (isCancel(error)) {
    return new ApiError('aborted');
  }
  if (!isAxiosError<Partial<ApiSchemas['ApiError']> | null>(error)) {
    return new ApiError('offline');
  }
  if (!error.response) {
    const isTimeout =
      hasTimeoutElapsed ||
      error.code === AxiosError.ETIMEDOUT ||
      error.code === AxiosError.ECONNABORTED;
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }
  const { status, data, config } = error.response;
  const isBinary = config.responseType === 'arraybuffer';
  return new ApiError(status >= 500 ? 'server' : 'client', {
    status,
    code: isBinary ? CODES_BY_STATUS[status] : data?.code,
    retryAfterSeconds: data?.retryAfterSeconds,
  });
}
