import type { PlatformServices } from '@/platform/PlatformServices';

import { version } from '../../package.json';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import {
  BrowserPhotoPicker,
  browserDocumentPicker,
} from './services/browserPickers';
import {
  browserShareSheet,
  browserViewCapture,
} from './services/browserSharing';
import { BrowserSqlDriver } from './services/BrowserSqlDriver';
import {
  browserFileStorage,
  createBrowserKeyValueStorage,
} from './services/browserStorage';

export interface BrowserPlatform extends PlatformServices {
  sqlDriver: BrowserSqlDriver;
  photoPicker: BrowserPhotoPicker;
  notifications: FakeNotificationService;
}

export function createBrowserPlatform(): BrowserPlatform {
  return {
    clock: { getTime: () => Date.now() },
    lifecycle: {
      subscribeToForeground(listener) {
        window.addEventListener('focus', listener);
        return () => window.removeEventListener('focus', listener);
      },
    },
    device: {
      appVersion: version,
      model: 'Browser preview',
      preferredLanguage: navigator.language.startsWith('ko') ? 'ko' : 'en',
      openSettings: async () => console.info('The phone would open Settings.'),
      playHapticTick: () => {},
      hideSplashScreen: async () => {},
    },
    sqlDriver: new BrowserSqlDriver(),
    keyValueStorage: createBrowserKeyValueStorage('keyValue'),
    secureStorage: createBrowserKeyValueStorage('secure'),
    files: browserFileStorage,
    photoPicker: new BrowserPhotoPicker(),
    documentPicker: browserDocumentPicker,
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    shareSheet: browserShareSheet,
    viewCapture: browserViewCapture,
    notifications: new FakeNotificationService(),
  };
}
