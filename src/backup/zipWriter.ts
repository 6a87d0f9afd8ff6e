import type { ProgressReporter } from '@/progress';

import { concatenateChunks } from './concatenateChunks';

/** `STORE` is several times faster, for a file that stays on the device. */
export type ZipCompression = 'DEFLATE' | 'STORE';

export async function writeZip(
  entries: ReadonlyMap<string, Uint8Array>,
  date: Date,
  reportProgress: ProgressReporter,
  compression: ZipCompression = 'DEFLATE',
): Promise<Uint8Array> {
  // Loaded on first use, so that app start does not evaluate the library.
  const { default: JSZip } = await import('jszip');
  const zip = new JSZip();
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
  await new Promise<void>((resolve, reject) => {
    let isPaused = false;
    function resumeStream(): void {
      isPaused = false;
      stream.resume();
    }
    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        // A paused stream still emits the rest of the block that it is processing.
        if (!isPaused) {
          isPaused = true;
          stream.pause();
          reportProgress(percent / 100).then(resumeStream, reject);
        }
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  return concatenateChunks(chunks);
}
