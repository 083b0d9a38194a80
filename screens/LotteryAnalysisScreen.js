import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import IconButton from '../components/IconButton';
import AnalysisView from '../components/lottery/AnalysisView';
import DrawSourceChooser from '../components/lottery/DrawSourceChooser';
import ExportResultsButton from '../components/lottery/ExportResultsButton';
import ProgressQueryView from '../components/lottery/ProgressQueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useProgressQuery } from '../hooks/useProgressQuery';

const DatasetAnalysis = ({ datasetId }) => {
  const navigation = useNavigation();
  const { lottery } = useServices();
  const query = useProgressQuery(
    useCallback((options) => lottery.analyzeDataset(datasetId, options), [lottery, datasetId]),
    ['datasets', 'lottery'],
  );
  const { dataset, config, results, invalidRows } = query.data ?? {};
  const openSettings = () => navigation.navigate('LotterySettings', { dataset, config });

  const actions = dataset && (
    <>
      {results?.draws.count > 0 && (
        <ExportResultsButton
          name={dataset.name}
          results={results}
          datasetId={datasetId}
          invalidRowCount={invalidRows.length}
        />
      )}
      <IconButton icon="options-outline" label="Columns and pools" onPress={openSettings} />
    </>
  );

  return (
    <Screen title="Lottery analysis" subtitle={dataset?.name} actions={actions}>
      <ProgressQueryView
        query={query}
        label="Counting the draws…"
        errorTitle="The draws could not be analysed"
      >
        {(analysis) => <AnalysisView analysis={analysis} onOpenSettings={openSettings} />}
      </ProgressQueryView>
    </Screen>
  );
};

/** Analyses the dataset `datasetId`, or without one lets the user choose. */
const LotteryAnalysisScreen = ({ route: { params } }) =>
  params?.datasetId ? <DatasetAnalysis datasetId={params.datasetId} /> : <DrawSourceChooser />;

export default LotteryAnalysisScreen;
