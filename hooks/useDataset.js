import { useCallback } from 'react';

import { useServices } from './contexts';
import { useQuery } from './useQuery';

/** Queries the dataset with its columns. */
export function useDataset(datasetId) {
  const { datasets } = useServices();
  return useQuery(
    useCallback(() => datasets.getDataset(datasetId), [datasets, datasetId]),
    ['datasets'],
  );
}

/** Queries every dataset, most recently updated first. */
export function useDatasets() {
  return useQuery(useServices().datasets.listDatasets, ['datasets']);
}
