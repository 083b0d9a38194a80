import { utcDay, utcYear } from 'd3-time';

import { DAY_MS, formatDay } from '../../utils/formatDate';

/** A range selects rows by date, both days included, or leaves out a number of the oldest rows. */
export const FULL_RANGE = { startDate: null, endDate: null, skippedRowCount: 0 };

export function isSameRange(range, otherRange) {
  return Object.keys(FULL_RANGE).every((key) => range[key] === otherRange[key]);
}

export function isInRange(date, { startDate, endDate }) {
  if (date === null) return startDate === null && endDate === null;
  return (startDate === null || date >= startDate) && (endDate === null || date < endDate + DAY_MS);
}

/** The range from the day of `date` on. */
export function createRangeFrom(date) {
  return { ...FULL_RANGE, startDate: utcDay.floor(date).getTime() };
}

/** The twelve months that end on `latestDate`. */
export function createYearRange(latestDate) {
  return createRangeFrom(utcYear.offset(latestDate, -1).getTime() + DAY_MS);
}

export function describeDateRange({ startDate, endDate }) {
  if (endDate === null) return `From ${formatDay(startDate)}`;
  return startDate === null ? `To ${formatDay(endDate)}` : `${formatDay(startDate)} – ${formatDay(endDate)}`;
}

/** Whether `range` starts before the lottery changed to its current pools and ends after that. */
export function spansPoolChange(range, currentPoolsRange) {
  if (!currentPoolsRange) return false;
  const changeDate = currentPoolsRange.startDate;
  if (changeDate === null) return range.skippedRowCount < currentPoolsRange.skippedRowCount;
  return (range.startDate ?? -Infinity) < changeDate && (range.endDate ?? Infinity) >= changeDate;
}
