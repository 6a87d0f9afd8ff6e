import { Platform } from 'react-native';

/** The contents of each file in base64, by absolute path or `content://` URI. */
export const files = new Map<string, string>();
export const disk = { freeSpace: 0 };
const directories = new Set<string>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(fakeReactNativeFs.CachesDirectoryPath);
  disk.freeSpace = 1e9;
}

export function addFile(path: string, bytes: Uint8Array) {
  files.set(path, Buffer.from(bytes).toString('base64'));
}

function hasPath(path: string) {
  return files.has(path) || directories.has(path);
}

function getDirectory(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function requirePath(path: string) {
  if (!hasPath(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

/** react-native-fs, with the errors of its iOS and Android modules. */
export const fakeReactNativeFs = {
  DocumentDirectoryPath: '/app data/Documents',
  CachesDirectoryPath: '/app data/Caches',
  exists: async (path: string) => hasPath(path),
  getFSInfo: async () => disk,
  async mkdir(path: string) {
    for (let current = path; current; current = getDirectory(current)) {
      directories.add(current);
    }
  },
  async readFile(path: string) {
    requirePath(path);
    return files.get(path);
  },
  async stat(path: string) {
    requirePath(path);
    return { size: Buffer.byteLength(files.get(path)!, 'base64') };
  },
  async readDir(path: string) {
    requirePath(path);
    return [...files.keys(), ...directories]
      .filter(entry => getDirectory(entry) === path)
      .map(entry => ({
        name: entry.slice(path.length + 1),
        path: entry,
        isFile: () => files.has(entry),
      }));
  },
  async writeFile(path: string, base64: string) {
    requirePath(getDirectory(path));
    if (Buffer.byteLength(base64, 'base64') <= disk.freeSpace) {
      files.set(path, base64);
    } else if (Platform.OS === 'android') {
      files.set(path, '');
      throw new Error('write failed: ENOSPC (No space left on device)');
    } else {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  },
  async moveFile(sourcePath: string, targetPath: string) {
    requirePath(sourcePath);
    requirePath(getDirectory(targetPath));
    if (Platform.OS === 'ios' && hasPath(targetPath)) {
      throw new Error('An item with the same name already exists.');
    }
    files.set(targetPath, files.get(sourcePath)!);
    files.delete(sourcePath);
  },
  async unlink(path: string) {
    requirePath(path);
    for (const entry of [...files.keys(), ...directories]) {
      if (entry === path || entry.startsWith(`${path}/`)) {
        files.delete(entry);
        directories.delete(entry);
      }
    }
  },
};
