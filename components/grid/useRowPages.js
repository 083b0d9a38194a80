import { useCallback } from 'react';

import { useQuery } from '../../hooks/useQuery';

/** Loads the pages of `source` that hold positions `[start, end)`. Returns `{ getRow(position), error, reload }`. */
export function useRowPages(source, start, end) {
  const firstPageIndex = Math.floor(start / source.pageRowCount);
  const lastPageIndex = Math.floor(end / source.pageRowCount);
  const { data, error, reload } = useQuery(
    useCallback(
      async (options) => ({ source, rows: await source.loadPages(firstPageIndex, lastPageIndex, options) }),
      [source, firstPageIndex, lastPageIndex],
    ),
  );
  // After an edit the previous rows stay drawn until their replacements load, but not after a new sort.
  const rows = data?.source.view === source.view ? data.rows : undefined;
  return { getRow: (position) => source.firstRows.get(position) ?? rows?.get(position), error, reload };
}
