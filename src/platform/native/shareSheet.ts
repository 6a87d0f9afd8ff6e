import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../sharingServices';
import { convertPathToUri, deleteIfPresent, writeBytes } from './fileSystem';

/** Invalid in file names, or parsed as URI syntax by react-native-fs on Android. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

/** The library's Android FileProvider serves the cache directory only. */
function getSharedDirectory(): string {
  return `${RNFS.CachesDirectoryPath}/shared`;
}

export const shareSheet: ShareSheet = {
  deleteSharedFiles: () => deleteIfPresent(getSharedDirectory()),
  async shareFile({ fileName, mimeType, bytes }) {
    const directory = getSharedDirectory();
    const path = `${directory}/${fileName.replace(RESERVED_CHARACTERS, '_')}`;
    await deleteIfPresent(directory);
    await writeBytes(path, bytes);

    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });

    if (Platform.OS === 'android') {
      // `success` can be true once a receiving app is chosen, before it saves
      // anything, and most apps return RESULT_CANCELED after a completed share.
      // They may also read the file later, so it is kept until the next share.
      return 'unknown';
    }
    await deleteIfPresent(directory);
    return success ? 'shared' : 'dismissed';
  },
};
