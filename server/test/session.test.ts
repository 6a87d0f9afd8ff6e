import { expect, test } from 'vitest';

import { createErrorResponse } from './support/api-error.js';
import {
  createEmailAddress,
  queryRows,
  startServer,
} from './support/test-server.js';

const server = await startServer();
const unauthenticated = createErrorResponse(401, 'unauthenticated');

const PRIVATE_ROUTES = [
  ['get', '/account'],
  ['delete', '/account'],
  ['post', '/auth/sign-out'],
  ['post', '/subscription/receipt'],
  ['get', '/sync/pull'],
  ['post', '/sync/push'],
  ['post', '/media'],
  ['get', '/media/00000000-0000-4000-8000-000000000000'],
] as const;

test.each(PRIVATE_ROUTES)('%s %s needs a token', async (method, path) => {
  expect(await server.http[method](path)).toMatchObject(unauthenticated);
});

test('an unknown token is refused', async () => {
  expect(
    await server.http.get('/account').auth('unknown', { type: 'bearer' }),
  ).toMatchObject(unauthenticated);
});

test('the token is not stored', async () => {
  const client = await server.signIn();

  const rows = await queryRows('select * from sessions where user_id = $1', [
    client.userId,
  ]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(client.token);
});

test('sign-out revokes the token', async () => {
  const client = await server.signIn();

  await client.http.post('/auth/sign-out').expect(204);

  expect(await client.http.get('/account')).toMatchObject(unauthenticated);
});

test("sign-out keeps the account's other devices signed in", async () => {
  const email = createEmailAddress();
  const phone = await server.signIn(email, 'phone');
  const tablet = await server.signIn(email, 'tablet');

  await phone.http.post('/auth/sign-out').expect(204);

  expect((await tablet.http.get('/account')).status).toBe(200);
});

test("a new sign-in revokes the device's previous token", async () => {
  const email = createEmailAddress();
  const previous = await server.signIn(email, 'phone');

  await server.signIn(email, 'phone');

  expect(await previous.http.get('/account')).toMatchObject(unauthenticated);
});
