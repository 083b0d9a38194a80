import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices, useSnackbar } from '../../hooks/contexts';
import { useFileSharing } from '../../hooks/useFileSharing';
import { formatLocalDateTime } from '../../utils/formatDate';
import ActionSheet from '../ActionSheet';
import ConfirmDialog from '../ConfirmDialog';
import ErrorBanner from '../ErrorBanner';
import ListCard from '../ListCard';
import { describeFileContents } from './describeContents';

/** A saved file or a restore point with its menu. */
const DatabaseFileCard = ({ file }) => {
  const { backups } = useServices();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const sharing = useFileSharing();
  const [step, setStep] = useState(null);
  const title = file.name.replace(/\.json$/, '');

  const handleOpen = () => navigation.navigate('OpenDatabase', { file });
  const handleClose = () => setStep(null);

  function handleDelete() {
    backups.deleteFile(file);
    showSnackbar({ message: `Deleted “${title}”` });
  }

  const actions = [
    { label: 'Open', icon: 'open-outline', onPress: handleOpen },
    { label: 'Share', icon: 'share-outline', onPress: () => sharing.shareFile(file) },
    { label: 'Save to a folder', icon: 'folder-outline', onPress: () => sharing.saveFile(file) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      keepsOpen: true,
      onPress: () => setStep('delete'),
    },
  ];

  return (
    <>
      <ListCard
        icon={file.isRestorePoint ? 'arrow-undo-outline' : 'archive-outline'}
        tone={file.recordCounts ? 'primary' : 'error'}
        title={title}
        details={[describeFileContents(file), `Saved ${formatLocalDateTime(file.savedAt)}`]}
        onPress={handleOpen}
        onOpenMenu={() => setStep('menu')}
      />
      <ErrorBanner error={sharing.error} />
      {step === 'menu' && <ActionSheet title={title} actions={actions} onClose={handleClose} />}
      {step === 'delete' && (
        <ConfirmDialog
          title={`Delete “${title}”?`}
          message="This deletes the file from Plotsheet and cannot be undone. Your current data, and copies of the file elsewhere, stay as they are."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default DatabaseFileCard;
