import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { RecordsByType, RecordType } from '@/domain/records';

import type { Connection, Transaction } from './database';
import { groupByType } from './pendingRecords';
import { getStoredVersions } from './recordReads';
import { isOneOf, RECORD_TABLES } from './recordTables';
import { putRecords } from './recordWrites';
import { tombstones, unreadableRecords } from './schema';
import type { SyncRecord } from './syncRecord';

/** A pulled record that failed validation, exactly as the server sent it. */
export interface UnreadableRecord {
  type: string;
  id: string;
}

/** The result of validating what the server sent. An id is in one list only. */
export interface PulledRecords {
  valid: SyncRecord[];
  unreadable: UnreadableRecord[];
}

async function putTombstones(
  { connection }: Transaction,
  type: RecordType,
  deletions: readonly SyncRecord[],
): Promise<void> {
  if (deletions.length === 0) {
    return;
  }
  const table = RECORD_TABLES[type];
  const ids = deletions.map(deletion => deletion.id);
  await connection.delete(table).where(isOneOf(table.id, ids));
  await connection.run(sql`
    insert or replace into ${tombstones}
      (type, id, createdAt, updatedAt, deletedAt, pending)
    select ${type}, value ->> 'id', value ->> 'createdAt',
      value ->> 'updatedAt', value ->> 'deletedAt', 0
    from jsonb_each(${JSON.stringify(deletions)})`);
}

/**
 * A pulled record replaces the local one, and clears its pending flag, unless
 * the local one is strictly newer. The server keeps the first of two equal
 * timestamps, so a tie must go to the pulled record for devices to agree.
 */
export async function applyPulledRecords(
  transaction: Transaction,
  { valid, unreadable }: PulledRecords,
): Promise<void> {
  const { connection } = transaction;
  for (const [type, records] of groupByType(valid)) {
    const ids = records.map(record => record.id);
    const storedVersions = await getStoredVersions(connection, type, ids);
    const winners = records.filter(
      ({ id, updatedAt }) =>
        updatedAt >= (storedVersions.get(id)?.updatedAt ?? ''),
    );
    const liveRecords = winners.filter(({ deletedAt }) => deletedAt === null);
    const deletions = winners.filter(({ deletedAt }) => deletedAt !== null);
    await putRecords(
      transaction,
      type,
      liveRecords as RecordsByType[RecordType][],
      { pending: false },
    );
    await putTombstones(transaction, type, deletions);
    await connection
      .delete(unreadableRecords)
      .where(
        and(
          eq(unreadableRecords.type, type),
          isOneOf(unreadableRecords.id, ids),
        ),
      );
  }
  await connection.run(sql`
    insert or replace into ${unreadableRecords} (type, id, body)
    select value ->> 'type', value ->> 'id', value
    from json_each(${JSON.stringify(unreadable)})`);
}

export async function listUnreadableRecords(
  connection: Connection,
): Promise<UnreadableRecord[]> {
  const rows = await connection.select().from(unreadableRecords);
  return rows.map(row => JSON.parse(row.body));
}

export function countUnreadableRecords(
  connection: Connection,
): Promise<number> {
  return connection.$count(unreadableRecords);
}

export async function clearUnreadableRecords({
  connection,
}: Transaction): Promise<void> {
  await connection.delete(unreadableRecords);
}

/** Removes the soft-deleted records and the tombstones, so no delete is pushed. */
export async function discardDeletions({
  connection,
}: Transaction): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await connection.delete(table).where(isNotNull(table.deletedAt));
  }
  await connection.delete(tombstones);
}
