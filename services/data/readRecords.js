import { listColumns } from '../../database/columnRepository';
import { findDataset } from '../../database/datasetRepository';
import { listRowsByIndex } from '../../database/rowRepository';
import { AppError } from '../../utils/AppError';

/** Returns the dataset with its `columns`, or throws `DATASET_NOT_FOUND`. `executor` may be a transaction. */
export async function readDataset(executor, datasetId) {
  const dataset = await findDataset(executor, datasetId);
  if (!dataset) throw new AppError('DATASET_NOT_FOUND', `no dataset has id ${datasetId}`);
  return { ...dataset, columns: await listColumns(executor, datasetId) };
}

/** Returns the row's cells, or throws `ROW_NOT_FOUND`. */
export async function readRowCells(executor, datasetId, rowIndex) {
  const [row] = await listRowsByIndex(executor, datasetId, [rowIndex]);
  if (!row) throw new AppError('ROW_NOT_FOUND', `dataset ${datasetId} has no row with index ${rowIndex}`);
  return row.cells;
}
