import { parseSeason, parseText } from './cellValues';
import { parseDateCell, parseYear } from './dateCells';
import type { ColumnFields } from './fields';
import { countKnownHeaders } from './headerNames';
import { countFilledCells, type Table, type TableRow } from './table';

const TOTALS_LABEL =
  /^(\S+ )?(totals?|subtotal|sum|average|avg|season|career|합 ?계|총 ?계|총합|소계|누계|통산|평균|전체|계)( \S+)?:?$/i;
const MIN_HEADER_NAME_COUNT = 3;
const YEAR_HEADING =
  /^[[(<#\s]*(?:season )?(\d{4}) ?(?:년도?)? ?(?:season|시즌)?(?: 기록)?[\])>:\s]*$/i;
const TWO_DIGIT_SEASON = /^'?(\d\d) ?(?:년도?|시즌)?$/;

/** A merged cell has its value in its first row only, so these carry over to later rows. */
interface RowContext {
  /** For a date without a year: from the nearest season cell or year heading. */
  year: number | null;
  /** Empty if no row so far names a player. */
  playerName: string;
}

export type GameRow = TableRow & RowContext;

export interface RowGroups {
  gameRows: GameRow[];
  /** Rows below a header that differs from the first, whose columns mean other things. */
  otherTableRows: TableRow[];
}

function isSameHeader(cells: string[], { headers }: Table): boolean {
  return headers.every(
    (header, index) =>
      header.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}

/** Returns the year of a row that holds only "2025" or "2025 시즌". */
function parseYearHeading({ cells }: TableRow): number | null {
  const match = YEAR_HEADING.exec(cells.find(Boolean) ?? '');
  return match && countFilledCells(cells) === 1 ? Number(match[1]) : null;
}

function parseSeasonYear(cell: string): number | null {
  const [, digits] = TWO_DIGIT_SEASON.exec(cell) ?? [];
  return digits ? parseYear(digits) : parseSeason(cell);
}

/** Leaves out title, note and totals rows, and repeats of the header. */
export function groupRows(table: Table, fields: ColumnFields): RowGroups {
  const dateIndex = fields.indexOf('date');
  const opponentIndex = fields.indexOf('opponent');
  const seasonIndex = fields.indexOf('season');
  const playerIndex = fields.indexOf('player');
  const lastWideRow = table.rows
    .filter(row => countFilledCells(row.cells) > 1)
    .at(-1);
  const groups: RowGroups = { gameRows: [], otherTableRows: [] };
  let isOtherTable = false;
  let year =
    table.titleRows.map(parseYearHeading).filter(Boolean).at(-1) ?? null;
  let playerName = '';

  function addRow(row: TableRow): void {
    if (isOtherTable) {
      groups.otherTableRows.push(row);
      return;
    }
    const { number, cells } = row;
    const seasonCell = cells[seasonIndex];
    year = (seasonCell ? parseSeasonYear(seasonCell) : null) ?? year;
    playerName = parseText(cells[playerIndex] ?? '') || playerName;
    groups.gameRows.push({ number, cells, year, playerName });
  }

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
      addRow(row);
    } else if (isSameHeader(row.cells, table)) {
      isOtherTable = false;
    } else if (countKnownHeaders(row.cells) >= MIN_HEADER_NAME_COUNT) {
      isOtherTable = true;
    } else if (isSummaryRow(row)) {
      year = parseYearHeading(row) ?? year;
    } else {
      addRow(row);
    }
  }
  return groups;
}
