import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Schedule } from '@/domain/schedule';
import {
  describeDayTimeAndVenue,
  getScheduleTitle,
} from '@/i18n/describeSchedule';
import type { Formatters } from '@/i18n/formatters';
import type { LocalNotification } from '@/platform/notificationService';
import type { Connection } from '@/storage/database';
import { listPlannedSchedules } from '@/storage/scheduleRepository';

/** iOS keeps no more pending notifications than this. */
const MAX_REMINDER_COUNT = 64;

/** The time from a schedule's start to the reminder that asks for its record. */
export const FOLLOW_UP_DELAY_HOURS = 3;

export interface ReminderOptions {
  now: string;
  leadMinutes: number;
  t: TFunction;
  formatters: Formatters;
}

function buildReminders(
  schedule: Schedule,
  { leadMinutes, t, formatters }: ReminderOptions,
): LocalNotification[] {
  const title = getScheduleTitle(schedule, t);
  const start = dayjs(schedule.startsAt);
  return [
    {
      id: `${schedule.id}:lead`,
      title,
      body: describeDayTimeAndVenue(schedule, formatters),
      triggerAt: start.subtract(leadMinutes, 'minute').valueOf(),
      data: { scheduleId: schedule.id, type: 'lead' },
    },
    {
      id: `${schedule.id}:followUp`,
      title: t('reminders.followUpTitle'),
      body: t('reminders.followUpBody', { title }),
      triggerAt: start.add(FOLLOW_UP_DELAY_HOURS, 'hour').valueOf(),
      data: { scheduleId: schedule.id, type: 'followUp' },
    },
  ];
}

/** Returns the earliest reminders after `options.now`, in order of delivery. */
export async function listReminders(
  connection: Connection,
  options: ReminderOptions,
): Promise<LocalNotification[]> {
  const now = dayjs(options.now);
  const schedules = await listPlannedSchedules(
    connection,
    now.subtract(FOLLOW_UP_DELAY_HOURS, 'hour').toISOString(),
    MAX_REMINDER_COUNT,
  );
  return schedules
    .flatMap(schedule => buildReminders(schedule, options))
    .filter(reminder => reminder.triggerAt > now.valueOf())
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
