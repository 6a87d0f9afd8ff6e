import { parseHomeAway } from './cellValues';
import {
  type ColumnFields,
  type Field,
  findFieldOnSide,
  getFieldSide,
  type LineSide,
} from './fields';
import { type HeaderMatch, matchHeader } from './headerNames';
import { listColumnValues, type Table } from './table';

/** Whose the shared names are. `both` decides each column by its position. */
export const SHARED_STAT_OWNERS = ['batting', 'pitching', 'both'] as const;
export type SharedStatOwner = (typeof SHARED_STAT_OWNERS)[number];

type Matches = (HeaderMatch | null)[];

function hasField(matches: Matches, field: Field | null): boolean {
  return matches.some(match => match?.field === field);
}

/** A shared name that occurs twice, or beside its pitching name, shows that both lines are there. */
function hasBothLines(matches: Matches): boolean {
  return matches.some(
    (match, index) =>
      match?.isShared &&
      (hasField(matches.slice(0, index), match.field) ||
        hasField(matches, findFieldOnSide(match.field, 'pitching'))),
  );
}

function findOwner(matches: Matches): SharedStatOwner | null {
  if (!hasField(matches, 'pitching.outs')) {
    return 'batting';
  }
  if (!hasField(matches, 'batting.ab') && !hasField(matches, 'batting.pa')) {
    return 'pitching';
  }
  const hasSharedName = matches.some(match => match?.isShared);
  return hasBothLines(matches) || !hasSharedName ? 'both' : null;
}

/** Returns the headers, such as H and R, that the file leaves open to either line. */
export function listAmbiguousHeaders({ headers }: Table): string[] {
  const matches = headers.map(matchHeader);
  return findOwner(matches) === null
    ? headers.filter((_, index) => matches[index]?.isShared)
    : [];
}

/** A shared name belongs to the line of the nearest unambiguous name on its left. */
function getSideByPosition(
  matches: Matches,
  index: number,
  field: Field,
): LineSide {
  if (hasField(matches, findFieldOnSide(field, 'pitching'))) {
    return 'batting';
  }
  const sides = matches.map(match =>
    match?.isShared ? null : getFieldSide(match?.field),
  );
  return (
    sides.slice(0, index).reverse().find(Boolean) ??
    sides.find(Boolean) ??
    'batting'
  );
}

function assignSides(matches: Matches, owner: SharedStatOwner): ColumnFields {
  return matches.map((match, index) => {
    if (!match?.isShared) {
      // In a pitcher's log, AB and 2B are those of the opposing batters.
      const isOpposing =
        owner === 'pitching' && getFieldSide(match?.field) === 'batting';
      return isOpposing ? null : match?.field ?? null;
    }
    const side =
      owner === 'both' ? getSideByPosition(matches, index, match.field) : owner;
    return findFieldOnSide(match.field, side);
  });
}

/** Without innings there is no pitching line, and "득점, 실점" is the game's score. */
function removePitching(fields: ColumnFields): ColumnFields {
  return fields.map((field, index) => {
    if (field === 'batting.r' && fields[index + 1] === 'pitching.r') {
      return 'teamScore';
    }
    if (field === 'pitching.r' && fields[index - 1] === 'batting.r') {
      return 'oppScore';
    }
    return getFieldSide(field) === 'pitching' ? null : field;
  });
}

function isHomeAwayColumn(table: Table, index: number): boolean {
  const values = listColumnValues(table, index).map(parseHomeAway);
  const invalidCount = values.filter(value => value === null).length;
  return values.includes('away') && invalidCount < values.length / 2;
}

/** `chosenOwner` applies only when `listAmbiguousHeaders` is not empty. */
export function matchColumns(
  table: Table,
  chosenOwner: SharedStatOwner | null,
): ColumnFields {
  const matches = table.headers.map(matchHeader);
  const owner = findOwner(matches) ?? chosenOwner ?? 'both';
  const namedFields = assignSides(matches, owner);
  const fields = namedFields.includes('pitching.outs')
    ? namedFields
    : removePitching(namedFields);

  if (!fields.includes('homeAway')) {
    const homeAwayIndex = matches.findIndex(
      (match, index) => !match && isHomeAwayColumn(table, index),
    );
    if (homeAwayIndex !== -1) {
      fields[homeAwayIndex] = 'homeAway';
    }
  }
  return fields.map((field, index) =>
    fields.indexOf(field) === index ? field : null,
  );
}

export interface ColumnCorrection {
  columnIndex: number;
  field: Field | null;
}

/** Each correction gives its field to its column, and takes it from any other. */
export function correctColumns(
  fields: ColumnFields,
  corrections: readonly ColumnCorrection[],
): ColumnFields {
  let correctedFields = fields;
  for (const { columnIndex, field } of corrections) {
    correctedFields = correctedFields.map(current =>
      current === field ? null : current,
    );
    correctedFields[columnIndex] = field;
  }
  return correctedFields;
}
