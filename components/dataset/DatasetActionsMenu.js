import { useNavigation } from '@react-navigation/native';

import { proposeLayout } from '../../analysis/lottery/proposeLayout';
import { findPriceColumns } from '../../analysis/prices/priceColumns';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useEditSnackbar } from '../../hooks/useEditSnackbar';
import { getUserMessage } from '../../utils/messages';
import DatasetMenu from '../DatasetMenu';

const UNDO_LABELS = { update: 'Undo row edit', add: 'Undo added row', delete: 'Undo row deletion' };

function hasPriceColumns({ dataset }) {
  const { date, price } = findPriceColumns(dataset.columns);
  return Boolean(date && price);
}

function hasDrawColumns({ dataset, sampleCells }) {
  return sampleCells.length > 0 && proposeLayout(dataset.columns, sampleCells).numberColumnIds.length > 0;
}

/** The "More actions" menu of the Dataset screen. `source` is the grid's. */
const DatasetActionsMenu = ({ source, onClose }) => {
  const { dataset } = source;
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
    hasDrawColumns(source) && toRouteAction('Lottery analysis', 'ticket-outline', 'LotteryAnalysis'),
    hasPriceColumns(source) && toRouteAction('Live chart', 'pulse-outline', 'LiveChart'),
    toRouteAction('Save XLSX', 'grid-outline', 'SaveWorkbook'),
    toRouteAction('Save as database', 'server-outline', 'SaveDatabase'),
    toRouteAction('Update from file', 'refresh-outline', 'UpdateDataset'),
    toRouteAction('Create report', 'newspaper-outline', 'Report'),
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
