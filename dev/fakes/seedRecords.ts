import {
  RECORD_TYPES,
  type RecordInput,
  type RecordType,
} from '@/domain/records';
import type { Database } from '@/storage/database';
import { saveRecords } from '@/storage/recordWrites';

export type RecordInputs = { [Type in RecordType]?: RecordInput<Type>[] };

/** Saves `records` as local edits, in one transaction. */
export function seedRecords(
  database: Database,
  records: RecordInputs,
): Promise<void> {
  return database.write(async transaction => {
    for (const type of RECORD_TYPES) {
      await saveRecords<RecordType>(transaction, type, records[type] ?? []);
    }
  });
}
