import { bisectLeft } from 'd3-array';
import { utcYear } from 'd3-time';

import { DAY_MS } from '../../utils/formatDate';
import { forEachSlice } from '../charts/standard/slices';
import { subtractPrices } from './priceFormat';

// docs/prices.md gives each formula. A figure that the prices do not define is null.

const YEAR_MS = 365.25 * DAY_MS;
const MIN_ANNUALIZED_DURATION_MS = 28 * DAY_MS;
// Markets close for the last days of December, so a year that ends within them is complete.
const YEAR_END_TOLERANCE_MS = 7 * DAY_MS;

const toFiniteOrNull = (value) => (Number.isFinite(value) ? value : null);

/** Returns `{ amount, ratio }`. A start price of zero or less has no ratio. */
export function computeChange(startPrice, endPrice) {
  const amount = subtractPrices(endPrice, startPrice);
  return { amount, ratio: startPrice > 0 ? amount / startPrice : null };
}

function computeAnnualizedReturn(startPrice, endPrice, durationMs) {
  if (startPrice <= 0 || endPrice <= 0 || durationMs < MIN_ANNUALIZED_DURATION_MS) return null;
  return toFiniteOrNull((endPrice / startPrice) ** (YEAR_MS / durationMs) - 1);
}

// Log returns sum to the log of the whole change, which gives their mean without a first pass.
async function computeVolatility(prices, durationMs) {
  const returnCount = prices.length - 1;
  if (returnCount < 2) return null;
  const { log } = Math;
  const meanReturn = log(prices[returnCount] / prices[0]) / returnCount;
  let squareSum = 0;
  await forEachSlice(returnCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const deviation = log(prices[index + 1] / prices[index]) - meanReturn;
      squareSum += deviation * deviation;
    }
  });
  const returnsPerYear = returnCount / (durationMs / YEAR_MS);
  return Math.sqrt((squareSum / (returnCount - 1)) * returnsPerYear);
}

async function findExtremes(prices) {
  let highIndex = 0;
  let lowIndex = 0;
  let high = prices[0];
  let low = prices[0];
  let drawdown = { quotient: 1, peakIndex: 0, troughIndex: 0 };
  await forEachSlice(prices.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const price = prices[index];
      if (price > high) {
        high = price;
        highIndex = index;
      } else if (price < low) {
        low = price;
        lowIndex = index;
      }
      if (high > 0 && price / high < drawdown.quotient)
        drawdown = { quotient: price / high, peakIndex: highIndex, troughIndex: index };
    }
  });
  return { highIndex, lowIndex, drawdown: high > 0 ? drawdown : null };
}

// A year starts from the last price of the year before. Without one, it has a `startDate`, and a
// year that stops early has an `endDate`.
function computeYearlyReturns({ dates, prices }) {
  const yearlyReturns = [];
  let firstIndex = 0;
  while (firstIndex < dates.length) {
    const yearStart = utcYear.floor(dates[firstIndex]);
    const yearEnd = utcYear.offset(yearStart, 1).getTime();
    const lastIndex = bisectLeft(dates, yearEnd) - 1;
    const hasPreviousYear = firstIndex > 0 && dates[firstIndex - 1] >= utcYear.offset(yearStart, -1);
    const baseIndex = hasPreviousYear ? firstIndex - 1 : firstIndex;
    if (baseIndex < lastIndex) {
      const isUnfinished =
        lastIndex === dates.length - 1 && yearEnd - dates[lastIndex] > YEAR_END_TOLERANCE_MS;
      yearlyReturns.push({
        year: yearStart.getUTCFullYear(),
        ratio: computeChange(prices[baseIndex], prices[lastIndex]).ratio,
        startDate: hasPreviousYear ? null : dates[baseIndex],
        endDate: isUnfinished ? dates[lastIndex] : null,
      });
    }
    firstIndex = lastIndex + 1;
  }
  return yearlyReturns;
}

/** Returns the figures of a price series that has at least one point. */
export async function computePriceStatistics(series) {
  const { dates, prices } = series;
  const lastIndex = dates.length - 1;
  const durationMs = dates[lastIndex] - dates[0];
  const { highIndex, lowIndex, drawdown } = await findExtremes(prices);
  return {
    startDate: dates[0],
    endDate: dates[lastIndex],
    change: computeChange(prices[0], prices[lastIndex]),
    annualizedReturn: computeAnnualizedReturn(prices[0], prices[lastIndex], durationMs),
    volatility: prices[lowIndex] > 0 ? await computeVolatility(prices, durationMs) : null,
    maxDrawdown: drawdown && {
      ratio: drawdown.quotient - 1,
      peakDate: dates[drawdown.peakIndex],
      troughDate: dates[drawdown.troughIndex],
    },
    high: { price: prices[highIndex], date: dates[highIndex] },
    low: { price: prices[lowIndex], date: dates[lowIndex] },
    yearlyReturns: computeYearlyReturns(series),
  };
}
