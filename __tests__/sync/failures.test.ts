import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import { SAVE_DEBOUNCE_MS } from '@/sync/syncTriggers';

import { buildGame, buildPlayer } from '../support/testContext';
import {
  createServer,
  createSyncedPair,
  EMAIL,
  syncInOrder,
  TestDevice,
} from './TestDevice';

const PULL = 'GET /sync/pull';
const PUSH = 'POST /sync/push';
const game = buildGame({ opponent: 'Original' });

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

async function advanceTimers(device, milliseconds) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await device.waitUntilIdle();
}

/** Returns a device that has synced, then signed out and saved a game. */
async function createDeviceWithPendingGame() {
  const { first, server, cloud } = await createSyncedPair();
  await first.signOut();
  await first.saveGame(game);
  return { device: first, server, cloud };
}

describe('triggers', () => {
  test('opening the app syncs', async () => {
    const { first, second } = await createSyncedPair();
    await first.saveGame(game);
    await first.syncNow();

    await second.restartApp();
    await second.waitUntilIdle();

    expect(await second.listOpponents()).toEqual(['Original']);
  });

  test('a return to the foreground syncs', async () => {
    const { first } = await createSyncedPair();

    first.platform.lifecycle.enterForeground();
    await first.waitUntilIdle();

    expect(first.listRequests(PULL)).toHaveLength(1);
  });

  test('saves are pushed together, 5 seconds after the last one', async () => {
    const { first } = await createSyncedPair();
    await first.saveGame(game);
    await advanceTimers(first, SAVE_DEBOUNCE_MS - 1);
    await first.saveGame(buildGame());
    await advanceTimers(first, SAVE_DEBOUNCE_MS - 1);
    expect(first.listRequests(PUSH)).toEqual([]);

    await advanceTimers(first, 1);

    expect(first.listRequests(PUSH)).toHaveLength(1);
    expect(await first.getPendingCount()).toBe(0);
  });

  test('the commits of a sync start no further sync', async () => {
    const { first, second } = await createSyncedPair();
    await first.saveGame(game);
    await first.syncNow();
    await second.syncNow();

    await advanceTimers(second, 60_000);

    expect(second.listRequests(PULL)).toHaveLength(1);
  });

  test('triggers during a sync run one more sync, after it', async () => {
    const { first } = await createSyncedPair();
    first.connection.runBeforeResponse(PULL, async () => {
      first.syncNow();
      first.syncNow();
      await new Promise(setImmediate);
      expect(first.listRequests(PULL)).toHaveLength(1);
    });

    expect(await first.syncNow()).toBe(true);
    await first.waitUntilIdle();

    expect(first.listRequests(PULL)).toHaveLength(2);
  });

  test.each([
    ['active', true],
    ['grace', true],
    ['expired', false],
    ['none', false],
  ])('with status %s, requests are sent: %s', async (status, isSent) => {
    const server = createServer();
    server.setSubscriptionStatus(EMAIL, status);
    const device = await TestDevice.create(server, { player: [buildPlayer()] });

    expect(await device.signIn()).toBe(isSent);
    expect(device.listRequests(PUSH).length > 0).toBe(isSent);
  });

  test('without an account, no trigger sends a request', async () => {
    const device = await TestDevice.create(createServer(), { game: [game] });

    device.platform.lifecycle.enterForeground();
    await device.syncNow();
    await advanceTimers(device, 60_000);

    expect(device.connection.requests).toEqual([]);
  });

  test('the time of the last sync survives a restart', async () => {
    const { first } = await createSyncedPair();
    const syncTime = new Date(first.platform.clock.getTime()).toISOString();
    first.platform.network.setOnline(false);

    await first.restartApp();

    expect(first.status.lastPulledAt).toBe(syncTime);
  });
});

describe('failures', () => {
  test('offline edits stay queued and are sent on reconnect', async () => {
    const { first } = await createSyncedPair();
    first.platform.network.setOnline(false);
    await first.saveGame(game);
    await advanceTimers(first, SAVE_DEBOUNCE_MS);
    expect(first.status.failure).toBe('offline');
    expect(await first.getPendingCount()).toBe(1);

    first.platform.network.setOnline(true);
    await first.waitUntilIdle();

    expect(first.status.failure).toBeNull();
    expect(await first.getPendingCount()).toBe(0);
  });

  test('a response slower than 10 seconds leaves the edit queued', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.delayMs = 60_000;

    await device.startSession();
    await new Promise(setImmediate);
    await advanceTimers(device, REQUEST_TIMEOUT_MS);

    expect(device.status.failure).toBe('timeout');
    expect(await device.getPendingCount()).toBe(1);
  });

  test('an unreachable server leaves the edit queued', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.isOffline = true;

    expect(await device.signIn()).toBe(false);

    expect(device.status.failure).toBe('server');
    expect(await device.getPendingCount()).toBe(1);
  });

  test('a 5xx is retried after 2, 4 and 8 seconds, until it succeeds', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.failRequests('internal_error', { route: PUSH, count: 3 });
    await device.startSession();
    await device.waitUntilIdle();

    const pushCounts = [];
    for (const delayMs of [1_999, 1, 3_999, 1, 7_999, 1, 600_000]) {
      await advanceTimers(device, delayMs);
      pushCounts.push(device.listRequests(PUSH).length);
    }

    expect(pushCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(await device.getPendingCount()).toBe(0);
  });

  test('the backoff stops growing at 5 minutes', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.failRequests('database_unavailable');
    await device.signIn();
    await advanceTimers(device, 3_600_000);
    const pushCount = device.listRequests(PUSH).length;

    await advanceTimers(device, 600_000);

    expect(device.listRequests(PUSH)).toHaveLength(pushCount + 2);
  });

  test('the next save retries without waiting for a long backoff', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.failRequests('database_unavailable');
    await device.signIn();
    await advanceTimers(device, 130_000);
    device.connection.clearFaults();

    await device.saveGame(buildGame());
    await advanceTimers(device, SAVE_DEBOUNCE_MS);

    expect(await device.getPendingCount()).toBe(0);
  });

  test.each([
    ['a 401', 'unauthenticated', undefined],
    ['a 403', 'subscription_inactive', 'expired'],
  ])(
    '%s stops sync and keeps the records, the pending flags and the cursor',
    async (_, code, expectedStatus) => {
      const { device } = await createDeviceWithPendingGame();
      const syncState = await device.getSyncState();
      device.connection.failRequests(code, { route: PUSH });

      await device.signIn();
      await advanceTimers(device, 600_000);

      const { account } = device.context.sessionStore.getState();
      expect(account?.subscriptionStatus).toBe(expectedStatus);
      expect(device.listRequests(PUSH)).toHaveLength(1);
      expect(await device.listOpponents()).toEqual(['Original']);
      expect(await device.getPendingCount()).toBe(1);
      expect(await device.getSyncState()).toEqual(syncState);
    },
  );

  test('renewing an expired subscription sends the queued edits without a question', async () => {
    const { device, server } = await createDeviceWithPendingGame();
    server.setSubscriptionStatus(EMAIL, 'expired');
    await device.signIn();
    server.setSubscriptionStatus(EMAIL, 'active');

    device.context.accountSession.updateAccount(
      server.users.getAccount(server.getUser(EMAIL)),
    );
    await device.waitUntilIdle();

    expect(await device.getPendingCount()).toBe(0);
  });
});

describe('an account at its record limit', () => {
  /** The first device has a new game that does not fit. */
  async function createFullAccount() {
    const devices = await createSyncedPair({ game: [game] });
    devices.cloud.recordLimit = devices.cloud.listRecords().length;
    await devices.first.saveGame(buildGame({ opponent: 'New' }));
    return devices;
  }

  test('still receives edits', async () => {
    const { first, second } = await createFullAccount();
    await second.saveGame({ ...game, opponent: 'Edited' });

    await syncInOrder(second, first);

    expect(await first.listOpponents()).toEqual(['Edited', 'New']);
  });

  test('sends a delete and keeps only the new record pending', async () => {
    const { first, second } = await createFullAccount();
    await first.deleteRecord('game', game.id);

    await syncInOrder(first, second);

    expect(await second.listOpponents()).toEqual([]);
    expect(first.status.failure).toBe('cloudFull');
    expect(await first.getPendingCount()).toBe(1);
  });
});
