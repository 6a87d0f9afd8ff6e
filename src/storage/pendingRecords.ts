import { and, eq, type SQL, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@/domain/records';

import type { Connection, Transaction } from './database';
import { purgeDeletedRecords } from './recordPurge';
import { getStoredVersions, listLiveRecords } from './recordReads';
import { isOneOf, RECORD_TABLES } from './recordTables';
import { tombstones } from './schema';
import type { SyncRecord } from './syncRecord';

interface RecordKey {
  type: RecordType;
  id: string;
}

/** Returns a string that identifies a record among those of every type. */
export function formatRecordKey({
  type,
  id,
}: {
  type: string;
  id: string;
}): string {
  return `${type}:${id}`;
}

/** A literal, because SQLite matches a partial index against the query's text. */
const isPending = sql`pending = 1`;
const SYNCED_TABLES = [...Object.values(RECORD_TABLES), tombstones];

/** Returns the types that occur in `keys`, each with its elements. */
export function groupByType<Key extends RecordKey>(
  keys: readonly Key[],
): [RecordType, Key[]][] {
  return RECORD_TYPES.map((type): [RecordType, Key[]] => [
    type,
    keys.filter(key => key.type === type),
  ]).filter(([, group]) => group.length > 0);
}

export async function countPendingRecords(
  connection: Connection,
): Promise<number> {
  let pendingCount = 0;
  for (const table of SYNCED_TABLES) {
    pendingCount += await connection.$count(table, isPending);
  }
  return pendingCount;
}

/** Players and teams come first, so they reach the server before what refers to them. */
export async function listPendingKeys(
  connection: Connection,
): Promise<RecordKey[]> {
  const selections = RECORD_TYPES.map(
    type =>
      sql`select ${type}, id from ${RECORD_TABLES[type]} where ${isPending}`,
  );
  const rows = await connection.values<[RecordType, string]>(sql`
    ${sql.join(selections, sql` union all `)}
    union all select type, id from ${tombstones} where ${isPending}`);
  return rows.map(([type, id]) => ({ type, id }));
}

/** Returns the stored version of each of `keys`. A deleted one has no content. */
export async function listSyncRecords(
  connection: Connection,
  keys: readonly RecordKey[],
): Promise<SyncRecord[]> {
  const records: unknown[] = [];
  for (const [type, group] of groupByType(keys)) {
    const ids = group.map(key => key.id);
    const liveRecords = await listLiveRecords(connection, type, {
      where: isOneOf(RECORD_TABLES[type].id, ids),
    });
    const liveIds = new Set(liveRecords.map(record => record.id));
    const deletedIds = ids.filter(id => !liveIds.has(id));
    const deletions = await getStoredVersions(connection, type, deletedIds);
    for (const record of [...liveRecords, ...deletions.values()]) {
      records.push({ type, ...record });
    }
  }
  return records as SyncRecord[];
}

/** Matches the rows that have the id and the `updatedAt` of one of `records`. */
function hasVersionOf(records: readonly SyncRecord[]): SQL {
  const json = JSON.stringify(
    records.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return sql`(id, updatedAt) in (select value ->> 0, value ->> 1 from jsonb_each(${json}))`;
}

/**
 * Clears the pending flag of each record that is still at the accepted version,
 * and purges the deleted ones among them.
 */
export async function acknowledgeRecords(
  transaction: Transaction,
  acceptedRecords: readonly SyncRecord[],
): Promise<void> {
  const { connection } = transaction;
  for (const [type, records] of groupByType(acceptedRecords)) {
    await connection
      .update(RECORD_TABLES[type])
      .set({ pending: false })
      .where(hasVersionOf(records));
    const deletions = records.filter(({ deletedAt }) => deletedAt !== null);
    if (deletions.length > 0) {
      const isAccepted = hasVersionOf(deletions);
      await connection
        .update(tombstones)
        .set({ pending: false })
        .where(and(eq(tombstones.type, type), isAccepted));
      await purgeDeletedRecords(transaction, type, isAccepted);
    }
  }
}

export async function markAllRecordsPending({
  connection,
}: Transaction): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await connection.update(table).set({ pending: true });
  }
}
