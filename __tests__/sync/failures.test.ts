import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import { SAVE_DEBOUNCE_MS } from '@/sync/syncTriggers';

import { buildGame } from '../support/testContext';
import { createSyncedPair, EMAIL, syncInOrder } from './TestDevice';

const PUSH = 'POST /sync/push';
const game = buildGame({ opponent: 'Original' });

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

/** Returns a device that has synced, then signed out and saved a game. */
async function createDeviceWithPendingGame() {
  const { first, server, cloud } = await createSyncedPair();
  await first.signOut();
  await first.saveGame(game);
  return { device: first, server, cloud };
}

describe('a failed request', () => {
  test('offline edits stay queued and are sent on reconnect', async () => {
    const { first } = await createSyncedPair();
    first.platform.network.setOnline(false);
    await first.saveGame(game);
    await first.advanceTimers(SAVE_DEBOUNCE_MS);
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
    await device.advanceTimers(REQUEST_TIMEOUT_MS);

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
      await device.advanceTimers(delayMs);
      pushCounts.push(device.listRequests(PUSH).length);
    }

    expect(pushCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(await device.getPendingCount()).toBe(0);
  });

  test('the backoff stops growing at 5 minutes', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.failRequests('database_unavailable');
    await device.signIn();
    await device.advanceTimers(3_600_000);
    const pushCount = device.listRequests(PUSH).length;

    await device.advanceTimers(600_000);

    expect(device.listRequests(PUSH)).toHaveLength(pushCount + 2);
  });

  test('the next save retries without waiting for a long backoff', async () => {
    const { device } = await createDeviceWithPendingGame();
    device.connection.failRequests('database_unavailable');
    await device.signIn();
    await device.advanceTimers(130_000);
    device.connection.clearFaults();

    await device.saveGame(buildGame());
    await device.advanceTimers(SAVE_DEBOUNCE_MS);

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
      await device.advanceTimers(600_000);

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
