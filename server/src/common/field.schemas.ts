import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** ISO 8601 allows any number of fractional digits, which would leave a record's size unbounded. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .overwrite(timestamp => timestamp.replace(/(\.\d{3})\d+/, '$1'));

/** PostgreSQL cannot represent U+0000 or a lone surrogate in text. */
export const textSchema = z
  .string()
  .trim()
  .refine(
    text => !text.includes('\0') && text.isWellFormed(),
    'Text must not contain U+0000 or a lone surrogate',
  );
