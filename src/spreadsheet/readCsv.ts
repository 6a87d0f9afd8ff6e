import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse as analyzeEncodings } from 'chardet';
import Papa from 'papaparse';

import { normalizeText } from './cellValues';
import { findHeaderIndex } from './headerNames';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';

/** What Excel writes besides Windows-1252. The EUC-KR decoder covers all of CP949. */
const MULTI_BYTE_ENCODINGS = ['UTF-8', 'EUC-KR'];
const ENCODING_SAMPLE_BYTES = 1024;

/** A byte order mark overrides the detected encoding. */
function decodeText(bytes: Uint8Array): string {
  // chardet runs 27 recognizers over its input, and ASCII tells them nothing.
  const start = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f),
  );
  const matches = analyzeEncodings(
    bytes.subarray(start, start + ENCODING_SAMPLE_BYTES),
  );
  const encoding = MULTI_BYTE_ENCODINGS.find(name =>
    matches.some(match => match.name === name),
  );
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
