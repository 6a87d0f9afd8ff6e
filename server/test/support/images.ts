/** A PNG of one pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A JPEG signature, padded to `byteCount`. */
export function createJpeg(byteCount = 100) {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], byteCount);
}
