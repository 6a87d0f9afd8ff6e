import { timeoutManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { startApp } from '@/appContext';
import { RECORD_TYPES } from '@/domain/records';
import { countPendingRecords } from '@/storage/pendingRecords';
import { findLiveRecord, listLiveRecords } from '@/storage/recordReads';
import { deleteRecords } from '@/storage/recordWrites';
import { findSyncState } from '@/storage/syncStateRepository';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import {
  buildPlayer,
  createContextOnPlatform,
  seedRecords,
} from '../support/testContext';

export const EMAIL = 'jiho@example.com';
export const OTHER_EMAIL = 'mina@example.com';

// React Query does not clear the delay of a cancelled retry, which would keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

/** Returns a server on which both test accounts are subscribed. */
export function createServer() {
  const server = new InMemoryServer();
  server.setSubscriptionStatus(EMAIL, 'active');
  server.setSubscriptionStatus(OTHER_EMAIL, 'active');
  return server;
}

/** One phone: the real engine and repositories, on real SQLite. */
export class TestDevice {
  context;

  static async create(server, records = {}) {
    const device = new TestDevice(await createFakePlatform(server));
    await device.restartApp();
    await device.saveRecords(records);
    return device;
  }

  constructor(readonly platform) {}

  get engine() {
    return this.context.syncEngine;
  }

  get status() {
    return this.engine.statusStore.getState();
  }

  get connection() {
    return this.platform.connection;
  }

  /** Keeps what is on disk and loses what is in memory. */
  async restartApp() {
    this.context?.syncEngine.stopSyncing();
    // The two contexts share one connection, so the old transaction must end first.
    await this.context?.database.read(async () => {});
    this.context = createContextOnPlatform(this.platform);
    await startApp(this.context);
  }

  startSession(email = EMAIL) {
    const { server } = this.platform;
    return this.context.accountSession.startSession(
      server.users.createSession(server.getUser(email), createUuid()),
    );
  }

  /** Resolves to the result of the first sync. */
  async signIn(email = EMAIL) {
    await this.startSession(email);
    return this.syncNow();
  }

  signOut() {
    return this.context.accountSession.endSession();
  }

  syncNow() {
    return this.engine.syncNow();
  }

  /** Waits for the syncs that triggers have started. It starts none itself. */
  async waitUntilIdle() {
    do {
      await new Promise(setImmediate);
    } while (this.status.isRunning);
  }

  /** Needs Jest's fake timers. */
  async advanceTimers(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await this.waitUntilIdle();
  }

  async answerQuestion(choice) {
    await this.engine.answerQuestion(choice);
    return this.syncNow();
  }

  saveRecords(records) {
    return seedRecords(this.context.database, records);
  }

  saveGame(game) {
    return this.saveRecords({ game: [game] });
  }

  deleteRecord(type, id) {
    return this.context.database.write(transaction =>
      deleteRecords(transaction, type, [id]),
    );
  }

  readDatabase(task) {
    return this.context.database.read(task);
  }

  findRecord(type, id) {
    return this.readDatabase(connection =>
      findLiveRecord(connection, type, id),
    );
  }

  async listRecords(type) {
    const records = await this.readDatabase(connection =>
      listLiveRecords(connection, type),
    );
    return records.sort((left, right) => left.id.localeCompare(right.id));
  }

  async listAllRecords() {
    return (
      await Promise.all(RECORD_TYPES.map(type => this.listRecords(type)))
    ).flat();
  }

  async listOpponents() {
    return (await this.listRecords('game')).map(game => game.opponent).sort();
  }

  getPendingCount() {
    return this.readDatabase(countPendingRecords);
  }

  getSyncState() {
    return this.readDatabase(findSyncState);
  }

  listRequests(route) {
    return this.connection.requests.filter(request => request.route === route);
  }
}

/** Returns two synced devices of one account that hold a player and `records`. */
export async function createSyncedPair(records = {}) {
  const server = createServer();
  const first = await TestDevice.create(server, {
    player: [buildPlayer()],
    ...records,
  });
  const second = await TestDevice.create(server);
  await first.signIn();
  await second.signIn();
  for (const device of [first, second]) {
    device.connection.requests.length = 0;
  }
  return { server, cloud: server.getUser(EMAIL).storage, first, second };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncNow();
  }
}
