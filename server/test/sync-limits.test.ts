import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import {
  createGame,
  createGames,
  createPractice,
} from '../dev/sample-records.js';
import { createErrorResponse } from './support/api-error.js';
import { FUTURE_TIME } from './support/test-client.js';
import { startServer } from './support/test-server.js';

const server = await startServer();
const limitedServer = await startServer({ MAX_RECORDS_PER_ACCOUNT: '2' });

test('a full batch of the largest records fits the body limit', async () => {
  const client = await server.signInSubscriber();
  // JSON escapes a control character to six bytes.
  const practices = Array.from({ length: 500 }, () =>
    createPractice({
      title: '\u0001'.repeat(60),
      notes: '\u0001'.repeat(2000),
    }),
  );

  expect((await client.pushRecords(practices)).body.accepted).toHaveLength(500);
});

test('a timestamp is stored with at most three fractional digits', async () => {
  const client = await server.signInSubscriber();
  const createdAt = `2026-05-01T09:00:00.123${'4'.repeat(100)}Z`;

  await client.pushRecords([createGame({ createdAt })]);

  expect(await client.pullRecords()).toMatchObject([
    { createdAt: '2026-05-01T09:00:00.123Z' },
  ]);
});

test.each(['/sync/push', '/media'])(
  '%s does not decompress a body before authentication',
  async path => {
    const response = await server.http
      .post(path)
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize(body => body)
      .send(gzipSync('{"records":[]}'));

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  },
);

test('a batch of 501 records is refused', async () => {
  const client = await server.signInSubscriber();

  expect(await client.pushRecords(createGames(501))).toMatchObject(
    createErrorResponse(413, 'batch_too_large'),
  );
});

test('a body over 8 MiB is refused', async () => {
  const client = await server.signInSubscriber();

  expect(await client.pushRecords(['a'.repeat(8 * 1024 * 1024)])).toMatchObject(
    createErrorResponse(413, 'body_too_large'),
  );
});

test("a batch that exceeds the account's record limit stores no new record", async () => {
  const client = await limitedServer.signInSubscriber();
  const game = createGame();
  await client.pushRecords([game]);

  const response = await client.pushRecords(createGames(2));

  expect(response).toMatchObject(
    createErrorResponse(413, 'storage_limit_exceeded'),
  );
  expect(await client.pullRecords()).toEqual([game]);
});

test('an account at its record limit can still edit', async () => {
  const client = await limitedServer.signInSubscriber();
  const games = createGames(2);
  await client.pushRecords(games);
  const edits = games.map(game => ({ ...game, updatedAt: FUTURE_TIME }));

  await client.pushRecords(edits);

  expect(await client.pullRecords()).toEqual(edits);
});

test('a batch that exceeds the record limit still stores its edits and deletes', async () => {
  const client = await limitedServer.signInSubscriber();
  const [game, practice] = [createGame(), createPractice()];
  await client.pushRecords([game, practice]);
  const since = await client.getCursor();

  await client
    .pushRecords([
      createGame(),
      { ...game, updatedAt: FUTURE_TIME, memo: 'edited' },
      { ...practice, updatedAt: FUTURE_TIME, deletedAt: FUTURE_TIME },
    ])
    .expect(413);

  expect(await client.pullRecords(since)).toMatchObject([
    { id: game.id, memo: 'edited' },
    { id: practice.id, deletedAt: FUTURE_TIME },
  ]);
});
