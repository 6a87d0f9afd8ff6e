import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { documentPicker } from '@/platform/native/documentPicker';

import { addFile, files, resetFileSystem } from './fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./fakeFileSystem').fakeReactNativeFs,
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const bytes = Uint8Array.of(0x50, 0x4b, 3, 4);
const contentUri = 'content://documents/primary%3Abackup.zip';
const pickFiles = pick as jest.Mock;

function pickDocument(uri: string, size: number | null = bytes.length) {
  pickFiles.mockResolvedValue([{ uri, size, name: '기록 1.zip' }]);
  return documentPicker.pickDocument('archive');
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('reports the name and size without reading the file', async () => {
  expect(await pickDocument('file:///tmp/unread.zip', 5e9)).toMatchObject({
    name: '기록 1.zip',
    byteCount: 5e9,
  });
});

test('resolves to null when the user cancels', async () => {
  pickFiles.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('archive')).toBeNull();
});

test('passes on any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pickFiles.mockRejectedValue(error);

  await expect(documentPicker.pickDocument('archive')).rejects.toBe(error);
});

describe('on iOS', () => {
  const encodedUri = 'file:///tmp/%EA%B8%B0%EB%A1%9D%201.zip';

  beforeEach(() => addFile('/tmp/기록 1.zip', bytes));

  test('reads a percent-encoded file URI', async () => {
    const document = await pickDocument(encodedUri);

    expect(await document?.readBytes()).toEqual(bytes);
  });

  test('deletes the temporary copy after reading it', async () => {
    const document = await pickDocument(encodedUri);

    await document?.readBytes();

    expect(files.size).toBe(0);
  });

  test('returns the same bytes from a second read', async () => {
    const document = await pickDocument(encodedUri);
    await document?.readBytes();

    expect(await document?.readBytes()).toEqual(bytes);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('reads a content URI without decoding it', async () => {
    addFile(contentUri, bytes);
    const document = await pickDocument(contentUri);

    expect(await document?.readBytes()).toEqual(bytes);
  });

  test("keeps the user's file when the provider returns a file URI", async () => {
    addFile('/sdcard/backup.zip', bytes);
    const document = await pickDocument('file:///sdcard/backup.zip');

    await document?.readBytes();

    expect(files.has('/sdcard/backup.zip')).toBe(true);
  });

  test('measures a local copy when the provider reports no size', async () => {
    addFile('/cache/document', bytes);
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'success',
        sourceUri: contentUri,
        localUri: 'file:///cache/document',
      },
    ]);

    const document = await pickDocument(contentUri, null);

    expect(document?.byteCount).toBe(bytes.length);
  });

  test('returns no bytes for an empty file', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'error',
        sourceUri: contentUri,
        copyError: 'No data was copied to the destination file',
      },
    ]);

    const document = await pickDocument(contentUri, 0);

    expect(await document?.readBytes()).toHaveLength(0);
  });

  test('rejects when the local copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri: contentUri, copyError: 'No network' },
      ]);

    await expect(pickDocument(contentUri, null)).rejects.toThrow('No network');
  });
});
