import { and, asc, isNull, type SQL } from 'drizzle-orm';

import type { RecordsByType } from '@/domain/records';

import type { ActivityType } from './activityRepository';
import type { Connection } from './database';
import { getPlayerCondition } from './playerScope';
import { listRecords } from './recordReads';
import { isOneOf, RECORD_TABLES } from './recordTables';
import { games } from './schema';

/** The fields by which an imported row is recognized as a stored game. */
export type GameSummary = Pick<
  typeof games.$inferSelect,
  'date' | 'opponent' | 'teamScore' | 'oppScore' | 'pa' | 'ab' | 'h' | 'outs'
>;

export type StoredGameSummary = GameSummary & { id: string };

async function getActivityCondition(
  connection: Connection,
  type: ActivityType,
  playerId: string,
): Promise<SQL | undefined> {
  const table = RECORD_TABLES[type];
  return and(
    isNull(table.deletedAt),
    await getPlayerCondition(connection, table.playerId, playerId),
  );
}

function getOldestFirstOrder(type: ActivityType): SQL[] {
  const { date, createdAt, id } = RECORD_TABLES[type];
  return [asc(date), asc(createdAt), asc(id)];
}

export async function listGameSummaries(
  connection: Connection,
  playerId: string,
): Promise<StoredGameSummary[]> {
  const { id, date, opponent, teamScore, oppScore, pa, ab, h, outs } = games;
  return connection
    .select({ id, date, opponent, teamScore, oppScore, pa, ab, h, outs })
    .from(games)
    .where(await getActivityCondition(connection, 'game', playerId));
}

export async function countActivities(
  connection: Connection,
  type: ActivityType,
  playerId: string,
): Promise<number> {
  const condition = await getActivityCondition(connection, type, playerId);
  return connection.$count(RECORD_TABLES[type], condition);
}

/** Oldest first. */
export async function listActivityIds(
  connection: Connection,
  type: ActivityType,
  playerId: string,
): Promise<string[]> {
  const table = RECORD_TABLES[type];
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(await getActivityCondition(connection, type, playerId))
    .orderBy(...getOldestFirstOrder(type))
    .values();
  return rows.map(([id]) => id as string);
}

/** Oldest first. */
export function listActivitiesById<Type extends ActivityType>(
  connection: Connection,
  type: Type,
  ids: readonly string[],
): Promise<RecordsByType[Type][]> {
  return listRecords(connection, type, {
    where: isOneOf(RECORD_TABLES[type].id, ids),
    orderBy: getOldestFirstOrder(type),
  });
}
