import { createValueParser } from '../../../analysis/values';
import { parseDateWithInstant } from '../../../analysis/values/dates';
import { formatNumberCell, parseNumber, splitNumber } from '../../../analysis/values/numbers';
import { DAY_MS } from '../../../utils/formatDate';
import { convertEpochMsToSerial } from '../../dateSerial';
import { ERROR_CODES } from './sheetLayout';

// Spreadsheets disagree on serials before 1 March 1900, and have none before that year.
const MIN_DATE_MS = Date.UTC(1900, 2, 1);
// The General format shows larger integers with an exponent.
const MIN_LONG_INTEGER = 1e11;
const MAX_LONG_INTEGER = 1e15;
const AMOUNT_FORMAT = '#,##0.00######';
const STORED_DATE_PATTERN = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d:\d\d(?:\.\d{3})?)?$/;
const STORED_TIME_PATTERN = /^(\d{2,}):([0-5]\d):([0-5]\d(\.\d{3})?)$/;

function getDateFormat(epochMs) {
  if (epochMs % DAY_MS === 0) return 'yyyy-mm-dd';
  return epochMs % 1000 === 0 ? 'yyyy-mm-dd hh:mm:ss' : 'yyyy-mm-dd hh:mm:ss.000';
}

// A serial has no zone, so the number format shows the offset that was written.
function formatOffsetLiteral(offsetMs) {
  if (offsetMs === 0) return '';
  return `" ${offsetMs < 0 ? '-' : '+'}${new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)}"`;
}

function createDateConverter(column) {
  const { dateOrder, hasOffsets } = column.format;
  const parseValue = createValueParser(column);
  const getOffsetLiteral = (cell, epochMs) =>
    hasOffsets ? formatOffsetLiteral(epochMs - parseDateWithInstant(cell, dateOrder)[1]) : '';
  return function convertDate(cell) {
    const epochMs = parseValue(cell);
    if (epochMs === null || epochMs < MIN_DATE_MS) return cell || null;
    return {
      value: convertEpochMsToSerial(epochMs),
      format: getDateFormat(epochMs) + getOffsetLiteral(cell, epochMs),
    };
  };
}

const formatPrefixedAmount = (symbol) => `"${symbol.replace(/"/g, '')}"${AMOUNT_FORMAT}`;

// One column can mix currencies, or amounts and percentages, so each cell's own text decides.
function getWrittenFormat(cell) {
  const parts = splitNumber(cell.trim());
  if (parts?.isPercent) return '0.00%';
  if (parts?.currencyPrefix) return formatPrefixedAmount(parts.currencyPrefix);
  return parts?.currencySuffix ? `${AMOUNT_FORMAT}" ${parts.currencySuffix}"` : null;
}

function createNumberConverter(column) {
  const parseValue = createValueParser(column);
  const { currencySymbol, currencyPosition } = column.format;
  // The currency of a workbook's column is in its number format, and not in the cell text.
  const columnFormat = currencySymbol && !currencyPosition ? formatPrefixedAmount(currencySymbol) : null;
  return function convertNumber(cell) {
    const value = parseValue(cell);
    if (value === null) return cell || null;
    const format = (Number(cell) === value ? null : getWrittenFormat(cell)) ?? columnFormat;
    if (format) return { value, format };
    const isLong = value >= MIN_LONG_INTEGER || value <= -MIN_LONG_INTEGER;
    return isLong && Number.isInteger(value) && Math.abs(value) < MAX_LONG_INTEGER
      ? { value, format: '0' }
      : value;
  };
}

function createCellConverter(column) {
  if (column.type === 'text') return (cell) => cell || null;
  return column.type === 'date' ? createDateConverter(column) : createNumberConverter(column);
}

function convertTime([, hours, minutes, seconds, fraction]) {
  return {
    value: ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) / (DAY_MS / 1000),
    format: `${hours < 24 ? 'hh' : '[hh]'}:mm:ss${fraction ? '.000' : ''}`,
  };
}

function isStoredNumber(text) {
  const value = parseNumber(text);
  return value !== null && formatNumberCell(value, { isPercent: text.endsWith('%') }) === text;
}

// The import spells each typed cell of a workbook in one way, so text of that spelling gets its type back.
function createTypeRestorer({ hasCodes }) {
  const convertNumber = createNumberConverter({ type: 'number', format: {} });
  const convertDate = createDateConverter({ type: 'date', format: {} });
  return function restoreType(text) {
    if (text === 'TRUE' || text === 'FALSE') return text === 'TRUE';
    if (ERROR_CODES.has(text)) return { error: text };
    if (!hasCodes && isStoredNumber(text)) return convertNumber(text);
    if (STORED_DATE_PATTERN.test(text)) return convertDate(text);
    const timeMatch = STORED_TIME_PATTERN.exec(text);
    return timeMatch ? convertTime(timeMatch) : text;
  };
}

/**
 * Returns `convertRow(cells)`, which turns cell text into the workbook cells that
 * `database/workbookRepository.js` describes. A cell that misses its column's type stays text,
 * except that `isFromWorkbook` gives such cells, and those of text columns, their types back. Digits
 * stay text in a column that `hasCodes`.
 */
export function createRowConverter(columns, { isFromWorkbook = false } = {}) {
  const converters = columns.map(createCellConverter);
  const convertRow = (cells) => converters.map((convertCell, index) => convertCell(cells[index]));
  if (!isFromWorkbook) return convertRow;
  const restorers = columns.map(createTypeRestorer);
  return (cells) =>
    convertRow(cells).map((cell, index) => (typeof cell === 'string' ? restorers[index](cell) : cell));
}
