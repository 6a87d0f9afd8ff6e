import initSqlJs from 'sql.js';

import type { PlatformServices } from '@/platform/PlatformServices';

import { FakeAppLifecycle } from './FakeAppLifecycle';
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
  notifications: FakeNotificationService;
}

/**
 * A phone in memory, for Jest and the benchmarks. Its pickers are cancelled by
 * default; a test replaces the method that it needs with `jest.spyOn`.
 */
export async function createFakePlatform(): Promise<FakePlatform> {
  const sqlJs = await initSqlJs();
  const network = new FakeNetwork();
  return {
    clock: new FakeClock(),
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
    api: {
      baseUrl: 'https://api.test',
      adapter: network.wrapAdapter(() =>
        Promise.reject(new Error('The fake platform has no server.')),
      ),
    },
    sqlDriver: createSqlJsDriver(new sqlJs.Database()),
    keyValueStorage: createInMemoryKeyValueStorage(),
    secureStorage: createInMemoryKeyValueStorage(),
    files: createInMemoryFileStorage(),
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    documentPicker: { pickDocument: async () => null },
    dateTimePicker: { presentation: 'dialog', pickValue: async () => null },
    shareSheet: { shareFile: async () => 'shared' },
    viewCapture: { captureView: async () => new Uint8Array() },
    notifications: new FakeNotificationService(),
  };
}
