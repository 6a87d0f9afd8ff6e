import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse as analyzeEncodings } from 'chardet';
import Papa from 'papaparse';

import { normalizeText } from './cellValues';
import { findHeaderIndex } from './headerNames';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';

/** What Excel writes besides Unicode. The EUC-KR decoder covers all of CP949. */
const LEGACY_ENCODINGS = ['EUC-KR', 'windows-1252'];
const ENCODING_SAMPLE_BYTES = 1024;

/** A byte order mark overrides the detected encoding. */
function decodeText(bytes: Uint8Array): string {
  // chardet is slow, so it gets only the text around the first non-ASCII byte.
  const sampleStart = Math.max(
    bytes.findIndex(byte => byte > 0x7f) - ENCODING_SAMPLE_BYTES / 2,
    0,
  );
  const candidates = analyzeEncodings(
    bytes.subarray(sampleStart, sampleStart + ENCODING_SAMPLE_BYTES),
  ).map(match => match.name);
  const encoding =
    candidates.find(name => name === 'UTF-8') ??
    candidates.find(name => LEGACY_ENCODINGS.includes(name));
  return legacyHookDecode(bytes, encoding ?? 'windows-1252');
}

/** Papa Parse detects the delimiter on the header line, because title rows mislead it. */
function detectDelimiter(text: string): string | undefined {
  const lines = text
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line));
  const headerIndex = findHeaderIndex(lines.map(line => line.data[0] ?? []));
  return lines[headerIndex]?.meta.delimiter;
}

export function readCsv(bytes: Uint8Array): string[][] {
  const text = normalizeText(decodeText(bytes));
  if (text.includes('\0')) {
    throw new SpreadsheetFileError('unsupported');
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
  });
  // After a stray quotation mark, the following rows would merge into one cell.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new SpreadsheetFileError(
      'unbalancedQuote',
      (quoteError.row ?? 0) + 1,
    );
  }
  return data.map(cells => cells.map(cell => cell.trim()));
}
