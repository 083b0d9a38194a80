import { AppError } from '../../utils/AppError';
import { removeNulCharacters } from './workbookCells';

const SLICE_BYTE_COUNT = 32 * 1024;
const SAMPLE_BYTE_COUNT = 1_024;
const SAMPLE_LEAD_BYTE_COUNT = 128;
const MIN_UTF8_CONFIDENCE = 80;
// chardet gives this score to every encoding that merely does not contradict the bytes.
const NO_EVIDENCE_CONFIDENCE = 10;
const REPLACEMENT_CHARACTER = '\uFFFD';

// The libraries hold large tables, so they load on first use.
const loadEncodings = () => require('@exodus/bytes/encoding.js');

export function createTextDecoder(encoding) {
  const { TextDecoder, normalizeEncoding } = loadEncodings();
  if ([null, 'replacement'].includes(normalizeEncoding(encoding))) {
    throw new AppError('UNSUPPORTED_ENCODING', `no decoder for encoding ${encoding}`, { encoding });
  }
  return new TextDecoder(encoding);
}

function detectEncoding(reader, offset) {
  const sample = reader.readBytes(Math.max(0, offset - SAMPLE_LEAD_BYTE_COUNT), SAMPLE_BYTE_COUNT);
  const matches = require('chardet').analyse(sample);
  const match =
    matches.find(({ name, confidence }) => name === 'UTF-8' && confidence >= MIN_UTF8_CONFIDENCE) ??
    matches[0];
  return match?.confidence > NO_EVIDENCE_CONFIDENCE ? match.name : 'windows-1252';
}

/** Returns the index of the first byte that ASCII text would not hold, or -1. `text` is `bytes` as UTF-8. */
function findNonAsciiIndex(bytes, text, offset) {
  // UTF-16 has a zero in one of the first two bytes.
  if (offset === 0 && (bytes[0] === 0 || bytes[1] === 0)) return 0;
  const isAscii = text.length === bytes.length && !text.includes(REPLACEMENT_CHARACTER);
  return isAscii ? -1 : bytes.findIndex((byte) => byte > 0x7f);
}

/**
 * Yields `{ text, progress, encoding, hasInvalidBytes }` for each slice of `reader`. Without an
 * `encoding`, it stays undefined until the first non-ASCII byte, around which it is detected.
 */
export function* readTextSlices(reader, { encoding, sliceByteCount = SLICE_BYTE_COUNT } = {}) {
  const knownEncoding = encoding ?? loadEncodings().getBOMEncoding(reader.readBytes(0, 3));
  const asciiDecoder = createTextDecoder('utf-8');
  let decoder = knownEncoding ? createTextDecoder(knownEncoding) : null;
  for (let offset = 0; offset < reader.size; offset += sliceByteCount) {
    const bytes = reader.readBytes(offset, sliceByteCount);
    const progress = (offset + bytes.length) / reader.size;
    let text;
    if (!decoder) {
      text = asciiDecoder.decode(bytes);
      const index = findNonAsciiIndex(bytes, text, offset);
      if (index !== -1) decoder = createTextDecoder(detectEncoding(reader, offset + index));
    }
    if (decoder) text = decoder.decode(bytes, { stream: progress < 1 });
    yield {
      text: removeNulCharacters(text),
      progress,
      encoding: decoder?.encoding,
      hasInvalidBytes: text.includes(REPLACEMENT_CHARACTER),
    };
  }
}
