import type { Connection, Transaction } from './database';
import { syncState } from './schema';

export type SyncState = typeof syncState.$inferSelect;

/** Returns null on a device that has never synced. */
export async function findSyncState(
  connection: Connection,
): Promise<SyncState | null> {
  const [state] = await connection.select().from(syncState);
  return state ?? null;
}

/** Returns null when the next sync with `userId` must start with a full download. */
export async function findCursor(
  connection: Connection,
  userId: string,
): Promise<string | null> {
  const state = await findSyncState(connection);
  return state?.ownerUserId === userId ? state.cursor : null;
}

export async function saveSyncState(
  { connection }: Transaction,
  state: SyncState,
): Promise<void> {
  await connection.delete(syncState);
  await connection.insert(syncState).values(state);
}
