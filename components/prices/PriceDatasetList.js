import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import Button from '../Button';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import PriceDatasetCard from './PriceDatasetCard';

/** The datasets that can be replayed. A press opens one in the Live chart. */
const PriceDatasetList = ({ onImport }) => {
  const navigation = useNavigation();
  const query = useQuery(useServices().prices.listPriceDatasets, ['datasets']);

  const renderCard = (dataset) => (
    // The key stops a recycled card from showing the previous dataset's prices.
    <PriceDatasetCard
      key={dataset.id}
      dataset={dataset}
      onPress={() => navigation.navigate('DatasetPrices', { datasetId: dataset.id })}
    />
  );

  return (
    <QueryView query={query}>
      {(datasets) =>
        datasets.length > 0 ? (
          <CardList items={datasets} renderCard={renderCard} />
        ) : (
          <EmptyState
            icon="pulse"
            title="No price history yet"
            message="Import a file with a date column and a price column, for a stock, a currency, a fund or a commodity."
          >
            <Button label="Import a CSV" icon="add" onPress={onImport} />
          </EmptyState>
        )
      }
    </QueryView>
  );
};

export default PriceDatasetList;
