import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { MIGRATIONS } from './migrations/statements.generated';

/** Applies each migration above `PRAGMA user_version` in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [storedVersion] = await database.read(connection =>
    connection.get<[number]>(sql`pragma user_version`),
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} is above the supported version ${migrations.length}.`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) {
      continue;
    }
    await database.write(async ({ connection }) => {
      for (const statement of statements) {
        await connection.run(sql.raw(statement));
      }
      await connection.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
