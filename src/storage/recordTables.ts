import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records';

import { games, players, practices, schedules, teams } from './schema';

export const RECORD_TABLES = {
  player: players,
  team: teams,
  schedule: schedules,
  game: games,
  practice: practices,
} as const;

/** Returns the columns that hold the fields of a record of `type`. */
export function getRecordColumns(
  type: RecordType,
): Record<string, SQLiteColumn> {
  const columns: SQLiteColumn[] = Object.values(
    getTableColumns(RECORD_TABLES[type]),
  );
  return Object.fromEntries(
    columns
      .filter(column => !column.generated && column.name !== 'pending')
      .map(column => [column.name, column]),
  );
}

/** Like `inArray`, but binds one parameter however many `values` there are. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  const json = JSON.stringify(values);
  return sql`${column} in (select value from json_each(${json}))`;
}
