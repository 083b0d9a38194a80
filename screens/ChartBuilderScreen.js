import { useCallback } from 'react';

import { getChartDefinition } from '../analysis/charts/registry';
import { createInitialConfig, suggestCharts } from '../analysis/charts/suggestCharts';
import ChartEditor from '../components/chartBuilder/ChartEditor';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

function createDraft({ datasetId, type, config, filter = null, comparedSeries = [] }, profile) {
  const choice = type ? { type, config } : (suggestCharts(profile)[0] ?? { type: 'single' });
  const initialConfig = choice.config ?? createInitialConfig(getChartDefinition(choice.type), profile);
  return { datasetId, filter, comparedSeries, type: choice.type, config: initialConfig };
}

/** Opens the saved chart `chartId`, or a draft from `{ datasetId, type, config, filter, comparedSeries }`. */
const ChartBuilderScreen = ({ route: { params } }) => {
  const { datasets, charts } = useServices();
  const loadBuilder = useCallback(async () => {
    const savedChart = params.chartId && (await charts.getChart(params.chartId));
    const dataset = await datasets.getDataset((savedChart ?? params).datasetId);
    const profile = await charts.loadProfile(dataset);
    return { dataset, profile, initialChart: savedChart ?? createDraft(params, profile) };
  }, [charts, datasets, params]);
  const query = useQuery(loadBuilder, ['datasets']);

  if (query.data)
    return <ChartEditor {...query.data} startsWithSettings={!params.chartId && !params.config} />;
  return (
    <Screen title="Chart">
      <QueryView query={query} errorTitle="The chart could not be opened" />
    </Screen>
  );
};

export default ChartBuilderScreen;
