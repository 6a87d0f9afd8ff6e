import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getModel, getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from '@/domain/settings';

import type { Device } from '../deviceServices';

export function createDevice(): Device {
  return {
    appVersion: getVersion(),
    model: getModel(),
    preferredLanguage: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    openSettings: () => Linking.openSettings(),
    playHapticTick: () => HapticFeedback.trigger('impactLight'),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
