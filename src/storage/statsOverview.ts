import { and, lt, max } from 'drizzle-orm';

import type { SeasonTotals } from '@/domain/totals';

import type { Connection } from './database';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games } from './schema';
import { getStats, listSeasonTotals, type Stats } from './statsQueries';
import { getTrends, type Trends } from './trendQueries';

interface SeasonDetail {
  previousSeason: SeasonTotals | null;
  trends: Trends;
}

export interface StatsOverview extends Stats {
  /** Null for a career, whose charts are drawn from `seasons`. */
  seasonDetail: SeasonDetail | null;
}

/** Returns the latest season before `season` that has a game matching `filter`. */
async function findPreviousSeason(
  connection: Connection,
  filter: GameFilter,
  season: number,
): Promise<SeasonTotals | null> {
  const careerFilter = { ...filter, season: undefined };
  const [row] = await connection
    .select({ season: max(games.season) })
    .from(games)
    .where(
      and(
        await getGameCondition(connection, careerFilter),
        lt(games.season, season),
      ),
    );
  if (!row?.season) {
    return null;
  }
  const [totals] = await listSeasonTotals(connection, {
    ...filter,
    season: row.season,
  });
  return totals ?? null;
}

/** Everything that the Stats tab shows for `filter`, from one snapshot. */
export async function getStatsOverview(
  connection: Connection,
  filter: GameFilter,
): Promise<StatsOverview> {
  const stats = await getStats(connection, filter);
  const { season } = filter;
  if (season === undefined) {
    return { ...stats, seasonDetail: null };
  }
  return {
    ...stats,
    seasonDetail: {
      previousSeason: await findPreviousSeason(connection, filter, season),
      trends: await getTrends(connection, filter),
    },
  };
}
