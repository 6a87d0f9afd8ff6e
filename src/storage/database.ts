import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { Clock } from '@/platform/deviceServices';
import type { SqlDriver } from '@/platform/storageServices';

export type Connection = SqliteRemoteDatabase;

export interface Transaction {
  connection: Connection;
  /** The ISO timestamp at which the transaction began. */
  now: string;
}

/** Tells a commit of the sync engine from one that the engine must send. */
export type CommitOrigin = 'local' | 'sync';

/**
 * Runs tasks one at a time on the single SQLite connection, so each task sees a
 * consistent snapshot. A task must use only the handle it is given: awaiting
 * `read` or `write` inside a task deadlocks.
 */
export interface Database {
  read<Result>(
    task: (connection: Connection) => Promise<Result>,
  ): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    origin?: CommitOrigin,
  ): Promise<Result>;
  /** Calls `listener` after each commit. Returns an unsubscribe function. */
  subscribeToCommits(listener: (origin: CommitOrigin) => void): () => void;
}

export function createDatabase(driver: SqlDriver, clock: Clock): Database {
  const enqueueTask = pLimit(1);
  const commitListeners = new Set<(origin: CommitOrigin) => void>();
  const connection = drizzle(async (sql, parameters, method) => {
    const rows = await driver.executeStatement(sql, parameters);
    // For `get`, drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  async function runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await driver.executeStatement('begin immediate', []);
    try {
      const now = new Date(clock.getTime()).toISOString();
      const result = await task({ connection, now });
      await driver.executeStatement('commit', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk or an I/O error, and then
      // rejects this statement; `error` is the cause to report.
      await driver.executeStatement('rollback', []).catch(() => undefined);
      throw error;
    }
  }

  return {
    read: task => enqueueTask(() => task(connection)),
    async write(task, origin = 'local') {
      const result = await enqueueTask(() => runTransaction(task));
      commitListeners.forEach(listener => listener(origin));
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
