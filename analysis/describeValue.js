import { formatDate } from '../utils/formatDate';
import { formatValue, getValueFormat } from './charts/valueFormat';

/** Returns the user's text for a number or a date of `column`. `precision` is that of `formatValue`. */
export function describeValue(value, column, precision = 'full') {
  return column.type === 'date' ? formatDate(value) : formatValue(value, getValueFormat(column), precision);
}
