import { v4 as createUuid } from 'uuid';

import {
  countPlayerRecords,
  deletePlayer,
  listPlayers,
  savePlayer,
} from '@/storage/playerRepository';
import { findLiveRecord } from '@/storage/recordReads';
import { deleteRecords, putRecords } from '@/storage/recordWrites';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildPractice,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

const MINA = buildOtherPlayer();
const EARLY = '2026-01-01T00:00:00.000Z';
const LATE = '2026-02-01T00:00:00.000Z';
const FUTURE = '2030-01-01T00:00:00.000Z';

/** Stores the `player` records with their own timestamps, as a pull does. */
async function createDatabaseWith({
  player = [buildPlayer(), MINA],
  ...records
} = {}) {
  const { database } = await createTestContext({ ...records, player: [] });
  const players = player.map(fields => ({
    createdAt: EARLY,
    updatedAt: EARLY,
    deletedAt: null,
    ...fields,
  }));
  await database.write(transaction =>
    putRecords(transaction, 'player', players, { pending: false }),
  );
  return database;
}

async function listDefaultNames(database) {
  const players = await database.read(listPlayers);
  return players.filter(player => player.isDefault).map(player => player.name);
}

function findRecord(database, type, id) {
  return database.read(connection => findLiveRecord(connection, type, id));
}

function countRecords(database, playerId) {
  return database.read(connection => countPlayerRecords(connection, playerId));
}

function runDeletion(database, playerId, targetPlayerId?) {
  return database.write(transaction =>
    deletePlayer(transaction, playerId, targetPlayerId),
  );
}

describe('default player', () => {
  test('of two flagged players, the more recently updated one is the default', async () => {
    const database = await createDatabaseWith({
      player: [buildPlayer({ updatedAt: LATE }), { ...MINA, isDefault: true }],
    });

    expect(await listDefaultNames(database)).toEqual(['Jiho']);
  });

  test('a tie between flagged players is resolved by id', async () => {
    const id = 'ffffffff-0000-4000-8000-000000000000';
    const database = await createDatabaseWith({
      player: [{ ...MINA, id, isDefault: true }, buildPlayer()],
    });

    expect(await listDefaultNames(database)).toEqual(['Mina']);
  });

  test('without a flagged player, the oldest one is the default', async () => {
    const database = await createDatabaseWith({
      player: [buildPlayer({ isDefault: false, createdAt: LATE }), MINA],
    });

    expect(await listDefaultNames(database)).toEqual(['Mina']);
  });

  test("a new default clears the old one's flag and advances it by 1 ms only", async () => {
    const database = await createDatabaseWith();

    await database.write(transaction =>
      savePlayer(transaction, { ...MINA, isDefault: true }),
    );

    expect(await findRecord(database, 'player', PLAYER_ID)).toMatchObject({
      isDefault: false,
      updatedAt: '2026-01-01T00:00:00.001Z',
    });
  });

  test('a new default is newer than the old one even when the clock is behind', async () => {
    const database = await createDatabaseWith({
      player: [buildPlayer({ updatedAt: FUTURE }), MINA],
    });

    await database.write(transaction =>
      savePlayer(transaction, { ...MINA, isDefault: true }),
    );

    const { updatedAt } = await findRecord(database, 'player', MINA.id);
    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(FUTURE));
  });

  test('editing a flagged player that is not the default does not make it the default', async () => {
    const database = await createDatabaseWith({
      player: [buildPlayer({ updatedAt: LATE }), { ...MINA, isDefault: true }],
    });
    const shownPlayer = (await database.read(listPlayers)).find(
      ({ id }) => id === MINA.id,
    );

    await database.write(transaction =>
      savePlayer(transaction, { ...shownPlayer, number: 7 }),
    );

    expect(await listDefaultNames(database)).toEqual(['Jiho']);
  });

  test('deleting the default player makes the remaining one the default', async () => {
    const database = await createDatabaseWith();

    await runDeletion(database, PLAYER_ID);

    expect(await listDefaultNames(database)).toEqual(['Mina']);
  });
});

describe('records without a live player', () => {
  test("a deleted player's records count for the default player", async () => {
    const database = await createDatabaseWith({
      game: [buildGame({ playerId: MINA.id })],
      practice: [buildPractice({ playerId: MINA.id })],
    });

    await database.write(transaction =>
      deleteRecords(transaction, 'player', [MINA.id]),
    );

    expect(await countRecords(database, PLAYER_ID)).toEqual({
      game: 1,
      practice: 1,
    });
  });

  test('they do not count for another player', async () => {
    const database = await createDatabaseWith({
      game: [buildGame({ playerId: createUuid() })],
    });

    expect(await countRecords(database, MINA.id)).toEqual({
      game: 0,
      practice: 0,
    });
  });

  test('they are reassigned with the records of the default player', async () => {
    const game = buildGame({ playerId: createUuid() });
    const database = await createDatabaseWith({ game: [game] });

    await runDeletion(database, PLAYER_ID, MINA.id);

    expect(await findRecord(database, 'game', game.id)).toMatchObject({
      playerId: MINA.id,
    });
  });
});

describe('deletePlayer', () => {
  test('refuses the last player', async () => {
    const database = await createDatabaseWith({ player: [buildPlayer()] });

    await expect(runDeletion(database, PLAYER_ID)).rejects.toMatchObject({
      reason: 'lastPlayer',
    });
  });

  test.each([
    ['game', buildGame()],
    ['practice', buildPractice()],
  ])('refuses a player that has a %s', async (type, record) => {
    const database = await createDatabaseWith({ [type]: [record] });

    await expect(runDeletion(database, PLAYER_ID)).rejects.toMatchObject({
      reason: 'hasRecords',
    });
  });

  test('refuses a target that is not a live player', async () => {
    const database = await createDatabaseWith({ game: [buildGame()] });

    await expect(
      runDeletion(database, PLAYER_ID, createUuid()),
    ).rejects.toMatchObject({ reason: 'missingTarget' });
  });

  test('reassigns games and practices to the target, not to the default player', async () => {
    const target = buildOtherPlayer({ name: 'Sora' });
    const database = await createDatabaseWith({
      player: [buildPlayer(), MINA, target],
      game: [buildGame({ playerId: MINA.id })],
      practice: [buildPractice({ playerId: MINA.id })],
    });

    await runDeletion(database, MINA.id, target.id);

    expect(await countRecords(database, target.id)).toEqual({
      game: 1,
      practice: 1,
    });
  });

  test('advances a reassigned record by 1 ms only', async () => {
    const game = buildGame();
    const database = await createDatabaseWith();
    const storedGame = {
      ...game,
      createdAt: EARLY,
      updatedAt: EARLY,
      deletedAt: null,
    };
    await database.write(transaction =>
      putRecords(transaction, 'game', [storedGame], { pending: false }),
    );

    await runDeletion(database, PLAYER_ID, MINA.id);

    expect(await findRecord(database, 'game', game.id)).toMatchObject({
      updatedAt: '2026-01-01T00:00:00.001Z',
    });
  });

  test('rolls the reassignment back when the delete fails', async () => {
    const database = await createDatabaseWith({ game: [buildGame()] });
    await database.write(({ connection }) =>
      connection.run(
        "create trigger reject_write before insert on players begin select raise(abort, 'I/O error'); end",
      ),
    );

    await expect(runDeletion(database, PLAYER_ID, MINA.id)).rejects.toThrow();

    expect(await countRecords(database, PLAYER_ID)).toEqual({
      game: 1,
      practice: 0,
    });
  });
});
