import { and, isNotNull, lte, type SQL, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@/domain/records';

import type { Transaction } from './database';
import { RECORD_TABLES } from './recordTables';
import { tombstones } from './schema';

const DELETED_RECORD_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Replaces the soft-deleted records that match `where` with tombstones. A
 * tombstone keeps the pending flag, so an unsent delete is still pushed later.
 */
export async function purgeDeletedRecords(
  { connection }: Transaction,
  type: RecordType,
  where: SQL,
): Promise<void> {
  const table = RECORD_TABLES[type];
  const condition = and(isNotNull(table.deletedAt), where);
  await connection.run(sql`
    insert or replace into ${tombstones}
      (type, id, createdAt, updatedAt, deletedAt, pending)
    select ${type}, id, createdAt, updatedAt, deletedAt, pending
    from ${table} where ${condition}`);
  await connection.delete(table).where(condition);
}

export async function purgeExpiredRecords(
  transaction: Transaction,
): Promise<void> {
  const cutoff = new Date(
    Date.parse(transaction.now) - DELETED_RECORD_RETENTION_MS,
  ).toISOString();
  for (const type of RECORD_TYPES) {
    const isExpired = lte(RECORD_TABLES[type].deletedAt, cutoff);
    await purgeDeletedRecords(transaction, type, isExpired);
  }
}
