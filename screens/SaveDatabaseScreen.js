import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import { describeFileContents } from '../components/backup/describeContents';
import BottomSheet from '../components/BottomSheet';
import ErrorBanner from '../components/ErrorBanner';
import FileActions from '../components/FileActions';
import ListRow from '../components/ListRow';
import ProgressPanel from '../components/ProgressPanel';
import { useServices } from '../hooks/contexts';
import { useTask } from '../hooks/useTask';
import { spacing } from '../theme/tokens';

/** Saves `route.params.datasetId`, or else everything, as soon as it opens. Closing it cancels. */
const SaveDatabaseScreen = ({ navigation, route }) => {
  const { backups } = useServices();
  const task = useTask();
  const [file, setFile] = useState(null);

  const handleSave = () =>
    task.run(async (options) => setFile(await backups.saveDatabase(route.params, options)));
  const handleClose = () => navigation.goBack();

  const startSave = useEffectEvent(handleSave);
  useEffect(() => {
    startSave();
  }, []);

  if (!file) {
    return (
      <BottomSheet title="Save database" onClose={handleClose}>
        {task.error ? (
          <ErrorBanner error={task.error} onRetry={handleSave} />
        ) : (
          <ProgressPanel label="Saving…" progress={task.progress} onCancel={handleClose} />
        )}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Database saved" onClose={handleClose}>
      <View>
        <ListRow icon="archive-outline" label={file.name} description={describeFileContents(file)} />
        <AppText variant="detail" color="secondaryText">
          It is on the Databases tab. To be safe, keep a copy outside this device too.
        </AppText>
      </View>
      <View style={styles.actions}>
        <FileActions file={file} />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

export default SaveDatabaseScreen;
