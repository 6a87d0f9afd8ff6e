import type { Practice } from '@/domain/practice';
import type { Schedule } from '@/domain/schedule';

import type { Connection } from './database';
import { findLatestPractice } from './practiceRepository';
import {
  findUnrecordedSchedule,
  listPlannedSchedules,
} from './scheduleRepository';

const UPCOMING_SCHEDULE_COUNT = 3;

/** What Home shows besides the games. */
export interface HomeAgenda {
  upcomingSchedules: Schedule[];
  unrecordedSchedule: Schedule | null;
  latestPractice: Practice | null;
}

export async function getHomeAgenda(
  connection: Connection,
  playerId: string,
  now: string,
): Promise<HomeAgenda> {
  return {
    upcomingSchedules: await listPlannedSchedules(
      connection,
      now,
      UPCOMING_SCHEDULE_COUNT,
    ),
    unrecordedSchedule: await findUnrecordedSchedule(connection, now),
    latestPractice: await findLatestPractice(connection, playerId),
  };
}

export function isAgendaEmpty(agenda: HomeAgenda): boolean {
  return (
    agenda.upcomingSchedules.length === 0 &&
    agenda.unrecordedSchedule === null &&
    agenda.latestPractice === null
  );
}
