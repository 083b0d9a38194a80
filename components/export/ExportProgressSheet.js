import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ProgressPanel from '../ProgressPanel';

/** The progress of `exportJob` from `useExportJob`, or its failure with Retry and further `children`. */
const ExportProgressSheet = ({ title, exportJob, onClose, children }) => (
  <BottomSheet title={title} onClose={onClose}>
    {exportJob.errorMessage ? (
      <>
        <Banner tone="error" message={exportJob.errorMessage} />
        <Button label="Retry" icon="refresh" onPress={exportJob.runAgain} />
        {children}
      </>
    ) : (
      <ProgressPanel label="Writing the file…" progress={exportJob.progress} onCancel={onClose} />
    )}
  </BottomSheet>
);

export default ExportProgressSheet;
