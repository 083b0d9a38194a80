import { listColumns } from '../../database/columnRepository';
import { findHiddenDataset } from '../../database/datasetRepository';
import { AppError } from '../../utils/AppError';

/** Returns a hidden dataset with its `columns`, or throws `UPDATE_OUTDATED`. */
export async function readHiddenDataset(executor, datasetId) {
  const dataset = await findHiddenDataset(executor, datasetId);
  if (!dataset) throw new AppError('UPDATE_OUTDATED', `no hidden dataset has id ${datasetId}`);
  return { ...dataset, columns: await listColumns(executor, datasetId) };
}
