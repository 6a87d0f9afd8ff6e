import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { countRecordsByType, type RecordCounts } from '@/storage/backupQueries';
import { countPendingRecords } from '@/storage/pendingRecords';
import { countUnreadableRecords } from '@/storage/pulledRecords';
import { findSyncState } from '@/storage/syncStateRepository';
import type { StoredSyncCounts } from '@/sync/syncCondition';
import type { MergeChoice, SyncStatus } from '@/sync/syncStatus';

import { useAppContext } from './useAppContext';
import { useStorageQuery } from './useStorage';

interface StoredSyncSummary extends StoredSyncCounts {
  /** The account that this device last synced with. */
  ownerUserId: string | null;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAppContext().syncEngine.statusStore);
}

export function useStoredSyncSummary(): UseQueryResult<StoredSyncSummary> {
  return useStorageQuery(['syncSummary'], async connection => ({
    pendingCount: await countPendingRecords(connection),
    unreadableCount: await countUnreadableRecords(connection),
    ownerUserId: (await findSyncState(connection))?.ownerUserId ?? null,
  }));
}

export function useDeviceRecordCounts(): UseQueryResult<RecordCounts> {
  return useStorageQuery(['deviceRecordCounts'], countRecordsByType);
}

export function useAnswerQuestion(): UseMutationResult<
  void,
  Error,
  MergeChoice
> {
  const { syncEngine } = useAppContext();
  return useMutation({
    mutationFn: (choice: MergeChoice) => syncEngine.answerQuestion(choice),
  });
}
