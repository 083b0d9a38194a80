import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { yieldIfDue } from '../../utils/yieldIfDue';

// Small enough to deflate, without a JIT, well within the time that the interface can wait.
const CHUNK_LENGTH = 24 * 1024;

/** Passes `bytes` to `writeBytes` in chunks, yielding between them. */
export async function writeInChunks(writeBytes, bytes, signal) {
  const chunkLength = Math.ceil(bytes.length / Math.max(1, Math.round(bytes.length / CHUNK_LENGTH)));
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    writeBytes(bytes.subarray(offset, offset + chunkLength));
    await yieldIfDue(signal);
  }
}

/** Writes each string of the iterable `texts` as UTF-8. A generator is consumed one chunk at a time. */
export async function writeTexts(writeBytes, texts, signal) {
  let chunk = '';
  for (const text of texts) {
    chunk += text;
    if (chunk.length >= CHUNK_LENGTH) {
      await writeInChunks(writeBytes, utf8fromStringLoose(chunk), signal);
      chunk = '';
    }
  }
  await writeInChunks(writeBytes, utf8fromStringLoose(chunk), signal);
}
