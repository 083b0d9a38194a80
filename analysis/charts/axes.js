import { range } from 'd3-array';
import { format } from 'd3-format';
import { unixDay, utcHour, utcMinute, utcMonday, utcMonth, utcSecond, utcYear } from 'd3-time';

import { DAY_MS, formatDay, formatMonth, formatYear, SHORT_MONTH_NAMES } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';

// An axis is `{ domain: [min, max], ticks: [{ value, label }] }`.

const MAX_X_TICK_COUNT = 4;
const MAX_Y_TICK_COUNT = 5;
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const STEP_MANTISSAS = [1, 2, 2.5, 5];
// A fraction of the domain's width, which absorbs the rounding error of a quotient such as 1.1 / 0.1.
const DOMAIN_TOLERANCE = 1e-9;
const MIN_DOMAIN_WIDTH = 1e-300;
const YEAR_MS = 365.25 * DAY_MS;

const formatExponent = format('.13~e');
export const formatMonthDay = (date) => `${date.getUTCDate()} ${SHORT_MONTH_NAMES[date.getUTCMonth()]}`;
const formatMinute = (date) =>
  date % DAY_MS === 0 ? formatMonthDay(date) : date.toISOString().slice(11, 16);
const formatSecond = (date) => date.toISOString().slice(11, 19);

const TIME_INTERVALS = [
  [utcSecond, 1000, [1, 5, 15, 30], formatSecond],
  [utcMinute, 60_000, [1, 2, 5, 15, 30], formatMinute],
  [utcHour, 3_600_000, [1, 2, 3, 6, 12], formatMinute],
  [unixDay, DAY_MS, [1, 2, 4], formatMonthDay],
  [utcMonday, 7 * DAY_MS, [1, 2], formatMonthDay],
  [utcMonth, YEAR_MS / 12, [1, 2, 3, 4, 6], formatMonth],
  [utcYear, YEAR_MS, [1, 2, 4, 5, 10, 20, 25, 50, 100, 200, 500, 1000, 2000, 5000], formatYear],
].flatMap(([interval, unitMs, steps, formatTick]) =>
  steps.map((step) => ({ interval: interval.every(step), durationMs: unitMs * step, formatTick })),
);

// A zero-width domain would divide by zero in a scale.
function widenDomain(min, max, paddingRatio) {
  if (max - min > Math.max(Math.abs(max) * 1e-12, MIN_DOMAIN_WIDTH)) return [min, max];
  const padding = Math.abs(max) * paddingRatio > MIN_DOMAIN_WIDTH ? Math.abs(max) * paddingRatio : 1;
  return [min - padding, max + padding];
}

// Returns the round steps, ascending, from well below a fifth of `span` to above it.
function listRoundSteps(span, isInteger) {
  const exponent = Math.max(isInteger ? 0 : -Infinity, Math.floor(Math.log10(span)) - 1);
  return range(exponent, exponent + 3)
    .flatMap((power) => STEP_MANTISSAS.map((mantissa) => Number(`${mantissa}e${power}`)))
    .filter((step) => !isInteger || Number.isInteger(step));
}

const countTicks = ([first, last]) => last - first + 1;
const listMultiples = (first, last, step) =>
  range(first, last + 1).map((multiple) => Number((multiple * step).toPrecision(15)));

// All ticks share one suffix, unless it would take over two decimals to tell neighbours apart.
function createTickFormatter(step, maxMagnitude) {
  if (maxMagnitude < 1e-4 || maxMagnitude >= 1e18)
    return (value) => (value === 0 ? '0' : formatExponent(value));
  const exponent = Math.min(COMPACT_SUFFIXES.length - 1, Math.floor(Math.log10(maxMagnitude) / 3));
  const divisor = 1000 ** exponent;
  // 750 is easier to read than 0.75K.
  if (exponent <= 0 || step < divisor / 100 || (maxMagnitude < 1e4 && step < 1e3)) return formatNumber;
  return (value) => (value === 0 ? '0' : formatNumber(value / divisor) + COMPACT_SUFFIXES[exponent]);
}

function labelTicks(values, step, { scale = 1, prefix = '', suffix = '' }) {
  const maxMagnitude = Math.max(-values[0], values[values.length - 1]);
  const formatTick = createTickFormatter(step * scale, maxMagnitude * scale);
  // A word as the unit belongs in the subtitle; a sign fits beside each tick.
  const tickSuffix = suffix.startsWith(' ') ? '' : suffix;
  return values.map((value) => ({
    value,
    label: `${value < 0 ? '−' : ''}${prefix}${formatTick(Math.abs(value) * scale)}${tickSuffix}`,
  }));
}

/**
 * Returns a y axis whose four or five round ticks enclose `min` and `max`. `valueFormat.isInteger`
 * allows only whole ticks, and therefore fewer.
 */
export function buildValueAxis(min, max, valueFormat = {}) {
  const [low, high] = widenDomain(min, max, 0.1);
  const tolerance = (high - low) * DOMAIN_TOLERANCE;
  const findMultiples = (step) => [
    Math.floor((low + tolerance) / step),
    Math.ceil((high - tolerance) / step),
  ];
  const step = listRoundSteps(high - low, valueFormat.isInteger).find(
    (candidate) => countTicks(findMultiples(candidate)) <= MAX_Y_TICK_COUNT,
  );
  const values = listMultiples(...findMultiples(step), step);
  return { domain: [values[0], values[values.length - 1]], ticks: labelTicks(values, step, valueFormat) };
}

/**
 * Like `buildValueAxis`, but an end of the axis stops just past the data where the next tick is
 * far off, so that lines and points fill the plot.
 */
export function buildFittedAxis(min, max, valueFormat = {}) {
  const [low, high] = widenDomain(min, max, 0.1);
  const findMultiples = (step) => [Math.round(low / step), Math.round(high / step)];
  const step = listRoundSteps(high - low, valueFormat.isInteger).find(
    (candidate) => countTicks(findMultiples(candidate)) <= MAX_Y_TICK_COUNT,
  );
  const values = listMultiples(...findMultiples(step), step);
  if (values.length < MAX_Y_TICK_COUNT - 1) return buildValueAxis(min, max, valueFormat);
  const [firstTick, lastTick] = [values[0], values[values.length - 1]];
  const padding = step / 10;
  return {
    domain: [low < firstTick ? low - padding : firstTick, high > lastTick ? high + padding : lastTick],
    ticks: labelTicks(values, step, valueFormat),
  };
}

/** Returns an x axis of numbers. The options are a value format, and `isYear` omits separators and suffixes. */
export function buildNumberAxis(min, max, { isYear = false, ...valueFormat } = {}) {
  const domain = widenDomain(min, max, 1e-3);
  const [low, high] = domain;
  const tolerance = (high - low) * DOMAIN_TOLERANCE;
  const findMultiples = (step) => [
    Math.ceil((low - tolerance) / step),
    Math.floor((high + tolerance) / step),
  ];
  const step = listRoundSteps(high - low, isYear || valueFormat.isInteger).find(
    (candidate) => countTicks(findMultiples(candidate)) <= MAX_X_TICK_COUNT,
  );
  const values = listMultiples(...findMultiples(step), step);
  const ticks = isYear
    ? values.map((value) => ({ value, label: String(value) }))
    : labelTicks(values, step, valueFormat);
  return { domain, ticks };
}

/** Returns an x axis of dates, with ticks on calendar boundaries. */
export function buildTimeAxis(min, max) {
  if (min === max)
    return { domain: [min - DAY_MS, max + DAY_MS], ticks: [{ value: min, label: formatDay(min) }] };
  // Whole days get no ticks within a day.
  const minDurationMs = min % DAY_MS === 0 && max % DAY_MS === 0 ? DAY_MS : 0;
  const listDates = ({ interval }) => interval.range(Math.ceil(min), Math.floor(max) + 1);
  const timeInterval = TIME_INTERVALS.find(
    (candidate) =>
      candidate.durationMs >= Math.max(minDurationMs, (max - min) / (MAX_X_TICK_COUNT + 1)) &&
      listDates(candidate).length <= MAX_X_TICK_COUNT,
  );
  const tickDates = listDates(timeInterval);
  // A range shorter than a second may hold no boundary.
  if (tickDates.length === 0) tickDates.push(new Date(Math.ceil(min)));
  return {
    domain: [min, max],
    ticks: tickDates.map((date) => ({ value: date.getTime(), label: timeInterval.formatTick(date) })),
  };
}
