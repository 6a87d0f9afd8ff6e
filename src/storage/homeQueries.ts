import type { Game } from '@/domain/game';
import { getCurrentSeason, type Totals } from '@/domain/totals';

import type { Connection } from './database';
import { findLatestGame, listGameSeasons } from './gameRepository';
import { getTotals } from './statsQueries';
import { getCurrentStreakLength } from './streakQueries';

export interface HomeSummary {
  season: number;
  totals: Totals;
  /** The length of the current hitting streak within `season`. */
  streakLength: number;
  latestGame: Game | null;
}

export async function getHomeSummary(
  connection: Connection,
  playerId: string,
  currentYear: number,
): Promise<HomeSummary> {
  const seasons = await listGameSeasons(connection, playerId);
  const season = getCurrentSeason(seasons, currentYear);
  return {
    season,
    totals: await getTotals(connection, { playerId, season }),
    streakLength: await getCurrentStreakLength(connection, {
      playerId,
      season,
    }),
    latestGame: await findLatestGame(connection, playerId),
  };
}
