import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { isPartTable } from '../../database/backupTables';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, BATCHES_CLOSING, BATCHES_OPENING } from './backupFormat';

/**
 * Writes the header `{ savedAt, datasetId, recordCounts }` to `writer`, and returns
 * `{ writeBatch, writeFooter }`.
 */
export function createBackupWriter(writer, header) {
  const writeText = (text) => writer.writeBytes(utf8fromStringLoose(text));
  let separator = '\n';

  const headerJson = JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    ...header,
  });
  writeText(headerJson.slice(0, -1) + BATCHES_OPENING);

  /** `recordsJson` is the text of a JSON array, on one line. */
  function writeBatch({ table, parent }, recordsJson) {
    const parentJson = isPartTable(table) ? `"parent":${JSON.stringify(parent)},` : '';
    writeText(`${separator}{"table":"${table.name}",${parentJson}"records":${recordsJson}}`);
    separator = ',\n';
  }

  return { writeBatch, writeFooter: () => writeText(`\n${BATCHES_CLOSING}\n`) };
}
