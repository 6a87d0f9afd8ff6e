import type { z } from 'zod';

import type { CollectionName } from './backupFormat';

export type BackupFileProblem =
  | {
      reason:
        | 'notZip'
        | 'truncated'
        | 'encrypted'
        | 'corrupted'
        | 'notBackup'
        | 'multipleBackups'
        | 'newerFormat'
        | 'fileTooLarge'
        | 'contentTooLarge'
        | 'tooManyEntries'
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
