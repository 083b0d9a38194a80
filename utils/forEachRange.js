import { yieldIfDue } from './yieldIfDue';

const RANGE_LENGTH = 250;

/** Calls `handleRange(startIndex, endIndex)` for consecutive ranges from 0 to `count`, yielding between them. */
export async function forEachRange(count, handleRange, { signal, onProgress } = {}) {
  for (let startIndex = 0; startIndex < count; startIndex += RANGE_LENGTH) {
    handleRange(startIndex, Math.min(count, startIndex + RANGE_LENGTH));
    onProgress?.(startIndex / count);
    await yieldIfDue(signal);
  }
}
