import { utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { BACKUP_TABLES, findBackupTable } from '../../database/backupTables';
import { AppError } from '../../utils/AppError';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, BATCHES_CLOSING, BATCHES_OPENING } from './backupFormat';
import { isObject, isValidValue } from './fieldTypes';

const LINE_FEED = 0x0a;
const MAX_HEADER_BYTE_COUNT = 4 * 1024;
const MAX_CLOSING_BYTE_COUNT = 64;
const SLICE_BYTE_COUNT = 48 * 1024;
const MAX_LINE_BYTE_COUNT = 64 * 1024 * 1024;
// `\s` also matches a byte order mark.
const SIGNATURE_PATTERN = new RegExp(
  `^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT_NAME}"\\s*,\\s*"version"\\s*:\\s*(\\d+)`,
);

const createTruncationError = () => new AppError('BACKUP_TRUNCATED', 'the file ends before its closing line');

const createDamageError = (lineNumber, cause) =>
  new AppError('BACKUP_DAMAGED', `line ${lineNumber} is malformed`, { lineNumber }, { cause });

function parseJson(text, lineNumber) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createDamageError(lineNumber, error);
  }
}

/** Returns the bytes from `offset` up to and including the next line feed, or to the end of the file. */
function readLineBytes(reader, offset, lineNumber) {
  for (let length = SLICE_BYTE_COUNT; length <= MAX_LINE_BYTE_COUNT; length *= 2) {
    const bytes = reader.readBytes(offset, length);
    const lineFeedIndex = bytes.indexOf(LINE_FEED);
    if (lineFeedIndex >= 0) return bytes.subarray(0, lineFeedIndex + 1);
    if (bytes.length < length) return bytes;
  }
  throw createDamageError(lineNumber);
}

function isAtClosingLine(reader, offset) {
  if (reader.size - offset > MAX_CLOSING_BYTE_COUNT) return false;
  return utf8toStringLoose(reader.readBytes(offset, MAX_CLOSING_BYTE_COUNT)).trim() === BATCHES_CLOSING;
}

function decodeLine(bytes, lineNumber) {
  try {
    return utf8toString(bytes).trim();
  } catch (error) {
    throw createDamageError(lineNumber, error);
  }
}

function parseBatch(line, lineNumber) {
  const batch = parseJson(line.endsWith(',') ? line.slice(0, -1) : line, lineNumber);
  const table = findBackupTable(batch?.table);
  const { parent = {}, records } = batch ?? {};
  if (!table || !isObject(parent) || !isValidValue('objectArray', records))
    throw createDamageError(lineNumber);
  return { table, parent, records, lineNumber };
}

/** Returns `{ savedAt, datasetId, recordCounts }` from the first line of a database file. */
export function readBackupHeader(reader) {
  const text = utf8toStringLoose(reader.readBytes(0, MAX_HEADER_BYTE_COUNT));
  const signature = SIGNATURE_PATTERN.exec(text);
  if (!signature) {
    if (reader.size === 0) throw new AppError('BACKUP_EMPTY', 'the file has 0 bytes');
    throw new AppError('BACKUP_UNRECOGNIZED', `the file does not start with format ${BACKUP_FORMAT_NAME}`);
  }
  if (Number(signature[1]) > BACKUP_FORMAT_VERSION) {
    throw new AppError('BACKUP_TOO_NEW', `version ${signature[1]} exceeds ${BACKUP_FORMAT_VERSION}`);
  }

  const line = text.split('\n')[0].trim();
  if (!line.endsWith(BATCHES_OPENING)) {
    if (/"batches"\s*:\s*\[/.test(text))
      throw new AppError('BACKUP_REFORMATTED', 'the header is not one line');
    throw reader.size < MAX_HEADER_BYTE_COUNT ? createTruncationError() : createDamageError(1);
  }
  const { savedAt, datasetId, recordCounts } = parseJson(line + BATCHES_CLOSING, 1);
  const hasCounts = BACKUP_TABLES.every(({ name }) => isValidValue('integer', recordCounts?.[name]));
  if (!isValidValue('timestamp', savedAt) || !isValidValue('text?', datasetId) || !hasCounts) {
    throw createDamageError(1);
  }
  return { savedAt, datasetId, recordCounts };
}

/** Awaits `handleBatch({ table, parent, records, lineNumber })` for each batch of a database file. */
export async function forEachFileBatch(reader, handleBatch, { signal, onProgress } = {}) {
  let offset = readLineBytes(reader, 0, 1).length;
  for (let lineNumber = 2; ; lineNumber += 1) {
    if (isAtClosingLine(reader, offset)) return;
    const bytes = readLineBytes(reader, offset, lineNumber);
    offset += bytes.length;
    if (offset >= reader.size) throw createTruncationError();
    await handleBatch(parseBatch(decodeLine(bytes, lineNumber), lineNumber));
    onProgress?.(offset / reader.size);
    await yieldIfDue(signal);
  }
}
