import { hasActiveSubscription } from '@/account/accountSession';
import type { Account } from '@/api/apiTypes';

import type { SyncFailure, SyncStatus } from './syncStatus';

/** The one thing that the user most needs to know about sync. */
export type SyncCondition =
  | 'signedOut'
  | 'notSubscribed'
  | 'question'
  | 'downloading'
  | 'running'
  | SyncFailure
  | 'hasProblems'
  | 'pending'
  | 'synced';

export interface StoredSyncCounts {
  pendingCount: number;
  unreadableCount: number;
}

export function getSyncCondition(
  account: Account | null,
  status: SyncStatus,
  { pendingCount, unreadableCount }: StoredSyncCounts,
): SyncCondition {
  if (!hasActiveSubscription(account)) {
    return account ? 'notSubscribed' : 'signedOut';
  }
  if (status.question) {
    return 'question';
  }
  if (status.isRunning) {
    return status.download ? 'downloading' : 'running';
  }
  if (status.failure) {
    return status.failure;
  }
  if (status.rejections.length + unreadableCount > 0) {
    return 'hasProblems';
  }
  if (pendingCount > 0) {
    return 'pending';
  }
  // Without a failure or a last sync, the first one is about to start.
  return status.lastPulledAt ? 'synced' : 'running';
}
