import { type SQL, sql } from 'drizzle-orm';

import type { Game } from '@/domain/game';

import type { Connection } from './database';
import { games } from './schema';

/** Orders games oldest first. `createdAt` orders a doubleheader. */
export const GAME_SORT_KEY = sql`${games.date}, ${games.createdAt}, ${games.id}`;

/** Returns the condition on a row's position relative to `game`. */
export function compareGameOrder(
  operator: '<' | '>',
  { date, createdAt, id }: Pick<Game, 'date' | 'createdAt' | 'id'>,
): SQL {
  const comparison = sql.raw(operator);
  return sql`(${GAME_SORT_KEY}) ${comparison} (${date}, ${createdAt}, ${id})`;
}

/**
 * Returns one array for each of `fields`, with its value in every game matching
 * `condition`, oldest first. Over a career, looping over these arrays costs a
 * fraction of reading rows or of SQLite's window functions.
 */
export async function getGameSeries<Values extends Record<string, unknown>>(
  connection: Connection,
  condition: SQL | undefined,
  fields: { [Name in keyof Values]: SQL<Values[Name]> },
): Promise<{ [Name in keyof Values]: Values[Name][] }> {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  const arrays = Object.keys(fields).map(
    name => sql`${name}, json_group_array(${sql.identifier(name)})`,
  );
  // SQLite keeps a subquery's order for aggregates other than count, min and max.
  const [json] = await connection.get<[string]>(sql`
    select json_object(${sql.join(arrays, sql`, `)}) from (
      select ${sql.join(columns, sql`, `)} from ${games}
      where ${condition} order by ${GAME_SORT_KEY}
    )`);
  return JSON.parse(json);
}
