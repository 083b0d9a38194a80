const toRow = (record) => ({ index: record.row_index, cells: JSON.parse(record.cells) });

/**
 * Stores consecutive rows from `firstRowIndex` in one statement, replacing any with the same index.
 * `rows` holds one `[cells, parsedValues]` pair per row.
 */
export function saveRows(executor, datasetId, firstRowIndex, rows) {
  return executor.run(
    `INSERT OR REPLACE INTO dataset_rows (dataset_id, row_index, cells, parsed_values)
     SELECT ?, CAST(? AS INTEGER) + key, value -> 0, jsonb(value -> 1) FROM json_each(?)`,
    [datasetId, firstRowIndex, JSON.stringify(rows)],
  );
}

/** Overwrites existing rows. `rows` holds one `[rowIndex, cells, parsedValues]` triple per row. */
export function updateRows(executor, datasetId, rows) {
  return executor.run(
    `INSERT OR REPLACE INTO dataset_rows (dataset_id, row_index, cells, parsed_values)
     SELECT ?, value ->> 0, value -> 1, jsonb(value -> 2) FROM json_each(?)`,
    [datasetId, JSON.stringify(rows)],
  );
}

/** Returns up to `limit` rows from `firstRowIndex` on, as `{ index, cells }`. */
export async function listRowsFrom(executor, datasetId, firstRowIndex, limit) {
  const records = await executor.readAll(
    `SELECT row_index, cells FROM dataset_rows WHERE dataset_id = ? AND row_index >= CAST(? AS INTEGER)
     ORDER BY row_index LIMIT CAST(? AS INTEGER)`,
    [datasetId, firstRowIndex, limit],
  );
  return records.map(toRow);
}

/** Returns the rows that `rowIndexes` names, in that order, as `{ index, cells }`. */
export async function listRowsByIndex(executor, datasetId, rowIndexes) {
  const records = await executor.readAll(
    `SELECT row_index, cells FROM json_each(?) AS requested
     CROSS JOIN dataset_rows ON dataset_id = ? AND row_index = requested.value ORDER BY requested.key`,
    [JSON.stringify(rowIndexes), datasetId],
  );
  return records.map(toRow);
}

export function deleteRow(executor, datasetId, rowIndex) {
  return executor.run('DELETE FROM dataset_rows WHERE dataset_id = ? AND row_index = CAST(? AS INTEGER)', [
    datasetId,
    rowIndex,
  ]);
}
