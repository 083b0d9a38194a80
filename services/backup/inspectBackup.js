import { createBackupValidator } from '../../formats/backup/createBackupValidator';
import { forEachFileBatch, readBackupHeader } from '../../formats/backup/readBackup';
import { createContentIndex } from './createContentIndex';

/**
 * Reads and checks a whole database file, and returns its header with `byteCount`, `datasets`
 * (`{ id, name, sourceType, rowCount }`) and the `contents` that a merge compares.
 */
export async function inspectBackup(reader, options) {
  const header = readBackupHeader(reader);
  const validator = createBackupValidator(header);
  const { contents, addBatch } = createContentIndex();
  const datasets = [];

  function inspectBatch(batch) {
    validator.checkBatch(batch);
    addBatch(batch);
    if (batch.table.name !== 'datasets') return;
    for (const record of batch.records) {
      datasets.push({
        id: record.id,
        name: record.name,
        sourceType: record.source_type,
        rowCount: record.row_count,
      });
    }
  }

  await forEachFileBatch(reader, inspectBatch, options);
  validator.checkCounts();
  return { ...header, byteCount: reader.size, datasets, contents };
}
