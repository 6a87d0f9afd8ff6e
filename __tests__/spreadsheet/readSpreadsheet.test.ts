import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import JSZip from 'jszip';

import { createProgressReporter } from '@/progress';
import {
  MAX_ROW_COUNT,
  MAX_SPREADSHEET_BYTES,
  MAX_WORKBOOK_XML_BYTES,
} from '@/spreadsheet/limits';
import { readSpreadsheet } from '@/spreadsheet/readSpreadsheet';

import { createWorkbook } from '../../dev/fakes/createWorkbook';
import { convertFile, readTables } from './spreadsheetSupport';

const HEADER = ['Date', 'Opp', 'IP'];

function createCsv(opponent) {
  return `Date,Opp,AB\r\n2026-04-05,${opponent},4\r\n`;
}

describe('CSV', () => {
  test.each([
    ['UTF-8', '아울스', text => Buffer.from(text)],
    [
      'UTF-8 with a byte order mark',
      'Águilas',
      text => Buffer.from(`\ufeff${text}`),
    ],
    ['UTF-16', '아울스', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['CP949', '아울스', createMultibyteEncoder('euc-kr')],
    ['CP949 with a rare syllable', '똠방', createMultibyteEncoder('euc-kr')],
    ['Windows-1252', 'Águilas', createSinglebyteEncoder('windows-1252')],
    [
      'Windows-1252 punctuation',
      'St. Mary’s',
      createSinglebyteEncoder('windows-1252'),
    ],
    [
      'UTF-8 in English text',
      'The team from the north – and the rest',
      text => Buffer.from(text),
    ],
  ])('decodes %s', async (_, opponent, encodeText) => {
    const { games } = await convertFile(encodeText(createCsv(opponent)));

    expect(games).toMatchObject([{ opponent }]);
  });

  test.each([';', '\t', '|'])(
    'detects the delimiter %j below a title with commas',
    async delimiter => {
      const lines = [
        'Herons, spring, 2026',
        '',
        HEADER.join(delimiter),
        ['2026-04-05', 'Owls', '6,1'].join(delimiter),
      ];

      const { games } = await convertFile(lines);

      expect(games).toMatchObject([{ pitching: { outs: 19 } }]);
    },
  );

  test('names the row of an unclosed quotation mark', async () => {
    const reading = readTables([
      'Date,Opp',
      '2026-04-05,Owls',
      '2026-04-12,"Cats',
      '2026-04-19,Owls',
    ]);

    await expect(reading).rejects.toMatchObject({
      problem: 'unbalancedQuote',
      rowNumber: 3,
    });
  });

  test('keeps the first row of a file without a header', async () => {
    const [table] = await readTables([
      '2026-04-05,Owls,4',
      '2026-04-12,Cats,3',
    ]);

    expect(table.rows.map(row => row.number)).toEqual([1, 2]);
  });
});

describe('refusals', () => {
  function createDistantCell(column, row) {
    return createWorkbook({
      Games: `<worksheet><sheetData><row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData></worksheet>`,
    });
  }

  test.each([
    ['an empty file', 'empty', () => []],
    ['a header alone', 'empty', () => ['Date,Opp']],
    [
      'a PNG image',
      'unsupported',
      () => Buffer.from('89504e470d0a1a0a0000000d', 'hex'),
    ],
    [
      'an XLS file',
      'legacyOrEncrypted',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    [
      'another zip',
      'unsupported',
      () =>
        new JSZip().file('a.txt', 'a').generateAsync({ type: 'uint8array' }),
    ],
    [
      'a truncated workbook',
      'corrupted',
      async () => (await createWorkbook({ Games: [HEADER] })).slice(0, 200),
    ],
    [
      'a workbook with a changed byte',
      'corrupted',
      async () => {
        const bytes = await createWorkbook({ Games: [HEADER] });
        const offset = Buffer.from(bytes).indexOf('sheet0.xml') + 30;
        return bytes.with(offset, bytes[offset] + 1);
      },
    ],
    [
      'too many rows',
      'tooManyRows',
      () => ['Date,Opp', ...Array(MAX_ROW_COUNT).fill('2026-04-05,Owls')],
    ],
    [
      'a cell in the last row',
      'tooManyRows',
      () => createDistantCell('A', 1048576),
    ],
    [
      'a cell in the last column',
      'tooManyColumns',
      () => createDistantCell('XFD', 1),
    ],
    [
      'a workbook that expands past the limit',
      'contentTooLarge',
      () => createWorkbook({ Games: new Uint8Array(MAX_WORKBOOK_XML_BYTES) }),
    ],
  ])('refuses %s', async (_, problem, createContent) => {
    await expect(readTables(await createContent())).rejects.toMatchObject({
      problem,
    });
  });

  test('refuses a file past the size limit without reading it', async () => {
    const file = {
      name: 'games.csv',
      byteCount: MAX_SPREADSHEET_BYTES + 1,
      readBytes: jest.fn(),
    };

    await expect(
      readSpreadsheet(file, createProgressReporter()),
    ).rejects.toMatchObject({ problem: 'fileTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
