import { yieldToEventLoop } from '../../../utils/cancellation';

// The slowest loop, which groups distinct texts, takes about 50 ms for this many rows in Hermes.
const SLICE_ROW_COUNT = 25_000;
const MAX_BLOCK_MS = 20;

let blockDurationMs = 0;

/** Calls `processSlice(startIndex, endIndex)` over `rowCount` rows, and yields before the work can block. */
export async function forEachSlice(rowCount, processSlice) {
  for (let startIndex = 0; startIndex < rowCount; startIndex += SLICE_ROW_COUNT) {
    const startTime = Date.now();
    processSlice(startIndex, Math.min(rowCount, startIndex + SLICE_ROW_COUNT));
    // The total carries over between calls, because a model runs several loops in a row.
    blockDurationMs += Date.now() - startTime;
    if (blockDurationMs >= MAX_BLOCK_MS) {
      blockDurationMs = 0;
      await yieldToEventLoop();
    }
  }
}
