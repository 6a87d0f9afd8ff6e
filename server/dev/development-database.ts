import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runWithClient } from '../src/database/run-with-client.js';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/dugout_notes';

/** Returns the URL of another database on the same server. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return new URL(`/${name}${new URL(databaseUrl).search}`, databaseUrl).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async client => {
      await client.query('select pg_advisory_lock(hashtext($1))', [name]);
      const { rowCount } = await client.query(
        'select from pg_database where datname = $1',
        [name],
      );
      if (rowCount === 0) {
        await client.query(`create database ${pg.escapeIdentifier(name)}`);
      }
    },
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}

/** Creates an empty database with a unique name and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEVELOPMENT_DATABASE_URL,
    `dugout_notes_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
