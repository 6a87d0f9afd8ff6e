import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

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

import { useAppContext } from './useAppContext';
import { useStorageQuery } from './useStorage';

/** A whole backup is held in memory, so it is released with its screen. */
const NO_CACHE = { gcTime: 0 };

export interface OpenedBackup {
  backup: Backup;
  isAutomatic: boolean;
}

export type RestoreChoice =
  | { mode: 'merge' }
  | { mode: 'replace'; isSynced: boolean };

/** A storage query, because an automatic backup is always followed by a commit. */
export function useAutomaticBackups(): UseQueryResult<AutomaticBackup[]> {
  const { files } = useAppContext().platform;
  return useStorageQuery(['automaticBackups'], () =>
    listAutomaticBackups(files),
  );
}

/**
 * `opening.mutate` reads an automatic backup, or with null a file that the user
 * picks. `progress` is null until there is a file to read.
 */
export function useOpenBackup(): {
  opening: UseMutationResult<
    OpenedBackup | null,
    Error,
    AutomaticBackup | null
  >;
  progress: number | null;
} {
  const { files, documentPicker } = useAppContext().platform;
  const [progress, setProgress] = useState<number | null>(null);

  async function findFile(
    automaticBackup: AutomaticBackup | null,
  ): Promise<Omit<PickedDocument, 'name'> | null> {
    if (!automaticBackup) {
      return documentPicker.pickDocument('archive');
    }
    const bytes = await files.readFile(automaticBackup.path);
    return { byteCount: bytes.length, readBytes: async () => bytes };
  }

  const opening = useMutation({
    ...NO_CACHE,
    onMutate: () => setProgress(null),
    async mutationFn(automaticBackup: AutomaticBackup | null) {
      const file = await findFile(automaticBackup);
      if (!file) {
        return null;
      }
      setProgress(0);
      const backup = await readBackup(file, setProgress);
      return { backup, isAutomatic: automaticBackup !== null };
    },
  });
  return { opening, progress };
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

export function useRestoreBackup({ backup, isAutomatic }: OpenedBackup): {
  restoration: UseMutationResult<RestoreResult, Error, RestoreChoice>;
  progress: number;
} {
  const context = useAppContext();
  const [progress, setProgress] = useState(0);
  const restoration = useMutation({
    ...NO_CACHE,
    onMutate: () => setProgress(0),
    async mutationFn(choice: RestoreChoice) {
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
    },
  });
  return { restoration, progress };
}

export function useReviveRecords(
  backup: Backup,
): UseMutationResult<void, Error, ReadonlySet<string>> {
  const context = useAppContext();
  return useMutation({
    ...NO_CACHE,
    mutationFn: ids => reviveDeletedRecords(context, backup, ids),
  });
}
