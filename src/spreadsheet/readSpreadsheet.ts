import { hasSignature } from '@/bytes';
import type { PickedDocument } from '@/platform/pickerServices';
import { type ProgressReporter, scaleProgress } from '@/progress';
import { hasZipSignature } from '@/zip/readZip';

import { MAX_SPREADSHEET_BYTES } from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';
import { findTable, type Sheet, type Table } from './table';

/** The container of an XLS file, and of an XLSX file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export interface Spreadsheet {
  fileName: string;
  /** Never empty. */
  tables: Table[];
}

/** The readers and their libraries are evaluated on first use, not at app start. */
async function readSheets(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new SpreadsheetFileError('legacyOrEncrypted');
  }
  if (hasZipSignature(bytes)) {
    const { readXlsx } = await import('./readXlsx');
    return readXlsx(bytes, reportProgress);
  }
  const { readCsv } = await import('./readCsv');
  return [{ name: '', rows: readCsv(bytes) }];
}

/** The content decides the format, not the name. Throws `SpreadsheetFileError`. */
export async function readSpreadsheet(
  file: PickedDocument,
  reportProgress: ProgressReporter,
): Promise<Spreadsheet> {
  if (file.byteCount > MAX_SPREADSHEET_BYTES) {
    throw new SpreadsheetFileError('fileTooLarge');
  }
  const sheets = await readSheets(
    await file.readBytes(),
    scaleProgress(reportProgress, 0, 0.9),
  );
  await reportProgress(0.9);
  const tables = sheets.flatMap(sheet => findTable(sheet) ?? []);
  if (tables.length === 0) {
    throw new SpreadsheetFileError('empty');
  }
  return {
    fileName: file.name,
    tables: [
      ...tables.filter(table => table.hasKnownHeaders),
      ...tables.filter(table => !table.hasKnownHeaders),
    ],
  };
}
