import { SAVE_DEBOUNCE_MS } from '@/sync/syncTriggers';

import { buildGame, buildPlayer } from '../support/testContext';
import {
  createServer,
  createSyncedPair,
  EMAIL,
  TestDevice,
} from './TestDevice';

const PULL = 'GET /sync/pull';
const PUSH = 'POST /sync/push';
const game = buildGame({ opponent: 'Original' });

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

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
  await first.advanceTimers(SAVE_DEBOUNCE_MS - 1);
  await first.saveGame(buildGame());
  await first.advanceTimers(SAVE_DEBOUNCE_MS - 1);
  expect(first.listRequests(PUSH)).toEqual([]);

  await first.advanceTimers(1);

  expect(first.listRequests(PUSH)).toHaveLength(1);
  expect(await first.getPendingCount()).toBe(0);
});

test('the commits of a sync start no further sync', async () => {
  const { first, second } = await createSyncedPair();
  await first.saveGame(game);
  await first.syncNow();
  await second.syncNow();

  await second.advanceTimers(60_000);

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
  await device.advanceTimers(60_000);

  expect(device.connection.requests).toEqual([]);
});

test('the time of the last sync survives a restart', async () => {
  const { first } = await createSyncedPair();
  const syncTime = new Date(first.platform.clock.getTime()).toISOString();
  first.platform.network.setOnline(false);

  await first.restartApp();

  expect(first.status.lastPulledAt).toBe(syncTime);
});
