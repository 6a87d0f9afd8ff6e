import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import releaseConfigJson from '../../../release.config.json';
import type { PlatformServices } from '../PlatformServices';
import { releaseConfigSchema } from '../releaseConfig';
import { createAppleSignIn } from './appleSignIn';
import { nativeAppLifecycle } from './appLifecycle';
import { createBilling } from './billing';
import { createDateTimePicker } from './dateTimePicker';
import { createDevice } from './device';
import { documentPicker } from './documentPicker';
import { createFileStorage } from './fileStorage';
import { createNetwork } from './network';
import { createNotificationService } from './notifications';
import { photoPicker } from './photoPicker';
import { createSecureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createSqlDriver } from './sqlDriver';
import { viewCapture } from './viewCapture';

/** Call once, while the bundle loads: it registers the background notification handler. */
export function createNativePlatformServices(): PlatformServices {
  const releaseConfig = releaseConfigSchema.parse(releaseConfigJson);
  const keyValueStorage = createAsyncStorage('settings');

  return {
    clock: { getTime: () => Date.now() },
    lifecycle: nativeAppLifecycle,
    device: createDevice(),
    network: createNetwork(),
    api: { baseUrl: releaseConfig.apiBaseUrl },
    appleSignIn: createAppleSignIn(releaseConfig),
    billing: createBilling(releaseConfig.subscriptionProductId),
    sqlDriver: createSqlDriver(),
    keyValueStorage,
    secureStorage: createSecureStorage(keyValueStorage),
    files: createFileStorage(),
    photoPicker,
    documentPicker,
    dateTimePicker: createDateTimePicker(),
    shareSheet,
    viewCapture,
    notifications: createNotificationService(),
  };
}
