import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { writeTexts } from './writeTexts';

// Without a JIT, higher levels cost far more time than they save space.
const DEFLATE_OPTIONS = { level: 1 };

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
    const entry = isCompressed ? new ZipDeflate(path, DEFLATE_OPTIONS) : new ZipPassThrough(path);
    zip.add(entry);
    await writeContent((bytes) => {
      entry.push(bytes);
      throwIfFailed();
    });
    entry.push(new Uint8Array(0), true);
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
