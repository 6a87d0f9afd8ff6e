import { and, type SQL, sql } from 'drizzle-orm';

import type { Connection } from './database';
import { GAME_SORT_KEY } from './gameOrder';
import { isOneOf } from './recordTables';
import { games } from './schema';

/** By game id, its position within its day, from 1. The only game of a day has no entry. */
export type GameNumbers = Record<string, number>;

/** Numbers the games that match `condition` on each of `dates`. */
export async function getGameNumbers(
  connection: Connection,
  condition: SQL | undefined,
  dates: string[],
): Promise<GameNumbers> {
  const rows = await connection.values<[string, number]>(sql`
    select id, gameNumber from (
      select id,
        row_number() over (partition by date order by ${GAME_SORT_KEY}) as gameNumber,
        count(*) over (partition by date) as gameCount
      from ${games} where ${and(condition, isOneOf(games.date, dates))})
    where gameCount > 1`);
  return Object.fromEntries(rows);
}
