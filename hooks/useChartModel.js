import { useCallback } from 'react';

import { useServices } from './contexts';
import { useQuery } from './useQuery';

/** Queries the model of `chart`, which must keep its identity between renders. */
export function useChartModel(chart) {
  const { charts } = useServices();
  return useQuery(
    useCallback((options) => charts.loadChartModel(chart, options), [charts, chart]),
    ['datasets'],
  );
}
