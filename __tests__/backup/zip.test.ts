import { openZip, readEntry } from '@/backup/zipReader';
import { writeZip } from '@/backup/zipWriter';

/** Compresses to several input blocks, each of which inflates to several chunks. */
const CONTENT = Uint8Array.from(
  Buffer.from(Array.from({ length: 50_000 }, (_, index) => index).join()),
);

/** From `zip -X -fz`: `a.txt` holds "hello", and its size is in a ZIP64 field. */
const ZIP64_ARCHIVE = Buffer.from(
  'UEsDBC0AAAAAAE+8Kl6GphA2//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGhlbGxvUEsBAh4DLQAAAAAAT7wqXoamEDYFAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAAUAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPAAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=',
  'base64',
);

async function ignoreProgress() {}

function writeContent(reportProgress, compression = undefined) {
  const entries = new Map([['numbers', CONTENT]]);
  return writeZip(entries, new Date(), reportProgress, compression);
}

test.each(['DEFLATE', 'STORE'])('a %s entry reads back', async compression => {
  const entries = openZip(await writeContent(ignoreProgress, compression));

  const bytes = await readEntry(entries.get('numbers'), ignoreProgress);

  expect(Buffer.compare(bytes, CONTENT)).toBe(0);
});

test('a ZIP64 entry is read', async () => {
  const entry = openZip(ZIP64_ARCHIVE).get('a.txt');

  const bytes = await readEntry(entry, ignoreProgress);

  expect(Buffer.from(bytes).toString()).toBe('hello');
});

test('inflation stops within the block that exceeds the declared size', async () => {
  const entry = openZip(await writeContent(ignoreProgress)).get('numbers');
  const reportProgress = jest.fn();

  const reading = readEntry({ ...entry, byteCount: 1 }, reportProgress);

  await expect(reading).rejects.toThrow('corrupted');
  expect(reportProgress.mock.calls.length).toBeLessThan(4);
});

test('an entry that is shorter than declared is refused', async () => {
  const entry = openZip(await writeContent(ignoreProgress)).get('numbers');
  const byteCount = CONTENT.length + 1;

  const reading = readEntry({ ...entry, byteCount }, ignoreProgress);

  await expect(reading).rejects.toThrow('corrupted');
});

test('the writer waits for one progress report at a time', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  async function reportProgress() {
    maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
    await new Promise(resolve => setTimeout(resolve, 1));
    pendingCount--;
  }

  await writeContent(reportProgress);

  expect(maxPendingCount).toBe(1);
});
