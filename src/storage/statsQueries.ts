import { count, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { STANDARD_INNINGS_PER_GAME } from '@/domain/team';
import type { SeasonTotals, Totals } from '@/domain/totals';

import type { Connection } from './database';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games, teams } from './schema';

/** Sums `value`, skipping nulls; a condition counts the rows that match it. */
function sumValues(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}

export const TEAM_RECORD_SELECTION = {
  wins: sumValues(sql`${games.teamScore} > ${games.oppScore}`),
  losses: sumValues(sql`${games.teamScore} < ${games.oppScore}`),
  ties: sumValues(sql`${games.teamScore} = ${games.oppScore}`),
};

const gameLength = sql`coalesce(
  (select inningsPerGame from ${teams} where teams.id = games.teamId),
  ${STANDARD_INNINGS_PER_GAME})`;

/** Aggregates a group of `games` rows into `Totals`. */
export const TOTALS_SELECTION = {
  gameCount: count(),
  teamRecord: TEAM_RECORD_SELECTION,
  batting: {
    pa: sumValues(games.pa),
    ab: sumValues(games.ab),
    h: sumValues(games.h),
    doubles: sumValues(games.doubles),
    triples: sumValues(games.triples),
    hr: sumValues(games.hr),
    rbi: sumValues(games.rbi),
    r: sumValues(games.r),
    bb: sumValues(games.bb),
    hbp: sumValues(games.hbp),
    so: sumValues(games.so),
    sf: sumValues(games.sf),
    sh: sumValues(games.sh),
    sb: sumValues(games.sb),
    cs: sumValues(games.cs),
  },
  pitching: {
    gameCount: count(games.outs),
    outs: sumValues(games.outs),
    h: sumValues(games.pitchingH),
    r: sumValues(games.pitchingR),
    er: sumValues(games.er),
    bb: sumValues(games.pitchingBb),
    hbp: sumValues(games.pitchingHbp),
    so: sumValues(games.pitchingSo),
    hr: sumValues(games.pitchingHr),
    pitches: sumValues(games.pitches),
    wins: sumValues(sql`${games.decision} = 'W'`),
    losses: sumValues(sql`${games.decision} = 'L'`),
    saves: sumValues(sql`${games.decision} = 'S'`),
    holds: sumValues(sql`${games.decision} = 'H'`),
  },
  inningsPerGame: sql<number | null>`
    case when min(${gameLength}) = max(${gameLength}) then min(${gameLength}) end`,
};

export async function getTotals(
  connection: Connection,
  filter: GameFilter,
): Promise<Totals> {
  const [totals] = await connection
    .select(TOTALS_SELECTION)
    .from(games)
    .where(await getGameCondition(connection, filter));
  // An aggregate without GROUP BY always returns one row.
  return totals!;
}

/** Returns the totals of each season that has a matching game, newest first. */
export async function listSeasonTotals(
  connection: Connection,
  filter: GameFilter,
): Promise<SeasonTotals[]> {
  return connection
    .select({ season: games.season, ...TOTALS_SELECTION })
    .from(games)
    .where(await getGameCondition(connection, filter))
    .groupBy(games.season)
    .orderBy(desc(games.season));
}
