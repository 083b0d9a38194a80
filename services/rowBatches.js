import { createRowParser } from '../analysis/values';
import { listRowsFrom, updateRows } from '../database/rowRepository';
import { yieldToEventLoop } from '../utils/cancellation';

// Keeps the JavaScript work on one batch under the 50 ms that an interface can wait.
const BATCH_CELL_COUNT = 10_000;

export function getBatchRowCount(columnCount) {
  return Math.max(1, Math.floor(BATCH_CELL_COUNT / Math.max(1, columnCount)));
}

/** Awaits `handleBatch(rows)` for each batch of `{ index, cells }` rows, in index order. */
export async function forEachRowBatch(executor, dataset, handleBatch, { signal, onProgress } = {}) {
  const limit = getBatchRowCount(dataset.columns.length);
  let readRowCount = 0;
  let rows = await listRowsFrom(executor, dataset.id, 0, limit);
  while (rows.length > 0) {
    await handleBatch(rows);
    readRowCount += rows.length;
    onProgress?.(readRowCount / dataset.rowCount);
    await yieldToEventLoop(signal);
    rows = await listRowsFrom(executor, dataset.id, rows[rows.length - 1].index + 1, limit);
  }
}

/** Recomputes every row's parsed values from its cells, after `dataset.columns` changed. */
export function reparseRows(executor, dataset, options) {
  const parseRow = createRowParser(dataset.columns);
  const reparseBatch = (rows) =>
    updateRows(
      executor,
      dataset.id,
      rows.map(({ index, cells }) => [index, cells, parseRow(cells)]),
    );
  return forEachRowBatch(executor, dataset, reparseBatch, options);
}
