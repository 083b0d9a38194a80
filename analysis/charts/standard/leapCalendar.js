import { DAY_MS, formatDay } from '../../../utils/formatDate';
import { buildTimeAxis } from '../axes';

// Every year is laid on a leap calendar, so that 29 February is day 60 and 1 March is always day 61.

export const DAY_COUNT = 366;
const LEAP_YEAR = 2000;
const LEAP_DAY = 60;
const DAY_ZERO_MS = Date.UTC(LEAP_YEAR, 0, 0);

const toLeapYearDate = (day) => DAY_ZERO_MS + day * DAY_MS;
const removeYear = (text) => text.replace(` ${LEAP_YEAR}`, '');

/** Returns the leap calendar's day for `dayStart`, in the year from `yearStart` to `nextYearStart`. */
export function getLeapDay(dayStart, yearStart, nextYearStart) {
  const day = (dayStart - yearStart) / DAY_MS + 1;
  const isLeapYear = nextYearStart - yearStart === DAY_COUNT * DAY_MS;
  return isLeapYear || day < LEAP_DAY ? day : day + 1;
}

/** Returns the date that `day` of the leap calendar has in `year`. */
export function getDateInYear(year, day) {
  return new Date(toLeapYearDate(day)).setUTCFullYear(year);
}

/** Formats day 61 as "1 Mar". */
export function formatLeapDay(day) {
  return removeYear(formatDay(toLeapYearDate(day)));
}

/** Returns an x axis over the days from `min` to `max`, labelled with months or, when they are few, days. */
export function buildLeapDayAxis(min, max) {
  const { ticks } = buildTimeAxis(toLeapYearDate(min), toLeapYearDate(max));
  return {
    domain: [min, max],
    ticks: ticks.map(({ value, label }) => ({
      value: (value - DAY_ZERO_MS) / DAY_MS,
      label: removeYear(label),
    })),
  };
}
