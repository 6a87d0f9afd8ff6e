import { z } from 'zod';

import { recordMetadataSchema } from '@/domain/fields';
import { RECORD_TYPES } from '@/domain/records';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';
import type { PulledRecords, UnreadableRecord } from '@/storage/pulledRecords';
import type { SyncRecord } from '@/storage/syncRecord';

const recordTypeSchema = z.enum(RECORD_TYPES);

function parseRecord(
  value: UnreadableRecord & { deletedAt?: unknown },
): SyncRecord | null {
  const type = recordTypeSchema.safeParse(value.type).data;
  if (!type) {
    return null;
  }
  const schema = value.deletedAt ? recordMetadataSchema : RECORD_SCHEMAS[type];
  const fields = schema.safeParse(value).data;
  return fields ? ({ type, ...fields } as SyncRecord) : null;
}

/**
 * The server checks only a record's shape, and a later version of the app may
 * write types or values that this one does not know.
 */
export function parsePulledRecords(
  values: Iterable<UnreadableRecord>,
): PulledRecords {
  const records: PulledRecords = { valid: [], unreadable: [] };
  for (const value of values) {
    const record = parseRecord(value);
    if (record) {
      records.valid.push(record);
    } else {
      records.unreadable.push(value);
    }
  }
  return records;
}
