import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices, useSnackbar } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import { useTheme } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import ConfirmDialog from '../ConfirmDialog';
import ErrorBanner from '../ErrorBanner';
import ListRow from '../ListRow';

/** Adds the sample data, or removes it once it is there. */
const SampleDataRow = () => {
  const { colors } = useTheme();
  const { samples } = useServices();
  const showSnackbar = useSnackbar();
  const { data: datasets = [] } = useQuery(samples.listSamples, ['datasets']);
  const task = useTask();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleAdd = () =>
    task.run(async () => {
      await samples.addSamples();
      showSnackbar({ message: 'Sample data added to Files and Charts' });
    });

  return (
    <>
      {datasets.length > 0 && !task.isRunning ? (
        <ListRow
          icon="flask-outline"
          label="Remove sample data"
          description={formatCount(datasets.length, 'sample dataset')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <ListRow
          icon="flask-outline"
          label="Try sample data"
          description="Made-up datasets that show every chart type"
          trailing={task.isRunning && <ActivityIndicator color={colors.primary} />}
          onPress={handleAdd}
        />
      )}
      <ErrorBanner error={task.error} />
      {isConfirming && (
        <ConfirmDialog
          title="Remove sample data?"
          message="This deletes the sample datasets with their charts, including any changes you made to them. Your own data stays."
          confirmLabel="Remove"
          isDestructive
          onConfirm={samples.deleteSamples}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default SampleDataRow;
