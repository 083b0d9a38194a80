import { DAY_MS, formatDate, formatIsoDate } from '../../../utils/formatDate';
import { formatCell } from '../../values';
import { hasIdentifierName } from '../datasetProfile';
import { formatValue, getValueFormat } from '../valueFormat';
import { formatPeriod, getNextPeriodStart } from './periods';

// A dimension is `{ column, period }`: what a chart's marks are told apart by. A key is one value
// of it: a cell's text, a number, a date or the start of a period. '' and null are the blank key.

const MAX_YEAR = 9999;

const isBlankKey = (key) => key === null || key === '';

/** Returns the label of the mark that has `key`. */
export function formatKey({ column, period }, key) {
  if (isBlankKey(key)) return '(blank)';
  if (column.type === 'text') return key.replace(/\s+/g, ' ');
  if (column.type === 'date') return period ? formatPeriod(period, key) : formatDate(key);
  const valueFormat = getValueFormat(column);
  const isPlainInteger = Number.isInteger(key) && key >= 0 && !valueFormat.prefix && !valueFormat.suffix;
  const isYearOrId = isPlainInteger && (key <= MAX_YEAR || hasIdentifierName(column));
  return isYearOrId ? String(key) : formatValue(key, valueFormat);
}

/** Returns the search condition for the values of `column` from `min` to `max`, both included. */
export function buildRangeCondition(column, min, max) {
  const [value, value2] = [min, max].map((limit) => formatCell(limit, column));
  return min === max
    ? { columnId: column.id, operator: 'eq', value }
    : { columnId: column.id, operator: 'between', value, value2 };
}

/** Returns the search condition that finds the rows behind the mark that has `key`. */
export function buildKeyCondition({ column, period, hasTimes }, key) {
  const buildEquality = (value) => ({ columnId: column.id, operator: 'eq', value });
  if (column.type === 'text') return buildEquality(key);
  if (isBlankKey(key)) return { columnId: column.id, operator: 'valueless', value: '' };
  if (period) return buildRangeCondition(column, key, getNextPeriodStart(period, key) - DAY_MS);
  // A date without a time would match its whole day.
  if (hasTimes && key % DAY_MS === 0) return buildEquality(`${formatIsoDate(key)} 00:00:00`);
  return buildRangeCondition(column, key, key);
}

/** Returns the first column of a chart's table, and the function that gives its cell for a key. */
export function describeKeyColumn(dimension) {
  const { name, type } = dimension.column;
  if (type === 'date' && !dimension.period) return { column: { name, type }, getCell: (key) => key };
  return { column: { name, type: 'text' }, getCell: (key) => formatKey(dimension, key) };
}
