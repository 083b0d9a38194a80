import { useKeyboardState } from 'react-native-keyboard-controller';

import { getUserMessage } from '../../utils/messages';
import Banner from '../Banner';
import Button from '../Button';
import ProgressPanel from '../ProgressPanel';
import ExportResultSheet from './ExportResultSheet';

/**
 * The footer of a screen that exports with `exportJob` from `useExportJob`: the button with its
 * `notice` or the `refusal` that disables it, then the progress, then the failure or the result.
 */
const ExportFooter = ({ exportJob, label, notice, refusal, disabled, onExport }) => {
  // With the keyboard open, a banner would leave a small phone no room for the field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { errorMessage, finishedJob } = exportJob;

  function renderBanner() {
    if (refusal) return <Banner tone="warning" message={getUserMessage(refusal)} />;
    if (errorMessage)
      return <Banner tone="error" message={errorMessage} actionLabel="Retry" onAction={exportJob.runAgain} />;
    return notice ? <Banner message={notice} /> : null;
  }

  if (exportJob.isRunning) {
    return (
      <ProgressPanel label="Writing the file…" progress={exportJob.progress} onCancel={exportJob.cancel} />
    );
  }
  return (
    <>
      {!isKeyboardVisible && renderBanner()}
      <Button
        label={label}
        icon="download-outline"
        disabled={disabled || Boolean(refusal)}
        onPress={onExport}
      />
      {finishedJob && <ExportResultSheet job={finishedJob} onClose={exportJob.clearOutcome} />}
    </>
  );
};

export default ExportFooter;
