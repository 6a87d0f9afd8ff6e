import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderContext } from '../support/renderApp';
import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
} from '../support/testContext';
import {
  createServer,
  createSyncedPair,
  OTHER_EMAIL,
  TestDevice,
} from '../sync/TestDevice';

const PULL = 'GET /sync/pull';

async function openSyncStatus(device) {
  renderContext(device.context);
  await openTab('More');
  await pressButton(/^Sync status/);
}

async function renderQuestion() {
  const { server } = await createSyncedPair({
    game: [buildGame({ opponent: 'Cloud' }), buildGame({ opponent: 'Cloud' })],
  });
  const player = buildOtherPlayer({ isDefault: true });
  const device = await TestDevice.create(server, {
    player: [player],
    game: [buildGame({ opponent: 'Local', playerId: player.id })],
  });
  await device.signIn();
  renderContext(device.context);
  return device;
}

test('More has no sync line without an account', async () => {
  const device = await TestDevice.create(createServer(), {
    player: [buildPlayer()],
  });
  renderContext(device.context);

  await openTab('More');

  expect(screen.queryByRole('button', { name: /^Sync status/ })).toBeNull();
});

test('More shows when the last sync was', async () => {
  const { first } = await createSyncedPair();
  renderContext(first.context);

  await openTab('More');

  expect(await screen.findByText('Synced today at 12:00 PM')).toBeTruthy();
});

test('Sync now sends the pending changes', async () => {
  const { first } = await createSyncedPair();
  await openSyncStatus(first);
  await act(() => first.saveGame(buildGame()));
  await screen.findByLabelText('Pending changes: 1');

  await pressButton('Sync now');

  expect(await screen.findByLabelText('Pending changes: 0')).toBeTruthy();
  expect(await screen.findByText('Everything is synced')).toBeTruthy();
});

test('an open screen shows a record that arrives', async () => {
  const { first, second } = await createSyncedPair();
  renderContext(second.context);
  await openTab('Records');
  await screen.findByText('No records yet');
  await first.saveGame(buildGame({ opponent: 'Owls' }));

  await act(() => first.syncNow());
  await act(() => second.syncNow());

  expect(await screen.findByText('vs Owls')).toBeTruthy();
});

test.each([
  ['internal_error', "Can't reach the cloud", 'Sync now'],
  ['unauthenticated', 'Sign in to keep syncing', 'Sign in'],
  ['subscription_inactive', 'Sync is paused', 'See subscription'],
])('the error %s says "%s" and offers "%s"', async (code, title, action) => {
  const { first } = await createSyncedPair();
  await openSyncStatus(first);
  first.connection.failRequests(code);

  await pressButton('Sync now');

  expect(await screen.findByRole('heading', { name: title })).toBeTruthy();
  expect(screen.getByRole('button', { name: action })).toBeTruthy();
});

test('a rejected game is listed and opens in its editor', async () => {
  const { first } = await createSyncedPair({
    game: [buildGame({ opponent: 'Owls', season: 3000 })],
  });
  await openSyncStatus(first);
  await screen.findByText(/can't take one of its values/);

  await pressButton(/Owls/);

  expect(await screen.findByDisplayValue('Owls')).toBeTruthy();
});

test('the merge question shows the counts of both sides', async () => {
  await renderQuestion();

  expect(
    await screen.findByLabelText('Games: 1 on this phone, 2 in the cloud'),
  ).toBeTruthy();
});

test.each([
  ['Merge', ['Cloud', 'Cloud', 'Local']],
  ['Use cloud only', ['Cloud', 'Cloud']],
])('"%s" leaves the games against %j', async (label, opponents) => {
  const device = await renderQuestion();

  await pressButton(label);

  await waitFor(() =>
    expect(screen.queryAllByText('Decide later').length).toBe(0),
  );
  expect(await device.listOpponents()).toEqual(opponents);
});

test('a postponed question opens again from Sync status', async () => {
  await renderQuestion();
  await pressButton('Decide later');
  await openTab('More');
  await pressButton(/^Sync status/);

  await pressButton('Choose now');

  expect(await screen.findByRole('button', { name: 'Merge' })).toBeTruthy();
});

test('an empty cloud is not offered as "Use cloud only"', async () => {
  const { first } = await createSyncedPair({ game: [buildGame()] });
  await first.signIn(OTHER_EMAIL);

  renderContext(first.context);

  expect(await screen.findByText(/came from another account/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Use cloud only' })).toBeNull();
});

test('a new device shows the progress of its download, then Home', async () => {
  const games = Array.from({ length: 599 }, () => buildGame());
  const { server } = await createSyncedPair({ game: games });
  const device = await TestDevice.create(server);
  let releaseSecondPage;
  device.connection.runBeforeResponse(PULL, () => {});
  device.connection.runBeforeResponse(
    PULL,
    () => new Promise(resolve => (releaseSecondPage = resolve)),
  );
  renderContext(device.context);
  await screen.findByRole('button', { name: 'Continue' });
  await act(() => device.startSession());
  await screen.findByText('500 of 600 records');

  await act(async () => releaseSecondPage());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeTruthy();
  expect(screen.queryByText('500 of 600 records')).toBeNull();
});
