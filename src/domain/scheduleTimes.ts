import dayjs from 'dayjs';

import { toCalendarDate } from './calendarDate';
import type { Schedule } from './schedule';

const DEFAULT_START_TIME = '09:00';

/** Returns the `HH:mm` time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date | string): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns the UTC timestamp of the local `HH:mm` `time` on `date`. */
export function toTimestamp(date: string, time: string): string {
  return dayjs(`${date}T${time}`).toISOString();
}

export function addToDate(
  date: string,
  amount: number,
  unit: 'week' | 'month',
): string {
  return toCalendarDate(dayjs(date).add(amount, unit).toDate());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'day');
}

/** Returns `firstDate` and the same weekday of each week up to and including `lastDate`. */
export function listWeeklyDates(firstDate: string, lastDate: string): string[] {
  const weekCount = Math.floor(countDaysBetween(firstDate, lastDate) / 7);
  return Array.from({ length: weekCount + 1 }, (_, weekIndex) =>
    addToDate(firstDate, weekIndex, 'week'),
  );
}

/** Returns 9 AM, or the next full hour once that has passed on the current day. */
export function getDefaultStartTime(date: string, now: string): string {
  if (date !== toCalendarDate(now) || toTimeOfDay(now) < DEFAULT_START_TIME) {
    return DEFAULT_START_TIME;
  }
  const nextHour = dayjs(now).startOf('hour').add(1, 'hour');
  return nextHour.isSame(now, 'day') ? toTimeOfDay(nextHour.toDate()) : '23:59';
}

/** A planned schedule can be recorded from its start onwards. */
export function canRecordSchedule(schedule: Schedule, now: string): boolean {
  return schedule.status === 'planned' && schedule.startsAt <= now;
}
