import { useCallback, useRef } from 'react';

import { useServices } from './contexts';
import { useQuery } from './useQuery';

/**
 * Queries the row source of `view`, which must keep its identity between renders. The source and its
 * `dataset` keep theirs until the dataset's revision changes, so nothing drawn from them is redone.
 */
export function useRowSource(datasetId, view) {
  const { datasets, data } = useServices();
  const lastSourceRef = useRef(null);

  const loadSource = useCallback(
    async (options) => {
      const lastSource = lastSourceRef.current;
      const dataset = await datasets.getDataset(datasetId);
      const isUnchanged =
        lastSource?.dataset.id === dataset.id && lastSource.dataset.revision === dataset.revision;
      if (isUnchanged && lastSource.view === view) return lastSource;
      const source = await data.openRowSource(isUnchanged ? lastSource.dataset : dataset, view, options);
      lastSourceRef.current = source;
      return source;
    },
    [datasets, data, datasetId, view],
  );

  return useQuery(loadSource, ['datasets']);
}
