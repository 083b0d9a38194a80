import { bisectLeft, range } from 'd3-array';

import { MAX_CHART_POINT_COUNT } from '../../utils/limits';

// A bucket contributes its minimum and its maximum, or one gap when it holds only nulls.
const POINTS_PER_BUCKET = 2;

function appendExtremes(indexes, values, startIndex, endIndex) {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  let min = Infinity;
  let max = -Infinity;
  for (let index = startIndex; index < endIndex; index += 1) {
    const value = values[index];
    if (value === null) continue;
    if (value < min) {
      min = value;
      minIndex = index;
    }
    if (value > max) {
      max = value;
      maxIndex = index;
    }
  }
  indexes.push(minIndex < maxIndex ? minIndex : maxIndex);
  if (minIndex !== maxIndex) indexes.push(minIndex < maxIndex ? maxIndex : minIndex);
}

/**
 * Returns the ascending indexes of at most `maxPointCount` (4 or more) points of
 * `values[startIndex..endIndex)`: both ends, and each bucket's minimum and maximum, so that spikes
 * survive. With the ascending `xValues`, buckets are equally wide instead of equally full, so that
 * a sparse stretch keeps its shape beside a dense one.
 */
export function sampleIndexes(
  values,
  maxPointCount = MAX_CHART_POINT_COUNT,
  startIndex = 0,
  endIndex = values.length,
  xValues = null,
) {
  if (endIndex - startIndex <= maxPointCount) return range(startIndex, endIndex);

  const firstInnerIndex = startIndex + 1;
  const lastIndex = endIndex - 1;
  const bucketCount = Math.max(1, Math.floor((maxPointCount - 2) / POINTS_PER_BUCKET));
  const xSpan = xValues ? xValues[lastIndex - 1] - xValues[firstInnerIndex] : 0;
  const findBucketEnd = (ratio) =>
    xSpan > 0 && ratio < 1
      ? bisectLeft(xValues, xValues[firstInnerIndex] + xSpan * ratio, firstInnerIndex, lastIndex)
      : firstInnerIndex + Math.round((lastIndex - firstInnerIndex) * ratio);

  const indexes = [startIndex];
  let bucketStart = firstInnerIndex;
  for (let bucketNumber = 1; bucketNumber <= bucketCount; bucketNumber += 1) {
    const bucketEnd = findBucketEnd(bucketNumber / bucketCount);
    if (bucketEnd > bucketStart) appendExtremes(indexes, values, bucketStart, bucketEnd);
    bucketStart = bucketEnd;
  }
  indexes.push(lastIndex);
  return indexes;
}
