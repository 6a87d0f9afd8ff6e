import {
  deleteAccount,
  signInWithApple,
  signOutAccount,
} from '@/account/accountActions';
import { listRecords } from '@/storage/recordReads';
import { syncState } from '@/storage/schema';

import {
  createSignedInContext,
  EMAIL,
  getAccount,
  restartApp,
  signInAs,
  waitUntilIdle,
} from '../support/accountContext';
import {
  buildGame,
  createTestContext,
  seedRecords,
} from '../support/testContext';

test('restores the account at launch without a network', async () => {
  const context = await createSignedInContext('active');
  context.platform.network.setOnline(false);

  const restarted = await restartApp(context);

  expect(getAccount(restarted)).toMatchObject({
    email: EMAIL,
    subscriptionStatus: 'active',
  });
});

test('keeps the token out of the unencrypted storage', async () => {
  const context = await createTestContext();
  const setItem = jest.spyOn(context.platform.keyValueStorage, 'setItem');

  await signInAs(context);

  const token = context.accountSession.getToken();
  expect(await context.platform.secureStorage.getItem('session')).toContain(
    token,
  );
  expect(JSON.stringify(setItem.mock.calls)).not.toContain(token);
});

test('starts signed out when the keystore is unreadable', async () => {
  const context = await createSignedInContext();
  jest
    .spyOn(context.platform.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Keystore error.'));

  expect(getAccount(await restartApp(context))).toBeNull();
});

test('signs in with an Apple credential', async () => {
  const context = await createTestContext();

  await signInWithApple(context);

  expect(getAccount(context).provider).toBe('apple');
});

test('sign-out revokes the token on the server', async () => {
  const context = await createSignedInContext();
  const token = context.accountSession.getToken();

  await signOutAccount(context);
  await waitUntilIdle();

  expect(() => context.platform.server.users.authenticateUser(token)).toThrow();
});

test('an offline sign-out lasts across a restart', async () => {
  const context = await createSignedInContext();
  context.platform.network.setOnline(false);

  await signOutAccount(context);

  expect(getAccount(await restartApp(context))).toBeNull();
});

test('the next sign-in revokes the token of an offline sign-out', async () => {
  const context = await createSignedInContext();
  const token = context.accountSession.getToken();
  context.platform.network.setOnline(false);
  await signOutAccount(context);
  context.platform.network.setOnline(true);

  await signInAs(context);

  expect(() => context.platform.server.users.authenticateUser(token)).toThrow();
});

async function receiveError(context, code) {
  context.platform.connection.failRequests(code);
  await context.api.pullRecords({}).catch(() => undefined);
  await waitUntilIdle();
}

test('a 401 ends the session and marks it as expired', async () => {
  const context = await createSignedInContext('active');

  await receiveError(context, 'unauthenticated');

  expect(context.sessionStore.getState()).toMatchObject({
    account: null,
    isSessionExpired: true,
  });
});

test('a 401 renews the device id, which a system backup may have copied', async () => {
  const context = await createSignedInContext('active');
  const deviceId = await context.accountSession.getDeviceId();

  await receiveError(context, 'unauthenticated');

  expect(await context.accountSession.getDeviceId()).not.toBe(deviceId);
});

test('a 403 marks the subscription as expired and keeps the session', async () => {
  const context = await createSignedInContext('active');

  await receiveError(context, 'subscription_inactive');

  expect(getAccount(await restartApp(context))).toMatchObject({
    email: EMAIL,
    subscriptionStatus: 'expired',
  });
});

test.each([
  ['sign-out', signOutAccount],
  ['account deletion', deleteAccount],
  ['a 401', context => receiveError(context, 'unauthenticated')],
  ['a 403', context => receiveError(context, 'subscription_inactive')],
])('%s keeps the pending records and the cursor', async (_name, endSync) => {
  const context = await createSignedInContext('active');
  const { database } = context;
  await seedRecords(database, { game: [buildGame()] });
  const readState = () =>
    database.read(async connection => ({
      games: await listRecords(connection, 'game'),
      pendingRows: await connection.values(
        'select id from games where pending',
      ),
      syncRows: await connection.select().from(syncState),
    }));
  const expected = await readState();

  await endSync(context);

  expect(expected.pendingRows).toHaveLength(1);
  expect(expected.syncRows[0].cursor).toEqual(expect.any(String));
  expect(await readState()).toEqual(expected);
});

test('a deletion succeeds although it makes another request fail with 401', async () => {
  const context = await createSignedInContext('active');
  context.platform.connection.runBeforeResponse('DELETE /account', () =>
    context.syncEngine.syncNow(),
  );

  await deleteAccount(context);

  expect(context.sessionStore.getState()).toMatchObject({
    account: null,
    isSessionExpired: false,
  });
});

test('a failed deletion keeps the session', async () => {
  const context = await createSignedInContext();
  context.platform.connection.failRequests('internal_error');

  await expect(deleteAccount(context)).rejects.toMatchObject({
    kind: 'server',
  });

  expect(getAccount(context).email).toBe(EMAIL);
});
