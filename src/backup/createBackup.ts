import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { AppContext } from '@/appContext';
import { sumLengths } from '@/bytes';
import { toCalendarDate } from '@/domain/calendarDate';
import {
  createProgressReporter,
  type ProgressListener,
  type ProgressReporter,
  scaleProgress,
} from '@/progress';
import type { ShareOutcome } from '@/platform/sharingServices';
import { listPhotoUris } from '@/storage/backupQueries';
import type { Connection } from '@/storage/database';
import { writeZip } from '@/zip/writeZip';

import { assertWithinLimit } from './BackupFileError';
import {
  BACKUP_FORMAT,
  BYTES_PER_MEGABYTE,
  DATA_ENTRY,
  MANIFEST_ENTRY,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
} from './backupFormat';
import { serializeData } from './serializeData';

/**
 * Compression takes several times as long as the rest of a backup, so it is used only
 * to stay within the file size limit. The margin is for the zip headers.
 */
const MAX_UNCOMPRESSED_BYTES = MAX_FILE_BYTES - BYTES_PER_MEGABYTE;

export type BackupContext = Pick<
  AppContext,
  'database' | 'platform' | 'settingsStore'
>;

interface BackupFile {
  exportedAt: string;
  bytes: Uint8Array;
}

async function readSnapshot(
  { platform, settingsStore }: BackupContext,
  connection: Connection,
  reportProgress: ProgressReporter,
): Promise<{ exportedAt: string; entries: Map<string, Uint8Array> }> {
  const exportedAt = new Date(platform.clock.getTime()).toISOString();
  const settings = settingsStore.getState();
  const data = await serializeData(connection, settings, reportProgress);
  const manifest = {
    format: BACKUP_FORMAT,
    exportedAt,
    appVersion: platform.device.appVersion,
    counts: data.counts,
  };
  const entries = new Map<string, Uint8Array>([
    [MANIFEST_ENTRY, utf8fromString(JSON.stringify(manifest, null, 2))],
    [DATA_ENTRY, data.bytes],
  ]);
  for (const photoUri of await listPhotoUris(connection)) {
    // A synced player can arrive before its photo.
    if (await platform.files.hasFile(photoUri)) {
      entries.set(photoUri, await platform.files.readFile(photoUri));
    }
  }
  return { exportedAt, entries };
}

/** Throws `BackupFileError` instead of returning a file that restore would refuse. */
export async function createBackup(
  context: BackupContext,
  reportProgress: ProgressReporter = createProgressReporter(),
): Promise<BackupFile> {
  // One database task, so that no write or photo cleanup runs between its reads.
  const { exportedAt, entries } = await context.database.read(connection =>
    readSnapshot(context, connection, scaleProgress(reportProgress, 0, 0.8)),
  );
  const expandedByteCount = sumLengths([...entries.values()]);
  assertWithinLimit(entries.size, MAX_ENTRY_COUNT, 'tooManyEntries');
  assertWithinLimit(expandedByteCount, MAX_EXPANDED_BYTES, 'contentTooLarge');
  const bytes = await writeZip(
    entries,
    {
      date: new Date(exportedAt),
      isCompressed: expandedByteCount > MAX_UNCOMPRESSED_BYTES,
    },
    scaleProgress(reportProgress, 0.8, 1),
  );
  assertWithinLimit(bytes.length, MAX_FILE_BYTES, 'fileTooLarge');
  return { exportedAt, bytes };
}

export interface BackupAttempt {
  exportedAt: string;
  outcome: ShareOutcome;
}

/** Creates a backup and opens the share sheet. */
export async function shareBackup(
  context: BackupContext,
  onProgress?: ProgressListener,
): Promise<BackupAttempt> {
  const { exportedAt, bytes } = await createBackup(
    context,
    createProgressReporter(onProgress),
  );
  onProgress?.(1);
  const outcome = await context.platform.shareSheet.shareFile({
    fileName: `dugout-notes-backup-${toCalendarDate(exportedAt)}.zip`,
    mimeType: 'application/zip',
    bytes,
  });
  return { exportedAt, outcome };
}
