import { and } from 'drizzle-orm';

import type { Game } from '@/domain/game';
import type { Milestone } from '@/domain/milestones';
import { findDefaultPlayer } from '@/domain/player';
import { getAvg, type Ratio } from '@/domain/rates';

import type { Connection } from './database';
import { compareGameOrder } from './gameOrder';
import { getGameCondition } from './gameRepository';
import { listMilestonesOfGame } from './milestoneQueries';
import { findLiveRecord, listLiveRecords } from './recordReads';
import { games } from './schema';
import { sumValues } from './statsQueries';

export interface GameImpact {
  seasonAvgBefore: Ratio;
  seasonAvgAfter: Ratio;
  milestones: Milestone[];
}

/** A game whose player is deleted or missing belongs to the default player. */
async function getOwnerId(connection: Connection, game: Game): Promise<string> {
  const players = await listLiveRecords(connection, 'player');
  const owner =
    players.find(({ id }) => id === game.playerId) ??
    findDefaultPlayer(players);
  return owner?.id ?? game.playerId;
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
  const playerId = await getOwnerId(connection, game);
  const [before = { h: 0, ab: 0 }] = await connection
    .select({ h: sumValues(games.h), ab: sumValues(games.ab) })
    .from(games)
    .where(
      and(
        await getGameCondition(connection, { playerId, season: game.season }),
        compareGameOrder('<', game),
      ),
    );
  return {
    seasonAvgBefore: getAvg(before),
    seasonAvgAfter: getAvg({
      h: before.h + (game.batting?.h ?? 0),
      ab: before.ab + (game.batting?.ab ?? 0),
    }),
    milestones: await listMilestonesOfGame(connection, playerId, game),
  };
}
