import { toCalendarDate } from '@/domain/calendarDate';
import type { PracticeFields } from '@/domain/practice';

import type { Connection } from './database';
import type { GameDraftSource } from './gameDraft';
import { findSchedule } from './scheduleRepository';

const DEFAULT_MINUTES = 60;

export type PracticeDraftSource = GameDraftSource;

/** Returns the initial fields of a new practice, prefilled from its schedule if any. */
export async function getPracticeDraft(
  connection: Connection,
  { playerId, today, scheduleId }: PracticeDraftSource,
): Promise<PracticeFields> {
  const schedule = scheduleId
    ? await findSchedule(connection, scheduleId)
    : null;
  return {
    playerId,
    scheduleId: schedule?.id ?? null,
    date: schedule ? toCalendarDate(schedule.startsAt) : today,
    title: schedule?.title ?? '',
    minutes: DEFAULT_MINUTES,
    focus: [],
    swings: null,
    pitches: null,
    notes: null,
  };
}
