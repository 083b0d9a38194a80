import { bisectLeft, max } from 'd3-array';

import { getValueFormat } from '../valueFormat';
import { forEachSlice } from './slices';

const REBASED_FORMAT = {
  ...getValueFormat(),
  precision: 'rounded',
  minDecimalCount: 2,
  hasLargeValues: true,
};
export const REBASE_OPTION = {
  key: 'isRebased',
  label: 'Rebase to 100',
  description: 'Start every line at 100 to compare growth',
  defaultValue: false,
};
export const NO_BASE_MESSAGE = 'Only a line that starts above zero can be rebased to 100.';

function findFirstValueIndex({ xValues, yValues }, minX = -Infinity) {
  let index = bisectLeft(xValues, minX);
  while (index < yValues.length && yValues[index] === null) index += 1;
  return index;
}

/** Returns the first x that every series has reached, or undefined if they do not all overlap. */
export function findCommonStart(seriesList) {
  const startX = max(seriesList, (series) => series.xValues[findFirstValueIndex(series)]);
  const overlaps = seriesList.every((series) => findFirstValueIndex(series, startX) < series.xValues.length);
  return overlaps ? startX : undefined;
}

function describeSkippedLines(names) {
  if (names.length === 0) return [];
  const subject = names.length === 1 ? `“${names[0]}” is` : `${names.length} lines are`;
  return [`${subject} left out. ${NO_BASE_MESSAGE}`];
}

/**
 * Scales each series so that its first value from `startX` on is 100. Returns `{ series, notices }`,
 * less the series whose base is not positive, for which a ratio means nothing.
 */
export async function rebaseSeries(seriesList, startX) {
  const rebasedSeries = [];
  const skippedNames = [];
  for (const series of seriesList) {
    const base = series.yValues[findFirstValueIndex(series, startX)];
    if (!(base > 0)) {
      skippedNames.push(series.name);
      continue;
    }
    const yValues = [];
    await forEachSlice(series.yValues.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index += 1) {
        const value = series.yValues[index];
        yValues.push(value === null ? null : (value / base) * 100);
      }
    });
    rebasedSeries.push({ ...series, yValues, valueFormat: REBASED_FORMAT });
  }
  return { series: rebasedSeries, notices: describeSkippedLines(skippedNames) };
}
