import { parseDateCell } from './dateCells';
import type { ColumnFields } from './fields';
import { countKnownHeaders } from './headerNames';
import { countFilledCells, type Table, type TableRow } from './table';

const TOTALS_LABEL =
  /^(\S+ )?(totals?|subtotal|sum|average|avg|season|career|합 ?계|총 ?계|총합|소계|누계|통산|평균|전체|계)( \S+)?:?$/i;
const MIN_HEADER_NAME_COUNT = 3;

export interface RowGroups {
  gameRows: TableRow[];
  /** Rows below a header that differs from the first, whose columns mean other things. */
  otherTableRows: TableRow[];
}

function isSameHeader(cells: string[], { headers }: Table): boolean {
  return headers.every(
    (header, index) =>
      header.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}

/** Leaves out title, note and totals rows, and repeats of the header. */
export function groupRows(table: Table, fields: ColumnFields): RowGroups {
  const dateIndex = fields.indexOf('date');
  const opponentIndex = fields.indexOf('opponent');
  const lastWideRow = table.rows
    .filter(row => countFilledCells(row.cells) > 1)
    .at(-1);
  const groups: RowGroups = { gameRows: [], otherTableRows: [] };
  let currentRows = groups.gameRows;

  function isSummaryRow(row: TableRow): boolean {
    const { cells } = row;
    const dateCell = cells[dateIndex] ?? '';
    const opponentCell = cells[opponentIndex] ?? '';
    const labels = [cells.find(Boolean) ?? '', dateCell, opponentCell];
    return (
      countFilledCells(cells) === 1 ||
      labels.some(label => TOTALS_LABEL.test(label)) ||
      (row === lastWideRow && dateCell === '' && opponentCell === '')
    );
  }

  for (const row of table.rows) {
    const dateCell = row.cells[dateIndex] ?? '';
    if (/^\d{4}-\d\d-\d\d$/.test(dateCell) || parseDateCell(dateCell)) {
      currentRows.push(row);
    } else if (isSameHeader(row.cells, table)) {
      currentRows = groups.gameRows;
    } else if (countKnownHeaders(row.cells) >= MIN_HEADER_NAME_COUNT) {
      currentRows = groups.otherTableRows;
    } else if (!isSummaryRow(row)) {
      currentRows.push(row);
    }
  }
  return groups;
}
