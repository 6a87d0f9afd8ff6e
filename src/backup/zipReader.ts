import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'pako';

import type { ProgressReporter } from '@/progress';

import { assertWithinLimit, BackupFileError } from './BackupFileError';
import { MAX_EXPANDED_BYTES } from './backupFormat';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

/** The signature of a local file header, with which a zip file starts. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04] as const;
const STORED_METHOD = 0;
const INPUT_BLOCK_BYTES = 8 * 1024;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the file entries by name, with `/` as the separator. Nothing is inflated. */
export function openZip(bytes: Uint8Array): Map<string, ZipEntry> {
  if (!hasZipSignature(bytes)) {
    throw new BackupFileError({ reason: 'notZip' });
  }
  const entries = readZipDirectory(bytes);
  assertWithinLimit(
    entries.reduce((sum, entry) => sum + entry.byteCount, 0),
    MAX_EXPANDED_BYTES,
    'contentTooLarge',
  );
  return new Map(
    entries
      .map(entry => [entry.name.replace(/\\/g, '/'), entry] as const)
      .filter(([name]) => !name.endsWith('/')),
  );
}

/**
 * Inflates `entry` and verifies its size and CRC-32. It stops at the first chunk
 * past the declared size, so a false header cannot defeat the limit of `openZip`.
 */
export async function readEntry(
  { compressionMethod, compressedBytes, byteCount, crc32 }: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let outputByteCount = 0;
  let outputCrc32 = 0;
  function appendChunk(chunk: Uint8Array): void {
    if (outputByteCount + chunk.length > byteCount) {
      throw new BackupFileError({ reason: 'corrupted' });
    }
    bytes.set(chunk, outputByteCount);
    outputByteCount += chunk.length;
    outputCrc32 = updateCrc32(chunk, outputCrc32);
  }

  // After invalid input the inflater emits nothing, which fails the checks below.
  const inflater = new Inflate({ raw: true });
  inflater.onData = appendChunk;
  const inputByteCount = compressedBytes.length;
  for (let start = 0; start < inputByteCount; start += INPUT_BLOCK_BYTES) {
    const block = compressedBytes.subarray(start, start + INPUT_BLOCK_BYTES);
    if (compressionMethod === STORED_METHOD) {
      appendChunk(block);
    } else {
      inflater.push(block);
    }
    await reportProgress(start / inputByteCount);
  }
  if (outputByteCount !== byteCount || outputCrc32 !== crc32) {
    throw new BackupFileError({ reason: 'corrupted' });
  }
  return bytes;
}
