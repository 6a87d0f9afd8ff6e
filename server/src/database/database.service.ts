import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ApiException } from '../common/api.exception.js';
import { describeError } from '../common/describe-error.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';

/** The pool or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly executor: QueryExecutor;
  private readonly pool: pg.Pool;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // Measured by the client, so it also detects a connection that was dropped silently.
      query_timeout: config.DATABASE_TIMEOUT_MS,
      // Releases the row locks of an instance that disappears mid-transaction.
      idle_in_transaction_session_timeout: config.DATABASE_TIMEOUT_MS,
    });
    // An `error` event without a listener ends the process. The pool listens
    // only to idle clients, so each client needs a listener of its own.
    const logConnectionLoss = (error: Error): void =>
      this.logger.warn({
        message: 'Database connection lost.',
        error: describeError(error),
      });
    this.pool.on('error', logConnectionLoss);
    this.pool.on('connect', client => client.on('error', logConnectionLoss));
    this.executor = drizzle(this.pool);
  }

  /**
   * An `ApiException` rolls back and keeps the connection. Any other failure
   * closes it, which also rolls back: on a dropped connection, the ROLLBACK of
   * Drizzle's `transaction` would wait for a second timeout.
   */
  async runTransaction<Result>(
    callback: (transaction: QueryExecutor) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isReusable = false;
    try {
      await client.query('begin');
      const result = await callback(drizzle(client));
      await client.query('commit');
      isReusable = true;
      return result;
    } catch (error) {
      if (error instanceof ApiException) {
        await client.query('rollback');
        isReusable = true;
      }
      throw error;
    } finally {
      client.release(!isReusable);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
