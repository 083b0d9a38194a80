import { formatIsoDate } from '../../utils/formatDate';
import { parseDate } from './dates';
import { parseNumber } from './numbers';

// A column is `{ id, index, name, type, format }`. `format` may hold:
//   decimalSeparator  '.' or ','
//   dateOrder         'dmy', 'mdy' or 'ymd'
//   isPercent         values are fractions, shown and typed as percentages
//   currencySymbol    the sign that the column's cells carry
//   hasOffsets        dates carry UTC offsets

const EMPTY_MARKERS = new Set(['', 'n/a', 'na', 'null', 'nan', '-', '.']);

export const isNumericType = (type) => type === 'number' || type === 'lat' || type === 'lon';

/** Whether `cell` counts as empty in `column`. A text column keeps markers such as "N/A" as text. */
export function isEmptyCell(cell, column) {
  const text = cell.trim();
  return column.type === 'text' ? text === '' : EMPTY_MARKERS.has(text.toLowerCase());
}

/**
 * Returns `parseValue(cell)`, which gives a number, a date as epoch milliseconds or trimmed
 * lower-case text, and null for an empty or mismatched cell.
 */
export function createValueParser({ type, format }) {
  if (type === 'text') return (cell) => cell.trim().toLowerCase() || null;
  if (type === 'date') return (cell) => parseDate(cell.trim(), format.dateOrder);
  return (cell) => parseNumber(cell.trim(), format.decimalSeparator);
}

/** Returns `parseRow(cells)`, which gives the row's `parsed_values`. */
export function createRowParser(columns) {
  const parsers = columns.map(createValueParser);
  return (cells) => parsers.map((parseValue, index) => parseValue(cells[index]));
}

/** Returns the cell text that `column` parses back to the number or date `value`. */
export function formatCell(value, { type, format }) {
  if (type === 'date') return formatIsoDate(value).replace('T', ' ');
  const text = format.isPercent ? `${Number((value * 100).toPrecision(15))}%` : String(value);
  return format.decimalSeparator === ',' ? text.replace('.', ',') : text;
}
