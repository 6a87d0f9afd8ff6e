import { gt, isNull } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@/domain/records';

import type { Connection } from './database';
import { countLiveRecords, listLiveRecords } from './recordReads';
import { RECORD_TABLES } from './recordTables';

export type RecordCounts = Record<RecordType, number>;

/** Players and teams are profile data, which a user does not count as records. */
const LOGGED_RECORD_TYPES = ['game', 'practice', 'schedule'] as const;

export async function countRecordsByType(
  connection: Connection,
): Promise<RecordCounts> {
  const counts = { player: 0, team: 0, schedule: 0, game: 0, practice: 0 };
  for (const type of RECORD_TYPES) {
    counts[type] = await countLiveRecords(connection, type);
  }
  return counts;
}

export function sumRecordCounts(counts: RecordCounts): number {
  return RECORD_TYPES.reduce((sum, type) => sum + counts[type], 0);
}

/** Counts the games, practices and schedules edited after `timestamp`; all if it is null. */
export async function countRecordsChangedSince(
  connection: Connection,
  timestamp: string | null,
): Promise<number> {
  let count = 0;
  for (const type of LOGGED_RECORD_TYPES) {
    const isNewer = gt(RECORD_TABLES[type].updatedAt, timestamp ?? '');
    count += await countLiveRecords(connection, type, isNewer);
  }
  return count;
}

/** Returns the distinct `photoUri` values of the live players. */
export async function listPhotoUris(connection: Connection): Promise<string[]> {
  const players = await listLiveRecords(connection, 'player');
  return [...new Set(players.flatMap(player => player.photoUri ?? []))];
}

export async function listLiveIds(
  connection: Connection,
  type: RecordType,
): Promise<string[]> {
  const table = RECORD_TABLES[type];
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(isNull(table.deletedAt))
    .values();
  return rows.map(([id]) => id as string);
}
