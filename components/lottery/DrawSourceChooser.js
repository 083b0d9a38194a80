import { useNavigation } from '@react-navigation/native';

import { useDatasets } from '../../hooks/useDataset';
import { useImportPicker } from '../../hooks/useImportPicker';
import Button from '../Button';
import CardList from '../CardList';
import DatasetCard from '../DatasetCard';
import EmptyState from '../EmptyState';
import ErrorBanner from '../ErrorBanner';
import QueryView from '../QueryView';
import Screen from '../Screen';
import Section from '../Section';
import BallRow from './BallRow';

const ILLUSTRATION = { game: { mainPick: 3, bonusPick: 1 }, draw: [7, 23, 41, 9], width: 240, maxSize: 52 };

/** The first step of an analysis: choosing a dataset of past draws, or importing one. */
const DrawSourceChooser = () => {
  const navigation = useNavigation();
  const query = useDatasets();
  const picker = useImportPicker({ nextRoute: 'LotteryAnalysis' });
  const importControls = (
    <>
      <ErrorBanner error={picker.error} />
      <Button label="Import past draws" icon="add" onPress={picker.pickFiles} />
    </>
  );

  const renderCard = (dataset) => (
    <DatasetCard
      dataset={dataset}
      onPress={() => navigation.navigate('LotteryAnalysis', { datasetId: dataset.id })}
    />
  );

  return (
    <Screen title="Lottery analysis" footer={query.data?.length > 0 && importControls}>
      <QueryView query={query}>
        {(datasets) =>
          datasets.length > 0 ? (
            <CardList
              items={datasets}
              renderCard={renderCard}
              header={<Section title="Choose the past draws" />}
            />
          ) : (
            <EmptyState
              illustration={<BallRow {...ILLUSTRATION} />}
              title="No draws yet"
              message="Import the results file of any lottery. Plotsheet finds its numbers and pools."
            >
              {importControls}
              <Button
                label="Simulate draws"
                variant="secondary"
                onPress={() => navigation.navigate('LotterySimulator', {})}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
};

export default DrawSourceChooser;
