import { and, desc, gt, sql } from 'drizzle-orm';

import type { Connection } from './database';
import { GAME_SORT_KEY } from './gameOrder';
import { type GameFilter, getGameCondition } from './gameRepository';
import { type GameMilestone, listMilestones } from './milestoneQueries';
import { games } from './schema';
import { findLongestStreak, type HittingStreak } from './streakQueries';
import { GAME_REFERENCE_SELECTION, type GameReference } from './trendQueries';

/** The columns of `games` that have a single-game best, in display order. */
const BEST_KINDS = ['h', 'hr', 'rbi', 'r', 'sb', 'pitchingSo', 'outs'] as const;

export interface GameBest {
  kind: (typeof BEST_KINDS)[number];
  value: number;
  game: GameReference;
}

export interface Achievements {
  longestStreak: HittingStreak | null;
  bests: GameBest[];
  milestones: GameMilestone[];
}

/** Returns the highest nonzero value of each kind, with the first game to reach it. */
async function listGameBests(
  connection: Connection,
  filter: GameFilter,
): Promise<GameBest[]> {
  const condition = await getGameCondition(connection, filter);
  const bests: GameBest[] = [];
  for (const kind of BEST_KINDS) {
    const column = games[kind];
    const [best] = await connection
      .select({ value: sql<number>`${column}`, game: GAME_REFERENCE_SELECTION })
      .from(games)
      .where(and(condition, gt(column, 0)))
      .orderBy(desc(column), GAME_SORT_KEY)
      .limit(1);
    if (best) {
      bests.push({ kind, ...best });
    }
  }
  return bests;
}

export async function getAchievements(
  connection: Connection,
  filter: GameFilter,
): Promise<Achievements> {
  return {
    longestStreak: await findLongestStreak(connection, filter),
    bests: await listGameBests(connection, filter),
    milestones: await listMilestones(connection, filter),
  };
}
