import axios from 'axios';

import type { PlatformServices } from '@/platform/PlatformServices';

import { version } from '../../package.json';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { createBrowserAppleSignIn } from './services/browserAppleSignIn';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import {
  BrowserPhotoPicker,
  browserDocumentPicker,
} from './services/browserPickers';
import {
  BrowserShareSheet,
  browserViewCapture,
} from './services/browserSharing';
import { BrowserSqlDriver } from './services/BrowserSqlDriver';
import {
  browserFileStorage,
  createBrowserKeyValueStorage,
} from './services/browserStorage';

export interface BrowserPlatform extends PlatformServices {
  network: FakeNetwork;
  billing: FakeBilling;
  sqlDriver: BrowserSqlDriver;
  photoPicker: BrowserPhotoPicker;
  shareSheet: BrowserShareSheet;
  notifications: FakeNotificationService;
}

const API_BASE_URL: string =
  import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3000';

export function createBrowserPlatform(): BrowserPlatform {
  const network = new FakeNetwork();
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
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
    network,
    api: {
      baseUrl: API_BASE_URL,
      adapter: network.wrapAdapter(axios.getAdapter('xhr')),
    },
    appleSignIn: createBrowserAppleSignIn(API_BASE_URL),
    billing: new FakeBilling(),
    sqlDriver: new BrowserSqlDriver(),
    keyValueStorage: createBrowserKeyValueStorage('keyValue'),
    secureStorage: createBrowserKeyValueStorage('secure'),
    files: browserFileStorage,
    photoPicker: new BrowserPhotoPicker(),
    documentPicker: browserDocumentPicker,
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    shareSheet: new BrowserShareSheet(),
    viewCapture: browserViewCapture,
    notifications: new FakeNotificationService(),
  };
}
