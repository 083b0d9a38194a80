import { useState } from 'react';

import Button from '../components/Button';
import DatasetCard from '../components/DatasetCard';
import DatasetMenu from '../components/DatasetMenu';
import EmptyIllustration from '../components/EmptyIllustration';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import IconButton from '../components/IconButton';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import SearchableCardList from '../components/SearchableCardList';
import { useServices } from '../hooks/contexts';
import { useDatasets } from '../hooks/useDataset';
import { useImportPicker } from '../hooks/useImportPicker';
import { useTask } from '../hooks/useTask';

const HomeScreen = ({ navigation }) => {
  const query = useDatasets();
  const picker = useImportPicker({ allowsMultiple: true });
  const { samples } = useServices();
  const sampleTask = useTask();
  const [menuDataset, setMenuDataset] = useState(null);

  const renderCard = (dataset) => (
    <DatasetCard
      dataset={dataset}
      onPress={() => navigation.navigate('Dataset', { datasetId: dataset.id })}
      onOpenMenu={() => setMenuDataset(dataset)}
    />
  );

  const headerActions = (
    <>
      {query.data?.length > 0 && !sampleTask.isRunning && (
        <Button label="Import" icon="add" isCompact onPress={picker.pickFiles} />
      )}
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen isTab title="Plotsheet" actions={headerActions}>
      <QueryView query={query}>
        {(datasets) =>
          datasets.length === 0 || sampleTask.isRunning ? (
            <EmptyState
              illustration={<EmptyIllustration />}
              title="No data yet"
              message="Import a CSV, XLSX or XLS file to chart, search and convert it."
            >
              <ErrorBanner error={picker.error ?? sampleTask.error} />
              <Button label="Import" icon="add" onPress={picker.pickFiles} />
              <Button
                label="Try sample data"
                variant="plain"
                isBusy={sampleTask.isRunning}
                onPress={() => sampleTask.run(samples.addSamples)}
              />
            </EmptyState>
          ) : (
            <SearchableCardList
              searchLabel="Search files"
              items={datasets}
              getSearchText={({ name, sheetName }) => `${name} ${sheetName ?? ''}`}
              header={picker.error && <ErrorBanner error={picker.error} />}
              renderCard={renderCard}
            />
          )
        }
      </QueryView>
      {menuDataset && <DatasetMenu dataset={menuDataset} onClose={() => setMenuDataset(null)} />}
    </Screen>
  );
};

export default HomeScreen;
