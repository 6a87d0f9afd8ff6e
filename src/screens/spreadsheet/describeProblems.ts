import type { TFunction } from 'i18next';

import { BYTES_PER_MEGABYTE } from '@/backup/backupFormat';
import type { Language } from '@/domain/settings';
import { translateIssue } from '@/i18n/translateIssue';
import { getFieldLabel } from '@/spreadsheet/fields';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_SPREADSHEET_BYTES,
  MAX_WORKBOOK_XML_BYTES,
} from '@/spreadsheet/limits';
import type { RowProblem } from '@/spreadsheet/RowReader';
import { SpreadsheetFileError } from '@/spreadsheet/SpreadsheetFileError';

const MAX_QUOTED_CELL_LENGTH = 40;

export const LIMITS = {
  fileMegabytes: MAX_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE,
  xmlMegabytes: MAX_WORKBOOK_XML_BYTES / BYTES_PER_MEGABYTE,
  rows: MAX_ROW_COUNT,
  columns: MAX_COLUMN_COUNT,
};

export function describeFileError(error: Error, t: TFunction): string {
  return error instanceof SpreadsheetFileError
    ? t(`importProblems.${error.problem}`, {
        ...LIMITS,
        rowNumber: error.rowNumber,
      })
    : t('backupProblems.unopened');
}

export function describeRowProblem(
  problem: RowProblem,
  language: Language,
  t: TFunction,
): string {
  if (!('field' in problem)) {
    return t(`importProblems.${problem.reason}`);
  }
  const value =
    problem.reason === 'unreadable'
      ? t('importProblems.unreadable', {
          cell: problem.cell.slice(0, MAX_QUOTED_CELL_LENGTH),
        })
      : translateIssue(problem.issue, t);
  // The message of a cross-field rule names its own fields.
  const isRule =
    problem.reason === 'invalid' && problem.issue.code === 'custom';
  return problem.field && !isRule
    ? t('common.labeledValue', {
        label: getFieldLabel(problem.field, language),
        value,
      })
    : value;
}
