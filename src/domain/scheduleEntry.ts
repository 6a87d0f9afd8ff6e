import { z } from 'zod';

import { createEntryDateSchema, getLatestAllowedDate } from './calendarDate';
import { createOptionalTextSchema } from './fields';
import { MAX_OPPONENT_LENGTH } from './game';
import { MAX_PRACTICE_TITLE_LENGTH } from './practice';
import { type ScheduleFields, scheduleFieldsSchema } from './schedule';
import { addToDate, listWeeklyDates, toTimestamp } from './scheduleTimes';
import { describeRule } from './validationRules';

/** A schedule as the player enters it, in local time. */
export interface ScheduleEntry
  extends Omit<ScheduleFields, 'startsAt' | 'cancelled'> {
  date: string;
  /** `HH:mm`. */
  time: string;
  /** The last date of a weekly repeat, or null for a single schedule. */
  repeatUntil: string | null;
}

/** A repeat lasts from one week to one year. */
export function isRepeatInRange({
  date,
  repeatUntil,
}: Pick<ScheduleEntry, 'date' | 'repeatUntil'>): boolean {
  return (
    repeatUntil === null ||
    (repeatUntil >= addToDate(date, 1, 'week') &&
      repeatUntil <= getLatestAllowedDate(date))
  );
}

/** The opponent and the title have the limits of the record that they prefill. */
export function createScheduleEntrySchema(
  today: string,
): z.ZodType<ScheduleEntry, ScheduleEntry> {
  return scheduleFieldsSchema
    .pick({ kind: true, venue: true, teamId: true })
    .extend({
      date: createEntryDateSchema(today),
      time: z.iso.time(),
      opponent: createOptionalTextSchema(MAX_OPPONENT_LENGTH),
      title: createOptionalTextSchema(MAX_PRACTICE_TITLE_LENGTH),
      repeatUntil: createEntryDateSchema(today).nullable(),
    })
    .refine(isRepeatInRange, describeRule('repeatOutOfRange', 'repeatUntil'));
}

/** Returns one schedule per occurrence of `entry`, each at the same local time. */
export function expandScheduleEntry({
  date,
  time,
  repeatUntil,
  ...fields
}: ScheduleEntry): ScheduleFields[] {
  return listWeeklyDates(date, repeatUntil ?? date).map(occurrenceDate => ({
    ...fields,
    teamId: fields.kind === 'game' ? fields.teamId : null,
    startsAt: toTimestamp(occurrenceDate, time),
    cancelled: false,
  }));
}
