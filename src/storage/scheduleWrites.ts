import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';

import {
  expandScheduleEntry,
  type ScheduleEntry,
} from '@/domain/scheduleEntry';

import type { Transaction } from './database';
import { findLiveRecord } from './recordReads';
import { saveRecords } from './recordWrites';

/**
 * Saves the first occurrence of `entry` as `id` and any repeats as new
 * schedules. A cancelled schedule stays cancelled unless its start changes.
 */
export async function saveScheduleEntry(
  transaction: Transaction,
  { id, entry }: { id: string; entry: ScheduleEntry },
): Promise<void> {
  const stored = await findLiveRecord(transaction.connection, 'schedule', id);
  const inputs = expandScheduleEntry(entry).map((fields, index) => ({
    ...fields,
    id: index === 0 ? id : createUuid(),
    cancelled:
      stored !== null &&
      stored.cancelled &&
      dayjs(stored.startsAt).isSame(fields.startsAt, 'minute'),
  }));
  await saveRecords(transaction, 'schedule', inputs);
}

/** Does nothing if the schedule `id` has been deleted. */
export async function setScheduleCancelled(
  transaction: Transaction,
  { id, cancelled }: { id: string; cancelled: boolean },
): Promise<void> {
  const stored = await findLiveRecord(transaction.connection, 'schedule', id);
  if (stored) {
    await saveRecords(transaction, 'schedule', [{ ...stored, cancelled }]);
  }
}
