import { useState } from 'react';

import { useTask } from '../hooks/useTask';
import { getUserMessage } from '../utils/messages';
import Dialog from './Dialog';
import TextField from './TextField';

/** Asks for a name, awaits `onSubmit(name)` and closes. A rejection is shown under the field. */
const NameDialog = ({ title, initialName, confirmLabel = 'Rename', onSubmit, onClose }) => {
  const [name, setName] = useState(initialName);
  const task = useTask();

  const handleSubmit = () =>
    task.run(async () => {
      await onSubmit(name);
      onClose();
    });

  return (
    <Dialog
      title={title}
      confirmLabel={confirmLabel}
      isBusy={task.isRunning}
      onConfirm={handleSubmit}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
        error={task.error && getUserMessage(task.error)}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
};

export default NameDialog;
