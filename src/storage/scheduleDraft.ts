import { toCalendarDate } from '@/domain/calendarDate';
import type { ScheduleEntry } from '@/domain/scheduleEntry';
import { toTimeOfDay } from '@/domain/scheduleTimes';

import type { Connection } from './database';
import { getLikelyTeamId } from './gameDraft';
import { findSchedule } from './scheduleRepository';

export interface ScheduleDraftSource {
  scheduleId?: string;
  /** The player, the date and the `HH:mm` time of a new schedule. */
  playerId: string;
  date: string;
  time: string;
}

export interface ScheduleDraft {
  entry: ScheduleEntry;
  isCancelled: boolean;
}

/** Returns the editor's initial values, or null if `scheduleId` is deleted. */
export async function getScheduleDraft(
  connection: Connection,
  { scheduleId, playerId, date, time }: ScheduleDraftSource,
): Promise<ScheduleDraft | null> {
  if (scheduleId === undefined) {
    const entry: ScheduleEntry = {
      kind: 'game',
      date,
      time,
      title: null,
      opponent: null,
      venue: null,
      teamId: await getLikelyTeamId(connection, playerId),
      repeatUntil: null,
    };
    return { entry, isCancelled: false };
  }

  const schedule = await findSchedule(connection, scheduleId);
  if (!schedule) {
    return null;
  }
  const entry: ScheduleEntry = {
    kind: schedule.kind,
    date: toCalendarDate(schedule.startsAt),
    time: toTimeOfDay(schedule.startsAt),
    title: schedule.title,
    opponent: schedule.opponent,
    venue: schedule.venue,
    teamId: schedule.teamId,
    repeatUntil: null,
  };
  return { entry, isCancelled: schedule.status === 'cancelled' };
}
