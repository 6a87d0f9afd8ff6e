import { and, between, desc, isNull, type SQL, sql } from 'drizzle-orm';

import { getMonth } from '@/domain/calendarDate';
import type { Game } from '@/domain/game';
import type { Practice } from '@/domain/practice';
import type { TeamRecord } from '@/domain/totals';

import type { ActivityType } from './activityRepository';
import type { Connection } from './database';
import { type GameNumbers, getGameNumbers } from './doubleheaders';
import { getGameCondition, listGameSeasons } from './gameRepository';
import { getPlayerCondition } from './playerScope';
import { listLiveRecords, type RecordQuery } from './recordReads';
import { games, practices } from './schema';
import { TEAM_RECORD_SELECTION } from './statsQueries';
import { buildSearchCondition } from './textSearch';

export const ACTIVITY_PAGE_SIZE = 30;

const GAME_SEARCH_COLUMNS = [games.opponent, games.venue, games.memo];
const PRACTICE_SEARCH_COLUMNS = [practices.title, practices.notes];

export type Activity =
  | { type: 'game'; record: Game }
  | { type: 'practice'; record: Practice };

export interface ActivityFilter {
  playerId: string;
  type?: ActivityType;
  season?: number;
  /** Matched as literal text. An empty string matches every record. */
  searchText?: string;
}

/** The sort key of the last activity of the previous page. */
export type ActivityCursor = Pick<Game, 'date' | 'createdAt' | 'id'>;

export interface ActivityPage {
  activities: Activity[];
  /**
   * The whole-month results of each `YYYY-MM` that has a game on this page.
   * Empty during a search, which lists only part of a month.
   */
  teamRecordsByMonth: Record<string, TeamRecord>;
  gameNumbers: GameNumbers;
  nextCursor: ActivityCursor | null;
}

/** A practice has no season field: its season is the year of its date. */
export async function getPracticeCondition(
  connection: Connection,
  { playerId, season }: Pick<ActivityFilter, 'playerId' | 'season'>,
): Promise<SQL | undefined> {
  return and(
    isNull(practices.deletedAt),
    await getPlayerCondition(connection, practices.playerId, playerId),
    season === undefined
      ? undefined
      : between(practices.date, `${season}-01-01`, `${season}-12-31`),
  );
}

function buildPageQuery(
  table: typeof games | typeof practices,
  condition: SQL | undefined,
  cursor: ActivityCursor | null,
): RecordQuery {
  const isAfterCursor = cursor
    ? sql`(${table.date}, ${table.createdAt}, ${table.id}) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return {
    where: and(condition, isAfterCursor),
    orderBy: [desc(table.date), desc(table.createdAt), desc(table.id)],
    // The extra row shows whether another page follows.
    limit: ACTIVITY_PAGE_SIZE + 1,
  };
}

function getSortKey({ record }: Activity): string {
  return record.date + record.createdAt + record.id;
}

async function getTeamRecordsByMonth(
  connection: Connection,
  gameCondition: SQL | undefined,
  gameDates: string[],
): Promise<Record<string, TeamRecord>> {
  const months = gameDates.map(getMonth);
  if (months.length === 0) {
    return {};
  }
  const month = sql<string>`substr(${games.date}, 1, 7)`;
  const isInMonths = between(
    games.date,
    `${months.at(-1)}-01`,
    `${months[0]}-31`,
  );
  const rows = await connection
    .select({ month, teamRecord: TEAM_RECORD_SELECTION })
    .from(games)
    .where(and(gameCondition, isInMonths))
    .groupBy(month);
  return Object.fromEntries(rows.map(row => [row.month, row.teamRecord]));
}

/** Returns one page of games and practices, newest first. */
export async function getActivityPage(
  connection: Connection,
  filter: ActivityFilter,
  cursor: ActivityCursor | null,
): Promise<ActivityPage> {
  const { searchText = '' } = filter;
  const gameCondition = await getGameCondition(connection, filter);
  const candidates: Activity[] = [];
  if (filter.type !== 'practice') {
    const condition = and(
      gameCondition,
      buildSearchCondition(GAME_SEARCH_COLUMNS, searchText),
    );
    const query = buildPageQuery(games, condition, cursor);
    for (const record of await listLiveRecords(connection, 'game', query)) {
      candidates.push({ type: 'game', record });
    }
  }
  if (filter.type !== 'game') {
    const condition = and(
      await getPracticeCondition(connection, filter),
      buildSearchCondition(PRACTICE_SEARCH_COLUMNS, searchText),
    );
    const query = buildPageQuery(practices, condition, cursor);
    for (const record of await listLiveRecords(connection, 'practice', query)) {
      candidates.push({ type: 'practice', record });
    }
  }

  const activities = candidates
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
    .slice(0, ACTIVITY_PAGE_SIZE);
  const gameDates = activities
    .filter(activity => activity.type === 'game')
    .map(activity => activity.record.date);
  const lastRecord = activities.at(-1)?.record;
  const hasNextPage = lastRecord && candidates.length > ACTIVITY_PAGE_SIZE;
  return {
    activities,
    teamRecordsByMonth:
      searchText === ''
        ? await getTeamRecordsByMonth(connection, gameCondition, gameDates)
        : {},
    gameNumbers: await getGameNumbers(connection, gameCondition, gameDates),
    nextCursor: hasNextPage ? lastRecord : null,
  };
}

/** Returns the seasons that have a game or a practice, newest first. */
export async function listActivitySeasons(
  connection: Connection,
  playerId: string,
): Promise<number[]> {
  const gameSeasons = await listGameSeasons(connection, playerId);
  const practiceYears = await connection
    .selectDistinct({
      year: sql`substr(${practices.date}, 1, 4)`.mapWith(Number),
    })
    .from(practices)
    .where(await getPracticeCondition(connection, { playerId }));
  const seasons = new Set([
    ...gameSeasons,
    ...practiceYears.map(row => row.year),
  ]);
  return [...seasons].sort((left, right) => right - left);
}
