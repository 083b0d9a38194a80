import { useState } from 'react';

import { useServices } from '../../hooks/contexts';
import { getExcludedRowIndex } from '../../services/createViewService';

// A totals row stays below the new row.
const getNewRowNumber = (dataset) => dataset.rowCount - (getExcludedRowIndex(dataset) === null ? 0 : 1);

/** Returns `[jump, setJump]` for `DataGrid`. A row that the user adds to `dataset` becomes the jump. */
export function useRowJump(dataset) {
  const { data } = useServices();
  const [jump, setJump] = useState(null);
  const [previousDataset, setPreviousDataset] = useState(dataset);

  if (dataset !== previousDataset) {
    setPreviousDataset(dataset);
    const hasNewRow =
      dataset?.nextRowIndex > previousDataset?.nextRowIndex && data.getLastEditKind(dataset) === 'add';
    setJump(hasNewRow ? { rowNumber: getNewRowNumber(dataset) } : null);
  }

  return [jump, setJump];
}
