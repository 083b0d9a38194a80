import { BACKUP_TABLES, isPartTable, listRecordFields } from '../../database/backupTables';
import { AppError } from '../../utils/AppError';
import { isPathType, isValidValue } from './fieldTypes';

function createRecordError(code, { table, lineNumber }, problem) {
  return new AppError(code, `${table.name} on line ${lineNumber}: ${problem}`, {
    tableName: table.name,
    lineNumber,
  });
}

function checkCount(tableName, expectedCount, actualCount, datasetName) {
  if (expectedCount === actualCount) return;
  throw new AppError('BACKUP_WRONG_COUNT', `${tableName} has ${actualCount} records, not ${expectedCount}`, {
    tableName,
    expectedCount,
    actualCount,
    datasetName,
  });
}

/**
 * Returns `{ checkBatch, checkCounts }` for the batches of one file, in order. Each throws an
 * AppError that names the first fault. It remembers keys, but no rows.
 */
export function createBackupValidator(header) {
  const countsByTable = new Map();
  const keysByTable = new Map(BACKUP_TABLES.map(({ name }) => [name, new Set()]));
  const lastPositionsByParent = new Map();
  const datasetsById = new Map();
  let tableIndex = 0;

  function checkFields(batch, fields, record) {
    for (const field of fields) {
      const type = batch.table.fields[field];
      const value = record[field];
      if (!isValidValue(type, value)) {
        const code =
          isPathType(type) && typeof value === 'string' ? 'BACKUP_UNSAFE_PATH' : 'BACKUP_INVALID_RECORD';
        throw createRecordError(code, batch, `${field} is not of type ${type}`);
      }
      const referencedTable = batch.table.references[field];
      if (referencedTable && value !== null) checkReference(batch, referencedTable, value);
    }
  }

  function checkReference(batch, referencedTable, key) {
    if (keysByTable.get(referencedTable).has(key)) return;
    const error = createRecordError('BACKUP_BROKEN_REFERENCE', batch, `${referencedTable} has no key ${key}`);
    error.parameters.referencedTable = referencedTable;
    throw error;
  }

  function addKey(batch, key) {
    const keys = keysByTable.get(batch.table.name);
    if (keys.has(key)) throw createRecordError('BACKUP_REPEATED_RECORD', batch, `key ${key} is repeated`);
    keys.add(key);
  }

  function checkPositions(batch) {
    const { table, parent, records } = batch;
    const parentKey = JSON.stringify([table.name, ...table.parentFields.map((field) => parent[field])]);
    let lastPosition = lastPositionsByParent.get(parentKey) ?? -1;
    for (const { [table.positionField]: position } of records) {
      if (position <= lastPosition) {
        throw createRecordError(
          'BACKUP_REPEATED_RECORD',
          batch,
          `position ${position} follows ${lastPosition}`,
        );
      }
      lastPosition = position;
    }
    lastPositionsByParent.set(parentKey, lastPosition);
  }

  // What the field types and references of a table do not express.
  const recordChecksByTable = {
    datasets: (batch, record) => datasetsById.set(record.id, { record, columnCount: 0, rowCount: 0 }),

    dataset_columns(batch, record) {
      const dataset = datasetsById.get(batch.parent.dataset_id);
      if (record.column_index !== dataset.columnCount) {
        throw createRecordError(
          'BACKUP_INVALID_RECORD',
          batch,
          `column_index ${dataset.columnCount} is missing`,
        );
      }
      addKey(batch, `${batch.parent.dataset_id}/${record.id}`);
      dataset.columnCount += 1;
    },

    dataset_rows(batch, { row_index: rowIndex, cells }) {
      const dataset = datasetsById.get(batch.parent.dataset_id);
      if (cells.length !== dataset.columnCount || rowIndex >= dataset.record.next_row_index) {
        throw createRecordError('BACKUP_INVALID_RECORD', batch, `row ${rowIndex} does not fit its dataset`);
      }
      dataset.rowCount += 1;
    },

    workbook_sheets: (batch, record) => addKey(batch, `${batch.parent.dataset_id}/${record.sheet_index}`),

    workbook_rows: (batch) =>
      checkReference(batch, 'workbook_sheets', `${batch.parent.dataset_id}/${batch.parent.sheet_index}`),
  };

  function checkBatch(batch) {
    const { table, parent, records } = batch;
    if (BACKUP_TABLES.indexOf(table) < tableIndex) {
      throw createRecordError('BACKUP_REPEATED_RECORD', batch, 'the table is out of order');
    }
    tableIndex = BACKUP_TABLES.indexOf(table);

    checkFields(batch, table.parentFields, parent);
    const recordFields = listRecordFields(table);
    for (const record of records) checkFields(batch, recordFields, record);
    if (isPartTable(table)) checkPositions(batch);
    else for (const record of records) addKey(batch, table.fields.id ? record.id : record.key);

    const checkRecord = recordChecksByTable[table.name];
    if (checkRecord) for (const record of records) checkRecord(batch, record);
    countsByTable.set(table.name, (countsByTable.get(table.name) ?? 0) + records.length);
  }

  function checkCounts() {
    for (const { name } of BACKUP_TABLES) {
      checkCount(name, header.recordCounts[name], countsByTable.get(name) ?? 0);
    }
    for (const { record, rowCount } of datasetsById.values()) {
      checkCount('dataset_rows', record.row_count, rowCount, record.name);
    }
  }

  return { checkBatch, checkCounts };
}
