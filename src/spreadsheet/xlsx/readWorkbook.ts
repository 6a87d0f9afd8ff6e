/** Reads the parts of an XLSX file that its sheets share (ECMA-376 Part 1, 18.2, 18.4 and 18.8). */
import { decodeXML } from 'entities';
import { isDateFormat } from 'numfmt';

import type { ProgressReporter } from '@/progress';
import type { ZipEntry } from '@/zip/readZip';

import { SpreadsheetFileError } from '../SpreadsheetFileError';
import { formatText, TextRuns } from './cellText';
import { type Attributes, parseXml, removePrefix } from './parseXml';

export const WORKBOOK_PART = 'xl/workbook.xml';
const RELATIONSHIPS_PART = 'xl/_rels/workbook.xml.rels';
/** The built-in date and time formats, as inclusive id ranges. Korean Excel uses 27 to 36 and 50 to 58. */
const DATE_FORMAT_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;

export type Parts = ReadonlyMap<string, ZipEntry>;

export interface Workbook {
  /** The name of each worksheet, in tab order. */
  sheetNames: Map<ZipEntry, string>;
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  /** Serial dates count from 1904, as in older workbooks from a Mac. */
  is1904: boolean;
}

function getPart(parts: Parts, path: string): ZipEntry {
  const part = parts.get(path);
  if (!part) {
    throw new SpreadsheetFileError('corrupted');
  }
  return part;
}

interface Relationship {
  id: string;
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  path: string;
}

async function readRelationships(
  part: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  function onOpenTag(name: string, getAttributes: () => Attributes): void {
    if (name === 'Relationship') {
      const { Id = '', Type = '', Target = '' } = getAttributes();
      relationships.push({
        id: Id,
        type: Type.slice(Type.lastIndexOf('/') + 1),
        path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
      });
    }
  }
  await parseXml(part, { onOpenTag }, reportProgress);
  return relationships;
}

async function readSheetList(
  part: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<{ namesById: Map<string | undefined, string>; is1904: boolean }> {
  const namesById = new Map<string | undefined, string>();
  let is1904 = false;
  function onOpenTag(name: string, getAttributes: () => Attributes): void {
    if (name === 'workbookPr') {
      is1904 ||= ['1', 'true'].includes(getAttributes().date1904 ?? '');
    } else if (name === 'sheet') {
      const attributes = getAttributes();
      const [, id] =
        Object.entries(attributes).find(
          ([key]) => removePrefix(key) === 'id',
        ) ?? [];
      namesById.set(id, formatText(decodeXML(attributes.name ?? '')));
    }
  }
  await parseXml(part, { onOpenTag }, reportProgress);
  return { namesById, is1904 };
}

async function readSharedStrings(
  part: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const strings: string[] = [];
  const runs = new TextRuns();
  function onCloseTag(name: string, text: string): void {
    if (name === 'si') {
      strings.push(runs.takeText());
    } else {
      runs.addElement(name, text);
    }
  }
  await parseXml(part, { onCloseTag }, reportProgress);
  return strings;
}

/** A date is a number whose style has a date format. */
async function readDateStyles(
  part: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<boolean[]> {
  const isDateByFormatId = new Map<number, boolean>();
  const isDateStyle: boolean[] = [];
  let sectionName = '';
  function onOpenTag(name: string, getAttributes: () => Attributes): void {
    if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) {
      sectionName = name;
    } else if (name === 'numFmt' && sectionName === 'numFmts') {
      const { numFmtId, formatCode = '' } = getAttributes();
      isDateByFormatId.set(
        Number(numFmtId),
        isDateFormat(decodeXML(formatCode)),
      );
    } else if (name === 'xf' && sectionName === 'cellXfs') {
      const id = Number(getAttributes().numFmtId);
      isDateStyle.push(
        isDateByFormatId.get(id) ??
          DATE_FORMAT_RANGES.some(([first, last]) => id >= first && id <= last),
      );
    }
  }
  await parseXml(part, { onOpenTag }, reportProgress);
  return isDateStyle;
}

export async function readWorkbook(
  parts: Parts,
  reportProgress: ProgressReporter,
): Promise<Workbook> {
  const relationships = await readRelationships(
    getPart(parts, RELATIONSHIPS_PART),
    reportProgress,
  );
  const { namesById, is1904 } = await readSheetList(
    getPart(parts, WORKBOOK_PART),
    reportProgress,
  );
  const sheetNames = new Map<ZipEntry, string>();
  for (const [id, name] of namesById) {
    const sheet = relationships.find(relationship => relationship.id === id);
    // The other type is `chartsheet`, a tab that holds only a chart.
    if (sheet?.type === 'worksheet') {
      sheetNames.set(getPart(parts, sheet.path), name);
    }
  }

  const [strings, styles] = ['sharedStrings', 'styles'].map(name =>
    parts.get(
      relationships.find(({ type }) => type === name)?.path ?? `xl/${name}.xml`,
    ),
  );
  return {
    sheetNames,
    sharedStrings: strings
      ? await readSharedStrings(strings, reportProgress)
      : [],
    isDateStyle: styles ? await readDateStyles(styles, reportProgress) : [],
    is1904,
  };
}
