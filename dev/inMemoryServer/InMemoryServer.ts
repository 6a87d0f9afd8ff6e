import type { Clock } from '@/platform/deviceServices';

import { handleRoute, type ServerState } from './handleRoute';
import { InMemoryConnection } from './InMemoryConnection';
import type { Schemas } from './routing';
import { type AppleCredential, SignInCredentials } from './SignInCredentials';
import { type User, UserDirectory } from './UserDirectory';

const FAR_FUTURE = '2100-01-01T00:00:00.000Z';

/**
 * Every route of the API, in memory. Each client gets a connection of its own,
 * which is an axios adapter with switches for delay, offline and error codes.
 */
export class InMemoryServer implements ServerState {
  readonly users: UserDirectory;
  readonly credentials: SignInCredentials;
  readonly feedbackById = new Map<string, Schemas['FeedbackRequest']>();

  /** `clock` decides when sign-in codes and subscriptions expire. */
  constructor(clock: Clock = { getTime: () => Date.now() }) {
    this.users = new UserDirectory(clock);
    this.credentials = new SignInCredentials(clock);
  }

  createConnection(): InMemoryConnection {
    return new InMemoryConnection(request => handleRoute(this, request));
  }

  /** Returns the last unused code that was sent to `email`. */
  getSignInCode(email: string): string | null {
    return this.credentials.findCode(email.trim().toLowerCase());
  }

  /** Returns what Apple's sign-in sheet would. A credential works once. */
  issueAppleCredential(
    subject = 'development-user',
    email: string | null = null,
  ): AppleCredential {
    return this.credentials.issueAppleCredential({ subject, email });
  }

  /** Returns the e-mail account of `email`, and creates it if it is missing. */
  getUser(email: string): User {
    return this.users.findOrCreateUser({
      provider: 'email',
      subject: email,
      email,
    });
  }

  setSubscriptionStatus(
    email: string,
    subscriptionStatus: Schemas['SubscriptionStatus'],
  ): void {
    const expiresAt = subscriptionStatus === 'none' ? null : FAR_FUTURE;
    this.getUser(email).subscription = { subscriptionStatus, expiresAt };
  }
}
