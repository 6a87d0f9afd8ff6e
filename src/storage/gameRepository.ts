import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { Game, GameType } from '@/domain/game';

import type { Connection } from './database';
import { getPlayerCondition } from './playerScope';
import { listLiveRecords } from './recordReads';
import { games, schedules } from './schema';

export interface GameFilter {
  playerId: string;
  season?: number;
  teamId?: string;
  gameType?: GameType;
}

export const NEWEST_GAME_FIRST = [
  desc(games.date),
  desc(games.createdAt),
  desc(games.id),
];

/** Suggestions come from this many games and schedules each, which bounds their cost. */
const SUGGESTION_SOURCE_COUNT = 500;

/** Returns the condition that selects the live games matching `filter`. */
export async function getGameCondition(
  connection: Connection,
  { playerId, season, teamId, gameType }: GameFilter,
): Promise<SQL | undefined> {
  return and(
    isNull(games.deletedAt),
    await getPlayerCondition(connection, games.playerId, playerId),
    season === undefined ? undefined : eq(games.season, season),
    teamId === undefined ? undefined : eq(games.teamId, teamId),
    gameType === undefined ? undefined : eq(games.gameType, gameType),
  );
}

export async function findLatestGame(
  connection: Connection,
  playerId: string,
): Promise<Game | null> {
  const [game] = await listLiveRecords(connection, 'game', {
    where: await getGameCondition(connection, { playerId }),
    orderBy: NEWEST_GAME_FIRST,
    limit: 1,
  });
  return game ?? null;
}

/** Returns the seasons that have a game, newest first, with one index seek each. */
export async function listGameSeasons(
  connection: Connection,
  playerId: string,
): Promise<number[]> {
  const condition = await getGameCondition(connection, { playerId });
  const rows = await connection.values<[number]>(sql`
    with recursive seasons(value) as (
      select max(season) from ${games} where ${condition}
      union all
      select (select max(season) from ${games} where ${condition} and season < value)
      from seasons where value is not null
    )
    select value from seasons where value is not null`);
  return rows.map(([season]) => season);
}

/** Returns the distinct values of `field` in recent games, then in schedules, latest first. */
export async function listRecentGameValues(
  connection: Connection,
  field: 'opponent' | 'venue',
): Promise<string[]> {
  const gameRows = await connection
    .select({ value: sql<string>`${games[field]}` })
    .from(games)
    .where(and(isNull(games.deletedAt), isNotNull(games[field])))
    .orderBy(...NEWEST_GAME_FIRST)
    .limit(SUGGESTION_SOURCE_COUNT);
  const scheduleRows = await connection
    .select({ value: sql<string>`${schedules[field]}` })
    .from(schedules)
    .where(and(isNull(schedules.deletedAt), isNotNull(schedules[field])))
    .orderBy(desc(schedules.startsAt))
    .limit(SUGGESTION_SOURCE_COUNT);
  return [...new Set([...gameRows, ...scheduleRows].map(row => row.value))];
}
