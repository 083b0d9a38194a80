import { AppError } from '../utils/AppError';
import { DAY_MS } from '../utils/formatDate';
import { createValueParser, formatCell, isEmptyCell } from './values';

const COORDINATE_LIMITS = { lat: 90, lon: 180 };
const EXAMPLE_VALUES = { number: 1234.5, lat: 48.86, lon: -2.35, date: Date.UTC(2024, 11, 31) };
const LONG_INTEGER_PATTERN = /^-?[1-9]\d{15,}$/;
const EXAMPLE_FRACTION = 0.125;

/** Returns a valid cell of the non-text `column`, to show the user its format. */
export function getExampleCell(column) {
  return formatCell(column.format.isPercent ? EXAMPLE_FRACTION : EXAMPLE_VALUES[column.type], column);
}

/**
 * Returns the value of `text` that the user typed for `column`, or throws `INVALID_VALUE`. As in a
 * spreadsheet, a bare number in a percent column is a percentage.
 */
export function parseTypedValue(text, column) {
  const needsPercentSign = column.format.isPercent && !text.includes('%');
  const value = createValueParser(column)(needsPercentSign ? `${text.trim()}%` : text);
  if (value !== null) return value;
  throw new AppError('INVALID_VALUE', `text "${text}" is not a valid ${column.type} value`, {
    type: column.type,
    example: getExampleCell(column),
  });
}

/** Returns `[first, last]`, the inclusive values that `text` denotes. A date without a time is its whole day. */
export function parseTypedRange(text, column) {
  const value = parseTypedValue(text, column);
  const isWholeDay = column.type === 'date' && value % DAY_MS === 0 && !text.includes(':');
  return [value, isWholeDay ? value + DAY_MS - 1 : value];
}

/**
 * Returns `{ cell, value }` for an edit: the text to store, and the number or date that it denotes
 * (null for text and for an empty cell). Throws `INVALID_VALUE`, `TOO_MANY_DIGITS` or `COORDINATE_OUT_OF_RANGE`.
 */
export function parseEditedCell(text, column) {
  if (column.type === 'text') return { cell: text, value: null };
  if (isEmptyCell(text, column)) return { cell: text.trim(), value: null };

  const value = parseTypedValue(text, column);
  if (column.type === 'number' && LONG_INTEGER_PATTERN.test(text.trim()) && String(value) !== text.trim()) {
    throw new AppError('TOO_MANY_DIGITS', `text "${text}" would be stored as ${value}`);
  }
  const limit = COORDINATE_LIMITS[column.type];
  if (limit && Math.abs(value) > limit) {
    throw new AppError('COORDINATE_OUT_OF_RANGE', `${column.type} ${value} exceeds ±${limit}`, { limit });
  }
  // `formatCell` would drop the UTC offset that orders the column.
  return { cell: column.format.hasOffsets ? text.trim() : formatCell(value, column), value };
}

/** Returns the text for which `parseTypedRange` gives exactly `value`: a midnight is written with its time. */
export function formatExactValue(value, column) {
  const text = formatCell(value, column);
  return column.type === 'date' && !text.includes(':') ? `${text} 00:00` : text;
}
