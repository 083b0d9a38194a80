import { forEachSlice } from './slices';

// Beyond this magnitude, sums of squares and the widths of domains overflow.
const MAX_MAGNITUDE = 1e100;

/** Returns `{ min, max, missingCount }` of `values`. Without a number, `min` exceeds `max`. */
export async function measureValues(values) {
  const measures = { min: Infinity, max: -Infinity, missingCount: 0 };
  await forEachSlice(values.length, (startIndex, endIndex) => {
    let { min, max, missingCount } = measures;
    for (let index = startIndex; index < endIndex; index += 1) {
      const value = values[index];
      if (value === null) {
        missingCount += 1;
        continue;
      }
      if (value < min) min = value;
      if (value > max) max = value;
    }
    Object.assign(measures, { min, max, missingCount });
  });
  return measures;
}

const quoteNames = (names) => names.map((name) => `“${name}”`).join(', ');

export function describeNoNumbers(columnNames) {
  return `There are no numbers to draw in ${quoteNames(columnNames)}. Choose another column.`;
}

/** Returns the user's text for why values from `min` to `max` cannot be drawn, or undefined if they can. */
export function describeUndrawableRange({ min, max }, columnNames) {
  if (min > max) return describeNoNumbers(columnNames);
  const isTooLarge = min < -MAX_MAGNITUDE || max > MAX_MAGNITUDE;
  return isTooLarge ? `The numbers in ${quoteNames(columnNames)} are too large to draw.` : undefined;
}

/**
 * Returns the `counts`, `sums`, `mins` and `maxes` of the non-null `values` in each of `groupCount`
 * groups, and their total `missingCount`. Without `values` it counts rows.
 */
export async function computeGroupStatistics(groupIndexes, groupCount, values) {
  const counts = new Float64Array(groupCount);
  const sums = new Float64Array(groupCount);
  const mins = new Float64Array(groupCount).fill(Infinity);
  const maxes = new Float64Array(groupCount).fill(-Infinity);
  const statistics = { counts, sums, mins, maxes, missingCount: 0 };
  await forEachSlice(groupIndexes.length, (startIndex, endIndex) =>
    values
      ? accumulateValues(statistics, groupIndexes, values, startIndex, endIndex)
      : accumulateRows(counts, groupIndexes, startIndex, endIndex),
  );
  return statistics;
}

function accumulateRows(counts, groupIndexes, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 1) counts[groupIndexes[index]] += 1;
}

function accumulateValues(statistics, groupIndexes, values, startIndex, endIndex) {
  const { counts, sums, mins, maxes } = statistics;
  for (let index = startIndex; index < endIndex; index += 1) {
    const value = values[index];
    if (value === null) {
      statistics.missingCount += 1;
      continue;
    }
    const groupIndex = groupIndexes[index];
    counts[groupIndex] += 1;
    sums[groupIndex] += value;
    if (value < mins[groupIndex]) mins[groupIndex] = value;
    if (value > maxes[groupIndex]) maxes[groupIndex] = value;
  }
}

/** Returns `aggregate` for each group of `statistics`. Only the count of a group without numbers is not null. */
export async function listAggregates({ counts, sums, mins, maxes }, aggregate) {
  const sourceValues = { count: counts, sum: sums, avg: sums, min: mins, max: maxes }[aggregate];
  const aggregates = [];
  await forEachSlice(counts.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      if (counts[index] === 0 && aggregate !== 'count') aggregates.push(null);
      else aggregates.push(aggregate === 'avg' ? sums[index] / counts[index] : sourceValues[index]);
    }
  });
  return aggregates;
}
