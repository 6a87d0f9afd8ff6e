import type { Entry, FileEntry } from '@zip.js/zip.js/index-native.cjs';

import { hasSignature } from '@/bytes';
import type { ProgressReporter } from '@/progress';

import { ZipError } from './ZipError';

/** The signature of a local file header, with which a zip file starts. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export type ZipEntry = FileEntry;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE);
}

/** Lists at most `limit` entries, directories included. */
async function listEntries(bytes: Uint8Array, limit: number): Promise<Entry[]> {
  const { zip } = await import('./zipLibrary');
  const reader = new zip.ZipReader(new zip.Uint8ArrayReader(bytes), {
    // Entry names are lookup keys here, and never become paths.
    filenameValidation: 'tolerant',
  });
  const entries = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (entries.push(entry) === limit) {
        break;
      }
    }
  } catch (error) {
    const isTruncated = (error as Error).message === zip.ERR_EOCDR_NOT_FOUND;
    throw new ZipError(isTruncated ? 'truncated' : 'corrupted', error);
  }
  return entries;
}

/**
 * Returns the file entries by name, with `/` as the separator. Nothing is inflated.
 * Throws `ZipError`.
 */
export async function openZip(
  bytes: Uint8Array,
  maxEntryCount: number,
): Promise<Map<string, ZipEntry>> {
  if (!hasZipSignature(bytes)) {
    throw new ZipError('notZip');
  }
  const entries = await listEntries(bytes, maxEntryCount + 1);
  if (entries.length > maxEntryCount) {
    throw new ZipError('tooManyEntries');
  }
  if (entries.some(entry => entry.encrypted)) {
    throw new ZipError('encrypted');
  }
  return new Map(
    entries
      .filter(entry => !entry.directory)
      .map(entry => [entry.filename.replace(/\\/g, '/'), entry]),
  );
}

/** Returns the declared size of `entries`, which `readEntry` never exceeds. */
export function sumExpandedBytes(entries: Iterable<ZipEntry>): number {
  return [...entries].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
}

/** Inflates `entry`. Throws `ZipError` unless it has its declared size and CRC-32. */
export async function readEntry(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const { zip } = await import('./zipLibrary');
  try {
    return await entry.getData(new zip.Uint8ArrayWriter(), {
      checkCrc32: true,
      onprogress: byteCount => reportProgress(byteCount / entry.compressedSize),
    });
  } catch (error) {
    throw new ZipError('corrupted', error);
  }
}
