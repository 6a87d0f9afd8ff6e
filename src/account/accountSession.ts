import { v4 as createUuid } from 'uuid';

import type { ApiSession } from '@/api/apiClient';
import type { Account, ApiSchemas } from '@/api/apiTypes';
import type { KeyValueStorage } from '@/platform/storageServices';
import type { SessionStore } from '@/stores/sessionStore';

const SESSION_KEY = 'session';
const DEVICE_ID_KEY = 'deviceId';

type Credentials = ApiSchemas['SignInResponse'];

/** Keeps `sessionStore.account` and the token consistent with the secure storage. */
export interface AccountSession extends ApiSession {
  /** Loads the stored session. It needs no network and never rejects. */
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials): Promise<void>;
  /** Ignored unless `account` is the one that is signed in. */
  updateAccount(account: Account): void;
  /** Forgets the token and the account. The records stay. */
  endSession(): Promise<void>;
  getDeviceId(): Promise<string>;
}

/** Whether `account` may sync. */
export function hasActiveSubscription(account: Account | null): boolean {
  return (
    account?.subscriptionStatus === 'active' ||
    account?.subscriptionStatus === 'grace'
  );
}

export function createAccountSession(
  secureStorage: KeyValueStorage,
  sessionStore: SessionStore,
): AccountSession {
  let token: string | null = null;

  function applyCredentials(credentials: Credentials): void {
    token = credentials.token;
    sessionStore.setState({
      account: credentials.account,
      isSessionExpired: false,
    });
  }

  function updateAccount(account: Account): void {
    if (account.userId !== sessionStore.getState().account?.userId) {
      return;
    }
    // The stored account is a cache: after a failed write the server corrects it.
    secureStorage
      .setItem(SESSION_KEY, JSON.stringify({ token, account }))
      .catch(() => undefined);
    sessionStore.setState({ account });
  }

  async function clearSession(isSessionExpired: boolean): Promise<void> {
    token = null;
    sessionStore.setState({ account: null, isSessionExpired });
    await secureStorage.removeItem(SESSION_KEY);
  }

  return {
    getToken: () => token,
    updateAccount,
    endSession: () => clearSession(false),
    async restoreSession() {
      try {
        const storedSession = await secureStorage.getItem(SESSION_KEY);
        if (storedSession !== null) {
          applyCredentials(JSON.parse(storedSession));
        }
      } catch {
        // An unreadable keystore must not block the local records.
        sessionStore.setState({ isSessionExpired: true });
      }
    },
    async startSession(credentials) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(credentials));
      applyCredentials(credentials);
    },
    handleUnauthenticated() {
      // A system backup can copy the device id to a second phone, whose sign-in
      // revokes this token. With a new id, both phones can stay signed in.
      // If a removal fails, the next 401 repeats it.
      void Promise.allSettled([
        clearSession(true),
        secureStorage.removeItem(DEVICE_ID_KEY),
      ]);
    },
    handleSubscriptionInactive() {
      const { account } = sessionStore.getState();
      if (account && hasActiveSubscription(account)) {
        updateAccount({ ...account, subscriptionStatus: 'expired' });
      }
    },
    async getDeviceId() {
      const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
      if (storedId !== null) {
        return storedId;
      }
      const deviceId = createUuid();
      await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
  };
}
