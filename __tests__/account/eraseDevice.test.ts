import initSqlJs from 'sql.js';

import { deleteAccount } from '@/account/accountActions';
import { eraseDevice } from '@/account/eraseDevice';
import { startApp } from '@/appContext';
import {
  listAutomaticBackups,
  writeAutomaticBackup,
} from '@/backup/automaticBackups';
import { startReminderScheduler } from '@/reminders/reminderScheduler';
import { savePhoto } from '@/storage/photoStorage';
import { listRecords } from '@/storage/recordReads';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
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
  buildPlayer,
  buildSchedule,
  createContextOnPlatform,
  seedRecords,
} from '../support/testContext';

function listGames(context) {
  return context.database.read(connection => listRecords(connection, 'game'));
}

test('leaves nothing readable in the database file', async () => {
  const sqlite = new (await initSqlJs()).Database();
  const platform = {
    ...(await createFakePlatform()),
    sqlDriver: createSqlJsDriver(sqlite),
  };
  const context = createContextOnPlatform(platform);
  await startApp(context);
  const games = Array.from({ length: 50 }, () =>
    buildGame({ memo: 'Private memo' }),
  );
  await seedRecords(context.database, {
    player: [buildPlayer({ name: 'Private name' })],
    game: games,
  });
  await context.feedbackQueue.submitFeedback({
    category: 'bug',
    message: 'Private feedback',
  });
  const readFileText = () => Buffer.from(sqlite.export()).toString('latin1');
  expect(readFileText()).toContain('Private');

  await eraseDevice(context);

  expect(readFileText().includes('Private')).toBe(false);
});

test('removes the photos, the automatic backups and the last shared file', async () => {
  const context = await createSignedInContext();
  const { files, shareSheet } = context.platform;
  const photoPath = await savePhoto(files, Uint8Array.of(1), 'jpg');
  await writeAutomaticBackup(context);
  const deleteSharedFiles = jest.spyOn(shareSheet, 'deleteSharedFiles');

  await eraseDevice(context);

  expect(await files.hasFile(photoPath)).toBe(false);
  expect(await listAutomaticBackups(files)).toEqual([]);
  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('cancels the reminders', async () => {
  const schedule = [buildSchedule({ startsAt: '2026-09-20T03:00:00.000Z' })];
  const context = await createSignedInContext('none', { schedule });
  context.settingsStore.setState({ areRemindersEnabled: true });
  startReminderScheduler(context);
  await waitUntilIdle();
  expect(context.platform.notifications.scheduled).not.toEqual([]);

  await eraseDevice(context);
  await waitUntilIdle();

  expect(context.platform.notifications.scheduled).toEqual([]);
});

test('the next launch has no token, settings or sync time', async () => {
  const context = await createSignedInContext('active');
  context.settingsStore.setState({ theme: 'stadium', language: 'ko' });

  await eraseDevice(context);

  const restarted = await restartApp(context);
  expect(getAccount(restarted)).toBeNull();
  expect(restarted.settingsStore.getState()).toMatchObject({
    theme: 'classic',
    language: 'en',
  });
  expect(restarted.syncEngine.statusStore.getState().lastPulledAt).toBeNull();
});

test('pushes no deletes, so the cloud records come back at the next sign-in', async () => {
  const context = await createSignedInContext('active', {
    game: [buildGame()],
  });

  await eraseDevice(context);
  await signInAs(context);
  await context.syncEngine.syncNow();

  expect(await listGames(context)).toMatchObject([{ deletedAt: null }]);
});

test('discards a download that was in flight', async () => {
  const context = await createSignedInContext('active', {
    game: [buildGame()],
  });
  const { server, connection } = context.platform;
  const { storage } = server.getUser(EMAIL);
  const game = storage.listRecords().find(record => record.type === 'game');
  storage.pushRecords([{ ...game, updatedAt: '2030-01-01T00:00:00.000Z' }]);
  let erasure;
  connection.runBeforeResponse('GET /sync/pull', () => {
    erasure = eraseDevice(context);
  });

  await context.syncEngine.syncNow();
  await erasure;

  expect(await listGames(context)).toEqual([]);
});

test('deleting the account alone keeps the local records', async () => {
  const context = await createSignedInContext('active', {
    game: [buildGame()],
  });

  await deleteAccount(context);

  expect(await listGames(context)).toHaveLength(1);
  expect(context.platform.server.getUser(EMAIL).storage.listRecords()).toEqual(
    [],
  );
});
