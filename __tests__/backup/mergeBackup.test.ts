import { sql } from 'drizzle-orm';

import { mergeBackup, reviveDeletedRecords } from '@/backup/restoreBackup';
import { removeUnusedPhotos } from '@/storage/photoStorage';
import { listPlayers } from '@/storage/playerRepository';
import { purgeDeletedRecords } from '@/storage/recordPurge';
import { feedbackItems, games, syncState } from '@/storage/schema';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  createTestContext,
  PLAYER_ID,
  seedRecords,
} from '../support/testContext';
import {
  createEmptyContext,
  deleteRecord,
  listStored,
  PHOTO_BYTES,
  PHOTO_URI,
  selectRows,
  takeBackup,
} from './backupSupport';

const game = buildGame({ opponent: 'In the file' });

test('a record that is only in the file is added as pending', async () => {
  const backup = await takeBackup(await createTestContext({ game: [game] }));
  const context = await createTestContext();

  const result = await mergeBackup(context, backup);

  expect(result).toMatchObject({ addedCount: 1, keptCount: 1 });
  expect(await selectRows(context, games)).toMatchObject([{ pending: true }]);
});

test('a record that is only on the device stays', async () => {
  const context = await createTestContext({ game: [game] });

  await mergeBackup(context, await takeBackup(await createTestContext()));

  expect(await listStored(context, 'game')).toMatchObject([
    { deletedAt: null },
  ]);
});

test.each([
  ['older', -1, 'In the file'],
  ['equally old', 0, 'On the device'],
  ['newer', 1, 'On the device'],
])(
  'a local record that is %s (%d ms) ends as "%s"',
  async (_, offsetMs, expectedOpponent) => {
    const backup = await takeBackup(await createTestContext({ game: [game] }));
    const context = await createTestContext();
    context.platform.clock.advanceTime(offsetMs);
    await seedRecords(context.database, {
      game: [{ ...game, opponent: 'On the device' }],
    });

    await mergeBackup(context, backup);

    expect(await listStored(context, 'game')).toMatchObject([
      { opponent: expectedOpponent },
    ]);
  },
);

test('the language and theme of the file are not applied', async () => {
  const source = await createTestContext();
  source.settingsStore.setState({ language: 'ko', theme: 'stadium' });
  const context = await createTestContext();

  await mergeBackup(context, await takeBackup(source));

  expect(context.settingsStore.getState()).toMatchObject({
    language: 'en',
    theme: 'classic',
  });
});

test('queued feedback from the file is not queued again', async () => {
  const source = await createTestContext();
  await source.database.write(({ connection }) =>
    connection.insert(feedbackItems).values({
      id: PLAYER_ID,
      category: 'idea',
      message: 'Add fielding stats',
      appVersion: '1.0.0',
      deviceModel: 'Old phone',
      status: 'queued',
    }),
  );
  const context = await createTestContext();

  await mergeBackup(context, await takeBackup(source));

  expect(await selectRows(context, feedbackItems)).toMatchObject([
    { status: 'sent' },
  ]);
});

test('a player whose photo is missing is restored without it', async () => {
  const source = await createTestContext({
    player: [buildPlayer({ photoUri: PHOTO_URI })],
  });
  const context = await createEmptyContext();

  const result = await mergeBackup(context, await takeBackup(source));

  expect(result.missingPhotoCount).toBe(1);
  expect(await listStored(context, 'player')).toMatchObject([
    { photoUri: null },
  ]);
});

describe('a record deleted after the backup', () => {
  const player = buildOtherPlayer({ photoUri: PHOTO_URI });

  async function deleteAfterBackup(type, id) {
    const context = await createTestContext({
      player: [buildPlayer(), player],
      game: [game],
    });
    await context.platform.files.writeFile(PHOTO_URI, PHOTO_BYTES);
    const backup = await takeBackup(context);
    await deleteRecord(context, type, id);
    await context.database.write(transaction =>
      purgeDeletedRecords(transaction, type, sql`true`),
    );
    await removeUnusedPhotos(context.database, context.platform.files);
    return { context, backup };
  }

  test('stays deleted and is reported', async () => {
    const { context, backup } = await deleteAfterBackup('game', game.id);

    const { deletedIds } = await mergeBackup(context, backup);

    expect([...deletedIds]).toEqual([game.id]);
    expect(await listStored(context, 'game')).toEqual([]);
  });

  test('comes back on request as a new edit', async () => {
    const { context, backup } = await deleteAfterBackup('game', game.id);
    context.platform.clock.setTime('2026-10-01T00:00:00Z');

    await reviveDeletedRecords(context, backup, new Set([game.id]));

    expect(await selectRows(context, games)).toMatchObject([
      { updatedAt: '2026-10-01T00:00:00.000Z', deletedAt: null, pending: true },
    ]);
  });

  test('comes back with its photo', async () => {
    const { context, backup } = await deleteAfterBackup('player', player.id);

    await reviveDeletedRecords(context, backup, new Set([player.id]));

    expect(await context.platform.files.hasFile(PHOTO_URI)).toBe(true);
  });
});

describe('a player made before the merge', () => {
  const localPlayer = buildOtherPlayer({ name: 'Jiho', isDefault: true });

  async function mergeAndListPlayers(context) {
    await mergeBackup(context, await takeBackup(await createTestContext()));
    return context.database.read(listPlayers);
  }

  test('gives the default flag to the incoming default', async () => {
    const context = await createEmptyContext();
    context.platform.clock.advanceTime(1000);
    await seedRecords(context.database, {
      player: [{ ...localPlayer, name: 'Mina' }],
    });

    expect(await mergeAndListPlayers(context)).toMatchObject([
      { name: 'Jiho', isDefault: true },
      { name: 'Mina', isDefault: false },
    ]);
  });

  test('is dropped when it is unused and has the incoming name', async () => {
    const context = await createTestContext({ player: [localPlayer] });

    expect(await mergeAndListPlayers(context)).toMatchObject([
      { id: PLAYER_ID },
    ]);
  });

  test.each([
    [
      'has a game',
      database =>
        seedRecords(database, {
          game: [buildGame({ playerId: localPlayer.id })],
        }),
    ],
    [
      'was edited',
      database => seedRecords(database, { player: [localPlayer] }),
    ],
    [
      'may have been synced',
      database =>
        database.write(({ connection }) =>
          connection.insert(syncState).values({ ownerUserId: 'user' }),
        ),
    ],
  ])('is kept when it %s', async (_, arrangeDatabase) => {
    const context = await createTestContext({ player: [localPlayer] });
    await arrangeDatabase(context.database);

    expect(await mergeAndListPlayers(context)).toHaveLength(2);
  });
});
