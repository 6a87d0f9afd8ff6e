import { desc, isNull } from 'drizzle-orm';

import type { Connection } from './database';
import { practices } from './schema';

/** Suggestions come from this many recent practices, which bounds their cost. */
const SUGGESTION_PRACTICE_COUNT = 200;

/** Returns the distinct titles of recent practices, most recent first. */
export async function listRecentPracticeTitles(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection
    .select({ title: practices.title })
    .from(practices)
    .where(isNull(practices.deletedAt))
    .orderBy(desc(practices.date), desc(practices.createdAt))
    .limit(SUGGESTION_PRACTICE_COUNT);
  return [...new Set(rows.map(row => row.title))];
}
