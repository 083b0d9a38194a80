import { listRowsByIndex } from '../database/rowRepository';
import { listViewCells, listViewRowIndexes, listViewValues } from '../database/viewRepository';
import { createLruCache } from '../utils/createLruCache';

// At 200,000 rows an entry takes about 2 MB for numbers and 10 MB for text.
const MAX_CACHED_ARRAY_COUNT = 12;

/** The `excludedRowIndex` of a view for charts and statistics, which leave a totals row out. */
export function getExcludedRowIndex(dataset) {
  return dataset.includesTotalsRow ? null : dataset.totalsRowIndex;
}

/**
 * Reads views of a dataset; see `database/viewRepository.js`. The arrays of one view are aligned
 * by position, and cached until the dataset's revision changes, so callers must not modify them.
 */
export function createViewService({ database }) {
  const cache = createLruCache(MAX_CACHED_ARRAY_COUNT);

  async function loadArray(listArray, kind, dataset, view, column) {
    const { filter, sort, excludedRowIndex } = view;
    const key = JSON.stringify([
      kind,
      dataset.id,
      dataset.revision,
      column?.id,
      filter,
      sort,
      excludedRowIndex,
    ]);
    const array = cache.get(key) ?? (await listArray(database, dataset, view, column));
    cache.set(key, array);
    return array;
  }

  return {
    loadRowIndexes: (dataset, view) => loadArray(listViewRowIndexes, 'rowIndexes', dataset, view),
    loadColumnValues: (dataset, view, column) => loadArray(listViewValues, 'values', dataset, view, column),
    loadColumnCells: (dataset, view, column) => loadArray(listViewCells, 'cells', dataset, view, column),
    loadRows: (dataset, rowIndexes) => listRowsByIndex(database, dataset.id, rowIndexes),
  };
}
