import JSZip from 'jszip';

import { consumeStream } from '@/backup/zipLibrary';

import { zipEntries } from './backupSupport';

/** Compresses to several input blocks, each of which inflates to many chunks. */
const CONTENT = Array.from({ length: 100_000 }, (_, index) => index).join();
let archive;

beforeAll(async () => {
  archive = await zipEntries({ numbers: CONTENT });
});

async function openStream() {
  const zip = await JSZip.loadAsync(archive);
  return zip.file('numbers').internalStream('uint8array');
}

function waitForTimer() {
  return new Promise(resolve => setTimeout(resolve, 1));
}

test('a stream waits for one progress report at a time', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  async function reportProgress() {
    maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
    await waitForTimer();
    pendingCount--;
  }

  await consumeStream(await openStream(), reportProgress, () => {});

  expect(maxPendingCount).toBe(1);
});

test('a stream stops inflating when a chunk is refused', async () => {
  const stream = await openStream();
  let inflatedByteCount = 0;
  stream.on('data', chunk => (inflatedByteCount += chunk.length));

  const consumption = consumeStream(stream, waitForTimer, () => {
    throw new RangeError('Refused.');
  });

  await expect(consumption).rejects.toThrow('Refused.');
  for (let turnCount = 0; turnCount < 30; turnCount++) {
    await waitForTimer();
  }
  expect(inflatedByteCount).toBeLessThan(CONTENT.length / 4);
});
