import { AppError } from '../../utils/AppError';
import { MAX_RECORD_LENGTH } from '../../utils/limits';
import { parseCsvText } from './csvText';
import { detectDelimiter } from './detectDelimiter';
import { readTextSlices } from './textSlices';
import { isFilledCell } from './workbookCells';

const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t|]*\n/i;

// "\r\r\n" comes from writing "\r\n" to a file in text mode on Windows.
const normalizeLineEnds = (text) => (text.includes('\r') ? text.replace(/\r\r?\n|\r/g, '\n') : text);

// Exports write a code as `="00420"` so that a spreadsheet keeps its zeros.
const unwrapText = (cell) => cell.replace(/^="([^"]*)"$/, '$1');

const countLineEnds = (text) => text.split('\n').length - 1;

function createQuoteError({ error, text }, firstLineNumber) {
  const lineNumber = firstLineNumber + countLineEnds(text.slice(0, error.index));
  const isClosedOnLine = /^(?:[^"\n]|"")*"(?!")/.test(text.slice(error.index));
  const code = isClosedOnLine ? 'MALFORMED_QUOTE' : 'UNCLOSED_QUOTE';
  return new AppError(code, `${error.code} in the field opened on line ${lineNumber}`, { lineNumber });
}

function createRecordError(text, delimiter, firstLineNumber) {
  const result = parseCsvText(text, delimiter, true);
  const hasOpenQuote = result.error?.code === 'MissingQuotes';
  const lineNumber =
    firstLineNumber + (hasOpenQuote ? countLineEnds(result.text.slice(0, result.error.index)) : 0);
  return new AppError(
    'RECORD_TOO_LARGE',
    `record on line ${lineNumber} exceeds ${MAX_RECORD_LENGTH} characters`,
    {
      lineNumber,
      hasOpenQuote,
    },
  );
}

function* readCsvBatches(reader, { delimiter, hasSeparatorLine, ...textOptions }) {
  // The lines of an incomplete record, and the incomplete line that follows them.
  let remainder = '';
  let partialLine = '';
  let lineNumber = 1;
  let rowIndex = hasSeparatorLine ? -1 : 0;

  for (const { text, ...slice } of readTextSlices(reader, textOptions)) {
    const isFinal = slice.progress === 1;
    const rawText = partialLine + text;
    // A "\r" at the end may be the start of a line end that continues in the next slice.
    const heldText = isFinal ? '' : /\r*$/.exec(rawText.slice(-2))[0];
    const newText = normalizeLineEnds(rawText.slice(0, rawText.length - heldText.length));
    const linesLength = isFinal ? newText.length : newText.lastIndexOf('\n') + 1;
    const result = parseCsvText(remainder + newText.slice(0, linesLength), delimiter, isFinal);
    if (result.error) throw createQuoteError(result, lineNumber);
    const isOversized = (cells) => cells.join(delimiter).length > MAX_RECORD_LENGTH;
    if (result.rows.length > 0 && isOversized(result.rows[0]))
      throw createRecordError('', delimiter, lineNumber);

    remainder = result.remainder;
    partialLine = newText.slice(linesLength) + heldText;
    lineNumber += countLineEnds(result.text) - countLineEnds(remainder);
    if (remainder.length + partialLine.length > MAX_RECORD_LENGTH) {
      throw createRecordError(remainder + partialLine, delimiter, lineNumber);
    }

    const rows = [];
    const hasWrappedText = result.text.includes('="');
    for (let position = 0; position < result.rows.length; position += 1, rowIndex += 1) {
      const cells = hasWrappedText ? result.rows[position].map(unwrapText) : result.rows[position];
      if (rowIndex >= 0 && cells.some(isFilledCell)) rows.push({ index: rowIndex, cells });
    }
    yield { ...slice, rows };
  }
}

/** Opens delimited text that starts with `headText`. `options` is `{ encoding, delimiter, sliceByteCount }`. */
export function openCsv(reader, headText, options) {
  const text = normalizeLineEnds(headText);
  const separatorLine = SEPARATOR_LINE_PATTERN.exec(text);
  const delimiter = options.delimiter ?? separatorLine?.[1] ?? detectDelimiter(text);
  return {
    sourceType: 'csv',
    delimiter,
    sheets: [{ index: 0, name: null, visibility: 'visible', isEmpty: false, size: reader.size }],
    readBatches: () =>
      readCsvBatches(reader, { ...options, delimiter, hasSeparatorLine: Boolean(separatorLine) }),
  };
}
