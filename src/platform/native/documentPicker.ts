import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { DocumentPicker, PickedDocument } from '../pickerServices';
import { convertUriToPath, deleteIfPresent, readBytes } from './fileSystem';
import { getErrorCode } from './getErrorCode';

type DocumentKind = Parameters<DocumentPicker['pickDocument']>[0];

const IOS_TYPES: Record<DocumentKind, string[]> = {
  archive: [types.zip],
  spreadsheet: ['public.text', types.xlsx, types.xls],
};

/** Messengers and mail apps often save a file as application/octet-stream. */
const ANDROID_TYPES: Record<DocumentKind, string[]> = {
  archive: [
    types.zip,
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
  spreadsheet: [
    'text/*',
    'application/csv',
    types.xlsx,
    types.xls,
    'application/octet-stream',
  ],
};

/** The first read deletes the copy; later reads return the same bytes. */
function createCopyReader(path: string): () => Promise<Uint8Array> {
  let bytes: Promise<Uint8Array> | undefined;
  return () => (bytes ??= readBytes(path).finally(() => deleteIfPresent(path)));
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function createPickedDocument(
  response: DocumentPickerResponse,
): Promise<PickedDocument> {
  const name = response.name ?? '';
  // A cloud provider reports no size, or zero, for a file that it has not downloaded.
  if (!response.size) {
    const copyPath = await copyToCache(response.uri);
    const { size } = await RNFS.stat(copyPath);
    return { name, byteCount: size, readBytes: createCopyReader(copyPath) };
  }
  const path = convertUriToPath(response.uri);
  return {
    name,
    byteCount: response.size,
    // iOS returns a temporary copy; Android returns the user's own file.
    readBytes:
      Platform.OS === 'ios' ? createCopyReader(path) : () => readBytes(path),
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [response] = await pick({
        mode: 'import',
        type: (Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES)[kind],
      });
      return await createPickedDocument(response);
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
