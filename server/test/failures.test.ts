import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';

import { createGame } from '../dev/sample-records.js';
import { ApiException } from '../src/common/api.exception.js';
import { DatabaseService } from '../src/database/database.service.js';
import { createErrorResponse } from './support/api-error.js';
import { startDatabaseProxy } from './support/tcp-proxy.js';
import {
  createEmailAddress,
  databaseUrl,
  logLines,
  queryRows,
  startServer,
} from './support/test-server.js';
import { runWithUserLock, sendUntilBlocked } from './support/user-lock.js';

const proxy = await startDatabaseProxy(databaseUrl);
const server = await startServer({
  DATABASE_URL: proxy.url,
  DATABASE_POOL_SIZE: '1',
});
const databaseUnavailable = createErrorResponse(503, 'database_unavailable');

afterEach(() => proxy.endOutage());

test('an unknown route has a typed error', async () => {
  expect(await server.http.get('/unknown')).toMatchObject(
    createErrorResponse(404, 'not_found'),
  );
});

test('malformed JSON has a typed error', async () => {
  expect(
    await server.http.post('/feedback').type('json').send('{"id":'),
  ).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('a malformed URL has a typed error', async () => {
  expect(await server.http.get('/media/%E0')).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('a transaction that ends in a refusal keeps its connection', async () => {
  const database = server.app.get(DatabaseService);
  const processIdQuery = sql`select pg_backend_pid()`;
  const before = await database.executor.execute(processIdQuery);

  await expect(
    database.runTransaction(() => {
      throw new ApiException('storage_limit_exceeded', 'The account is full.');
    }),
  ).rejects.toThrow(ApiException);

  const after = await database.executor.execute(processIdQuery);
  expect(after.rows).toEqual(before.rows);
});

describe('database outage', () => {
  test('a private route gives 503, not 401', async () => {
    const client = await server.signIn();

    proxy.startOutage();

    expect(await client.http.get('/account')).toMatchObject(
      databaseUnavailable,
    );
  });

  test('the health check fails and then recovers', async () => {
    proxy.startOutage();
    expect(await server.http.get('/health')).toMatchObject(databaseUnavailable);

    proxy.endOutage();

    expect(await server.http.get('/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  test('a push that loses its connection gives 503 and can be repeated', async () => {
    const client = await server.signInSubscriber();
    const game = createGame();
    const interrupted = await runWithUserLock(client.userId, async () => {
      const { response } = await sendUntilBlocked(client.pushRecords([game]));
      proxy.startOutage();
      return response;
    });
    proxy.endOutage();

    await client.pushRecords([game]);

    expect(interrupted).toMatchObject(databaseUnavailable);
    expect(await client.pullRecords()).toEqual([game]);
  });
});

describe('a connection that is dropped silently', async () => {
  const silentProxy = await startDatabaseProxy(databaseUrl);
  const { http } = await startServer({
    DATABASE_URL: silentProxy.url,
    DATABASE_TIMEOUT_MS: '2000',
  });

  async function dropIdleConnection() {
    await http.get('/health').expect(200);
    silentProxy.suspendConnections();
  }

  test('gives 503 after the timeout', async () => {
    await dropIdleConnection();

    expect(await http.get('/health')).toMatchObject(databaseUnavailable);
  });

  test('is replaced for the next request', async () => {
    await dropIdleConnection();
    await http.get('/health');

    expect((await http.get('/health')).status).toBe(200);
  });
});

describe('logs', () => {
  test('a sign-in logs no address, code or token', async () => {
    const email = createEmailAddress();
    const code = await server.receiveCode(email);

    const { body } = await server.verifyCode(email, code);
    await server.http.get('/account').auth(body.token, { type: 'bearer' });

    expect(logLines.join()).toContain('/auth/email/verify');
    expect(logLines.join()).not.toMatch(
      new RegExp([email, code, body.token].join('|')),
    );
  });

  test('a failed statement logs and returns no record content', async () => {
    const client = await server.signInSubscriber();
    await queryRows(
      "alter table records add check (body::text not like '%private memo%')",
    );

    const response = await client.pushRecords([
      createGame({ memo: 'private memo' }),
    ]);

    expect(response).toMatchObject(createErrorResponse(500, 'internal_error'));
    expect(logLines.join()).toContain('"code":"23514"');
    expect(logLines.join() + response.text).not.toContain('private memo');
  });
});
