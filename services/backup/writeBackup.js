import { countSavedRecords } from '../../database/backupRepository';
import { BACKUP_TABLES } from '../../database/backupTables';
import { createBackupWriter } from '../../formats/backup/createBackupWriter';
import { forEachStoredBatch } from './storedBatches';

/** Returns the header of a file of `datasetId`, or of the whole database if it is null. */
export async function createHeader(database, datasetId) {
  const recordCounts = {};
  for (const table of BACKUP_TABLES)
    recordCounts[table.name] = await countSavedRecords(database, table, datasetId);
  return { savedAt: new Date().toISOString(), datasetId, recordCounts };
}

/** Writes what `header` describes to `writer`. The caller must have held writes since `createHeader`. */
export async function writeBackup(database, writer, header, options) {
  const { writeBatch, writeFooter } = createBackupWriter(writer, header);
  await forEachStoredBatch(database, { datasetId: header.datasetId }, writeBatch, options);
  writeFooter();
}
