import { beforeEach, describe, expect, test } from 'vitest';

import { RateLimitService } from '../src/rate-limit/rate-limit.service.js';
import { createErrorResponse } from './support/api-error.js';
import {
  createEmailAddress,
  queryRows,
  smtpSink,
  startServer,
} from './support/test-server.js';

const addressLimit = { CODES_PER_ADDRESS_PER_HOUR: '1' };
const firstInstance = await startServer(addressLimit);
const secondInstance = await startServer(addressLimit);
const directServer = await startServer({ REQUESTS_PER_IP_PER_HOUR: '1' });
const proxiedServer = await startServer({
  REQUESTS_PER_IP_PER_HOUR: '1',
  TRUSTED_PROXY_COUNT: '1',
});

beforeEach(async () => {
  await queryRows('truncate rate_limits');
});

describe('per address', () => {
  test('the limit holds across instances and says when to retry', async () => {
    const email = createEmailAddress();
    await firstInstance.requestCode(email);

    const response = await secondInstance.requestCode(email.toUpperCase());

    expect(response).toMatchObject(createErrorResponse(429, 'rate_limited'));
    expect(response.body.retryAfterSeconds).toBeGreaterThan(3000);
    expect(response.headers['retry-after']).toBe(
      String(response.body.retryAfterSeconds),
    );
  });

  test('the limit ends with its window', async () => {
    const email = createEmailAddress();
    await firstInstance.requestCode(email);
    await queryRows(
      "update rate_limits set expires_at = expires_at - interval '1 hour'",
    );

    expect((await firstInstance.requestCode(email)).status).toBe(204);
  });

  test('the cleanup keeps a window that is still open', async () => {
    const email = createEmailAddress();
    await firstInstance.requestCode(email);

    await firstInstance.app.get(RateLimitService).deleteExpiredWindows();

    expect((await firstInstance.requestCode(email)).status).toBe(429);
  });

  test('the cleanup deletes a window that has ended', async () => {
    await firstInstance.requestCode(createEmailAddress()).expect(204);
    await queryRows(
      "update rate_limits set expires_at = expires_at - interval '1 hour'",
    );

    await firstInstance.app.get(RateLimitService).deleteExpiredWindows();

    expect(await queryRows('select from rate_limits')).toEqual([]);
  });

  test('a failed delivery is not counted', async () => {
    const email = createEmailAddress();
    smtpSink.isRefusing = true;
    await firstInstance.requestCode(email);
    smtpSink.isRefusing = false;

    expect((await firstInstance.requestCode(email)).status).toBe(204);
  });
});

describe('per client IP', () => {
  function requestCodeFrom(server: typeof directServer, forwardedFor: string) {
    return server
      .requestCode(createEmailAddress())
      .set('X-Forwarded-For', forwardedFor);
  }

  test.each([
    '/auth/email/request',
    '/auth/email/verify',
    '/auth/apple',
    '/feedback',
  ])('%s is limited', async path => {
    await directServer.http.post(path).send({});

    expect(await directServer.http.post(path).send({})).toMatchObject(
      createErrorResponse(429, 'rate_limited'),
    );
  });

  test('/subscription/receipt is limited', async () => {
    const client = await directServer.signInSubscriber();

    expect(await client.submitFakeReceipt('active')).toMatchObject(
      createErrorResponse(429, 'rate_limited'),
    );
  });

  test('without a trusted proxy X-Forwarded-For is ignored', async () => {
    await requestCodeFrom(directServer, '192.0.2.1');

    expect((await requestCodeFrom(directServer, '192.0.2.2')).status).toBe(429);
  });

  test('behind a proxy each client has its own limit', async () => {
    await requestCodeFrom(proxiedServer, '192.0.2.1');

    expect((await requestCodeFrom(proxiedServer, '192.0.2.2')).status).toBe(
      204,
    );
  });

  test('behind a proxy an address added by the client is ignored', async () => {
    await requestCodeFrom(proxiedServer, '192.0.2.1');

    expect(
      (await requestCodeFrom(proxiedServer, '192.0.2.2, 192.0.2.1')).status,
    ).toBe(429);
  });

  test('the addresses of one IPv6 subnet share a limit', async () => {
    await requestCodeFrom(proxiedServer, '2001:db8::1');

    expect((await requestCodeFrom(proxiedServer, '2001:db8::2')).status).toBe(
      429,
    );
  });
});
