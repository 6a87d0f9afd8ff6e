import { parseResult } from './cellValues';
import {
  type DateOrder,
  type DateReadings,
  isOrderDependent,
  listPossibleOrders,
  parseDateCell,
} from './dateCells';
import {
  AT_BAT_FIELDS,
  type ColumnFields,
  type Field,
  HIT_FIELDS,
} from './fields';
import { groupRows, type RowGroups } from './gameRows';
import { listColumnValues, type Table } from './table';

const REQUIRED_FIELDS: Field[] = ['date', 'opponent'];

/** A value that the import fills in, or drops, for lack of a column. */
type Assumption =
  | 'missingHits'
  | 'missingRuns'
  | 'missingEarnedRuns'
  | 'missingScores';

/** What a table settles under one column assignment, and what it leaves open. */
export interface TableAnalysis extends RowGroups {
  fields: ColumnFields;
  missingFields: Field[];
  assumptions: Assumption[];
  needsYear: boolean;
  /** Never empty. More than one is a question. */
  dateOrders: DateOrder[];
  /** A cell whose meaning depends on the order. */
  ambiguousDate: string | null;
  /** The header of a BB + HBP column that cannot be split. */
  combinedWalksHeader: string | null;
  /** More than one is a question. */
  playerNames: string[];
}

function findCombinedWalksHeader(
  { headers }: Table,
  fields: ColumnFields,
): string | null {
  const side = (['batting', 'pitching'] as const).find(
    name =>
      fields.includes(`${name}.bbHbp`) &&
      !fields.includes(`${name}.bb`) &&
      !fields.includes(`${name}.hbp`),
  );
  return side ? headers[fields.indexOf(`${side}.bbHbp`)] ?? '' : null;
}

function listAssumptions(table: Table, fields: ColumnFields): Assumption[] {
  const assumptions: Assumption[] = [];
  if (
    AT_BAT_FIELDS.some(field => fields.includes(field)) &&
    !HIT_FIELDS.some(field => fields.includes(field))
  ) {
    assumptions.push('missingHits');
  }
  if (fields.includes('pitching.outs') && !fields.includes('pitching.er')) {
    assumptions.push(
      fields.includes('pitching.r') ? 'missingEarnedRuns' : 'missingRuns',
    );
  }
  const hasScoreColumn =
    fields.includes('score') ||
    (fields.includes('teamScore') && fields.includes('oppScore'));
  if (
    !hasScoreColumn &&
    listColumnValues(table, fields.indexOf('result')).some(
      cell => parseResult(cell)?.scores === null,
    )
  ) {
    assumptions.push('missingScores');
  }
  return assumptions;
}

export function analyzeTable(
  table: Table,
  fields: ColumnFields,
): TableAnalysis {
  const groups = groupRows(table, fields);
  const dateIndex = fields.indexOf('date');
  const dates: DateReadings[] = [];
  const playerNames = new Set<string>();
  let needsYear = false;
  let ambiguousDate: string | null = null;

  for (const { cells, year, playerName } of groups.gameRows) {
    playerNames.add(playerName);
    const dateCell = cells[dateIndex] ?? '';
    const date = parseDateCell(dateCell);
    if (date) {
      dates.push(date);
      const hasYear = (date.monthFirst ?? date.dayFirst)?.year !== null;
      needsYear ||= !hasYear && year === null;
      if (isOrderDependent(date)) {
        ambiguousDate ??= dateCell;
      }
    }
  }
  playerNames.delete('');
  return {
    ...groups,
    fields,
    missingFields: REQUIRED_FIELDS.filter(field => !fields.includes(field)),
    assumptions: listAssumptions(table, fields),
    needsYear,
    dateOrders: listPossibleOrders(dates),
    ambiguousDate,
    combinedWalksHeader: findCombinedWalksHeader(table, fields),
    playerNames: [...playerNames],
  };
}
