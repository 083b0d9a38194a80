import { useCallback, useMemo, useState } from 'react';

import { COLUMN_TYPES } from '../../data/columnTypes';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import ColumnFormatFields from '../import/ColumnFormatFields';
import LoadingState from '../LoadingState';
import ProgressPanel from '../ProgressPanel';
import TypePreview from './TypePreview';

/** Changes the type, decimal separator or date order of `column`, after a preview of the result. */
const ColumnTypeSheet = ({ dataset, column, onChanged, onClose }) => {
  const { data } = useServices();
  const showSnackbar = useSnackbar();
  const task = useTask();
  const [choices, setChoices] = useState({ type: column.type });
  const sample = useQuery(useCallback(() => data.loadSampleCells(dataset, column), [data, dataset, column]));
  const sampleCells = sample.data;
  const draft = useMemo(
    () => (sampleCells ? data.proposeColumn(column, choices, sampleCells) : column),
    [data, column, choices, sampleCells],
  );

  function handleChange(choice) {
    if (!task.isRunning) setChoices(choice.type ? choice : { ...choices, ...choice });
  }

  const handleApply = () =>
    task.run(async (taskOptions) => {
      await data.changeColumnType(dataset.id, column.id, draft, taskOptions);
      showSnackbar({
        message: `“${column.name}” is now read as ${COLUMN_TYPES[draft.type].label.toLowerCase()}`,
      });
      onChanged();
    });

  const footer = task.isRunning ? (
    <ProgressPanel label="Reading every row" progress={task.progress} onCancel={task.cancel} />
  ) : (
    <>
      <ErrorBanner error={task.error} />
      <Button
        label="Apply"
        disabled={JSON.stringify(draft) === JSON.stringify(column)}
        onPress={handleApply}
      />
    </>
  );

  return (
    <BottomSheet
      title="Change type"
      subtitle={column.name}
      footer={footer}
      onClose={task.isRunning ? task.cancel : onClose}
    >
      <ErrorBanner error={sample.error} onRetry={sample.reload} />
      {!sampleCells && sample.isLoading && <LoadingState />}
      {sampleCells && (
        <>
          <ColumnFormatFields type={draft.type} format={draft.format} onChange={handleChange} />
          <TypePreview column={draft} cells={sampleCells} />
        </>
      )}
    </BottomSheet>
  );
};

export default ColumnTypeSheet;
