import { createRowParser } from '../analysis/values';
import { listRowsFrom, updateRows } from '../database/rowRepository';
import { yieldToEventLoop } from '../utils/cancellation';
import { forEachRange, mapInRanges } from '../utils/forEachRange';

// Keeps the JavaScript work on one batch under the 50 ms that an interface can wait.
const BATCH_CELL_COUNT = 10_000;
// Parsing a formatted cell can take 15 µs, so work that parses cells yields within a batch.
const PARSED_RANGE_CELL_COUNT = 1_000;

const getParsingOptions = (columnCount) => ({
  rangeLength: Math.ceil(PARSED_RANGE_CELL_COUNT / Math.max(1, columnCount)),
});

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

/** `rows.map(mapRow)` for a `mapRow` that parses `columnCount` cells. It yields to the event loop. */
export const mapRows = (rows, columnCount, mapRow) =>
  mapInRanges(rows, mapRow, getParsingOptions(columnCount));

/** Calls `handleRow({ index, cells })`, which may parse the cells, for each row in index order. */
export function forEachRow(executor, dataset, handleRow, options) {
  const handleBatch = (rows) =>
    forEachRange(
      rows.length,
      (startIndex, endIndex) => rows.slice(startIndex, endIndex).forEach(handleRow),
      getParsingOptions(dataset.columns.length),
    );
  return forEachRowBatch(executor, dataset, handleBatch, options);
}

/** Recomputes every row's parsed values from its cells, after `dataset.columns` changed. */
export function reparseRows(executor, dataset, options) {
  const parseRow = createRowParser(dataset.columns);
  const reparseRow = ({ index, cells }) => [index, cells, parseRow(cells)];
  const reparseBatch = async (rows) =>
    updateRows(executor, dataset.id, await mapRows(rows, dataset.columns.length, reparseRow));
  return forEachRowBatch(executor, dataset, reparseBatch, options);
}
