import { mergeBackup, replaceWithBackup } from '@/backup/restoreBackup';
import { DiskFullError } from '@/platform/storageServices';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildPractice,
  createTestContext,
} from '../support/testContext';
import {
  dumpState,
  listStored,
  PHOTO_BYTES,
  PHOTO_URI,
  takeBackup,
} from './backupSupport';

const LOCAL_PHOTO_URI = PHOTO_URI.replace('a.jpg', 'b.jpg');

async function createContextWithPhoto(player, records) {
  const context = await createTestContext({ player: [player], ...records });
  await context.platform.files.writeFile(player.photoUri, PHOTO_BYTES);
  return context;
}

/** Makes the SQL statement or file operation at `failingIndex` throw. */
function injectFailure({ sqlDriver, files }, failingIndex) {
  let callIndex = 0;
  const methods = [
    [sqlDriver, 'executeStatement'],
    ...Object.keys(files).map(name => [files, name]),
  ];
  for (const [service, name] of methods) {
    const callOriginal = service[name];
    jest.spyOn(service, name).mockImplementation(async (...parameters) => {
      if (callIndex++ === failingIndex) {
        throw new DiskFullError(`Injected at call ${failingIndex}.`);
      }
      return callOriginal(...parameters);
    });
  }
}

test.each([
  ['Merge', mergeBackup],
  [
    'Replace all',
    (context, backup) =>
      replaceWithBackup(context, backup, { isSynced: false }),
  ],
  [
    'Replace all after a sync',
    (context, backup) => replaceWithBackup(context, backup, { isSynced: true }),
  ],
])('%s changes nothing when any one step fails', async (_, restoreBackup) => {
  const practice = buildPractice();
  const backup = await takeBackup(
    await createContextWithPhoto(buildPlayer({ photoUri: PHOTO_URI }), {
      practice: [practice],
    }),
  );
  const context = await createContextWithPhoto(
    buildOtherPlayer({ photoUri: LOCAL_PHOTO_URI, isDefault: true }),
    { game: [buildGame()] },
  );
  const initialState = await dumpState(context);

  // The loop ends when the failure comes after the commit.
  let failingIndex = 0;
  for (; ; failingIndex++) {
    injectFailure(context.platform, failingIndex);
    const outcome = await restoreBackup(context, backup).catch(error => error);
    jest.restoreAllMocks();
    if (!(outcome instanceof Error)) {
      break;
    }
    expect(await dumpState(context)).toEqual(initialState);
  }

  expect(failingIndex).toBeGreaterThan(10);
  expect(await listStored(context, 'practice')).toMatchObject([practice]);
});
