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

const envelopeSchema = recordMetadataSchema.extend({
  type: z.enum(RECORD_TYPES),
});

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
  private epoch = createUuid();
  private revision = 0;
  /** In revision order. */
  private rows = new Map<string, { revision: number; record: SyncRecord }>();

  listRecords(): SyncRecord[] {
    return [...this.rows.values()].map(row => row.record);
  }

  pushRecords(values: unknown[]): Schemas['PushResponse'] {
    if (values.length > MAX_BATCH_SIZE) {
      throw new RouteError('batch_too_large');
    }
    const response: Schemas['PushResponse'] = { accepted: [], rejected: [] };
    values.map(parseRecord).forEach((result, index) => {
      if (typeof result === 'string') {
        response.rejected.push({ index, reason: result });
      } else {
        const { type, id, updatedAt } = result;
        response.accepted.push({ type, id, updatedAt });
        this.storeIfNewer(result);
      }
    });
    return response;
  }

  pullRecords(since?: string, limit = MAX_BATCH_SIZE): Schemas['PullResponse'] {
    const revision = since ? this.parseCursor(since) : 0;
    const rows = [...this.rows.values()].filter(row => row.revision > revision);
    const page = rows.slice(0, limit);
    return {
      records: page.map(row => row.record),
      cursor: `${this.epoch}.${page.at(-1)?.revision ?? revision}`,
      remainingCount: rows.length - page.length,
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
    const rows = new Map(this.rows);
    const photos = new Map(this.photos);
    return () => {
      this.rows = new Map(rows);
      this.photos.clear();
      photos.forEach((bytes, id) => this.photos.set(id, bytes));
      this.epoch = createUuid();
    };
  }

  private storeIfNewer(record: SyncRecord): void {
    const key = `${record.type}:${record.id}`;
    const stored = this.rows.get(key)?.record;
    if (
      !stored ||
      Date.parse(record.updatedAt) > Date.parse(stored.updatedAt)
    ) {
      this.revision += 1;
      this.rows.delete(key);
      this.rows.set(key, { revision: this.revision, record });
    }
  }

  private parseCursor(cursor: string): number {
    const [epoch, revision] = cursor.split('.');
    if (epoch !== this.epoch) {
      throw new RouteError('cursor_invalid');
    }
    return Number(revision);
  }
}
