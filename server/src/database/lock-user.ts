import { eq } from 'drizzle-orm';

import { ApiException } from '../common/api.exception.js';
import type { QueryExecutor } from './database.service.js';
import { type User, users } from './schema.js';

/**
 * Locks the user's row until `transaction` ends. This orders the writes of one
 * account among themselves and against the deletion of the account.
 */
export async function lockUser(
  transaction: QueryExecutor,
  userId: string,
): Promise<User> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw new ApiException('unauthenticated', 'The account has been deleted.');
  }
  return user;
}
