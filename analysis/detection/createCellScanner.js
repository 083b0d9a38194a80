import { createStoredValueParser } from '../values';
import { pairWithInstant } from '../values/dates';
import { parsePlainNumber } from '../values/numbers';
import { addPlainNumber, addReading, isTextCertain } from './columnProfile';
import { readCell } from './readCell';

// Longer cells are prose, which rarely repeats and would fill the memory.
const MAX_CACHED_CELL_LENGTH = 50;

/** The column to scan under while its type is unknown. */
export const UNTYPED_COLUMN = { type: 'text', format: {} };

/**
 * Returns `scanCell(cell)`, which counts the text `cell` in `profile` and returns the value that
 * `column` stores for it, both from one parse. Dates and labels repeat, so the results of the first
 * `maxCacheSize` distinct cells are kept.
 */
export function createCellScanner(profile, column = UNTYPED_COLUMN, maxCacheSize = 0) {
  const { type } = column;
  const { decimalSeparator = '.', dateOrder = 'mdy', hasOffsets } = column.format;
  const parseValue = createStoredValueParser(column);
  const readOptions = { coordinateType: profile.coordinateType, expectsDate: type === 'date' };
  const cache = new Map();

  function selectValue(cell, { kind, parts, values }) {
    if (kind !== type || kind === 'text') return parseValue(cell);
    if (kind === 'number') return values[decimalSeparator];
    return hasOffsets ? pairWithInstant(values[dateOrder], parts) : values[dateOrder];
  }

  function scanFormattedCell(cell) {
    let result = cache.get(cell);
    if (result === undefined) {
      const reading = readCell(cell, readOptions);
      result = { reading, value: selectValue(cell, reading) };
      if (cache.size < maxCacheSize && cell.length <= MAX_CACHED_CELL_LENGTH) cache.set(cell, result);
    }
    addReading(profile, result.reading);
    return result.value;
  }

  function scanNumberCell(cell) {
    const number = parsePlainNumber(cell, decimalSeparator);
    if (number === null) return scanFormattedCell(cell);
    addPlainNumber(profile, cell, decimalSeparator);
    return number;
  }

  // A column of codes is text, but its cells are bare numbers.
  function scanTextCell(cell) {
    if (!isTextCertain(profile)) scanNumberCell(cell);
    return parseValue(cell);
  }

  if (type === 'text') return scanTextCell;
  return type === 'date' ? scanFormattedCell : scanNumberCell;
}
