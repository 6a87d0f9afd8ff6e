import { ApiException } from '../common/api.exception.js';
import type { User } from '../database/schema.js';

export type SyncPosition = Pick<User, 'syncEpoch' | 'revision'>;

export function formatCursor(user: SyncPosition, revision: number): string {
  return `${user.syncEpoch}.${revision}`;
}

/**
 * Returns the cursor's revision. A revision above the user's can only come from
 * before a database restore, so it is refused like another epoch.
 */
export function parseCursor(user: SyncPosition, cursor: string): number {
  const [, epoch, revision] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch !== user.syncEpoch || Number(revision) > user.revision) {
    throw new ApiException(
      'cursor_invalid',
      "`since` is not from the account's current sync epoch. Pull without it.",
    );
  }
  return Number(revision);
}
