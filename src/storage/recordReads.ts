import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { RecordMetadata } from '@/domain/fields';
import type { RecordsByType, RecordType } from '@/domain/records';

import type { Connection } from './database';
import { getRecordColumns, isOneOf, RECORD_TABLES } from './recordTables';
import { tombstones } from './schema';

export interface RecordQuery {
  where?: SQL;
  orderBy?: SQL[];
  limit?: number;
}

/** Includes soft-deleted records unless `where` excludes them. */
export async function listRecords<Type extends RecordType>(
  connection: Connection,
  type: Type,
  { where, orderBy = [], limit = -1 }: RecordQuery = {},
): Promise<RecordsByType[Type][]> {
  const table = RECORD_TABLES[type as RecordType];
  const rows: unknown[] = await connection
    .select(getRecordColumns(type))
    .from(table)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows as RecordsByType[Type][];
}

export function listLiveRecords<Type extends RecordType>(
  connection: Connection,
  type: Type,
  query: RecordQuery = {},
): Promise<RecordsByType[Type][]> {
  const where = and(isNull(RECORD_TABLES[type].deletedAt), query.where);
  return listRecords(connection, type, { ...query, where });
}

export async function findLiveRecord<Type extends RecordType>(
  connection: Connection,
  type: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const where = eq(RECORD_TABLES[type].id, id);
  const [record] = await listLiveRecords(connection, type, { where });
  return record ?? null;
}

export function countLiveRecords(
  connection: Connection,
  type: RecordType,
  where?: SQL,
): Promise<number> {
  const table = RECORD_TABLES[type];
  return connection.$count(table, and(isNull(table.deletedAt), where));
}

/** Returns, by id, the metadata of the stored records and tombstones among `ids`. */
export async function getStoredVersions(
  connection: Connection,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string, RecordMetadata>> {
  const table = RECORD_TABLES[type];
  const versions = await connection
    .select({
      id: table.id,
      createdAt: table.createdAt,
      updatedAt: table.updatedAt,
      deletedAt: table.deletedAt,
    })
    .from(table)
    .where(isOneOf(table.id, ids))
    .unionAll(
      connection
        .select({
          id: tombstones.id,
          createdAt: tombstones.createdAt,
          updatedAt: tombstones.updatedAt,
          deletedAt: tombstones.deletedAt,
        })
        .from(tombstones)
        .where(and(eq(tombstones.type, type), isOneOf(tombstones.id, ids))),
    );
  return new Map(versions.map(version => [version.id, version]));
}
