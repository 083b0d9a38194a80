import { forEachSlice } from '../charts/standard/slices';

// A price series is `{ dates, prices, gapIndexes }`: strictly ascending dates, a price for each, and
// the indexes of the points that follow a row without a price. It may also have `opens`, `highs`
// and `lows`.

// Rows without a date sort last, so the last dated row tells the direction of the file.
function isNewestFirst(dates, rowIndexes) {
  let lastIndex = dates.length - 1;
  while (dates[lastIndex] === null) lastIndex -= 1;
  return Boolean(rowIndexes) && rowIndexes[0] > rowIndexes[lastIndex];
}

/** Returns the values at `indexes` of each array in `columns`, and leaves out the keys without an array. */
export async function selectRows(columns, indexes) {
  const selectedColumns = {};
  for (const [key, values] of Object.entries(columns).filter(([, array]) => array)) {
    const isWhole = indexes.length === values.length;
    const selectedValues = isWhole ? values : [];
    await forEachSlice(isWhole ? 0 : indexes.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index += 1)
        selectedValues[index] = values[indexes[index]];
    });
    selectedColumns[key] = selectedValues;
  }
  return selectedColumns;
}

/**
 * Returns `{ series, missingCount, repeatedCount }` for aligned `columns`, which are sorted by date
 * and then by `rowIndexes`. Of the rows of one date, the one nearest the file's newest end is kept.
 */
export async function buildPriceSeries(columns, rowIndexes) {
  const { dates, prices } = columns;
  const keepsFirstRow = isNewestFirst(dates, rowIndexes);
  const keptIndexes = [];
  const gapIndexes = [];
  let missingCount = 0;
  let previousDate = -Infinity;
  let gapDate = Infinity;

  await forEachSlice(dates.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const date = dates[index];
      if (date === null || prices[index] === null) {
        missingCount += 1;
        if (date !== null && date > previousDate && date < gapDate) gapDate = date;
      } else if (date > previousDate) {
        if (gapDate < date && keptIndexes.length > 0) gapIndexes.push(keptIndexes.length);
        keptIndexes.push(index);
        previousDate = date;
        gapDate = Infinity;
      } else if (date === previousDate && !keepsFirstRow) {
        keptIndexes[keptIndexes.length - 1] = index;
      }
    }
  });

  return {
    series: { ...(await selectRows(columns, keptIndexes)), gapIndexes },
    missingCount,
    repeatedCount: dates.length - missingCount - keptIndexes.length,
  };
}

/** Returns the points of `series` in `[startIndex, endIndex)`. */
export function slicePriceSeries(series, startIndex, endIndex = series.dates.length) {
  if (startIndex === 0 && endIndex === series.dates.length) return series;
  const slices = Object.entries(series).map(([key, values]) => [key, values.slice(startIndex, endIndex)]);
  return {
    ...Object.fromEntries(slices),
    gapIndexes: series.gapIndexes
      .filter((index) => index > startIndex && index < endIndex)
      .map((index) => index - startIndex),
  };
}

/**
 * Returns the mean of the last `period` prices at each index from `startIndex` on, or null where
 * fewer prices precede it.
 */
export async function computeMovingAverage(prices, period, startIndex = 0) {
  const firstIndex = Math.max(0, startIndex - period + 1);
  const averages = [];
  let sum = 0;
  await forEachSlice(prices.length, (sliceStart, sliceEnd) => {
    for (let index = Math.max(sliceStart, firstIndex); index < sliceEnd; index += 1) {
      sum += prices[index];
      if (index - period >= firstIndex) sum -= prices[index - period];
      if (index >= startIndex) averages.push(index >= period - 1 ? sum / period : null);
    }
  });
  return averages;
}
