import { act, screen } from '@testing-library/react-native';

import { startApp } from '@/appContext';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  createSignedInContext,
  EMAIL,
  listRequestedRoutes,
  signInAs,
} from '../support/accountContext';
import {
  openTab,
  pressButton,
  renderApp,
  renderContext,
  typeText,
} from '../support/renderApp';
import {
  buildGame,
  createContextOnPlatform,
  createTestContext,
} from '../support/testContext';

async function openAccount() {
  await openTab('More');
  await pressButton(/^Account/);
}

async function requestCode(email = EMAIL) {
  await typeText('E-mail', email);
  await pressButton('Send code');
}

async function openCodeScreen() {
  const context = await renderApp();
  await openAccount();
  await requestCode();
  return { context, code: context.platform.server.getSignInCode(EMAIL) };
}

describe('e-mail sign-in', () => {
  test('signs in as soon as a pasted code is complete', async () => {
    const { code } = await openCodeScreen();

    await typeText('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Signed in with e-mail')).toBeVisible();
  });

  test('asks for the missing digits of an incomplete code', async () => {
    await openCodeScreen();
    await typeText('Sign-in code', '123');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 6 digits/);
  });

  test('offers the code field to one-time-code autofill', async () => {
    await openCodeScreen();

    expect(await screen.findByLabelText('Sign-in code')).toHaveProp(
      'autoComplete',
      'one-time-code',
    );
  });

  test('refuses a malformed address without a request', async () => {
    const context = await renderApp();
    await openAccount();

    await requestCode('jiho');

    expect(screen.getByRole('alert')).toHaveTextContent(/like name@example/);
    expect(listRequestedRoutes(context)).toEqual([]);
  });

  test.each([
    ['code_incorrect', /isn't right/],
    ['code_expired', /has expired/],
    ['code_attempts_exceeded', /Too many tries/],
    ['rate_limited', /try again in 1 min/],
    ['internal_error', /server is having trouble/],
  ])('explains the error %s', async (errorCode, message) => {
    const { context, code } = await openCodeScreen();
    context.platform.connection.failRequests(errorCode);

    await typeText('Sign-in code', code);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('says when there is no connection', async () => {
    const { context, code } = await openCodeScreen();
    context.platform.connection.isOffline = true;

    await typeText('Sign-in code', code);

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  test('sends a new code only after the countdown', async () => {
    const { context } = await openCodeScreen();
    expect(
      await screen.findByRole('button', { name: 'Send a new code in 30 s' }),
    ).toBeDisabled();

    context.platform.clock.advanceTime(30_000);
    await pressButton('Send a new code');

    expect(
      await screen.findByRole('button', { name: 'Send a new code in 30 s' }),
    ).toBeDisabled();
    expect(listRequestedRoutes(context)).toHaveLength(2);
  });
});

describe('Apple sign-in', () => {
  async function pressAppleButton(requestCredential?) {
    const context = await renderApp();
    if (requestCredential) {
      context.platform.appleSignIn.requestCredential = requestCredential;
    }
    await openAccount();
    await pressButton('Sign in with Apple');
  }

  test('shows the account', async () => {
    await pressAppleButton();

    expect(await screen.findByText('Signed in with Apple')).toBeVisible();
  });

  test("shows no error when Apple's sheet is closed", async () => {
    await pressAppleButton(async () => null);

    expect(
      await screen.findByRole('button', {
        name: 'Sign in with Apple',
        busy: false,
      }),
    ).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers e-mail when Apple fails', async () => {
    await pressAppleButton(() => Promise.reject(new Error('Error 1004.')));

    expect(await screen.findByRole('alert')).toHaveTextContent(/or use e-mail/);
  });
});

test('a new device goes from the welcome screen to its records', async () => {
  const oldDevice = await createSignedInContext('active', {
    game: [buildGame({ opponent: 'River Cats' })],
  });
  const { server } = oldDevice.platform;
  const newDevice = createContextOnPlatform(await createFakePlatform(server));
  await startApp(newDevice);
  renderContext(newDevice);

  await pressButton(/Sign in/);
  await requestCode();
  await typeText('Sign-in code', server.getSignInCode(EMAIL));

  expect(await screen.findByText(/River Cats/)).toBeVisible();
});

test('a new device can return to a postponed merge question', async () => {
  const context = createContextOnPlatform(await createFakePlatform());
  await startApp(context);
  renderContext(context);
  await pressButton(/Sign in/);
  for (const email of ['minsu@example.com', EMAIL]) {
    context.platform.server.setSubscriptionStatus(email, 'active');
    await act(async () => {
      await signInAs(context, email);
      await context.syncEngine.syncNow();
    });
  }

  await pressButton(/later/i);

  expect(await screen.findByText(/choose how to start/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Choose/ })).toBeVisible();
});

test('without an account or queued feedback, nothing contacts the server or the store', async () => {
  const context = await createTestContext({ game: [buildGame()] });
  const { billing, lifecycle, network } = context.platform;
  const storeCalls = [
    'getPlan',
    'listUnfinishedPurchases',
    'subscribeToStatus',
  ].map(name => jest.spyOn(billing, name));

  renderContext(context);
  await openTab('More');
  await pressButton(/^Subscription/);
  await pressButton('Sign in to subscribe');
  await act(async () => {
    lifecycle.enterForeground();
    network.setOnline(false);
    network.setOnline(true);
  });

  expect(listRequestedRoutes(context)).toEqual([]);
  expect(storeCalls.flatMap(spy => spy.mock.calls)).toEqual([]);
});
