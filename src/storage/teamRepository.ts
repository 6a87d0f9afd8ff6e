import { and, asc } from 'drizzle-orm';

import { findDefaultPlayer } from '@/domain/player';
import type { Team } from '@/domain/team';

import type { Connection } from './database';
import {
  type GameFilter,
  getGameCondition,
  NEWEST_GAME_FIRST,
} from './gameRepository';
import { listLiveRecords } from './recordReads';
import { isOneOf } from './recordTables';
import { games, teams } from './schema';

/** Returns the live teams, archived ones last, each group by `createdAt` and then by name. */
export function listTeams(connection: Connection): Promise<Team[]> {
  return listLiveRecords(connection, 'team', {
    orderBy: [
      asc(teams.archived),
      asc(teams.createdAt),
      asc(teams.name),
      asc(teams.id),
    ],
  });
}

/** Returns the one of `candidates` that has the latest game matching `filter`. */
export async function findLatestTeam(
  connection: Connection,
  filter: GameFilter,
  candidates: readonly Team[],
): Promise<Team | undefined> {
  if (candidates.length === 0) {
    return undefined;
  }
  const candidateIds = candidates.map(({ id }) => id);
  const [game] = await connection
    .select({ teamId: games.teamId })
    .from(games)
    .where(
      and(
        await getGameCondition(connection, filter),
        isOneOf(games.teamId, candidateIds),
      ),
    )
    .orderBy(...NEWEST_GAME_FIRST)
    .limit(1);
  return candidates.find(({ id }) => id === game?.teamId);
}

/**
 * Returns the active team that `playerId` last played for. Without one, the
 * default player has the newest active team, since the teams are the user's own.
 * The last resort is the archived team that the player last played for.
 */
export async function findPlayerTeam(
  connection: Connection,
  playerId: string,
): Promise<Team | undefined> {
  const allTeams = await listTeams(connection);
  const activeTeams = allTeams.filter(team => !team.archived);
  const playedTeam = await findLatestTeam(
    connection,
    { playerId },
    activeTeams,
  );
  if (playedTeam) {
    return playedTeam;
  }
  const players = await listLiveRecords(connection, 'player');
  if (activeTeams.length > 0 && findDefaultPlayer(players)?.id === playerId) {
    return activeTeams.at(-1);
  }
  return findLatestTeam(connection, { playerId }, allTeams);
}
