import { formatCount } from '../../../utils/formatNumber';
import { formatValue } from '../valueFormat';
import { buildSubtitle, describeAggregate } from './aggregates';
import { describeKeyColumn, formatKey } from './dimension';
import { getSharedFormat } from './lineModel';
import { describeUndrawableRange, measureValues } from './statistics';

/**
 * Returns the model that `BarChart` draws: a bar for each of `keys` in each of `series`, which are
 * `{ name, values, valueFormat }`. `domain` includes zero.
 */
export async function buildBarModel({ title, dimension, keys, series, aggregate, subtitlePart, notices }) {
  const range = { min: Infinity, max: -Infinity };
  let largest = null;
  for (const { values, valueFormat } of series) {
    const { min, max } = await measureValues(values);
    if (max > range.max) largest = { key: keys[values.indexOf(max)], text: formatValue(max, valueFormat) };
    Object.assign(range, { min: Math.min(range.min, min), max: Math.max(range.max, max) });
  }
  const emptyMessage = describeUndrawableRange(
    range,
    series.map(({ name }) => name),
  );
  if (emptyMessage) return { title, notices, emptyMessage };

  const valueFormat = getSharedFormat(series);
  const barCount = formatCount(keys.length * series.length, 'bar');
  return {
    title,
    subtitle: buildSubtitle(valueFormat, subtitlePart, describeAggregate(aggregate, dimension)),
    summary: `${title}, ${barCount}. The largest is ${formatKey(dimension, largest.key)}, at ${largest.text}.`,
    notices,
    form: 'bars',
    dimension,
    keys,
    series,
    valueFormat,
    domain: [Math.min(0, range.min), Math.max(0, range.max)],
  };
}

/** Returns one row for each of `keys`, and one column for each of `series`. */
export function buildBarTable({ dimension, keys, series }) {
  const { column, getCell } = describeKeyColumn(dimension);
  return {
    columns: [column, ...series.map(({ name, valueFormat }) => ({ name, type: 'number', valueFormat }))],
    rowCount: keys.length,
    getRow: (index) => [getCell(keys[index]), ...series.map(({ values }) => values[index])],
  };
}
