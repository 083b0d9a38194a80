import { createValueParser } from '../../../analysis/values';
import { parseDateWithInstant } from '../../../analysis/values/dates';
import { DAY_MS } from '../../../utils/formatDate';
import { convertEpochMsToSerial } from '../../dateSerial';
import { ERROR_CODES } from './sheetLayout';

// Spreadsheets disagree on serials before 1 March 1900, and have none before that year.
const MIN_DATE_MS = Date.UTC(1900, 2, 1);
// The General format shows larger integers with an exponent.
const MIN_LONG_INTEGER = 1e11;
const MAX_LONG_INTEGER = 1e15;
const TIME_PATTERN = /^(\d{2,}):([0-5]\d):([0-5]\d(\.\d{3})?)$/;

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

function getNumberFormat({ isPercent, currencySymbol, currencyPosition }) {
  if (isPercent) return '0.00%';
  if (!currencySymbol) return null;
  const amount = '#,##0.00######';
  const symbol = currencySymbol.replace(/"/g, '');
  return currencyPosition === 'suffix' ? `${amount}" ${symbol}"` : `"${symbol}"${amount}`;
}

function createNumberConverter(column) {
  const parseValue = createValueParser(column);
  const format = getNumberFormat(column.format);
  return function convertNumber(cell) {
    const value = parseValue(cell);
    if (value === null) return cell || null;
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

// The import stores the booleans, errors and times of a workbook as this text.
function restoreTypedCell(text) {
  if (text === 'TRUE' || text === 'FALSE') return text === 'TRUE';
  if (ERROR_CODES.has(text)) return { error: text };
  const match = TIME_PATTERN.exec(text);
  if (!match) return text;
  const [, hours, minutes, seconds, fraction] = match;
  return {
    value: ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) / (DAY_MS / 1000),
    format: `${hours < 24 ? 'hh' : '[hh]'}:mm:ss${fraction ? '.000' : ''}`,
  };
}

/**
 * Returns `convertRow(cells)`, which turns cell text into the workbook cells that
 * `database/workbookRepository.js` describes. A cell that misses its column's type stays text,
 * except that `isFromWorkbook` gives booleans, errors and times their types back.
 */
export function createRowConverter(columns, { isFromWorkbook = false } = {}) {
  const converters = columns.map(createCellConverter);
  const convertRow = (cells) => converters.map((convertCell, index) => convertCell(cells[index]));
  if (!isFromWorkbook) return convertRow;
  return (cells) =>
    convertRow(cells).map((cell) => (typeof cell === 'string' ? restoreTypedCell(cell) : cell));
}
