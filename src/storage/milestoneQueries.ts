import { and, desc, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Game } from '@/domain/game';
import {
  listCrossedMilestones,
  type Milestone,
  MILESTONE_KINDS,
  MILESTONE_THRESHOLDS,
  type MilestoneKind,
} from '@/domain/milestones';

import type { Connection } from './database';
import { compareGameOrder, getRunningSum } from './gameOrder';
import { type GameFilter, getGameCondition } from './gameRepository';
import { games } from './schema';
import { sumValues } from './statsQueries';
import { GAME_REFERENCE_SELECTION, type GameReference } from './trendQueries';

/** What one game adds to each career count. */
const INCREMENTS: Record<MilestoneKind, SQL<number>> = {
  games: sql`1`,
  hits: sql`coalesce(${games.h}, 0)`,
  homeRuns: sql`coalesce(${games.hr}, 0)`,
  wins: sql`(${games.decision} is 'W')`,
  strikeouts: sql`coalesce(${games.pitchingSo}, 0)`,
};

export interface GameMilestone extends Milestone {
  game: GameReference;
}

function mapKinds<Value>(
  getValue: (kind: MilestoneKind) => Value,
): Record<MilestoneKind, Value> {
  const entries = MILESTONE_KINDS.map(kind => [kind, getValue(kind)]);
  return Object.fromEntries(entries);
}

function crossesThreshold(before: SQLWrapper, after: SQLWrapper): SQL {
  const conditions = MILESTONE_THRESHOLDS.map(
    threshold => sql`(${before} < ${threshold} and ${after} >= ${threshold})`,
  );
  return sql`(${after} > ${before} and ${or(...conditions)})`;
}

/**
 * Returns the milestones reached in the games matching `filter`, newest first.
 * The counts always run over the player's whole career.
 */
export async function listMilestones(
  connection: Connection,
  filter: GameFilter,
): Promise<GameMilestone[]> {
  const { playerId } = filter;
  const filterCondition = await getGameCondition(connection, filter);
  const career = connection
    .select({
      game: GAME_REFERENCE_SELECTION,
      isMatch: sql`${filterCondition}`.as('isMatch'),
      before: mapKinds(kind =>
        sql<number>`${getRunningSum(INCREMENTS[kind])} - ${
          INCREMENTS[kind]
        }`.as(`${kind}Before`),
      ),
      after: mapKinds(kind =>
        getRunningSum(INCREMENTS[kind]).as(`${kind}After`),
      ),
    })
    .from(games)
    .where(await getGameCondition(connection, { playerId }))
    .as('career');
  const isMilestone = or(
    ...MILESTONE_KINDS.map(kind =>
      crossesThreshold(career.before[kind], career.after[kind]),
    ),
  );
  const rows = await connection
    .select()
    .from(career)
    .where(and(career.isMatch, isMilestone))
    .orderBy(desc(career.after.games));
  return rows.flatMap(({ game, before, after }) =>
    listCrossedMilestones(before, after).map(milestone => ({
      ...milestone,
      game,
    })),
  );
}

/** Returns the milestones that `game` reached in the career of `playerId`. */
export async function listMilestonesOfGame(
  connection: Connection,
  playerId: string,
  game: Game,
): Promise<Milestone[]> {
  const [counts] = await connection
    .select({
      before: mapKinds(kind =>
        sumValues(sql`${INCREMENTS[kind]} * (${games.id} <> ${game.id})`),
      ),
      after: mapKinds(kind => sumValues(INCREMENTS[kind])),
    })
    .from(games)
    .where(
      and(
        await getGameCondition(connection, { playerId }),
        compareGameOrder('<=', game),
      ),
    );
  return counts ? listCrossedMilestones(counts.before, counts.after) : [];
}
