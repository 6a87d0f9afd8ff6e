import { Platform } from 'react-native';

import { createFileStorage } from '@/platform/native/fileStorage';
import { DiskFullError } from '@/platform/storageServices';

import {
  disk,
  fakeReactNativeFs,
  files,
  resetFileSystem,
} from './fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./fakeFileSystem').fakeReactNativeFs,
);

const bytes = Uint8Array.of(0, 255, 128, 10);

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('reads back the bytes written to a new directory', async () => {
  const storage = createFileStorage();

  await storage.writeFile('photos/a.jpg', bytes);

  expect(await storage.readFile('photos/a.jpg')).toEqual(bytes);
});

test('overwrites an existing file', async () => {
  const storage = createFileStorage();
  await storage.writeFile('photos/a.jpg', Uint8Array.of(1));

  await storage.writeFile('photos/a.jpg', bytes);

  expect(await storage.readFile('photos/a.jpg')).toEqual(bytes);
});

test('keeps concurrent writes apart', async () => {
  const storage = createFileStorage();

  await Promise.all([
    storage.writeFile('a', Uint8Array.of(1)),
    storage.writeFile('b', Uint8Array.of(2)),
  ]);

  expect(await storage.readFile('a')).toEqual(Uint8Array.of(1));
  expect(await storage.readFile('b')).toEqual(Uint8Array.of(2));
});

test.each(['ios', 'android'] as const)(
  'reports a full disk and leaves no file on %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    disk.freeSpace = 1;

    const write = createFileStorage().writeFile('photos/a.jpg', bytes);

    await expect(write).rejects.toThrow(DiskFullError);
    expect(files.size).toBe(0);
  },
);

test('keeps the previous contents when an overwrite fails', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const storage = createFileStorage();
  await storage.writeFile('a', bytes);
  disk.freeSpace = 0;

  await expect(storage.writeFile('a', Uint8Array.of(1))).rejects.toThrow();

  expect(await storage.readFile('a')).toEqual(bytes);
});

test('passes on a write error that is not a full disk', async () => {
  const error = new Error('EACCES');
  jest.spyOn(fakeReactNativeFs, 'writeFile').mockRejectedValue(error);

  await expect(createFileStorage().writeFile('a', bytes)).rejects.toBe(error);
});

test('deletes a file', async () => {
  const storage = createFileStorage();
  await storage.writeFile('a', bytes);

  await storage.deleteFile('a');

  expect(await storage.hasFile('a')).toBe(false);
});

test('resolves when the file to delete is absent', async () => {
  await expect(createFileStorage().deleteFile('a')).resolves.toBeUndefined();
});

test('lists relative file paths without subdirectories', async () => {
  const storage = createFileStorage();
  await storage.writeFile('photos/a.jpg', bytes);
  await storage.writeFile('photos/nested/b.jpg', bytes);

  expect(await storage.listFiles('photos')).toEqual(['photos/a.jpg']);
});

test('lists nothing for an absent directory', async () => {
  expect(await createFileStorage().listFiles('photos')).toEqual([]);
});

test('percent-encodes an image URI', async () => {
  const storage = createFileStorage();
  await storage.writeFile('a.jpg', bytes);

  expect(await storage.getImageUri('a.jpg')).toBe(
    'file:///app%20data/Documents/storage/a.jpg',
  );
});

test('has no image URI for an absent file', async () => {
  expect(await createFileStorage().getImageUri('a.jpg')).toBeNull();
});

test('rejects a path outside the storage root', async () => {
  await expect(createFileStorage().writeFile('../a', bytes)).rejects.toThrow(
    'outside the storage root',
  );
});
