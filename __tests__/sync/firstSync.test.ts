import { listAutomaticBackups } from '@/backup/automaticBackups';
import { listPlayers } from '@/storage/playerRepository';
import { clearRecords } from '@/storage/clearRecords';
import { syncState } from '@/storage/schema';

import { buildGame, buildOtherPlayer } from '../support/testContext';
import {
  createServer,
  createSyncedPair,
  EMAIL,
  OTHER_EMAIL,
  TestDevice,
} from './TestDevice';

const PULL = 'GET /sync/pull';
const PUSH = 'POST /sync/push';
const cloudGame = buildGame({ opponent: 'Cloud' });
const localGame = buildGame({ opponent: 'Local' });
const localPlayer = buildOtherPlayer({ isDefault: true });

/** Returns a device with `records` that has signed in to an account with one game. */
async function signInWithRecords(records) {
  const { server, cloud, first } = await createSyncedPair({
    game: [cloudGame],
  });
  const device = await TestDevice.create(server, records);
  await device.signIn();
  return { device, cloud, first };
}

function listCloudOpponents(cloud) {
  return cloud
    .listRecords()
    .flatMap(record => record.opponent ?? [])
    .sort();
}

describe('when the question is asked', () => {
  test('a device with only a player merges without asking', async () => {
    const { device } = await signInWithRecords({ player: [localPlayer] });

    expect(device.status.question).toBeNull();
    expect(await device.listOpponents()).toEqual(['Cloud']);
  });

  test('an empty cloud is filled without asking', async () => {
    const server = createServer();
    const device = await TestDevice.create(server, { game: [localGame] });

    await device.signIn();

    expect(listCloudOpponents(server.getUser(EMAIL).storage)).toEqual([
      'Local',
    ]);
  });

  test('with records on both sides, nothing is pushed or stored before the answer', async () => {
    const { device } = await signInWithRecords({ game: [localGame] });

    expect(device.status.question).toEqual({
      cloudCounts: { player: 1, team: 0, schedule: 0, game: 1, practice: 0 },
      isCloudEmpty: false,
      isFromAnotherAccount: false,
    });
    expect(device.listRequests(PUSH)).toEqual([]);
    expect(await device.listOpponents()).toEqual(['Local']);
    expect(await device.getSyncState()).toBeNull();
  });

  test("another account's records are not sent to an empty cloud without asking", async () => {
    const { server, first } = await createSyncedPair({ game: [cloudGame] });
    await first.signOut();

    await first.signIn(OTHER_EMAIL);

    expect(first.status.question).toMatchObject({
      isCloudEmpty: true,
      isFromAnotherAccount: true,
    });
    expect(server.getUser(OTHER_EMAIL).storage.listRecords()).toEqual([]);
  });

  test('a re-created account counts as another account', async () => {
    const { server, first } = await createSyncedPair({ game: [cloudGame] });
    await first.context.api.deleteAccount();
    await first.signOut();
    server.setSubscriptionStatus(EMAIL, 'active');

    await first.signIn();

    expect(first.status.question.isFromAnotherAccount).toBe(true);
  });

  test('a device that has synced and lost its cursor is asked', async () => {
    const { first } = await createSyncedPair();
    await first.context.database.write(({ connection }) =>
      connection.update(syncState).set({ cursor: null }),
    );

    await first.syncNow();

    expect(first.status.question.isFromAnotherAccount).toBe(false);
  });

  test('signing in again to the same account continues from the cursor', async () => {
    const { first } = await createSyncedPair({ game: [cloudGame] });
    const { cursor } = await first.getSyncState();
    await first.signOut();

    expect(await first.signIn()).toBe(true);

    expect(first.listRequests(PULL)[0].parameters.since).toBe(cursor);
  });

  test('an interrupted download stores nothing, shows its progress and resumes', async () => {
    const games = Array.from({ length: 599 }, () => buildGame());
    const { server } = await createSyncedPair({ game: games });
    const device = await TestDevice.create(server);
    device.connection.runBeforeResponse(PULL, () =>
      device.connection.loseResponses({ route: PULL, count: 1 }),
    );

    await device.startSession();
    await device.waitUntilIdle();
    expect(device.status.download).toEqual({
      receivedCount: 500,
      totalCount: 600,
    });
    expect(await device.listAllRecords()).toEqual([]);
    await device.syncNow();

    expect(device.listRequests(PULL)[2].parameters.since).toBeDefined();
    expect(await device.listAllRecords()).toHaveLength(600);
  });
});

describe('Merge', () => {
  test('both sides end with the records of both', async () => {
    const { device, cloud } = await signInWithRecords({ game: [localGame] });

    await device.answerQuestion('merge');

    expect(await device.listOpponents()).toEqual(['Cloud', 'Local']);
    expect(listCloudOpponents(cloud)).toEqual(['Cloud', 'Local']);
  });

  test('records that were synced with one account are sent to the next', async () => {
    const { server, first } = await createSyncedPair({ game: [cloudGame] });
    await first.signIn(OTHER_EMAIL);

    await first.answerQuestion('merge');

    const { storage } = server.getUser(OTHER_EMAIL);
    expect(listCloudOpponents(storage)).toEqual(['Cloud']);
  });

  test('a delete from one account does not delete from the next', async () => {
    const { server, first } = await createSyncedPair({ game: [cloudGame] });
    const other = await TestDevice.create(server, { game: [cloudGame] });
    await other.signIn(OTHER_EMAIL);
    await first.deleteRecord('game', cloudGame.id);
    await first.signIn(OTHER_EMAIL);

    await first.answerQuestion('merge');

    const { storage } = server.getUser(OTHER_EMAIL);
    expect(listCloudOpponents(storage)).toEqual(['Cloud']);
  });

  test("the cloud's default player stays the default", async () => {
    const { server } = await createSyncedPair();
    const device = await TestDevice.create(server);
    device.platform.clock.advanceTime(60_000);
    await device.saveRecords({ player: [localPlayer] });

    await device.signIn();

    const players = await device.readDatabase(listPlayers);
    expect(players.map(({ name, isDefault }) => [name, isDefault])).toEqual([
      ['Jiho', true],
      ['Mina', false],
    ]);
  });

  test('an unused onboarding player with the name of a cloud player is dropped', async () => {
    const { device } = await signInWithRecords({
      player: [{ ...localPlayer, name: 'Jiho' }],
    });

    expect(await device.listRecords('player')).toHaveLength(1);
    expect(device.listRequests(PUSH)).toEqual([]);
  });
});

describe('Use cloud only', () => {
  test('the device takes the cloud records and pushes nothing', async () => {
    const { device, first } = await signInWithRecords({ game: [localGame] });

    await device.answerQuestion('cloudOnly');

    expect(await device.listAllRecords()).toEqual(await first.listAllRecords());
    expect(device.listRequests(PUSH)).toEqual([]);
  });

  test('an automatic backup is written', async () => {
    const { device } = await signInWithRecords({ game: [localGame] });

    await device.answerQuestion('cloudOnly');

    expect(await listAutomaticBackups(device.platform.files)).toHaveLength(1);
  });

  test('if the backup fails, the records and the question stay', async () => {
    const { device } = await signInWithRecords({ game: [localGame] });
    jest
      .spyOn(device.platform.files, 'writeFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(device.answerQuestion('cloudOnly')).rejects.toThrow('ENOSPC');

    expect(await device.listOpponents()).toEqual(['Local']);
    expect(device.status.question).not.toBeNull();
  });
});

describe('a response that arrives too late', () => {
  async function interruptPull(interruptSync) {
    const { first, second } = await createSyncedPair();
    await first.saveGame(cloudGame);
    await first.syncNow();
    let interruption;
    second.connection.runBeforeResponse(PULL, () => {
      interruption = interruptSync(second);
    });
    const isSynced = await second.syncNow();
    await interruption;
    await second.waitUntilIdle();
    return { isSynced, opponents: await second.listOpponents() };
  }
  const discarded = { isSynced: false, opponents: [] };

  test('is discarded after sign-out', async () => {
    expect(await interruptPull(device => device.signOut())).toEqual(discarded);
  });

  test('is discarded after an account switch', async () => {
    expect(
      await interruptPull(device => device.startSession(OTHER_EMAIL)),
    ).toEqual(discarded);
  });

  test('is discarded after an exclusive task has replaced the data', async () => {
    const replaceData = ({ engine, context }) =>
      engine.runExclusively(() =>
        context.database.write(async transaction => {
          await clearRecords(transaction);
          await transaction.connection.update(syncState).set({ cursor: null });
        }),
      );

    expect(await interruptPull(replaceData)).toEqual(discarded);
  });

  test('no sync runs during an exclusive task', async () => {
    const { first } = await createSyncedPair();

    const requestCount = await first.engine.runExclusively(async () => {
      await first.syncNow();
      return first.listRequests(PULL).length;
    });

    expect(requestCount).toBe(0);
  });
});
