import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '@/api/ApiError';
import type { ApiSchemas } from '@/api/apiTypes';
import type { RecordCounts } from '@/storage/backupQueries';
import type { SyncRecord } from '@/storage/syncRecord';

export type SyncFailure =
  | 'offline'
  | 'timeout'
  | 'server'
  | 'cloudFull'
  | 'device';

/** A record that stays on this device, and is pushed again by each sync. */
export interface Rejection {
  record: SyncRecord;
  reason: ApiSchemas['RejectionReason'] | 'photo_refused';
}

export interface DownloadProgress {
  receivedCount: number;
  /** 0 until the first page has arrived. */
  totalCount: number;
}

export type MergeChoice = 'merge' | 'cloudOnly';

export interface MergeQuestion {
  /** The live records of the download. */
  cloudCounts: RecordCounts;
  /** "Use cloud only" is not offered then, since it would only erase the device. */
  isCloudEmpty: boolean;
  isFromAnotherAccount: boolean;
}

export interface SyncStatus {
  isRunning: boolean;
  /** When the last sync that succeeded ended. */
  lastPulledAt: string | null;
  /** Why the last sync failed. */
  failure: SyncFailure | null;
  /** Set from the start of a full download until it has ended. */
  download: DownloadProgress | null;
  /** Nothing is pushed or stored until this is answered. */
  question: MergeQuestion | null;
  rejections: Rejection[];
  /** Photos that a player refers to and the server does not have. */
  missingPhotoCount: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isRunning: false,
  lastPulledAt: null,
  failure: null,
  download: null,
  question: null,
  rejections: [],
  missingPhotoCount: 0,
};

export function createSyncStatusStore(): SyncStatusStore {
  return createStore(() => INITIAL_SYNC_STATUS);
}

export function classifyFailure(
  error: unknown,
  isOnline: boolean,
): SyncFailure {
  if (!(error instanceof ApiError)) {
    return 'device';
  }
  if (error.code === 'storage_limit_exceeded') {
    return 'cloudFull';
  }
  if (!isOnline) {
    return 'offline';
  }
  return error.kind === 'timeout' ? 'timeout' : 'server';
}
