import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { STORAGE_QUERY_SCOPE } from '@/appContext';
import type { PhotoSource } from '@/platform/pickerServices';
import { DiskFullError } from '@/platform/storageServices';
import {
  acquirePhotoLease,
  removeUnusedPhotos,
  savePhoto,
} from '@/storage/photoStorage';

import { useAppContext } from './useAppContext';

/** The width of a player card on a 3x screen. */
const MAX_PHOTO_SIDE_PIXELS = 1080;

/**
 * Returns a URI for `<Image>`, or null while the file is absent. It is a storage
 * query, so a file that sync downloads later appears when those are invalidated.
 */
export function usePhotoImageUri(photoUri: string | null): string | null {
  const { files } = useAppContext().platform;
  const query = useQuery({
    queryKey: [STORAGE_QUERY_SCOPE, 'photoImageUri', photoUri],
    queryFn: () => (photoUri === null ? null : files.getImageUri(photoUri)),
  });
  return query.data ?? null;
}

interface PhotoPickerState {
  status: 'idle' | 'picking' | 'denied' | 'unavailable' | 'diskFull' | 'failed';
  pickPhoto(source: PhotoSource): Promise<void>;
}

/**
 * Stores a picked photo and passes its path to `onPicked`. Every photo is kept
 * while the caller is mounted; those that no player references are removed after.
 */
export function usePhotoPicker(
  onPicked: (photoUri: string) => void,
): PhotoPickerState {
  const { database, platform } = useAppContext();
  const { files, photoPicker } = platform;
  const [status, setStatus] = useState<PhotoPickerState['status']>('idle');

  useEffect(() => {
    const releaseLease = acquirePhotoLease(files);
    return () => {
      releaseLease();
      // After a failure the files are removed at the next start.
      removeUnusedPhotos(database, files).catch(() => undefined);
    };
  }, [database, files]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    try {
      const result = await photoPicker.pickPhoto(source, MAX_PHOTO_SIDE_PIXELS);
      if (result.status === 'picked') {
        onPicked(await savePhoto(files, result.bytes, result.extension));
        setStatus('idle');
      } else {
        setStatus(result.status === 'cancelled' ? 'idle' : result.status);
      }
    } catch (error) {
      setStatus(error instanceof DiskFullError ? 'diskFull' : 'failed');
    }
  }

  return { status, pickPhoto };
}
