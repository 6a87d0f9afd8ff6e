import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Clock } from '@/platform/deviceServices';

import { CloudStorage } from './CloudStorage';
import { RouteError, type Schemas } from './routing';

type Account = Schemas['Account'];
export type SubscriptionState = Pick<
  Account,
  'subscriptionStatus' | 'expiresAt'
>;

export interface Identity extends Pick<Account, 'provider' | 'email'> {
  subject: string;
}

/** An account holds one subscription here; on the real server it can hold several. */
export interface User extends Identity {
  userId: string;
  subscription: SubscriptionState;
  storage: CloudStorage;
}

/** The format of the development server's receipts: see server/dev/README.md. */
const fakeReceiptSchema = z.object({
  ownerUserId: z.string(),
  status: z.enum(['none', 'active', 'grace', 'expired']),
  expiresAt: z.iso.datetime().nullable(),
});

function parseReceipt(receipt: string): z.infer<typeof fakeReceiptSchema> {
  try {
    return fakeReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    throw new RouteError('receipt_invalid');
  }
}

function isEntitled({ subscriptionStatus }: SubscriptionState): boolean {
  return subscriptionStatus === 'active' || subscriptionStatus === 'grace';
}

export class UserDirectory {
  private readonly usersById = new Map<string, User>();
  private readonly sessionsByToken = new Map<
    string,
    { userId: string; deviceId: string }
  >();

  constructor(private readonly clock: Clock) {}

  findOrCreateUser(identity: Identity): User {
    const user = [...this.usersById.values()].find(
      ({ provider, subject }) =>
        provider === identity.provider && subject === identity.subject,
    ) ?? {
      ...identity,
      userId: createUuid(),
      subscription: { subscriptionStatus: 'none', expiresAt: null },
      storage: new CloudStorage(),
    };
    this.usersById.set(user.userId, user);
    return user;
  }

  deleteUser({ userId }: User): void {
    this.usersById.delete(userId);
  }

  /** Revokes the previous token of the same user and device. */
  createSession(user: User, deviceId: string): Schemas['SignInResponse'] {
    const { userId } = user;
    this.sessionsByToken.forEach((session, token) => {
      if (session.userId === userId && session.deviceId === deviceId) {
        this.revokeToken(token);
      }
    });
    const token = createUuid();
    this.sessionsByToken.set(token, { userId, deviceId });
    return { token, account: this.getAccount(user) };
  }

  revokeToken(token = ''): void {
    this.sessionsByToken.delete(token);
  }

  authenticateUser(token = ''): User {
    const session = this.sessionsByToken.get(token);
    const user = session && this.usersById.get(session.userId);
    if (!user) {
      throw new RouteError('unauthenticated');
    }
    return user;
  }

  authenticateSubscriber(token?: string): User {
    const user = this.authenticateUser(token);
    if (!isEntitled(this.getAccount(user))) {
      throw new RouteError('subscription_inactive');
    }
    return user;
  }

  getAccount({ userId, email, provider, subscription }: User): Account {
    const account = { userId, email, provider, ...subscription };
    const { expiresAt } = subscription;
    const hasEnded =
      !expiresAt || Date.parse(expiresAt) <= this.clock.getTime();
    return isEntitled(subscription) && hasEnded
      ? { ...account, subscriptionStatus: 'expired' }
      : account;
  }

  submitReceipt(user: User, receipt: string): Account {
    const { ownerUserId, status, expiresAt } = parseReceipt(receipt);
    if (ownerUserId !== user.userId && this.usersById.has(ownerUserId)) {
      throw new RouteError('subscription_owned_by_another_account');
    }
    user.subscription = { subscriptionStatus: status, expiresAt };
    return this.getAccount(user);
  }
}
