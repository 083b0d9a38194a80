import { range } from 'd3-array';

import { DAY_MS } from '../../../utils/formatDate';
import { formatInteger } from '../../../utils/formatNumber';
import { choosePeriod, getNextPeriodStart, getPeriodStart } from './periods';
import { forEachSlice } from './slices';
import { measureValues } from './statistics';

// Sorting more groups than this would block the interface, and nobody reads that many.
const MAX_LISTED_GROUP_COUNT = 10_000;

// `indexesByValue` holds each value as it is written and each group's identity, which is itself a
// value of that group: its text in lower case, or the first day of its period.
function assignGroups({ keys, groupIndexes, indexesByValue, period, isText }, values, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 1) {
    let value = values[index];
    if (period && value !== null) value = Math.floor(value / DAY_MS) * DAY_MS;
    let groupIndex = indexesByValue.get(value);
    if (groupIndex === undefined) {
      const key = period && value !== null ? getPeriodStart(period, value) : value;
      const identity = isText ? key.toLowerCase() : key;
      const isIdentity = identity === value;
      groupIndex = (isIdentity ? undefined : indexesByValue.get(identity)) ?? keys.push(key) - 1;
      indexesByValue.set(value, groupIndex);
      if (!isIdentity) indexesByValue.set(identity, groupIndex);
    }
    groupIndexes[index] = groupIndex;
  }
}

async function resolvePeriod({ column, values }, period, maxPeriodCount) {
  if (column.type !== 'date') return undefined;
  if (period !== 'auto') return period;
  const { min, max } = await measureValues(values);
  return choosePeriod(min, max, maxPeriodCount);
}

/**
 * Groups the rows of `field` and returns `{ dimension, keys, groupIndexes }`, with the keys in order
 * of first appearance. Texts that differ only in case are one group, as they are in a search. Dates
 * group by `period`; 'auto' chooses one that gives about `maxPeriodCount` groups.
 */
export async function groupRows(field, { period: chosenPeriod = 'auto', maxPeriodCount = 16 } = {}) {
  const { column, values } = field;
  const period = await resolvePeriod(field, chosenPeriod, maxPeriodCount);
  const grouping = {
    keys: [],
    groupIndexes: new Int32Array(values.length),
    indexesByValue: new Map(),
    period,
    isText: column.type === 'text',
  };
  await forEachSlice(values.length, (startIndex, endIndex) =>
    assignGroups(grouping, values, startIndex, endIndex),
  );
  return { dimension: { column, period }, keys: grouping.keys, groupIndexes: grouping.groupIndexes };
}

/** Returns `{ keys, groupIndexes }` for the ascending `xValues`, by `period` or else by equal value. */
export async function groupSortedRows(xValues, period) {
  const keys = [];
  const groupIndexes = new Int32Array(xValues.length);
  let groupEnd = -Infinity;
  await forEachSlice(xValues.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const x = xValues[index];
      if (period ? x >= groupEnd : x > groupEnd) {
        const key = period ? getPeriodStart(period, x) : x;
        groupEnd = period ? getNextPeriodStart(period, key) : x;
        keys.push(key);
      }
      groupIndexes[index] = keys.length - 1;
    }
  });
  return { keys, groupIndexes };
}

/** Returns the user's text for a grouping that has too many groups to list, or undefined. */
export function describeExcessGroups({ dimension, keys }) {
  if (keys.length <= MAX_LISTED_GROUP_COUNT) return undefined;
  return `“${dimension.column.name}” has ${formatInteger(keys.length)} different values, and this chart can list ${formatInteger(MAX_LISTED_GROUP_COUNT)}. A ranking shows the largest.`;
}

/** Returns the indexes of `values` from the largest to the smallest, with nulls last and ties in order. */
export function sortIndexesDescending(values, indexes = range(values.length)) {
  const sortValues = values.map((value) => value ?? -Number.MAX_VALUE);
  return indexes.sort((first, second) => sortValues[second] - sortValues[first] || first - second);
}

/** Returns the group indexes in reading order: dates and numbers ascending, texts by descending `values`. */
export function orderGroups({ dimension, keys }, values) {
  const isText = dimension.column.type === 'text';
  return sortIndexesDescending(isText ? values : keys.map((key) => (key === null ? null : -key)));
}

/**
 * Takes the field `x` and `arrays` of the same rows, sorted by `x` in SQL. Returns
 * `{ xValues, arrays, skippedCount }` without the rows that have no x.
 */
export function dropRowsWithoutX({ values }, arrays) {
  const firstNullIndex = values[values.length - 1] === null ? values.indexOf(null) : values.length;
  const trimArray = (array) => (firstNullIndex < values.length ? array?.slice(0, firstNullIndex) : array);
  return {
    xValues: trimArray(values),
    arrays: arrays.map(trimArray),
    skippedCount: values.length - firstNullIndex,
  };
}
