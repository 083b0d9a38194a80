import { bisectLeft, range } from 'd3-array';
import { utcDay, utcHour, utcMonday, utcMonth, utcYear } from 'd3-time';

import { DAY_MS } from '../../utils/formatDate';

const MAX_CHECKED_POINT_COUNT = 200;
const MIN_CONSISTENT_RATIO = 0.8;
const PERIODS = [
  { name: 'hour', interval: utcHour, durationMs: DAY_MS / 24 },
  { name: 'day', interval: utcDay, durationMs: DAY_MS },
  { name: 'week', interval: utcMonday, durationMs: 7 * DAY_MS },
  { name: 'month', interval: utcMonth, durationMs: 30.4 * DAY_MS },
  { name: 'quarter', interval: utcMonth.every(3), durationMs: 91.3 * DAY_MS },
  { name: 'year', interval: utcYear, durationMs: 365.25 * DAY_MS },
  { name: 'decade', interval: utcYear.every(10), durationMs: 3652.5 * DAY_MS },
];

/** Whether the prices lie between the lows and the highs, which adjusted closes do not. */
export function hasCandles({ prices, opens, highs, lows }) {
  if (!opens || !highs || !lows) return false;
  const indexes = range(0, prices.length, Math.ceil(prices.length / MAX_CHECKED_POINT_COUNT)).filter(
    (index) => lows[index] && highs[index],
  );
  const consistentIndexes = indexes.filter(
    (index) => lows[index] <= prices[index] && prices[index] <= highs[index],
  );
  return indexes.length > 0 && consistentIndexes.length >= indexes.length * MIN_CONSISTENT_RATIO;
}

// Providers write an unknown open, high or low as a blank or as zero; the close stands in for both.
function buildCandle({ prices, opens, highs, lows }, firstIndex, lastIndex) {
  const open = opens[firstIndex] || prices[firstIndex];
  const close = prices[lastIndex];
  let high = Math.max(open, close);
  let low = Math.min(open, close);
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const price = prices[index];
    const pointHigh = highs[index] || price;
    const pointLow = lows[index] || price;
    if (pointHigh > high) high = pointHigh;
    if (pointLow < low) low = pointLow;
  }
  return { firstIndex, lastIndex, open, high, low, close };
}

/**
 * Returns `{ candles, periodName }` for the points from `firstIndex` to `lastIndex`. When they
 * exceed `maxCandleCount`, each candle covers the shortest calendar period that fits.
 */
export function buildCandles(series, firstIndex, lastIndex, maxCandleCount = Infinity) {
  if (lastIndex - firstIndex < maxCandleCount) {
    const candles = range(firstIndex, lastIndex + 1).map((index) => buildCandle(series, index, index));
    return { candles, periodName: null };
  }
  const { dates } = series;
  const { name, interval } =
    PERIODS.find(({ durationMs }) => (dates[lastIndex] - dates[firstIndex]) / durationMs <= maxCandleCount) ??
    PERIODS[PERIODS.length - 1];
  const candles = [];
  for (let index = firstIndex; index <= lastIndex;) {
    const periodEnd = interval.offset(interval.floor(dates[index]), 1).getTime();
    const nextIndex = bisectLeft(dates, periodEnd, index, lastIndex + 1);
    candles.push(buildCandle(series, index, nextIndex - 1));
    index = nextIndex;
  }
  return { candles, periodName: name };
}
