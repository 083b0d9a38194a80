import { throwIfAborted, yieldToEventLoop } from '../../utils/cancellation';
import { getBatchRowCount } from '../rowBatches';

// A timer can take a whole frame on a phone, so several short slices share one.
const MAX_WORK_MS = 10;

/**
 * Awaits `handleBatch({ rows, progress, hasInvalidBytes })` for the rows of a sheet, regrouped so that
 * each batch suits one SQL statement over `columnCount` columns, and yields to the event loop as it goes.
 */
export async function forEachBatch(source, sheet, { columnCount, signal }, handleBatch) {
  // Each cell is both profiled and parsed, so a batch is half the usual size.
  const batchRowCount = getBatchRowCount(2 * columnCount);
  let rows = [];
  let hasInvalidBytes = false;
  let workStartMs = Date.now();

  async function yieldIfDue() {
    throwIfAborted(signal);
    if (Date.now() - workStartMs < MAX_WORK_MS) return;
    await yieldToEventLoop(signal);
    workStartMs = Date.now();
  }

  for (const slice of source.readBatches(sheet.index)) {
    rows = rows.concat(slice.rows);
    hasInvalidBytes ||= slice.hasInvalidBytes;
    await yieldIfDue();
    while (rows.length >= batchRowCount) {
      await handleBatch({ rows: rows.splice(0, batchRowCount), progress: slice.progress, hasInvalidBytes });
      await yieldIfDue();
    }
  }
  await handleBatch({ rows, progress: 1, hasInvalidBytes });
}
