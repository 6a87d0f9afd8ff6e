import type { Game } from '@/domain/game';
import type { Player } from '@/domain/player';
import type { Team } from '@/domain/team';
import type { Totals } from '@/domain/totals';

import type { Connection } from './database';
import { findLatestGame, type GameFilter } from './gameRepository';
import { findOwner } from './playerScope';
import { findLiveRecord } from './recordReads';
import { getStats } from './statsQueries';
import { listTeams } from './teamRepository';

// Each card is read in one query, so that no image is captured half loaded.

export interface GameCardContent {
  game: Game;
  player: Player;
  team: Team | undefined;
}

export interface TotalsCardContent {
  player: Player;
  /** The team of the filter, or else the team of the player's latest game. */
  team: Team | undefined;
  totals: Totals;
  /** The seasons that have a matching game. */
  seasons: number[];
}

async function findTeam(
  connection: Connection,
  teamId: string | null | undefined,
): Promise<Team | undefined> {
  return (await listTeams(connection)).find(({ id }) => id === teamId);
}

/** Returns null when the game is deleted or missing. */
export async function getGameCardContent(
  connection: Connection,
  gameId: string,
): Promise<GameCardContent | null> {
  const game = await findLiveRecord(connection, 'game', gameId);
  const player = game && (await findOwner(connection, game));
  return game && player
    ? { game, player, team: await findTeam(connection, game.teamId) }
    : null;
}

/** Returns null when the player is deleted or missing. */
export async function getTotalsCardContent(
  connection: Connection,
  filter: GameFilter,
): Promise<TotalsCardContent | null> {
  const player = await findLiveRecord(connection, 'player', filter.playerId);
  if (!player) {
    return null;
  }
  const teamId =
    filter.teamId ?? (await findLatestGame(connection, player.id))?.teamId;
  const { totals, seasons } = await getStats(connection, filter);
  return {
    player,
    team: await findTeam(connection, teamId),
    totals,
    seasons: seasons.map(({ season }) => season),
  };
}
