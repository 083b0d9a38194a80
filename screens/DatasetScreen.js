import { useCallback } from 'react';

import Button from '../components/Button';
import ChartSuggestions from '../components/charts/ChartSuggestions';
import PreviewTable from '../components/PreviewTable';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { formatCount } from '../utils/formatNumber';

const PAGE_ROW_COUNT = 50;

const DatasetScreen = ({ navigation, route }) => {
  const { datasetId } = route.params;
  const { datasets, views } = useServices();
  const loadFirstPage = useCallback(async () => {
    const dataset = await datasets.getDataset(datasetId);
    const rowIndexes = await views.loadRowIndexes(dataset, {});
    return { dataset, rows: await views.loadRows(dataset, rowIndexes.slice(0, PAGE_ROW_COUNT)) };
  }, [datasets, views, datasetId]);
  const query = useQuery(loadFirstPage, ['datasets']);
  const dataset = query.data?.dataset;

  return (
    <Screen
      title={dataset?.name ?? 'Dataset'}
      subtitle={
        dataset &&
        `${formatCount(dataset.rowCount, 'row')} · ${formatCount(dataset.columns.length, 'column')}`
      }
      footer={<Button label="Chart" onPress={() => navigation.navigate('ChartBuilder', { datasetId })} />}
    >
      <QueryView query={query}>
        {({ rows }) => (
          <ScrollContent>
            <ChartSuggestions dataset={dataset} />
            <PreviewTable columns={dataset.columns} rows={rows.map(({ cells }) => cells)} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default DatasetScreen;
