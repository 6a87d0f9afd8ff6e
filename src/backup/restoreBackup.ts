import type { AppContext } from '@/appContext';
import type { FeedbackItem } from '@/domain/feedback';
import type { FileStorage } from '@/platform/storageServices';
import {
  createProgressReporter,
  type ProgressListener,
  scaleProgress,
} from '@/progress';
import type { Transaction } from '@/storage/database';
import { removeUnusedPhotos, runWithPhotoLease } from '@/storage/photoStorage';
import { findLiveRecord } from '@/storage/recordReads';
import { feedbackItems } from '@/storage/schema';

import { writeAutomaticBackup } from './automaticBackups';
import type { Backup, RecordLists } from './backupFormat';
import type { BackupContext } from './createBackup';
import { mergeRecords, reviveRecords } from './mergeRecords';
import type { RecordChanges } from './recordChanges';
import { replaceRecords } from './replaceRecords';

export interface RestoreResult extends RecordChanges {
  /** Players that now have no photo because the file lacks it. */
  missingPhotoCount: number;
}

/** Returns the records of `backup`, without the references to unavailable photos. */
async function copyPhotos(
  files: FileStorage,
  { photos, records }: Backup,
): Promise<RecordLists> {
  for (const [path, bytes] of photos) {
    // A photo is immutable, and a failed overwrite would lose the stored one.
    if (!(await files.hasFile(path))) {
      await files.writeFile(path, bytes);
    }
  }
  const players = [];
  for (const player of records.player) {
    const hasPhoto = player.photoUri && (await files.hasFile(player.photoUri));
    players.push(hasPhoto ? player : { ...player, photoUri: null });
  }
  return { ...records, player: players };
}

/** Copies the photos, runs `applyRecords` in one transaction, and removes unused photos. */
async function applyWithPhotos<Result>(
  { database, platform: { files } }: BackupContext,
  backup: Backup,
  applyRecords: (
    transaction: Transaction,
    records: RecordLists,
  ) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithPhotoLease(files, async () => {
      const records = await copyPhotos(files, backup);
      return database.write(transaction => applyRecords(transaction, records));
    });
  } finally {
    // The outcome is already decided, and the next cleanup removes what is left.
    await removeUnusedPhotos(database, files).catch(() => undefined);
  }
}

/** The device that made the backup may have sent a queued item since, so none is queued. */
async function addFeedbackItems(
  { connection }: Transaction,
  items: readonly FeedbackItem[],
): Promise<void> {
  for (const item of items) {
    await connection
      .insert(feedbackItems)
      .values({ ...item, status: 'sent' })
      .onConflictDoNothing();
  }
}

async function countMissingPhotos(
  { connection }: Transaction,
  { records, photos }: Backup,
): Promise<number> {
  let count = 0;
  for (const { id, photoUri } of records.player) {
    if (photoUri && !photos.has(photoUri)) {
      const player = await findLiveRecord(connection, 'player', id);
      count += player?.photoUri === null ? 1 : 0;
    }
  }
  return count;
}

function restoreBackup(
  context: BackupContext,
  backup: Backup,
  applyRecords: (
    transaction: Transaction,
    records: RecordLists,
  ) => Promise<RecordChanges>,
): Promise<RestoreResult> {
  return applyWithPhotos(context, backup, async (transaction, records) => {
    const changes = await applyRecords(transaction, records);
    await addFeedbackItems(transaction, backup.feedbackItems);
    const missingPhotoCount = await countMissingPhotos(transaction, backup);
    return { ...changes, missingPhotoCount };
  });
}

/** "Merge". After a rejection, nothing has changed. */
export function mergeBackup(
  context: BackupContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return restoreBackup(context, backup, (transaction, records) =>
    mergeRecords(transaction, records, createProgressReporter(onProgress)),
  );
}

/** Brings back the records that a merge of `backup` reported in `deletedIds`. */
export function reviveDeletedRecords(
  context: BackupContext,
  backup: Backup,
  deletedIds: ReadonlySet<string>,
): Promise<void> {
  return applyWithPhotos(context, backup, (transaction, records) =>
    reviveRecords(transaction, records, deletedIds, createProgressReporter()),
  );
}

async function backUpAndReplace(
  context: BackupContext,
  backup: Backup,
  options: { isSynced: boolean },
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const reportProgress = createProgressReporter(onProgress);
  const automaticBackupPath = await writeAutomaticBackup(
    context,
    scaleProgress(reportProgress, 0, 0.5),
  );
  const reportRestore = automaticBackupPath
    ? scaleProgress(reportProgress, 0.5, 1)
    : reportProgress;
  const result = await restoreBackup(context, backup, (transaction, records) =>
    replaceRecords(transaction, records, options, reportRestore),
  ).catch(async (error: unknown) => {
    // Failed attempts must not displace the older automatic backups.
    if (automaticBackupPath) {
      const { files } = context.platform;
      await files.deleteFile(automaticBackupPath).catch(() => undefined);
    }
    throw error;
  });
  context.settingsStore.setState(backup.settings ?? {});
  return result;
}

/**
 * "Replace all", after an automatic backup and with sync held off. `isSynced` means
 * that a sync has just succeeded. After a rejection, nothing has changed.
 */
export function replaceWithBackup(
  context: BackupContext & Pick<AppContext, 'syncEngine'>,
  backup: Backup,
  options: { isSynced: boolean },
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return context.syncEngine.runExclusively(() =>
    backUpAndReplace(context, backup, options, onProgress),
  );
}
