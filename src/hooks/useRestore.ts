import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AutomaticBackup,
  listAutomaticBackups,
} from '@/backup/automaticBackups';
import type { Backup } from '@/backup/backupFormat';
import { readBackup } from '@/backup/readBackup';
import {
  mergeBackup,
  replaceWithBackup,
  type RestoreResult,
  reviveDeletedRecords,
} from '@/backup/restoreBackup';
import type { PickedDocument } from '@/platform/pickerServices';
import { countRecordsByType, sumRecordCounts } from '@/storage/backupQueries';

import { useAppContext, usePlatform } from './useAppContext';
import {
  type ProgressMutation,
  useProgressMutation,
} from './useProgressMutation';
import { useStorageQuery } from './useStorage';

export interface OpenedBackup {
  backup: Backup;
  isAutomatic: boolean;
}

type RestoreChoice = { mode: 'merge' } | { mode: 'replace'; isSynced: boolean };

/** A storage query, because an automatic backup is always followed by a commit. */
export function useAutomaticBackups(): UseQueryResult<AutomaticBackup[]> {
  const { files } = usePlatform();
  return useStorageQuery(['automaticBackups'], () =>
    listAutomaticBackups(files),
  );
}

/** Reads an automatic backup, or with null a file that the user picks. */
export function useOpenBackup(): ProgressMutation<
  OpenedBackup | null,
  AutomaticBackup | null
> {
  const { files, documentPicker } = usePlatform();

  async function findFile(
    automaticBackup: AutomaticBackup | null,
  ): Promise<Omit<PickedDocument, 'name'> | null> {
    if (!automaticBackup) {
      return documentPicker.pickDocument('archive');
    }
    const bytes = await files.readFile(automaticBackup.path);
    return { byteCount: bytes.length, readBytes: async () => bytes };
  }

  return useProgressMutation(async (automaticBackup, setProgress) => {
    const file = await findFile(automaticBackup);
    if (!file) {
      return null;
    }
    setProgress(0);
    const backup = await readBackup(file, setProgress);
    return { backup, isAutomatic: automaticBackup !== null };
  });
}

/** Tries a sync, which decides whether "Replace all" also changes the other devices. */
export function usePrepareReplace(): UseMutationResult<
  { isSynced: boolean; hasRecords: boolean },
  Error,
  void
> {
  const { database, syncEngine } = useAppContext();
  return useMutation({
    async mutationFn() {
      const isSynced = await syncEngine.syncNow();
      const counts = await database.read(countRecordsByType);
      return { isSynced, hasRecords: sumRecordCounts(counts) > 0 };
    },
  });
}

export function useRestoreBackup({
  backup,
  isAutomatic,
}: OpenedBackup): ProgressMutation<RestoreResult, RestoreChoice> {
  const context = useAppContext();
  return useProgressMutation(async (choice, setProgress) => {
    if (choice.mode === 'merge') {
      return mergeBackup(context, backup, setProgress);
    }
    const result = await replaceWithBackup(
      context,
      backup,
      choice,
      setProgress,
    );
    // A picked file is now a full copy of the data. An automatic backup is on
    // this device only, so it keeps the `lastBackupAt` that it restored.
    if (!isAutomatic) {
      context.settingsStore.setState({ lastBackupAt: backup.exportedAt });
    }
    return result;
  });
}

export function useUndeleteRecords(
  backup: Backup,
): UseMutationResult<void, Error, ReadonlySet<string>> {
  const context = useAppContext();
  return useMutation({
    // `mutationFn` holds the whole backup, which is released with its screen.
    gcTime: 0,
    mutationFn: ids => reviveDeletedRecords(context, backup, ids),
  });
}
