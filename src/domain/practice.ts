import { z } from 'zod';

import {
  calendarDateSchema,
  countSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  type RecordMetadata,
  recordMetadataSchema,
} from './fields';

export const PRACTICE_FOCUSES = [
  'batting',
  'pitching',
  'fielding',
  'running',
  'conditioning',
  'other',
] as const;
export type PracticeFocus = (typeof PRACTICE_FOCUSES)[number];

export const MAX_PRACTICE_TITLE_LENGTH = 60;
export const MAX_PRACTICE_NOTES_LENGTH = 2000;

export const practiceFieldsSchema = z.object({
  playerId: idSchema,
  scheduleId: idSchema.nullable(),
  date: calendarDateSchema,
  title: createRequiredTextSchema(MAX_PRACTICE_TITLE_LENGTH),
  minutes: z.int().min(1).max(600),
  focus: z.array(z.enum(PRACTICE_FOCUSES)).max(PRACTICE_FOCUSES.length),
  swings: countSchema.nullable(),
  pitches: countSchema.nullable(),
  notes: createOptionalTextSchema(MAX_PRACTICE_NOTES_LENGTH),
});
export type PracticeFields = z.infer<typeof practiceFieldsSchema>;

export const practiceSchema = practiceFieldsSchema.extend(
  recordMetadataSchema.shape,
);
export type Practice = PracticeFields & RecordMetadata;
