import { createRowParser } from '../../analysis/values';
import { insertBatch } from '../../database/backupRepository';
import { listColumns } from '../../database/columnRepository';
import { updateRows } from '../../database/rowRepository';
import { forEachFileBatch } from '../../formats/backup/readBackup';
import { mapRows } from '../rowBatches';

// No process is working on a job that was unfinished when the file was saved.
const failUnfinishedJob = (job) => (job.state === 'done' ? job : { ...job, state: 'failed' });

/** Inserts the batches of an inspected file, each as `transformBatch(batch)` returns it. */
export async function restoreBackup(transaction, reader, transformBatch, options) {
  let parser = null;

  async function insertRows(datasetId, records) {
    if (parser?.datasetId !== datasetId) {
      parser = { datasetId, parseRow: createRowParser(await listColumns(transaction, datasetId)) };
    }
    const toRow = ({ row_index: rowIndex, cells }) => [rowIndex, cells, parser.parseRow(cells)];
    await updateRows(transaction, datasetId, await mapRows(records, records[0].cells.length, toRow));
  }

  async function restoreBatch(fileBatch) {
    const { table, parent, records } = transformBatch(fileBatch);
    if (records.length === 0) return;
    if (table.name === 'dataset_rows') return insertRows(parent.dataset_id, records);
    const restoredRecords = table.name === 'export_jobs' ? records.map(failUnfinishedJob) : records;
    await insertBatch(transaction, { table, parent, records: restoredRecords });
  }

  await forEachFileBatch(reader, restoreBatch, options);
}
