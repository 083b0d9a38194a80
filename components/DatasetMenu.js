import { useCallback, useState } from 'react';

import { useServices, useSnackbar } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { formatCount } from '../utils/formatNumber';
import ActionSheet from './ActionSheet';
import ConfirmDialog from './ConfirmDialog';
import NameDialog from './NameDialog';

function describeDeletion(dataset, { chartCount = 0, comparisonCount = 0 } = {}) {
  const charts = chartCount > 0 ? `, its ${formatCount(chartCount, 'chart')}` : '';
  const comparisons =
    comparisonCount > 0
      ? ` Its series is also removed from ${formatCount(comparisonCount, 'comparison chart')}.`
      : '';
  return `This deletes its ${formatCount(dataset.rowCount, 'row')}${charts} and its exported files from Plotsheet, and cannot be undone.${comparisons}`;
}

const DeleteDatasetDialog = ({ dataset, onDeleted, onClose }) => {
  const { datasets } = useServices();
  const showSnackbar = useSnackbar();
  const counts = useQuery(
    useCallback(() => datasets.countDependentCharts(dataset.id), [datasets, dataset.id]),
  );

  async function handleDelete() {
    await datasets.deleteDataset(dataset.id);
    showSnackbar({ message: `Deleted “${dataset.name}”` });
    onDeleted?.();
  }

  if (counts.isLoading) return null;
  return (
    <ConfirmDialog
      title={`Delete “${dataset.name}”?`}
      message={describeDeletion(dataset, counts.data)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleDelete}
      onClose={onClose}
    />
  );
};

/** The menu of a dataset: `actions`, then Rename and Delete with their dialogs. */
const DatasetMenu = ({ dataset, actions = [], onDeleted, onClose }) => {
  const { datasets } = useServices();
  const [step, setStep] = useState('menu');

  if (step === 'rename') {
    return (
      <NameDialog
        title="Rename dataset"
        initialName={dataset.name}
        onSubmit={(name) => datasets.renameDataset(dataset.id, name)}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete')
    return <DeleteDatasetDialog dataset={dataset} onDeleted={onDeleted} onClose={onClose} />;
  return (
    <ActionSheet
      title={dataset.name}
      actions={[
        ...actions,
        { label: 'Rename', icon: 'pencil-outline', keepsOpen: true, onPress: () => setStep('rename') },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          keepsOpen: true,
          onPress: () => setStep('delete'),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default DatasetMenu;
