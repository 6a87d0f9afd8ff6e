import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createGame } from '../dev/sample-records.js';
import { createErrorResponse } from './support/api-error.js';
import { PNG } from './support/images.js';
import {
  createEmailAddress,
  queryRows,
  startServer,
} from './support/test-server.js';
import { runWithUserLock, sendUntilBlocked } from './support/user-lock.js';

const server = await startServer();

async function findTablesContaining(text: string) {
  const tables = await queryRows(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await queryRows(
      `select from ${tablename} as row where strpos(row::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

test('no row keeps the user id or the address', async () => {
  const email = createEmailAddress();
  const client = await server.signInSubscriber(email);
  await client.pushRecords([createGame()]).expect(200);
  await client.uploadPhoto(randomUUID(), PNG).expect(204);
  await server.receiveCode(email);
  expect(await findTablesContaining(client.userId)).toHaveLength(5);

  await client.http.delete('/account').expect(204);

  expect(await findTablesContaining(client.userId)).toEqual([]);
  expect(await findTablesContaining(email)).toEqual([]);
});

test("the other devices' tokens are revoked", async () => {
  const email = createEmailAddress();
  const phone = await server.signIn(email);
  const tablet = await server.signIn(email);

  await phone.http.delete('/account');

  expect(await tablet.http.get('/account')).toMatchObject(
    createErrorResponse(401, 'unauthenticated'),
  );
});

test('the same address then gets a new user id', async () => {
  const email = createEmailAddress();
  const deleted = await server.signIn(email);
  await deleted.http.delete('/account');

  expect((await server.signIn(email)).userId).not.toBe(deleted.userId);
});

test('the records of a push that is ahead of the deletion are deleted too', async () => {
  const client = await server.signInSubscriber();

  const { push, deletion } = await runWithUserLock(client.userId, async () => ({
    push: await sendUntilBlocked(client.pushRecords([createGame()])),
    deletion: await sendUntilBlocked(client.http.delete('/account'), 2),
  }));

  expect(await Promise.all([push.response, deletion.response])).toMatchObject([
    { status: 200 },
    { status: 204 },
  ]);
  expect(await findTablesContaining(client.userId)).toEqual([]);
});

test('a push that is behind the deletion stores nothing', async () => {
  const client = await server.signInSubscriber();

  const { push } = await runWithUserLock(client.userId, async () => ({
    deletion: await sendUntilBlocked(client.http.delete('/account')),
    push: await sendUntilBlocked(client.pushRecords([createGame()]), 2),
  }));

  expect(await push.response).toMatchObject(
    createErrorResponse(401, 'unauthenticated'),
  );
  expect(await findTablesContaining(client.userId)).toEqual([]);
});
