import { bisectLeft, ticks } from 'd3-array';
import { utcTicks } from 'd3-time';

// A hint: round bin edges give between about four and twelve bins.
const TARGET_BIN_COUNT = 7;

/** Returns `{ min, max, median, distinctCount }` of the ascending, non-empty `values`. */
export function summarizeSortedValues(values) {
  let distinctCount = 1;
  for (let index = 1; index < values.length; index += 1) {
    if (values[index] !== values[index - 1]) distinctCount += 1;
  }
  const middle = (values.length - 1) / 2;
  return {
    min: values[0],
    max: values[values.length - 1],
    median: values[Math.floor(middle)] / 2 + values[Math.ceil(middle)] / 2,
    distinctCount,
  };
}

/**
 * Divides the ascending, non-empty `values` at round numbers, or at calendar boundaries with `isDate`.
 * Returns `{ start, end, count, min, max }` per bin. A bin holds `start` but not `end`, except that the
 * last holds the greatest value. `min` and `max` are those of its own values, if it has any.
 */
export function buildHistogram(values, isDate) {
  const min = values[0];
  const max = values[values.length - 1];
  const roundEdges = (isDate ? utcTicks : ticks)(min, max, TARGET_BIN_COUNT).map(Number);
  const starts = [min, ...roundEdges.filter((edge) => edge > min && edge < max)];
  const offsets = [...starts.map((start) => bisectLeft(values, start)), values.length];
  return starts.map((start, index) => {
    const count = offsets[index + 1] - offsets[index];
    const bounds = count > 0 && { min: values[offsets[index]], max: values[offsets[index + 1] - 1] };
    return { start, end: starts[index + 1] ?? max, count, ...bounds };
  });
}
