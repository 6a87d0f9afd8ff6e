import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { AppContext } from '@/appContext';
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

import { assertWithinLimit } from './BackupFileError';
import {
  BACKUP_FORMAT,
  DATA_ENTRY,
  MANIFEST_ENTRY,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
} from './backupFormat';
import { serializeData } from './serializeData';
import { writeZip, type ZipCompression } from './zipWriter';

export type BackupContext = Pick<
  AppContext,
  'database' | 'platform' | 'settingsStore'
>;

export interface BackupFile {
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
  compression: ZipCompression = 'DEFLATE',
): Promise<BackupFile> {
  // One database task, so that no write or photo cleanup runs between its reads.
  const { exportedAt, entries } = await context.database.read(connection =>
    readSnapshot(context, connection, scaleProgress(reportProgress, 0, 0.4)),
  );
  const expandedByteCount = [...entries.values()].reduce(
    (sum, bytes) => sum + bytes.length,
    0,
  );
  assertWithinLimit(entries.size, MAX_ENTRY_COUNT, 'tooManyEntries');
  assertWithinLimit(expandedByteCount, MAX_EXPANDED_BYTES, 'contentTooLarge');
  const bytes = await writeZip(
    entries,
    new Date(exportedAt),
    scaleProgress(reportProgress, 0.4, 1),
    compression,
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
