import type { Game } from '@/domain/game';
import { getCurrentSeason, type Totals } from '@/domain/totals';

import type { Connection } from './database';
import { getGameNumbers } from './doubleheaders';
import {
  findLatestGame,
  getGameCondition,
  listGameSeasons,
} from './gameRepository';
import { getTotals } from './statsQueries';
import { getCurrentStreakLength } from './streakQueries';

export interface HomeSummary {
  season: number;
  totals: Totals;
  /** The length of the current hitting streak within `season`. */
  streakLength: number;
  latestGame: Game | null;
  /** The position of `latestGame` in a doubleheader. */
  latestGameNumber: number | undefined;
}

async function findGameNumber(
  connection: Connection,
  playerId: string,
  { id, date }: Game,
): Promise<number | undefined> {
  const condition = await getGameCondition(connection, { playerId });
  return (await getGameNumbers(connection, condition, [date]))[id];
}

export async function getHomeSummary(
  connection: Connection,
  playerId: string,
  currentYear: number,
): Promise<HomeSummary> {
  const seasons = await listGameSeasons(connection, playerId);
  const season = getCurrentSeason(seasons, currentYear);
  const latestGame = await findLatestGame(connection, playerId);
  return {
    season,
    totals: await getTotals(connection, { playerId, season }),
    streakLength: await getCurrentStreakLength(connection, {
      playerId,
      season,
    }),
    latestGame,
    latestGameNumber: latestGame
      ? await findGameNumber(connection, playerId, latestGame)
      : undefined,
  };
}
