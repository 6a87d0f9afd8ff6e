import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/api/apiClient';

import { createFakeReceipt } from '../../dev/fakes/fakeReceipt';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import { API_URL } from '../support/baseConfig';
import * as developmentServer from '../support/developmentServer';

/** A server, reached through the app's own API client. */
class Backend {
  constructor(
    private readonly endpoint,
    readonly getSignInCode: (email: string) => unknown,
    readonly issueAppleCredential: (subject: string) => unknown,
  ) {}

  createClient(token = null): ApiClient {
    return createApiClient(this.endpoint, {
      getToken: () => token,
      handleUnauthenticated() {},
      handleSubscriptionInactive() {},
    });
  }

  async requestCode(email = developmentServer.createUniqueEmail()) {
    await this.createClient().requestEmailCode({ email, language: 'en' });
    return {
      email,
      code: await this.getSignInCode(email),
      deviceId: randomUUID(),
    };
  }

  async signInUser({
    email = developmentServer.createUniqueEmail(),
    deviceId = randomUUID(),
  } = {}) {
    const request = { ...(await this.requestCode(email)), deviceId };
    const { token, account } = await this.createClient().signInWithEmail(
      request,
    );
    return { api: this.createClient(token), account, deviceId };
  }

  async signInSubscriber(status = 'active') {
    const user = await this.signInUser();
    const receipt = createFakeReceipt(user.account.userId, status);
    const account = await user.api.submitReceipt({ store: 'apple', receipt });
    return { ...user, account, receipt };
  }
}

const inMemoryServer = new InMemoryServer();

export const BACKENDS = {
  'NestJS server': new Backend(
    { baseUrl: API_URL },
    developmentServer.getSignInCode,
    developmentServer.issueAppleCredential,
  ),
  'in-memory server': new Backend(
    {
      baseUrl: 'https://api.test',
      adapter: inMemoryServer.createConnection().adapter,
    },
    email => inMemoryServer.getSignInCode(email),
    subject => inMemoryServer.issueAppleCredential(subject),
  ),
};

/** Matches the `ApiError` of a refused request. */
export function describeRefusal(status: number, code: string) {
  return { kind: 'client', status, code };
}
