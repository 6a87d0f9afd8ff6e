import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareSheet } from '@/platform/native/shareSheet';
import { DiskFullError } from '@/platform/storageServices';

import { disk, files, resetFileSystem } from './fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./fakeFileSystem').fakeReactNativeFs,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareFile({ fileName = 'backup.zip', success = true } = {}) {
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true }) => {
      if (!success && failOnCancel) {
        throw new Error('User did not share');
      }
      return { success, message: '' };
    });
  return shareSheet.shareFile({
    fileName,
    mimeType: 'application/zip',
    bytes: Uint8Array.of(1),
  });
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('shares a percent-encoded cache file without reserved characters', async () => {
  await shareFile({ fileName: '#7 김/1.zip' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///app%20data/Caches/shared/_7%20%EA%B9%80_1.zip',
      type: 'application/zip',
    }),
  );
});

test('reports a full disk', async () => {
  disk.freeSpace = 0;

  await expect(shareFile()).rejects.toThrow(DiskFullError);
});

describe('on iOS', () => {
  test('reports a completed share', async () => {
    expect(await shareFile()).toBe('shared');
  });

  test('reports a dismissal', async () => {
    expect(await shareFile({ success: false })).toBe('dismissed');
  });

  test('deletes the file when the sheet closes', async () => {
    await shareFile();

    expect(files.size).toBe(0);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([true, false])('reports success %s as unknown', async success => {
    expect(await shareFile({ success })).toBe('unknown');
  });

  test('keeps only the latest file for the receiving app', async () => {
    await shareFile({ fileName: 'first.zip' });

    await shareFile({ fileName: 'second.zip' });

    expect([...files.keys()]).toEqual(['/app data/Caches/shared/second.zip']);
  });
});
