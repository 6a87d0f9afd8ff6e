// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/settings';

import * as messagesByArea from './messages';

type MessagesByArea = typeof messagesByArea;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Area in keyof MessagesByArea]: MessagesByArea[Area]['en'];
      };
    };
  }
}

function getTranslation(language: Language): object {
  return Object.fromEntries(
    Object.entries(messagesByArea).map(([area, messages]) => [
      area,
      messages[language],
    ]),
  );
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: {
      en: { translation: getTranslation('en') },
      ko: { translation: getTranslation('ko') },
    },
    // The output is React Native text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
