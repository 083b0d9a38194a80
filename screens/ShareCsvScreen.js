import { useEffect, useEffectEvent, useState } from 'react';

import { describeFormulaCells } from '../components/export/exportNotices';
import ExportProgressSheet from '../components/export/ExportProgressSheet';
import ExportResultSheet from '../components/export/ExportResultSheet';
import ErrorBanner from '../components/ErrorBanner';
import { useAdapters, useSnackbar } from '../hooks/contexts';
import { useExportJob } from '../hooks/useExportJob';
import { useTask } from '../hooks/useTask';

// A small file is written sooner, and its share sheet opens without a progress sheet flashing first.
const PROGRESS_DELAY_MS = 300;

/** An overlay that writes the dataset as CSV, opens the share sheet and closes. */
const ShareCsvScreen = ({ navigation, route }) => {
  const { sharing } = useAdapters();
  const showSnackbar = useSnackbar();
  const exportJob = useExportJob();
  const shareTask = useTask();
  const [showsProgress, setShowsProgress] = useState(false);
  const { finishedJob } = exportJob;
  const handleClose = () => navigation.goBack();

  const writeFile = useEffectEvent(() =>
    exportJob.startExport({ kind: 'table', format: 'csv', datasetId: route.params.datasetId }),
  );

  const shareFile = useEffectEvent(({ file, formulaCellCount }) =>
    shareTask.run(async ({ signal }) => {
      await sharing.shareFile(file.uri, { mimeType: file.mimeType });
      if (formulaCellCount > 0) showSnackbar({ message: describeFormulaCells(formulaCellCount) });
      if (!signal.aborted) handleClose();
    }),
  );

  useEffect(() => {
    writeFile();
    const timer = setTimeout(() => setShowsProgress(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (finishedJob) shareFile(finishedJob);
  }, [finishedJob]);

  if (shareTask.error) {
    return (
      <ExportResultSheet job={finishedJob} title="Share CSV" onClose={handleClose}>
        <ErrorBanner error={shareTask.error} />
      </ExportResultSheet>
    );
  }
  if (finishedJob || !showsProgress) return null;
  return <ExportProgressSheet title="Share CSV" exportJob={exportJob} onClose={handleClose} />;
};

export default ShareCsvScreen;
