import type { z } from 'zod';

import type { ZipProblem } from '@/zip/ZipError';

import type { CollectionName } from './backupFormat';

type BackupFileProblem =
  | {
      reason:
        | ZipProblem
        | 'notBackup'
        | 'multipleBackups'
        | 'newerFormat'
        | 'fileTooLarge'
        | 'contentTooLarge'
        | 'tooManyRecords';
    }
  | { reason: 'invalidJson' | 'missingPart' | 'invalidPart'; part: string }
  | {
      reason: 'duplicateRecord' | 'orphanLine';
      collection: CollectionName;
      index: number;
    }
  | {
      reason: 'invalidRecord';
      collection: CollectionName;
      index: number;
      issue: z.core.$ZodIssue;
    };

/** The file is not a backup that this release can restore. */
export class BackupFileError extends Error {
  name = 'BackupFileError';

  constructor(readonly problem: BackupFileProblem) {
    super(`Invalid backup file: ${JSON.stringify(problem)}.`);
  }
}

export function assertWithinLimit(
  value: number,
  limit: number,
  reason:
    | 'fileTooLarge'
    | 'contentTooLarge'
    | 'tooManyEntries'
    | 'tooManyRecords',
): void {
  if (value > limit) {
    throw new BackupFileError({ reason });
  }
}
