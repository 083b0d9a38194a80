import { useState } from 'react';

import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import ProgressPanel from '../components/ProgressPanel';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import UpdatePreview from '../components/update/UpdatePreview';
import UpdateSource from '../components/update/UpdateSource';
import { useServices, useSnackbar } from '../hooks/contexts';
import { useDataset } from '../hooks/useDataset';
import { useStagedUpdate } from '../hooks/useStagedUpdate';
import { useTask } from '../hooks/useTask';
import { summarizeUpdate } from '../services/update/buildUpdatedDataset';
import { formatCount } from '../utils/formatNumber';

const EDIT_WARNINGS = {
  append: 'You have edited this dataset. A row that you changed or deleted counts as new if the file has it.',
  replace: 'You have edited this dataset. Replacing its rows removes those edits.',
};

const UpdateDatasetScreen = ({ navigation, route }) => {
  const { datasetId } = route.params;
  const { updates } = useServices();
  const showSnackbar = useSnackbar();
  const query = useDataset(datasetId);
  const { file, update, task: stagingTask, pickFile, changeChoices } = useStagedUpdate(datasetId);
  const [settings, setSettings] = useState({ mode: 'append', skipsKnownRows: true });
  const writeTask = useTask();
  const runningTask = [stagingTask, writeTask].find(({ isRunning }) => isRunning);
  const summary = update?.fileDataset && summarizeUpdate(update, settings);
  const isAppending = settings.mode === 'append';

  async function undoUpdate(options) {
    await updates.undoUpdate(options);
    showSnackbar({ message: 'Update undone' });
  }

  const handleApply = () =>
    writeTask.run(async (options) => {
      await updates.applyUpdate(update, settings, options);
      const message = `${isAppending ? 'Added' : 'Replaced with'} ${formatCount(summary.addedRowCount, 'row')}`;
      showSnackbar({ message, actionLabel: 'Undo', onAction: () => undoUpdate() });
      navigation.goBack();
    });

  function renderFooter() {
    if (runningTask && (file || runningTask === writeTask)) {
      const label = runningTask === stagingTask ? 'Comparing the file…' : 'Updating the dataset…';
      return <ProgressPanel label={label} progress={runningTask.progress} onCancel={runningTask.cancel} />;
    }
    if (!summary) return null;
    const hasNothingToAdd = isAppending && summary.addedRowCount === 0;
    const hasOverlap = !hasNothingToAdd && update.knownRowIndexes.size > 0;
    const appendLabel = hasNothingToAdd
      ? 'No new rows to add'
      : `Add ${formatCount(summary.addedRowCount, 'row')}`;
    return (
      <>
        {update.dataset.hasEdits && (!isAppending || hasOverlap) && (
          <Banner tone="warning" message={EDIT_WARNINGS[settings.mode]} />
        )}
        <ErrorBanner error={summary.refusal ?? writeTask.error} />
        <Button
          label={isAppending ? appendLabel : 'Replace all rows'}
          disabled={hasNothingToAdd || Boolean(summary.refusal)}
          onPress={handleApply}
        />
      </>
    );
  }

  const renderIntroduction = (dataset) => (
    <EmptyState
      icon="sync-outline"
      title="Choose the newer file"
      message="Append its rows or replace the ones you have. Columns match by name, and your charts stay. You see the changes first."
    >
      <ErrorBanner error={stagingTask.error ?? writeTask.error} />
      <Button
        label="Choose a file"
        icon="document-outline"
        disabled={Boolean(runningTask)}
        onPress={pickFile}
      />
      {updates.canUndoUpdate(dataset) && (
        <Button
          label="Undo the last update"
          variant="secondary"
          disabled={Boolean(runningTask)}
          onPress={() => writeTask.run(undoUpdate)}
        />
      )}
    </EmptyState>
  );

  const renderUpdate = () => (
    <ScrollContent contentStyle={runningTask && { opacity: 0.5, pointerEvents: 'none' }}>
      <UpdateSource file={file} update={update} onPickFile={pickFile} onChangeChoices={changeChoices} />
      <ErrorBanner error={stagingTask.error ?? update.error} />
      {summary && (
        <UpdatePreview
          update={update}
          settings={settings}
          summary={summary}
          onChangeSettings={(fields) => setSettings({ ...settings, ...fields })}
          onChangeChoices={changeChoices}
        />
      )}
    </ScrollContent>
  );

  return (
    <Screen title="Update from file" subtitle={query.data?.name} footer={renderFooter()}>
      <QueryView query={query}>{update ? renderUpdate : renderIntroduction}</QueryView>
    </Screen>
  );
};

export default UpdateDatasetScreen;
