import '@/webApiPolyfills';

import { readXlsx as readWorkbook, streamXlsxRows } from 'hucre/xlsx';

import { type ProgressReporter, scaleProgress } from '@/progress';
import { ZipError } from '@/zip/ZipError';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits';
import { repackWorkbook } from './repackWorkbook';
import { SpreadsheetFileError } from './SpreadsheetFileError';
import type { Sheet } from './table';
import { formatCell } from './xlsxCells';

const STREAM_CHUNK_BYTES = 64 * 1024;

async function listSheetNames(directoryZip: Uint8Array): Promise<string[]> {
  const names: string[] = [];
  await readWorkbook(directoryZip, {
    sheets({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

/** hucre parses as fast as its input arrives, so the input does the waiting. */
function createPacedStream(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): ReadableStream<Uint8Array> {
  let offset = 0;
  return new ReadableStream({
    async pull(controller) {
      await reportProgress(offset / bytes.length);
      controller.enqueue(bytes.subarray(offset, offset + STREAM_CHUNK_BYTES));
      offset += STREAM_CHUNK_BYTES;
      if (offset >= bytes.length) {
        controller.close();
      }
    },
  });
}

/** Returns the rows from the first. Those that have a value are equally long. */
async function readRows(
  stream: ReadableStream<Uint8Array>,
  sheetIndex: number,
): Promise<string[][]> {
  const rows: string[][] = [];
  let columnCount = 0;
  for await (const { index, values } of streamXlsxRows(stream, {
    sheet: sheetIndex,
  })) {
    const cells = values.map(formatCell);
    // A formatted cell without a value can lie far outside the limits.
    while (cells.at(-1) === '') {
      cells.pop();
    }
    if (cells.length === 0) {
      continue;
    }
    if (index >= MAX_ROW_COUNT) {
      throw new SpreadsheetFileError('tooManyRows');
    }
    if (cells.length > MAX_COLUMN_COUNT) {
      throw new SpreadsheetFileError('tooManyColumns');
    }
    rows[index] = cells;
    columnCount = Math.max(columnCount, cells.length);
  }
  return Array.from(rows, cells =>
    cells ? cells.concat(Array(columnCount - cells.length).fill('')) : [],
  );
}

function isMissingSheetError(error: unknown): boolean {
  return error instanceof Error && /missing worksheet file/.test(error.message);
}

async function readSheets(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  const { directoryZip, workbookZip, hasChartSheet } = await repackWorkbook(
    bytes,
    scaleProgress(reportProgress, 0, 0.4),
  );
  const reportSheets = scaleProgress(reportProgress, 0.4, 1);
  const names = await listSheetNames(directoryZip);
  const sheets = [];
  for (const [index, name] of names.entries()) {
    const stream = createPacedStream(
      workbookZip,
      scaleProgress(
        reportSheets,
        index / names.length,
        (index + 1) / names.length,
      ),
    );
    try {
      sheets.push({ name, rows: await readRows(stream, index) });
    } catch (error) {
      // hucre reports a tab that holds only a chart as a missing sheet.
      if (!(hasChartSheet && isMissingSheetError(error))) {
        throw error;
      }
    }
  }
  return sheets;
}

/** Throws `SpreadsheetFileError`. */
export async function readXlsx(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  try {
    return await readSheets(bytes, reportProgress);
  } catch (error) {
    if (error instanceof SpreadsheetFileError) {
      throw error;
    }
    const isTooLarge =
      error instanceof ZipError && error.problem === 'tooManyEntries';
    throw new SpreadsheetFileError(
      isTooLarge ? 'contentTooLarge' : 'corrupted',
    );
  }
}
