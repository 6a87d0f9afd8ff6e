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
type DocumentContent = Omit<PickedDocument, 'name'>;

/** The library reports an empty file as a failed copy, with no error code. */
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied';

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

/** Measures a document by copying it to the cache directory. */
async function copyDocument(uri: string): Promise<DocumentContent> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    const path = convertUriToPath(copy.localUri);
    const { size } = await RNFS.stat(path);
    return { byteCount: size, readBytes: createCopyReader(path) };
  }
  if (copy.copyError.startsWith(ANDROID_EMPTY_FILE_ERROR)) {
    return { byteCount: 0, readBytes: async () => new Uint8Array() };
  }
  throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
}

async function getDocumentContent({
  uri,
  size,
}: DocumentPickerResponse): Promise<DocumentContent> {
  // A cloud provider reports no size, or zero, for a file that it has not downloaded.
  if (!size) {
    return copyDocument(uri);
  }
  const path = convertUriToPath(uri);
  return {
    byteCount: size,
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
      const content = await getDocumentContent(response);
      return { name: response.name ?? '', ...content };
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
