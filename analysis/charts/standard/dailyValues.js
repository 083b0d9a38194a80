import { describeMissingValues } from '../notices';
import { dropRowsWithoutX, groupSortedRows } from './grouping';
import { computeGroupStatistics, describeUndrawableRange, listAggregates, measureValues } from './statistics';

/**
 * Aggregates the field `y`, or counts rows without it, for each day of the sorted field `x`.
 * Returns `{ days, values, range, notices }` and the dated `rows`, or else an `emptyMessage`.
 */
export async function computeDailyValues(x, y, aggregate, labels) {
  const { xValues, arrays, skippedCount } = dropRowsWithoutX(x, [y?.values, labels]);
  if (xValues.length === 0)
    return { emptyMessage: `“${x.column.name}” has no dates. Choose another column.` };

  const { keys: days, groupIndexes } = await groupSortedRows(xValues, 'day');
  const statistics = await computeGroupStatistics(groupIndexes, days.length, arrays[0]);
  const values = await listAggregates(statistics, aggregate);
  const range = await measureValues(values);
  return {
    emptyMessage: describeUndrawableRange(range, [(y ?? x).column.name]),
    days,
    values,
    range,
    rows: { dates: xValues, values: arrays[0], labels: arrays[1] },
    notices: [
      ...describeMissingValues(skippedCount, x.column),
      ...(y ? describeMissingValues(statistics.missingCount, y.column) : []),
    ],
  };
}
