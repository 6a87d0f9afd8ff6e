import { openZip, readEntry } from '@/zip/readZip';
import { writeZip } from '@/zip/writeZip';

/** Field offsets in a local header. In a central header each is 2 bytes later. */
const CRC_OFFSET = 14;
const EXPANDED_SIZE_OFFSET = 22;

/** Spans many chunks, also when compressed. */
const CONTENT = Uint8Array.from(
  Buffer.from(Array.from({ length: 100_000 }, (_, index) => index).join()),
);

/** From `zip -X -fz`: `a.txt` holds "hello", and its size is in a ZIP64 field. */
const ZIP64_ARCHIVE = Buffer.from(
  'UEsDBC0AAAAAAE+8Kl6GphA2//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGhlbGxvUEsBAh4DLQAAAAAAT7wqXoamEDYFAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAAUAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPAAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=',
  'base64',
);

async function ignoreProgress() {}

function writeContent({
  isCompressed = true,
  reportProgress = ignoreProgress,
} = {}) {
  const entries = new Map([['numbers', CONTENT]]);
  return writeZip(entries, { date: new Date(), isCompressed }, reportProgress);
}

async function readFirstEntry(archive, reportProgress = ignoreProgress) {
  const [entry] = (await openZip(archive, 1)).values();
  return Buffer.from(await readEntry(entry, reportProgress));
}

/** Overwrites a 32-bit field in both headers of the only entry. */
function patchHeaders(archive, localOffset, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, localOffset);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + localOffset + 2);
  return new Uint8Array(bytes);
}

describe.each([
  ['a stored', false],
  ['a compressed', true],
])('%s entry', (_, isCompressed) => {
  test('reads back', async () => {
    const archive = await writeContent({ isCompressed });

    expect((await readFirstEntry(archive)).equals(CONTENT)).toBe(true);
  });

  test('is refused if its CRC-32 differs', async () => {
    const archive = patchHeaders(
      await writeContent({ isCompressed }),
      CRC_OFFSET,
      1,
    );

    await expect(readFirstEntry(archive)).rejects.toThrow('corrupted');
  });

  test('is refused if it is shorter than declared', async () => {
    const archive = patchHeaders(
      await writeContent({ isCompressed }),
      EXPANDED_SIZE_OFFSET,
      CONTENT.length + 1,
    );

    await expect(readFirstEntry(archive)).rejects.toThrow('corrupted');
  });

  test('is not read to its end once it exceeds its declared size', async () => {
    const archive = patchHeaders(
      await writeContent({ isCompressed }),
      EXPANDED_SIZE_OFFSET,
      1,
    );
    const fractions = [];

    const reading = readFirstEntry(archive, async fraction =>
      fractions.push(fraction),
    );

    await expect(reading).rejects.toThrow('corrupted');
    expect(Math.max(...fractions)).toBeLessThan(0.5);
  });
});

test('a ZIP64 entry is read', async () => {
  const bytes = await readFirstEntry(new Uint8Array(ZIP64_ARCHIVE));

  expect(bytes.toString()).toBe('hello');
});

test.each([
  ['writing', reportProgress => writeContent({ reportProgress })],
  [
    'reading',
    async reportProgress =>
      readFirstEntry(await writeContent(), reportProgress),
  ],
])('%s waits for each progress report', async (_, runTask) => {
  const events = [];

  await runTask(async () => {
    events.push('start');
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('end');
  });

  expect(events.join(' ')).toMatch(/^(start end ?){10,}$/);
});
