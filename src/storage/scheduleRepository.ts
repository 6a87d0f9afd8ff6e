import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  type SQL,
  sql,
} from 'drizzle-orm';

import { toCalendarDate } from '@/domain/calendarDate';
import { resolveSchedule, type Schedule } from '@/domain/schedule';
import { addToDate, toTimestamp } from '@/domain/scheduleTimes';

import type { Connection } from './database';
import { listLiveRecords, type RecordQuery } from './recordReads';
import { isOneOf } from './recordTables';
import { games, practices, schedules } from './schema';

/** The search for an unrecorded schedule covers this many, which bounds its cost. */
const RECENT_SCHEDULE_COUNT = 50;

/** Returns, by schedule id, the id of the earliest live record linked to it. */
async function getLinkedRecordIds(
  connection: Connection,
  scheduleIds: string[],
): Promise<Map<string | null, string>> {
  const links = [];
  for (const table of [games, practices]) {
    links.push(
      await connection
        .select({
          id: table.id,
          scheduleId: table.scheduleId,
          createdAt: table.createdAt,
        })
        .from(table)
        .where(
          and(
            isNull(table.deletedAt),
            isNotNull(table.scheduleId),
            isOneOf(table.scheduleId, scheduleIds),
          ),
        ),
    );
  }
  // Newest first: a later Map entry overwrites an earlier one.
  const sortedLinks = links
    .flat()
    .sort((left, right) =>
      left.createdAt + left.id < right.createdAt + right.id ? 1 : -1,
    );
  return new Map(sortedLinks.map(link => [link.scheduleId, link.id]));
}

/** Returns live schedules with their status, by default in order of start. */
export async function listSchedules(
  connection: Connection,
  query: RecordQuery = {},
): Promise<Schedule[]> {
  const storedSchedules = await listLiveRecords(connection, 'schedule', {
    orderBy: [asc(schedules.startsAt), asc(schedules.createdAt)],
    ...query,
  });
  const recordIds = await getLinkedRecordIds(
    connection,
    storedSchedules.map(schedule => schedule.id),
  );
  return storedSchedules.map(schedule =>
    resolveSchedule(schedule, recordIds.get(schedule.id) ?? null),
  );
}

export async function findSchedule(
  connection: Connection,
  scheduleId: string,
): Promise<Schedule | null> {
  const where = eq(schedules.id, scheduleId);
  const [schedule] = await listSchedules(connection, { where });
  return schedule ?? null;
}

/** Returns the schedules that start in the local `YYYY-MM` `month`. */
export function listMonthSchedules(
  connection: Connection,
  month: string,
): Promise<Schedule[]> {
  const firstDate = `${month}-01`;
  const nextFirstDate = addToDate(firstDate, 1, 'month');
  return listSchedules(connection, {
    where: and(
      gte(schedules.startsAt, toTimestamp(firstDate, '00:00')),
      lt(schedules.startsAt, toTimestamp(nextFirstDate, '00:00')),
    ),
  });
}

function hasNoLinkedRecord(table: typeof games | typeof practices): SQL {
  return sql`not exists (
    select 1 from ${table}
    where ${table.scheduleId} = ${schedules.id} and ${table.deletedAt} is null)`;
}

const isPlanned = and(
  eq(schedules.cancelled, false),
  hasNoLinkedRecord(games),
  hasNoLinkedRecord(practices),
);

/** Returns the first `limit` planned schedules that start after `timestamp`. */
export function listPlannedSchedules(
  connection: Connection,
  timestamp: string,
  limit: number,
): Promise<Schedule[]> {
  const where = and(gt(schedules.startsAt, timestamp), isPlanned);
  return listSchedules(connection, { where, limit });
}

/**
 * Returns the first started and still planned schedule of the latest day that
 * has one. Games of one day are ordered by `createdAt`, so the first game of a
 * doubleheader must be recorded first.
 */
export async function findUnrecordedSchedule(
  connection: Connection,
  now: string,
): Promise<Schedule | null> {
  const earliestRecentStart = sql`(
    select min(startsAt) from (
      select startsAt from ${schedules}
      where deletedAt is null and startsAt <= ${now}
      order by startsAt desc limit ${RECENT_SCHEDULE_COUNT}))`;
  const [latestSchedule] = await listSchedules(connection, {
    where: and(
      between(schedules.startsAt, earliestRecentStart, now),
      isPlanned,
    ),
    orderBy: [desc(schedules.startsAt)],
    limit: 1,
  });
  if (!latestSchedule) {
    return null;
  }
  const dayStart = toTimestamp(
    toCalendarDate(latestSchedule.startsAt),
    '00:00',
  );
  const [firstSchedule] = await listSchedules(connection, {
    where: and(gte(schedules.startsAt, dayStart), isPlanned),
    limit: 1,
  });
  return firstSchedule ?? null;
}
