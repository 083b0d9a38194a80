import { unixDay, utcMonday, utcMonth, utcYear } from 'd3-time';

import { DAY_MS, formatDay, formatMonth, formatYear } from '../../../utils/formatDate';

const formatQuarter = (epochMs) =>
  `Q${Math.floor(new Date(epochMs).getUTCMonth() / 3) + 1} ${formatYear(epochMs)}`;

// From the shortest to the longest. `dayCount` is approximate.
const PERIODS = {
  day: { label: 'Day', interval: unixDay, dayCount: 1, formatStart: formatDay },
  week: {
    label: 'Week',
    interval: utcMonday,
    dayCount: 7,
    formatStart: (start) => `Week of ${formatDay(start)}`,
  },
  month: { label: 'Month', interval: utcMonth, dayCount: 30.5, formatStart: formatMonth },
  quarter: { label: 'Quarter', interval: utcMonth.every(3), dayCount: 91.5, formatStart: formatQuarter },
  year: { label: 'Year', interval: utcYear, dayCount: 366, formatStart: formatYear },
};

export const AUTO_CHOICE = { value: 'auto', label: 'Automatic' };
export const PERIOD_CHOICES = [
  AUTO_CHOICE,
  ...Object.entries(PERIODS).map(([value, { label }]) => ({ value, label })),
];

export function getPeriodStart(period, epochMs) {
  return period === 'day' ? Math.floor(epochMs / DAY_MS) * DAY_MS : +PERIODS[period].interval.floor(epochMs);
}

export function getNextPeriodStart(period, start) {
  return period === 'day' ? start + DAY_MS : +PERIODS[period].interval.offset(start, 1);
}

export function formatPeriod(period, start) {
  return PERIODS[period].formatStart(start);
}

/** Returns the shortest period that divides the dates from `min` to `max` into about `maxCount` or fewer. */
export function choosePeriod(min, max, maxCount) {
  const dayCount = (max - min) / DAY_MS;
  return Object.keys(PERIODS).find((period) => dayCount / PERIODS[period].dayCount < maxCount) ?? 'year';
}
