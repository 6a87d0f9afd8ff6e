import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';

import { DiskFullError } from '../storageServices';

/** File systems refuse writes shortly before their free space reaches zero. */
const RESERVED_BYTE_COUNT = 16 * 1024 * 1024;

/** react-native-fs takes `content://` URIs as they are, but does not percent-decode `file://` URIs. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(path, 'base64'));
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Android names ENOSPC in the message; iOS reports every failed write as ENOENT. */
async function isDiskFull(error: unknown, byteCount: number): Promise<boolean> {
  if (String(error).includes('ENOSPC')) {
    return true;
  }
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace < byteCount + RESERVED_BYTE_COUNT;
}

/** Creates the parent directory. A failed write leaves no partial file. */
export async function writeBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await RNFS.mkdir(getParentDirectory(path));
    await RNFS.writeFile(path, toBase64(bytes), 'base64');
  } catch (error) {
    await deleteIfPresent(path);
    if (await isDiskFull(error, bytes.length)) {
      throw new DiskFullError(
        `No free space to write ${bytes.length} bytes to ${path}.`,
      );
    }
    throw error;
  }
}
