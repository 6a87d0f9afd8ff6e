import { sql } from 'drizzle-orm';

import { listAutomaticBackups } from '@/backup/automaticBackups';
import { readBackup } from '@/backup/readBackup';
import { replaceWithBackup } from '@/backup/restoreBackup';
import { purgeDeletedRecords } from '@/storage/recordPurge';
import { games, syncState, tombstones } from '@/storage/schema';

import { buildGame, createTestContext } from '../support/testContext';
import {
  createEmptyContext,
  deleteRecord,
  listStored,
  NOT_SYNCED,
  selectRows,
  takeBackup,
  toFile,
} from './backupSupport';

const fileGame = buildGame({ opponent: 'In the file' });
const localGame = buildGame({ opponent: 'On the device' });
const RESTORE_TIME = '2026-10-01T00:00:00.000Z';

async function arrangeRestore() {
  const source = await createTestContext({ game: [fileGame] });
  source.settingsStore.setState({ language: 'ko', theme: 'stadium' });
  const context = await createTestContext({ game: [localGame] });
  context.platform.clock.setTime(RESTORE_TIME);
  await context.database.write(({ connection }) =>
    connection.insert(syncState).values({ ownerUserId: 'user', cursor: '7' }),
  );
  return { context, backup: await takeBackup(source) };
}

test('the result counts what was added, kept and removed', async () => {
  const { context, backup } = await arrangeRestore();

  expect(await replaceWithBackup(context, backup, NOT_SYNCED)).toMatchObject({
    addedCount: 1,
    updatedCount: 0,
    keptCount: 1,
    removedCount: 1,
  });
});

test('the language and theme of the file are applied', async () => {
  const { context, backup } = await arrangeRestore();

  await replaceWithBackup(context, backup, NOT_SYNCED);

  expect(context.settingsStore.getState()).toMatchObject({
    language: 'ko',
    theme: 'stadium',
  });
});

describe('without a sync', () => {
  test('only the records of the file remain, with their timestamps', async () => {
    const { context, backup } = await arrangeRestore();

    await replaceWithBackup(context, backup, NOT_SYNCED);

    expect(await listStored(context, 'game')).toEqual(backup.records.game);
  });

  test('tombstones are cleared', async () => {
    const { context, backup } = await arrangeRestore();
    await deleteRecord(context, 'game', localGame.id);
    await context.database.write(transaction =>
      purgeDeletedRecords(transaction, 'game', sql`true`),
    );

    await replaceWithBackup(context, backup, NOT_SYNCED);

    expect(await selectRows(context, tombstones)).toEqual([]);
  });

  test('the cursor is cleared and the owner is kept', async () => {
    const { context, backup } = await arrangeRestore();

    await replaceWithBackup(context, backup, NOT_SYNCED);

    expect(await selectRows(context, syncState)).toMatchObject([
      { ownerUserId: 'user', cursor: null },
    ]);
  });
});

describe('after a sync', () => {
  test('the file is written as edits and the rest as deletes', async () => {
    const { context, backup } = await arrangeRestore();

    await replaceWithBackup(context, backup, { isSynced: true });

    const edit = { updatedAt: RESTORE_TIME, pending: true };
    expect(await selectRows(context, games)).toMatchObject([
      { ...edit, id: localGame.id, deletedAt: RESTORE_TIME },
      { ...edit, id: fileGame.id, deletedAt: null },
    ]);
  });

  test('the cursor is kept', async () => {
    const { context, backup } = await arrangeRestore();

    await replaceWithBackup(context, backup, { isSynced: true });

    expect(await selectRows(context, syncState)).toMatchObject([
      { cursor: '7' },
    ]);
  });
});

describe('automatic backups', () => {
  async function readNewestBackup({ platform: { files } }) {
    const [{ path }] = await listAutomaticBackups(files);
    return readBackup(toFile(await files.readFile(path)));
  }

  test('one holds the replaced records', async () => {
    const { context, backup } = await arrangeRestore();

    await replaceWithBackup(context, backup, NOT_SYNCED);

    const { records } = await readNewestBackup(context);
    expect(records.game).toMatchObject([{ id: localGame.id }]);
  });

  test('none is written when there is nothing to lose', async () => {
    const { backup } = await arrangeRestore();
    const context = await createEmptyContext();

    await replaceWithBackup(context, backup, NOT_SYNCED);

    expect(await listAutomaticBackups(context.platform.files)).toEqual([]);
  });

  test('the newest three are listed and old files are removed', async () => {
    const { context, backup } = await arrangeRestore();
    const { clock, files } = context.platform;

    for (let count = 0; count < 6; count++) {
      clock.advanceTime(1000);
      await replaceWithBackup(context, backup, NOT_SYNCED);
    }

    const backups = await listAutomaticBackups(files);
    expect(backups.map(entry => clock.getTime() - entry.createdTime)).toEqual([
      0, 1000, 2000,
    ]);
    expect(await files.listFiles('backups')).toHaveLength(4);
  });

  test('the latest is listed first after the clock is set back', async () => {
    const { context, backup } = await arrangeRestore();
    await replaceWithBackup(context, backup, NOT_SYNCED);
    context.platform.clock.setTime('2020-01-01T00:00:00Z');

    await replaceWithBackup(context, backup, NOT_SYNCED);

    const { records } = await readNewestBackup(context);
    expect(records.game).toMatchObject([{ id: fileGame.id }]);
  });
});
