import type { FileStorage, KeyValueStorage } from '@/platform/storageServices';

export function createInMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

export function createInMemoryFileStorage(): FileStorage {
  const files = new Map<string, Uint8Array>();
  return {
    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) {
        throw new Error(`No file at path ${path}.`);
      }
      return bytes;
    },
    async writeFile(path, bytes) {
      files.set(path, bytes);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    hasFile: async path => files.has(path),
    listFiles: async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    getImageUri: async path => (files.has(path) ? `memory://${path}` : null),
  };
}
