import { RATE_COUNT_NAMES, type RateCountName } from '@/domain/rates';
import { buildTrend, type TrendStep } from '@/domain/trend';

import type { Connection } from './database';
import { GAME_SORT_KEY } from './gameOrder';
import { GAME_REFERENCE_SELECTION, type GameReference } from './gameReference';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games } from './schema';

export interface Trends {
  /** The games with a plate appearance, from the first at-bat on. */
  batting: TrendStep<GameReference, RateCountName>[];
  /** The games pitched, from the first out on. */
  pitching: TrendStep<GameReference, 'er' | 'outs'>[];
}

/** Returns the running totals of the games matching `filter`, oldest first. */
export async function getTrends(
  connection: Connection,
  filter: GameFilter,
): Promise<Trends> {
  const rows = await connection
    .select({
      game: GAME_REFERENCE_SELECTION,
      batting: games.batting,
      pitching: games.pitching,
    })
    .from(games)
    .where(await getGameCondition(connection, filter))
    .orderBy(GAME_SORT_KEY);
  const battingEntries = rows.flatMap(({ game, batting }) =>
    batting && batting.pa > 0 ? [{ game, line: batting }] : [],
  );
  const pitchingEntries = rows.flatMap(({ game, pitching }) =>
    pitching ? [{ game, line: pitching }] : [],
  );
  return {
    batting: buildTrend(battingEntries, RATE_COUNT_NAMES).filter(
      ({ runningTotals }) => runningTotals.ab > 0,
    ),
    pitching: buildTrend(pitchingEntries, ['er', 'outs']).filter(
      ({ runningTotals }) => runningTotals.outs > 0,
    ),
  };
}
