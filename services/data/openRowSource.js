import { bisectLeft } from 'd3-array';

import { throwIfAborted } from '../../utils/cancellation';
import { createLruCache } from '../../utils/createLruCache';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { pickEvenly } from '../../utils/pickEvenly';
import { getBatchRowCount } from '../rowBatches';

const MAX_PAGE_ROW_COUNT = 50;
// Enough for the tallest viewport at the smallest page size, 10 rows of 1,000 columns.
const MAX_CACHED_PAGE_COUNT = 12;

/** Returns the number that the user sees for a row: its rank among `allRowIndexes`, from 1. */
export function getRowNumber(allRowIndexes, rowIndex) {
  return bisectLeft(allRowIndexes, rowIndex) + 1;
}

/** Returns `{ getNumber(rowIndex), getIndex(rowNumber) }`. It reads nothing until a row has been deleted. */
export async function loadRowNumbering(views, dataset) {
  if (dataset.rowCount === dataset.nextRowIndex) {
    return { getNumber: (rowIndex) => rowIndex + 1, getIndex: (rowNumber) => rowNumber - 1 };
  }
  const rowIndexes = await views.loadRowIndexes(dataset, {});
  return {
    getNumber: (rowIndex) => getRowNumber(rowIndexes, rowIndex),
    getIndex: (rowNumber) => rowIndexes[rowNumber - 1],
  };
}

/**
 * Computes the row order of `view` once, and returns a source that reads it in pages. A `position`
 * is an offset into that order. A row is `{ index, number, cells }`.
 */
export async function openRowSource(views, dataset, view, { signal } = {}) {
  const rowIndexes = await views.loadRowIndexes(dataset, view, { signal });
  const numbering = await loadRowNumbering(views, dataset);
  const pageRowCount = Math.min(MAX_PAGE_ROW_COUNT, getBatchRowCount(dataset.columns.length));
  const pages = createLruCache(MAX_CACHED_PAGE_COUNT);
  const enqueueLoad = createTaskQueue();

  async function loadPage(pageIndex) {
    const cachedPage = pages.get(pageIndex);
    if (cachedPage) return cachedPage;
    const start = pageIndex * pageRowCount;
    const pageRowIndexes = rowIndexes.slice(start, start + pageRowCount);
    const rows = await views.loadRows(dataset, pageRowIndexes);
    // A row that was deleted since the order was computed leaves a gap instead of shifting the others.
    const page = rows.map((row) => [
      start + pageRowIndexes.indexOf(row.index),
      { ...row, number: numbering.getNumber(row.index) },
    ]);
    pages.set(pageIndex, page);
    return page;
  }

  /**
   * Resolves to the rows of pages `firstPageIndex` to `lastPageIndex`, as a Map by position. Requests
   * wait here, not in the database's queue, so that one whose `signal` aborts costs no query.
   */
  const loadPages = (firstPageIndex, lastPageIndex, options = {}) =>
    enqueueLoad(async () => {
      const entries = [];
      for (let pageIndex = firstPageIndex; pageIndex <= lastPageIndex; pageIndex += 1) {
        throwIfAborted(options.signal);
        entries.push(...(await loadPage(pageIndex)));
      }
      return new Map(entries);
    });

  const firstRows = await loadPages(0, 0, { signal });
  const spreadRows = await views.loadRows(dataset, pickEvenly(rowIndexes, pageRowCount));

  return {
    dataset,
    view,
    rowCount: rowIndexes.length,
    pageRowCount,
    firstRows,
    sampleCells: [...firstRows.values(), ...spreadRows].map(({ cells }) => cells),
    loadPages,
    /** Returns the position of the row numbered `rowNumber`, or -1 if the view lacks it. */
    findPosition: (rowNumber) => rowIndexes.indexOf(numbering.getIndex(rowNumber)),
  };
}
