import type { RecordInput } from '@/domain/records';

import type { Transaction } from './database';
import { saveRecords } from './recordWrites';
import { findSchedule } from './scheduleRepository';

/** An activity is a game or a practice: a record that a schedule can link to. */
export type ActivityType = 'game' | 'practice';

/**
 * Saves a game or a practice. A cancelled schedule cannot be recorded, so if it
 * was cancelled while the editor was open, the activity is saved without the link.
 */
export async function saveActivity<Type extends ActivityType>(
  transaction: Transaction,
  type: Type,
  input: RecordInput<Type> & { scheduleId: string | null },
): Promise<void> {
  const schedule = input.scheduleId
    ? await findSchedule(transaction.connection, input.scheduleId)
    : null;
  const scheduleId = schedule?.status === 'cancelled' ? null : input.scheduleId;
  await saveRecords(transaction, type, [{ ...input, scheduleId }]);
}
