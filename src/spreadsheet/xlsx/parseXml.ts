import { decodeXML } from 'entities';
import { Parser } from 'saxen';

import { decodeUtf8 } from '@/decodeUtf8';
import { type ProgressReporter, scaleProgress } from '@/progress';
import { readEntry, type ZipEntry } from '@/zip/readZip';

/** The values still contain their XML entities. */
export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
export interface XmlListeners {
  onOpenTag?(name: string, getAttributes: () => Attributes): void;
  /** `text` is the content of an element that has no children. */
  onCloseTag?(name: string, text: string): void;
}

export function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Inflates and parses `entry` a block at a time. Throws if the XML is malformed. */
export async function parseXml(
  entry: ZipEntry,
  { onOpenTag, onCloseTag }: XmlListeners,
  reportProgress: ProgressReporter,
): Promise<void> {
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (name, getAttributes) => {
    text = '';
    onOpenTag?.(removePrefix(name), getAttributes);
  });
  parser.on('text', value => {
    // saxen's own decoder truncates a character reference above U+FFFF.
    text += value.includes('&') ? decodeXML(value) : value;
  });
  parser.on('cdata', value => {
    text += value;
  });
  parser.on('closeTag', name => onCloseTag?.(removePrefix(name), text));

  await decodeUtf8(
    await readEntry(entry, scaleProgress(reportProgress, 0, 0.3)),
    xml => parser.write(xml),
    scaleProgress(reportProgress, 0.3, 1),
  );
  parser.end();
}
