// A source is an opened file: `{ sourceType, delimiter, sheets, readBatches(sheetIndex) }`.
//   sheets       `{ index, name, visibility, isEmpty, size }`. `size` weighs a sheet against the others.
//   readBatches  yields `{ rows, progress }`, from text also `encoding` and `hasInvalidBytes`
//   rows         the non-blank rows, as `{ index, cells, sumColumnIndexes }`
import { AppError } from '../../utils/AppError';
import { yieldToEventLoop } from '../../utils/cancellation';
import { MAX_FILE_BYTE_COUNT } from '../../utils/limits';
import { openCsv } from './openCsv';
import { openHtml } from './openHtml';
import { openStreamedXlsx } from './openStreamedXlsx';
import { openWithSheetJs } from './openWithSheetJs';
import { readTextSlices } from './textSlices';
import { openZipArchive } from './zipArchive';

const MIN_STREAMED_BYTE_COUNT = 1024 * 1024;
const SNIFFED_LENGTH = 4_096;
const MAX_CONTROL_CHARACTER_RATIO = 0.02;

const KINDS_BY_SIGNATURE = [
  ['PK\x03\x04', 'zip'],
  ['\xD0\xCF\x11\xE0', 'xls'],
  ['%PDF-', 'pdf'],
  ['\x89PNG', 'image'],
  ['\xFF\xD8\xFF', 'image'],
  ['\x1F\x8B', 'archive'],
];
const KINDS_BY_TEXT = [
  [/^\s*<[^]*<(\w+:)?Workbook\s[^>]*schemas-microsoft-com:office:spreadsheet/, 'xmlSpreadsheet'],
  [/^\s*<(!doctype html|html|head|body|table|meta|style)[\s>]|^\s*<[!?a-z][^]*<(html|table)[\s>]/i, 'html'],
  [/^\s*<\?xml\s/, 'xml'],
  [/^\s*(\{\s*"[^"\n]*"\s*:|\[\s*[{[]\s*["\d])/, 'json'],
  [/^\{\\rtf|^MIME-Version:/, 'document'],
];
const KINDS_BY_ZIP_PATH = [
  [/^xl\/workbook[^/]*\.xml$/, 'xlsx'],
  [/^xl\/workbook\.bin$|^content\.xml$|^index\/document\.iwa$/, 'otherSpreadsheet'],
  [/^(word|ppt)\//, 'document'],
];

const createKindError = (kind) =>
  new AppError('UNSUPPORTED_FILE', `file kind ${kind} holds no table`, { kind });

function detectTextKind(text) {
  const head = text.slice(0, SNIFFED_LENGTH);
  const controlCharacterCount = head.replace(/[^\x01-\x08\x0e-\x19\x1c-\x1f]/g, '').length;
  if (controlCharacterCount > 1 + head.length * MAX_CONTROL_CHARACTER_RATIO) return 'binary';
  return KINDS_BY_TEXT.find(([pattern]) => pattern.test(head))?.[1] ?? 'csv';
}

async function openZip(reader, signal) {
  const archive = openZipArchive(reader);
  const kind = KINDS_BY_ZIP_PATH.find(([pattern]) => archive.paths.some((path) => pattern.test(path)))?.[1];
  if (kind !== 'xlsx') throw createKindError(kind ?? 'archive');
  if (archive.size >= MIN_STREAMED_BYTE_COUNT) return openStreamedXlsx(archive, signal);
  // SheetJS trusts the declared sizes, so each entry is first inflated within its own.
  for (const path of archive.paths) Array.from(archive.readEntry(path));
  await yieldToEventLoop(signal);
  return openWithSheetJs(reader, 'xlsx');
}

/** Opens the file in `reader` by its content. `options` is `{ encoding, delimiter, sliceByteCount }`. */
export async function openSource(reader, options = {}, signal = undefined) {
  if (reader.size === 0) throw new AppError('EMPTY_FILE', 'file size is 0');
  if (reader.size > MAX_FILE_BYTE_COUNT) {
    const message = `size ${reader.size} exceeds MAX_FILE_BYTE_COUNT ${MAX_FILE_BYTE_COUNT}`;
    throw new AppError('FILE_TOO_LARGE', message, { byteCount: reader.size });
  }
  // Lets the progress indicator appear before a synchronous read by SheetJS.
  await yieldToEventLoop(signal);

  const signature = String.fromCharCode(...reader.readBytes(0, 8));
  const binaryKind = KINDS_BY_SIGNATURE.find(([prefix]) => signature.startsWith(prefix))?.[1];
  if (binaryKind === 'zip') return openZip(reader, signal);
  if (binaryKind === 'xls') return openWithSheetJs(reader, 'xls', { isCompoundFile: true });
  if (binaryKind) throw createKindError(binaryKind);

  const [{ text, encoding }] = readTextSlices(reader, { encoding: options.encoding });
  await yieldToEventLoop(signal);
  const textKind = detectTextKind(text);
  if (textKind === 'csv') return openCsv(reader, text, { ...options, encoding });
  if (textKind === 'html') return openHtml(reader, { ...options, encoding }, signal);
  if (textKind === 'xmlSpreadsheet') return openWithSheetJs(reader, 'xls');
  throw createKindError(textKind);
}
