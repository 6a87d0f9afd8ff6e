import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { PlatformServices } from '@/platform/PlatformServices';

import type { InMemoryConnection } from '../inMemoryServer/InMemoryConnection';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationService } from './FakeNotificationService';
import {
  createInMemoryFileStorage,
  createInMemoryKeyValueStorage,
} from './inMemoryStorage';
import { createSqlJsDriver } from './sqlJsDriver';

export interface FakePlatform extends PlatformServices {
  clock: FakeClock;
  lifecycle: FakeAppLifecycle;
  network: FakeNetwork;
  billing: FakeBilling;
  server: InMemoryServer;
  /** This phone's path to `server`, with its request log and fault switches. */
  connection: InMemoryConnection;
  notifications: FakeNotificationService;
}

/**
 * A phone in memory, for Jest and the benchmarks. Its pickers are cancelled by
 * default; a test replaces the method that it needs with `jest.spyOn`.
 * Phones that are given the same `sharedServer` can sync with each other.
 * A caller that creates thousands passes a `database` and closes it afterwards.
 */
export async function createFakePlatform(
  sharedServer?: InMemoryServer,
  database?: SqlJsDatabase,
): Promise<FakePlatform> {
  const sqlJs = await initSqlJs();
  const clock = new FakeClock();
  const server = sharedServer ?? new InMemoryServer(clock);
  const connection = server.createConnection();
  const network = new FakeNetwork();
  return {
    clock,
    lifecycle: new FakeAppLifecycle(),
    device: {
      appVersion: '1.0.0',
      model: 'Test phone',
      preferredLanguage: 'en',
      openSettings: async () => {},
      playHapticTick: () => {},
      hideSplashScreen: async () => {},
    },
    network,
    server,
    connection,
    api: {
      baseUrl: 'https://api.test',
      adapter: network.wrapAdapter(connection.adapter),
    },
    appleSignIn: {
      SystemButton: null,
      requestCredential: async () => server.issueAppleCredential(),
    },
    billing: new FakeBilling(),
    sqlDriver: createSqlJsDriver(database ?? new sqlJs.Database()),
    keyValueStorage: createInMemoryKeyValueStorage(),
    secureStorage: createInMemoryKeyValueStorage(),
    files: createInMemoryFileStorage(),
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    documentPicker: { pickDocument: async () => null },
    dateTimePicker: { presentation: 'dialog', pickValue: async () => null },
    shareSheet: {
      shareFile: async () => 'shared',
      deleteSharedFiles: async () => {},
    },
    viewCapture: { captureView: async () => new Uint8Array() },
    notifications: new FakeNotificationService(),
  };
}
