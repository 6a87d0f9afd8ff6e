import { and, eq, gt, sql } from 'drizzle-orm';

import type { Connection } from './database';
import { compareGameOrder, getGameSeries } from './gameOrder';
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
  const { dates, hits } = await getGameSeries(
    connection,
    and(await getGameCondition(connection, filter), AFFECTS_STREAK),
    { dates: sql<string>`${games.date}`, hits: sql<number>`${games.h}` },
  );
  let longestLength = 0;
  let endIndex = 0;
  let length = 0;
  hits.forEach((hitCount, index) => {
    length = hitCount > 0 ? length + 1 : 0;
    if (length > longestLength) {
      longestLength = length;
      endIndex = index;
    }
  });
  if (longestLength < MIN_STREAK_LENGTH) {
    return null;
  }
  return {
    gameCount: longestLength,
    startDate: dates[endIndex - longestLength + 1]!,
    endDate: dates[endIndex]!,
  };
}
