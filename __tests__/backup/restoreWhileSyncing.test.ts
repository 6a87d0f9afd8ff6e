import { mergeBackup, replaceWithBackup } from '@/backup/restoreBackup';

import { buildGame } from '../support/testContext';
import { createSyncedPair, syncInOrder } from '../sync/TestDevice';
import { NOT_SYNCED, takeBackup } from './backupSupport';

const game = buildGame({ opponent: 'In the file' });

/** After the backup, the second device edits its game and adds another. */
async function arrangeLaterEdits() {
  const { first, second } = await createSyncedPair({ game: [game] });
  const backup = await takeBackup(first.context);
  await second.saveRecords({
    game: [{ ...game, opponent: 'Edited' }, buildGame({ opponent: 'Added' })],
  });
  await syncInOrder(second, first);
  return { first, second, backup };
}

let devices;
beforeEach(async () => {
  devices = await arrangeLaterEdits();
});
afterEach(() => {
  devices.first.engine.stopSyncing();
  devices.second.engine.stopSyncing();
});

test('Replace all after a sync changes the other device too', async () => {
  const { first, second, backup } = devices;

  await replaceWithBackup(first.context, backup, { isSynced: true });
  await syncInOrder(first, second);

  expect(await second.listOpponents()).toEqual(['In the file']);
});

test('Replace all without a sync leaves the cloud alone and asks', async () => {
  const { first, second, backup } = devices;

  await replaceWithBackup(first.context, backup, NOT_SYNCED);
  await syncInOrder(first, second);

  expect(first.status.question).not.toBeNull();
  expect(await second.listOpponents()).toEqual(['Added', 'Edited']);
});

test('a pull that is in flight during Replace all is discarded', async () => {
  const { first, second, backup } = devices;
  await second.saveGame(buildGame({ opponent: 'In flight' }));
  await second.syncNow();

  const sync = first.syncNow();
  await replaceWithBackup(first.context, backup, NOT_SYNCED);

  expect(await sync).toBe(false);
  expect(await first.listOpponents()).toEqual(['In the file']);
});

test('Merge undoes no later edit on either device', async () => {
  const { first, second, backup } = devices;

  await mergeBackup(first.context, backup);
  await syncInOrder(first, second);

  expect(await first.listOpponents()).toEqual(['Added', 'Edited']);
  expect(await second.listOpponents()).toEqual(['Added', 'Edited']);
});
