import {
  isomorphicDecode,
  isomorphicEncode,
} from '@exodus/bytes/encoding-lite.js';
import { parseCellRef } from 'hucre/xlsx';

import type { ProgressReporter } from '@/progress';

import { assertCellWithinLimits, isCellWithinLimits } from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';

// Any tag can have a namespace prefix.
/**
 * Captures the attributes, and the content up to `</c>`. The content is matched tag by
 * tag, because for each `[^]*?` Hermes first scans to the end of the text.
 */
const CELL =
  /<(?:\w+:)?c(\s[^<>]*?)?(?:\/>|>([^<]*(?:<(?!\/(?:\w+:)?c\s*>)[^<]*)*)(?:<[^>]*>)?)/g;
const ADDRESS_ATTRIBUTE = /\sr=["'](\w+)["']/;
/** A non-empty `<v>`, or an inline string. */
const VALUE = /<(?:\w+:)?(?:v(?:\s[^>]*)?(?<!\/)>(?!<\/)|is[\s>])/;
/** An unescaped `<`, or the next cell inside an unclosed one. */
const MALFORMED_CONTENT = /<[^!>][^>]*<|<(?:\w+:)?c[\s>]/;
const SHEET_DATA_END = /<\/(?:\w+:)?sheetData\s*>/;
const CELLS_PER_REPORT = 500;

/** Returns whether the cell has a value. If it has none, rewrites it in `xml`. */
function prepareCell(xml: Uint8Array, match: RegExpExecArray): boolean {
  const [cell, attributes = '', content = ''] = match;
  if (MALFORMED_CONTENT.test(content)) {
    throw new SpreadsheetFileError('corrupted');
  }
  const [addressAttribute = '', address = 'A1'] =
    ADDRESS_ATTRIBUTE.exec(attributes) ?? [];
  const { row, col } = parseCellRef(address);
  if (VALUE.test(content)) {
    assertCellWithinLimits(row, col);
    return true;
  }
  const emptyCell = isCellWithinLimits(row, col)
    ? `<c${addressAttribute}/>`
    : '';
  xml.set(isomorphicEncode(emptyCell.padEnd(cell.length)), match.index);
  return false;
}

/**
 * Checks a worksheet's XML and returns the number of cells that have a value.
 * Throws `SpreadsheetFileError`.
 *
 * A cell without a value loses its type in `xml`, or is removed if it lies past
 * the limits. hucre would read `<c t="s"/>` as the first shared string, and
 * allocate every column up to a formatted cell in each row.
 */
export async function prepareSheetXml(
  xml: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<number> {
  // One character for each byte, so a match's index is also its offset in `xml`.
  const text = isomorphicDecode(xml);
  let cellCount = 0;
  let valueCount = 0;
  let endOffset = 0;
  for (const match of text.matchAll(CELL)) {
    valueCount += Number(prepareCell(xml, match));
    endOffset = match.index + match[0].length;
    if (++cellCount % CELLS_PER_REPORT === 0) {
      await reportProgress(endOffset / text.length);
    }
  }
  if (cellCount > 0 && !SHEET_DATA_END.test(text.slice(endOffset))) {
    throw new SpreadsheetFileError('corrupted');
  }
  return valueCount;
}
