import { and, asc, count, desc, eq, gt, sql } from 'drizzle-orm';

import type { Connection } from './database';
import { compareGameOrder, getRunningSum } from './gameOrder';
import {
  type GameFilter,
  getGameCondition,
  NEWEST_GAME_FIRST,
} from './gameRepository';
import { games } from './schema';

/** One game with a hit is not shown as a streak. */
export const MIN_STREAK_LENGTH = 2;

/** A game with no at-bat and no sacrifice fly neither extends nor ends a streak. */
const AFFECTS_STREAK = sql`${games.ab} + ${games.sf} > 0`;

export interface HittingStreak {
  gameCount: number;
  startDate: string;
  endDate: string;
}

/** Counts the games with a hit since the last game that ended a streak. */
export async function getCurrentStreakLength(
  connection: Connection,
  filter: GameFilter,
): Promise<number> {
  const condition = await getGameCondition(connection, filter);
  const [lastHitlessGame] = await connection
    .select({ date: games.date, createdAt: games.createdAt, id: games.id })
    .from(games)
    .where(and(condition, AFFECTS_STREAK, eq(games.h, 0)))
    .orderBy(...NEWEST_GAME_FIRST)
    .limit(1);
  return connection.$count(
    games,
    and(
      condition,
      gt(games.h, 0),
      lastHitlessGame && compareGameOrder('>', lastHitlessGame),
    ),
  );
}

/** Returns the earliest of the longest streaks of `MIN_STREAK_LENGTH` or more. */
export async function findLongestStreak(
  connection: Connection,
  filter: GameFilter,
): Promise<HittingStreak | null> {
  // The games of one streak have the same number of hitless games before them.
  const numberedGames = connection
    .select({
      date: games.date,
      h: games.h,
      hitlessCount: getRunningSum(eq(games.h, 0)).as('hitlessCount'),
    })
    .from(games)
    .where(and(await getGameCondition(connection, filter), AFFECTS_STREAK))
    .as('numberedGames');
  const [streak] = await connection
    .select({
      gameCount: count(),
      startDate: sql<string>`min(${numberedGames.date})`,
      endDate: sql<string>`max(${numberedGames.date})`,
    })
    .from(numberedGames)
    .where(gt(numberedGames.h, 0))
    .groupBy(sql`${numberedGames.hitlessCount}`)
    .orderBy(desc(count()), asc(numberedGames.hitlessCount))
    .limit(1);
  return streak && streak.gameCount >= MIN_STREAK_LENGTH ? streak : null;
}
