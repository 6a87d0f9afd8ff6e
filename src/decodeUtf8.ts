import { TextDecoder as Utf8Decoder } from '@exodus/bytes/encoding-lite.js';

import type { ProgressReporter } from './progress';

const BLOCK_BYTES = 64 * 1024;

/** Passes the text of `bytes` to `onText` in blocks. Drops a BOM, and throws on invalid UTF-8. */
export async function decodeUtf8(
  bytes: Uint8Array,
  onText: (text: string) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  const decoder = new Utf8Decoder('utf-8', { fatal: true });
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    const end = start + BLOCK_BYTES;
    const stream = end < bytes.length;
    onText(decoder.decode(bytes.subarray(start, end), { stream }));
    await reportProgress(start / bytes.length);
  }
}
