import { defineMessages } from '../defineMessages';

export const more = defineMessages({
  en: {
    language: 'Language',
    theme: 'Theme',
    languages: {
      ko: '한국어',
      en: 'English',
    },
    themes: {
      classic: 'Classic',
      stadium: 'Stadium',
    },
    languageNote: 'Dates and numbers follow the language you choose.',
    themeNote:
      'Classic is a paper diary. Stadium is a night game under the lights.',
  },
  ko: {
    language: '언어',
    theme: '테마',
    languages: {
      ko: '한국어',
      en: 'English',
    },
    themes: {
      classic: '클래식',
      stadium: '스타디움',
    },
    languageNote: '날짜와 숫자도 선택한 언어에 맞춰 표시돼요.',
    themeNote: '클래식은 종이 다이어리, 스타디움은 조명 아래 야간 경기예요.',
  },
});
