import { TextDecoder as Utf8Decoder } from '@exodus/bytes/encoding-lite.js';

import type { ProgressReporter } from '@/progress';

const BLOCK_BYTES = 64 * 1024;

/** Drops a BOM, and throws on invalid UTF-8. */
export async function decodeUtf8(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<string> {
  const decoder = new Utf8Decoder('utf-8', { fatal: true });
  const blocks = [];
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    const end = start + BLOCK_BYTES;
    const stream = end < bytes.length;
    blocks.push(decoder.decode(bytes.subarray(start, end), { stream }));
    await reportProgress(start / bytes.length);
  }
  return blocks.join('');
}
