import { useState } from 'react';

import Button from '../components/Button';
import CardList from '../components/CardList';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import ExportJobCard from '../components/export/ExportJobCard';
import ExportJobMenu from '../components/export/ExportJobMenu';
import ExportProgressSheet from '../components/export/ExportProgressSheet';
import ExportResultSheet from '../components/export/ExportResultSheet';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useExportJob } from '../hooks/useExportJob';
import { useFileSharing } from '../hooks/useFileSharing';
import { useImportPicker } from '../hooks/useImportPicker';
import { useQuery } from '../hooks/useQuery';

const RecentExportsScreen = () => {
  const query = useQuery(useServices().exports.listJobs, ['exports', 'datasets']);
  const exportJob = useExportJob();
  const { shareFile, saveFile, error: sharingError } = useFileSharing();
  const picker = useImportPicker({ nextRoute: 'Export' });
  const [menuJob, setMenuJob] = useState(null);
  const error = sharingError ?? picker.error;

  function handleCloseRetry() {
    exportJob.cancel();
    exportJob.clearOutcome();
  }

  const renderJobs = (jobs) =>
    jobs.length === 0 ? (
      <EmptyState
        icon="time-outline"
        title="No exports yet"
        message="The files that you export or share are kept here, so that you can send them again."
      >
        <Button label="Convert a file" icon="swap-horizontal" onPress={picker.pickFiles} />
      </EmptyState>
    ) : (
      <CardList
        items={jobs}
        renderCard={(job) => <ExportJobCard job={job} onPress={() => setMenuJob(job)} />}
      />
    );

  return (
    <Screen title="Recent exports" footer={error && <ErrorBanner error={error} />}>
      <QueryView query={query}>{renderJobs}</QueryView>
      {menuJob && (
        <ExportJobMenu
          job={menuJob}
          onShare={() => shareFile(menuJob.file)}
          onSave={() => saveFile(menuJob.file)}
          onRetry={() => exportJob.retryExport(menuJob.id)}
          onClose={() => setMenuJob(null)}
        />
      )}
      {(exportJob.isRunning || exportJob.errorMessage) && (
        <ExportProgressSheet title="Export again" exportJob={exportJob} onClose={handleCloseRetry} />
      )}
      {exportJob.finishedJob && (
        <ExportResultSheet job={exportJob.finishedJob} onClose={exportJob.clearOutcome} />
      )}
      {exportJob.captureStage}
    </Screen>
  );
};

export default RecentExportsScreen;
