import type { RecordMetadata } from '@/domain/fields';
import {
  RECORD_TYPES,
  type RecordsByType,
  type RecordType,
} from '@/domain/records';
import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
} from '@/progress';
import type { Transaction } from '@/storage/database';
import { getStoredVersions } from '@/storage/recordReads';

import type { RecordLists } from './backupFormat';

export interface RecordChanges {
  addedCount: number;
  updatedCount: number;
  /** Records of the file for which the stored version is the same or, in a merge, newer. */
  keptCount: number;
  /** Stored records that "Replace all" removed because the file lacks them. */
  removedCount: number;
  /** Records of the file that a merge skipped because they were deleted later. */
  deletedIds: Set<string>;
}

export function createRecordChanges(): RecordChanges {
  return {
    addedCount: 0,
    updatedCount: 0,
    keptCount: 0,
    removedCount: 0,
    deletedIds: new Set(),
  };
}

type RecordBatch = RecordsByType[RecordType][];

export async function processRecordBatches(
  records: RecordLists,
  reportProgress: ProgressReporter,
  processBatch: (type: RecordType, batch: RecordBatch) => Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(
    reportProgress,
    RECORD_TYPES.reduce((sum, type) => sum + records[type].length, 0),
  );
  for (const type of RECORD_TYPES) {
    await processInBatches<RecordBatch[number]>(
      records[type],
      addProgress,
      batch => processBatch(type, batch),
    );
  }
}

/** Calls `compareBatch` on each batch of `records` with its stored versions. */
export function compareInBatches(
  { connection }: Transaction,
  records: RecordLists,
  reportProgress: ProgressReporter,
  compareBatch: (
    type: RecordType,
    batch: RecordBatch,
    storedVersions: Map<string, RecordMetadata>,
  ) => void | Promise<void>,
): Promise<void> {
  return processRecordBatches(records, reportProgress, async (type, batch) => {
    const ids = batch.map(record => record.id);
    await compareBatch(
      type,
      batch,
      await getStoredVersions(connection, type, ids),
    );
  });
}
