import { useMemo } from 'react';

import { getChartDefinition } from '../analysis/charts/registry';
import ChartTable from '../components/charts/ChartTable';
import EmptyState from '../components/EmptyState';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useChartModel } from '../hooks/useChartModel';
import { formatCount } from '../utils/formatNumber';

const ChartTableScreen = ({ route }) => {
  const query = useChartModel(route.params.chart);
  const model = query.data;
  const table = useMemo(
    () => (model && !model.emptyMessage ? getChartDefinition(model.type).buildTable(model) : null),
    [model],
  );
  return (
    <Screen
      title={model?.title ?? 'Table'}
      subtitle={table && [formatCount(table.rowCount, 'row'), model.subtitle].filter(Boolean).join(' · ')}
    >
      <QueryView query={query}>
        {() =>
          table ? (
            <ChartTable table={table} />
          ) : (
            <EmptyState icon="list-outline" title="Nothing to list" message={model.emptyMessage} />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default ChartTableScreen;
