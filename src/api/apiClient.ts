import axios, { type AxiosRequestConfig } from 'axios';

import type { ApiEndpoint } from '@/platform/networkServices';

import { ApiError, convertToApiError } from './ApiError';
import type { Account, ApiSchemas } from './apiTypes';
import type { operations } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 10_000;

type PullQuery = NonNullable<operations['pullRecords']['parameters']['query']>;

/** The signed-in session, as the client sees it. */
export interface ApiSession {
  getToken(): string | null;
  /** Called when the current token gets a 401. */
  handleUnauthenticated(): void;
  /** Called when the current token gets a 403. */
  handleSubscriptionInactive(): void;
}

/** One method for each route. Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestEmailCode(body: ApiSchemas['EmailCodeRequest']): Promise<void>;
  signInWithEmail(
    body: ApiSchemas['EmailSignInRequest'],
  ): Promise<ApiSchemas['SignInResponse']>;
  signInWithApple(
    body: ApiSchemas['AppleSignInRequest'],
  ): Promise<ApiSchemas['SignInResponse']>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  submitReceipt(body: ApiSchemas['ReceiptRequest']): Promise<Account>;
  pullRecords(
    query: PullQuery,
    signal?: AbortSignal,
  ): Promise<ApiSchemas['PullResponse']>;
  pushRecords(
    body: ApiSchemas['PushRequest'],
    signal?: AbortSignal,
  ): Promise<ApiSchemas['PushResponse']>;
  uploadPhoto(
    id: string,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ): Promise<void>;
  downloadPhoto(id: string, signal?: AbortSignal): Promise<Uint8Array>;
  submitFeedback(body: ApiSchemas['FeedbackRequest']): Promise<void>;
}

export function createApiClient(
  { baseUrl, adapter }: ApiEndpoint,
  session: ApiSession,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const startTime = Date.now();
    try {
      return (await http.request<Body>(config)).data;
    } catch (error) {
      const hasTimeoutElapsed = Date.now() - startTime >= REQUEST_TIMEOUT_MS;
      throw convertToApiError(error, { hasTimeoutElapsed });
    }
  }

  function postPublic<Body>(url: string, data: unknown): Promise<Body> {
    return sendRequest({ method: 'post', url, data });
  }

  /** A failure is reported as `aborted` if the session has ended or changed meanwhile. */
  async function sendWithToken<Body>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const token = session.getToken();
    if (token === null) {
      throw new ApiError('aborted');
    }
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    try {
      return await sendRequest<Body>({ ...config, headers });
    } catch (error) {
      throwIfSessionChanged(token);
      if (error instanceof ApiError && error.status === 401) {
        session.handleUnauthenticated();
      } else if (error instanceof ApiError && error.status === 403) {
        session.handleSubscriptionInactive();
      }
      throw error;
    }
  }

  /** Like `sendWithToken`, and also discards a successful response of an earlier session. */
  async function sendInSession<Body>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const token = session.getToken();
    const body = await sendWithToken<Body>(config);
    throwIfSessionChanged(token);
    return body;
  }

  function throwIfSessionChanged(token: string | null): void {
    if (session.getToken() !== token) {
      throw new ApiError('aborted');
    }
  }

  return {
    requestEmailCode: body => postPublic('/auth/email/request', body),
    signInWithEmail: body => postPublic('/auth/email/verify', body),
    signInWithApple: body => postPublic('/auth/apple', body),
    submitFeedback: body => postPublic('/feedback', body),
    signOut: () => sendInSession({ method: 'post', url: '/auth/sign-out' }),
    getAccount: () => sendInSession({ url: '/account' }),
    // The deletion itself can end the session first, through another request's 401.
    deleteAccount: () => sendWithToken({ method: 'delete', url: '/account' }),
    submitReceipt: data =>
      sendInSession({ method: 'post', url: '/subscription/receipt', data }),
    pullRecords: (params, signal) =>
      sendInSession({ url: '/sync/pull', params, signal }),
    pushRecords: (data, signal) =>
      sendInSession({ method: 'post', url: '/sync/push', data, signal }),
    uploadPhoto: (id, bytes, signal) =>
      sendInSession({
        method: 'post',
        url: '/media',
        params: { id },
        headers: { 'Content-Type': 'application/octet-stream' },
        // Given a view, axios sends its whole buffer, so `bytes` is copied.
        data: new Uint8Array(bytes).buffer,
        signal,
      }),
    downloadPhoto: async (id, signal) =>
      new Uint8Array(
        await sendInSession<ArrayBuffer>({
          url: `/media/${id}`,
          responseType: 'arraybuffer',
          signal,
        }),
      ),
  };
}
