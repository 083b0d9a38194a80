import { useState } from 'react';

import Button from '../components/Button';
import SavedChartCard from '../components/charts/SavedChartCard';
import SavedChartMenu from '../components/charts/SavedChartMenu';
import DatasetPickerSheet from '../components/DatasetPickerSheet';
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
import { useQuery } from '../hooks/useQuery';

const ChartsScreen = ({ navigation }) => {
  const query = useQuery(useServices().charts.listCharts, ['charts', 'datasets']);
  const { data: datasets = [] } = useDatasets();
  const picker = useImportPicker({ nextRoute: 'ChartBuilder' });
  const [menuChart, setMenuChart] = useState(null);
  const [isChoosingDataset, setIsChoosingDataset] = useState(false);

  const renderCard = (chart) => (
    <SavedChartCard
      chart={chart}
      onPress={() => navigation.navigate('ChartBuilder', { chartId: chart.id })}
      onOpenMenu={() => setMenuChart(chart)}
    />
  );

  return (
    <Screen
      isTab
      title="Charts"
      actions={
        query.data?.length > 0 && (
          <IconButton icon="add" size={28} label="New chart" onPress={() => setIsChoosingDataset(true)} />
        )
      }
    >
      <QueryView query={query}>
        {(charts) =>
          charts.length === 0 ? (
            <EmptyState
              illustration={<EmptyIllustration />}
              title="No charts yet"
              message="Charts that you save appear here, and follow every change to their data."
            >
              <ErrorBanner error={picker.error} />
              {datasets.length > 0 ? (
                <Button label="New chart" icon="add" onPress={() => setIsChoosingDataset(true)} />
              ) : (
                <Button label="Chart a file" icon="add" onPress={picker.pickFiles} />
              )}
            </EmptyState>
          ) : (
            <SearchableCardList
              searchLabel="Search charts"
              items={charts}
              getSearchText={({ name, datasetName }) => `${name} ${datasetName}`}
              renderCard={renderCard}
            />
          )
        }
      </QueryView>
      {menuChart && <SavedChartMenu chart={menuChart} onClose={() => setMenuChart(null)} />}
      {isChoosingDataset && (
        <DatasetPickerSheet
          datasets={datasets}
          onChange={(datasetId) => navigation.navigate('ChartBuilder', { datasetId })}
          onClose={() => setIsChoosingDataset(false)}
        />
      )}
    </Screen>
  );
};

export default ChartsScreen;
