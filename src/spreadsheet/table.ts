import { parseDateCell } from './dateCells';
import { findHeaderIndex } from './headerNames';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';

export interface Sheet {
  name: string;
  /** Includes the empty rows. */
  rows: string[][];
}

export interface TableRow {
  /** As a spreadsheet program numbers it, from 1. */
  number: number;
  cells: string[];
}

export interface Table {
  name: string;
  /** False if no row had two known names. */
  hasKnownHeaders: boolean;
  headers: string[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

/** Returns the non-empty cells of a column; none if `columnIndex` is -1. */
export function listColumnValues(table: Table, columnIndex: number): string[] {
  return table.rows.map(row => row.cells[columnIndex] ?? '').filter(Boolean);
}

/** Returns null for a sheet with nothing below its header. */
export function findTable({ name, rows: allRows }: Sheet): Table | null {
  const rows = allRows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(row => row.cells.some(Boolean));
  if ((rows.at(-1)?.number ?? 0) > MAX_ROW_COUNT) {
    throw new SpreadsheetFileError('tooManyRows');
  }
  if (rows.some(row => row.cells.slice(MAX_COLUMN_COUNT).some(Boolean))) {
    throw new SpreadsheetFileError('tooManyColumns');
  }

  const firstRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => row.cells.slice(0, MAX_COLUMN_COUNT));
  const headerIndex = findHeaderIndex(firstRows);
  const hasKnownHeaders = headerIndex !== -1;
  const firstDataIndex = hasKnownHeaders
    ? headerIndex + 1
    : firstRows.findIndex(
        cells => countFilledCells(cells) > 1 && cells.some(parseDateCell),
      );
  const firstDataCells = firstRows[firstDataIndex];
  if (!firstDataCells && !(hasKnownHeaders && rows[firstDataIndex])) {
    return null;
  }
  const headerCells = firstRows[firstDataIndex - 1] ?? [];
  const headers = hasKnownHeaders
    ? headerCells
    : (firstDataCells ?? []).map((_, index) => headerCells[index] ?? '');
  return { name, hasKnownHeaders, headers, rows: rows.slice(firstDataIndex) };
}
