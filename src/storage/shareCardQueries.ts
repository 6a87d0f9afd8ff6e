import type { Game } from '@/domain/game';
import type { Player } from '@/domain/player';
import type { Team } from '@/domain/team';
import type { Totals } from '@/domain/totals';

import type { Connection } from './database';
import type { GameFilter } from './gameRepository';
import { findOwner } from './playerScope';
import { listPlayers } from './playerRepository';
import { findLiveRecord } from './recordReads';
import { getStats } from './statsQueries';
import { findLatestTeam, findPlayerTeam, listTeams } from './teamRepository';

// Each card is read in one query, so that no image is captured half loaded.

export interface GameCardContent {
  game: Game;
  player: Player;
  team: Team | undefined;
}

export interface TotalsCardContent {
  player: Player;
  team: Team | undefined;
  totals: Totals;
  /** The seasons that have a matching game. */
  seasons: number[];
}

/** Returns null when the game is deleted or missing. */
export async function getGameCardContent(
  connection: Connection,
  gameId: string,
): Promise<GameCardContent | null> {
  const game = await findLiveRecord(connection, 'game', gameId);
  const player = game && (await findOwner(connection, game));
  if (!game || !player) {
    return null;
  }
  const teams = await listTeams(connection);
  return { game, player, team: teams.find(({ id }) => id === game.teamId) };
}

async function getTotalsCardContent(
  connection: Connection,
  filter: GameFilter,
  team: Team | undefined,
): Promise<TotalsCardContent | null> {
  const players = await listPlayers(connection);
  const player = players.find(({ id }) => id === filter.playerId);
  if (!player) {
    return null;
  }
  const { totals, seasons } = await getStats(connection, filter);
  return { player, team, totals, seasons: seasons.map(({ season }) => season) };
}

/** Has the team of the latest matching game. Null when the player is deleted or missing. */
export async function getStatsCardContent(
  connection: Connection,
  filter: GameFilter,
): Promise<TotalsCardContent | null> {
  const teams = await listTeams(connection);
  const team = await findLatestTeam(connection, filter, teams);
  return getTotalsCardContent(connection, filter, team);
}

/** Has the career and the current team. Null when the player is deleted or missing. */
export async function getPlayerCardContent(
  connection: Connection,
  playerId: string,
): Promise<TotalsCardContent | null> {
  const team = await findPlayerTeam(connection, playerId);
  return getTotalsCardContent(connection, { playerId }, team);
}
