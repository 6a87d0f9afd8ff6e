import '@/webApiPolyfills';

import { readXlsx as readWorkbook, streamXlsxRows } from 'hucre/xlsx';

import { type ProgressReporter, scaleProgress } from '@/progress';
import { ZipError } from '@/zip/ZipError';

import { assertCellWithinLimits } from './limits';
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

/** `rows` starts at the first row. Those that have a value are equally long. */
async function readRows(
  stream: ReadableStream<Uint8Array>,
  sheetIndex: number,
): Promise<{ rows: string[][]; valueCount: number }> {
  const rows: string[][] = [];
  let valueCount = 0;
  let columnCount = 0;
  for await (const { index, values } of streamXlsxRows(stream, {
    sheet: sheetIndex,
  })) {
    valueCount += values.filter(value => value !== null).length;
    const cells = values.map(formatCell);
    while (cells.at(-1) === '') {
      cells.pop();
    }
    if (cells.length === 0) {
      continue;
    }
    if (index < 0 || rows[index]) {
      throw new SpreadsheetFileError('corrupted');
    }
    // A cell without an address has not been checked yet.
    assertCellWithinLimits(index, cells.length - 1);
    rows[index] = cells;
    columnCount = Math.max(columnCount, cells.length);
  }
  const paddedRows = Array.from(rows, cells =>
    cells ? cells.concat(Array(columnCount - cells.length).fill('')) : [],
  );
  return { rows: paddedRows, valueCount };
}

function isMissingSheetError(error: unknown): boolean {
  return error instanceof Error && /missing worksheet file/.test(error.message);
}

async function readSheets(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  const { directoryZip, workbookZip, chartSheetCount, valueCounts } =
    await repackWorkbook(bytes, scaleProgress(reportProgress, 0, 0.4));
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
      const { rows, valueCount } = await readRows(stream, index);
      // hucre silently drops a missing shared string and an unclosed row. It does not
      // say which part a sheet came from, so the count may be that of any part.
      if (!valueCounts.includes(valueCount)) {
        throw new SpreadsheetFileError('corrupted');
      }
      sheets.push({ name, rows });
    } catch (error) {
      // hucre reports a tab that holds only a chart as a missing sheet.
      if (!isMissingSheetError(error)) {
        throw error;
      }
    }
  }
  if (names.length - sheets.length > chartSheetCount) {
    throw new SpreadsheetFileError('corrupted');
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
