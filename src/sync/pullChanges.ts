import { ApiError } from '@/api/ApiError';
import type { ApiSchemas } from '@/api/apiTypes';
import {
  applyPulledRecords,
  listUnreadableRecords,
} from '@/storage/pulledRecords';
import { findCursor, saveSyncState } from '@/storage/syncStateRepository';

import { parsePulledRecords } from './parsePulledRecords';
import { type SyncScope, writeInScope } from './syncScope';

/** The most that the server allows. */
export const PULL_PAGE_SIZE = 500;

type PullPage = ApiSchemas['PullResponse'];

/** The server's database has been restored since the cursor was issued. */
export function isCursorInvalid(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'cursor_invalid';
}

/** Passes each page after `cursor` to `handlePage`, before requesting the next. */
export async function pullPages(
  { api, signal }: SyncScope,
  cursor: string | null,
  handlePage: (page: PullPage) => Promise<void> | void,
): Promise<void> {
  let page: PullPage | undefined;
  do {
    const since: string | undefined = page?.cursor ?? cursor ?? undefined;
    page = await api.pullRecords({ since, limit: PULL_PAGE_SIZE }, signal);
    await handlePage(page);
  } while (page.remainingCount > 0);
}

/** Each page commits together with its cursor, so an interrupted pull resumes. */
export async function pullChanges(scope: SyncScope): Promise<void> {
  const since = await scope.database.read(connection =>
    findCursor(connection, scope.userId),
  );
  await pullPages(scope, since, async ({ records, cursor }) => {
    if (records.length === 0) {
      return;
    }
    const pulledRecords = parsePulledRecords(records);
    await writeInScope(scope, async transaction => {
      await applyPulledRecords(transaction, pulledRecords);
      await saveSyncState(transaction, { ownerUserId: scope.userId, cursor });
    });
  });
}

/** Applies the unreadable records that have become valid with an update of the app. */
export async function recoverUnreadableRecords(
  scope: SyncScope,
): Promise<void> {
  const { valid } = parsePulledRecords(
    await scope.database.read(listUnreadableRecords),
  );
  if (valid.length > 0) {
    await writeInScope(scope, transaction =>
      applyPulledRecords(transaction, { valid, unreadable: [] }),
    );
  }
}
