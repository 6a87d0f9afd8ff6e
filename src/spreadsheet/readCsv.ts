import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse as analyzeEncodings } from 'chardet';
import Papa from 'papaparse';

import { normalizeText } from './cellValues';
import { findHeaderIndex } from './headerNames';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { SpreadsheetFileError } from './SpreadsheetFileError';

const ENCODING_SAMPLE_BYTES = 1024;
/** The two bytes of one of the 2,350 common syllables in CP949. */
const COMMON_HANGUL_BYTES = /[\xb0-\xc8][\xa1-\xfe]/;

/** Chooses among the encodings that Excel writes without a byte order mark. */
function detectEncoding(sample: Uint8Array): string {
  const candidates = analyzeEncodings(sample).map(match => match.name);
  if (candidates.includes('UTF-8')) {
    return 'UTF-8';
  }
  // chardet cannot rank these two on a few words: the ’N of O’Neil is a rare syllable.
  // The EUC-KR decoder covers all of CP949.
  return candidates.includes('EUC-KR') &&
    COMMON_HANGUL_BYTES.test(isomorphicDecode(sample))
    ? 'EUC-KR'
    : 'windows-1252';
}

/** A byte order mark overrides the detected encoding. */
function decodeText(bytes: Uint8Array): string {
  // chardet is slow, so it gets only the text from the first non-ASCII byte on.
  const sampleStart = Math.max(
    bytes.findIndex(byte => byte > 0x7f),
    0,
  );
  const sample = bytes.subarray(
    sampleStart,
    sampleStart + ENCODING_SAMPLE_BYTES,
  );
  return legacyHookDecode(bytes, detectEncoding(sample));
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
