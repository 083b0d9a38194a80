import { parseCoordinate } from './coordinates';
import { DATE_WORD_PREFIXES, formatDateCell, parseDate, parseDateWithInstant } from './dates';
import { CURRENCY_CODES, formatNumberCell, parseNumber } from './numbers';

// A column is `{ id, index, name, type, format }`. `format` may hold:
//   decimalSeparator  '.' or ','
//   isPercent         values are fractions, shown and typed as percentages
//   currencySymbol    the currency of the values
//   currencyPosition  'prefix' or 'suffix', if the cell text carries the symbol
//   dateOrder         'dmy', 'mdy' or 'ymd'. A leading four-digit year or a month name overrides it.
//   dateSeparator     the character between day, month and year, absent for ISO dates
//   hasMonthNames     months are written as names
//   hasOffsets        dates carry UTC offsets
//   headerName        the name that the file has for a column that was renamed

const WORKBOOK_ERRORS = [
  '#div/0!',
  '#n/a',
  '#name?',
  '#null!',
  '#num!',
  '#ref!',
  '#value!',
  '#spill!',
  '#calc!',
];

/** The trimmed, lower-case texts that count as empty in a column of numbers or dates. */
export const EMPTY_MARKERS = new Set([
  '',
  'n/a',
  'na',
  'null',
  'nan',
  '-',
  '–',
  '—',
  '.',
  ...WORKBOOK_ERRORS,
]);

const VALUE_WORD_PREFIXES = new Set([...DATE_WORD_PREFIXES, ...CURRENCY_CODES.toLowerCase().split('|')]);

const isLetter = (character) => character >= 'a' && character <= 'z';

/** Whether trimmed `lowerCaseText` starts with a word that no number, date or coordinate starts with. */
export const startsWithTextWord = (lowerCaseText) =>
  isLetter(lowerCaseText[0]) &&
  isLetter(lowerCaseText[2]) &&
  !VALUE_WORD_PREFIXES.has(lowerCaseText.slice(0, 3));

export const isNumericType = (type) => type === 'number' || type === 'lat' || type === 'lon';

/** Whether trimmed `text` is blank or stands for a missing value, as "N/A" does. */
export const isEmptyMarker = (text) => EMPTY_MARKERS.has(text.toLowerCase());

/** Whether `cell` counts as empty in `column`. A text column keeps markers such as "N/A" as text. */
export function isEmptyCell(cell, column) {
  const text = cell.trim();
  return column.type === 'text' ? text === '' : isEmptyMarker(text);
}

/**
 * Returns `parseValue(cell)`, which gives a number, a date's written time as epoch milliseconds or
 * trimmed lower-case text, and null for an empty or mismatched cell.
 */
export function createValueParser({ type, format: { dateOrder, decimalSeparator } }) {
  if (type === 'text') return (cell) => cell.trim().toLowerCase() || null;
  if (type === 'date') return (cell) => parseDate(cell, dateOrder);
  if (type === 'number') return (cell) => parseNumber(cell, decimalSeparator);
  return (cell) => parseCoordinate(cell, type);
}

/** Like `createValueParser`, but a date with `hasOffsets` gives `[writtenEpochMs, instantEpochMs]`. */
export function createStoredValueParser(column) {
  const { dateOrder, hasOffsets } = column.format;
  if (column.type === 'date' && hasOffsets) return (cell) => parseDateWithInstant(cell, dateOrder);
  return createValueParser(column);
}

/** Returns `parseRow(cells)`, which gives the row's `parsed_values`. */
export function createRowParser(columns) {
  const parsers = columns.map(createStoredValueParser);
  return (cells) => {
    const values = new Array(parsers.length);
    for (let index = 0; index < values.length; index += 1) values[index] = parsers[index](cells[index]);
    return values;
  };
}

/** Returns cell text in the format of `column`, which parses back to the number or date `value`. */
export function formatCell(value, { type, format }) {
  if (type === 'date') return formatDateCell(value, format);
  return formatNumberCell(value, type === 'number' ? format : { decimalSeparator: format.decimalSeparator });
}
