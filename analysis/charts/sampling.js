import { MAX_CHART_POINT_COUNT } from '../../utils/limits';

// A bucket contributes its minimum, its maximum and, when it is empty, one gap.
const POINTS_PER_BUCKET = 2;

/**
 * Returns the ascending indexes of at most `maxPointCount` points of `values[startIndex..endIndex)`:
 * both ends, and each bucket's minimum and maximum, so that spikes survive.
 */
export function sampleIndexes(
  values,
  maxPointCount = MAX_CHART_POINT_COUNT,
  startIndex = 0,
  endIndex = values.length,
) {
  const pointCount = endIndex - startIndex;
  if (pointCount <= maxPointCount)
    return Array.from({ length: pointCount }, (_, offset) => startIndex + offset);

  const bucketSize = Math.ceil((pointCount - 2) / Math.floor((maxPointCount - 2) / POINTS_PER_BUCKET));
  const indexes = [startIndex];
  for (let bucketStart = startIndex + 1; bucketStart < endIndex - 1; bucketStart += bucketSize) {
    const bucketEnd = Math.min(bucketStart + bucketSize, endIndex - 1);
    let minIndex = bucketStart;
    let maxIndex = bucketStart;
    let min = Infinity;
    let max = -Infinity;
    for (let index = bucketStart; index < bucketEnd; index += 1) {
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
    indexes.push(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) indexes.push(Math.max(minIndex, maxIndex));
  }
  indexes.push(endIndex - 1);
  return indexes;
}
