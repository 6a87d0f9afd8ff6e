export function sumLengths(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumLengths(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function hasSignature(
  bytes: Uint8Array,
  signature: readonly number[],
): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
