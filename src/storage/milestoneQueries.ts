import { and, sql } from 'drizzle-orm';

import { findMilestones, type Milestone } from '@/domain/milestones';

import type { Connection } from './database';
import { getGameSeries } from './gameOrder';
import { GAME_REFERENCE_SELECTION, type GameReference } from './gameReference';
import { type GameFilter, getGameCondition } from './gameRepository';
import { isOneOf } from './recordTables';
import { games } from './schema';

/** What one game adds to each career count. */
const INCREMENT_SELECTION = {
  games: sql<number>`1`,
  hits: sql<number>`coalesce(${games.h}, 0)`,
  homeRuns: sql<number>`coalesce(${games.hr}, 0)`,
  wins: sql<number>`${games.decision} is 'W'`,
  strikeouts: sql<number>`coalesce(${games.pitchingSo}, 0)`,
};

export interface GameMilestone extends Milestone {
  game: GameReference;
}

/**
 * Returns the milestones reached in the games matching `filter`, newest first.
 * The counts always run over the player's whole career.
 */
export async function listMilestones(
  connection: Connection,
  filter: GameFilter,
): Promise<GameMilestone[]> {
  const { gameIds, ...increments } = await getGameSeries(
    connection,
    await getGameCondition(connection, { playerId: filter.playerId }),
    { gameIds: sql<string>`${games.id}`, ...INCREMENT_SELECTION },
  );
  const milestones = findMilestones(increments);
  const milestoneGameIds = milestones.map(
    ({ gameIndex }) => gameIds[gameIndex]!,
  );
  const matchingGames = await connection
    .select(GAME_REFERENCE_SELECTION)
    .from(games)
    .where(
      and(
        isOneOf(games.id, milestoneGameIds),
        await getGameCondition(connection, filter),
      ),
    );
  return milestones.flatMap(({ kind, threshold, gameIndex }) => {
    const game = matchingGames.find(({ id }) => id === gameIds[gameIndex]);
    return game ? [{ kind, threshold, game }] : [];
  });
}
