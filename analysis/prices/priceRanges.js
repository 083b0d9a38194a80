import { bisectRight } from 'd3-array';
import { utcMonth, utcYear } from 'd3-time';

import { DAY_MS } from '../../utils/formatDate';

// One month before 31 March is the last day of February.
function subtractMonths(epochMs, monthCount) {
  const monthStart = utcMonth.floor(epochMs);
  const targetMonthStart = utcMonth.offset(monthStart, -monthCount);
  const lastDay = utcMonth.offset(targetMonthStart, 1) - DAY_MS;
  return Math.min(targetMonthStart.getTime() + (epochMs - monthStart), lastDay + (epochMs % DAY_MS));
}

export const PRICE_RANGES = [
  { value: '1M', description: '1 month', getStartDate: (endDate) => subtractMonths(endDate, 1) },
  { value: '6M', description: '6 months', getStartDate: (endDate) => subtractMonths(endDate, 6) },
  { value: 'YTD', description: 'Year to date', getStartDate: (endDate) => utcYear.floor(endDate) - 1 },
  { value: '1Y', description: '1 year', getStartDate: (endDate) => subtractMonths(endDate, 12) },
  { value: '5Y', description: '5 years', getStartDate: (endDate) => subtractMonths(endDate, 60) },
  { value: 'All', description: 'All dates', getStartDate: () => -Infinity },
];

/**
 * Returns `{ range, availableRanges, startDate }` for a history from `firstDate` to `lastDate`.
 * A range that is longer than the history is unavailable, and gives way to 'All'.
 */
export function resolveRange(requestedRange, firstDate, lastDate) {
  const ranges = PRICE_RANGES.filter(
    ({ value, getStartDate }) => value === 'All' || getStartDate(lastDate) >= firstDate,
  );
  const { value, getStartDate } =
    ranges.find((range) => range.value === requestedRange) ?? ranges[ranges.length - 1];
  return {
    range: value,
    availableRanges: ranges.map((range) => range.value),
    startDate: Math.max(firstDate, getStartDate(lastDate)),
  };
}

/** Returns the index of the price in force on `date`: the last one on or before it, or else 0. */
export function findIndexAtDate(dates, date) {
  return Math.max(0, bisectRight(dates, date) - 1);
}
