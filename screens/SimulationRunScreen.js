import { useCallback } from 'react';

import { getDrawLabel } from '../analysis/lottery/descriptions';
import { getDraw } from '../analysis/lottery/draws';
import { getGameName } from '../analysis/lottery/game';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import CopySeedButton from '../components/lottery/CopySeedButton';
import ExportResultsButton from '../components/lottery/ExportResultsButton';
import HeroCard from '../components/lottery/HeroCard';
import LotteryResults from '../components/lottery/LotteryResults';
import ProgressQueryView from '../components/lottery/ProgressQueryView';
import ProgressPanel from '../components/ProgressPanel';
import Screen from '../components/Screen';
import { useServices, useSnackbar } from '../hooks/contexts';
import { useProgressQuery } from '../hooks/useProgressQuery';
import { useQuery } from '../hooks/useQuery';
import { useTask } from '../hooks/useTask';

const SaveRunButton = ({ runId, results, onOpenDataset }) => {
  const { lottery } = useServices();
  const showSnackbar = useSnackbar();
  const task = useTask();
  const query = useQuery(
    useCallback(() => lottery.getRun(runId), [lottery, runId]),
    ['lottery'],
  );
  const datasetId = query.data?.resultDatasetId;

  const handleSave = () =>
    task.run(async (options) => {
      await lottery.saveRunAsDataset(query.data, results, options);
      showSnackbar({ message: 'Saved to Files' });
    });

  if (task.isRunning)
    return <ProgressPanel label="Saving the draws…" progress={null} onCancel={task.cancel} />;
  if (datasetId)
    return <Button label="Open in Analysis" variant="secondary" onPress={() => onOpenDataset(datasetId)} />;
  return (
    <>
      <ErrorBanner error={task.error ?? query.error} />
      <Button label="Save as dataset" disabled={query.isLoading || !query.data} onPress={handleSave} />
    </>
  );
};

/** The draws and frequencies of the simulation run `runId`. */
const SimulationRunScreen = ({ navigation, route }) => {
  const { runId } = route.params;
  const { lottery } = useServices();
  const query = useProgressQuery(
    useCallback((options) => lottery.simulateRun(runId, options), [lottery, runId]),
  );
  const { name, seed, results } = query.data ?? {};

  function renderResults() {
    const { game, draws } = results;
    const hero = (
      <HeroCard
        title={getGameName(game)}
        detail={getDrawLabel(draws, 0)}
        game={game}
        draw={getDraw(draws, 0)}
      />
    );
    return <LotteryResults name={name} results={results} isSimulated hero={hero} />;
  }

  const actions = results && (
    <>
      <CopySeedButton seed={seed} />
      <ExportResultsButton name={name} results={results} />
    </>
  );
  const footer = results && (
    <SaveRunButton
      runId={runId}
      results={results}
      onOpenDataset={(datasetId) => navigation.navigate('LotteryAnalysis', { datasetId })}
    />
  );

  return (
    <Screen title="Simulated draws" subtitle={seed && `Seed ${seed}`} actions={actions} footer={footer}>
      <ProgressQueryView query={query} label="Drawing…" errorTitle="The draws could not be made">
        {renderResults}
      </ProgressQueryView>
    </Screen>
  );
};

export default SimulationRunScreen;
