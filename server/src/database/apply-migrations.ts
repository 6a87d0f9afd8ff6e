import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runWithClient } from './run-with-client.js';

/** Relative to the working directory, which npm sets to the package root. */
export const MIGRATIONS_DIRECTORY = 'migrations';

/** The advisory lock serializes instances that start at the same time. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async client => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
