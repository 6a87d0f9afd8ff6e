import { createProgressReporter } from '@/progress';
import { prepareSheetXml } from '@/spreadsheet/prepareSheetXml';

function createSheetXml(cellsXml) {
  return new Uint8Array(
    Buffer.from(`<sheetData><row>${cellsXml}</row></sheetData>`),
  );
}

test('a value past the last column is refused before the sheet is parsed', async () => {
  const xml = createSheetXml('<c r="XFD1"><v>1</v></c>');

  await expect(
    prepareSheetXml(xml, createProgressReporter()),
  ).rejects.toMatchObject({ problem: 'tooManyColumns' });
});

test('an empty cell past the last column is removed, also after Korean text', async () => {
  const textCell = '<c r="A1" t="str"><v>아울스</v></c>';
  const xml = createSheetXml(`${textCell}<c r="XFD1" s="1"/>`);

  await prepareSheetXml(xml, createProgressReporter());

  expect(Buffer.from(xml).toString()).toMatch(
    new RegExp(`${textCell} +</row>`),
  );
});
