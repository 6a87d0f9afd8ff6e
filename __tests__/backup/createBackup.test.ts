import JSZip from 'jszip';

import { MAX_FILE_BYTES } from '@/backup/backupFormat';
import { createBackup, shareBackup } from '@/backup/createBackup';

import {
  buildBattingLine,
  buildGame,
  buildPlayer,
  buildSchedule,
  createTestContext,
  seedRecords,
} from '../support/testContext';
import { deleteRecord, PHOTO_BYTES, PHOTO_URI } from './backupSupport';

async function openArchive(context) {
  const { bytes } = await createBackup(context);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  return {
    names: Object.keys(zip.files),
    manifest: JSON.parse(await zip.file('manifest.json').async('string')),
    data: JSON.parse(await zip.file('data.json').async('string')),
  };
}

test('the archive holds the manifest, the data and the photos', async () => {
  const context = await createTestContext({
    player: [buildPlayer({ photoUri: PHOTO_URI })],
  });
  await context.platform.files.writeFile(PHOTO_URI, PHOTO_BYTES);

  const { names } = await openArchive(context);

  expect(names).toEqual(['manifest.json', 'data.json', PHOTO_URI]);
});

test('content above the file size limit is compressed to fit', async () => {
  const context = await createTestContext({
    player: [buildPlayer({ photoUri: PHOTO_URI })],
  });
  await context.platform.files.writeFile(
    PHOTO_URI,
    new Uint8Array(MAX_FILE_BYTES),
  );

  const { bytes } = await createBackup(context);

  expect(bytes.length).toBeLessThan(MAX_FILE_BYTES);
});

test('the manifest counts every array', async () => {
  const context = await createTestContext({
    game: [buildGame({ batting: buildBattingLine() }), buildGame()],
  });

  const { manifest } = await openArchive(context);

  expect(manifest).toEqual({
    format: 1,
    exportedAt: new Date(context.platform.clock.getTime()).toISOString(),
    appVersion: '1.0.0',
    counts: {
      players: 1,
      teams: 0,
      schedules: 0,
      games: 2,
      battingLines: 1,
      pitchingLines: 0,
      practices: 0,
      settings: 1,
      feedbackItems: 0,
    },
  });
});

test('derived fields and line ids are written out', async () => {
  const schedule = buildSchedule();
  const game = buildGame({
    scheduleId: schedule.id,
    teamScore: 3,
    oppScore: 2,
    batting: buildBattingLine(),
  });
  const context = await createTestContext({
    schedule: [schedule],
    game: [game],
  });

  const { data } = await openArchive(context);

  expect(data).toMatchObject({
    schedules: [{ status: 'recorded', recordId: game.id }],
    games: [{ result: 'W' }],
    battingLines: [{ id: game.id, gameId: game.id }],
  });
});

test('a deleted record is left out', async () => {
  const game = buildGame();
  const context = await createTestContext({ game: [game] });
  await deleteRecord(context, 'game', game.id);

  expect((await openArchive(context)).data.games).toEqual([]);
});

test('a write made during a backup is not partly in it', async () => {
  const context = await createTestContext();

  const [{ data }] = await Promise.all([
    openArchive(context),
    seedRecords(context.database, { game: [buildGame()] }),
  ]);

  expect(data.games).toEqual([]);
});

test('the shared file has the local date in its name', async () => {
  const context = await createTestContext();
  const shareFile = jest.spyOn(context.platform.shareSheet, 'shareFile');

  await shareBackup(context);

  expect(shareFile.mock.calls[0][0].fileName).toBe(
    'dugout-notes-backup-2026-09-15.zip',
  );
});
