import { v5 as createNameUuid } from 'uuid';

import { photoUriSchema, type Player } from '@/domain/player';
import type { ProgressReporter } from '@/progress';
import { PHOTO_DIRECTORY } from '@/storage/photoStorage';
import { readEntry, type ZipEntry } from '@/zip/readZip';

/**
 * Returns the storage path of a photo. No text from the file reaches it unless
 * it has the app's own form. Any other name maps to a uuid that is the same on
 * every restore, so that merging a file again adds nothing.
 */
function getStoragePath(
  playerId: string,
  entryName: string,
  entry: ZipEntry | undefined,
): string {
  if (photoUriSchema.safeParse(entryName).success) {
    return entryName;
  }
  // `uuid` accepts only an RFC 9562 namespace, which `playerId` need not be.
  const name = createNameUuid(
    `${playerId}/${entry?.crc32}`,
    createNameUuid.URL,
  );
  const extension = /\.png$/i.test(entryName) ? 'png' : 'jpg';
  return `${PHOTO_DIRECTORY}/${name}.${extension}`;
}

/** Returns `players` with valid `photoUri` values, and the photos that `entries` has. */
export async function readPhotos(
  entries: ReadonlyMap<string, ZipEntry>,
  players: readonly Player[],
  reportProgress: ProgressReporter,
): Promise<{ players: Player[]; photos: Map<string, Uint8Array> }> {
  const photos = new Map<string, Uint8Array>();
  // Several players can name one entry, which must be inflated only once.
  const bytesByEntry = new Map<ZipEntry, Uint8Array>();
  const resolvedPlayers = [];
  for (const [index, player] of players.entries()) {
    if (!player.photoUri) {
      resolvedPlayers.push({ ...player, photoUri: null });
      continue;
    }
    const fileName = player.photoUri.split(/[/\\]/).at(-1);
    const entryName = `${PHOTO_DIRECTORY}/${fileName}`;
    const entry = entries.get(entryName.normalize());
    const photoUri = getStoragePath(player.id, entryName, entry);
    if (entry?.uncompressedSize) {
      const bytes =
        bytesByEntry.get(entry) ??
        (await readEntry(entry, () => reportProgress(index / players.length)));
      bytesByEntry.set(entry, bytes);
      photos.set(photoUri, bytes);
    }
    resolvedPlayers.push({ ...player, photoUri });
  }
  return { players: resolvedPlayers, photos };
}
