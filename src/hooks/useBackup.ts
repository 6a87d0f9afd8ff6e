import { type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { hasActiveSubscription } from '@/account/accountSession';
import { type BackupAttempt, shareBackup } from '@/backup/createBackup';
import {
  countRecordsByType,
  countRecordsChangedSince,
  listPhotoUris,
  type RecordCounts,
} from '@/storage/backupQueries';

import { useAccount } from './useAccount';
import { useAppContext, usePlatform } from './useAppContext';
import {
  type ProgressMutation,
  useProgressMutation,
} from './useProgressMutation';
import { useSetting } from './useSetting';
import { useStorageQuery } from './useStorage';

const REMINDER_RECORD_COUNT = 10;

export type ContentCounts = RecordCounts & { photo: number };

interface BackupSummary {
  counts: ContentCounts;
  /** Records that are newer than the last backup. */
  changedCount: number;
}

export function useBackupSummary(): UseQueryResult<BackupSummary> {
  const [lastBackupAt] = useSetting('lastBackupAt');
  return useStorageQuery(['backupSummary', lastBackupAt], async connection => ({
    counts: {
      ...(await countRecordsByType(connection)),
      photo: (await listPhotoUris(connection)).length,
    },
    changedCount: await countRecordsChangedSince(connection, lastBackupAt),
  }));
}

export function useShareBackup(onSaved: () => void): {
  sharing: ProgressMutation<void>;
  /** The latest attempt. Only the outcome `shared` sets `lastBackupAt`. */
  attempt: BackupAttempt | null;
  /** Also replaces an `unknown` outcome with the user's answer. */
  recordAttempt(attempt: BackupAttempt): void;
} {
  const context = useAppContext();
  const [attempt, setAttempt] = useState<BackupAttempt | null>(null);

  function recordAttempt(nextAttempt: BackupAttempt): void {
    setAttempt(nextAttempt);
    if (nextAttempt.outcome === 'shared') {
      context.settingsStore.setState({ lastBackupAt: nextAttempt.exportedAt });
      onSaved();
    }
  }

  const sharing = useProgressMutation(async (_: void, setProgress) => {
    setAttempt(null);
    recordAttempt(await shareBackup(context, setProgress));
  });
  return { sharing, attempt, recordAttempt };
}

export interface BackupReminder {
  changedCount: number;
  dismissReminder(): void;
}

/**
 * Returns null for a user who syncs, and until enough records are newer than both
 * the last backup and the last dismissal.
 */
export function useBackupReminder(): BackupReminder | null {
  const { clock } = usePlatform();
  const isSyncing = hasActiveSubscription(useAccount());
  const [lastBackupAt] = useSetting('lastBackupAt');
  const [dismissedAt, setDismissedAt] = useSetting('backupReminderDismissedAt');
  const { data } = useStorageQuery(
    ['backupReminder', lastBackupAt, dismissedAt],
    async connection => ({
      sinceBackup: await countRecordsChangedSince(connection, lastBackupAt),
      sinceDismissal: dismissedAt
        ? await countRecordsChangedSince(connection, dismissedAt)
        : Infinity,
    }),
  );
  if (
    isSyncing ||
    !data ||
    Math.min(data.sinceBackup, data.sinceDismissal) < REMINDER_RECORD_COUNT
  ) {
    return null;
  }
  return {
    changedCount: data.sinceBackup,
    dismissReminder: () =>
      setDismissedAt(new Date(clock.getTime()).toISOString()),
  };
}
