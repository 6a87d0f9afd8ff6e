import type JSZip from 'jszip';

import type { ProgressReporter } from '@/progress';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
    /**
     * What the central directory declares; both fields are absent for an empty
     * entry. JSZip has no public accessor, and its own `checkCRC32` inflates every
     * entry with no size limit and no way to pause.
     */
    _data: { crc32?: number; uncompressedSize?: number };
  }
}

/** Loaded on first use, so that app start does not evaluate the library. */
export async function loadZipLibrary(): Promise<JSZip> {
  return (await import('jszip')).default;
}

/** Passes each chunk to `processChunk`, and stops the stream if that throws. */
export function consumeStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  reportProgress: ProgressReporter,
  processChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let state: 'running' | 'waiting' | 'failed' = 'running';
    function resumeStream(): void {
      if (state === 'waiting') {
        state = 'running';
        stream.resume();
      }
    }
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        // A paused stream still emits the rest of the block that it is processing.
        if (state === 'failed') {
          return;
        }
        try {
          processChunk(chunk);
        } catch (error) {
          state = 'failed';
          reject(error);
          return;
        }
        // One wait at a time: several would each resume a slice before the next frame.
        if (state === 'running') {
          state = 'waiting';
          reportProgress(percent / 100).then(resumeStream, reject);
        }
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
