import { tickStep, ticks } from 'd3-array';
import { format, precisionPrefix } from 'd3-format';
import { utcDay, utcHour, utcMinute, utcMonday, utcMonth, utcSecond, utcYear } from 'd3-time';

import { DAY_MS, formatDay, SHORT_MONTH_NAMES } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';

// An axis is `{ domain: [min, max], ticks: [{ value, label }] }`.

const MAX_X_TICK_COUNT = 4;
const MAX_Y_TICK_COUNT = 5;
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const YEAR_MS = 365.25 * DAY_MS;

const formatYear = (date) => String(date.getUTCFullYear());
const formatMonth = (date) => `${SHORT_MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
const formatMonthDay = (date) => `${date.getUTCDate()} ${SHORT_MONTH_NAMES[date.getUTCMonth()]}`;
const formatMinute = (date) =>
  date % DAY_MS === 0 ? formatMonthDay(date) : date.toISOString().slice(11, 16);
const formatSecond = (date) => date.toISOString().slice(11, 19);

const TIME_INTERVALS = [
  [utcSecond, 1000, [1, 5, 15, 30], formatSecond],
  [utcMinute, 60_000, [1, 2, 5, 15, 30], formatMinute],
  [utcHour, 3_600_000, [1, 2, 3, 6, 12], formatMinute],
  [utcDay, DAY_MS, [1, 2, 4], formatMonthDay],
  [utcMonday, 7 * DAY_MS, [1, 2], formatMonthDay],
  [utcMonth, YEAR_MS / 12, [1, 2, 3, 6], formatMonth],
  [utcYear, YEAR_MS, [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 5000], formatYear],
].flatMap(([interval, unitMs, steps, formatTick]) =>
  steps.map((step) => ({ interval: interval.every(step), durationMs: unitMs * step, formatTick })),
);

// A zero-width domain would divide by zero in a scale.
function widenDomain(min, max, padding) {
  return max - min > Math.abs(max) * 1e-12 ? [min, max] : [min - padding, max + padding];
}

// All ticks share one suffix, with the digits that tell neighbours apart: 1.20K, 1.25K.
function createTickFormatter(step, maxMagnitude) {
  const exponent = Math.max(0, Math.floor(Math.log10(maxMagnitude) / 3));
  if (maxMagnitude < 1e-4 || exponent >= COMPACT_SUFFIXES.length) return format('.6~e');
  if (exponent === 0 || precisionPrefix(step, maxMagnitude) > 2) return formatNumber;
  return (value) => (value === 0 ? '0' : formatNumber(value / 1000 ** exponent) + COMPACT_SUFFIXES[exponent]);
}

/** Returns a y axis whose round ticks enclose `min` and `max`. */
export function buildValueAxis(min, max, { scale = 1, prefix = '', suffix = '' } = {}) {
  const [low, high] = widenDomain(min, max, Math.abs(max) / 10 || 1);
  const step = [6, 5, 4, 3, 2, 1]
    .map((count) => tickStep(low, high, count))
    .find((candidate) => Math.ceil(high / candidate) - Math.floor(low / candidate) <= MAX_Y_TICK_COUNT);
  const firstMultiple = Math.floor(low / step);
  const values = Array.from(
    { length: Math.ceil(high / step) - firstMultiple + 1 },
    (_, index) => (firstMultiple + index) * step,
  );
  const domain = [values[0], values[values.length - 1]];
  const formatTick = createTickFormatter(step * scale, Math.max(-domain[0], domain[1]) * scale);
  // A word as the unit belongs in the subtitle; a sign fits beside each tick.
  const tickSuffix = suffix.startsWith(' ') ? '' : suffix;
  const formatLabel = (value) =>
    `${value < 0 ? '−' : ''}${prefix}${formatTick(Math.abs(value) * scale)}${tickSuffix}`;
  return { domain, ticks: values.map((value) => ({ value, label: formatLabel(value) })) };
}

/** Returns an x axis of numbers. `isYear` omits separators and suffixes. */
export function buildNumberAxis(min, max, { isYear = false } = {}) {
  const domain = widenDomain(min, max, Math.abs(max) / 1e3 || 1);
  const tickCount = [4, 3, 2, 1].find((count) => ticks(...domain, count).length <= MAX_X_TICK_COUNT);
  const values = ticks(...domain, tickCount).filter((value) => !isYear || Number.isInteger(value));
  const formatTick = isYear
    ? String
    : createTickFormatter(tickStep(...domain, tickCount), Math.max(-domain[0], domain[1]));
  return { domain, ticks: values.map((value) => ({ value, label: formatTick(value) })) };
}

/** Returns an x axis of dates, with ticks on calendar boundaries. */
export function buildTimeAxis(min, max) {
  if (min === max)
    return { domain: [min - DAY_MS, max + DAY_MS], ticks: [{ value: min, label: formatDay(min) }] };
  // Whole days get no ticks within a day.
  const minDurationMs = min % DAY_MS === 0 && max % DAY_MS === 0 ? DAY_MS : 0;
  const listDates = ({ interval }) => interval.range(min, max + 1);
  const timeInterval = TIME_INTERVALS.find(
    (candidate) =>
      candidate.durationMs >= Math.max(minDurationMs, (max - min) / (MAX_X_TICK_COUNT + 1)) &&
      listDates(candidate).length <= MAX_X_TICK_COUNT,
  );
  const tickDates = listDates(timeInterval);
  return {
    domain: [min, max],
    ticks: tickDates.map((date) => ({ value: date.getTime(), label: timeInterval.formatTick(date) })),
  };
}
