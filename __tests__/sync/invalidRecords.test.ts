import { RECORD_SCHEMAS } from '@/domain/recordSchemas';
import { listUnreadableRecords } from '@/storage/pulledRecords';
import { parsePulledRecords } from '@/sync/parsePulledRecords';

import { buildBattingLine, buildGame } from '../support/testContext';
import { createSyncedPair, syncInOrder, TestDevice } from './TestDevice';

const validGame = buildGame({ opponent: 'Valid' });

afterEach(() => jest.restoreAllMocks());

describe('a record that the server rejects', () => {
  const rejectedGame = buildGame({ opponent: 'Rejected', season: 3000 });

  async function pushRejectedGame() {
    const devices = await createSyncedPair();
    await devices.first.saveRecords({ game: [rejectedGame, validGame] });
    await syncInOrder(devices.first, devices.second);
    return devices;
  }

  test('stays on the device and is reported with its reason', async () => {
    const { first } = await pushRejectedGame();

    expect(await first.listOpponents()).toEqual(['Rejected', 'Valid']);
    expect(first.status.rejections).toMatchObject([
      { record: { id: rejectedGame.id }, reason: 'invalid_record' },
    ]);
  });

  test('does not block the others', async () => {
    const { second } = await pushRejectedGame();

    expect(await second.listOpponents()).toEqual(['Valid']);
  });

  test('is sent once it has been corrected', async () => {
    const { first } = await pushRejectedGame();

    await first.saveGame({ ...rejectedGame, season: 2026 });
    await first.syncNow();

    expect(first.status.rejections).toEqual([]);
    expect(await first.getPendingCount()).toBe(0);
  });
});

describe('a pulled record that fails validation', () => {
  const timestamp = '2026-01-01T00:00:00.000Z';
  const unreadableGame = {
    type: 'game',
    ...buildGame({
      opponent: 'Unreadable',
      batting: buildBattingLine({ pa: 2, ab: 2, h: 3 }),
    }),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };

  async function pullUnreadableGame() {
    const devices = await createSyncedPair();
    devices.cloud.pushRecords([unreadableGame]);
    await devices.first.saveGame(validGame);
    await syncInOrder(devices.first, devices.second);
    return devices;
  }

  test('is stored separately and does not block the others', async () => {
    const { second } = await pullUnreadableGame();

    expect(await second.listOpponents()).toEqual(['Valid']);
    expect(await second.readDatabase(listUnreadableRecords)).toEqual([
      unreadableGame,
    ]);
  });

  test('is also kept by a first download', async () => {
    const { server } = await pullUnreadableGame();
    const device = await TestDevice.create(server);

    await device.signIn();

    expect(await device.readDatabase(listUnreadableRecords)).toEqual([
      unreadableGame,
    ]);
  });

  test('is replaced by a later, valid version', async () => {
    const { first, second } = await pullUnreadableGame();
    await first.saveGame(
      buildGame({ id: unreadableGame.id, opponent: 'Fixed' }),
    );

    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual(['Fixed', 'Valid']);
    expect(await second.readDatabase(listUnreadableRecords)).toEqual([]);
  });

  test('is removed from the device that pushes a later version', async () => {
    const { first } = await pullUnreadableGame();
    await first.saveGame(buildGame({ id: unreadableGame.id }));

    await first.syncNow();

    expect(await first.readDatabase(listUnreadableRecords)).toEqual([]);
  });

  test('is applied once an update of the app accepts it', async () => {
    const { second } = await pullUnreadableGame();
    jest.replaceProperty(RECORD_SCHEMAS, 'game', {
      safeParse: data => ({ data }),
    });

    await second.syncNow();

    expect(await second.listOpponents()).toEqual(['Unreadable', 'Valid']);
  });

  test('includes a record of an unknown type', () => {
    const record = { ...unreadableGame, type: 'tournament' };

    expect(parsePulledRecords([record])).toEqual({
      valid: [],
      unreadable: [record],
    });
  });
});
