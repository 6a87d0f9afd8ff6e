import JSZip from 'jszip';

type CellValue = string | number | Date;

function getColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function createCellXml(value: CellValue, address: string): string {
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${
      value.getTime() / 86_400_000 + 25_569
    }</v></c>`;
  }
  if (value === '') {
    return '';
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')}</t></is></c>`;
}

function createSheetXml(rows: CellValue[][]): string {
  const rowXml = rows.map((cells, rowIndex) => {
    const cellXml = cells.map((value, index) =>
      createCellXml(value, `${getColumnLetters(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowXml.join('')}</sheetData></worksheet>`;
}

/**
 * Returns a minimal XLSX file. Each sheet is a list of rows, or its XML.
 * `partsByPath` adds or replaces other entries.
 */
export function createWorkbook(
  sheetsByName: Record<string, CellValue[][] | string | Uint8Array>,
  partsByPath: Record<string, string> = {},
): Promise<Uint8Array> {
  const namespace =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const zip = new JSZip();
  let sheetList = '';
  let relationships = `<Relationship Id="styles" Type="${namespace}/styles" Target="styles.xml"/><Relationship Id="strings" Type="${namespace}/sharedStrings" Target="sharedStrings.xml"/>`;
  Object.entries(sheetsByName).forEach(([name, sheet], index) => {
    zip.file(
      `xl/worksheets/sheet${index}.xml`,
      Array.isArray(sheet) ? createSheetXml(sheet) : sheet,
    );
    sheetList += `<sheet name="${name}" r:id="id${index}"/>`;
    relationships += `<Relationship Id="id${index}" Type="${namespace}/worksheet" Target="worksheets/sheet${index}.xml"/>`;
  });
  zip
    .file('[Content_Types].xml', '<Types/>')
    .file(
      '_rels/.rels',
      `<Relationships><Relationship Id="workbook" Type="${namespace}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    )
    .file(
      'xl/workbook.xml',
      `<workbook><sheets>${sheetList}</sheets></workbook>`,
    )
    .file(
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationships}</Relationships>`,
    )
    .file('xl/sharedStrings.xml', '<sst/>')
    .file(
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    );
  Object.entries(partsByPath).forEach(([path, xml]) => zip.file(path, xml));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
