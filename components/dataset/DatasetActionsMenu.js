import { useNavigation } from '@react-navigation/native';

import { useServices, useSnackbar } from '../../hooks/contexts';
import { useEditSnackbar } from '../../hooks/useEditSnackbar';
import { getUserMessage } from '../../utils/messages';
import DatasetMenu from '../DatasetMenu';

const UNDO_LABELS = { update: 'Undo row edit', add: 'Undo added row', delete: 'Undo row deletion' };

const hasPriceColumns = ({ columns }) =>
  columns.some(({ type }) => type === 'date') && columns.some(({ type }) => type === 'number');

/** The "More actions" menu of the Dataset screen. */
const DatasetActionsMenu = ({ dataset, onClose }) => {
  const navigation = useNavigation();
  const { data } = useServices();
  const showSnackbar = useSnackbar();
  const { undoLastEdit } = useEditSnackbar(dataset.id);
  const lastEditKind = data.getLastEditKind(dataset);

  const toRouteAction = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { datasetId: dataset.id }),
  });

  const actions = [
    lastEditKind && {
      label: UNDO_LABELS[lastEditKind],
      icon: 'arrow-undo-outline',
      onPress: () => undoLastEdit().catch((error) => showSnackbar({ message: getUserMessage(error) })),
    },
    toRouteAction('Add row', 'add-circle-outline', 'RowEditor'),
    toRouteAction('Save XLSX', 'grid-outline', 'SaveWorkbook'),
    toRouteAction('Save as database', 'server-outline', 'SaveDatabase'),
    toRouteAction('Update from file', 'refresh-outline', 'UpdateDataset'),
    toRouteAction('Create report', 'newspaper-outline', 'Report'),
    hasPriceColumns(dataset) && toRouteAction('Live chart', 'pulse-outline', 'LiveChart'),
  ];

  return (
    <DatasetMenu
      dataset={dataset}
      actions={actions.filter(Boolean)}
      onDeleted={() => navigation.popToTop()}
      onClose={onClose}
    />
  );
};

export default DatasetActionsMenu;
