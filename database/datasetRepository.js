function toDataset(record) {
  return {
    id: record.id,
    name: record.name,
    sourceType: record.source_type,
    sheetName: record.sheet_name,
    hasHeader: record.has_header === 1,
    rowCount: record.row_count,
    nextRowIndex: record.next_row_index,
    totalsRowIndex: record.totals_row_index,
    includesTotalsRow: record.includes_totals_row === 1,
    hasEdits: record.has_edits === 1,
    isSample: record.is_sample === 1,
    revision: record.revision,
    createdAt: record.created_at,
    updatedAt: record.updated_at,
  };
}

const SQL_NAMES_BY_FIELD = {
  name: 'name',
  sourceType: 'source_type',
  sheetName: 'sheet_name',
  hasHeader: 'has_header',
  rowCount: 'row_count',
  nextRowIndex: 'next_row_index',
  totalsRowIndex: 'totals_row_index',
  includesTotalsRow: 'includes_totals_row',
  hasEdits: 'has_edits',
  isSample: 'is_sample',
  isComplete: 'is_complete',
};

const toSqlValue = (value) => (typeof value === 'boolean' ? Number(value) : value);

/** Inserts a dataset that stays hidden until `updateDataset` sets `isComplete`. */
export function insertDataset(
  executor,
  { id, name, sourceType, sheetName = null, hasHeader = true, isSample = false },
) {
  const timestamp = new Date().toISOString();
  return executor.run(
    `INSERT INTO datasets (id, name, source_type, sheet_name, has_header, is_sample, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, sourceType, sheetName, Number(hasHeader), Number(isSample), timestamp, timestamp],
  );
}

/**
 * Sets `fields`, `updatedAt` and a new random `revision`. Caches are keyed by `revision`, so every
 * transaction that changes the rows or columns of a dataset must call this.
 */
export function updateDataset(executor, datasetId, fields = {}) {
  const assignments = Object.keys(fields).map((field) => `${SQL_NAMES_BY_FIELD[field]} = ?, `);
  return executor.run(
    `UPDATE datasets SET ${assignments.join('')}updated_at = ?, revision = hex(randomblob(8)) WHERE id = ?`,
    [...Object.values(fields).map(toSqlValue), new Date().toISOString(), datasetId],
  );
}

export async function listDatasets(executor) {
  const records = await executor.readAll(
    'SELECT * FROM datasets WHERE is_complete ORDER BY updated_at DESC, rowid DESC',
  );
  return records.map(toDataset);
}

export async function findDataset(executor, datasetId) {
  const record = await executor.readFirst('SELECT * FROM datasets WHERE id = ? AND is_complete', [datasetId]);
  return record ? toDataset(record) : null;
}

export async function findHiddenDataset(executor, datasetId) {
  const record = await executor.readFirst('SELECT * FROM datasets WHERE id = ? AND NOT is_complete', [
    datasetId,
  ]);
  return record ? toDataset(record) : null;
}

/** Counts the dataset's own charts, and the charts of other datasets that draw a series from it. */
export function countDependentCharts(executor, datasetId) {
  return executor.readFirst(
    `SELECT (SELECT count(*) FROM charts WHERE dataset_id = ?) AS chartCount,
            (SELECT count(DISTINCT chart_id) FROM chart_series JOIN charts ON charts.id = chart_id
             WHERE chart_series.dataset_id = ? AND charts.dataset_id <> chart_series.dataset_id) AS comparisonCount`,
    [datasetId, datasetId],
  );
}

/** Deletes the dataset and, by cascade, every record that belongs to it. */
export function deleteDataset(executor, datasetId) {
  return executor.run('DELETE FROM datasets WHERE id = ?', [datasetId]);
}

export function deleteIncompleteDatasets(executor) {
  return executor.run('DELETE FROM datasets WHERE NOT is_complete');
}
