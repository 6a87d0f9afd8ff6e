import { randomUUID } from 'node:crypto';

import express from 'express';
import { OAuth2Client } from 'google-auth-library';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startHttpServer } from '../dev/loopback-server.js';
import { GooglePlayVerifier } from '../src/subscription/google-play.verifier.js';
import { createErrorResponse } from './support/api-error.js';
import { FUTURE_TIME, PAST_TIME } from './support/test-client.js';
import { makeRefreshDue, startServer } from './support/test-server.js';

const packageName = 'com.dugoutnotes.app';
const productId = 'com.dugoutnotes.app.sync.monthly';
const invalidReceipt = createErrorResponse(400, 'receipt_invalid');
const storeUnavailable = createErrorResponse(503, 'store_unavailable');

const purchasesByToken = new Map<string, object>();
let storeFailure: number | 'unresponsive' | undefined;

const storeServer = await startHttpServer(
  express().get(
    `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/:token`,
    (request, response) => {
      const purchase = purchasesByToken.get(request.params.token);
      if (request.headers.authorization !== 'Bearer access-token') {
        response.sendStatus(401);
      } else if (storeFailure !== 'unresponsive') {
        response.status(storeFailure ?? (purchase ? 200 : 400)).json(purchase);
      }
    },
  ),
);
const authClient = new OAuth2Client({
  credentials: { access_token: 'access-token' },
});
const server = await startServer(
  {},
  {
    google: new GooglePlayVerifier({
      baseUrl: storeServer.url,
      packageName,
      productId,
      authClient,
    }),
  },
);

beforeEach(() => {
  storeFailure = undefined;
});
afterAll(() => storeServer.close());

/** Records the subscription in the store and returns its purchase token. */
function createPurchase(state = 'ACTIVE', lineItem = {}, ownerUserId?: string) {
  const token = `${randomUUID()}/+?`;
  purchasesByToken.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime: FUTURE_TIME, ...lineItem }],
    externalAccountIdentifiers: ownerUserId && {
      obfuscatedExternalAccountId: ownerUserId,
    },
  });
  return token;
}

async function submitReceipt(token: string) {
  return (await server.signIn()).submitReceipt('google', token);
}

test.each([
  ['ACTIVE', FUTURE_TIME, 'active'],
  ['CANCELED', FUTURE_TIME, 'active'],
  ['CANCELED', PAST_TIME, 'expired'],
  ['IN_GRACE_PERIOD', FUTURE_TIME, 'grace'],
  ['ON_HOLD', PAST_TIME, 'expired'],
  ['PAUSED', PAST_TIME, 'expired'],
  ['EXPIRED', PAST_TIME, 'expired'],
  ['PENDING', undefined, 'none'],
])('%s until %s is %s', async (state, expiryTime, subscriptionStatus) => {
  const response = await submitReceipt(createPurchase(state, { expiryTime }));

  expect(response.body).toMatchObject({
    subscriptionStatus,
    expiresAt: expiryTime ?? null,
  });
});

test('an unknown state grants nothing', async () => {
  expect(await submitReceipt(createPurchase('UNSPECIFIED'))).toMatchObject(
    storeUnavailable,
  );
});

test('an unknown token is refused', async () => {
  expect(await submitReceipt('unknown')).toMatchObject(invalidReceipt);
});

test('a purchase of another product is refused', async () => {
  expect(
    await submitReceipt(createPurchase('ACTIVE', { productId: 'other' })),
  ).toMatchObject(invalidReceipt);
});

test("another account's purchase is refused", async () => {
  const owner = await server.signIn();

  expect(
    await submitReceipt(createPurchase('ACTIVE', {}, owner.userId)),
  ).toMatchObject(
    createErrorResponse(409, 'subscription_owned_by_another_account'),
  );
});

test.each([403, 500, 'unresponsive'] as const)(
  'a store failure is reported: %s',
  async failure => {
    storeFailure = failure;

    expect(await submitReceipt(createPurchase())).toMatchObject(
      storeUnavailable,
    );
  },
);

test.each([
  [500, 'active'],
  [410, 'expired'],
])(
  'after a refresh that gets HTTP %i the status is %s',
  async (failure, subscriptionStatus) => {
    const client = await server.signIn();
    await client.submitReceipt('google', createPurchase());
    storeFailure = failure;

    await makeRefreshDue(client.userId);

    expect(await client.getAccount()).toMatchObject({ subscriptionStatus });
  },
);
