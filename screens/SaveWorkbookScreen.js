import { useEffect, useEffectEvent } from 'react';

import AppText from '../components/AppText';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import ExportProgressSheet from '../components/export/ExportProgressSheet';
import ExportResultSheet from '../components/export/ExportResultSheet';
import { useDataset } from '../hooks/useDataset';
import { useExportJob } from '../hooks/useExportJob';
import { getWorkbookFormat } from '../services/export/exportWorkbook';
import { useSetting } from '../stores/settingsStore';

/** An overlay that writes the dataset back into its workbook, after the values-only warning. */
const SaveWorkbookScreen = ({ navigation, route }) => {
  const { datasetId } = route.params;
  const { data: dataset, error } = useDataset(datasetId);
  const [hasSeenWarning, setHasSeenWarning] = useSetting('hasSeenWorkbookWarning');
  const exportJob = useExportJob();
  const format = dataset && getWorkbookFormat(dataset);
  const handleClose = () => navigation.goBack();

  const saveAs = (chosenFormat) =>
    exportJob.startExport({ kind: 'workbook', format: chosenFormat, datasetId });
  const saveInSourceFormat = useEffectEvent(() => saveAs(format));

  useEffect(() => {
    if (format && hasSeenWarning) saveInSourceFormat();
  }, [format, hasSeenWarning]);

  if (error) return <Dialog title="Save XLSX" error={error} cancelLabel="Close" onCancel={handleClose} />;
  if (!dataset) return null;
  if (!hasSeenWarning) {
    return (
      <Dialog
        title="Only values are saved"
        message="The saved workbook keeps the values of every sheet. Formulas and styles are not kept."
        confirmLabel="Continue"
        onConfirm={() => setHasSeenWarning(true)}
        onCancel={handleClose}
      />
    );
  }
  if (exportJob.finishedJob) {
    return (
      <ExportResultSheet job={exportJob.finishedJob} title="Your workbook is ready" onClose={handleClose}>
        <AppText variant="detail" color="secondaryText">
          This is a new file. The original is unchanged.
        </AppText>
      </ExportResultSheet>
    );
  }
  return (
    <ExportProgressSheet title="Save workbook" exportJob={exportJob} onClose={handleClose}>
      {format === 'xls' && (
        <Button label="Save as XLSX instead" variant="secondary" onPress={() => saveAs('xlsx')} />
      )}
    </ExportProgressSheet>
  );
};

export default SaveWorkbookScreen;
