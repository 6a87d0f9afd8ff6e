import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from '@/platform/native/photoPicker';

import { addFile, files, resetFileSystem } from './fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./fakeFileSystem').fakeReactNativeFs,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const jpegBytes = Uint8Array.of(0xff, 0xd8, 0xff);

function createResponse(bytes: Uint8Array, type = 'image/jpeg') {
  addFile('/app data/picked', bytes);
  const base64 = files.get('/app data/picked');
  return { assets: [{ uri: 'file:///app%20data/picked', base64, type }] };
}

beforeEach(() => {
  resetFileSystem();
  jest.mocked(request).mockResolvedValue('blocked');
});
afterEach(() => jest.restoreAllMocks());

test('returns a HEIC photo that the picker converted as JPEG', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue(createResponse(jpegBytes, 'image/heic'));

  expect(await photoPicker.pickPhoto('library', 800)).toEqual({
    status: 'picked',
    bytes: jpegBytes,
    extension: 'jpg',
  });
});

test('returns a PNG with its own extension', async () => {
  const pngBytes = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue(createResponse(pngBytes, 'image/png'));

  expect(await photoPicker.pickPhoto('library', 800)).toMatchObject({
    extension: 'png',
  });
});

test('rejects a GIF, which iOS neither converts nor downsizes', async () => {
  const gifBytes = Uint8Array.of(0x47, 0x49, 0x46);
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue(createResponse(gifBytes, 'image/gif'));

  await expect(photoPicker.pickPhoto('library', 800)).rejects.toThrow(
    'neither JPEG nor PNG',
  );
});

test('limits both sides of the photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await photoPicker.pickPhoto('library', 640);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 640, maxHeight: 640 }),
  );
});

test("deletes the picker's temporary file", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue(createResponse(jpegBytes));

  await photoPicker.pickPhoto('library', 800);

  expect(files.size).toBe(0);
});

test("deletes Android's copy of the original and no other cached file", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  addFile('/app data/Caches/rn_image_picker_lib_temp_1.jpg', jpegBytes);
  addFile('/app data/Caches/other.jpg', jpegBytes);
  jest.mocked(launchImageLibrary).mockResolvedValue(createResponse(jpegBytes));

  await photoPicker.pickPhoto('library', 800);

  expect([...files.keys()]).toEqual(['/app data/Caches/other.jpg']);
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'reports the iOS camera permission %s as %s',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await photoPicker.pickPhoto('camera', 800)).toEqual({ status });
  },
);

test('opens the Android camera without a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue(createResponse(jpegBytes));

  expect(await photoPicker.pickPhoto('camera', 800)).toMatchObject({
    status: 'picked',
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'denied'],
] as const)('reports the response %j as %s', async (response, status) => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera', 800)).toEqual({ status });
});

test("rejects with the picker's message for any other error", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhoto('library', 800)).rejects.toThrow(
    'Unsupported file type',
  );
});
