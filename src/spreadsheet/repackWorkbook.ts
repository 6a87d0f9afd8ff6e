import { type ProgressReporter, scaleProgress } from '@/progress';
import { openZip, readEntry, sumExpandedBytes } from '@/zip/readZip';
import { writeZip } from '@/zip/writeZip';

import { MAX_WORKBOOK_ENTRY_COUNT, MAX_WORKBOOK_XML_BYTES } from './limits';
import { prepareSheetXml } from './prepareSheetXml';
import { SpreadsheetFileError } from './SpreadsheetFileError';

const WORKBOOK_PART = 'xl/workbook.xml';
const DIRECTORY_PARTS = [
  '[Content_Types].xml',
  '_rels/.rels',
  WORKBOOK_PART,
  'xl/_rels/workbook.xml.rels',
];

interface RepackedWorkbook {
  /** Only the parts that list the sheets. */
  directoryZip: Uint8Array;
  /** Every XML part, with the sheets last, which hucre needs in order to stream them. */
  workbookZip: Uint8Array;
  chartSheetCount: number;
  /** For each worksheet, the number of cells that have a value. */
  valueCounts: number[];
}

function isSheetPart(name: string): boolean {
  return /^xl\/worksheets\/[^/]+$/.test(name);
}

function isChartSheetPart(name: string): boolean {
  return /^xl\/chartsheets\/[^/]+$/.test(name);
}

/**
 * Returns the XML of an XLSX file as uncompressed zips. On Hermes, hucre would inflate
 * a sheet in one step, with no CRC check and far past the size limit.
 */
export async function repackWorkbook(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<RepackedWorkbook> {
  const entries = await openZip(bytes, MAX_WORKBOOK_ENTRY_COUNT);
  if (!entries.has(WORKBOOK_PART)) {
    throw new SpreadsheetFileError('unsupported');
  }
  const xmlEntries = [...entries]
    .filter(([name]) => /\.(xml|rels)$/.test(name))
    .sort(
      ([left], [right]) =>
        Number(isSheetPart(left)) - Number(isSheetPart(right)),
    );
  const byteCount = sumExpandedBytes(xmlEntries.map(([, entry]) => entry));
  if (byteCount > MAX_WORKBOOK_XML_BYTES) {
    throw new SpreadsheetFileError('contentTooLarge');
  }

  const reportInflation = scaleProgress(reportProgress, 0, 0.7);
  const parts = new Map<string, Uint8Array>();
  const valueCounts = [];
  let progress = 0;
  for (const [name, entry] of xmlEntries) {
    const start = progress;
    progress += entry.uncompressedSize / byteCount;
    const reportPart = scaleProgress(reportInflation, start, progress);
    const xml = await readEntry(entry, scaleProgress(reportPart, 0, 0.6));
    if (isSheetPart(name)) {
      valueCounts.push(
        await prepareSheetXml(xml, scaleProgress(reportPart, 0.6, 1)),
      );
    }
    parts.set(name, xml);
  }
  const options = { date: new Date(), isCompressed: false };
  const directoryParts = new Map(
    [...parts].filter(([name]) => DIRECTORY_PARTS.includes(name)),
  );
  return {
    chartSheetCount: [...parts.keys()].filter(isChartSheetPart).length,
    valueCounts,
    directoryZip: await writeZip(directoryParts, options, () =>
      reportProgress(0.7),
    ),
    workbookZip: await writeZip(
      parts,
      options,
      scaleProgress(reportProgress, 0.7, 1),
    ),
  };
}
