import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { recordMetadataSchema } from '@/domain/fields';
import { RECORD_TYPES } from '@/domain/records';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';

import { RouteError, type Schemas } from './routing';

type SyncRecord = Schemas['SyncRecord'];

const MAX_BATCH_SIZE = 500;
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const IMAGE_SIGNATURES = [
  [0xff, 0xd8, 0xff],
  [0x89, 0x50, 0x4e, 0x47],
];

const envelopeSchema = z.compile(
  recordMetadataSchema.extend({ type: z.enum(RECORD_TYPES) }),
);

function getKey({ type, id }: SyncRecord): string {
  return `${type}:${id}`;
}

function hasInvalidText(record: object): boolean {
  return Object.values(record).some(
    value => typeof value === 'string' && /[\0\ud800-\udfff]/u.test(value),
  );
}

/** Like the real server, checks shape and size but no rule between fields. */
function parseRecord(value: unknown): SyncRecord | Schemas['RejectionReason'] {
  const envelope = envelopeSchema.safeParse(value).data;
  if (!envelope) {
    return 'invalid_record';
  }
  if (envelope.deletedAt !== null) {
    return { ...envelope, deletedAt: envelope.deletedAt };
  }
  const record = value as SyncRecord;
  if (hasInvalidText(record)) {
    return 'invalid_text';
  }
  const { error } = RECORD_SCHEMAS[envelope.type].safeParse(record);
  const hasInvalidShape = error?.issues.some(({ code }) => code !== 'custom');
  return hasInvalidShape ? 'invalid_record' : record;
}

/** The records and photos of one account. */
export class CloudStorage {
  readonly photos = new Map<string, Uint8Array>();
  /** The number of records and tombstones that the account can hold. */
  recordLimit = Infinity;
  private epoch = createUuid();
  /** Every stored write, oldest first. A cursor's revision is an index into it. */
  private writes: SyncRecord[] = [];
  private readonly recordsByKey = new Map<string, SyncRecord>();

  listRecords(): SyncRecord[] {
    return [...this.recordsByKey.values()];
  }

  pushRecords(values: unknown[]): Schemas['PushResponse'] {
    if (values.length > MAX_BATCH_SIZE) {
      throw new RouteError('batch_too_large');
    }
    const results = values.map(parseRecord);
    const records = results.filter(result => typeof result !== 'string');
    const previousCursor = this.formatCursor(this.writes.length);
    this.storeBatch(records);
    return {
      accepted: records.map(({ type, id, updatedAt }) => ({
        type,
        id,
        updatedAt,
      })),
      rejected: results.flatMap((reason, index) =>
        typeof reason === 'string' ? [{ index, reason }] : [],
      ),
      previousCursor,
      cursor: this.formatCursor(this.writes.length),
    };
  }

  pullRecords(since?: string, limit = MAX_BATCH_SIZE): Schemas['PullResponse'] {
    const revision = since ? this.parseCursor(since) : 0;
    const records = this.writes
      .slice(revision)
      .filter(record => this.recordsByKey.get(getKey(record)) === record);
    const page = records.slice(0, limit);
    const lastRecord = page.at(-1);
    const lastRevision = lastRecord
      ? this.writes.indexOf(lastRecord, revision) + 1
      : revision;
    return {
      records: page,
      cursor: this.formatCursor(lastRevision),
      remainingCount: records.length - page.length,
    };
  }

  storePhoto(id: string, bytes: Uint8Array): void {
    if (bytes.length > MAX_PHOTO_BYTES) {
      throw new RouteError('body_too_large');
    }
    const isImage = IMAGE_SIGNATURES.some(signature =>
      signature.every((byte, index) => bytes[index] === byte),
    );
    if (!isImage) {
      throw new RouteError('unsupported_media_type');
    }
    if (!this.photos.has(id)) {
      this.photos.set(id, bytes);
    }
  }

  getPhoto(id: string): Uint8Array {
    const bytes = this.photos.get(id);
    if (!bytes) {
      throw new RouteError('not_found');
    }
    return bytes;
  }

  /**
   * Returns a function that does what an operator's restore does: it puts the
   * present contents back and renews the sync epoch.
   */
  createRestorePoint(): () => void {
    const writes = [...this.writes];
    const photos = new Map(this.photos);
    return () => {
      this.writes = [];
      this.recordsByKey.clear();
      writes.forEach(record => this.storeIfNewer(record));
      this.photos.clear();
      photos.forEach((bytes, id) => this.photos.set(id, bytes));
      this.epoch = createUuid();
    };
  }

  /** A batch that passes `recordLimit` fails, but its edits and deletes are stored. */
  private storeBatch(records: SyncRecord[]): void {
    const edits = records.filter(record =>
      this.recordsByKey.has(getKey(record)),
    );
    const newCount = records.length - edits.length;
    const isOverLimit =
      newCount > 0 && this.recordsByKey.size + newCount > this.recordLimit;
    (isOverLimit ? edits : records).forEach(record =>
      this.storeIfNewer(record),
    );
    if (isOverLimit) {
      throw new RouteError('storage_limit_exceeded');
    }
  }

  private storeIfNewer(record: SyncRecord): void {
    const stored = this.recordsByKey.get(getKey(record));
    if (
      !stored ||
      Date.parse(record.updatedAt) > Date.parse(stored.updatedAt)
    ) {
      this.writes.push(record);
      this.recordsByKey.set(getKey(record), record);
    }
  }

  private formatCursor(revision: number): string {
    return `${this.epoch}.${revision}`;
  }

  private parseCursor(cursor: string): number {
    const [epoch, revision] = cursor.split('.');
    if (epoch !== this.epoch) {
      throw new RouteError('cursor_invalid');
    }
    return Number(revision);
  }
}
