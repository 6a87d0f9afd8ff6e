import { Platform } from 'react-native';

import { createBilling } from '@/platform/native/billing';

import {
  ANDROID_PRODUCT,
  answerPurchase,
  buildPurchase,
  emitError,
  errorListeners,
  fakeIap,
  IOS_PRODUCT,
  PRODUCT_ID,
  updateListeners,
} from './fakeIap';

jest.mock('react-native-iap', () => require('./fakeIap').fakeIap);
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'com.dugoutnotes.app',
}));

const PAST_TIME = Date.parse('2020-01-01');
const FUTURE_TIME = Date.parse('2100-01-01');

function createAdapter(os = 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  fakeIap.initConnection.mockResolvedValue(true);
  fakeIap.fetchProducts.mockResolvedValue([
    os === 'ios' ? IOS_PRODUCT : ANDROID_PRODUCT,
  ]);
  return createBilling(PRODUCT_ID);
}

beforeEach(() => {
  jest.clearAllMocks();
  updateListeners.clear();
  errorListeners.clear();
});

test('does not contact the store when it is created', () => {
  createAdapter();

  expect(fakeIap.initConnection).not.toHaveBeenCalled();
});

test.each([
  ['ios', { price: '$1.99', period: { unit: 'month', count: 1 } }],
  ['android', { price: '₩5,500', period: { unit: 'month', count: 3 } }],
])('reads the recurring price and period on %s', async (os, expected) => {
  expect(await createAdapter(os).getPlan()).toEqual(expected);
});

test.each([
  [
    'the connection fails',
    () => fakeIap.initConnection.mockResolvedValue(false),
  ],
  ['the product is missing', () => fakeIap.fetchProducts.mockResolvedValue([])],
])('the store is unreachable when %s', async (_name, breakStore) => {
  const billing = createAdapter();
  breakStore();

  await expect(billing.getPlan()).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test.each([
  ['ios', { apple: { sku: PRODUCT_ID, appAccountToken: 'user-id' } }],
  [
    'android',
    {
      google: {
        skus: [PRODUCT_ID],
        obfuscatedAccountId: 'user-id',
        subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base' }],
      },
    },
  ],
])('ties a purchase on %s to the user', async (os, request) => {
  answerPurchase(updateListeners, buildPurchase());

  const subscription = await createAdapter(os).purchase('user-id');

  expect(subscription).toMatchObject({ status: 'active', receipt: 'token' });
  expect(fakeIap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request,
  });
});

test('finishes a transaction only when asked to', async () => {
  const purchase = buildPurchase();
  answerPurchase(updateListeners, purchase);
  const subscription = await createAdapter().purchase('user-id');
  expect(fakeIap.finishTransaction).not.toHaveBeenCalled();

  await subscription.finishTransaction();

  expect(fakeIap.finishTransaction).toHaveBeenCalledWith({ purchase });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', 'unreachable'],
  ['billing-unavailable', 'refused'],
])('reports the purchase error %s as %s', async (code, reason) => {
  answerPurchase(errorListeners, { code });

  await expect(createAdapter().purchase('user-id')).rejects.toMatchObject({
    reason,
  });

  expect(updateListeners.size + errorListeners.size).toBe(0);
});

test("reads the error code from a native error's JSON message", async () => {
  fakeIap.getAvailablePurchases.mockRejectedValueOnce(
    new Error('{"code":"network-error","message":"Network error"}'),
  );

  await expect(createAdapter('android').restore()).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test("reports Google Play's pending payment", async () => {
  answerPurchase(updateListeners, buildPurchase({ purchaseState: 'pending' }));

  await expect(
    createAdapter('android').purchase('user-id'),
  ).rejects.toMatchObject({ reason: 'pending' });
});

test('an earlier connection error does not fail a purchase', async () => {
  const billing = createAdapter();
  billing.subscribeToStatus(jest.fn());
  emitError({ code: 'init-connection' });
  answerPurchase(updateListeners, buildPurchase());

  expect(await billing.purchase('user-id')).toMatchObject({ status: 'active' });
});

test('the status stream does not repeat the result of a purchase', async () => {
  const billing = createAdapter();
  const listener = jest.fn();
  billing.subscribeToStatus(listener);
  answerPurchase(updateListeners, buildPurchase());

  await billing.purchase('user-id');

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['none', { purchaseState: 'pending' }],
  ['active', { expirationDateIOS: FUTURE_TIME }],
  [
    'grace',
    {
      expirationDateIOS: PAST_TIME,
      renewalInfoIOS: { gracePeriodExpirationDate: FUTURE_TIME },
    },
  ],
  ['expired', { expirationDateIOS: PAST_TIME }],
  ['expired', { expirationDateIOS: FUTURE_TIME, revocationDateIOS: PAST_TIME }],
])('the status stream reports %s for %j', (status, changes) => {
  const listener = jest.fn();
  createAdapter().subscribeToStatus(listener);

  updateListeners.forEach(notify => notify(buildPurchase(changes)));

  expect(listener.mock.calls).toMatchObject([[{ status }]]);
});

test("iOS lists StoreKit's unfinished transactions", async () => {
  fakeIap.getPendingTransactionsIOS.mockResolvedValue([buildPurchase()]);

  expect(await createAdapter().listUnfinishedPurchases()).toMatchObject([
    { receipt: 'token' },
  ]);
});

test('Android lists the unacknowledged purchases', async () => {
  fakeIap.getAvailablePurchases.mockResolvedValue([
    buildPurchase({ purchaseToken: 'old', isAcknowledgedAndroid: true }),
    buildPurchase({ purchaseToken: 'new', isAcknowledgedAndroid: false }),
  ]);

  expect(
    await createAdapter('android').listUnfinishedPurchases(),
  ).toMatchObject([{ receipt: 'new' }]);
});

test('restores only this product', async () => {
  fakeIap.getAvailablePurchases.mockResolvedValue([
    buildPurchase({ productId: 'other', purchaseToken: 'other' }),
    buildPurchase(),
  ]);

  expect(await createAdapter().restore()).toMatchObject([{ receipt: 'token' }]);
  expect(fakeIap.restorePurchases).toHaveBeenCalled();
});

test("opens this subscription's page in the store", async () => {
  await createAdapter('android').manage();

  expect(fakeIap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: PRODUCT_ID,
    packageNameAndroid: 'com.dugoutnotes.app',
  });
});
