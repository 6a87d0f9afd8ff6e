import { photoUriSchema } from '@/domain/player';
import {
  acquirePhotoLease,
  removeUnusedPhotos,
  runWithPhotoLease,
  savePhoto,
} from '@/storage/photoStorage';
import { deleteRecords } from '@/storage/recordWrites';

import {
  buildOtherPlayer,
  createTestContext,
  seedRecords,
} from '../support/testContext';

const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

async function createStoredPhoto() {
  const { database, platform } = await createTestContext();
  const photoUri = await savePhoto(platform.files, PHOTO_BYTES, 'jpg');
  return { database, files: platform.files, photoUri };
}

test('a saved photo is readable at a valid photoUri', async () => {
  const { files, photoUri } = await createStoredPhoto();

  expect(await files.readFile(photoUriSchema.parse(photoUri))).toEqual(
    PHOTO_BYTES,
  );
});

describe('removeUnusedPhotos', () => {
  test('removes only the photo that no player references', async () => {
    const { database, files, photoUri } = await createStoredPhoto();
    await seedRecords(database, { player: [buildOtherPlayer({ photoUri })] });
    await savePhoto(files, PHOTO_BYTES, 'png');

    await removeUnusedPhotos(database, files);

    expect(await files.listFiles('photos')).toEqual([photoUri]);
  });

  test('keeps the photo of a soft-deleted player', async () => {
    const { database, files, photoUri } = await createStoredPhoto();
    const player = buildOtherPlayer({ photoUri });
    await seedRecords(database, { player: [player] });
    await database.write(transaction =>
      deleteRecords(transaction, 'player', [player.id]),
    );

    await removeUnusedPhotos(database, files);

    expect(await files.hasFile(photoUri)).toBe(true);
  });

  test('removes nothing until the last lease is released', async () => {
    const { database, files, photoUri } = await createStoredPhoto();
    acquirePhotoLease(files);
    const releaseSecondLease = acquirePhotoLease(files);
    releaseSecondLease();

    await removeUnusedPhotos(database, files);

    expect(await files.hasFile(photoUri)).toBe(true);
  });

  test('honors a lease that is acquired after it has started', async () => {
    const { database, files, photoUri } = await createStoredPhoto();

    const removal = removeUnusedPhotos(database, files);
    await runWithPhotoLease(files, () => removal);

    expect(await files.hasFile(photoUri)).toBe(true);
  });

  test('resumes after a leased task fails', async () => {
    const { database, files, photoUri } = await createStoredPhoto();
    await expect(
      runWithPhotoLease(files, () => Promise.reject(new Error('Disk error.'))),
    ).rejects.toThrow();

    await removeUnusedPhotos(database, files);

    expect(await files.hasFile(photoUri)).toBe(false);
  });
});
