import { ApiError } from '@/api/ApiError';
import { listPhotoUris } from '@/storage/backupQueries';
import { PHOTO_DIRECTORY } from '@/storage/photoStorage';

import { type SyncScope, throwIfAborted } from './syncScope';

/** `photoUri` is `photos/<media id>.<extension>`. */
function getMediaId(photoUri: string): string {
  return photoUri.slice(PHOTO_DIRECTORY.length + 1, photoUri.lastIndexOf('.'));
}

/**
 * Uploads the photo even if an earlier sync did: the server removes a photo
 * that no player refers to, and this version of the player may bring it back.
 * A photo that this device has not downloaded yet is skipped.
 */
export async function uploadPhoto(
  { api, files, signal }: SyncScope,
  photoUri: string,
): Promise<void> {
  if (await files.hasFile(photoUri)) {
    const bytes = await files.readFile(photoUri);
    await api.uploadPhoto(getMediaId(photoUri), bytes, signal);
  }
}

/** Downloads the photos that this device lacks. Returns how many the server lacks too. */
export async function downloadMissingPhotos(scope: SyncScope): Promise<number> {
  const { api, database, files, signal } = scope;
  let missingCount = 0;
  for (const photoUri of await database.read(listPhotoUris)) {
    if (await files.hasFile(photoUri)) {
      continue;
    }
    try {
      const bytes = await api.downloadPhoto(getMediaId(photoUri), signal);
      throwIfAborted(scope);
      await files.writeFile(photoUri, bytes);
      scope.notifyPhotoDownloaded();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'not_found')) {
        throw error;
      }
      missingCount += 1;
    }
  }
  return missingCount;
}
