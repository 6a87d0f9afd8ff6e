import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStorage, KeyValueStorage } from '@/platform/storageServices';

export function createBrowserKeyValueStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

const fileStore = createStore('files', 'files');

function findFile(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return get(path, fileStore);
}

export const browserFileStorage: FileStorage = {
  async readFile(path) {
    const bytes = await findFile(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}.`);
    }
    return bytes;
  },
  writeFile: (path, bytes) => set(path, bytes, fileStore),
  deleteFile: path => del(path, fileStore),
  hasFile: async path => (await findFile(path)) !== undefined,
  async listFiles(directory) {
    const paths = await keys<string>(fileStore);
    return paths.filter(path => path.startsWith(`${directory}/`));
  },
  async getImageUri(path) {
    const bytes = await findFile(path);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
  },
};
