import { signOutAccount } from '@/account/accountActions';

import {
  createSignedInContext,
  EMAIL,
  getAccount,
  restartApp,
  signInAs,
  startServices,
  waitUntilIdle,
} from '../support/accountContext';

function getStatus(context) {
  return getAccount(context).subscriptionStatus;
}

function listUnfinishedPurchases(context) {
  return context.platform.billing.listUnfinishedPurchases();
}

async function purchaseWithUnsentReceipt(context) {
  context.platform.connection.failRequests('internal_error', {
    route: 'POST /subscription/receipt',
    count: 1,
  });
  await context.subscriptionService.purchasePlan().catch(() => undefined);
}

test('a purchase activates the account and finishes the transaction', async () => {
  const context = await createSignedInContext();

  await context.subscriptionService.purchasePlan();

  expect(getStatus(context)).toBe('active');
  expect(await listUnfinishedPurchases(context)).toEqual([]);
});

test.each(['pending', 'cancelled', 'refused', 'unreachable'])(
  'a %s purchase leaves the status as it was',
  async reason => {
    const context = await createSignedInContext('expired');
    context.platform.billing.purchaseOutcome = reason;

    await expect(
      context.subscriptionService.purchasePlan(),
    ).rejects.toMatchObject({ reason });

    expect(getStatus(context)).toBe('expired');
  },
);

test('no purchase starts while the server is unreachable', async () => {
  const context = await createSignedInContext();
  context.platform.connection.isOffline = true;

  await expect(
    context.subscriptionService.purchasePlan(),
  ).rejects.toMatchObject({ kind: 'offline' });

  expect(await listUnfinishedPurchases(context)).toEqual([]);
});

test('an account that subscribed on another phone is not charged again', async () => {
  const context = await createSignedInContext();
  context.platform.server.setSubscriptionStatus(EMAIL, 'active');
  const purchase = jest.spyOn(context.platform.billing, 'purchase');

  await context.subscriptionService.purchasePlan();

  expect(purchase).not.toHaveBeenCalled();
  expect(getStatus(context)).toBe('active');
});

test('a transaction stays unfinished until the server has its receipt', async () => {
  const context = await createSignedInContext();

  await purchaseWithUnsentReceipt(context);

  expect(await listUnfinishedPurchases(context)).toHaveLength(1);
  expect(
    context.subscriptionService.receiptStore.getState().hasUnsentReceipt,
  ).toBe(true);
});

test('a failed restore is not reported as a purchase that will be sent later', async () => {
  const context = await createSignedInContext();
  await context.subscriptionService.purchasePlan();
  context.platform.connection.isOffline = true;

  await expect(
    context.subscriptionService.restorePurchases(),
  ).rejects.toMatchObject({ kind: 'offline' });

  expect(
    context.subscriptionService.receiptStore.getState().hasUnsentReceipt,
  ).toBe(false);
});

test('an unsent receipt is sent at the next launch', async () => {
  const context = await createSignedInContext();
  await purchaseWithUnsentReceipt(context);

  const restarted = await restartApp(context);
  await startServices(restarted);

  expect(getStatus(restarted)).toBe('active');
  expect(await listUnfinishedPurchases(restarted)).toEqual([]);
});

test.each([
  [
    'a return to the foreground',
    ({ lifecycle }) => lifecycle.enterForeground(),
  ],
  [
    'a reconnect',
    ({ network }) =>
      [false, true].forEach(isOnline => network.setOnline(isOnline)),
  ],
])('an unsent receipt is sent on %s', async (_name, triggerRetry) => {
  const context = await createSignedInContext();
  await startServices(context);
  await purchaseWithUnsentReceipt(context);

  triggerRetry(context.platform);
  await waitUntilIdle();

  expect(getStatus(context)).toBe('active');
});

test.each(['none', 'active', 'grace', 'expired'])(
  "the store's change to %s reaches the account",
  async status => {
    const context = await createSignedInContext(
      status === 'active' ? 'none' : 'active',
    );
    await startServices(context);

    context.platform.billing.setStatus(getAccount(context).userId, status);
    await waitUntilIdle();

    expect(getStatus(context)).toBe(status);
  },
);

test('a pending payment is not finished', async () => {
  const context = await createSignedInContext();
  await startServices(context);

  context.platform.billing.setStatus(getAccount(context).userId, 'none');
  await waitUntilIdle();

  expect(await listUnfinishedPurchases(context)).toHaveLength(1);
});

test("an unreachable store does not hide the server's status", async () => {
  const context = await createSignedInContext('expired');
  context.platform.billing.purchaseOutcome = 'unreachable';
  context.platform.server.setSubscriptionStatus(EMAIL, 'active');

  await startServices(context);

  expect(getStatus(context)).toBe('active');
});

test('a subscription of another account is refused', async () => {
  const context = await createSignedInContext();
  await context.subscriptionService.purchasePlan();
  await signOutAccount(context);
  await signInAs(context, 'minsu@example.com');

  await expect(
    context.subscriptionService.restorePurchases(),
  ).rejects.toMatchObject({ code: 'subscription_owned_by_another_account' });

  expect(getStatus(context)).toBe('none');
});

test("a deleted account's subscription is restored to a new account", async () => {
  const context = await createSignedInContext();
  await context.subscriptionService.purchasePlan();
  await context.api.deleteAccount();
  await signInAs(context);

  await context.subscriptionService.restorePurchases();

  expect(getStatus(context)).toBe('active');
});
