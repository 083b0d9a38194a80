import { applyColumnName } from '../../analysis/columnMatching';
import { createFormatDetector } from '../../analysis/detection/resolveColumns';
import { saveColumns } from '../../database/columnRepository';
import { updateDataset } from '../../database/datasetRepository';
import { AppError } from '../../utils/AppError';
import { validateName } from '../../utils/names';
import { pickEvenly } from '../../utils/pickEvenly';
import { reparseRows } from '../rowBatches';
import { readDataset } from './readRecords';

const SAMPLE_CELL_COUNT = 500;

/** Renames columns and changes how their cells are read. The cells' text never changes. */
export function createColumnEditing({ adapters, database, changes, services }) {
  // `beforeCommit(transaction, dataset)` sees the changed columns, and can still roll them back.
  async function updateColumn(datasetId, columnId, changeColumn, beforeCommit) {
    await database.runTransaction(async (transaction) => {
      const dataset = await readDataset(transaction, datasetId);
      const columns = dataset.columns.map((column) =>
        column.id === columnId ? changeColumn(column) : column,
      );
      await saveColumns(transaction, datasetId, columns);
      await beforeCommit(transaction, { ...dataset, columns });
      await updateDataset(transaction, datasetId);
    });
    changes.reportChange('datasets');
  }

  async function renameColumn(datasetId, columnId, typedName) {
    const name = validateName(typedName);
    const changeName = (column) => applyColumnName(column, name);
    await updateColumn(datasetId, columnId, changeName, (transaction, { columns }) => {
      if (columns.filter((column) => column.name.toLowerCase() === name.toLowerCase()).length > 1) {
        throw new AppError('DUPLICATE_COLUMN_NAME', `column name "${name}" is not unique`, { name });
      }
    });
  }

  /** Parses every row again in one transaction, so a failure or an aborted `signal` changes nothing. */
  function changeColumnType(datasetId, columnId, { type, format }, taskOptions) {
    const changeType = (column) => ({
      ...column,
      type,
      format: { ...format, headerName: column.format.headerName },
    });
    return updateColumn(datasetId, columnId, changeType, (transaction, dataset) =>
      reparseRows(transaction, dataset, taskOptions),
    );
  }

  /** Returns non-blank cells from all over `column`, to propose and preview a new type. */
  async function loadSampleCells(dataset, column) {
    const cells = await services.views.loadColumnCells(dataset, {}, column);
    return pickEvenly(cells.filter(Boolean), SAMPLE_CELL_COUNT);
  }

  /**
   * Returns `column` with the user's `choices`, `{ type, decimalSeparator, dateOrder }`, and the rest of
   * its format detected from `sampleCells`.
   */
  function proposeColumn(column, choices, sampleCells) {
    const { type, ...formatChoices } = choices;
    const keepsFormat = Object.entries(formatChoices).every(([key, value]) => column.format[key] === value);
    if (type === column.type && keepsFormat) return column;

    const detector = createFormatDetector(choices, adapters.getRegionCode());
    sampleCells.forEach((cell) => detector.addCell(cell));
    // A workbook's currency is in its number format, so the cells cannot show it again.
    const keptFormat = type === column.type ? column.format : {};
    return { ...column, type, format: { ...keptFormat, ...detector.getFormat() } };
  }

  return { proposeColumn, renameColumn, changeColumnType, loadSampleCells };
}
