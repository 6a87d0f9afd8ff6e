import { z } from 'zod';

/** Upper bound of every count, score and counter. */
export const MAX_COUNT = 9999;

/** Upper bound of the single-line fields that have no limit of their own. */
export const MAX_LABEL_LENGTH = 200;

export const idSchema = z.guid().toLowerCase();

export const countSchema = z.int().min(0).max(MAX_COUNT);

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();

/** Normalized to UTC with milliseconds, so string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value).toISOString());

export const recordMetadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** Parses blank text to null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform(text => text || null);
}
