import { deleteBatch, listBatchRanges, readBatchJson } from '../../database/backupRepository';
import { BACKUP_TABLES } from '../../database/backupTables';
import { yieldIfDue } from '../../utils/yieldIfDue';

async function listAllRanges(executor, datasetId) {
  const rangesByTable = [];
  for (const table of BACKUP_TABLES) rangesByTable.push(await listBatchRanges(executor, table, datasetId));
  return rangesByTable.flat();
}

async function processRanges(ranges, handleRange, { signal, onProgress } = {}) {
  for (const [index, range] of ranges.entries()) {
    await handleRange(range);
    onProgress?.((index + 1) / ranges.length);
    await yieldIfDue(signal);
  }
}

/**
 * Calls `handleBatch({ table, parent }, recordsJson)` for each batch of stored records, in the order
 * of the file. `datasetId` is one dataset, or null for the whole database. Batches whose `parent`
 * fails `includesParent` are not read. The caller must hold writes.
 */
export async function forEachStoredBatch(
  database,
  { datasetId, includesParent = () => true },
  handleBatch,
  options,
) {
  const ranges = (await listAllRanges(database, datasetId)).filter(({ parent }) => includesParent(parent));
  const readRange = async (range) => handleBatch(range, await readBatchJson(database, range, datasetId));
  await processRanges(ranges, readRange, options);
}

/**
 * Deletes what a file of the whole database holds. Inside a transaction, a single DELETE would copy
 * every page into a statement journal, which expo-sqlite keeps in memory.
 */
export async function deleteStoredBatches(transaction, options) {
  const ranges = await listAllRanges(transaction, null);
  await processRanges(ranges.reverse(), (range) => deleteBatch(transaction, range), options);
}
