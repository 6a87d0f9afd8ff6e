import { expect } from 'vitest';

import { runWithClient } from '../../src/database/run-with-client.js';
import { databaseUrl, queryRows } from './test-server.js';

/** Holds the user's row lock during `callback`, which suspends the account's writes. */
export function runWithUserLock<Result>(
  userId: string,
  callback: () => Promise<Result>,
) {
  return runWithClient(databaseUrl, async client => {
    await client.query('begin');
    await client.query('select from users where id = $1 for no key update', [
      userId,
    ]);
    return callback();
  });
}

/** Sends the request and returns once it waits for a lock, behind `queueLength - 1` others. */
export async function sendUntilBlocked<Response>(
  request: PromiseLike<Response>,
  queueLength = 1,
) {
  const response = Promise.resolve(request);
  await expect
    .poll(() =>
      queryRows(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    )
    .toHaveLength(queueLength);
  return { response };
}
