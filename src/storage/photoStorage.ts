import { v4 as createUuid } from 'uuid';

import type { FileStorage } from '@/platform/storageServices';

import type { Database } from './database';
import { listRecords } from './recordReads';

export const PHOTO_DIRECTORY = 'photos';

/** Keyed by storage, so that two app contexts in one process share nothing. */
const leasesByStorage = new WeakMap<FileStorage, Set<symbol>>();

/**
 * Suspends `removeUnusedPhotos` until the returned function is called. Hold a
 * lease while a photo is needed that no stored player may reference: from
 * before writing a file until its player commits, and while an editor is open.
 * A download for a stored player needs none.
 */
export function acquirePhotoLease(files: FileStorage): () => void {
  const leases = leasesByStorage.get(files) ?? new Set<symbol>();
  const lease = Symbol('photoLease');
  leasesByStorage.set(files, leases.add(lease));
  return () => leases.delete(lease);
}

/** Holds a lease until `task` settles. Call `removeUnusedPhotos` after it, not inside. */
export async function runWithPhotoLease<Result>(
  files: FileStorage,
  task: () => Promise<Result>,
): Promise<Result> {
  const releaseLease = acquirePhotoLease(files);
  try {
    return await task();
  } finally {
    releaseLease();
  }
}

/** Writes `bytes` to a new path and returns it, for use as a `photoUri`. */
export async function savePhoto(
  files: FileStorage,
  bytes: Uint8Array,
  extension: 'jpg' | 'png',
): Promise<string> {
  const path = `${PHOTO_DIRECTORY}/${createUuid()}.${extension}`;
  await files.writeFile(path, bytes);
  return path;
}

/**
 * Deletes the photos that no live or soft-deleted player references. While a
 * lease is held it deletes nothing, and a later call removes what is left.
 */
export function removeUnusedPhotos(
  database: Database,
  files: FileStorage,
): Promise<void> {
  // One database task, so that no reference commits between the read and a delete.
  return database.read(async connection => {
    const players = await listRecords(connection, 'player');
    const referencedPaths = new Set(players.map(player => player.photoUri));
    for (const path of await files.listFiles(PHOTO_DIRECTORY)) {
      const isLeased = Boolean(leasesByStorage.get(files)?.size);
      if (!isLeased && !referencedPaths.has(path)) {
        await files.deleteFile(path);
      }
    }
  });
}
