import { ApiError } from '@/api/ApiError';
import type { ApiSchemas } from '@/api/apiTypes';
import type { Transaction } from '@/storage/database';
import {
  acknowledgeRecords,
  formatRecordKey,
  listPendingKeys,
  listSyncRecords,
} from '@/storage/pendingRecords';
import { countUnreadableRecords } from '@/storage/pulledRecords';
import type { SyncRecord } from '@/storage/syncRecord';
import { findCursor, saveSyncState } from '@/storage/syncStateRepository';

import { uploadPhoto } from './photoTransfer';
import { type SyncScope, throwIfAborted, writeInScope } from './syncScope';
import type { Rejection } from './syncStatus';

/** Below the server's limit of 500, so that a batch fits the timeout on a slow uplink. */
const PUSH_BATCH_SIZE = 200;

interface PushResult {
  rejections: Rejection[];
  /** Failures that held back some records only. The rest of the sync still runs. */
  errors: unknown[];
}

/** Returns `records` without the players whose photo did not reach the server. */
async function uploadPhotos(
  scope: SyncScope,
  records: SyncRecord[],
  result: PushResult,
): Promise<SyncRecord[]> {
  const readyRecords = [];
  for (const record of records) {
    try {
      if ('photoUri' in record && record.photoUri !== null) {
        await uploadPhoto(scope, record.photoUri);
      }
      readyRecords.push(record);
    } catch (error) {
      throwIfAborted(scope);
      if (error instanceof ApiError && !error.isTransient) {
        result.rejections.push({ record, reason: 'photo_refused' });
      } else {
        result.errors.push(error);
      }
    }
  }
  return readyRecords;
}

/**
 * Moves the cursor past a push that no unpulled write precedes, so that the pull
 * does not bring the same records back. An unreadable record prevents this,
 * because only the pull removes one that the push has replaced.
 */
async function skipPushedRecords(
  transaction: Transaction,
  ownerUserId: string,
  { previousCursor, cursor }: ApiSchemas['PushResponse'],
): Promise<void> {
  const { connection } = transaction;
  if (
    (await findCursor(connection, ownerUserId)) === previousCursor &&
    (await countUnreadableRecords(connection)) === 0
  ) {
    await saveSyncState(transaction, { ownerUserId, cursor });
  }
}

async function pushBatch(
  scope: SyncScope,
  records: SyncRecord[],
  result: PushResult,
): Promise<void> {
  try {
    const response = await scope.api.pushRecords({ records }, scope.signal);
    for (const { index, reason } of response.rejected) {
      const record = records[index];
      if (record) {
        result.rejections.push({ record, reason });
      }
    }
    const acceptedKeys = new Set(response.accepted.map(formatRecordKey));
    await writeInScope(scope, async transaction => {
      await acknowledgeRecords(
        transaction,
        records.filter(record => acceptedKeys.has(formatRecordKey(record))),
      );
      await skipPushedRecords(transaction, scope.userId, response);
    });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'storage_limit_exceeded') {
      // The server has stored the batch's edits and deletes, and the pull clears their flags.
      result.errors.push(error);
    } else {
      throw error;
    }
  }
}

/** Pushes the records that are pending now. Later edits wait for the next sync. */
export async function pushChanges(scope: SyncScope): Promise<PushResult> {
  const result: PushResult = { rejections: [], errors: [] };
  const keys = await scope.database.read(listPendingKeys);
  for (let start = 0; start < keys.length; start += PUSH_BATCH_SIZE) {
    const records = await scope.database.read(connection =>
      listSyncRecords(connection, keys.slice(start, start + PUSH_BATCH_SIZE)),
    );
    const readyRecords = await uploadPhotos(scope, records, result);
    if (readyRecords.length > 0) {
      await pushBatch(scope, readyRecords, result);
    }
  }
  return result;
}
