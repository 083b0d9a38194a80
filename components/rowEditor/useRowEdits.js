import { useCallback, useState } from 'react';

import { checkEditedCell } from './CellField';

const NO_EDITS = new Map();

/**
 * Holds the text that the user typed into `row`, by column id. `editCell(columnId)` without text
 * reverts a cell. After `markSaved` the text stays on screen until the stored row has loaded.
 */
export function useRowEdits(row) {
  const [edits, setEdits] = useState(NO_EDITS);
  const [rowAtSave, setRowAtSave] = useState(null);

  if (rowAtSave && rowAtSave !== row) {
    setRowAtSave(null);
    setEdits(NO_EDITS);
  }

  const editCell = useCallback((columnId, text) => {
    setEdits((current) => {
      const next = new Map(current);
      if (text === undefined) next.delete(columnId);
      else next.set(columnId, text);
      return next;
    });
  }, []);

  return {
    edits,
    editCell,
    hasChanges: edits.size > 0 && !rowAtSave,
    invalidColumn: row.dataset.columns.find(
      (column) => edits.has(column.id) && checkEditedCell(edits.get(column.id), column).error,
    ),
    markSaved: () => setRowAtSave(row),
  };
}
