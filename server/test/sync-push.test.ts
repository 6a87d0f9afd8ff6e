import { describe, expect, test } from 'vitest';

import {
  CREATED_AT,
  createGame,
  createGames,
  createPlayer,
  createPractice,
  createSchedule,
  createTeam,
} from '../dev/sample-records.js';
import { createErrorResponse } from './support/api-error.js';
import { FUTURE_TIME, PAST_TIME } from './support/test-client.js';
import { startServer } from './support/test-server.js';

const server = await startServer();

test('each record type is pulled as it was pushed', async () => {
  const client = await server.signInSubscriber();
  const records = [
    createPlayer(),
    createTeam(),
    createSchedule(),
    createGame(),
    createPractice(),
  ];

  const response = await client.pushRecords(records);

  expect(response.body).toMatchObject({
    accepted: records.map(({ type, id, updatedAt }) => ({
      type,
      id,
      updatedAt,
    })),
    rejected: [],
  });
  expect(await client.pullRecords()).toEqual(records);
});

test('quotes, escapes and emoji are stored as text', async () => {
  const client = await server.signInSubscriber();
  const game = createGame({
    memo: `'); drop table records; -- "{\\\\u0000}" \\ ⚾️😀\n\u0001\u2028.`,
  });

  await client.pushRecords([game]);

  expect(await client.pullRecords()).toEqual([game]);
});

test('unknown fields are dropped, including __proto__', async () => {
  const client = await server.signInSubscriber();
  const game = createGame();
  const unknownFields = JSON.parse(
    '{"weather": "rain", "__proto__": {"isAdmin": true}}',
  );

  await client.pushRecords([{ ...game, ...unknownFields }]);

  expect(JSON.stringify(await client.pullRecords())).toBe(
    JSON.stringify([game]),
  );
});

test('an empty batch is accepted', async () => {
  const client = await server.signInSubscriber();
  const cursor = await client.getCursor();

  expect((await client.pushRecords([])).body).toEqual({
    accepted: [],
    rejected: [],
    previousCursor: cursor,
    cursor,
  });
});

test('the response has the cursors from before and after the push', async () => {
  const client = await server.signInSubscriber();
  const game = createGame();
  await client.pushRecords([game]);
  const previousCursor = await client.getCursor();

  const { body } = await client.pushRecords([createGame(), game]);

  expect(body).toMatchObject({
    previousCursor,
    cursor: await client.getCursor(),
  });
});

describe('last write wins', () => {
  test.each([
    ['a newer', '2026-05-01T09:00:00.001Z', 'pushed'],
    ['an equally old', CREATED_AT, 'stored'],
    ['an older', PAST_TIME, 'stored'],
    ['an older, offset', '2026-05-01T17:00:00+09:00', 'stored'],
  ])(
    '%s version is accepted and the winner is pulled',
    async (_description, updatedAt, expectedMemo) => {
      const client = await server.signInSubscriber();
      const game = createGame({ memo: 'stored' });
      await client.pushRecords([game]);

      const response = await client.pushRecords([
        { ...game, memo: 'pushed', updatedAt },
      ]);

      expect(response.body.accepted).toEqual([
        { type: 'game', id: game.id, updatedAt },
      ]);
      expect(await client.pullRecords()).toMatchObject([
        { memo: expectedMemo },
      ]);
    },
  );

  test('a repeated push adds nothing to pull', async () => {
    const client = await server.signInSubscriber();
    const games = createGames(3);
    await client.pushRecords(games);
    const cursor = await client.getCursor();

    await client.pushRecords(games).expect(200);

    expect(await client.pullRecords(cursor)).toEqual([]);
  });

  test('an id repeated in a batch keeps its newest version', async () => {
    const client = await server.signInSubscriber();
    const game = createGame();
    const newest = { ...game, updatedAt: FUTURE_TIME };

    await client.pushRecords([
      game,
      newest,
      { ...game, id: game.id.toUpperCase() },
    ]);

    expect(await client.pullRecords()).toEqual([newest]);
  });

  test('records of two types can share an id', async () => {
    const client = await server.signInSubscriber();
    const game = createGame();

    await client.pushRecords([game, createPractice({ id: game.id })]);

    expect(await client.pullRecords()).toHaveLength(2);
  });
});

describe('deletes', () => {
  const game = createGame();
  const deletedAt = '2026-06-01T00:00:00.000Z';
  const tombstone = {
    type: 'game',
    id: game.id,
    createdAt: game.createdAt,
    updatedAt: deletedAt,
    deletedAt,
  };

  test('a deleted record is pulled without its content', async () => {
    const client = await server.signInSubscriber();
    await client.pushRecords([game]);

    await client.pushRecords([{ ...game, ...tombstone }]);

    expect(await client.pullRecords()).toEqual([tombstone]);
  });

  test('an older edit does not restore the record', async () => {
    const client = await server.signInSubscriber();
    await client.pushRecords([tombstone]);

    await client.pushRecords([game]);

    expect(await client.pullRecords()).toEqual([tombstone]);
  });

  test('a newer edit restores the record', async () => {
    const client = await server.signInSubscriber();
    const edit = { ...game, updatedAt: FUTURE_TIME };
    await client.pushRecords([tombstone]);

    await client.pushRecords([edit]);

    expect(await client.pullRecords()).toEqual([edit]);
  });
});

test.each([
  ['U+0000', createGame({ memo: 'a\0b' }), 'invalid_text'],
  ['a lone surrogate', createGame({ opponent: 'a\ud83d' }), 'invalid_text'],
  [
    'an overlong text',
    createGame({ memo: 'a'.repeat(1001) }),
    'invalid_record',
  ],
  ['a malformed id', createGame({ id: '1' }), 'invalid_record'],
  [
    'an impossible timestamp',
    createGame({ updatedAt: '2026-02-30T00:00:00.000Z' }),
    'invalid_record',
  ],
  ['an unknown type', { ...createGame(), type: 'league' }, 'invalid_record'],
  ['no fields', null, 'invalid_record'],
])(
  'a record with %s is rejected and the others are stored',
  async (_description, record, reason) => {
    const client = await server.signInSubscriber();
    const validGame = createGame();

    const response = await client.pushRecords([validGame, record]);

    expect(response.body.rejected).toEqual([{ index: 1, reason }]);
    expect(await client.pullRecords()).toEqual([validGame]);
  },
);

test.each(['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'updatedAt %s is stored',
  async updatedAt => {
    const client = await server.signInSubscriber();

    await client.pushRecords([createGame({ updatedAt })]);

    expect(await client.pullRecords()).toMatchObject([{ updatedAt }]);
  },
);

test.each([
  ['no records', '{}'],
  ['malformed JSON', '{"records":['],
  ['no content', ''],
])('a body with %s is refused', async (_description, body) => {
  const client = await server.signInSubscriber();

  expect(
    await client.http.post('/sync/push').type('json').send(body),
  ).toMatchObject(createErrorResponse(400, 'invalid_request'));
});
