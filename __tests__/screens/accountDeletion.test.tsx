import { fireEvent, screen } from '@testing-library/react-native';

import { listPlayers } from '@/storage/playerRepository';

import { createSignedInContext, getAccount } from '../support/accountContext';
import {
  openTab,
  pressButton,
  renderContext,
  typeText,
} from '../support/renderApp';

async function openDeletion({ shouldErase = false } = {}) {
  const context = await createSignedInContext();
  renderContext(context);
  await openTab('More');
  await pressButton(/^Account/);
  await pressButton('Delete account');
  fireEvent(
    screen.getByLabelText('Erase this device'),
    'valueChange',
    shouldErase,
  );
  return context;
}

async function confirmDeletion() {
  await typeText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete account');
}

test('deletion needs the typed confirmation', async () => {
  await openDeletion();

  await typeText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('deletion keeps the app usable by default', async () => {
  const context = await openDeletion();

  await confirmDeletion();

  expect(await screen.findByRole('tab', { name: 'Records' })).toBeVisible();
  expect(getAccount(context)).toBeNull();
});

test('deletion with "Erase this device" returns to the welcome screen', async () => {
  await openDeletion({ shouldErase: true });

  await confirmDeletion();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
});

test('nothing is erased when the server did not delete the account', async () => {
  const { platform, database } = await openDeletion({ shouldErase: true });
  platform.connection.failRequests('unauthenticated');

  await confirmDeletion();

  expect(await screen.findByText(/sign in and delete it again/)).toBeVisible();
  expect(await database.read(listPlayers)).toHaveLength(1);
});

test('Back does not leave a deletion in progress', async () => {
  const { api } = await openDeletion({ shouldErase: true });
  jest.spyOn(api, 'deleteAccount').mockReturnValue(new Promise(() => {}));
  await confirmDeletion();

  await pressButton('Back');

  expect(
    await screen.findByText(/until the deletion is done/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Type DELETE to confirm')).toBeVisible();
});

describe('after a lost response and a retry', () => {
  async function loseResponseAndRetry(options?) {
    const context = await openDeletion(options);
    context.platform.connection.loseResponses({
      route: 'DELETE /account',
      count: 1,
    });
    await confirmDeletion();
    await screen.findByText(/No connection/);
    await pressButton('Delete account');
    await screen.findByText("We couldn't confirm the deletion");
    return context;
  }

  test('the device is erased on a second confirmation', async () => {
    const { database } = await loseResponseAndRetry({ shouldErase: true });

    await pressButton('Erase this device anyway');
    await pressButton('Erase now');

    expect(await screen.findByText('Phone erased')).toBeOnTheScreen();
    expect(await database.read(listPlayers)).toEqual([]);
  });

  test('erasing is not offered to a user who did not choose it', async () => {
    await loseResponseAndRetry();

    expect(screen.queryByRole('button', { name: /^Erase/ })).toBeNull();
  });

  test('Sign in opens the sign-in form', async () => {
    await loseResponseAndRetry();

    await pressButton('Sign in');

    expect(await screen.findByLabelText('E-mail')).toBeVisible();
  });
});
