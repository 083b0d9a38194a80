import { useTask } from '../hooks/useTask';
import Dialog from './Dialog';

/** A `Dialog` that awaits `onConfirm` and closes. A rejection keeps it open and is shown in it. */
const ConfirmDialog = ({ onConfirm, onClose, ...dialogProps }) => {
  const task = useTask();

  const handleConfirm = () =>
    task.run(async () => {
      await onConfirm();
      onClose();
    });

  return (
    <Dialog
      error={task.error}
      isBusy={task.isRunning}
      onConfirm={handleConfirm}
      onCancel={onClose}
      {...dialogProps}
    />
  );
};

export default ConfirmDialog;
