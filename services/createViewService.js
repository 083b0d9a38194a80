import { range } from 'd3-array';

import { isFilterEmpty } from '../analysis/filters';
import { listRowsByIndex } from '../database/rowRepository';
import { listViewCells, listViewRowIndexes, listViewValues } from '../database/viewRepository';
import { throwIfAborted } from '../utils/cancellation';
import { createLruCache } from '../utils/createLruCache';
import { createTaskQueue } from '../utils/createTaskQueue';
import { forEachRange } from '../utils/forEachRange';

// At 200,000 rows an entry takes about 2 MB for numbers and 10 MB for text.
const MAX_CACHED_ARRAY_COUNT = 16;
// Bounds the JSON that JavaScript parses in one block.
const SLICE_ROW_COUNT = 25_000;

/** The `excludedRowIndex` of a view for charts and statistics, which leave a totals row out. */
export function getExcludedRowIndex(dataset) {
  return dataset.includesTotalsRow ? null : dataset.totalsRowIndex;
}

function selectsConsecutiveRows(dataset, { filter, sort, excludedRowIndex = null }) {
  return (
    isFilterEmpty(filter) && !sort && excludedRowIndex === null && dataset.rowCount === dataset.nextRowIndex
  );
}

// `values` are aligned with the ascending `rowIndexes`; the result is aligned with `sortedRowIndexes`.
async function reorderValues(values, rowIndexes, sortedRowIndexes) {
  const positionsByRowIndex = new Int32Array((rowIndexes[rowIndexes.length - 1] ?? 0) + 1);
  for (let position = 0; position < rowIndexes.length; position += 1) {
    positionsByRowIndex[rowIndexes[position]] = position;
  }
  const sortedValues = [];
  const appendValues = (start, end) => {
    for (let position = start; position < end; position += 1) {
      sortedValues.push(values[positionsByRowIndex[sortedRowIndexes[position]]]);
    }
  };
  await forEachRange(sortedRowIndexes.length, appendValues, { rangeLength: SLICE_ROW_COUNT });
  return sortedValues;
}

/**
 * Reads views of a dataset; see `database/viewRepository.js`. The arrays of one view are aligned
 * by position, and cached until the dataset's revision changes, so callers must not modify them.
 */
export function createViewService({ database }) {
  const cache = createLruCache(MAX_CACHED_ARRAY_COUNT);
  const enqueueScan = createTaskQueue();

  async function loadCached(kind, dataset, { filter, sort, excludedRowIndex }, readArray) {
    const viewKey = [isFilterEmpty(filter) ? null : filter, sort, excludedRowIndex];
    const key = JSON.stringify([kind, dataset.id, dataset.revision, viewKey]);
    const array = cache.get(key) ?? (await readArray());
    cache.set(key, array);
    return array;
  }

  // A query cannot be interrupted, so scans wait here, where one whose `signal` aborts is dropped.
  const loadRowIndexes = (dataset, view, { signal } = {}) =>
    loadCached('rowIndexes', dataset, view, () =>
      enqueueScan(() => {
        throwIfAborted(signal);
        if (selectsConsecutiveRows(dataset, view)) return range(dataset.rowCount);
        return listViewRowIndexes(database, dataset, view);
      }),
    );

  // The view is sorted once, for its row indexes, and every column follows that order.
  async function readColumn(listSlice, dataset, view, column) {
    const slices = [];
    for (let start = 0; start < dataset.nextRowIndex; start += SLICE_ROW_COUNT) {
      slices.push(await listSlice(database, dataset, view, column, { start, end: start + SLICE_ROW_COUNT }));
    }
    const values = [].concat(...slices);
    if (!view.sort) return values;
    const rowIndexes = await loadRowIndexes(dataset, { ...view, sort: undefined });
    return reorderValues(values, rowIndexes, await loadRowIndexes(dataset, view));
  }

  return {
    loadRowIndexes,
    loadColumnValues: (dataset, view, column) =>
      loadCached(['values', column.id], dataset, view, () =>
        readColumn(listViewValues, dataset, view, column),
      ),
    loadColumnCells: (dataset, view, column) =>
      loadCached(['cells', column.id], dataset, view, () => readColumn(listViewCells, dataset, view, column)),
    loadRows: (dataset, rowIndexes) => listRowsByIndex(database, dataset.id, rowIndexes),
  };
}
