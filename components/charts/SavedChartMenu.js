import { useState } from 'react';

import { useServices, useSnackbar } from '../../hooks/contexts';
import { getUserMessage } from '../../utils/messages';
import ActionSheet from '../ActionSheet';
import NameDialog from '../NameDialog';

const SavedChartMenu = ({ chart, onClose }) => {
  const { charts } = useServices();
  const showSnackbar = useSnackbar();
  const [isRenaming, setIsRenaming] = useState(false);

  const reportOutcome = (promise, snackbar) =>
    promise.then(
      () => showSnackbar(snackbar),
      (error) => showSnackbar({ message: getUserMessage(error) }),
    );
  const handleDuplicate = () => reportOutcome(charts.duplicateChart(chart), { message: 'Chart duplicated' });
  const handleDelete = () =>
    reportOutcome(charts.deleteChart(chart.id), {
      message: 'Chart deleted',
      actionLabel: 'Undo',
      onAction: () => charts.saveChart(chart),
    });

  if (isRenaming) {
    return (
      <NameDialog
        title="Rename chart"
        initialName={chart.name}
        onSubmit={(name) => charts.saveChart({ ...chart, name })}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionSheet
      title={chart.name}
      actions={[
        { label: 'Rename', icon: 'pencil-outline', keepsOpen: true, onPress: () => setIsRenaming(true) },
        { label: 'Duplicate', icon: 'copy-outline', onPress: handleDuplicate },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
      ]}
      onClose={onClose}
    />
  );
};

export default SavedChartMenu;
