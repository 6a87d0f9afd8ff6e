import { and, eq, max } from 'drizzle-orm';

import type { Connection } from './database';
import { GAME_SORT_KEY } from './gameOrder';
import { GAME_REFERENCE_SELECTION, type GameReference } from './gameReference';
import { type GameFilter, getGameCondition } from './gameRepository';
import { type GameMilestone, listMilestones } from './milestoneQueries';
import { games } from './schema';
import { findLongestStreak, type HittingStreak } from './streakQueries';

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
  const [maxima] = await connection
    .select(
      Object.fromEntries(BEST_KINDS.map(kind => [kind, max(games[kind])])),
    )
    .from(games)
    .where(condition);
  const bests: GameBest[] = [];
  for (const kind of BEST_KINDS) {
    const value = maxima?.[kind];
    if (value) {
      const [game] = await connection
        .select(GAME_REFERENCE_SELECTION)
        .from(games)
        .where(and(condition, eq(games[kind], value)))
        .orderBy(GAME_SORT_KEY)
        .limit(1);
      bests.push({ kind, value, game: game! });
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
