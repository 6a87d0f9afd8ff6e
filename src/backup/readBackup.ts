import { z } from 'zod';

import { timestampSchema } from '@/domain/fields';
import type { PickedDocument } from '@/platform/pickerServices';
import {
  createProgressReporter,
  type ProgressListener,
  type ProgressReporter,
  scaleProgress,
} from '@/progress';
import {
  openZip,
  readEntry,
  sumExpandedBytes,
  type ZipEntry,
} from '@/zip/readZip';
import { ZipError } from '@/zip/ZipError';

import { assertWithinLimit, BackupFileError } from './BackupFileError';
import {
  type Backup,
  BACKUP_FORMAT,
  DATA_ENTRY,
  MANIFEST_ENTRY,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
} from './backupFormat';
import { decodeUtf8 } from './decodeUtf8';
import { parseData } from './parseData';
import { readPhotos } from './readPhotos';

const jsonObjectSchema = z.record(z.string(), z.unknown());

/** Zipping an unzipped backup again puts its files in a directory. This removes it. */
function getBackupEntries(
  entries: Map<string, ZipEntry>,
): Map<string, ZipEntry> {
  const [root, otherRoot] = [...entries.keys()]
    .filter(name => `/${name}`.endsWith(`/${MANIFEST_ENTRY}`))
    .map(name => name.slice(0, -MANIFEST_ENTRY.length))
    .filter(directory => !directory.includes('__MACOSX/'));
  if (root === undefined) {
    throw new BackupFileError({ reason: 'notBackup' });
  }
  if (otherRoot !== undefined) {
    const hasData = entries.has(otherRoot + DATA_ENTRY);
    throw new BackupFileError({
      reason: hasData ? 'multipleBackups' : 'notBackup',
    });
  }
  return new Map(
    [...entries]
      .filter(([name]) => name.startsWith(root))
      // macOS decomposes Hangul in file names.
      .map(([name, entry]) => [name.slice(root.length).normalize(), entry]),
  );
}

async function readJsonEntry(
  entries: Map<string, ZipEntry>,
  name: string,
  reportProgress: ProgressReporter,
): Promise<Record<string, unknown>> {
  const entry = entries.get(name);
  if (!entry) {
    throw new BackupFileError({ reason: 'missingPart', part: name });
  }
  const bytes = await readEntry(entry, scaleProgress(reportProgress, 0, 0.8));
  try {
    const text = await decodeUtf8(bytes, scaleProgress(reportProgress, 0.8, 1));
    return jsonObjectSchema.parse(JSON.parse(text));
  } catch {
    throw new BackupFileError({ reason: 'invalidJson', part: name });
  }
}

/** Returns `exportedAt`. A later format may change any other field, so `format` comes first. */
function parseManifest({
  format,
  exportedAt,
}: Record<string, unknown>): string {
  if (typeof format === 'number' && format > BACKUP_FORMAT) {
    throw new BackupFileError({ reason: 'newerFormat' });
  }
  if (format !== BACKUP_FORMAT) {
    throw new BackupFileError({ reason: 'notBackup' });
  }
  const { data: timestamp } = timestampSchema.safeParse(exportedAt);
  if (!timestamp) {
    throw new BackupFileError({ reason: 'invalidPart', part: 'exportedAt' });
  }
  return timestamp;
}

async function readArchive(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  const createStep = (start: number, end: number): ProgressReporter =>
    scaleProgress(reportProgress, start, end);

  const allEntries = await openZip(bytes, MAX_ENTRY_COUNT);
  assertWithinLimit(
    sumExpandedBytes(allEntries.values()),
    MAX_EXPANDED_BYTES,
    'contentTooLarge',
  );
  const entries = getBackupEntries(allEntries);
  const exportedAt = parseManifest(
    await readJsonEntry(entries, MANIFEST_ENTRY, createStep(0, 0.05)),
  );
  const data = await parseData(
    await readJsonEntry(entries, DATA_ENTRY, createStep(0.05, 0.3)),
    createStep(0.3, 0.95),
  );
  const { players, photos } = await readPhotos(
    entries,
    data.records.player,
    createStep(0.95, 1),
  );
  const records = { ...data.records, player: players };
  return { ...data, records, exportedAt, photos };
}

/** Reads and validates a whole file, and changes nothing. Throws `BackupFileError`. */
export async function readBackup(
  file: Pick<PickedDocument, 'byteCount' | 'readBytes'>,
  onProgress?: ProgressListener,
): Promise<Backup> {
  assertWithinLimit(file.byteCount, MAX_FILE_BYTES, 'fileTooLarge');
  const bytes = await file.readBytes();
  try {
    return await readArchive(bytes, createProgressReporter(onProgress));
  } catch (error) {
    throw error instanceof ZipError
      ? new BackupFileError({ reason: error.problem })
      : error;
  }
}
