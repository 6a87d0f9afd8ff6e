import assert from 'node:assert';

import {
  Inject,
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Piscina } from 'piscina';

import { ApiException } from '../common/api.exception.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { DatabaseService } from '../database/database.service.js';
import { lockUser } from '../database/lock-user.js';
import type { User } from '../database/schema.js';
import { formatCursor, parseCursor } from './cursor.js';
import type { PreparedPush } from './push.worker.js';
import {
  buildPageQuery,
  buildUpsertQuery,
  type EncodedBatch,
  type PageResult,
  type UpsertResult,
  type UpsertScope,
} from './record.queries.js';
import type { PullQuery, PushResponse } from './sync.dto.js';

const WORKER_COUNT = 2;

type PushCursors = Pick<PushResponse, 'previousCursor' | 'cursor'>;

@Injectable()
export class SyncService implements OnModuleInit, OnApplicationShutdown {
  private readonly workerPool = new Piscina<Buffer, PreparedPush>({
    filename: new URL('push.worker.js', import.meta.url).href,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
  });

  constructor(
    private readonly database: DatabaseService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  /** Takes a serialized `PushRequest` and returns a serialized `PushResponse`. */
  async pushRecords(userId: string, body: Buffer): Promise<string> {
    const push = await this.workerPool.run(body);
    if ('errorCode' in push) {
      throw new ApiException(push.errorCode, push.message);
    }
    const { previousCursor, cursor } = await this.storeBatch(
      userId,
      push.batch,
    );
    return `{"accepted":${push.acceptedJson},"rejected":${push.rejectedJson},"previousCursor":"${previousCursor}","cursor":"${cursor}"}`;
  }

  /** Returns a serialized `PullResponse`. The stored JSON is not parsed on the way. */
  async pullRecords(user: User, { since, limit }: PullQuery): Promise<string> {
    const revision = since ? parseCursor(user, since) : 0;
    const {
      rows: [page],
    } = await this.database.executor.execute<PageResult>(
      buildPageQuery(user.id, revision, limit),
    );
    assert(page, 'The page query returned no row.');
    const cursor = formatCursor(user, page.lastRevision);
    return `{"records":${page.recordsJson},"cursor":"${cursor}","remainingCount":${page.remainingCount}}`;
  }

  /**
   * Waits for a reply from each worker. Node 20 aborts the process if a shutdown
   * terminates a worker that is still loading its modules.
   */
  async onModuleInit(): Promise<void> {
    await Promise.all(
      Array.from({ length: WORKER_COUNT }, () =>
        this.workerPool.run(Buffer.alloc(0)),
      ),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workerPool.destroy();
  }

  /** A batch that passes the record limit fails, but its edits and deletes are stored. */
  private async storeBatch(
    userId: string,
    batch: EncodedBatch,
  ): Promise<PushCursors> {
    try {
      return await this.upsertRecords(userId, batch, 'allRecords');
    } catch (error) {
      if (
        error instanceof ApiException &&
        error.code === 'storage_limit_exceeded'
      ) {
        await this.upsertRecords(userId, batch, 'storedRecords');
      }
      throw error;
    }
  }

  private upsertRecords(
    userId: string,
    batch: EncodedBatch,
    scope: UpsertScope,
  ): Promise<PushCursors> {
    const limit = this.config.MAX_RECORDS_PER_ACCOUNT;
    return this.database.runTransaction(async transaction => {
      const user = await lockUser(transaction, userId);
      const { rows } = await transaction.execute<UpsertResult>(
        buildUpsertQuery(user, batch, scope),
      );
      const { revision, recordCount } = rows[0] ?? user;
      if (recordCount > Math.max(limit, user.recordCount)) {
        throw new ApiException(
          'storage_limit_exceeded',
          `The account would hold ${recordCount} records; the limit is ${limit}.`,
        );
      }
      return {
        previousCursor: formatCursor(user, user.revision),
        cursor: formatCursor(user, revision),
      };
    });
  }
}
