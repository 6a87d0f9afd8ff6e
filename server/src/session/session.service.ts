import assert from 'node:assert';
import { randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { computeSha256Hex } from '../common/hash.js';
import { DatabaseService } from '../database/database.service.js';
import { sessions, type User, users } from '../database/schema.js';

export type Identity = Pick<
  typeof users.$inferInsert,
  'provider' | 'subject' | 'email' | 'appleClientId' | 'appleRefreshToken'
>;

export interface Session {
  tokenHash: string;
  user: User;
}

@Injectable()
export class SessionService {
  constructor(private readonly database: DatabaseService) {}

  /** Creates the user on first sign-in and replaces the device's previous token. */
  async createSession(
    identity: Identity,
    deviceId: string,
  ): Promise<{ token: string; user: User }> {
    const token = randomBytes(32).toString('base64url');
    const tokenHash = computeSha256Hex(token);
    return this.database.runTransaction(async transaction => {
      const [user] = await transaction
        .insert(users)
        .values(identity)
        .onConflictDoUpdate({
          target: [users.provider, users.subject],
          set: identity,
        })
        .returning();
      assert(user, 'The upsert into users returned no row.');
      await transaction
        .insert(sessions)
        .values({ tokenHash, userId: user.id, deviceId })
        .onConflictDoUpdate({
          target: [sessions.userId, sessions.deviceId],
          set: { tokenHash, createdAt: sql`now()` },
        });
      return { token, user };
    });
  }

  async findSession(token: string): Promise<Session | undefined> {
    const [session] = await this.database.executor
      .select({ tokenHash: sessions.tokenHash, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, computeSha256Hex(token)));
    return session;
  }

  async deleteSession({ tokenHash }: Session): Promise<void> {
    await this.database.executor
      .delete(sessions)
      .where(eq(sessions.tokenHash, tokenHash));
  }
}
