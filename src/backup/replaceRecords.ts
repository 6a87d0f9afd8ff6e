import { findDefaultPlayer } from '@/domain/player';
import { RECORD_TYPES } from '@/domain/records';
import {
  processInBatches,
  type ProgressReporter,
  scaleProgress,
} from '@/progress';
import {
  countRecordsByType,
  listLiveIds,
  sumRecordCounts,
} from '@/storage/backupQueries';
import { clearRecords } from '@/storage/clearRecords';
import type { Transaction } from '@/storage/database';
import { deleteRecords, putRecords, saveRecords } from '@/storage/recordWrites';
import { syncState } from '@/storage/schema';

import type { RecordLists } from './backupFormat';
import {
  compareInBatches,
  createRecordChanges,
  processRecordBatches,
  type RecordChanges,
} from './recordChanges';

async function countChanges(
  transaction: Transaction,
  records: RecordLists,
  reportProgress: ProgressReporter,
): Promise<RecordChanges> {
  const changes = createRecordChanges();
  await compareInBatches(
    transaction,
    records,
    reportProgress,
    (_type, batch, storedVersions) => {
      for (const { id, updatedAt } of batch) {
        const stored = storedVersions.get(id);
        if (stored?.deletedAt !== null) {
          changes.addedCount++;
        } else {
          const isSame = stored.updatedAt === updatedAt;
          changes[isSame ? 'keptCount' : 'updatedCount']++;
        }
      }
    },
  );
  const storedCounts = await countRecordsByType(transaction.connection);
  changes.removedCount =
    sumRecordCounts(storedCounts) - changes.keptCount - changes.updatedCount;
  return changes;
}

/** Every change is a new edit, so that it wins on the server and the other devices. */
async function replaceAsEdits(
  transaction: Transaction,
  records: RecordLists,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const restoredIds = new Set(records[type].map(({ id }) => id));
    const storedIds = await listLiveIds(transaction.connection, type);
    await processInBatches(
      storedIds.filter(id => !restoredIds.has(id)),
      () => reportProgress(0),
      async ids => {
        await deleteRecords(transaction, type, ids);
      },
    );
  }
  // New timestamps could change which of several flagged players is the default.
  const defaultPlayer = findDefaultPlayer(records.player);
  const player = records.player.map(row => ({
    ...row,
    isDefault: row === defaultPlayer,
  }));
  await processRecordBatches(
    { ...records, player },
    reportProgress,
    (type, batch) => saveRecords(transaction, type, batch),
  );
}

/** No delete is left to push, and without a cursor the next sync asks how to combine. */
async function replaceLocally(
  transaction: Transaction,
  records: RecordLists,
  reportProgress: ProgressReporter,
): Promise<void> {
  await clearRecords(transaction);
  await transaction.connection.update(syncState).set({ cursor: null });
  await processRecordBatches(records, reportProgress, (type, batch) =>
    putRecords(transaction, type, batch, { pending: true }),
  );
}

/** Makes `records` the only live records. `isSynced` means that a sync has just succeeded. */
export async function replaceRecords(
  transaction: Transaction,
  records: RecordLists,
  { isSynced }: { isSynced: boolean },
  reportProgress: ProgressReporter,
): Promise<RecordChanges> {
  const changes = await countChanges(
    transaction,
    records,
    scaleProgress(reportProgress, 0, 0.2),
  );
  const writeRecords = isSynced ? replaceAsEdits : replaceLocally;
  await writeRecords(
    transaction,
    records,
    scaleProgress(reportProgress, 0.2, 1),
  );
  return changes;
}
