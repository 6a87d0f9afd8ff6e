import { sql } from 'drizzle-orm';

import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrateDatabase';
import { countLiveRecords } from '@/storage/recordReads';
import { saveRecords } from '@/storage/recordWrites';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { buildGame, createTestContext } from '../support/testContext';

async function createEmptyDatabase() {
  const { sqlDriver, clock } = await createFakePlatform();
  return createDatabase(sqlDriver, clock);
}

function listTables(database) {
  return database.read(connection =>
    connection.values(sql`select name from sqlite_master order by name`),
  );
}

describe('transactions', () => {
  async function saveThenFail(transaction) {
    await saveRecords(transaction, 'game', [buildGame()]);
    throw new Error('injected failure');
  }

  test('a failed transaction is rolled back and rejects with its cause', async () => {
    const { database } = await createTestContext();

    await expect(database.write(saveThenFail)).rejects.toThrow(
      'injected failure',
    );

    expect(
      await database.read(connection => countLiveRecords(connection, 'game')),
    ).toBe(0);
  });

  test('a concurrent read does not see uncommitted rows', async () => {
    const { database } = await createTestContext();

    const [, gameCount] = await Promise.allSettled([
      database.write(saveThenFail),
      database.read(connection => countLiveRecords(connection, 'game')),
    ]);

    expect(gameCount).toEqual({ status: 'fulfilled', value: 0 });
  });
});

describe('migrations', () => {
  const firstMigration = ['create table a (id)'];

  test('only the missing migrations are applied', async () => {
    const database = await createEmptyDatabase();
    await migrateDatabase(database, [firstMigration]);

    await migrateDatabase(database, [firstMigration, ['create table b (id)']]);

    expect(await listTables(database)).toEqual([['a'], ['b']]);
  });

  test('a failed migration leaves the previous version', async () => {
    const database = await createEmptyDatabase();

    await expect(
      migrateDatabase(database, [
        firstMigration,
        ['create table b (id)', 'not sql'],
      ]),
    ).rejects.toThrow();

    expect(await listTables(database)).toEqual([['a']]);
  });

  test('a database from a newer release is refused', async () => {
    const database = await createEmptyDatabase();
    await migrateDatabase(database, [firstMigration, []]);

    await expect(migrateDatabase(database, [firstMigration])).rejects.toThrow(
      'user_version 2',
    );
  });
});
