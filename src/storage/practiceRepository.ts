import { desc, isNull } from 'drizzle-orm';

import type { Practice } from '@/domain/practice';

import { getPracticeCondition } from './activityQueries';
import type { Connection } from './database';
import { listLiveRecords } from './recordReads';
import { practices } from './schema';

/** Suggestions come from this many recent practices, which bounds their cost. */
const SUGGESTION_PRACTICE_COUNT = 200;

const NEWEST_PRACTICE_FIRST = [desc(practices.date), desc(practices.createdAt)];

export async function findLatestPractice(
  connection: Connection,
  playerId: string,
): Promise<Practice | null> {
  const [practice] = await listLiveRecords(connection, 'practice', {
    where: await getPracticeCondition(connection, { playerId }),
    orderBy: NEWEST_PRACTICE_FIRST,
    limit: 1,
  });
  return practice ?? null;
}

/** Returns the distinct titles of recent practices, most recent first. */
export async function listRecentPracticeTitles(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection
    .select({ title: practices.title })
    .from(practices)
    .where(isNull(practices.deletedAt))
    .orderBy(...NEWEST_PRACTICE_FIRST)
    .limit(SUGGESTION_PRACTICE_COUNT);
  return [...new Set(rows.map(row => row.title))];
}
