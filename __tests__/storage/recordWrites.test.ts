import { purgeExpiredRecords } from '@/storage/recordPurge';
import { findLiveRecord, listRecords } from '@/storage/recordReads';
import { deleteRecords, putRecords } from '@/storage/recordWrites';
import { games, tombstones } from '@/storage/schema';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  createTestContext,
  seedRecords,
} from '../support/testContext';

const DAY_MS = 24 * 60 * 60 * 1000;

async function arrangeGame(overrides = {}) {
  const input = buildGame(overrides);
  const { database, platform } = await createTestContext({ game: [input] });
  const readGame = () =>
    database.read(connection => findLiveRecord(connection, 'game', input.id));
  return {
    database,
    clock: platform.clock,
    game: await readGame(),
    readGame,
    readRows: table =>
      database.read(connection => connection.select().from(table)),
    deleteGame: () =>
      database.write(transaction =>
        deleteRecords(transaction, 'game', [input.id]),
      ),
  };
}

test('a game is read back with its lines and text unchanged', async () => {
  const fields = {
    opponent: `O'Neil's "A" 팀 ⚾; drop table games`,
    memo: '{"a": 1}\n100%',
    venue: '12',
    batting: buildBattingLine({
      pa: 1,
      bb: 1,
      plateAppearanceResults: ['walk'],
    }),
    pitching: buildPitchingLine({ outs: 5 }),
  };

  const { game } = await arrangeGame(fields);

  expect(game).toMatchObject(fields);
});

test('an edit is stamped with the clock and keeps createdAt', async () => {
  const { database, clock, game, readGame } = await arrangeGame();
  clock.setTime('2026-10-01T00:00:00.000Z');

  await seedRecords(database, { game: [buildGame({ id: game.id })] });

  expect(await readGame()).toMatchObject({
    createdAt: game.createdAt,
    updatedAt: '2026-10-01T00:00:00.000Z',
  });
});

test('an edit is 1 ms newer than the stored version when the clock is behind', async () => {
  const { database, clock, game, readGame } = await arrangeGame();
  clock.advanceTime(-DAY_MS);

  await seedRecords(database, { game: [game] });

  expect(Date.parse((await readGame()).updatedAt)).toBe(
    Date.parse(game.updatedAt) + 1,
  );
});

test('an edit marks a synced record pending', async () => {
  const { database, game, readRows } = await arrangeGame();
  await database.write(transaction =>
    putRecords(transaction, 'game', [game], { pending: false }),
  );

  await seedRecords(database, { game: [game] });

  expect(await readRows(games)).toMatchObject([{ pending: true }]);
});

test('a delete keeps the row, newer and pending', async () => {
  const { game, deleteGame, readRows } = await arrangeGame();

  await deleteGame();

  const [row] = await readRows(games);
  expect(row).toMatchObject({ deletedAt: expect.any(String), pending: true });
  expect(row.updatedAt > game.updatedAt).toBe(true);
});

describe('purging', () => {
  async function arrangePurgeAfter(dayCount) {
    const arrangement = await arrangeGame();
    await arrangement.deleteGame();
    arrangement.clock.advanceTime(dayCount * DAY_MS);
    await arrangement.database.write(purgeExpiredRecords);
    return arrangement;
  }

  test('keeps a record deleted 29 days ago', async () => {
    const { database } = await arrangePurgeAfter(29);

    expect(
      await database.read(connection => listRecords(connection, 'game')),
    ).toHaveLength(1);
  });

  test('leaves only a pending tombstone after 30 days', async () => {
    const { game, readRows } = await arrangePurgeAfter(30);

    expect(await readRows(games)).toEqual([]);
    expect(await readRows(tombstones)).toMatchObject([
      { type: 'game', id: game.id, pending: true },
    ]);
  });

  test('an undo after the purge replaces the tombstone with a newer record', async () => {
    const { database, clock, game, readGame, readRows } =
      await arrangePurgeAfter(30);
    const [tombstone] = await readRows(tombstones);
    clock.advanceTime(-60 * DAY_MS);

    await seedRecords(database, { game: [game] });

    expect((await readGame()).updatedAt > tombstone.updatedAt).toBe(true);
    expect(await readRows(tombstones)).toEqual([]);
  });
});
