import { and, asc, gt, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Game } from '@/domain/game';
import { getAvg, getEra, getOps, type Ratio } from '@/domain/rates';

import type { Connection } from './database';
import { getRunningSum } from './gameOrder';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games } from './schema';

/** A phone's chart is too narrow to select more, so a longer season is sampled. */
const MAX_TREND_POINT_COUNT = 200;

export type GameReference = Pick<Game, 'id' | 'date' | 'opponent'>;

export const GAME_REFERENCE_SELECTION = {
  id: games.id,
  date: games.date,
  opponent: games.opponent,
};

/** `line` holds the game's own counts; the rates include the earlier games. */
export interface BattingTrendPoint extends GameReference {
  line: { h: number; ab: number };
  avg: Ratio;
  ops: Ratio;
}

export interface PitchingTrendPoint extends GameReference {
  line: { er: number; outs: number };
  era: Ratio;
}

const ORDINAL = getRunningSum(sql`1`).as('ordinal');

/** Keeps evenly spaced games by their `ORDINAL`, always including the last. */
async function getSampleCondition(
  connection: Connection,
  gameCondition: SQL | undefined,
): Promise<SQL> {
  const gameCount = await connection.$count(games, gameCondition);
  const interval = Math.ceil(gameCount / MAX_TREND_POINT_COUNT);
  return sql`(${gameCount} - ${ORDINAL}) % ${interval} = 0`;
}

/** Returns the running AVG and OPS, oldest first, from the first at-bat on. */
export async function listBattingTrend(
  connection: Connection,
  filter: GameFilter,
): Promise<BattingTrendPoint[]> {
  const condition = and(
    await getGameCondition(connection, filter),
    gt(games.pa, 0),
  );
  const running = connection
    .select({
      ...GAME_REFERENCE_SELECTION,
      ordinal: ORDINAL,
      gameH: sql<number>`${games.h}`.as('gameH'),
      gameAb: sql<number>`${games.ab}`.as('gameAb'),
      ab: getRunningSum(games.ab).as('runningAb'),
      h: getRunningSum(games.h).as('runningH'),
      doubles: getRunningSum(games.doubles).as('runningDoubles'),
      triples: getRunningSum(games.triples).as('runningTriples'),
      hr: getRunningSum(games.hr).as('runningHr'),
      bb: getRunningSum(games.bb).as('runningBb'),
      hbp: getRunningSum(games.hbp).as('runningHbp'),
      sf: getRunningSum(games.sf).as('runningSf'),
    })
    .from(games)
    .where(condition)
    .as('running');
  const rows = await connection
    .select()
    .from(running)
    .where(
      and(gt(running.ab, 0), await getSampleCondition(connection, condition)),
    )
    .orderBy(asc(running.ordinal));
  return rows.map(row => ({
    id: row.id,
    date: row.date,
    opponent: row.opponent,
    line: { h: row.gameH, ab: row.gameAb },
    avg: getAvg(row),
    ops: getOps(row),
  }));
}

/** Returns the running ERA, oldest first, from the first out on. */
export async function listPitchingTrend(
  connection: Connection,
  filter: GameFilter,
): Promise<PitchingTrendPoint[]> {
  const condition = and(
    await getGameCondition(connection, filter),
    isNotNull(games.outs),
  );
  const running = connection
    .select({
      ...GAME_REFERENCE_SELECTION,
      ordinal: ORDINAL,
      gameEr: sql<number>`${games.er}`.as('gameEr'),
      gameOuts: sql<number>`${games.outs}`.as('gameOuts'),
      er: getRunningSum(games.er).as('runningEr'),
      outs: getRunningSum(games.outs).as('runningOuts'),
    })
    .from(games)
    .where(condition)
    .as('running');
  const rows = await connection
    .select()
    .from(running)
    .where(
      and(gt(running.outs, 0), await getSampleCondition(connection, condition)),
    )
    .orderBy(asc(running.ordinal));
  return rows.map(row => ({
    id: row.id,
    date: row.date,
    opponent: row.opponent,
    line: { er: row.gameEr, outs: row.gameOuts },
    era: getEra(row),
  }));
}
