import { count, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';

import { STANDARD_INNINGS_PER_GAME } from '@/domain/team';
import {
  findSharedValue,
  type SeasonTotals,
  sumTotals,
  type Totals,
} from '@/domain/totals';

import type { Connection } from './database';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games } from './schema';
import { listTeams } from './teamRepository';

/** Sums `value`, skipping nulls. */
export function sumValues(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}

function countMatches(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

/**
 * Selects `fields` as one JSON column, whose SQL is rendered once. Without a JIT,
 * Drizzle takes milliseconds to render and map a column for each field.
 */
function selectAsObject<Name extends string>(
  fields: Record<Name, SQL<number>>,
): SQL<Record<Name, number>> {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`${name}, ${value}`,
  );
  const object = sql`json_object(${sql.join(pairs, sql`, `)})`.inlineParams();
  const query = new SQLiteAsyncDialect().sqlToQuery(object);
  return sql.raw(query.sql).mapWith(JSON.parse);
}

export const TEAM_RECORD_SELECTION = {
  wins: countMatches(sql`${games.teamScore} > ${games.oppScore}`),
  losses: countMatches(sql`${games.teamScore} < ${games.oppScore}`),
  ties: countMatches(sql`${games.teamScore} = ${games.oppScore}`),
};

/** Aggregates a group of `games` rows into the counts of `Totals`. */
const COUNTS_SELECTION = {
  // `decision` is the last count of a row. Reading it first parses the row's header once.
  pitching: selectAsObject({
    wins: countMatches(sql`${games.decision} = 'W'`),
    losses: countMatches(sql`${games.decision} = 'L'`),
    saves: countMatches(sql`${games.decision} = 'S'`),
    holds: countMatches(sql`${games.decision} = 'H'`),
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
  }),
  batting: selectAsObject({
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
  }),
  gameCount: count(),
  teamRecord: selectAsObject(TEAM_RECORD_SELECTION),
};

/** Returns the totals of each season that has a matching game, newest first. */
export async function listSeasonTotals(
  connection: Connection,
  filter: GameFilter,
): Promise<SeasonTotals[]> {
  const rows = await connection
    .select({
      season: games.season,
      teamIds: sql`json_group_array(distinct ${games.teamId})`.mapWith(
        (json): (string | null)[] => JSON.parse(json),
      ),
      ...COUNTS_SELECTION,
    })
    .from(games)
    .where(await getGameCondition(connection, filter))
    .groupBy(games.season)
    // SQLite scans faster in ascending order; the few rows are reversed below.
    .orderBy(games.season);

  const teams = await listTeams(connection);
  function getGameLength(teamId: string | null): number {
    const team = teams.find(({ id }) => id === teamId);
    return team?.inningsPerGame ?? STANDARD_INNINGS_PER_GAME;
  }
  return rows.reverse().map(({ teamIds, ...counts }) => ({
    ...counts,
    inningsPerGame: findSharedValue(teamIds.map(getGameLength)),
  }));
}

export interface Stats {
  totals: Totals;
  seasons: SeasonTotals[];
}

/** Scans the matching games once: the overall totals are the sum of the seasons. */
export async function getStats(
  connection: Connection,
  filter: GameFilter,
): Promise<Stats> {
  const seasons = await listSeasonTotals(connection, filter);
  return { totals: sumTotals(seasons), seasons };
}

export async function getTotals(
  connection: Connection,
  filter: GameFilter,
): Promise<Totals> {
  return (await getStats(connection, filter)).totals;
}
