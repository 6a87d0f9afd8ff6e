import { eq, sql } from 'drizzle-orm';

import type { FeedbackItem } from '@/domain/feedback';

import type { Connection, Transaction } from './database';
import { feedbackItems } from './schema';

export async function insertFeedback(
  { connection }: Transaction,
  item: FeedbackItem,
): Promise<void> {
  await connection.insert(feedbackItems).values(item);
}

/** Oldest first. */
export function listQueuedFeedback(
  connection: Connection,
): Promise<FeedbackItem[]> {
  return connection
    .select()
    .from(feedbackItems)
    .where(eq(feedbackItems.status, 'queued'))
    .orderBy(sql`rowid`);
}

export async function markFeedbackSent(
  { connection }: Transaction,
  id: string,
): Promise<void> {
  await connection
    .update(feedbackItems)
    .set({ status: 'sent' })
    .where(eq(feedbackItems.id, id));
}
