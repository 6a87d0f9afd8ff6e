import { createProgressReporter } from '@/progress';
import { readXlsx } from '@/spreadsheet/readXlsx';

import { createWorkbook } from '../../dev/fakes/createWorkbook';
import { convertFile, readTables } from './spreadsheetSupport';

const HEADER = ['Date', 'Opp', 'IP'];

/** Returns the rows of a sheet whose `<sheetData>` holds `rowsXml`. */
async function readRows(rowsXml, partsByPath = {}) {
  const file = await createWorkbook(
    { Games: `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>` },
    partsByPath,
  );
  const [sheet] = await readXlsx(file, createProgressReporter());
  return sheet.rows;
}

async function readCell(cellXml, partsByPath = {}) {
  const rows = await readRows(`<row>${cellXml}</row>`, partsByPath);
  return rows[0]?.[0] ?? '';
}

describe('a cell', () => {
  test.each([
    ['a binary fraction', '<c><v>6.0999999999999996</v></c>', '6.1'],
    ['a formula', '<c><f>B1+C1</f><v>5</v></c>', '5'],
    ['a text formula', '<c t="str"><f>"W"</f><v>W</v></c>', 'W'],
    ['an error', '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', ''],
    ['a dynamic array error', '<c t="e"><v>#SPILL!</v></c>', ''],
    ['a formula that has no saved value', '<c><f>B1</f><v /></c>', ''],
    ['a Boolean type and no value', '<c t="b"/>', ''],
    ['spaces inside its tags', '<c ><v >4</v ></c >', '4'],
    ['a serial date', '<c s="1"><v>46117.75</v></c>', '2026-04-05'],
    ['a date format and no value', '<c s="1"><v></v></c>', ''],
    ['a namespace prefix', '<x:c><x:v>4</x:v></x:c>', '4'],
  ])('with %s is read', async (_, cellXml, expectedText) => {
    expect(await readCell(cellXml)).toBe(expectedText);
  });

  test.each([
    ['several runs', '<r><t>River </t></r><r><t>Cats</t></r>', 'River Cats'],
    ['a phonetic guide', '<t>巨人</t><rPh><t>キョジン</t></rPh>', '巨人'],
    ['character references', '<t>A&amp;M &#129417;</t>', 'A&M 🦉'],
    ['CDATA', '<t><![CDATA[A&amp;M]]></t>', 'A&amp;M'],
    ['an escaped line end', '<t>Rain_x000D_\nWind</t>', 'Rain\nWind'],
  ])(
    'with %s in a shared string is read',
    async (_, stringXml, expectedText) => {
      const text = await readCell('<c t="s"><v>1</v></c>', {
        'xl/sharedStrings.xml': `<sst><si><t>Date</t></si><si>${stringXml}</si></sst>`,
      });

      expect(text).toBe(expectedText);
    },
  );

  test.each(['<c t="s"/>', '<c t="s"></c>', '<c t="s"><v></v></c>'])(
    '%s is empty, not the first shared string',
    async cellXml => {
      const rows = await readRows(`<row>${cellXml}<c><v>4</v></c></row>`, {
        'xl/sharedStrings.xml': '<sst><si><t>Date</t></si></sst>',
      });

      expect(rows).toEqual([['', '4']]);
    },
  );

  test.each([
    ['a built-in Korean date format', 31, '2026-04-05'],
    ['a custom date format', 176, '2026-04-05'],
    ['a custom number format', 177, '46117'],
  ])('with %s is read as it shows', async (_, formatId, expectedText) => {
    const text = await readCell('<c s="1"><v>46117</v></c>', {
      'xl/styles.xml': `<styleSheet>
        <numFmts>
          <numFmt numFmtId="176" formatCode="m&quot;월&quot; d&quot;일&quot;"/>
          <numFmt numFmtId="177" formatCode="0&quot; days&quot;"/>
        </numFmts>
        <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs>
      </styleSheet>`,
    });

    expect(text).toBe(expectedText);
  });

  test('with a date in the 1904 system is read', async () => {
    const text = await readCell('<c s="1"><v>44655</v></c>', {
      'xl/workbook.xml':
        '<workbook><workbookPr date1904="1"/><sheets><sheet name="Games" r:id="id0"/></sheets></workbook>',
    });

    expect(text).toBe('2026-04-05');
  });
});

test('skipped rows and columns are empty', async () => {
  const rows = await readRows(
    '<row r="1"><c r="A1"><v>1</v></c></row><row r="3"><c r="C3"><v>2</v></c></row>',
  );

  expect(rows).toEqual([['1', '', ''], [], ['', '', '2']]);
});

test('an empty formatted cell past the limits is ignored', async () => {
  const rows = await readRows(
    '<row><c><v>1</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>',
  );

  expect(rows).toEqual([['1']]);
});

test('a date that is stored as ISO 8601 text is read', async () => {
  const file = await createWorkbook({
    Games: [
      ['Date', 'Opp'],
      ['2026-04-05T00:00:00.000Z', 'Owls'],
    ],
  });

  const { games } = await convertFile(file);

  expect(games).toMatchObject([{ date: '2026-04-05' }]);
});

describe('a sheet that would lose a value', () => {
  const CELL = '<c><v>1</v></c>';

  test.each([
    ['a missing shared string', '<row><c t="s"><v>7</v></c></row>'],
    ['an unescaped <', '<row><c t="str"><v>A<B</v></c></row>'],
    ['an unclosed cell', `<row><c><v>1</v>${CELL}</row>`],
    ['an unclosed row', `<row>${CELL}<row>${CELL}</row>`],
    ['a repeated row', `<row r="1">${CELL}</row><row r="1">${CELL}</row>`],
    ['a row 0', `<row r="0">${CELL}</row>`],
  ])('through %s is refused', async (_, rowsXml) => {
    await expect(readRows(rowsXml)).rejects.toMatchObject({
      problem: 'corrupted',
    });
  });

  test('because its XML ends early is refused', async () => {
    const file = await createWorkbook({
      Games: `<worksheet><sheetData><row>${CELL}</row>`,
    });

    await expect(readTables(file)).rejects.toMatchObject({
      problem: 'corrupted',
    });
  });
});

test.each([
  [7, 4],
  [25, 3],
])(
  'the score %d:%d that Excel stored as a time is read',
  async (teamScore, oppScore) => {
    const time = new Date(Date.UTC(1899, 11, 30, teamScore, oppScore));
    const file = await createWorkbook({
      Games: [
        ['Date', 'Opp', 'Score'],
        ['2026-04-05', 'Owls', time],
      ],
    });

    const { games } = await convertFile(file);

    expect(games).toMatchObject([{ teamScore, oppScore }]);
  },
);

test('only the sheets that hold a table are offered', async () => {
  const rows = [HEADER, ['2026-04-05', 'Owls', 6]];

  const tables = await readTables(
    await createWorkbook({ Cover: [['My games']], Spring: rows, Fall: rows }),
  );

  expect(tables.map(table => table.name)).toEqual(['Spring', 'Fall']);
});

describe('a tab without a worksheet', () => {
  const SHEETS = { Games: [HEADER, ['2026-04-05', 'Owls', 6]] };
  const WORKBOOK_PART = {
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="Chart" r:id="chart"/><sheet name="Games" r:id="id0"/></sheets></workbook>',
  };

  test('is skipped if it is a chart', async () => {
    const file = await createWorkbook(SHEETS, {
      ...WORKBOOK_PART,
      'xl/chartsheets/sheet1.xml': '<chartsheet/>',
    });

    expect(await readTables(file)).toMatchObject([{ name: 'Games' }]);
  });

  test('makes the file unreadable if the only chart is another tab', async () => {
    const file = await createWorkbook(SHEETS, {
      'xl/workbook.xml':
        '<workbook><sheets><sheet name="Chart" r:id="chart"/><sheet name="Games" r:id="id0"/><sheet name="Fall" r:id="id1"/></sheets></workbook>',
      'xl/chartsheets/sheet1.xml': '<chartsheet/>',
    });

    await expect(readTables(file)).rejects.toMatchObject({
      problem: 'corrupted',
    });
  });

  test('makes the file unreadable if there is no chart', async () => {
    const file = await createWorkbook(SHEETS, WORKBOOK_PART);

    await expect(readTables(file)).rejects.toMatchObject({
      problem: 'corrupted',
    });
  });
});

test('a sheet that spans many blocks is read whole', async () => {
  const rows = Array(4000).fill(['2026-04-05', '아울스 & 캣츠', '6']);

  const [table] = await readTables(
    await createWorkbook({ Games: [HEADER, ...rows] }),
  );

  expect(table.rows.map(row => row.cells)).toEqual(rows);
});
