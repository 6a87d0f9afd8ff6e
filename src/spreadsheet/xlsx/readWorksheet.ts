/** Reads the cells of one sheet (ECMA-376 Part 1, 18.3.1). */
import type { ProgressReporter } from '@/progress';
import type { ZipEntry } from '@/zip/readZip';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { SpreadsheetFileError } from '../SpreadsheetFileError';
import {
  formatNumber,
  formatSerialDate,
  formatText,
  TextRuns,
} from './cellText';
import { type Attributes, parseXml } from './parseXml';
import type { Workbook } from './readWorkbook';

const LETTER_COUNT = 26;
const CODE_BEFORE_A = 'A'.charCodeAt(0) - 1;

/** Returns 28 for the address `AB7`. */
function getColumnNumber(address: string): number {
  let number = 0;
  for (let index = 0; address.charCodeAt(index) > CODE_BEFORE_A; index++) {
    number = number * LETTER_COUNT + address.charCodeAt(index) - CODE_BEFORE_A;
  }
  return number;
}

/** `value` is the text of the `<v>` element of a cell with the attributes `cell`. */
function formatValue(
  value: string,
  cell: Attributes,
  workbook: Workbook,
): string {
  switch (cell.t ?? 'n') {
    case 'n':
      return workbook.isDateStyle[Number(cell.s ?? 0)]
        ? formatSerialDate(Number(value), workbook.is1904)
        : formatNumber(value);
    case 's': {
      const text = workbook.sharedStrings[Number(value)];
      if (text === undefined) {
        throw new SpreadsheetFileError('corrupted');
      }
      return text;
    }
    case 'd':
      return value.replace(/T.*/, '');
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    // An error value, such as the #DIV/0! of an average without an at-bat.
    case 'e':
      return '';
    default:
      return formatText(value);
  }
}

function padCells(cells: string[], length: number): void {
  while (cells.length < length) {
    cells.push('');
  }
}

/** Returns the rows from the first. Those that have a value are equally long. */
export async function readWorksheet(
  part: ZipEntry,
  workbook: Workbook,
  reportProgress: ProgressReporter,
): Promise<string[][]> {
  const rows: string[][] = [];
  const runs = new TextRuns();
  let cell: Attributes = {};
  let rowNumber = 0;
  let columnNumber = 0;
  let columnCount = 0;

  function setCell(text: string): void {
    // A formatted cell without a value can lie far outside the limits.
    if (text === '') {
      return;
    }
    if (!(rowNumber >= 1 && columnNumber >= 1)) {
      throw new SpreadsheetFileError('corrupted');
    }
    if (rowNumber > MAX_ROW_COUNT) {
      throw new SpreadsheetFileError('tooManyRows');
    }
    if (columnNumber > MAX_COLUMN_COUNT) {
      throw new SpreadsheetFileError('tooManyColumns');
    }
    while (rows.length < rowNumber) {
      rows.push([]);
    }
    const cells = rows[rowNumber - 1]!;
    padCells(cells, columnNumber - 1);
    cells[columnNumber - 1] = text;
    columnCount = Math.max(columnCount, columnNumber);
  }

  // A row or cell without the address `r` follows the previous one.
  function onOpenTag(name: string, getAttributes: () => Attributes): void {
    if (name === 'c') {
      cell = getAttributes();
      columnNumber = cell.r ? getColumnNumber(cell.r) : columnNumber + 1;
    } else if (name === 'row') {
      rowNumber = Number(getAttributes().r ?? rowNumber + 1);
      columnNumber = 0;
    }
  }

  function onCloseTag(name: string, text: string): void {
    if (name === 'v') {
      setCell(text && formatValue(text, cell, workbook));
    } else if (name === 'is') {
      setCell(runs.takeText());
    } else {
      runs.addElement(name, text);
    }
  }

  await parseXml(part, { onOpenTag, onCloseTag }, reportProgress);
  for (const cells of rows.filter(row => row.length > 0)) {
    padCells(cells, columnCount);
  }
  return rows;
}
