import { useCallback } from 'react';

import DatasetPriceChart from '../components/prices/DatasetPriceChart';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

/** The Live chart of the dataset `datasetId`. */
const DatasetPricesScreen = ({ route }) => {
  const { prices } = useServices();
  const { datasetId } = route.params;
  const query = useQuery(
    useCallback(() => prices.loadLiveDraft(datasetId), [prices, datasetId]),
    ['datasets'],
  );

  if (query.data) return <DatasetPriceChart key={query.data.dataset.id} {...query.data} />;
  return (
    <Screen title="Live chart">
      <QueryView
        query={query}
        loadingMessage="Drawing the chart…"
        errorTitle="The chart could not be opened"
      />
    </Screen>
  );
};

export default DatasetPricesScreen;
