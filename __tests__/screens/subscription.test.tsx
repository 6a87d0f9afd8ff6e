import { screen } from '@testing-library/react-native';

import { createSignedInContext } from '../support/accountContext';
import {
  openTab,
  pressButton,
  renderApp,
  renderContext,
} from '../support/renderApp';

async function openSubscription(status = 'none', billingChanges = {}) {
  const context = await createSignedInContext(status);
  Object.assign(context.platform.billing, billingChanges);
  renderContext(context);
  await openTab('More');
  await pressButton(/^Subscription/);
  return context;
}

async function pressSubscribe() {
  await screen.findByText('$1.99');
  await pressButton('Subscribe');
}

test("shows the store's price and period", async () => {
  await openSubscription('none', {
    plan: { price: '₩9,900', period: { unit: 'month', count: 6 } },
  });

  expect(await screen.findByText('₩9,900')).toBeVisible();
  expect(screen.getByText('every 6 months')).toBeVisible();
});

test('states the price, period and renewal beside Subscribe', async () => {
  await openSubscription();

  expect(
    await screen.findByText('$1.99 per month, auto-renews until you cancel'),
  ).toBeVisible();
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('the link "%s" opens its page', async (label, title) => {
  await openSubscription();

  await pressButton(label);

  expect(await screen.findByRole('heading', { name: title })).toBeVisible();
});

test('does not offer a purchase without a price', async () => {
  await openSubscription('none', { purchaseOutcome: 'unreachable' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /price couldn't be loaded/,
  );
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test.each([
  ['active', /sync on their own/, 'Manage subscription'],
  ['grace', /update your payment method/, 'Manage subscription'],
  ['expired', /Nothing was deleted/, 'Subscribe again'],
])('explains the status %s', async (status, description, buttonName) => {
  await openSubscription(status);

  expect(await screen.findByText(description)).toBeVisible();
  expect(screen.getByRole('button', { name: buttonName })).toBeVisible();
});

test('an expired subscription can be managed in the store', async () => {
  const manage = jest.fn(async () => {});
  await openSubscription('expired', { manage });

  await pressButton('Manage subscription');

  expect(manage).toHaveBeenCalledTimes(1);
});

test('a purchase turns sync on', async () => {
  await openSubscription();

  await pressSubscribe();

  expect(await screen.findByText('Cloud Sync is on')).toBeOnTheScreen();
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /weren't charged/],
  ['refused', /declined/],
])('explains a %s purchase', async (purchaseOutcome, message) => {
  await openSubscription('none', { purchaseOutcome });

  await pressSubscribe();

  expect(await screen.findByText(message)).toBeVisible();
});

test('does not offer a second purchase while a receipt is unsent', async () => {
  const context = await openSubscription();
  context.platform.connection.failRequests('internal_error', {
    route: 'POST /subscription/receipt',
  });

  await pressSubscribe();

  expect(await screen.findByText(/won't be charged again/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('says when there is nothing to restore', async () => {
  await openSubscription();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

test('returns to the plan after signing in from it', async () => {
  await renderApp();
  await openTab('More');
  await pressButton(/^Subscription/);

  await pressButton('Sign in to subscribe');
  await pressButton('Sign in with Apple');

  expect(
    await screen.findByRole('button', { name: 'Subscribe' }),
  ).toBeVisible();
});

test('More shows no subscription status while signed out', async () => {
  await renderApp();

  await openTab('More');

  expect(screen.getByRole('button', { name: 'Subscription' })).toBeVisible();
});
