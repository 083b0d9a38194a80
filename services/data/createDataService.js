import { createColumnEditing } from './createColumnEditing';
import { createRowEditing } from './createRowEditing';
import { loadColumnProfile } from './loadColumnProfile';
import { loadRowNumbering, openRowSource } from './openRowSource';
import { readRowCells } from './readRecords';

/** Reads a dataset for the grid and the Row Editor, and changes its rows and columns. */
export function createDataService(context) {
  const { database, services } = context;

  /**
   * Returns `{ dataset, index, number, cells, previousIndex, nextIndex }`, with the row's neighbours
   * in `view`. Without `rowIndex` it is a blank row that has not been added yet.
   */
  async function loadRow(datasetId, rowIndex, view = {}) {
    const dataset = await services.datasets.getDataset(datasetId);
    if (rowIndex === undefined) return { dataset, cells: dataset.columns.map(() => '') };

    const cells = await readRowCells(database, datasetId, rowIndex);
    const rowIndexes = await services.views.loadRowIndexes(dataset, view);
    const numbering = await loadRowNumbering(services.views, dataset);
    const position = rowIndexes.indexOf(rowIndex);
    return {
      dataset,
      index: rowIndex,
      number: numbering.getNumber(rowIndex),
      cells,
      previousIndex: rowIndexes[position - 1],
      nextIndex: position === -1 ? undefined : rowIndexes[position + 1],
    };
  }

  return {
    ...createRowEditing(context),
    ...createColumnEditing(context),
    loadRow,
    loadColumnProfile: (dataset, column, options) => loadColumnProfile(database, dataset, column, options),
    openRowSource: (dataset, view, options) => openRowSource(services.views, dataset, view, options),
  };
}
