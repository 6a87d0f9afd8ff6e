import dayjs from 'dayjs';
import type { z } from 'zod';

import { calendarDateSchema } from './fields';
import { describeRule } from './validationRules';

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getYear(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4));
}

/** Returns the `YYYY-MM` part of `calendarDate`. */
export function getMonth(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}

export function getLatestAllowedDate(today: string): string {
  return toCalendarDate(dayjs(today).add(1, 'year').toDate());
}

/**
 * The date rule of the editors. Stored records use `calendarDateSchema`,
 * because their validity must not depend on the clock.
 */
export function createEntryDateSchema(
  today: string,
): z.ZodType<string, string> {
  const latestDate = getLatestAllowedDate(today);
  return calendarDateSchema.refine(
    date => date <= latestDate,
    describeRule('dateTooFarAhead'),
  );
}
