import { z } from 'zod';

import {
  liveRecordSchema,
  type SyncRecord,
  tombstoneSchema,
} from './record.schemas.js';
import type { RejectedRecord } from './sync.dto.js';

// Uncompiled, validation takes most of a push's CPU time.
const compiledLiveRecordSchema = z.compile(liveRecordSchema);

function isDeleted(value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    'deletedAt' in value &&
    value.deletedAt !== null
  );
}

/** Parsing strips unknown fields, and with them the content of a deleted record. */
export function validateBatch(values: unknown[]): {
  validRecords: SyncRecord[];
  rejected: RejectedRecord[];
} {
  const validRecords: SyncRecord[] = [];
  const rejected: RejectedRecord[] = [];
  values.forEach((value, index) => {
    const schema = isDeleted(value)
      ? tombstoneSchema
      : compiledLiveRecordSchema;
    const result = schema.safeParse(value);
    if (result.success) {
      validRecords.push(result.data);
    } else {
      // The refinement of `textSchema` is the only source of custom issues.
      const hasInvalidText = result.error.issues.some(
        issue => issue.code === 'custom',
      );
      rejected.push({
        index,
        reason: hasInvalidText ? 'invalid_text' : 'invalid_record',
      });
    }
  });
  return { validRecords, rejected };
}

/** One upsert cannot write a row twice, so a repeated id keeps its newest version. */
export function selectNewestVersions(records: SyncRecord[]): SyncRecord[] {
  const recordsByKey = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = `${record.type}:${record.id}`;
    const previous = recordsByKey.get(key);
    if (
      !previous ||
      Date.parse(record.updatedAt) > Date.parse(previous.updatedAt)
    ) {
      recordsByKey.set(key, record);
    }
  }
  return [...recordsByKey.values()];
}
