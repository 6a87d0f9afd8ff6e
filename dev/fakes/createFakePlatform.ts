import initSqlJs from 'sql.js';

import type { PlatformServices } from '@/platform/PlatformServices';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeNotificationService } from './FakeNotificationService';
import {
  createInMemoryFileStorage,
  createInMemoryKeyValueStorage,
} from './inMemoryStorage';
import { createSqlJsDriver } from './sqlJsDriver';

export interface FakePlatform extends PlatformServices {
  clock: FakeClock;
  lifecycle: FakeAppLifecycle;
  notifications: FakeNotificationService;
}

/**
 * A phone in memory, for Jest and the benchmarks. Its pickers are cancelled by
 * default; a test replaces the method that it needs with `jest.spyOn`.
 */
export async function createFakePlatform(): Promise<FakePlatform> {
  const sqlJs = await initSqlJs();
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
