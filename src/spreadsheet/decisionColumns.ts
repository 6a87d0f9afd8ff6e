import type { PitchingDecision } from '@/domain/pitchingLine';

import { isPlaceholder, parseDecision, parseInnings } from './cellValues';
import { parseDateCell } from './dateCells';
import type { ColumnFields, Field } from './fields';
import { RowError, type RowReader } from './RowReader';
import type { Table } from './table';

/** Columns that each flag one decision, as an alternative to `pitching.decision`. */
const FLAG_COLUMNS: {
  field: Field;
  decision: PitchingDecision;
  header: RegExp;
}[] = [
  { field: 'pitching.win', decision: 'W', header: /^(w|wins?|승|승리)$/i },
  { field: 'pitching.loss', decision: 'L', header: /^(l|loss(es)?|패|패전)$/i },
  { field: 'pitching.save', decision: 'S', header: /^(sv|saves?|세|세이브)$/i },
  { field: 'pitching.hold', decision: 'H', header: /^(hld|holds?|홀|홀드)$/i },
];

function parseFlag(cell: string): boolean | null {
  if (/^0?$/.test(cell) || isPlaceholder(cell)) {
    return false;
  }
  return /^[1o○]$/i.test(cell) ? true : null;
}

/**
 * Assigns the unmatched W, L, SV and HLD columns. Assigns none if they may be running
 * totals or the team's result: a game has a value above 1, or a flag without an out.
 */
export function assignDecisionFlags(
  { headers, rows }: Table,
  fields: ColumnFields,
): ColumnFields {
  const flagFields = headers.map((name, index) =>
    fields[index]
      ? undefined
      : FLAG_COLUMNS.find(({ header }) => header.test(name))?.field,
  );
  if (fields.includes('pitching.decision') || !flagFields.some(Boolean)) {
    return fields;
  }
  const dateIndex = fields.indexOf('date');
  const inningsIndex = fields.indexOf('pitching.outs');

  function hasValidFlags(cells: string[]): boolean {
    const hasOuts = Boolean(parseInnings(cells[inningsIndex] ?? ''));
    return cells
      .filter((_, index) => flagFields[index])
      .map(parseFlag)
      .every(flag => flag === false || (flag && hasOuts));
  }

  const areFlags = rows.every(
    ({ cells }) =>
      hasValidFlags(cells) || !parseDateCell(cells[dateIndex] ?? ''),
  );
  return areFlags
    ? fields.map((field, index) => flagFields[index] ?? field)
    : fields;
}

/** Returns null if no cell names a decision. Throws `RowError` if several flags are set. */
export function readDecision(row: RowReader): PitchingDecision | null {
  const flaggedColumns = FLAG_COLUMNS.filter(({ field }) =>
    row.readValue(field, parseFlag),
  );
  if (flaggedColumns.length > 1) {
    throw new RowError({ reason: 'multipleDecisions' });
  }
  return (
    row.readValue('pitching.decision', parseDecision) ??
    flaggedColumns[0]?.decision ??
    null
  );
}
