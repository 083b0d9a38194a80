import { useEffect, useEffectEvent, useState } from 'react';

import { describeMergeResult } from '../components/backup/describeOpenModes';
import OpenModeForm from '../components/backup/OpenModeForm';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ProgressPanel from '../components/ProgressPanel';
import Screen from '../components/Screen';
import { useServices, useSnackbar } from '../hooks/contexts';
import { useTask } from '../hooks/useTask';
import { getUserMessage } from '../utils/messages';

const MODES = {
  merge: {
    buttonLabel: 'Merge into my data',
    buttonVariant: 'primary',
    icon: 'git-merge-outline',
    progressLabel: 'Merging…',
  },
  replace: {
    buttonLabel: 'Replace my data',
    buttonVariant: 'destructive',
    icon: 'swap-vertical-outline',
    progressLabel: 'Replacing…',
  },
};

/** Checks `route.params.file`, then merges it or replaces with it. A file that `isPicked` is deleted on leaving. */
const OpenDatabaseScreen = ({ navigation, route }) => {
  const { file, isPicked } = route.params;
  const { backups } = useServices();
  const showSnackbar = useSnackbar();
  const task = useTask();
  const [inspection, setInspection] = useState(null);
  const [mode, setMode] = useState(file.isRestorePoint ? 'replace' : 'merge');
  const { buttonLabel, buttonVariant, icon, progressLabel } = MODES[mode];

  const startInspection = useEffectEvent(() =>
    task.run(async (options) => setInspection(await backups.inspectFile(file, options))),
  );
  useEffect(() => {
    startInspection();
    return () => {
      if (isPicked) backups.deleteFile(file);
    };
  }, [backups, file, isPicked]);

  async function replaceDatabase(options) {
    const restorePoint = await backups.replaceDatabase(inspection, options);
    const openRestorePoint = () => navigation.navigate('OpenDatabase', { file: restorePoint });
    showSnackbar({
      message: 'Database restored',
      ...(restorePoint && { actionLabel: 'Undo', onAction: openRestorePoint }),
    });
  }

  async function mergeDatabase(options) {
    showSnackbar({ message: describeMergeResult(await backups.mergeDatabase(inspection, options)) });
  }

  const handleBack = () => navigation.goBack();
  const handleConfirm = () =>
    task.run(async (options) => {
      await (mode === 'replace' ? replaceDatabase(options) : mergeDatabase(options));
      if (navigation.isFocused()) handleBack();
    });

  const renderScreen = (content, footer) => (
    <Screen title="Open database" subtitle={file.name} footer={footer}>
      {content}
    </Screen>
  );

  if (!inspection && task.error) {
    return renderScreen(
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This file cannot be opened"
        message={`${getUserMessage(task.error)}\n\nYour data has not been changed.`}
      >
        <Button label="Back to Databases" onPress={handleBack} />
      </EmptyState>,
    );
  }
  if (!inspection) {
    return renderScreen(
      <EmptyState
        icon="shield-checkmark-outline"
        title="Checking the file"
        message="You choose how to open it next."
      />,
      <ProgressPanel label="Checking…" progress={task.progress} onCancel={handleBack} />,
    );
  }
  if (task.isRunning) {
    return renderScreen(
      <EmptyState
        icon={icon}
        title="Opening the database"
        message="If you cancel or close the app, your data stays as it was."
      />,
      <ProgressPanel label={progressLabel} progress={task.progress} onCancel={task.cancel} />,
    );
  }
  return renderScreen(
    <OpenModeForm inspection={inspection} mode={mode} onChangeMode={setMode} />,
    <>
      {task.error && (
        <Banner tone="error" message={`${getUserMessage(task.error)} Your data has not been changed.`} />
      )}
      <Button label={buttonLabel} variant={buttonVariant} onPress={handleConfirm} />
    </>,
  );
};

export default OpenDatabaseScreen;
