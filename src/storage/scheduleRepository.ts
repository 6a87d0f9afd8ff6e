import { and, asc, eq, isNotNull, isNull } from 'drizzle-orm';

import { resolveSchedule, type Schedule } from '@/domain/schedule';

import type { Connection } from './database';
import { listLiveRecords, type RecordQuery } from './recordReads';
import { isOneOf } from './recordTables';
import { games, practices, schedules } from './schema';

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
