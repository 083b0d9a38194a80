import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters, useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import { getUserMessage } from '../../utils/messages';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import EmptyState from '../EmptyState';
import ErrorBanner from '../ErrorBanner';
import LoadingState from '../LoadingState';
import ProgressPanel from '../ProgressPanel';
import Screen from '../Screen';
import ImportPreview from './ImportPreview';
import ImportQuestionsDialog from './ImportQuestionsDialog';

/**
 * Previews and imports the current file of `store`. `onFinish` receives `{ datasetId, name, notices }`
 * with the notices that the preview lacked, or nothing if the file is skipped.
 */
const FileImport = ({ store, onFinish }) => {
  const { imports } = useServices();
  const { filePicker } = useAdapters();
  const { files, fileIndex, options, resetOptions, replaceFile } = useStore(store);
  const file = files[fileIndex];
  const query = useQuery(
    useCallback((context) => imports.previewFile(file, options, context), [imports, file, options]),
  );
  const importTask = useTask();
  const pickTask = useTask();
  const [inquiry, setInquiry] = useState(null);
  const preview = query.data;

  const askQuestions = (questions, signal) =>
    new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve({}));
      setInquiry({ questions, resolve });
    }).finally(() => setInquiry(null));

  const handleImport = () =>
    importTask.run(async ({ signal, onProgress }) => {
      const taskOptions = {
        signal,
        onProgress,
        askQuestions: (questions) => askQuestions(questions, signal),
      };
      const result = await imports.importFile(file, options, taskOptions);
      onFinish({ ...result, notices: result.notices.filter((notice) => !preview.notices.includes(notice)) });
    });

  const handleChooseFile = () =>
    pickTask.run(async () => {
      const [pickedFile] = await filePicker.pickFiles();
      if (!pickedFile) return;
      replaceFile(pickedFile);
      imports.discardFile(file);
    });

  const chooseButton = <Button label="Choose another file" onPress={handleChooseFile} />;
  const skipButton = files.length > 1 && <Button label="Skip" variant="neutral" onPress={() => onFinish()} />;

  function renderContent() {
    if (preview) return <ImportPreview store={store} preview={preview} isLocked={importTask.isRunning} />;
    if (!query.error) return <LoadingState message="Reading the file…" />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This file can’t be imported"
        message={getUserMessage(query.error)}
      >
        <ErrorBanner error={pickTask.error} />
        {chooseButton}
        {skipButton}
        {options.encoding && <Button label="Reset options" variant="plain" onPress={resetOptions} />}
      </EmptyState>
    );
  }

  function renderFooter() {
    if (!preview) return null;
    if (importTask.isRunning) {
      return <ProgressPanel label="Importing…" progress={importTask.progress} onCancel={importTask.cancel} />;
    }
    return (
      <>
        <ErrorBanner error={importTask.error ?? pickTask.error} />
        <ButtonRow>
          {skipButton}
          {preview.error ? (
            chooseButton
          ) : (
            <Button label="Import file" isBusy={query.isLoading} onPress={handleImport} />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <Screen
      title={files.length > 1 ? `Import ${fileIndex + 1} of ${files.length}` : 'Import'}
      subtitle={file.name}
      footer={renderFooter()}
    >
      {renderContent()}
      {inquiry && (
        <ImportQuestionsDialog
          questions={inquiry.questions}
          onAnswer={inquiry.resolve}
          onCancel={importTask.cancel}
        />
      )}
    </Screen>
  );
};

export default FileImport;
