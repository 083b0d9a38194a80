import { sum } from 'd3-array';

import { buildKeyCondition } from '../../../analysis/charts/standard/dimension';
import { formatShortValue, formatValue } from '../../../analysis/charts/valueFormat';
import { getSeriesColor } from './markColors';

/** Returns the `[low, high]` of each series' bar for the key at `index`, or null where it has no value. */
export function listBarSpans({ series, isStacked }, index) {
  // A stack grows away from zero, separately for each sign.
  let positiveEnd = 0;
  let negativeEnd = 0;
  return series.map(({ values }) => {
    const value = values[index];
    if (value === null) return null;
    if (!isStacked) return value < 0 ? [value, 0] : [0, value];
    const span = value < 0 ? [negativeEnd + value, negativeEnd] : [positiveEnd, positiveEnd + value];
    negativeEnd = Math.min(negativeEnd, span[0]);
    positiveEnd = Math.max(positiveEnd, span[1]);
    return span;
  });
}

// The value of a lone bar or the total of a stack. Grouped bars have no single value.
function getBarValue({ series, isStacked }, index) {
  if (series.length === 1) return series[0].values[index];
  return isStacked ? sum(series, ({ values }) => values[index]) : undefined;
}

/** Returns the value of a lone bar or the total of a stack in full, and undefined for grouped bars. */
export function formatBarValue(model, index) {
  const value = getBarValue(model, index);
  return value === undefined ? undefined : formatValue(value, model.valueFormat);
}

/** Like `formatBarValue`, but short enough to stand above a bar. */
export function formatBarLabel(model, index) {
  const value = getBarValue(model, index);
  return value === undefined ? undefined : formatShortValue(value, model.valueFormat, 5);
}

/** Returns the readout's items for the key at `index` of several series. */
export function listSeriesItems({ series }, index, theme) {
  if (series.length === 1) return [];
  return series.map(({ name, values, valueFormat }, seriesIndex) => ({
    label: name,
    color: getSeriesColor(theme, seriesIndex),
    value: formatValue(values[index], valueFormat),
  }));
}

/** Returns what `onShowRows` takes for the key at `index`. */
export function getBarRows({ dimension, keys, rowIndexes }, index) {
  return rowIndexes
    ? { rowIndex: rowIndexes[index] }
    : { conditions: [buildKeyCondition(dimension, keys[index])] };
}

export function listLegendItems({ series }, theme) {
  return series.map(({ name }, index) => ({ label: name, color: getSeriesColor(theme, index) }));
}
