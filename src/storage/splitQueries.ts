import { count, desc, type SQL, sql } from 'drizzle-orm';

import type { Game } from '@/domain/game';
import type { Summary } from '@/domain/totals';

import type { Connection } from './database';
import {
  type GameFilter,
  getGameCondition,
  NEWEST_GAME_FIRST,
} from './gameRepository';
import { listLiveRecords } from './recordReads';
import { isOneOf } from './recordTables';
import { games } from './schema';
import { sumValues, TEAM_RECORD_SELECTION } from './statsQueries';

export const SPLIT_KINDS = ['homeAway', 'month', 'opponent'] as const;
export type SplitKind = (typeof SPLIT_KINDS)[number];

export const SPLIT_PAGE_SIZE = 30;
const RECENT_GAME_COUNT = 5;

/** Aggregates a group of `games` rows into a `Summary`. */
const SUMMARY_SELECTION = {
  gameCount: count(),
  teamRecord: TEAM_RECORD_SELECTION,
  batting: {
    ab: sumValues(games.ab),
    h: sumValues(games.h),
    hr: sumValues(games.hr),
  },
  pitching: {
    gameCount: count(games.outs),
    outs: sumValues(games.outs),
    er: sumValues(games.er),
  },
};

export interface Split extends Summary {
  /** `home` or `away`; `YYYY-MM` in a season and `MM` in a career; or an opponent. */
  key: string;
}

export interface SplitPage {
  kind: SplitKind;
  splits: Split[];
  hasMore: boolean;
}

function getGrouping(
  kind: SplitKind,
  filter: GameFilter,
): { key: SQL<string>; order: SQL[] } {
  switch (kind) {
    case 'homeAway':
      // Descending order puts `home` before `away`.
      return { key: sql`${games.homeAway}`, order: [desc(games.homeAway)] };
    case 'month': {
      const key =
        filter.season === undefined
          ? sql<string>`substr(${games.date}, 6, 2)`
          : sql<string>`substr(${games.date}, 1, 7)`;
      return { key, order: [key] };
    }
    case 'opponent': {
      const key = sql<string>`${games.opponent} collate nocase`;
      return { key, order: [desc(count()), key] };
    }
  }
}

/** Returns the summaries of the first `limit` groups of the games matching `filter`. */
export async function getSplitPage(
  connection: Connection,
  filter: GameFilter,
  kind: SplitKind,
  limit: number,
): Promise<SplitPage> {
  const { key, order } = getGrouping(kind, filter);
  const splits = await connection
    .select({ key, ...SUMMARY_SELECTION })
    .from(games)
    .where(await getGameCondition(connection, filter))
    .groupBy(key)
    .orderBy(...order)
    .limit(limit + 1);
  return {
    kind,
    splits: splits.slice(0, limit),
    hasMore: splits.length > limit,
  };
}

export interface RecentForm extends Pick<Summary, 'gameCount' | 'teamRecord'> {
  /** Newest first. */
  recentGames: Game[];
  recentSummary: Summary;
}

/** Returns the team's record in all the matching games, and the latest five. */
export async function getRecentForm(
  connection: Connection,
  filter: GameFilter,
): Promise<RecentForm> {
  const condition = await getGameCondition(connection, filter);
  const recentGames = await listLiveRecords(connection, 'game', {
    where: condition,
    orderBy: NEWEST_GAME_FIRST,
    limit: RECENT_GAME_COUNT,
  });
  const recentIds = recentGames.map(game => game.id);
  // An aggregate without `group by` returns exactly one row.
  const [recentSummary] = await connection
    .select(SUMMARY_SELECTION)
    .from(games)
    .where(isOneOf(games.id, recentIds));
  const [record] = await connection
    .select({ gameCount: count(), teamRecord: TEAM_RECORD_SELECTION })
    .from(games)
    .where(condition);
  return { ...record!, recentGames, recentSummary: recentSummary! };
}
