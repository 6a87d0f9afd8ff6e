import { and } from 'drizzle-orm';

import type { Milestone } from '@/domain/milestones';
import { getAvg, type Ratio } from '@/domain/rates';

import type { Connection } from './database';
import { compareGameOrder } from './gameOrder';
import { getGameCondition } from './gameRepository';
import { listMilestones } from './milestoneQueries';
import { findOwner } from './playerScope';
import { findLiveRecord } from './recordReads';
import { games } from './schema';
import { sumValues } from './statsQueries';

export interface GameImpact {
  seasonAvgBefore: Ratio;
  seasonAvgAfter: Ratio;
  milestones: Milestone[];
}

/** Returns what `gameId` changed for its player, or null if it is not live. */
export async function getGameImpact(
  connection: Connection,
  gameId: string,
): Promise<GameImpact | null> {
  const game = await findLiveRecord(connection, 'game', gameId);
  if (!game) {
    return null;
  }
  const playerId = (await findOwner(connection, game))?.id ?? game.playerId;
  const [before = { h: 0, ab: 0 }] = await connection
    .select({ h: sumValues(games.h), ab: sumValues(games.ab) })
    .from(games)
    .where(
      and(
        await getGameCondition(connection, { playerId, season: game.season }),
        compareGameOrder('<', game),
      ),
    );
  const milestones = await listMilestones(connection, { playerId });
  return {
    seasonAvgBefore: getAvg(before),
    seasonAvgAfter: getAvg({
      h: before.h + (game.batting?.h ?? 0),
      ab: before.ab + (game.batting?.ab ?? 0),
    }),
    milestones: milestones
      .filter(milestone => milestone.game.id === gameId)
      .map(({ kind, threshold }) => ({ kind, threshold })),
  };
}
