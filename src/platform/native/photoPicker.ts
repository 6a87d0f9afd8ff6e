import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickResult } from '../pickerServices';
import { convertUriToPath, deleteIfPresent } from './fileSystem';

/** Below 1, the picker re-encodes every photo: HEIC becomes JPEG and the GPS tags are dropped. */
const JPEG_QUALITY = 0.8;
const JPEG_FIRST_BYTE = 0xff;
const PNG_FIRST_BYTE = 0x89;
const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Reads the format from the bytes, because Android reports the type of the original. */
function decodePhoto({ base64 = '', type }: Asset): PhotoPickResult {
  const bytes = fromBase64(base64);
  switch (bytes[0]) {
    case JPEG_FIRST_BYTE:
      return { status: 'picked', bytes, extension: 'jpg' };
    case PNG_FIRST_BYTE:
      return { status: 'picked', bytes, extension: 'png' };
    default:
      throw new Error(
        `The picked photo (${type}, ${bytes.length} bytes) is neither JPEG nor PNG.`,
      );
  }
}

/**
 * On Android the picker also leaves a full-size copy of the original, with its
 * GPS tags, in the cache directory, and does not report its path.
 */
async function deleteTemporaryFiles(photoUri: string): Promise<void> {
  await deleteIfPresent(convertUriToPath(photoUri));
  if (Platform.OS === 'android') {
    for (const { name, path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
      if (name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX)) {
        await deleteIfPresent(path);
      }
    }
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source, maxSidePixels) {
    // Without this permission iOS shows a black viewfinder and reports no error.
    // The photo library, and Android's camera app, need no permission.
    if (source === 'camera' && Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission === RESULTS.UNAVAILABLE) {
        return { status: 'unavailable' };
      }
      if (permission !== RESULTS.GRANTED) {
        return { status: 'denied' };
      }
    }

    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality: JPEG_QUALITY,
      includeBase64: true,
    };
    const { didCancel, errorCode, errorMessage, assets } =
      source === 'camera'
        ? await launchCamera({ ...options, presentationStyle: 'fullScreen' })
        : await launchImageLibrary(options);

    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`The photo picker failed: ${errorMessage ?? errorCode}.`);
    }
    await deleteTemporaryFiles(asset.uri);
    return decodePhoto(asset);
  },
};
