import { parseDateCell } from './dateCells';
import {
  countKnownHeaders,
  findHeaderIndex,
  matchHeader,
  MIN_KNOWN_HEADER_COUNT,
} from './headerNames';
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
  /** The non-empty rows above the header. */
  titleRows: TableRow[];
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

/** True for a header on two rows, where the date's cell is merged over both. */
function isSplitHeader(upper: string[] = [], lower: string[] = []): boolean {
  return (
    upper.some(
      (cell, index) => matchHeader(cell)?.field === 'date' && !lower[index],
    ) &&
    countKnownHeaders(lower) >= MIN_KNOWN_HEADER_COUNT &&
    ![...upper, ...lower].some(parseDateCell)
  );
}

interface HeaderRows {
  headers: string[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function findNamedHeader(rows: string[][]): HeaderRows | null {
  const index = findHeaderIndex(rows);
  const headers = rows[index];
  if (!headers) {
    return null;
  }
  const startIndex = [index - 1, index].find(upperIndex =>
    isSplitHeader(rows[upperIndex], rows[upperIndex + 1]),
  );
  if (startIndex === undefined) {
    return { headers, startIndex: index, endIndex: index + 1 };
  }
  const [upper = [], lower = []] = rows.slice(startIndex);
  return {
    headers: Array.from(
      { length: Math.max(upper.length, lower.length) },
      (_, columnIndex) => lower[columnIndex] || upper[columnIndex] || '',
    ),
    startIndex,
    endIndex: startIndex + 2,
  };
}

/** Takes the row above the first dated row, if there is one, as the header. */
function findUnnamedHeader(rows: string[][]): HeaderRows | null {
  const endIndex = rows.findIndex(
    cells => countFilledCells(cells) > 1 && cells.some(parseDateCell),
  );
  const headers = rows[endIndex]?.map(
    (_, columnIndex) => rows[endIndex - 1]?.[columnIndex] ?? '',
  );
  return headers ? { headers, startIndex: endIndex, endIndex } : null;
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
  const namedHeader = findNamedHeader(firstRows);
  const header = namedHeader ?? findUnnamedHeader(firstRows);
  if (!header || header.endIndex === rows.length) {
    return null;
  }
  return {
    name,
    hasKnownHeaders: namedHeader !== null,
    titleRows: rows.slice(0, header.startIndex),
    headers: header.headers,
    rows: rows.slice(header.endIndex),
  };
}
