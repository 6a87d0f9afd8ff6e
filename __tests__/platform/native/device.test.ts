import { findBestLanguageTag } from 'react-native-localize';

import { createDevice } from '@/platform/native/device';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('prefers the supported language that the system matches', () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag: 'ko', isRTL: false });

  expect(createDevice().preferredLanguage).toBe('ko');
});

test('prefers English when the system matches no supported language', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(createDevice().preferredLanguage).toBe('en');
});
