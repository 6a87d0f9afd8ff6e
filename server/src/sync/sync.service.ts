import assert from 'node:assert';

import { Inject, Injectable } from '@nestjs/common';

import { ApiException } from '../common/api.exception.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { DatabaseService } from '../database/database.service.js';
import { lockUser } from '../database/lock-user.js';
import type { User } from '../database/schema.js';
import { formatCursor, parseCursor } from './cursor.js';
import { selectNewestVersions, validateBatch } from './push-batch.js';
import {
  buildPageQuery,
  buildUpsertQuery,
  type PageResult,
  type UpsertResult,
} from './record.queries.js';
import type { SyncRecord } from './record.schemas.js';
import {
  MAX_BATCH_SIZE,
  type PullQuery,
  type PushResponse,
} from './sync.dto.js';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  async pushRecords(userId: string, values: unknown[]): Promise<PushResponse> {
    if (values.length > MAX_BATCH_SIZE) {
      throw new ApiException(
        'batch_too_large',
        `records has ${values.length} elements; the limit is ${MAX_BATCH_SIZE}.`,
      );
    }
    const { validRecords, rejected } = validateBatch(values);
    await this.storeRecords(userId, selectNewestVersions(validRecords));
    const accepted = validRecords.map(({ type, id, updatedAt }) => ({
      type,
      id,
      updatedAt,
    }));
    return { accepted, rejected };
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

  /** An account at its limit can still edit and delete the records that it has. */
  private async storeRecords(
    userId: string,
    records: SyncRecord[],
  ): Promise<void> {
    const limit = this.config.MAX_RECORDS_PER_ACCOUNT;
    await this.database.runTransaction(async transaction => {
      const user = await lockUser(transaction, userId);
      const {
        rows: [result],
      } = await transaction.execute<UpsertResult>(
        buildUpsertQuery(user, records),
      );
      if (result && result.recordCount > Math.max(limit, user.recordCount)) {
        throw new ApiException(
          'storage_limit_exceeded',
          `The account would hold ${result.recordCount} records; the limit is ${limit}.`,
        );
      }
    });
  }
}
