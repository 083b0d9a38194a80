import { useState } from 'react';

import { useServices, useSnackbar } from '../../hooks/contexts';
import ActionSheet from '../ActionSheet';
import ConfirmDialog from '../ConfirmDialog';

/** What can be done with a stored `job`: share or save its file, run it again, or delete it. */
const ExportJobMenu = ({ job, onShare, onSave, onRetry, onClose }) => {
  const { exports } = useServices();
  const showSnackbar = useSnackbar();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function handleDelete() {
    await exports.deleteJob(job.id);
    showSnackbar({ message: `Deleted “${job.fileName}”` });
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmDialog
        title={`Delete “${job.fileName}”?`}
        message="Your data, and any copy that you shared or saved to a folder, stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onClose={onClose}
      />
    );
  }

  const fileActions = [
    { label: 'Share', icon: 'share-outline', onPress: onShare },
    { label: 'Save to a folder', icon: 'folder-outline', onPress: onSave },
  ];
  const retryAction = {
    label: job.state === 'done' ? 'Export again' : 'Retry',
    description: 'Uses the data as it is now',
    icon: 'refresh',
    onPress: onRetry,
  };
  return (
    <ActionSheet
      title={job.fileName}
      subtitle={job.error}
      actions={[
        ...(job.file ? fileActions : [retryAction]),
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          keepsOpen: true,
          onPress: () => setIsConfirmingDeletion(true),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default ExportJobMenu;
