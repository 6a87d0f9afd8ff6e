import type { FileStorage } from '@/platform/storageServices';
import type { ProgressReporter } from '@/progress';
import { countRecordsByType, sumRecordCounts } from '@/storage/backupQueries';

import { type BackupContext, createBackup } from './createBackup';

export const AUTOMATIC_BACKUP_DIRECTORY = 'backups';
const LISTED_BACKUP_COUNT = 3;

export interface AutomaticBackup {
  path: string;
  /** Milliseconds since the epoch, which is also the file's name. */
  createdTime: number;
}

/** Returns the newest three, newest first. */
export async function listAutomaticBackups(
  files: FileStorage,
): Promise<AutomaticBackup[]> {
  const paths = await files.listFiles(AUTOMATIC_BACKUP_DIRECTORY);
  return paths
    .map(path => ({ path, createdTime: Number(/(\d+)\.zip$/.exec(path)?.[1]) }))
    .filter(({ createdTime }) => Number.isFinite(createdTime))
    .sort((left, right) => right.createdTime - left.createdTime)
    .slice(0, LISTED_BACKUP_COUNT);
}

/**
 * Saves the current data on the device before it is replaced. Returns the path,
 * or null when there is no record to lose. It runs a database task of its own, so
 * it must not be called inside one.
 */
export async function writeAutomaticBackup(
  context: BackupContext,
  reportProgress?: ProgressReporter,
): Promise<string | null> {
  const { files } = context.platform;
  if (sumRecordCounts(await context.database.read(countRecordsByType)) === 0) {
    return null;
  }
  const { exportedAt, bytes } = await createBackup(context, reportProgress);

  // Pruning comes first, so a backup that is being restored outlives a failure.
  const listedBackups = await listAutomaticBackups(files);
  for (const path of await files.listFiles(AUTOMATIC_BACKUP_DIRECTORY)) {
    if (!listedBackups.some(backup => backup.path === path)) {
      await files.deleteFile(path);
    }
  }
  // The new file must sort first even if the clock has been set back.
  const createdTime = Math.max(
    Date.parse(exportedAt),
    (listedBackups[0]?.createdTime ?? 0) + 1,
  );
  const path = `${AUTOMATIC_BACKUP_DIRECTORY}/${createdTime}.zip`;
  await files.writeFile(path, bytes);
  return path;
}
