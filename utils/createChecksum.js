import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

// The reflected polynomial of CRC-64/XZ. A 64-bit value is held as two 32-bit halves.
const POLYNOMIAL_HIGH = 0xc96c5795;
const POLYNOMIAL_LOW = 0xd7870f42;

function createLookupTables() {
  const highTable = new Int32Array(256);
  const lowTable = new Int32Array(256);
  for (let byte = 0; byte < 256; byte += 1) {
    let high = 0;
    let low = byte;
    for (let bit = 0; bit < 8; bit += 1) {
      const isOdd = low & 1;
      low = ((low >>> 1) | (high << 31)) ^ (isOdd ? POLYNOMIAL_LOW : 0);
      high = (high >>> 1) ^ (isOdd ? POLYNOMIAL_HIGH : 0);
    }
    highTable[byte] = high;
    lowTable[byte] = low;
  }
  return { highTable, lowTable };
}

const LOOKUP_TABLES = createLookupTables();

const toHex = (half) => (half >>> 0).toString(16).padStart(8, '0');

/** Returns `{ appendText, getHex }`, the CRC-64/XZ of UTF-8 text that arrives in parts. */
export function createChecksum() {
  const state = { high: -1, low: -1 };

  function appendText(text) {
    const bytes = utf8fromStringLoose(text);
    const { highTable, lowTable } = LOOKUP_TABLES;
    let { high, low } = state;
    for (let index = 0, { length } = bytes; index < length; index += 1) {
      const tableIndex = (low ^ bytes[index]) & 0xff;
      low = ((low >>> 8) | (high << 24)) ^ lowTable[tableIndex];
      high = (high >>> 8) ^ highTable[tableIndex];
    }
    Object.assign(state, { high, low });
  }

  return { appendText, getHex: () => toHex(~state.high) + toHex(~state.low) };
}
