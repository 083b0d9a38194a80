import { AppError } from '../../utils/AppError';
import { MAX_UNZIPPED_BYTE_COUNT } from '../../utils/limits';

// fflate reads an archive only from its start, so the central directory is read here (APPNOTE 4.3).
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;
const STORED_METHOD = 0;
const ENCRYPTED_FLAG = 1;
// Deflate expands at most 1,032 times, so one input slice gives at most 4 MB.
const INPUT_SLICE_BYTE_COUNT = 4 * 1024;
const OUTPUT_SLICE_BYTE_COUNT = 16 * 1024;

export const createDamageError = (message, cause) => new AppError('DAMAGED_FILE', message, {}, { cause });

function readView(reader, offset, length) {
  const bytes = reader.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const getUint64 = (view, offset) => view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

function readDirectory(reader) {
  const tailOffset = Math.max(0, reader.size - END_RECORD_BYTE_COUNT - MAX_COMMENT_BYTE_COUNT);
  const tail = readView(reader, tailOffset, reader.size - tailOffset);
  let offset = tail.byteLength - END_RECORD_BYTE_COUNT;
  while (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (tail.getUint32(offset + 16, true) !== ZIP64_MARKER) {
    return readView(reader, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
  }
  const record = readView(reader, getUint64(tail, offset - ZIP64_LOCATOR_BYTE_COUNT + 8), 56);
  return readView(reader, getUint64(record, 48), getUint64(record, 40));
}

function readEntry(directory, offset) {
  const nameOffset = offset + DIRECTORY_HEADER_BYTE_COUNT;
  const nameLength = directory.getUint16(offset + 28, true);
  const extraEndOffset = nameOffset + nameLength + directory.getUint16(offset + 30, true);
  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameLength);
  const entry = {
    path: require('fflate').strFromU8(nameBytes, true).replace(/\\/g, '/').toLowerCase(),
    isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    method: directory.getUint16(offset + 10, true),
    size: directory.getUint32(offset + 24, true),
    compressedSize: directory.getUint32(offset + 20, true),
    headerOffset: directory.getUint32(offset + 42, true),
    nextOffset: extraEndOffset + directory.getUint16(offset + 32, true),
  };
  let fieldOffset = nameOffset + nameLength;
  const zip64Keys = ['size', 'compressedSize', 'headerOffset'].filter((key) => entry[key] === ZIP64_MARKER);
  while (zip64Keys.length > 0 && directory.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) {
    fieldOffset += 4 + directory.getUint16(fieldOffset + 2, true);
  }
  zip64Keys.forEach((key, index) => (entry[key] = getUint64(directory, fieldOffset + 4 + index * 8)));
  return entry;
}

function listEntries(reader) {
  try {
    const directory = readDirectory(reader);
    const entries = [];
    for (let offset = 0; offset < directory.byteLength; offset = entries[entries.length - 1].nextOffset) {
      if (directory.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE)
        throw new RangeError('bad signature');
      entries.push(readEntry(directory, offset));
    }
    return entries;
  } catch (error) {
    // An offset that points outside the file ends in a RangeError of `DataView`.
    throw createDamageError(`ZIP directory is unreadable: ${error.message}`, error);
  }
}

function* inflateEntry(reader, entry) {
  const { path, size, compressedSize, headerOffset } = entry;
  const header = readView(reader, headerOffset, LOCAL_HEADER_BYTE_COUNT);
  if (header.byteLength < LOCAL_HEADER_BYTE_COUNT) throw createDamageError(`${path} starts past the file`);
  const dataOffset =
    headerOffset + LOCAL_HEADER_BYTE_COUNT + header.getUint16(26, true) + header.getUint16(28, true);
  if (dataOffset + compressedSize > reader.size) throw createDamageError(`${path} ends past the file`);
  const outputs = [];
  const inflater = new (require('fflate').Inflate)((output) => outputs.push(output));
  let byteCount = 0;
  for (let offset = 0; offset < compressedSize; offset += INPUT_SLICE_BYTE_COUNT) {
    const input = reader.readBytes(
      dataOffset + offset,
      Math.min(INPUT_SLICE_BYTE_COUNT, compressedSize - offset),
    );
    try {
      if (entry.method === STORED_METHOD) outputs.push(input);
      else inflater.push(input, offset + input.length === compressedSize);
    } catch (error) {
      throw createDamageError(`${path} does not inflate: ${error.message}`, error);
    }
    for (const output of outputs.splice(0)) {
      if (byteCount + output.length > size)
        throw createDamageError(`${path} exceeds its declared size ${size}`);
      for (let start = 0; start < output.length; start += OUTPUT_SLICE_BYTE_COUNT) {
        const bytes = output.subarray(start, start + OUTPUT_SLICE_BYTE_COUNT);
        byteCount += bytes.length;
        yield { bytes, progress: byteCount / size };
      }
    }
  }
  if (byteCount < size) throw createDamageError(`${path} has ${byteCount} of ${size} bytes`);
}

/**
 * Returns `{ paths, size, getEntrySize(path), readEntry(path) }` for the ZIP file in `reader`. Sizes
 * are unzipped, paths ignore case, and `readEntry` yields `{ bytes, progress }`.
 */
export function openZipArchive(reader) {
  const entries = listEntries(reader);
  const size = entries.reduce((sum, entry) => sum + entry.size, 0);
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw new AppError('PASSWORD_PROTECTED', 'a ZIP entry is encrypted');
  }
  if (size > MAX_UNZIPPED_BYTE_COUNT) {
    throw new AppError(
      'UNZIPPED_TOO_LARGE',
      `size ${size} exceeds MAX_UNZIPPED_BYTE_COUNT ${MAX_UNZIPPED_BYTE_COUNT}`,
    );
  }
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return {
    paths: [...entriesByPath.keys()],
    size,
    getEntrySize: (path) => entriesByPath.get(path.toLowerCase())?.size ?? 0,
    readEntry(path) {
      const entry = entriesByPath.get(path.toLowerCase());
      if (!entry) throw createDamageError(`ZIP has no entry ${path}`);
      return inflateEntry(reader, entry);
    },
  };
}
