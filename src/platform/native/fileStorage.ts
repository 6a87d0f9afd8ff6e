import pLimit from 'p-limit';
import RNFS from 'react-native-fs';

import type { FileStorage } from '../storageServices';
import {
  convertPathToUri,
  deleteIfPresent,
  getParentDirectory,
  readBytes,
  writeBytes,
} from './fileSystem';

/** iOS moves the root on every app update, so an absolute path must not be stored. */
function resolvePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error(`path "${path}" is outside the storage root.`);
  }
  return `${RNFS.DocumentDirectoryPath}/storage/${path}`;
}

/** Renames a complete file into place, so that a crash cannot leave a truncated one. */
async function replaceFile(path: string, bytes: Uint8Array): Promise<void> {
  const targetPath = resolvePath(path);
  const stagingPath = `${RNFS.DocumentDirectoryPath}/write.partial`;
  await writeBytes(stagingPath, bytes);
  await RNFS.mkdir(getParentDirectory(targetPath));
  // On iOS, moveFile rejects when the target exists.
  await deleteIfPresent(targetPath);
  await RNFS.moveFile(stagingPath, targetPath);
}

export function createFileStorage(): FileStorage {
  // Writes share one staging file.
  const enqueueWrite = pLimit(1);

  return {
    readFile: async path => readBytes(resolvePath(path)),
    writeFile: (path, bytes) => enqueueWrite(() => replaceFile(path, bytes)),
    deleteFile: path => enqueueWrite(() => deleteIfPresent(resolvePath(path))),
    hasFile: async path => RNFS.exists(resolvePath(path)),
    async listFiles(directory) {
      const directoryPath = resolvePath(directory);
      if (!(await RNFS.exists(directoryPath))) {
        return [];
      }
      const entries = await RNFS.readDir(directoryPath);
      return entries
        .filter(entry => entry.isFile())
        .map(entry => `${directory}/${entry.name}`);
    },
    async getImageUri(path) {
      const filePath = resolvePath(path);
      return (await RNFS.exists(filePath)) ? convertPathToUri(filePath) : null;
    },
  };
}
