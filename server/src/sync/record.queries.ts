import { type SQL, sql } from 'drizzle-orm';

import type { User } from '../database/schema.js';
import type { SyncRecord } from './record.schemas.js';

/** The parameters of the upsert, one element for each record. */
export interface EncodedBatch {
  types: string[];
  ids: string[];
  updateTimes: number[];
  /** A JSON array in UTF-8. */
  bodies: Uint8Array;
}

export function encodeBatch(records: SyncRecord[]): EncodedBatch {
  return {
    types: records.map(record => record.type),
    ids: records.map(record => record.id),
    updateTimes: records.map(record => Date.parse(record.updatedAt)),
    bodies: Buffer.from(JSON.stringify(records)),
  };
}

export type UpsertResult = { revision: number; recordCount: number };

/** `storedRecords` leaves out the records whose id the account does not have. */
export type UpsertScope = 'allRecords' | 'storedRecords';

/**
 * Stores each record that is strictly newer, numbered from `revision`, and
 * advances the user's counters. The caller holds the lock on the user's row, so
 * revisions commit in order. Returns no row if nothing was stored.
 */
export function buildUpsertQuery(
  { id: userId, revision }: Pick<User, 'id' | 'revision'>,
  { types, ids, updateTimes, bodies }: EncodedBatch,
  scope: UpsertScope,
): SQL {
  const isStored = sql`exists (
    select from records
    where user_id = ${userId} and type = batch.type and id = batch.id)`;
  // `xmax` is 0 in a row that the upsert inserted, and not in one it updated.
  return sql`
    with stored as (
      insert into records (user_id, type, id, updated_at_ms, body, revision)
      select ${userId}, type, id, updated_at_ms, body, ${revision} + ordinal
      from rows from (
        unnest(${sql.param(types)}::record_type[]),
        unnest(${sql.param(ids)}::uuid[]),
        unnest(${sql.param(updateTimes)}::bigint[]),
        json_array_elements(${bodies}::json)
      ) with ordinality as batch (type, id, updated_at_ms, body, ordinal)
      where ${scope === 'storedRecords' ? isStored : sql`true`}
      on conflict (user_id, type, id) do update
      set updated_at_ms = excluded.updated_at_ms,
        body = excluded.body,
        revision = excluded.revision
      where excluded.updated_at_ms > records.updated_at_ms
      returning revision, xmax = 0 as is_inserted
    )
    update users
    set revision = (select max(revision) from stored),
      record_count = record_count + (select count(*) from stored where is_inserted)
    where id = ${userId} and exists (select from stored)
    returning revision::float8, record_count as "recordCount"`;
}

export type PageResult = {
  /** A JSON array. */
  recordsJson: string;
  lastRevision: number;
  remainingCount: number;
};

/**
 * Returns one row: up to `limit` records after `revision`. The remaining records
 * are counted only behind a full page.
 */
export function buildPageQuery(
  userId: string,
  revision: number,
  limit: number,
): SQL {
  return sql`
    select
      coalesce(json_agg(page.body order by page.revision), '[]')::text as "recordsJson",
      coalesce(max(page.revision), ${revision})::float8 as "lastRevision",
      case when count(*) < ${limit} then 0 else (
        select count(*)::int from records
        where user_id = ${userId} and revision > max(page.revision)
      ) end as "remainingCount"
    from (
      select body, revision from records
      where user_id = ${userId} and revision > ${revision}
      order by revision
      limit ${limit}
    ) as page`;
}
