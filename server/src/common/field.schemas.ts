import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

/** PostgreSQL cannot represent U+0000 or a lone surrogate in text. */
export const textSchema = z
  .string()
  .trim()
  .refine(
    text => !text.includes('\0') && text.isWellFormed(),
    'Text must not contain U+0000 or a lone surrogate',
  );
