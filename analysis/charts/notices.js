import { formatCount } from '../../utils/formatNumber';

/** Returns a list with the notice "3 rows `reason` are left out.", or an empty list when `rowCount` is 0. */
export function describeSkippedRows(rowCount, reason) {
  return rowCount > 0
    ? [`${formatCount(rowCount, 'row')} ${reason} ${rowCount === 1 ? 'is' : 'are'} left out.`]
    : [];
}

/** Like `describeSkippedRows`, for rows whose cell in `column` is empty or misses the column's type. */
export function describeMissingValues(rowCount, column) {
  return describeSkippedRows(
    rowCount,
    `without a ${column.type === 'date' ? 'date' : 'number'} in “${column.name}”`,
  );
}
