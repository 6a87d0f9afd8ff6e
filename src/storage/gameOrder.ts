import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Game } from '@/domain/game';

import { games } from './schema';

export type GameSortKey = Pick<Game, 'date' | 'createdAt' | 'id'>;

/** Orders games oldest first. `createdAt` orders a doubleheader. */
export const GAME_SORT_KEY = sql`${games.date}, ${games.createdAt}, ${games.id}`;

/** Returns the condition on a row's position relative to `game`. */
export function compareGameOrder(
  operator: '<' | '<=' | '>',
  { date, createdAt, id }: GameSortKey,
): SQL {
  return sql`(${GAME_SORT_KEY}) ${sql.raw(
    operator,
  )} (${date}, ${createdAt}, ${id})`;
}

/** Sums `value` over the selected games up to and including the current row. */
export function getRunningSum(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}) over (order by ${GAME_SORT_KEY} rows unbounded preceding), 0)`;
}
