import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import {
  type ErrorCode,
  RouteError,
  type RouteName,
  type RouteRequest,
  STATUS_BY_ERROR_CODE,
} from './routing';

/** Selects requests: those of `route` (default: any), `count` times (default: always). */
interface RequestFilter {
  route?: RouteName;
  count?: number;
}

type Fault = RequestFilter &
  (
    | { kind: 'error'; code: ErrorCode }
    | { kind: 'lostResponse' }
    | { kind: 'hook'; task(): Promise<unknown> | void }
  );

function toRouteRequest(config: InternalAxiosRequestConfig): RouteRequest {
  const url = new URL(axios.getUri(config), 'http://in-memory.invalid');
  const [, mediaId] = /^\/media\/(.+)$/.exec(url.pathname) ?? [];
  const path = mediaId ? '/media/{id}' : url.pathname;
  return {
    route: `${config.method?.toUpperCase()} ${path}` as RouteName,
    token: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1],
    parameters: { id: mediaId, ...Object.fromEntries(url.searchParams) },
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Settles like `work`, or rejects as soon as the request's signal aborts. */
function raceWithAbort(
  { signal }: InternalAxiosRequestConfig,
  work: unknown,
): Promise<unknown> {
  let handleAbort = (): void => {};
  return new Promise((resolve, reject) => {
    handleAbort = () => reject(new CanceledError());
    signal?.addEventListener?.('abort', handleAbort);
    if (signal?.aborted) {
      handleAbort();
    }
    Promise.resolve(work).then(resolve, reject);
  }).finally(() => signal?.removeEventListener?.('abort', handleAbort));
}

/** The path from a client to the in-memory server, with switches for its faults. */
export class InMemoryConnection {
  /** No request reaches the server. */
  isOffline = false;
  /** Delays each response. From the request's `timeout` upward, the request times out. */
  delayMs = 0;
  /** The requests that reached the server, oldest first. */
  readonly requests: RouteRequest[] = [];
  private faults: Fault[] = [];

  constructor(
    private readonly handleRequest: (request: RouteRequest) => unknown,
  ) {}

  /** Answers with the error `code` and does not run the route. */
  failRequests(code: ErrorCode, filter: RequestFilter = {}): void {
    this.faults.push({ kind: 'error', code, ...filter });
  }

  /** Runs the route, then fails like a dropped connection. */
  loseResponses(filter: RequestFilter = {}): void {
    this.faults.push({ kind: 'lostResponse', ...filter });
  }

  /** Awaits `task` after the next request of `route` has run and before its response arrives. */
  runBeforeResponse(
    route: RouteName,
    task: () => Promise<unknown> | void,
  ): void {
    this.faults.push({ kind: 'hook', route, count: 1, task });
  }

  clearFaults(): void {
    this.faults = [];
    this.isOffline = false;
    this.delayMs = 0;
  }

  readonly adapter: AxiosAdapter = async config => {
    if (this.isOffline) {
      throw createNetworkError(config);
    }
    const request = toRouteRequest(config);
    this.requests.push(request);
    const fault = this.takeFault(request.route);
    const response = this.createResponse(config, request, fault);
    if (fault?.kind === 'hook') {
      await raceWithAbort(config, fault.task());
    }
    await raceWithAbort(config, this.waitForDelay(config));
    if (fault?.kind === 'lostResponse') {
      throw createNetworkError(config);
    }
    if (config.validateStatus?.(response.status) === false) {
      const message = `Request failed with status code ${response.status}`;
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(message, code, config, undefined, response);
    }
    return response;
  };

  private takeFault(route: RouteName): Fault | undefined {
    const fault = this.faults.find(
      candidate =>
        (candidate.route ?? route) === route && candidate.count !== 0,
    );
    if (fault?.count !== undefined) {
      fault.count -= 1;
    }
    return fault;
  }

  private createResponse(
    config: InternalAxiosRequestConfig,
    request: RouteRequest,
    fault: Fault | undefined,
  ): AxiosResponse {
    const response = { config, headers: {}, statusText: '' };
    try {
      if (fault?.kind === 'error') {
        throw new RouteError(fault.code);
      }
      const body = this.handleRequest(request);
      if (body === undefined) {
        return { ...response, status: 204, data: '' };
      }
      const isBinary = request.route === 'GET /media/{id}';
      const data = isBinary ? body : JSON.stringify(body);
      return { ...response, status: 200, data };
    } catch (error) {
      if (!(error instanceof RouteError)) {
        throw error;
      }
      const { code, message } = error;
      const retryAfterSeconds = code === 'rate_limited' ? 60 : undefined;
      const json = JSON.stringify({ code, message, retryAfterSeconds });
      // As over HTTP, an error body also has the request's `responseType`.
      const data =
        config.responseType === 'arraybuffer'
          ? new TextEncoder().encode(json).buffer
          : json;
      return { ...response, status: STATUS_BY_ERROR_CODE[code], data };
    }
  }

  private async waitForDelay(
    config: InternalAxiosRequestConfig,
  ): Promise<void> {
    const { delayMs } = this;
    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0) {
      await new Promise(resolve =>
        setTimeout(resolve, Math.min(delayMs, timeoutMs)),
      );
    }
    if (delayMs >= timeoutMs) {
      const message = `timeout of ${timeoutMs}ms exceeded`;
      throw new AxiosError(message, AxiosError.ECONNABORTED, config);
    }
  }
}
