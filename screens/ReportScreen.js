import { useCallback } from 'react';

import QueryView from '../components/QueryView';
import ReportForm from '../components/report/ReportForm';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

const ReportScreen = ({ route }) => {
  const { datasetId } = route.params;
  const { datasets, charts } = useServices();
  const loadSources = useCallback(
    async () => ({
      dataset: await datasets.getDataset(datasetId),
      // A report reads best in the order that its charts were made.
      charts: (await charts.listCharts()).filter((chart) => chart.datasetId === datasetId).reverse(),
    }),
    [datasets, charts, datasetId],
  );
  const query = useQuery(loadSources, ['datasets', 'charts']);

  if (query.data) return <ReportForm {...query.data} />;
  return (
    <Screen title="Report">
      <QueryView query={query} />
    </Screen>
  );
};

export default ReportScreen;
