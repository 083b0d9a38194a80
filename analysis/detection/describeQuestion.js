import { formatDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { formatNameList } from '../../utils/names';
import { parseDate } from '../values/dates';
import { parseNumber } from '../values/numbers';

const MAX_LISTED_NAME_COUNT = 3;
const ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const SEPARATOR_LABELS = { '.': 'Point', ',': 'Comma' };
const REASON_TEXTS = {
  columns: ' The other columns suggest the answer.',
  delimiter: ' Files with semicolons usually have decimal commas.',
};

/** Writes what a cell is read as. A number has no grouping, which could be misread in its turn. */
export function formatReading(value, type) {
  if (value === null) return type === 'date' ? 'Not a date' : 'Not a number';
  return type === 'date' ? formatDate(value) : formatNumber(value).replace(/,/g, '');
}

function describeChoice(key, example, value) {
  return key === 'dateOrder'
    ? { value, label: ORDER_LABELS[value], reading: formatReading(parseDate(example, value), 'date') }
    : {
        value,
        label: SEPARATOR_LABELS[value],
        reading: formatReading(parseNumber(example, value), 'number'),
      };
}

/** Returns `{ title, message, choices: [{ value, label, reading }] }` for a question of `resolveColumns`. */
export function describeQuestion({ key, choices, example, reason, columnNames }) {
  const names = formatNameList(columnNames, MAX_LISTED_NAME_COUNT);
  return {
    title: `How should ${example.trim()} be read?`,
    message:
      key === 'dateOrder'
        ? `The dates in ${names} fit more than one order.`
        : `The numbers in ${names} fit both decimal separators.${REASON_TEXTS[reason] ?? ''}`,
    choices: choices.map((value) => describeChoice(key, example, value)),
  };
}
