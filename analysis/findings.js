import { max, mean, min, sum } from 'd3-array';
import { format } from 'd3-format';

import { DAY_MS, formatDate, formatDay } from '../utils/formatDate';
import { formatCount, formatInteger, formatRoundedNumber } from '../utils/formatNumber';
import { yieldIfDue } from '../utils/yieldIfDue';
import { isAdditive } from './charts/standard/aggregates';
import { formatKey } from './charts/standard/dimension';
import { formatShare } from './charts/standard/pie';
import { describeValue } from './describeValue';

// Each function returns one sentence for a report, or null when the data supports none.

const MAX_NAMED_COLUMN_COUNT = 3;
const formatPercentage = format(',.1%');

/** Names the largest slice of the pie `model`. */
export function describeLargestCategory(model) {
  if (model.emptyMessage || model.keys.length < 2) return null;
  const { dimension, keys, values, total, name } = model;
  const leaders = keys.filter((_, index) => values[index] === values[0]);
  const share = `${formatShare(values[0], total)} of ${name === 'Rows' ? 'the rows' : `“${name}”`}`;
  if (leaders.length > 1)
    return `By “${dimension.column.name}”, ${formatInteger(leaders.length)} categories tie as the largest, with ${share} each.`;
  return `By “${dimension.column.name}”, the largest category is ${formatKey(dimension, keys[0])}, with ${share}.`;
}

// A percentage of a change means nothing for a scale that passes through zero.
function describeDifference(difference, first, column, isPositiveScale) {
  if (column.format.isPercent) return `${formatRoundedNumber(difference * 100)} percentage points`;
  if (isPositiveScale && first > 0) return formatPercentage(difference / first);
  return describeValue(difference, column, 'rounded');
}

function describeChange(first, last, column, isPositiveScale) {
  if (first === last) return 'no change';
  const amount = describeDifference(Math.abs(last - first), first, column, isPositiveScale);
  return `${last > first ? 'up' : 'down'} ${amount}`;
}

// One pass over 200,000 values is as much as the interface can wait for.
async function runPass(computeResult) {
  await yieldIfDue();
  return computeResult();
}

/**
 * Describes how `values` of `column` change over the ascending `dates`. Amounts that add up are
 * compared between the two halves of the period, and levels between the first date and the last.
 */
export async function describePeriodChange(column, dates, values) {
  const pickDate = (date, index) => (values[index] === null ? null : date);
  const firstDate = await runPass(() => min(dates, pickDate));
  const lastDate = await runPass(() => max(dates, pickDate));
  if (firstDate === lastDate) return null;
  const isPositiveScale = await runPass(() => min(values) > 0);
  const describeAmount = (value) => describeValue(value, column, 'rounded');
  const pickBetween = (start, end) => (value, index) =>
    dates[index] !== null && dates[index] >= start && dates[index] < end ? value : null;

  const [firstDay, endDay] = [Math.floor(firstDate / DAY_MS), Math.floor(lastDate / DAY_MS) + 1];
  const dayCount = Math.floor((endDay - firstDay) / 2);
  const repeatsDay = (date, index) =>
    date !== null && Math.floor(date / DAY_MS) === Math.floor(dates[index - 1] / DAY_MS);
  const hasRepeatedDates = await runPass(() => dates.some(repeatsDay));
  if (isAdditive(column) && hasRepeatedDates && dayCount > 0) {
    const sumDaysFrom = (day) =>
      runPass(() => sum(values, pickBetween(day * DAY_MS, (day + dayCount) * DAY_MS)));
    const [first, last] = [await sumDaysFrom(firstDay), await sumDaysFrom(endDay - dayCount)];
    const days = dayCount === 1 ? 'day' : formatCount(dayCount, 'day');
    return `From ${formatDay(firstDate)} to ${formatDay(lastDate)}, “${column.name}” came to ${describeAmount(first)} in the first ${days} and ${describeAmount(last)} in the last ${days}: ${describeChange(first, last, column, isPositiveScale)}.`;
  }

  const computeMeanAt = (date) => runPass(() => mean(values, pickBetween(date, date + 1)));
  const [first, last] = [await computeMeanAt(firstDate), await computeMeanAt(lastDate)];
  return `${hasRepeatedDates ? 'On average, ' : ''}“${column.name}” went from ${describeAmount(first)} on ${formatDate(firstDate)} to ${describeAmount(last)} on ${formatDate(lastDate)}: ${describeChange(first, last, column, isPositiveScale)}.`;
}

/** `profiles` holds `{ column, rowCount, emptyCount }` for every column. */
export function describeMissingData(profiles) {
  const cellCount = sum(profiles, ({ rowCount }) => rowCount);
  if (cellCount === 0) return null;
  const incompleteProfiles = profiles
    .filter(({ emptyCount }) => emptyCount > 0)
    .sort((first, second) => second.emptyCount - first.emptyCount);
  if (incompleteProfiles.length === 0) return 'No values are missing.';
  const emptyCount = sum(incompleteProfiles, (profile) => profile.emptyCount);
  const columns = incompleteProfiles
    .slice(0, MAX_NAMED_COLUMN_COUNT)
    .map((profile) => `“${profile.column.name}” (${formatInteger(profile.emptyCount)})`);
  const location = incompleteProfiles.length > MAX_NAMED_COLUMN_COUNT ? 'most of all in' : 'in';
  return `${formatInteger(emptyCount)} of ${formatCount(cellCount, 'value')} ${emptyCount === 1 ? 'is' : 'are'} missing, ${location} ${columns.join(', ')}.`;
}
