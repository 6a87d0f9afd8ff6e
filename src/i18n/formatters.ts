import 'dayjs/locale/ko';

import dayjs from 'dayjs';

import type { Language } from '@/domain/settings';

const DATE_PATTERNS = {
  full: { en: 'ddd, MMM D, YYYY', ko: 'YYYY년 M월 D일 (ddd)' },
  date: { en: 'MMM D, YYYY', ko: 'YYYY년 M월 D일' },
  longDay: { en: 'dddd, MMMM D', ko: 'M월 D일 dddd' },
  shortDay: { en: 'ddd, MMM D', ko: 'M월 D일 (ddd)' },
  monthDay: { en: 'MMM D', ko: 'M월 D일' },
  yearMonth: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  month: { en: 'MMMM', ko: 'M월' },
  shortMonth: { en: 'MMM', ko: 'M월' },
  weekday: { en: 'ddd', ko: 'ddd' },
  dayOfMonth: { en: 'D', ko: 'D' },
  time: { en: 'h:mm A', ko: 'A h:mm' },
  dateTime: { en: 'MMM D, YYYY, h:mm A', ko: 'YYYY년 M월 D일 A h:mm' },
} satisfies Record<string, Record<Language, string>>;
export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  /** A `YYYY-MM-DD` value keeps its day; an instant is shown in local time. */
  formatDate(value: string | number | Date, style: DateStyle): string;
  formatNumber(value: number): string;
}

function createFormatters(language: Language): Formatters {
  const numberFormat = new Intl.NumberFormat(language);
  return {
    formatDate: (value, style) =>
      dayjs(value).locale(language).format(DATE_PATTERNS[style][language]),
    formatNumber: value => numberFormat.format(value),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  ko: createFormatters('ko'),
};
