import { type ProgressReporter, scaleProgress } from '@/progress';
import { openZip, sumExpandedBytes } from '@/zip/readZip';
import { ZipError } from '@/zip/ZipError';

import { MAX_WORKBOOK_ENTRY_COUNT, MAX_WORKBOOK_XML_BYTES } from '../limits';
import { SpreadsheetFileError } from '../SpreadsheetFileError';
import type { Sheet } from '../table';
import { type Parts, readWorkbook, WORKBOOK_PART } from './readWorkbook';
import { readWorksheet } from './readWorksheet';

async function openXmlParts(bytes: Uint8Array): Promise<Parts> {
  const entries = await openZip(bytes, MAX_WORKBOOK_ENTRY_COUNT);
  const parts = new Map(
    [...entries].filter(([name]) => /^xl\/.*\.(xml|rels)$/.test(name)),
  );
  if (!parts.has(WORKBOOK_PART)) {
    throw new SpreadsheetFileError('unsupported');
  }
  if (sumExpandedBytes(parts.values()) > MAX_WORKBOOK_XML_BYTES) {
    throw new SpreadsheetFileError('contentTooLarge');
  }
  return parts;
}

async function readSheets(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  const parts = await openXmlParts(bytes);
  const workbook = await readWorkbook(parts, () => reportProgress(0));
  const totalByteCount = sumExpandedBytes(workbook.sheetNames.keys());
  const sheets = [];
  let progress = 0;
  for (const [part, name] of workbook.sheetNames) {
    const start = progress;
    progress += part.uncompressedSize / totalByteCount;
    const reportSheet = scaleProgress(reportProgress, start, progress);
    sheets.push({
      name,
      rows: await readWorksheet(part, workbook, reportSheet),
    });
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
