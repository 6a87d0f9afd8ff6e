import { z } from 'zod';

import {
  createOptionalTextSchema,
  idSchema,
  MAX_LABEL_LENGTH,
  type RecordMetadata,
  recordMetadataSchema,
  timestampSchema,
} from './fields';

export const SCHEDULE_KINDS = ['game', 'practice'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export const SCHEDULE_STATUSES = ['planned', 'recorded', 'cancelled'] as const;
export type ScheduleStatus = (typeof SCHEDULE_STATUSES)[number];

export const scheduleFieldsSchema = z.object({
  kind: z.enum(SCHEDULE_KINDS),
  startsAt: timestampSchema,
  title: createOptionalTextSchema(MAX_LABEL_LENGTH),
  opponent: createOptionalTextSchema(MAX_LABEL_LENGTH),
  venue: createOptionalTextSchema(MAX_LABEL_LENGTH),
  teamId: idSchema.nullable(),
  cancelled: z.boolean(),
});
export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;

export const storedScheduleSchema = scheduleFieldsSchema.extend(
  recordMetadataSchema.shape,
);
export type StoredSchedule = ScheduleFields & RecordMetadata;

/** `status` and `recordId` are resolved on read from the linked records. */
export interface Schedule extends StoredSchedule {
  status: ScheduleStatus;
  recordId: string | null;
}

/** A linked record takes precedence over a cancellation from another device. */
export function resolveSchedule(
  schedule: StoredSchedule,
  recordId: string | null,
): Schedule {
  if (recordId !== null) {
    return { ...schedule, status: 'recorded', recordId };
  }
  const status = schedule.cancelled ? 'cancelled' : 'planned';
  return { ...schedule, status, recordId };
}
