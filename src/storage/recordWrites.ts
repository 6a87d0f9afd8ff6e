import { and, eq, sql } from 'drizzle-orm';

import {
  addMillisecond,
  getEditTimestamp,
  type RecordInput,
  type RecordsByType,
  type RecordType,
} from '@/domain/records';

import type { Transaction } from './database';
import { getStoredVersions, listLiveRecords } from './recordReads';
import { getRecordColumns, isOneOf, RECORD_TABLES } from './recordTables';
import { tombstones } from './schema';

/**
 * Stores `records` with the timestamps they have, replacing any stored record or
 * tombstone with the same id. The batch is bound as one JSON array of rows,
 * which `jsonb_each` (SQLite 3.51) parses once for all columns.
 */
export async function putRecords<Type extends RecordType>(
  { connection }: Transaction,
  type: Type,
  records: readonly RecordsByType[Type][],
  { pending }: { pending: boolean },
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const names = Object.keys(
    getRecordColumns(type),
  ) as (keyof RecordsByType[Type] & string)[];
  const columns = sql.raw(names.map(name => `"${name}"`).join());
  const values = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  const rows = records.map(record => names.map(name => record[name]));
  await connection.run(sql`
    insert or replace into ${RECORD_TABLES[type]} (pending, ${columns})
    select ${Number(pending)}, ${values}
    from jsonb_each(${JSON.stringify(rows)})`);

  const ids = records.map(record => record.id);
  await connection
    .delete(tombstones)
    .where(and(eq(tombstones.type, type), isOneOf(tombstones.id, ids)));
}

/**
 * Stores `inputs` as new pending edits: each is live and newer than its stored
 * version. Undoing a delete is a call with the deleted record, which also works
 * after that record has been purged.
 */
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  inputs: readonly (RecordInput<Type> & { createdAt?: string })[],
): Promise<void> {
  const { connection, now } = transaction;
  const ids = inputs.map(input => input.id);
  const storedVersions = await getStoredVersions(connection, type, ids);
  const records: unknown[] = inputs.map(input => {
    const storedVersion = storedVersions.get(input.id);
    return {
      ...input,
      createdAt: input.createdAt ?? storedVersion?.createdAt ?? now,
      updatedAt: getEditTimestamp(now, storedVersion?.updatedAt),
      deletedAt: null,
    };
  });
  await putRecords(transaction, type, records as RecordsByType[Type][], {
    pending: true,
  });
}

/**
 * Applies a change that follows from an edit of another record. It advances
 * `updatedAt` by 1 ms only, so it never wins against a real edit or delete.
 */
export function applyDerivedChange<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordsByType[Type][],
  change: Partial<RecordsByType[Type]>,
): Promise<void> {
  const changedRecords = records.map(record => ({
    ...record,
    ...change,
    updatedAt: addMillisecond(record.updatedAt),
  }));
  return putRecords(transaction, type, changedRecords, { pending: true });
}

/** Soft-deletes the live records among `ids` and returns them as they were. */
export async function deleteRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  ids: readonly string[],
): Promise<RecordsByType[Type][]> {
  const records = await listLiveRecords(transaction.connection, type, {
    where: isOneOf(RECORD_TABLES[type].id, ids),
  });
  const deletedRecords = records.map(record => ({
    ...record,
    updatedAt: getEditTimestamp(transaction.now, record.updatedAt),
    deletedAt: transaction.now,
  }));
  await putRecords(transaction, type, deletedRecords, { pending: true });
  return records;
}
