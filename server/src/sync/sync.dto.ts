import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/field.schemas.js';
import { recordTypeSchema, syncRecordSchema } from './record.schemas.js';

export const MAX_BATCH_SIZE = 500;

export const pushRequestSchema = z.object({
  // Each element is validated separately, so that one cannot fail the batch.
  records: z
    .array(z.unknown().meta({ $ref: '#/components/schemas/SyncRecord' }))
    .meta({ maxItems: MAX_BATCH_SIZE }),
});

const acceptedRecordSchema = z
  .object({ type: recordTypeSchema, id: idSchema, updatedAt: timestampSchema })
  .meta({
    id: 'AcceptedRecord',
    description:
      'A valid record, with `updatedAt` as sent. It is stored only if strictly newer.',
  });

const rejectedRecordSchema = z
  .object({
    index: z.int().describe("The index in the request's `records`."),
    reason: z.enum(['invalid_record', 'invalid_text']).meta({
      id: 'RejectionReason',
      description:
        '`invalid_text`: a field contains U+0000 or a lone surrogate.',
    }),
  })
  .meta({ id: 'RejectedRecord' });
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const pushResponseSchema = z
  .object({
    accepted: z.array(acceptedRecordSchema),
    rejected: z.array(rejectedRecordSchema),
    previousCursor: z
      .string()
      .describe("The cursor of the account's last write before this push."),
    cursor: z
      .string()
      .describe(
        'The cursor after this push. A client that has pulled up to `previousCursor` can continue from here, and so skips its own records.',
      ),
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .optional()
    .describe(
      "The previous page's `cursor`. Omit it to start from the beginning.",
    ),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_BATCH_SIZE)
    .default(MAX_BATCH_SIZE),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    cursor: z.string().describe('Opaque. Also set when the page is empty.'),
    remainingCount: z
      .int()
      .describe(
        'Records and tombstones after this page. Pull again until it is 0.',
      ),
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
