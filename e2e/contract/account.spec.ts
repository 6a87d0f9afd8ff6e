import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  EXPIRY_BY_STATUS,
  SUBSCRIPTION_STATUSES,
} from '../../dev/fakes/fakeReceipt';
import { createUniqueEmail } from '../support/developmentServer';
import { BACKENDS, describeRefusal } from './backends';

const UNAUTHENTICATED = describeRefusal(401, 'unauthenticated');

function changeCode(request) {
  return { ...request, code: request.code === '000000' ? '111111' : '000000' };
}

function buildFeedback(message = 'Let me log bunts.') {
  return {
    id: randomUUID(),
    category: 'idea',
    message,
    appVersion: '1.0.0',
    deviceModel: 'Phone',
  };
}

for (const [name, backend] of Object.entries(BACKENDS)) {
  test.describe(name, () => {
    const publicApi = backend.createClient();

    test('a new account has no subscription', async () => {
      const email = createUniqueEmail();
      const { api } = await backend.signInUser({ email });

      expect(await api.getAccount()).toEqual({
        userId: expect.any(String),
        email,
        provider: 'email',
        subscriptionStatus: 'none',
        expiresAt: null,
      });
    });

    test('an address signs in whatever its case', async () => {
      const request = await backend.requestCode();

      const { account } = await publicApi.signInWithEmail({
        ...request,
        email: request.email.toUpperCase(),
      });

      expect(account.email).toBe(request.email);
    });

    test('an incorrect code is refused', async () => {
      const request = changeCode(await backend.requestCode());

      await expect(publicApi.signInWithEmail(request)).rejects.toMatchObject(
        describeRefusal(400, 'code_incorrect'),
      );
    });

    test('a code works once', async () => {
      const request = await backend.requestCode();
      await publicApi.signInWithEmail(request);

      await expect(publicApi.signInWithEmail(request)).rejects.toMatchObject(
        describeRefusal(400, 'code_expired'),
      );
    });

    test('five incorrect attempts lock the code', async () => {
      const request = await backend.requestCode();
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await publicApi.signInWithEmail(changeCode(request)).catch(() => null);
      }

      await expect(publicApi.signInWithEmail(request)).rejects.toMatchObject({
        code: 'code_attempts_exceeded',
      });
    });

    test('an Apple subject always gets the same account', async () => {
      const subject = randomUUID();
      const signInUser = async () =>
        publicApi.signInWithApple({
          ...(await backend.issueAppleCredential(subject)),
          deviceId: 'phone',
        });
      const { account } = await signInUser();

      expect((await signInUser()).account).toEqual({
        ...account,
        provider: 'apple',
      });
    });

    test('an Apple credential with another nonce is refused', async () => {
      const credential = await backend.issueAppleCredential(randomUUID());

      await expect(
        publicApi.signInWithApple({
          ...credential,
          nonce: 'other',
          deviceId: 'phone',
        }),
      ).rejects.toMatchObject(describeRefusal(400, 'apple_credential_invalid'));
    });

    test('sign-out revokes the token', async () => {
      const { api } = await backend.signInUser();

      await api.signOut();

      await expect(api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);
    });

    test("a sign-in revokes the same device's previous token", async () => {
      const { api, account, deviceId } = await backend.signInUser();

      await backend.signInUser({ email: account.email, deviceId });

      await expect(api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);
    });

    test("deletion revokes every device's token", async () => {
      const { api, account } = await backend.signInUser();
      const otherDevice = await backend.signInUser({ email: account.email });

      await api.deleteAccount();

      await expect(otherDevice.api.getAccount()).rejects.toMatchObject(
        UNAUTHENTICATED,
      );
    });

    test('a re-created account has a new user id', async () => {
      const { api, account } = await backend.signInUser();
      await api.deleteAccount();

      const recreated = await backend.signInUser({ email: account.email });

      expect(recreated.account.userId).not.toBe(account.userId);
    });

    for (const status of SUBSCRIPTION_STATUSES) {
      test(`a receipt sets the status ${status}`, async () => {
        const { account } = await backend.signInSubscriber(status);

        expect(account).toMatchObject({
          subscriptionStatus: status,
          expiresAt: EXPIRY_BY_STATUS[status],
        });
      });
    }

    test('an invalid receipt is refused', async () => {
      const { api } = await backend.signInUser();

      await expect(
        api.submitReceipt({ store: 'apple', receipt: 'forged' }),
      ).rejects.toMatchObject(describeRefusal(400, 'receipt_invalid'));
    });

    test("another account's receipt is refused", async () => {
      const { receipt } = await backend.signInSubscriber();
      const { api } = await backend.signInUser();

      await expect(
        api.submitReceipt({ store: 'apple', receipt }),
      ).rejects.toMatchObject(
        describeRefusal(409, 'subscription_owned_by_another_account'),
      );
    });

    test("a deleted account's receipt can be restored", async () => {
      const { api: deletedApi, receipt } = await backend.signInSubscriber();
      await deletedApi.deleteAccount();
      const { api } = await backend.signInUser();

      const account = await api.submitReceipt({ store: 'apple', receipt });

      expect(account.subscriptionStatus).toBe('active');
    });

    test('feedback needs no account and can be repeated', async () => {
      const feedback = buildFeedback('🧢'.repeat(2000));
      await publicApi.submitFeedback(feedback);

      await expect(publicApi.submitFeedback(feedback)).resolves.toBe('');
    });

    test('feedback under 10 characters is refused', async () => {
      await expect(
        publicApi.submitFeedback(buildFeedback('Too short')),
      ).rejects.toMatchObject(describeRefusal(400, 'invalid_request'));
    });
  });
}
