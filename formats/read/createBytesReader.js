/** Returns a reader, as `openSource` takes it, over `bytes` in memory. */
export function createBytesReader(bytes) {
  return { size: bytes.length, readBytes: (offset, length) => bytes.subarray(offset, offset + length) };
}
