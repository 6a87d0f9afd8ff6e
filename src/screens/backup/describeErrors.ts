import type { TFunction } from 'i18next';

import { BackupFileError } from '@/backup/BackupFileError';
import {
  BYTES_PER_MEGABYTE,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
  MAX_RECORD_COUNT,
} from '@/backup/backupFormat';
import { translateIssue } from '@/i18n/translateIssue';
import { DiskFullError } from '@/platform/storageServices';

const LIMITS = {
  fileMegabytes: MAX_FILE_BYTES / BYTES_PER_MEGABYTE,
  expandedMegabytes: MAX_EXPANDED_BYTES / BYTES_PER_MEGABYTE,
  entries: MAX_ENTRY_COUNT,
  records: MAX_RECORD_COUNT,
};

/** Returns the line under "This file can't be read". */
export function describeReadError(error: Error, t: TFunction): string {
  if (!(error instanceof BackupFileError)) {
    return t('backupProblems.unopened');
  }
  const { problem } = error;
  if ('part' in problem) {
    return t(`backupProblems.${problem.reason}`, { part: problem.part });
  }
  if (!('collection' in problem)) {
    return t(`backupProblems.${problem.reason}`, LIMITS);
  }
  const location = {
    collection: t(`backupProblems.collections.${problem.collection}`),
    position: problem.index + 1,
  };
  if (problem.reason !== 'invalidRecord') {
    return t(`backupProblems.${problem.reason}`, location);
  }
  const { issue } = problem;
  if (issue.code === 'custom') {
    const summary = t('backupProblems.invalidRecord', location);
    return `${summary} ${translateIssue(issue, t)}`;
  }
  return issue.path.length === 0
    ? t('backupProblems.invalidRecord', location)
    : t('backupProblems.invalidField', {
        ...location,
        field: String(issue.path[0]),
      });
}

/** Returns the message for a backup or a restore that could not be written. */
export function describeWriteError(
  error: Error,
  operation: 'backup' | 'restore',
  t: TFunction,
): string {
  if (error instanceof DiskFullError) {
    return t('backup.diskFull');
  }
  // While writing, only a limit of the format raises this error.
  return error instanceof BackupFileError
    ? t('backup.tooLarge')
    : t(`${operation}.failed`);
}
