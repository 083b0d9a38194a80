import { useCallback, useMemo } from 'react';

import { resolveTitle } from '../analysis/charts/chartConfig';
import { useServices } from './contexts';
import { useQuery } from './useQuery';

/** Queries the model of `chart`, and adds its `defaultTitle`. A new name or title loads nothing. */
export function useChartModel(chart) {
  const { charts } = useServices();
  const { datasetId, type, filter, comparedSeries } = chart;
  const { title, ...config } = chart.config;
  const requestJson = JSON.stringify({ datasetId, type, config, filter, comparedSeries });
  const loadModel = useCallback(
    (options) => charts.loadChartModel(JSON.parse(requestJson), options),
    [charts, requestJson],
  );
  const query = useQuery(loadModel, ['datasets']);
  const loadedModel = query.data;
  const model = useMemo(
    () => loadedModel && { ...loadedModel, title: resolveTitle(title, loadedModel.title) },
    [loadedModel, title],
  );
  return { ...query, data: model, defaultTitle: loadedModel?.title };
}
