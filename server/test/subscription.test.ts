import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { FakeStoreVerifier } from '../dev/fake-store-verifier.js';
import { createGame } from '../dev/sample-records.js';
import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../src/config/external-services.js';
import { SubscriptionRepository } from '../src/subscription/subscription.repository.js';
import { createErrorResponse } from './support/api-error.js';
import { PNG } from './support/images.js';
import { FUTURE_TIME, PAST_TIME } from './support/test-client.js';
import { startServer } from './support/test-server.js';

const HOUR_MS = 60 * 60 * 1000;

const store = new FakeStoreVerifier();
const server = await startServer({}, { apple: store });
const inactive = createErrorResponse(403, 'subscription_inactive');
const ownedByAnother = createErrorResponse(
  409,
  'subscription_owned_by_another_account',
);

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('access', () => {
  test('sync and photos need a subscription', async () => {
    const client = await server.signIn();

    const responses = await Promise.all([
      client.pullPage(),
      client.pushRecords([]),
      client.uploadPhoto(randomUUID(), PNG),
      client.downloadPhoto(randomUUID()),
    ]);

    expect(responses).toMatchObject([inactive, inactive, inactive, inactive]);
  });

  test.each([
    ['active', { status: 200 }],
    ['grace', { status: 200 }],
    ['expired', inactive],
    ['none', inactive],
  ])('only active and grace can sync: %s', async (status, expected) => {
    const client = await server.signIn();
    await client.submitFakeReceipt(status);

    expect(await client.pullPage()).toMatchObject(expected);
  });

  test('expiry deletes nothing', async () => {
    const client = await server.signInSubscriber();
    const game = createGame();
    await client.pushRecords([game]);
    await client.submitFakeReceipt('expired');
    await client.pullPage().expect(403);

    await client.submitFakeReceipt('active');

    expect(await client.pullRecords()).toEqual([game]);
  });

  test('an expired subscription does not hide an active one', async () => {
    const client = await server.signInSubscriber();

    const response = await client.submitFakeReceipt('expired', {
      subscriptionId: randomUUID(),
      expiresAt: PAST_TIME,
    });

    expect(response.body).toMatchObject({
      subscriptionStatus: 'active',
      expiresAt: FUTURE_TIME,
    });
  });

  test('a status in the request is ignored', async () => {
    const client = await server.signIn();
    const receipt = JSON.stringify({
      ownerUserId: client.userId,
      status: 'expired',
      expiresAt: PAST_TIME,
    });

    await client.http
      .post('/subscription/receipt')
      .send({ store: 'apple', receipt, subscriptionStatus: 'active' });

    expect(await client.getAccount()).toMatchObject({
      subscriptionStatus: 'expired',
    });
  });
});

describe('ownership', () => {
  test('a purchase can be restored to a new account after a deletion', async () => {
    const deleted = await server.signInSubscriber();
    await deleted.http.delete('/account');
    const client = await server.signIn();

    const response = await client.submitFakeReceipt('active', {
      ownerUserId: deleted.userId,
    });

    expect(response.body.subscriptionStatus).toBe('active');
  });

  test('a purchase whose purchaser has no account goes to one account only', async () => {
    const clients = [await server.signIn(), await server.signIn()];
    const ownerUserId = randomUUID();

    const responses = await Promise.all(
      clients.map(client =>
        client.submitFakeReceipt('active', { ownerUserId }),
      ),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      ownedByAnother,
    ]);
  });

  test('a subscription moves to the account that buys it again', async () => {
    const previous = await server.signInSubscriber();
    const buyer = await server.signIn();

    await buyer.submitFakeReceipt('active', {
      subscriptionId: previous.userId,
    });

    expect([
      await previous.getAccount(),
      await buyer.getAccount(),
    ]).toMatchObject([
      { subscriptionStatus: 'none' },
      { subscriptionStatus: 'active' },
    ]);
  });
});

describe('refresh', () => {
  async function subscribeForHours(hourCount: number) {
    const client = await server.signIn();
    await client.submitFakeReceipt('active', {
      expiresAt: new Date(Date.now() + hourCount * HOUR_MS),
    });
    return client;
  }

  function changeStoreStatus(ownerUserId: string, status: string) {
    return store.verifyReceipt(
      JSON.stringify({ ownerUserId, status, expiresAt: FUTURE_TIME }),
    );
  }

  function advanceHours(hourCount: number) {
    vi.setSystemTime(Date.now() + hourCount * HOUR_MS);
  }

  test('a renewal is read when expiresAt has passed', async () => {
    const client = await subscribeForHours(1);
    await changeStoreStatus(client.userId, 'active');

    advanceHours(2);

    expect(await client.getAccount()).toMatchObject({
      subscriptionStatus: 'active',
      expiresAt: FUTURE_TIME,
    });
  });

  test('sync stops when expiresAt has passed without a renewal', async () => {
    const client = await subscribeForHours(1);

    advanceHours(2);

    expect(await client.pullPage()).toMatchObject(inactive);
  });

  test.each([
    [23, 'active'],
    [25, 'expired'],
  ])(
    'a refund is read a day after the last read: %i hours',
    async (hourCount, subscriptionStatus) => {
      const client = await subscribeForHours(700);
      await changeStoreStatus(client.userId, 'expired');

      advanceHours(hourCount);

      expect(await client.getAccount()).toMatchObject({ subscriptionStatus });
    },
  );

  test.each([
    [59, 'active'],
    [61, 'expired'],
  ])(
    'a recovered payment is read within minutes for 60 days after expiry: day %i',
    async (dayCount, subscriptionStatus) => {
      const client = await server.signIn();
      await client.submitFakeReceipt('expired', {
        expiresAt: new Date(Date.now() - dayCount * 24 * HOUR_MS),
      });
      await changeStoreStatus(client.userId, 'active');

      advanceHours(0.1);

      expect(await client.getAccount()).toMatchObject({ subscriptionStatus });
    },
  );

  test('a slow refresh does not overwrite a newer receipt', async () => {
    const client = await subscribeForHours(1);
    vi.spyOn(store, 'getSubscription').mockImplementationOnce(async id => {
      await client.submitFakeReceipt('active').expect(200);
      return { id, ownerUserId: id, status: 'expired', expiresAt: null };
    });
    advanceHours(2);

    await client.getAccount();

    expect(await client.getAccount()).toMatchObject({
      subscriptionStatus: 'active',
    });
  });

  test('concurrent requests share one read of the store', async () => {
    const client = await subscribeForHours(1);
    const findByUser = vi.spyOn(
      server.app.get(SubscriptionRepository),
      'findByUser',
    );
    const getSubscription = vi
      .spyOn(store, 'getSubscription')
      .mockImplementation(async id => {
        await vi.waitUntil(
          () => findByUser.mock.settledResults[1]?.type === 'fulfilled',
          { timeout: EXTERNAL_REQUEST_TIMEOUT_MS },
        );
        return { id, ownerUserId: id, status: 'expired', expiresAt: null };
      });
    advanceHours(2);

    await Promise.all([client.getAccount(), client.pullPage()]);

    expect(getSubscription).toHaveBeenCalledOnce();
  });

  test('a store that fails is asked again after 5 minutes', async () => {
    const client = await subscribeForHours(1);
    vi.spyOn(store, 'getSubscription').mockRejectedValueOnce(
      new Error('Unavailable'),
    );
    advanceHours(2);
    await client.getAccount();

    advanceHours(0.1);

    expect(await client.getAccount()).toMatchObject({
      subscriptionStatus: 'expired',
    });
  });

  test('a store that fails is not asked again on the next request', async () => {
    const client = await subscribeForHours(1);
    const getSubscription = vi
      .spyOn(store, 'getSubscription')
      .mockRejectedValue(new Error('Unavailable'));
    advanceHours(2);

    await client.getAccount();
    await client.getAccount();

    expect(getSubscription).toHaveBeenCalledOnce();
  });
});
