import { formatCount } from '../../utils/formatNumber';

/** Returns a list with the notice "3 rows `reason` left out", or an empty list when `rowCount` is 0. */
export function describeSkippedRows(rowCount, reason) {
  return rowCount > 0
    ? [`${formatCount(rowCount, 'row')} ${reason} ${rowCount === 1 ? 'is' : 'are'} left out.`]
    : [];
}
