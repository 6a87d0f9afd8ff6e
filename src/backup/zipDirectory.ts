/**
 * Reads the central directory of a zip file (PKWARE APPNOTE 4.3.12 to 4.3.16).
 * JSZip has no public accessor for an entry's size or CRC-32, and its own CRC check
 * inflates every entry with no size limit and no way to pause.
 */
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { assertWithinLimit, BackupFileError } from './BackupFileError';
import { MAX_ENTRY_COUNT } from './backupFormat';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Marks a 32-bit field whose value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  compressedBytes: Uint8Array;
  /** Signed, as the `crc-32` package computes it. */
  crc32: number;
  /** The declared size. `readEntry` fails if the content differs. */
  byteCount: number;
}

/** Little-endian reads, which throw a RangeError outside `bytes`. */
class FieldReader {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readUint16(offset: number): number {
    return this.view.getUint16(offset, true);
  }

  readUint32(offset: number): number {
    return this.view.getUint32(offset, true);
  }

  readInt32(offset: number): number {
    return this.view.getInt32(offset, true);
  }

  readUint64(offset: number): number {
    return this.readUint32(offset) + this.readUint32(offset + 4) * 2 ** 32;
  }

  readBytes(offset: number, byteCount: number): Uint8Array {
    return this.bytes.subarray(offset, offset + byteCount);
  }
}

function findEndRecord(file: FieldReader): number {
  const lastOffset = file.bytes.length - END_RECORD_BYTES;
  const firstOffset = Math.max(lastOffset - MAX_COMMENT_BYTES, 0);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (file.readUint32(offset) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new BackupFileError({ reason: 'truncated' });
}

function locateDirectory(file: FieldReader): { start: number; size: number } {
  const endRecord = findEndRecord(file);
  const locator = endRecord - ZIP64_LOCATOR_BYTES;
  if (locator >= 0 && file.readUint32(locator) === ZIP64_LOCATOR_SIGNATURE) {
    const zip64EndRecord = file.readUint64(locator + 8);
    return {
      size: file.readUint64(zip64EndRecord + 40),
      start: file.readUint64(zip64EndRecord + 48),
    };
  }
  return {
    size: file.readUint32(endRecord + 12),
    start: file.readUint32(endRecord + 16),
  };
}

/** Returns the offset of the first value in the ZIP64 field of `extraFields`. */
function findZip64Values(extraFields: FieldReader): number {
  let offset = 0;
  while (extraFields.readUint16(offset) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.readUint16(offset + 2);
  }
  return offset + 4;
}

/** Returns the entry of the central header at `header`, and the next header's offset. */
function readCentralHeader(
  file: FieldReader,
  header: number,
): { entry: ZipEntry; nextHeader: number } {
  if (file.readUint32(header) !== CENTRAL_HEADER_SIGNATURE) {
    throw new BackupFileError({ reason: 'corrupted' });
  }
  // The lowest bit of the flags marks an encrypted entry.
  if (file.readUint16(header + 8) % 2 === 1) {
    throw new BackupFileError({ reason: 'encrypted' });
  }
  const nameLength = file.readUint16(header + 28);
  const extraLength = file.readUint16(header + 30);
  const commentLength = file.readUint16(header + 32);
  const nameOffset = header + CENTRAL_HEADER_BYTES;
  const extraOffset = nameOffset + nameLength;
  const extraFields = new FieldReader(file.readBytes(extraOffset, extraLength));

  // The ZIP64 field holds only the marked values, in the order of the calls below.
  let zip64Index = 0;
  function readExtendedField(offset: number): number {
    const value = file.readUint32(offset);
    return value === ZIP64_MARKER
      ? extraFields.readUint64(findZip64Values(extraFields) + 8 * zip64Index++)
      : value;
  }
  const byteCount = readExtendedField(header + 24);
  const compressedByteCount = readExtendedField(header + 20);
  const localHeader = readExtendedField(header + 42);

  // The local header has its own name and extra field lengths.
  const contentOffset =
    localHeader +
    LOCAL_HEADER_BYTES +
    file.readUint16(localHeader + 26) +
    file.readUint16(localHeader + 28);
  return {
    entry: {
      // A wrapper directory can be named in a legacy encoding.
      name: utf8toStringLoose(file.readBytes(nameOffset, nameLength)),
      compressionMethod: file.readUint16(header + 10),
      compressedBytes: file.readBytes(contentOffset, compressedByteCount),
      crc32: file.readInt32(header + 16),
      byteCount,
    },
    nextHeader: extraOffset + extraLength + commentLength,
  };
}

/** Returns every entry, directories included. Throws `BackupFileError`. */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const file = new FieldReader(bytes);
  const entries: ZipEntry[] = [];
  try {
    const { start, size } = locateDirectory(file);
    let header = start;
    while (header < start + size) {
      const { entry, nextHeader } = readCentralHeader(file, header);
      entries.push(entry);
      assertWithinLimit(entries.length, MAX_ENTRY_COUNT, 'tooManyEntries');
      header = nextHeader;
    }
  } catch (error) {
    throw error instanceof RangeError
      ? new BackupFileError({ reason: 'corrupted' })
      : error;
  }
  return entries;
}
