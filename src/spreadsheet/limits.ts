import { BYTES_PER_MEGABYTE } from '@/backup/backupFormat';

import { SpreadsheetFileError } from './SpreadsheetFileError';

export const MAX_SPREADSHEET_BYTES = 8 * BYTES_PER_MEGABYTE;
/** Applies to the XML inside an XLSX file. */
export const MAX_WORKBOOK_XML_BYTES = 24 * BYTES_PER_MEGABYTE;
export const MAX_WORKBOOK_ENTRY_COUNT = 2000;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
/** The header row is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export function isCellWithinLimits(
  rowIndex: number,
  columnIndex: number,
): boolean {
  return rowIndex < MAX_ROW_COUNT && columnIndex < MAX_COLUMN_COUNT;
}

export function assertCellWithinLimits(
  rowIndex: number,
  columnIndex: number,
): void {
  if (!isCellWithinLimits(rowIndex, columnIndex)) {
    throw new SpreadsheetFileError(
      rowIndex < MAX_ROW_COUNT ? 'tooManyColumns' : 'tooManyRows',
    );
  }
}
