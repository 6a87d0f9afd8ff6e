import type { z } from 'zod';

import { isPlaceholder, parseText } from './cellValues';
import type { ColumnFields, Field } from './fields';

export type RowProblem =
  | {
      reason:
        | 'extraCells'
        | 'otherTable'
        | 'resultMismatch'
        | 'missingInnings'
        | 'multipleDecisions';
    }
  | { reason: 'unreadable'; field: Field; cell: string }
  | { reason: 'invalid'; field: Field | null; issue: z.core.$ZodIssue };

export class RowError extends Error {
  name = 'RowError';

  constructor(readonly problem: RowProblem) {
    super(`Invalid row: ${problem.reason}.`);
  }
}

type ColumnIndexes = ReadonlyMap<Field | null, number>;

export function getColumnIndexes(fields: ColumnFields): ColumnIndexes {
  return new Map(fields.map((field, index) => [field, index]));
}

/** Reads the cells of one row by field. */
export class RowReader {
  constructor(
    private readonly cells: readonly string[],
    private readonly columnIndexes: ColumnIndexes,
  ) {}

  hasColumn(field: Field): boolean {
    return this.columnIndexes.has(field);
  }

  getCell(field: Field): string {
    const index = this.columnIndexes.get(field);
    return index === undefined ? '' : this.cells[index] ?? '';
  }

  readText(field: Field): string {
    return parseText(this.getCell(field));
  }

  /** Returns null for an empty cell. Throws `RowError` if `parseCell` returns null. */
  readValue<Value>(
    field: Field,
    parseCell: (cell: string) => Value | null,
  ): Value | null {
    const cell = this.getCell(field);
    if (cell === '') {
      return null;
    }
    const value = parseCell(cell);
    if (value === null && !isPlaceholder(cell)) {
      throw new RowError({ reason: 'unreadable', field, cell });
    }
    return value;
  }
}
