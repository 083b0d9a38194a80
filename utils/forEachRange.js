import { yieldToEventLoop } from './cancellation';

const RANGE_LENGTH = 100;
const MAX_BLOCK_MS = 25;

/**
 * Calls `handleRange(startIndex, endIndex)` for consecutive ranges from 0 to `count`, and yields to
 * the event loop after every `MAX_BLOCK_MS`. It suits work whose cost per item varies widely.
 */
export async function forEachRange(count, handleRange, { signal, onProgress } = {}) {
  let blockStartTime = Date.now();
  for (let startIndex = 0; startIndex < count; startIndex += RANGE_LENGTH) {
    handleRange(startIndex, Math.min(count, startIndex + RANGE_LENGTH));
    if (Date.now() - blockStartTime >= MAX_BLOCK_MS) {
      onProgress?.(startIndex / count);
      await yieldToEventLoop(signal);
      blockStartTime = Date.now();
    }
  }
  // The next step must not add its first block to the last one of this step.
  if (count > RANGE_LENGTH) await yieldToEventLoop(signal);
}

/** Returns `options` with an `onProgress` that reports 0 to 1 as `start` to `end`. */
export function scaleProgress(options = {}, start, end) {
  return { ...options, onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)) };
}
