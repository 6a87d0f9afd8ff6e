import { buf as updateCrc32 } from 'crc-32';
import type { JSZipObject } from 'jszip';

import type { ProgressReporter } from '@/progress';

import { assertWithinLimit, BackupFileError } from './BackupFileError';
import { MAX_ENTRY_COUNT, MAX_EXPANDED_BYTES } from './backupFormat';
import { consumeStream, loadZipLibrary } from './zipLibrary';

export const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04] as const;
const CENTRAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x01, 0x02] as const;
const SCAN_BLOCK_BYTES = 64 * 1024;

export interface ZipEntry {
  /** As declared. `readEntry` fails if the content differs. */
  crc32: number;
  byteCount: number;
  source: JSZipObject;
}

export function hasSignature(
  bytes: Uint8Array,
  offset: number,
  signature: readonly number[],
): boolean {
  return signature.every((byte, index) => bytes[offset + index] === byte);
}

/** JSZip parses every central header in one step, whatever count the file declares. */
async function checkEntryCount(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<void> {
  const [firstByte] = CENTRAL_HEADER_SIGNATURE;
  let headerCount = 0;
  for (let start = 0; start < bytes.length; start += SCAN_BLOCK_BYTES) {
    const block = bytes.subarray(start, start + SCAN_BLOCK_BYTES);
    let index = block.indexOf(firstByte);
    while (index !== -1) {
      if (hasSignature(bytes, start + index, CENTRAL_HEADER_SIGNATURE)) {
        headerCount++;
      }
      index = block.indexOf(firstByte, index + 1);
    }
    assertWithinLimit(headerCount, MAX_ENTRY_COUNT, 'tooManyEntries');
    await reportProgress(start / bytes.length);
  }
}

function toOpenError(bytes: Uint8Array, error: unknown): BackupFileError {
  if (!hasSignature(bytes, 0, LOCAL_HEADER_SIGNATURE)) {
    return new BackupFileError({ reason: 'notZip' });
  }
  // JSZip's errors differ in their messages only.
  const message = String(error);
  if (message.includes('Encrypted')) {
    return new BackupFileError({ reason: 'encrypted' });
  }
  const isTruncated = /end of central directory|End of data/.test(message);
  return new BackupFileError({
    reason: isTruncated ? 'truncated' : 'corrupted',
  });
}

/** Returns the file entries by name, with `/` as the separator. Nothing is inflated. */
export async function openZip(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Map<string, ZipEntry>> {
  await checkEntryCount(bytes, reportProgress);
  const Zip = await loadZipLibrary();
  const zip = await Zip.loadAsync(bytes).catch((error: unknown) => {
    throw toOpenError(bytes, error);
  });

  const entries = new Map<string, ZipEntry>();
  let expandedByteCount = 0;
  for (const source of Object.values(zip.files).filter(file => !file.dir)) {
    const { crc32 = 0, uncompressedSize = 0 } = source._data;
    // JSZip reads the size as a signed integer, so 2 GB and above is negative.
    expandedByteCount += uncompressedSize < 0 ? Infinity : uncompressedSize;
    const name = source.name.replace(/\\/g, '/');
    entries.set(name, { crc32, byteCount: uncompressedSize, source });
  }
  assertWithinLimit(expandedByteCount, MAX_EXPANDED_BYTES, 'contentTooLarge');
  return entries;
}

/**
 * Inflates `entry` and verifies its CRC-32. It stops at the first chunk past the
 * declared size, so a false header cannot defeat the limit of `openZip`.
 */
export async function readEntry(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  let crc32 = 0;
  const stream = entry.source.internalStream('uint8array');
  await consumeStream(stream, reportProgress, chunk => {
    // Throws a RangeError when `chunk` does not fit.
    bytes.set(chunk, offset);
    offset += chunk.length;
    crc32 = updateCrc32(chunk, crc32);
  }).catch(() => {
    throw new BackupFileError({ reason: 'corrupted' });
  });
  if (crc32 !== entry.crc32) {
    throw new BackupFileError({ reason: 'corrupted' });
  }
  return bytes;
}
