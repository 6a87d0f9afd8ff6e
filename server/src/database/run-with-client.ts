import pg from 'pg';

/** Runs `callback` on a connection of its own, for work outside a request. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
