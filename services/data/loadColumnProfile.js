import { buildHistogram, summarizeSortedValues } from '../../analysis/columnStatistics';
import { describeValue } from '../../analysis/describeValue';
import { formatExactValue } from '../../analysis/typedValues';
import { createValueParser, formatCell } from '../../analysis/values';
import { countColumnCells, listFrequentValues, listSortedValues } from '../../database/profileRepository';
import { throwIfAborted } from '../../utils/cancellation';
import { DAY_MS } from '../../utils/formatDate';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { getExcludedRowIndex } from '../createViewService';

const FREQUENT_VALUE_COUNT = 10;

const holdsWholeDays = (column, values) =>
  column.type === 'date' && values.every((value) => value % DAY_MS === 0);

// A date without a time selects its whole day, which is too much where the column has times.
const getValueFormatter = (isWholeDays) => (isWholeDays ? formatCell : formatExactValue);

function listHistogramBars(column, values, isWholeDays) {
  const formatBound = (value) => getValueFormatter(isWholeDays)(value, column);
  return buildHistogram(values, column.type === 'date').map(
    ({ start, end, count, min, max }, index, bins) => {
      const labelEnd = isWholeDays && index < bins.length - 1 ? end - DAY_MS : end;
      const labelValues = labelEnd === start ? [start] : [start, labelEnd];
      return {
        label: labelValues.map((value) => describeValue(value, column)).join(' to '),
        count,
        condition: count > 0 && {
          columnId: column.id,
          operator: 'between',
          value: formatBound(min),
          value2: formatBound(max),
        },
      };
    },
  );
}

function listFrequencyBars(column, records, formatValue) {
  return records.map(({ cell, count }) => ({
    label: cell,
    count,
    condition: { columnId: column.id, operator: 'eq', value: formatValue(cell) },
  }));
}

/**
 * Returns `{ rowCount, filledCount, emptyCount, mismatchedCount, distinctCount, statistics, isHistogram,
 * bars }` for `column`, without an excluded totals row. `statistics` is `{ min, max, mean, median, sum }`,
 * or null for text. A bar is `{ label, count, condition }`, whose condition selects its rows.
 */
export async function loadColumnProfile(database, dataset, column, { signal } = {}) {
  const view = { excludedRowIndex: getExcludedRowIndex(dataset) };
  const loadFrequentValues = () => listFrequentValues(database, dataset, view, column, FREQUENT_VALUE_COUNT);
  const { sum, ...counts } = await countColumnCells(database, dataset, view, column);
  const emptyCount = counts.rowCount - counts.filledCount - counts.mismatchedCount;
  const profile = { ...counts, emptyCount, distinctCount: 0, statistics: null, isHistogram: false, bars: [] };
  if (counts.filledCount === 0) return profile;
  throwIfAborted(signal);

  if (column.type === 'text') {
    const records = await loadFrequentValues();
    const bars = listFrequencyBars(column, records, (cell) => cell);
    return { ...profile, distinctCount: records[0].distinctCount, bars };
  }

  const values = await listSortedValues(database, dataset, view, column);
  await yieldIfDue(signal);
  const { distinctCount, ...orderStatistics } = summarizeSortedValues(values);
  const summary = {
    ...profile,
    distinctCount,
    statistics: { ...orderStatistics, sum, mean: sum / values.length },
  };
  await yieldIfDue(signal);
  const isWholeDays = holdsWholeDays(column, values);
  if (distinctCount > FREQUENT_VALUE_COUNT) {
    return { ...summary, isHistogram: true, bars: listHistogramBars(column, values, isWholeDays) };
  }
  const parseValue = createValueParser(column);
  const formatValue = getValueFormatter(isWholeDays);
  return {
    ...summary,
    bars: listFrequencyBars(column, await loadFrequentValues(), (cell) =>
      formatValue(parseValue(cell), column),
    ),
  };
}
