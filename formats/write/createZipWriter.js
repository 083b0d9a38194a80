import { crc32 } from '@exodus/bytes/crc.js';
import { Deflate, Zip } from 'fflate';

import { writeTexts } from './writeTexts';

// Without a JIT, higher levels cost far more time than they save space.
const DEFLATE_OPTIONS = { level: 1 };
// Until its first flush, fflate collects 96 KB and then compresses them in one long block.
const FIRST_FLUSH_BYTE_COUNT = 1_024;
const COMPRESSION_METHODS = { stored: 0, deflated: 8 };

// Without a JIT this `crc32` is three times as fast as fflate's, but it cannot resume. XORing the
// previous checksum into the first four bytes resumes it; what shorter input leaves over is XORed last.
function updateCrc32(checksum, bytes) {
  const seededBytes = new Uint8Array(bytes);
  const seededByteCount = Math.min(4, bytes.length);
  for (let index = 0; index < seededByteCount; index += 1) seededBytes[index] ^= checksum >>> (8 * index);
  const remainder = seededByteCount < 4 ? checksum >>> (8 * seededByteCount) : 0;
  return (crc32(seededBytes) ^ remainder) >>> 0;
}

/** Streams a ZIP archive to `writeBytes`. Await each entry before adding the next. */
export function createZipWriter(writeBytes, signal) {
  let failure = null;
  // fflate catches an error thrown here and reports it again, so it is kept and thrown by the caller.
  const zip = new Zip((error, bytes) => {
    failure ??= error;
    if (failure) return;
    try {
      writeBytes(bytes);
    } catch (writeError) {
      failure = writeError;
    }
  });

  function throwIfFailed() {
    if (failure) throw failure;
  }

  /** Adds the bytes that `writeContent(writeEntryBytes)` produces. */
  async function addEntry(path, writeContent, { isCompressed = true } = {}) {
    const compression = isCompressed ? COMPRESSION_METHODS.deflated : COMPRESSION_METHODS.stored;
    const entry = { filename: path, compression, size: 0, crc: 0 };
    zip.add(entry);
    const emitBytes = (bytes, isFinal) => entry.ondata(null, bytes, isFinal);
    const stream = isCompressed ? new Deflate(DEFLATE_OPTIONS, emitBytes) : { push: emitBytes };
    await writeContent((bytes) => {
      const previousSize = entry.size;
      entry.size += bytes.length;
      entry.crc = updateCrc32(entry.crc, bytes);
      stream.push(bytes, false);
      const isFirstFlushDue = previousSize < FIRST_FLUSH_BYTE_COUNT && entry.size >= FIRST_FLUSH_BYTE_COUNT;
      if (isCompressed && isFirstFlushDue) stream.flush();
      throwIfFailed();
    });
    stream.push(new Uint8Array(0), true);
    throwIfFailed();
  }

  return {
    addEntry,
    addTextEntry: (path, texts) =>
      addEntry(path, (writeEntryBytes) => writeTexts(writeEntryBytes, texts, signal)),
    finish() {
      zip.end();
      throwIfFailed();
    },
  };
}
