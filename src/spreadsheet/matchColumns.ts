import { parseHomeAway } from './cellValues';
import { assignDecisionFlags } from './decisionColumns';
import {
  AT_BAT_FIELDS,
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

/**
 * Adjacent "득점, 실점" or "R, RA" are the game's score if the file has no innings,
 * or if they come before every other column of a line.
 */
function matchHeaders({ headers }: Table): Matches {
  const matches = headers.map(matchHeader);
  const scoreIndex = matches.findIndex(
    (match, index) =>
      match?.field === 'batting.r' &&
      matches[index + 1]?.field === 'pitching.r',
  );
  const isScore =
    scoreIndex !== -1 &&
    (!hasField(matches, 'pitching.outs') ||
      scoreIndex === matches.findIndex(match => getFieldSide(match?.field)));
  if (isScore) {
    matches[scoreIndex] = { field: 'teamScore', isShared: false };
    matches[scoreIndex + 1] = { field: 'oppScore', isShared: false };
  }
  return matches;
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
  if (!AT_BAT_FIELDS.some(field => hasField(matches, field))) {
    return 'pitching';
  }
  const hasSharedName = matches.some(match => match?.isShared);
  return hasBothLines(matches) || !hasSharedName ? 'both' : null;
}

/** Returns the headers, such as H and R, that the file leaves open to either line. */
export function listAmbiguousHeaders(table: Table): string[] {
  const matches = matchHeaders(table);
  return findOwner(matches) === null
    ? table.headers.filter((_, index) => matches[index]?.isShared)
    : [];
}

/**
 * A shared name belongs to the line of the nearest unambiguous name on its left.
 * Its second occurrence belongs to the other line.
 */
function getSideByPosition(
  matches: Matches,
  index: number,
  field: Field,
): LineSide {
  if (hasField(matches, findFieldOnSide(field, 'pitching'))) {
    return 'batting';
  }
  const firstIndex = matches.findIndex(match => match?.field === field);
  if (firstIndex < index) {
    return getSideByPosition(matches, firstIndex, field) === 'batting'
      ? 'pitching'
      : 'batting';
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

/** A second result column, such as 승패 after 결과, holds the pitcher's decision. */
function assignDecision(fields: ColumnFields): ColumnFields {
  const inningsIndex = fields.indexOf('pitching.outs');
  return fields.map((field, index) =>
    field === 'result' && index > inningsIndex && index > fields.indexOf(field)
      ? 'pitching.decision'
      : field,
  );
}

function removePitching(fields: ColumnFields): ColumnFields {
  return fields.map(field =>
    getFieldSide(field) === 'pitching' ? null : field,
  );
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
  const matches = matchHeaders(table);
  const owner = findOwner(matches) ?? chosenOwner ?? 'both';
  const namedFields = assignSides(matches, owner);
  const fields = namedFields.includes('pitching.outs')
    ? assignDecisionFlags(table, assignDecision(namedFields))
    : removePitching(namedFields);

  if (!fields.includes('homeAway')) {
    // A column named Location or 장소 often holds only "Home" and "Away".
    const homeAwayIndex = matches.findIndex(
      (match, index) =>
        (!match || match.field === 'venue') && isHomeAwayColumn(table, index),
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
