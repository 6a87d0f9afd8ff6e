import { act, screen, waitFor } from '@testing-library/react-native';

import { createBackup } from '@/backup/createBackup';
import { DiskFullError } from '@/platform/storageServices';

import { FAKE_LOCAL_TIME } from '../../dev/fakes/FakeClock';
import { deleteRecord, toFile } from '../backup/backupSupport';
import { disableTimeSlices } from '../support/disableTimeSlices';
import {
  openTab,
  pressButton,
  renderApp,
  renderContext,
} from '../support/renderApp';
import {
  buildGame,
  createTestContext,
  seedRecords,
} from '../support/testContext';
import { createSyncedPair } from '../sync/TestDevice';

const REMINDER = /aren't backed up yet/;
const CURRENT_TIMESTAMP = new Date(FAKE_LOCAL_TIME).toISOString();

disableTimeSlices();

function buildGames(count) {
  return Array.from({ length: count }, () => buildGame());
}

async function startBackup() {
  await openTab('More');
  await pressButton(/^Backup/);
  await pressButton('Back up now');
}

/** Backs up `context` and makes the document picker return that file. */
async function stubPickerWithBackup(context) {
  const { bytes } = await createBackup(context);
  jest
    .spyOn(context.platform.documentPicker, 'pickDocument')
    .mockResolvedValue(toFile(bytes));
}

async function openPickedFile(context) {
  renderContext(context);
  await openTab('More');
  await pressButton(/^Restore/);
  await pressButton('Choose a backup file');
}

async function confirmReplace() {
  await pressButton('Replace all');
  await pressButton('Replace my records');
  await screen.findByText('Now on this phone');
}

/** Renders Home and waits for its queries, the reminder's among them. */
async function renderHome(context) {
  renderContext(context);
  await screen.findByText(/^Last game/);
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

describe('Backup', () => {
  test('a shared file becomes the last backup', async () => {
    await renderApp();

    await startBackup();

    expect(await screen.findByText('Sep 15, 2026, 12:00 PM')).toBeVisible();
  });

  test('a dismissed share sheet is not a backup', async () => {
    const { platform, settingsStore } = await renderApp();
    jest.spyOn(platform.shareSheet, 'shareFile').mockResolvedValue('dismissed');

    await startBackup();

    expect(await screen.findByText(/isn't a backup yet/)).toBeVisible();
    expect(settingsStore.getState().lastBackupAt).toBeNull();
  });

  test.each([
    ['Yes, I saved it', CURRENT_TIMESTAMP],
    ['Not yet', null],
  ])(
    'after an unknown outcome, "%s" sets the last backup to %s',
    async (answer, expectedTimestamp) => {
      const { platform, settingsStore } = await renderApp();
      jest.spyOn(platform.shareSheet, 'shareFile').mockResolvedValue('unknown');
      await startBackup();

      await pressButton(answer);

      expect(screen.queryByText('Did you save the file?')).toBeNull();
      expect(settingsStore.getState().lastBackupAt).toBe(expectedTimestamp);
    },
  );

  test('a full disk is reported as the cause', async () => {
    const { platform } = await renderApp();
    jest
      .spyOn(platform.shareSheet, 'shareFile')
      .mockRejectedValue(new DiskFullError());

    await startBackup();

    expect(await screen.findByText(/out of storage/)).toBeVisible();
  });
});

describe('the backup reminder', () => {
  test('shows at ten records until it is dismissed', async () => {
    await renderApp({ game: buildGames(10) });

    await pressButton('Dismiss the backup reminder');

    await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
  });

  test('is absent at nine records', async () => {
    await renderHome(await createTestContext({ game: buildGames(9) }));

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('does not count records that are in the last backup', async () => {
    const context = await createTestContext({ game: buildGames(10) });
    context.settingsStore.setState({
      lastBackupAt: '2026-09-17T00:00:00.000Z',
    });

    await renderHome(context);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('goes away when the user starts syncing', async () => {
    const { first, second } = await createSyncedPair({ game: buildGames(10) });
    second.engine.stopSyncing();
    await first.signOut();
    renderContext(first.context);
    await screen.findByText(REMINDER);

    await act(() => first.signIn());

    expect(screen.queryByText(REMINDER)).toBeNull();
    act(() => first.engine.stopSyncing());
  });
});

describe('Restore', () => {
  test('a full disk is reported and the choice stays open', async () => {
    const context = await createTestContext();
    await stubPickerWithBackup(context);
    jest
      .spyOn(context.platform.files, 'writeFile')
      .mockRejectedValue(new DiskFullError());
    await openPickedFile(context);

    await pressButton('Replace all');
    await pressButton('Replace my records');

    expect(await screen.findByText(/out of storage/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled();
  });

  test('Replace all from a picked file makes it the last backup', async () => {
    const context = await createTestContext();
    await stubPickerWithBackup(context);
    await openPickedFile(context);

    await confirmReplace();

    expect(context.settingsStore.getState().lastBackupAt).toBe(
      CURRENT_TIMESTAMP,
    );
  });

  test('records from an automatic backup do not count as backed up', async () => {
    const context = await createTestContext();
    await stubPickerWithBackup(context);
    await openPickedFile(context);
    await confirmReplace();
    await pressButton('Done');
    await pressButton(/^Restore/);
    await pressButton(/^Sep 15, 2026/);

    await confirmReplace();

    expect(context.settingsStore.getState().lastBackupAt).toBeNull();
  });

  test('the result counts the records on the device by type', async () => {
    const context = await createTestContext({ game: buildGames(2) });
    await stubPickerWithBackup(context);
    await seedRecords(context.database, { game: buildGames(1) });
    await openPickedFile(context);

    await pressButton('Merge');

    expect(await screen.findByLabelText('Games: 3')).toBeVisible();
  });

  test('a record deleted after the backup can be brought back', async () => {
    const game = buildGame();
    const context = await createTestContext({ game: [game] });
    await stubPickerWithBackup(context);
    await deleteRecord(context, 'game', game.id);
    await openPickedFile(context);
    await pressButton('Merge');

    await pressButton('Bring it back');

    expect(await screen.findByText(/^1 added/)).toBeVisible();
  });

  test.each([
    ['online', true, /your other devices will change too/],
    ['offline', false, /^Records that aren't in the file will be removed/],
  ])(
    'Replace all tells an %s subscriber what it affects',
    async (_, isOnline, expectedText) => {
      const { first, second } = await createSyncedPair();
      second.engine.stopSyncing();
      await stubPickerWithBackup(first.context);
      first.connection.isOffline = !isOnline;
      await openPickedFile(first.context);

      await pressButton('Replace all');

      expect(await screen.findByText(expectedText)).toBeVisible();
      act(() => first.engine.stopSyncing());
    },
  );
});
