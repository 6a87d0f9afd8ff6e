import { sumLengths } from '@/bytes';
import type { ProgressReporter } from '@/progress';

const STORE_LEVEL = 0;
const FASTEST_DEFLATE_LEVEL = 1;

export async function writeZip(
  entries: ReadonlyMap<string, Uint8Array>,
  { date, isCompressed }: { date: Date; isCompressed: boolean },
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const { zip } = await import('./zipLibrary');
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), {
    level: isCompressed ? FASTEST_DEFLATE_LEVEL : STORE_LEVEL,
    lastModDate: date,
    // A streaming reader cannot find the end of a stored entry whose size follows it.
    dataDescriptor: false,
  });
  const totalByteCount = sumLengths([...entries.values()]);
  let writtenByteCount = 0;
  for (const [name, bytes] of entries) {
    await writer.add(name, new zip.Uint8ArrayReader(bytes), {
      onprogress: byteCount =>
        reportProgress((writtenByteCount + byteCount) / totalByteCount),
    });
    writtenByteCount += bytes.length;
  }
  return writer.close();
}
