// A price series is `{ dates, prices, gapIndexes }`: strictly ascending dates, a price for each, and
// the indexes of the points that follow a row without a price. It may also have `opens`, `highs`
// and `lows`.

// Rows without a date sort last, so the last dated row tells the direction of the file.
function isNewestFirst(dates, rowIndexes) {
  const datedCount = dates.includes(null) ? dates.indexOf(null) : dates.length;
  return Boolean(rowIndexes) && rowIndexes[0] > rowIndexes[datedCount - 1];
}

/**
 * Returns `{ series, missingCount, repeatedCount }` for aligned `columns`, which are sorted by date
 * and then by `rowIndexes`. Of the rows of one date, the one nearest the file's newest end is kept.
 */
export function buildPriceSeries(columns, rowIndexes) {
  const { dates, prices } = columns;
  const keepsFirstRow = isNewestFirst(dates, rowIndexes);
  const keptIndexes = [];
  const gapIndexes = [];
  let missingCount = 0;
  let previousDate = -Infinity;
  let gapDate = Infinity;

  for (let index = 0; index < dates.length; index += 1) {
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

  const selectKept = (values) =>
    keptIndexes.length === values.length ? values : keptIndexes.map((index) => values[index]);
  return {
    series: { ...mapArrays(columns, selectKept), gapIndexes },
    missingCount,
    repeatedCount: dates.length - missingCount - keptIndexes.length,
  };
}

/** Applies `transform` to each array of `arraysByKey`, and leaves out the keys without one. */
export function mapArrays(arraysByKey, transform) {
  return Object.fromEntries(
    Object.entries(arraysByKey)
      .filter(([, values]) => values)
      .map(([key, values]) => [key, transform(values)]),
  );
}

/** Returns the points of `series` in `[startIndex, endIndex)`. */
export function slicePriceSeries(series, startIndex, endIndex = series.dates.length) {
  if (startIndex === 0 && endIndex === series.dates.length) return series;
  return {
    ...mapArrays(series, (values) => values.slice(startIndex, endIndex)),
    gapIndexes: series.gapIndexes
      .filter((index) => index > startIndex && index < endIndex)
      .map((index) => index - startIndex),
  };
}

/**
 * Returns the mean of the last `period` prices at each index from `startIndex` on, or null where
 * fewer prices precede it.
 */
export function computeMovingAverage(prices, period, startIndex = 0) {
  const firstIndex = Math.max(0, startIndex - period + 1);
  const averages = [];
  let sum = 0;
  for (let index = firstIndex; index < prices.length; index += 1) {
    sum += prices[index];
    if (index - period >= firstIndex) sum -= prices[index - period];
    if (index >= startIndex) averages.push(index >= period - 1 ? sum / period : null);
  }
  return averages;
}
