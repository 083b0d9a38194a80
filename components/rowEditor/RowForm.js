import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/contexts';
import { useEditSnackbar } from '../../hooks/useEditSnackbar';
import { useTask } from '../../hooks/useTask';
import { formatInteger } from '../../utils/formatNumber';
import ActionSheet from '../ActionSheet';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DiscardGuard from '../DiscardGuard';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import Screen from '../Screen';
import CellFieldList from './CellFieldList';
import { useRowEdits } from './useRowEdits';

/**
 * Edits `row`, from `services.data.loadRow`. `onOpenRow(rowIndex)` moves to another row, or to a new
 * one without an index. `isBusy` holds the controls while that row loads.
 */
const RowForm = ({ row, isBusy, isClosing, onOpenRow, onClose }) => {
  const navigation = useNavigation();
  const { data } = useServices();
  const { id: datasetId, name: datasetName } = row.dataset;
  const { announceEdit } = useEditSnackbar(datasetId);
  const task = useTask();
  const listRef = useRef(null);
  const { edits, hasChanges, invalidColumn, editCell, markSaved } = useRowEdits(row);
  const [refusedEdits, setRefusedEdits] = useState(null);
  const [pendingMove, setPendingMove] = useState(null);

  const isNew = row.index === undefined;
  const title = isNew ? 'New row' : `Row ${formatInteger(row.number)}`;
  const isLocked = isBusy || isClosing || task.isRunning;

  async function storeEdits() {
    if (!hasChanges) return row.index;
    const rowIndex = await (isNew
      ? data.addRow(datasetId, edits)
      : data.updateRow(datasetId, row.index, edits));
    markSaved();
    announceEdit(isNew ? 'Row added' : `${title} saved`);
    return rowIndex;
  }

  // `onSaved(rowIndex)` runs only if the edits are valid and stored.
  function saveRow(onSaved) {
    Keyboard.dismiss();
    if (invalidColumn) {
      setRefusedEdits(edits);
      listRef.current.scrollToColumn(invalidColumn.index);
      return;
    }
    task.run(async () => onSaved(await storeEdits()));
  }

  function handleWorkbookSaved(rowIndex) {
    onOpenRow(rowIndex);
    navigation.navigate('SaveWorkbook', { datasetId });
  }

  const handleDelete = () =>
    task.run(async () => {
      await data.deleteRow(datasetId, row.index);
      announceEdit(`${title} deleted`);
      onClose();
    });

  const moveToRow = (rowIndex) => (hasChanges ? setPendingMove({ rowIndex }) : onOpenRow(rowIndex));

  const renderMoveButton = (label, icon, rowIndex) => (
    <IconButton
      label={label}
      icon={icon}
      disabled={isLocked || rowIndex === undefined}
      onPress={() => moveToRow(rowIndex)}
    />
  );

  const rowActions = (
    <ButtonRow>
      <Button
        label="Add row"
        icon="add"
        variant="neutral"
        isCompact
        disabled={isLocked}
        onPress={() => moveToRow()}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="destructive"
        isCompact
        disabled={isLocked}
        onPress={handleDelete}
      />
    </ButtonRow>
  );

  const isSaveDisabled = isLocked || (isNew && !hasChanges);
  const footer = (
    <>
      {refusedEdits === edits && (
        <Banner tone="error" message={`Correct “${invalidColumn.name}” before saving.`} />
      )}
      <ErrorBanner error={task.error} />
      <ButtonRow>
        <Button
          label="Save XLSX"
          variant="secondary"
          disabled={isSaveDisabled}
          onPress={() => saveRow(handleWorkbookSaved)}
        />
        <Button label="Save" disabled={isSaveDisabled} onPress={() => saveRow(onClose)} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={datasetName}
      actions={
        !isNew && (
          <>
            {renderMoveButton('Previous row', 'chevron-up', row.previousIndex)}
            {renderMoveButton('Next row', 'chevron-down', row.nextIndex)}
          </>
        )
      }
      footer={footer}
    >
      <CellFieldList
        ref={listRef}
        row={row}
        edits={edits}
        actions={isNew ? null : rowActions}
        onEdit={editCell}
      />
      <DiscardGuard hasChanges={hasChanges && !isClosing} />
      {pendingMove && (
        <ActionSheet
          title={`${title} has unsaved changes`}
          actions={[
            {
              label: 'Save and continue',
              icon: 'checkmark-circle-outline',
              onPress: () => saveRow(() => onOpenRow(pendingMove.rowIndex)),
            },
            {
              label: 'Discard changes',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => onOpenRow(pendingMove.rowIndex),
            },
          ]}
          onClose={() => setPendingMove(null)}
        />
      )}
    </Screen>
  );
};

export default RowForm;
