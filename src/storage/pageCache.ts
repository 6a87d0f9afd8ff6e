import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Holds 10,000 games. With SQLite's default of 2,000 KiB, each scan rereads the file. */
const PAGE_CACHE_KIB = 16_000;

export async function enlargePageCache(database: Database): Promise<void> {
  // A negative value is a size in KiB, and a positive one a number of pages.
  await database.read(connection =>
    connection.run(sql.raw(`pragma cache_size = -${PAGE_CACHE_KIB}`)),
  );
}
