import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/ApiError';
import type { FileStorage } from '@/platform/storageServices';
import type { Database, Transaction } from '@/storage/database';

/**
 * What the steps of a sync work with. `signal` aborts on sign-out, an account
 * switch or an exclusive task; after that, nothing of this scope may commit.
 */
export interface SyncScope {
  userId: string;
  signal: AbortSignal;
  api: ApiClient;
  database: Database;
  files: FileStorage;
  /** Lets open screens show a photo, which arrives without a commit. */
  notifyPhotoDownloaded(): void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted({ signal }: SyncScope): void {
  if (signal.aborted) {
    throw new ApiError('aborted');
  }
}

/** Runs `task` in a transaction that rolls back if the scope has been aborted. */
export function writeInScope<Result>(
  scope: SyncScope,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return scope.database.write(async transaction => {
    const result = await task(transaction);
    throwIfAborted(scope);
    return result;
  }, 'sync');
}
