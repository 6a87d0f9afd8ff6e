import { is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import * as schema from './schema';

/** Empties every table, and leaves none of their content in the database file. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.write(async ({ connection }) => {
    for (const table of Object.values(schema)) {
      if (is(table, SQLiteTable)) {
        await connection.delete(table);
      }
    }
  });
  // A delete only marks pages as free. VACUUM rewrites the file without them,
  // and cannot run inside a transaction.
  await database.read(connection => connection.run(sql`vacuum`));
}
