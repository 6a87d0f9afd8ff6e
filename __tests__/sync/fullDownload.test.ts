import { syncState } from '@/storage/schema';

import {
  buildGame,
  buildOtherPlayer,
  buildPractice,
  buildSchedule,
} from '../support/testContext';
import { createSyncedPair, TestDevice } from './TestDevice';

const PULL = 'GET /sync/pull';
const localGame = buildGame({ opponent: 'Local' });

/** Returns a signed-out device with `records`, and an account that holds one game. */
async function createNewDevice(records = {}) {
  const { server, cloud } = await createSyncedPair({
    game: [buildGame({ opponent: 'Cloud' })],
  });
  return { cloud, device: await TestDevice.create(server, records) };
}

/** Awaits `task` before each statement that stores the cursor. */
function runBeforeCursorWrite({ platform: { sqlDriver } }, task) {
  const { executeStatement } = sqlDriver;
  sqlDriver.executeStatement = async (sql, parameters) => {
    if (sql.startsWith('insert into "syncState"')) {
      await task();
    }
    return executeStatement(sql, parameters);
  };
}

test.each([
  ['practice', buildPractice()],
  ['schedule', buildSchedule()],
])('a device with only a %s is asked', async (type, record) => {
  const { device } = await createNewDevice({ [type]: [record] });

  await device.signIn();

  expect(device.status.question).not.toBeNull();
});

test('a device that has synced keeps a player with the name of a cloud player', async () => {
  const { first } = await createSyncedPair();
  await first.context.database.write(({ connection }) =>
    connection.update(syncState).set({ cursor: null }),
  );
  await first.saveRecords({
    player: [buildOtherPlayer({ name: 'Jiho', isDefault: true })],
  });
  await first.syncNow();

  await first.answerQuestion('merge');

  expect(await first.listRecords('player')).toHaveLength(2);
});

describe('the commit', () => {
  test('replaces no record if the owner and the cursor cannot be stored', async () => {
    const { device } = await createNewDevice({ game: [localGame] });
    await device.signIn();
    runBeforeCursorWrite(device, () => Promise.reject(new Error('disk full')));

    await expect(device.answerQuestion('cloudOnly')).rejects.toThrow();

    expect(await device.listOpponents()).toEqual(['Local']);
  });

  test('rolls back on a sign-out during its transaction', async () => {
    const { device } = await createNewDevice();
    runBeforeCursorWrite(device, () => device.signOut());

    await device.signIn();

    expect(await device.listAllRecords()).toEqual([]);
  });
});

describe('a restore of the server while the question is open', () => {
  async function askThenRestoreServer() {
    const { device, cloud } = await createNewDevice({ game: [localGame] });
    await device.signIn();
    cloud.createRestorePoint()();
    return device;
  }

  test('starts the download again', async () => {
    const device = await askThenRestoreServer();

    await device.syncNow();

    expect(device.listRequests(PULL).at(-1).parameters.since).toBeUndefined();
    expect(device.status.question.cloudCounts.game).toBe(1);
  });

  test('withdraws the question if the new download fails', async () => {
    const device = await askThenRestoreServer();
    device.connection.runBeforeResponse(PULL, () =>
      device.connection.loseResponses({ route: PULL }),
    );
    await device.syncNow();

    await device.answerQuestion('cloudOnly');

    expect(device.status.question).toBeNull();
    expect(await device.listOpponents()).toEqual(['Local']);
  });
});
