import { yieldIfDue } from './yieldIfDue';

const DEFAULT_RANGE_LENGTH = 250;

/**
 * Calls `handleRange(startIndex, endIndex)` for consecutive ranges from 0 to `count`, and yields to
 * the event loop between them when that is due. Cheap items can take a larger `rangeLength`.
 */
export async function forEachRange(count, handleRange, options = {}) {
  const { signal, onProgress, rangeLength = DEFAULT_RANGE_LENGTH } = options;
  for (let startIndex = 0; startIndex < count; startIndex += rangeLength) {
    const endIndex = Math.min(count, startIndex + rangeLength);
    handleRange(startIndex, endIndex);
    onProgress?.(endIndex / count);
    await yieldIfDue(signal);
  }
}

/** `items.map(mapItem)`, yielding to the event loop as `forEachRange` does. */
export async function mapInRanges(items, mapItem, options) {
  const results = [];
  function mapRange(startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index += 1) results.push(mapItem(items[index], index));
  }
  await forEachRange(items.length, mapRange, options);
  return results;
}
