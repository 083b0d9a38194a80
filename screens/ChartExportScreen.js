import { useCallback } from 'react';

import ChartExportForm from '../components/export/ChartExportForm';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { createChartRequest } from '../services/export/exportChart';

/** Exports a saved or draft `{ chart }`, or a ready `{ model, datasetId }`. */
const ChartExportScreen = ({ route }) => {
  const { chart, model, datasetId } = route.params;
  const { charts } = useServices();
  const query = useQuery(
    useCallback(async (options) => model ?? charts.loadChartModel(chart, options), [charts, chart, model]),
    ['datasets'],
  );

  if (query.data) {
    const request = model ? { kind: 'chart', datasetId, model } : createChartRequest(chart);
    return <ChartExportForm request={request} model={query.data} />;
  }
  return (
    <Screen title="Export chart">
      <QueryView
        query={query}
        loadingMessage="Drawing the chart…"
        errorTitle="The chart could not be drawn"
      />
    </Screen>
  );
};

export default ChartExportScreen;
