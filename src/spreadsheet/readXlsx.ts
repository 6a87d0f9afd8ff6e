import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import readXlsxFile from 'read-excel-file/universal';

import { BackupFileError } from '@/backup/BackupFileError';
import { openZip, readEntry } from '@/backup/zipReader';
import { writeZip } from '@/backup/zipWriter';
import { type ProgressReporter, scaleProgress } from '@/progress';

import { normalizeText } from './cellValues';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_WORKBOOK_XML_BYTES,
} from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';
import type { Sheet } from './table';

const WORKBOOK_ENTRY = 'xl/workbook.xml';
/** The opening tag of a non-empty cell past column Z or row 9999. */
const DISTANT_CELL =
  /<(?:\w+:)?c (?:[^>]* )?r="([A-Z]{2,}\d+|[A-Z]\d{5,})"(?:[^>]*[^/>])?>/g;
/** Excel shows 15 significant digits, and stores 6.1 as 6.0999999999999996. */
const SIGNIFICANT_DIGITS = 15;

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The parser fills the whole rectangle up to the last cell, however few cells there are. */
function checkCellAddresses(xml: Uint8Array): void {
  for (const [, address = ''] of isomorphicDecode(xml).matchAll(DISTANT_CELL)) {
    if (Number(address.replace(/\D/g, '')) > MAX_ROW_COUNT) {
      throw new SpreadsheetFileError('tooManyRows');
    }
    if (getColumnNumber(address.replace(/\d/g, '')) > MAX_COLUMN_COUNT) {
      throw new SpreadsheetFileError('tooManyColumns');
    }
  }
}

/**
 * Returns the workbook's XML as an uncompressed zip. The parser's own inflation has
 * no size limit, and starts a Worker, which Hermes lacks, for an entry over 512 KB.
 */
async function inflateWorkbook(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const allEntries = openZip(bytes);
  if (!allEntries.has(WORKBOOK_ENTRY)) {
    throw new SpreadsheetFileError('unsupported');
  }
  const entries = [...allEntries].filter(([name]) =>
    /^xl\/.*\.(xml|rels)$/.test(name),
  );
  const byteCount = entries.reduce(
    (sum, [, entry]) => sum + entry.byteCount,
    0,
  );
  if (byteCount > MAX_WORKBOOK_XML_BYTES) {
    throw new SpreadsheetFileError('contentTooLarge');
  }
  const contents = new Map<string, Uint8Array>();
  let progress = 0;
  for (const [name, entry] of entries) {
    const start = progress;
    progress += entry.byteCount / byteCount / 2;
    const xml = await readEntry(
      entry,
      scaleProgress(reportProgress, start, progress),
    );
    checkCellAddresses(xml);
    contents.set(name, xml);
  }
  return writeZip(
    contents,
    new Date(),
    scaleProgress(reportProgress, 0.5, 1),
    'STORE',
  );
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') {
    return String(
      Number.isInteger(value)
        ? value
        : Number(value.toPrecision(SIGNIFICANT_DIGITS)),
    );
  }
  if (!(value instanceof Date)) {
    return normalizeText(String(value ?? ''));
  }
  // Excel stores a score typed as 7:4 as a time on its day zero. Dates are in UTC.
  const timestamp = new Date(
    Math.round(value.getTime() / 1000) * 1000,
  ).toISOString();
  return value.getUTCFullYear() < 1900
    ? timestamp.slice(11, 16)
    : timestamp.slice(0, 10);
}

function toFileError(error: unknown): SpreadsheetFileError {
  if (error instanceof SpreadsheetFileError) {
    return error;
  }
  const isTooLarge =
    error instanceof BackupFileError &&
    ['contentTooLarge', 'tooManyEntries'].includes(error.problem.reason);
  return new SpreadsheetFileError(isTooLarge ? 'contentTooLarge' : 'corrupted');
}

export async function readXlsx(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  try {
    const workbook = await inflateWorkbook(
      bytes,
      scaleProgress(reportProgress, 0, 0.6),
    );
    const sheets = await readXlsxFile(workbook);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(formatCell)),
    }));
  } catch (error) {
    throw toFileError(error);
  }
}
