import type { ProgressReporter } from '@/progress';

import { concatenateChunks, consumeStream, loadZipLibrary } from './zipLibrary';

export async function writeZip(
  entries: ReadonlyMap<string, Uint8Array>,
  date: Date,
  reportProgress: ProgressReporter,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
): Promise<Uint8Array> {
  const Zip = await loadZipLibrary();
  const zip = new Zip();
  for (const [name, bytes] of entries) {
    zip.file(name, bytes, { date, createFolders: false });
  }
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression,
    // Compression runs in interpreted JavaScript, so speed matters more than size.
    compressionOptions: { level: 1 },
    // Otherwise no chunk is emitted, and nothing can pause, until an entry is complete.
    streamFiles: true,
  });
  const chunks: Uint8Array[] = [];
  await consumeStream(stream, reportProgress, chunk => chunks.push(chunk));
  return concatenateChunks(chunks);
}
