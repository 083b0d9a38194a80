import { createValueParser } from '../../../analysis/values';
import { parseDateWithInstant } from '../../../analysis/values/dates';
import { DAY_MS } from '../../../utils/formatDate';
import { convertEpochMsToSerial } from '../../dateSerial';

// Spreadsheets disagree on serials before 1 March 1900, and have none before that year.
const MIN_DATE_MS = Date.UTC(1900, 2, 1);
// The General format shows larger integers with an exponent.
const MIN_LONG_INTEGER = 1e11;
const MAX_LONG_INTEGER = 1e15;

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

/**
 * Returns `convertRow(cells)`, which turns cell text into the workbook cells that
 * `database/workbookRepository.js` describes. A cell that misses its column's type stays text.
 */
export function createRowConverter(columns) {
  const converters = columns.map(createCellConverter);
  return (cells) => converters.map((convertCell, index) => convertCell(cells[index]));
}
