import type { ProgressReporter } from '@/progress';
import type { Transaction } from '@/storage/database';
import { reconcileIncomingPlayers } from '@/storage/incomingPlayers';
import { putRecords, saveRecords } from '@/storage/recordWrites';
import { findSyncState } from '@/storage/syncStateRepository';

import type { RecordLists } from './backupFormat';
import {
  compareInBatches,
  createRecordChanges,
  type RecordChanges,
} from './recordChanges';

/** Stores each record that is strictly newer than its stored version. Deletes nothing. */
export async function mergeRecords(
  transaction: Transaction,
  records: RecordLists,
  reportProgress: ProgressReporter,
): Promise<RecordChanges> {
  const changes = createRecordChanges();
  await compareInBatches(
    transaction,
    records,
    reportProgress,
    (type, batch, storedVersions) => {
      const newerRecords = [];
      for (const record of batch) {
        const stored = storedVersions.get(record.id);
        const isLive = stored?.deletedAt === null;
        if (!stored || record.updatedAt > stored.updatedAt) {
          newerRecords.push(record);
          changes[isLive ? 'updatedCount' : 'addedCount']++;
        } else if (isLive) {
          changes.keptCount++;
        } else {
          changes.deletedIds.add(record.id);
        }
      }
      return putRecords(transaction, type, newerRecords, { pending: true });
    },
  );
  await reconcileIncomingPlayers(
    transaction,
    records.player.map(player => player.id),
    { hasSynced: (await findSyncState(transaction.connection)) !== null },
  );
  return changes;
}

/** Stores, as new edits, those of `records` that are in `ids` and still deleted. */
export function reviveRecords(
  transaction: Transaction,
  records: RecordLists,
  ids: ReadonlySet<string>,
  reportProgress: ProgressReporter,
): Promise<void> {
  // As the newest edit, a flagged player would take over from the current default.
  const player = records.player.map(row => ({ ...row, isDefault: false }));
  return compareInBatches(
    transaction,
    { ...records, player },
    reportProgress,
    (type, batch, storedVersions) =>
      saveRecords(
        transaction,
        type,
        batch.filter(
          ({ id }) => ids.has(id) && storedVersions.get(id)?.deletedAt !== null,
        ),
      ),
  );
}
