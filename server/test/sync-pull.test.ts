import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { createGame, createGames } from '../dev/sample-records.js';
import { createErrorResponse } from './support/api-error.js';
import { FUTURE_TIME } from './support/test-client.js';
import { databaseUrl, queryRows, startServer } from './support/test-server.js';

const server = await startServer();
const secondInstance = await startServer();
const invalidCursor = createErrorResponse(409, 'cursor_invalid');

test('pages follow the order of the writes and count what remains', async () => {
  const client = await server.signInSubscriber();
  const games = createGames(5);
  await client.pushRecords(games);

  const first = (await client.pullPage({ limit: 2 })).body;
  const second = (await client.pullPage({ limit: 2, since: first.cursor }))
    .body;
  const third = (await client.pullPage({ limit: 2, since: second.cursor }))
    .body;

  expect([first, second, third]).toMatchObject([
    { records: games.slice(0, 2), remainingCount: 3 },
    { records: games.slice(2, 4), remainingCount: 1 },
    { records: games.slice(4), remainingCount: 0 },
  ]);
});

test('remainingCount counts an edited record once', async () => {
  const client = await server.signInSubscriber();
  const games = createGames(3);
  await client.pushRecords(games);
  await client.pushRecords([{ ...games[1], updatedAt: FUTURE_TIME }]);

  expect((await client.pullPage({ limit: 1 })).body.remainingCount).toBe(2);
});

test('a pull with nothing new returns the same cursor', async () => {
  const client = await server.signInSubscriber();
  await client.pushRecords(createGames(2));
  const cursor = await client.getCursor();

  expect((await client.pullPage({ since: cursor })).body).toEqual({
    records: [],
    cursor,
    remainingCount: 0,
  });
});

test('a record with an old timestamp is pulled if it was pushed after the cursor', async () => {
  const client = await server.signInSubscriber();
  await client.pushRecords([createGame({ updatedAt: FUTURE_TIME })]);
  const cursor = await client.getCursor();
  const offlineGame = createGame();

  await client.pushRecords([offlineGame]);

  expect(await client.pullRecords(cursor)).toEqual([offlineGame]);
});

test('a malformed cursor is refused', async () => {
  const client = await server.signInSubscriber();

  expect(await client.pullPage({ since: FUTURE_TIME })).toMatchObject(
    invalidCursor,
  );
});

test('a cursor that is ahead of a restored database is refused', async () => {
  const client = await server.signInSubscriber();
  await client.pushRecords(createGames(2));
  const since = await client.getCursor();
  await queryRows('update users set revision = 1 where id = $1', [
    client.userId,
  ]);

  expect(await client.pullPage({ since })).toMatchObject(invalidCursor);
});

test('renew-sync-epochs invalidates cursors and keeps the records', async () => {
  const client = await server.signInSubscriber();
  const games = createGames(2);
  await client.pushRecords(games);
  const since = await client.getCursor();

  await promisify(execFile)(
    process.execPath,
    ['build/src/renew-sync-epochs.js'],
    { env: { DATABASE_URL: databaseUrl } },
  );

  expect(await client.pullPage({ since })).toMatchObject(invalidCursor);
  expect(await client.pullRecords()).toEqual(games);
});

test('paged pulls miss no record of concurrent pushes through two instances', async () => {
  const firstClient = await server.signInSubscriber();
  const clients = [firstClient, firstClient.connectTo(secondInstance.url)];
  // Unequal sizes let a later push finish before an earlier one, if nothing orders them.
  const batches = Array.from({ length: 60 }, (_, index) =>
    createGames(index % 3 === 0 ? 100 : 1),
  );
  const queue = [...batches];
  const pushers = [...clients, ...clients, ...clients].map(async client => {
    for (let batch = queue.pop(); batch; batch = queue.pop()) {
      await client.pushRecords(batch).expect(200);
    }
  });
  let isPushing = true;
  const pushes = Promise.all(pushers).finally(() => (isPushing = false));

  const pulledIds: string[] = [];
  let since: string | undefined;
  for (let pageIndex = 0, isComplete = false; !isComplete; pageIndex += 1) {
    const wasPushing = isPushing;
    const { body } = await clients[pageIndex % 2]!.pullPage({
      since,
      limit: 150,
    }).expect(200);
    pulledIds.push(...body.records.map((record: { id: string }) => record.id));
    since = body.cursor;
    isComplete = !wasPushing && body.remainingCount === 0;
  }
  await pushes;

  expect(pulledIds.sort()).toEqual(
    batches
      .flat()
      .map(game => game.id)
      .sort(),
  );
});
