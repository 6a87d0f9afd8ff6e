import { countRecordsByType } from '@/storage/backupQueries';
import { clearRecords } from '@/storage/clearRecords';
import type { Connection, Transaction } from '@/storage/database';
import { reconcileIncomingPlayers } from '@/storage/incomingPlayers';
import { markAllRecordsPending } from '@/storage/pendingRecords';
import {
  applyPulledRecords,
  clearUnreadableRecords,
  discardDeletions,
} from '@/storage/pulledRecords';
import { findSyncState, saveSyncState } from '@/storage/syncStateRepository';

import type { CloudSnapshot } from './FullDownload';
import type { MergeChoice, MergeQuestion } from './syncStatus';

/** Returns null when `snapshot` can be merged without asking. */
export async function findMergeQuestion(
  connection: Connection,
  userId: string,
  snapshot: CloudSnapshot,
): Promise<MergeQuestion | null> {
  const liveRecords = snapshot.valid.filter(record => !record.deletedAt);
  const isCloudEmpty = liveRecords.length === 0;
  const state = await findSyncState(connection);
  const { game, practice, schedule } = await countRecordsByType(connection);
  if (state === null && (isCloudEmpty || game + practice + schedule === 0)) {
    return null;
  }
  const cloudCounts = { player: 0, team: 0, schedule: 0, game: 0, practice: 0 };
  for (const { type } of liveRecords) {
    cloudCounts[type] += 1;
  }
  const isFromAnotherAccount = state !== null && state.ownerUserId !== userId;
  return { cloudCounts, isCloudEmpty, isFromAnotherAccount };
}

async function mergeSnapshot(
  transaction: Transaction,
  userId: string,
  snapshot: CloudSnapshot,
): Promise<void> {
  const state = await findSyncState(transaction.connection);
  if (state?.ownerUserId !== userId) {
    // A delete that was made outside this account must not delete from it.
    await discardDeletions(transaction);
  }
  await markAllRecordsPending(transaction);
  await applyPulledRecords(transaction, snapshot);
  const playerIds = snapshot.valid
    .filter(record => record.type === 'player')
    .map(record => record.id);
  await reconcileIncomingPlayers(transaction, playerIds, {
    hasSynced: state !== null,
  });
}

/** Stores the records, the owner and the cursor of a full download together. */
export async function applySnapshot(
  transaction: Transaction,
  userId: string,
  snapshot: CloudSnapshot,
  choice: MergeChoice,
): Promise<void> {
  await clearUnreadableRecords(transaction);
  if (choice === 'merge') {
    await mergeSnapshot(transaction, userId, snapshot);
  } else {
    await clearRecords(transaction);
    await applyPulledRecords(transaction, snapshot);
  }
  await saveSyncState(transaction, {
    ownerUserId: userId,
    cursor: snapshot.cursor,
  });
}
