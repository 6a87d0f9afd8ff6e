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
    themeNotes: {
      classic: 'A paper diary, with tape and handwritten notes.',
      stadium: 'A night game under the lights.',
    },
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
    themeNotes: {
      classic: '테이프와 손글씨로 꾸민 종이 다이어리예요.',
      stadium: '전광판이 빛나는 야간 경기장이에요.',
    },
  },
});
