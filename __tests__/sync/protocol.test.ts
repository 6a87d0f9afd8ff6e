import { RECORD_TYPES } from '@/domain/records';
import { listRecords } from '@/storage/recordReads';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildPractice,
  buildSchedule,
  buildTeam,
} from '../support/testContext';
import { createSyncedPair, syncInOrder } from './TestDevice';

const MINUTE_MS = 60_000;
const game = buildGame({ opponent: 'Original' });

function buildGames(count) {
  return Array.from({ length: count }, () => buildGame());
}

describe('cursor and pages', () => {
  test('every record type reaches the other device unchanged', async () => {
    const batting = buildBattingLine({ pa: 4, ab: 4, h: 2 });
    const pitching = buildPitchingLine({ outs: 19 });
    const { first, second } = await createSyncedPair({
      team: [buildTeam({ archived: true })],
      schedule: [buildSchedule()],
      game: [buildGame({ batting, pitching, memo: '역전승 ⚾\n"walk-off"' })],
      practice: [buildPractice()],
    });

    expect(await second.listAllRecords()).toHaveLength(RECORD_TYPES.length);
    expect(await second.listAllRecords()).toEqual(await first.listAllRecords());
  });

  test('a record from a device whose clock is years behind is still pulled', async () => {
    const { first, second } = await createSyncedPair();
    first.platform.clock.setTime('2001-01-01T00:00:00Z');
    await first.saveGame(game);

    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual(['Original']);
  });

  test('more records than one page or batch all arrive', async () => {
    const { first, second } = await createSyncedPair();
    await first.saveRecords({ game: buildGames(501) });

    await syncInOrder(first, second);

    expect(await second.listRecords('game')).toHaveLength(501);
  });

  test('an interrupted pull keeps its finished pages and resumes after them', async () => {
    const { first, second } = await createSyncedPair();
    await first.saveRecords({ game: buildGames(501) });
    await first.syncNow();
    second.connection.runBeforeResponse('GET /sync/pull', () =>
      second.connection.loseResponses({ count: 1 }),
    );

    await second.syncNow();
    expect(await second.listRecords('game')).toHaveLength(500);
    await second.syncNow();

    const [, failedPull, resumedPull] = second.listRequests('GET /sync/pull');
    expect(resumedPull.parameters.since).toBe(failedPull.parameters.since);
    expect(await second.listRecords('game')).toHaveLength(501);
  });

  test('a page whose cursor cannot be written is not stored', async () => {
    const { first, second } = await createSyncedPair();
    await first.saveGame(game);
    await first.syncNow();
    const { sqlDriver } = second.platform;
    const { executeStatement } = sqlDriver;
    sqlDriver.executeStatement = (sql, parameters) =>
      sql.startsWith('insert into "syncState"')
        ? Promise.reject(new Error('disk I/O error'))
        : executeStatement(sql, parameters);

    await second.syncNow();

    expect(second.status.failure).toBe('device');
    expect(await second.listOpponents()).toEqual([]);
  });

  test('a device does not download the records that it has pushed', async () => {
    const { cloud, first } = await createSyncedPair();
    await first.saveRecords({ game: buildGames(201) });

    await first.syncNow();

    const [pull] = first.listRequests('GET /sync/pull');
    expect(cloud.pullRecords(pull.parameters.since).records).toEqual([]);
  });

  test("a push does not skip another device's earlier write", async () => {
    const { first, second } = await createSyncedPair();
    await first.saveGame(game);
    await second.saveGame(buildGame({ opponent: 'Second' }));

    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual(['Original', 'Second']);
  });

  test('a record that the server lacks is not deleted', async () => {
    const { cloud, first } = await createSyncedPair();
    const restoreCloud = cloud.createRestorePoint();
    await first.saveGame(game);
    await first.syncNow();
    restoreCloud();

    await first.syncNow();

    expect(await first.listOpponents()).toEqual(['Original']);
  });
});

describe('conflicts', () => {
  async function editOnBoth(secondClockOffsetMs) {
    const { first, second } = await createSyncedPair({ game: [game] });
    first.platform.clock.advanceTime(10 * MINUTE_MS);
    second.platform.clock.advanceTime(10 * MINUTE_MS + secondClockOffsetMs);
    await first.saveGame({ ...game, opponent: 'First' });
    await second.saveGame({ ...game, opponent: 'Second' });
    await syncInOrder(first, second, first);
    return [
      ...(await first.listOpponents()),
      ...(await second.listOpponents()),
    ];
  }

  test('the later edit wins when it is pushed last', async () => {
    expect(await editOnBoth(MINUTE_MS)).toEqual(['Second', 'Second']);
  });

  test('the later edit wins when it is pushed first', async () => {
    expect(await editOnBoth(-MINUTE_MS)).toEqual(['First', 'First']);
  });

  test('of two edits with one timestamp, both devices keep the first pushed', async () => {
    expect(await editOnBoth(0)).toEqual(['First', 'First']);
  });

  test('an edit made during a push stays pending', async () => {
    const { first } = await createSyncedPair();
    await first.saveGame(game);
    first.connection.runBeforeResponse('POST /sync/push', () =>
      first.saveGame({ ...game, opponent: 'Edited' }),
    );

    await first.syncNow();

    expect(await first.listOpponents()).toEqual(['Edited']);
    expect(await first.getPendingCount()).toBe(1);
  });

  test('a push that is repeated after a lost response stores the record once', async () => {
    const { cloud, first } = await createSyncedPair();
    await first.saveGame(game);
    first.connection.loseResponses({ count: 1 });

    await syncInOrder(first, first);

    expect(first.listRequests('POST /sync/push')).toHaveLength(2);
    expect(cloud.listRecords().filter(({ id }) => id === game.id)).toHaveLength(
      1,
    );
    expect(await first.getPendingCount()).toBe(0);
  });
});

describe('deletes', () => {
  test('a delete reaches the other device', async () => {
    const { first, second } = await createSyncedPair({ game: [game] });
    await first.deleteRecord('game', game.id);

    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual([]);
  });

  test('a delete is purged once the server has accepted it', async () => {
    const { first } = await createSyncedPair({ game: [game] });
    await first.deleteRecord('game', game.id);
    first.connection.loseResponses({ route: 'GET /sync/pull' });

    await first.syncNow();

    expect(
      await first.readDatabase(connection => listRecords(connection, 'game')),
    ).toEqual([]);
    expect(await first.getPendingCount()).toBe(0);
  });

  test('a delete that was purged before it was sent is still pushed', async () => {
    const { first, second } = await createSyncedPair({ game: [game] });
    await first.signOut();
    await first.deleteRecord('game', game.id);
    first.platform.clock.advanceTime(31 * 24 * 60 * MINUTE_MS);
    await first.restartApp();

    await first.signIn();
    await second.syncNow();

    expect(await second.listOpponents()).toEqual([]);
  });

  test('undo after a synced delete brings the record back everywhere', async () => {
    const { first, second } = await createSyncedPair({ game: [game] });
    await first.deleteRecord('game', game.id);
    await syncInOrder(first, second);

    await first.saveGame(game);
    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual(['Original']);
  });
});

describe('a restored server database', () => {
  test('each device merges without asking and sends what the server lost', async () => {
    const { cloud, first, second } = await createSyncedPair({ game: [game] });
    const restoreCloud = cloud.createRestorePoint();
    await first.saveGame(buildGame({ opponent: 'After the backup' }));
    await first.deleteRecord('game', game.id);
    await first.syncNow();
    restoreCloud();

    expect(await first.syncNow()).toBe(true);
    expect(await second.syncNow()).toBe(true);

    expect(await second.listOpponents()).toEqual(['After the backup']);
  });
});
