import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startHttpServer } from '../dev/loopback-server.js';
import { AppStoreVerifier } from '../src/subscription/app-store.verifier.js';
import { createErrorResponse } from './support/api-error.js';
import { createAppStoreSigner } from './support/app-store-signer.js';
import { FUTURE_TIME, PAST_TIME } from './support/test-client.js';
import { makeRefreshDue, startServer } from './support/test-server.js';

const bundleId = 'com.dugoutnotes.app';
const productId = 'com.dugoutnotes.app.sync.monthly';
const invalidReceipt = createErrorResponse(400, 'receipt_invalid');

const signer = await createAppStoreSigner();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const transactionsByPath = new Map<string, object>();
let storeMode: 'online' | 'failing' | 'unresponsive';

const storeServer = await startHttpServer(
  express().use(async (request, response) => {
    await jwtVerify(
      request.headers.authorization!.replace('Bearer ', ''),
      apiKeys.publicKey,
      { issuer: 'issuer', audience: 'appstoreconnect-v1' },
    );
    const transaction = transactionsByPath.get(request.path);
    if (storeMode === 'failing') {
      response.status(500).json({ errorCode: 5000000 });
    } else if (storeMode === 'online' && transaction) {
      response.json({ data: [{ lastTransactions: [transaction] }] });
    } else if (storeMode === 'online') {
      response.status(404).json({ errorCode: 4040010 });
    }
  }),
);
const server = await startServer(
  {},
  {
    apple: new AppStoreVerifier({
      baseUrls: {
        Production: `${storeServer.url}/Production`,
        Sandbox: `${storeServer.url}/Sandbox`,
      },
      bundleId,
      productId,
      appAppleId: 1,
      issuerId: 'issuer',
      keyId: 'key',
      privateKeyPem: apiKeys.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      rootCertificates: [signer.rootCertificate],
      enableOnlineChecks: false,
    }),
  },
);

beforeEach(() => {
  storeMode = 'online';
});
afterAll(() => storeServer.close());

/** Records the subscription in the store and returns its signed transaction. */
async function createPurchase(
  { status = 1, ...overrides }: Record<string, unknown> = {},
  receiptSigner = signer,
) {
  const transaction = {
    originalTransactionId: randomUUID(),
    environment: 'Production',
    bundleId,
    productId,
    expiresDate: Date.parse(FUTURE_TIME),
    ...overrides,
  };
  const { originalTransactionId, environment } = transaction;
  transactionsByPath.set(
    `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`,
    {
      originalTransactionId,
      status,
      signedTransactionInfo: await signer.signPayload(transaction),
      signedRenewalInfo: await signer.signPayload({
        environment,
        gracePeriodExpiresDate: Date.parse(FUTURE_TIME),
      }),
    },
  );
  return receiptSigner.signPayload(transaction);
}

async function submitReceipt(receipt: string) {
  return (await server.signIn()).submitReceipt('apple', receipt);
}

test.each([
  ['an active', {}, 'active', FUTURE_TIME],
  ['a sandbox', { environment: 'Sandbox' }, 'active', FUTURE_TIME],
  [
    'a grace period',
    { status: 4, expiresDate: Date.parse(PAST_TIME) },
    'grace',
    FUTURE_TIME,
  ],
  [
    'an expired',
    { status: 2, expiresDate: Date.parse(PAST_TIME) },
    'expired',
    PAST_TIME,
  ],
  [
    'a billing retry',
    { status: 3, expiresDate: Date.parse(PAST_TIME) },
    'expired',
    PAST_TIME,
  ],
  ['a revoked', { status: 5 }, 'expired', FUTURE_TIME],
  [
    'an active but past',
    { expiresDate: Date.parse(PAST_TIME) },
    'expired',
    PAST_TIME,
  ],
])(
  '%s subscription sets the status',
  async (_description, purchase, subscriptionStatus, expiresAt) => {
    const response = await submitReceipt(await createPurchase(purchase));

    expect(response.body).toMatchObject({ subscriptionStatus, expiresAt });
  },
);

test.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'other' }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['the local testing environment', { environment: 'LocalTesting' }],
])('a transaction of %s is refused', async (_description, purchase) => {
  expect(await submitReceipt(await createPurchase(purchase))).toMatchObject(
    invalidReceipt,
  );
});

test('a transaction from another certificate authority is refused', async () => {
  const receipt = await createPurchase({}, await createAppStoreSigner());

  expect(await submitReceipt(receipt)).toMatchObject(invalidReceipt);
});

test("a transaction with another transaction's signature is refused", async () => {
  const [header, payload] = (await createPurchase()).split('.');
  const [, , signature] = (await createPurchase()).split('.');

  expect(
    await submitReceipt([header, payload, signature].join('.')),
  ).toMatchObject(invalidReceipt);
});

test('a malformed receipt is refused', async () => {
  expect(await submitReceipt('text')).toMatchObject(invalidReceipt);
});

test('a transaction that the store does not know is refused', async () => {
  const receipt = await createPurchase();
  transactionsByPath.clear();

  expect(await submitReceipt(receipt)).toMatchObject(invalidReceipt);
});

test("another account's purchase is refused", async () => {
  const owner = await server.signIn();
  const receipt = await createPurchase({
    appAccountToken: owner.userId.toUpperCase(),
  });

  expect(await submitReceipt(receipt)).toMatchObject(
    createErrorResponse(409, 'subscription_owned_by_another_account'),
  );
});

test.each(['failing', 'unresponsive'] as const)(
  'a store failure is reported: %s',
  async mode => {
    storeMode = mode;

    expect(await submitReceipt(await createPurchase())).toMatchObject(
      createErrorResponse(503, 'store_unavailable'),
    );
  },
);

test.each([
  ['online', 'expired'],
  ['failing', 'active'],
] as const)(
  'a refresh applies a refund only if the store answers: %s',
  async (mode, subscriptionStatus) => {
    const client = await server.signIn();
    const originalTransactionId = randomUUID();
    await client.submitReceipt(
      'apple',
      await createPurchase({ originalTransactionId }),
    );
    await createPurchase({ originalTransactionId, status: 5 });
    storeMode = mode;

    await makeRefreshDue(client.userId);

    expect(await client.getAccount()).toMatchObject({ subscriptionStatus });
  },
);
