import { AxiosError } from 'axios';

import { createApiClient, REQUEST_TIMEOUT_MS } from '@/api/apiClient';

import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';

const EMAIL = 'jiho@example.com';
const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

function createClient(adapter?) {
  const server = new InMemoryServer();
  server.setSubscriptionStatus(EMAIL, 'active');
  const connection = server.createConnection();
  const { token } = server.users.createSession(server.getUser(EMAIL), 'phone');
  const session = {
    getToken: jest.fn(() => token),
    handleUnauthenticated: jest.fn(),
    handleSubscriptionInactive: jest.fn(),
  };
  const endpoint = {
    baseUrl: 'https://api.test',
    adapter: adapter ?? connection.adapter,
  };
  return {
    api: createApiClient(endpoint, session),
    connection,
    session,
    token,
  };
}

afterEach(() => jest.useRealTimers());

test('sends the bearer token', async () => {
  const { api, connection, token } = createClient();

  await api.getAccount();

  expect(connection.requests[0].token).toBe(token);
});

test('sends feedback without the token', async () => {
  const { api, connection } = createClient();

  await api.submitFeedback({
    id: PHOTO_ID,
    category: 'bug',
    message: 'The app is slow.',
    appVersion: '1',
    deviceModel: 'Phone',
  });

  expect(connection.requests[0].token).toBeUndefined();
});

test('makes no authenticated request while signed out', async () => {
  const { api, connection, session } = createClient();
  session.getToken.mockReturnValue(null);

  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'aborted' });

  expect(connection.requests).toEqual([]);
});

test('reports an unreachable server as offline', async () => {
  const { api, connection } = createClient();
  connection.isOffline = true;

  await expect(api.getAccount()).rejects.toMatchObject({
    kind: 'offline',
    isTransient: true,
  });
});

test('times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const { api, connection } = createClient();
  connection.delayMs = 60_000;

  const outcome = api.getAccount().catch(error => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('recognizes the timeout that Android reports as a network error', async () => {
  jest.useFakeTimers();
  const { api } = createClient(async config => {
    await new Promise(resolve => setTimeout(resolve, config.timeout));
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  const outcome = api.getAccount().catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test.each([
  ['internal_error', { kind: 'server', status: 500, isTransient: true }],
  [
    'rate_limited',
    { kind: 'client', retryAfterSeconds: 60, isTransient: true },
  ],
  ['cursor_invalid', { kind: 'client', status: 409, isTransient: false }],
])('reports the server error %s', async (code, expected) => {
  const { api, connection } = createClient();
  connection.failRequests(code);

  await expect(api.pullRecords({})).rejects.toMatchObject({
    code,
    ...expected,
  });
});

test("reports a proxy's HTML error page as a server error", async () => {
  const { api } = createClient(async config => {
    const response = { config, status: 502, data: '<h1>Bad Gateway</h1>' };
    throw new AxiosError(
      '',
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  });

  await expect(api.getAccount()).rejects.toMatchObject({
    kind: 'server',
    code: null,
  });
});

test('discards the response of an aborted request', async () => {
  const { api, connection } = createClient();
  const controller = new AbortController();
  connection.runBeforeResponse('GET /sync/pull', () => controller.abort());

  await expect(api.pullRecords({}, controller.signal)).rejects.toMatchObject({
    kind: 'aborted',
  });
});

test('discards a response that arrives after an account switch', async () => {
  const { api, connection, session } = createClient();
  connection.runBeforeResponse('GET /account', () => {
    session.getToken.mockReturnValue('another token');
  });

  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'aborted' });
});

test('a 401 for the previous token does not end the new session', async () => {
  const { api, connection, session } = createClient();
  session.getToken.mockReturnValue('revoked token');
  connection.runBeforeResponse('GET /account', () => {
    session.getToken.mockReturnValue('new token');
  });

  await api.getAccount().catch(() => undefined);

  expect(session.handleUnauthenticated).not.toHaveBeenCalled();
});

test('uploads only the bytes of a view into a larger buffer', async () => {
  const { api } = createClient();
  const view = Uint8Array.of(9, 0xff, 0xd8, 0xff, 9).subarray(1, 4);

  await api.uploadPhoto(PHOTO_ID, view);

  expect([...(await api.downloadPhoto(PHOTO_ID))]).toEqual([0xff, 0xd8, 0xff]);
});
