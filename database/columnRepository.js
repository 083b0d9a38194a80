/** Returns the dataset's columns in order, as `{ id, index, name, type, format }`. */
export async function listColumns(executor, datasetId) {
  const records = await executor.readAll(
    'SELECT * FROM dataset_columns WHERE dataset_id = ? ORDER BY column_index',
    [datasetId],
  );
  return records.map((record) => ({
    id: record.id,
    index: record.column_index,
    name: record.name,
    type: record.type,
    format: JSON.parse(record.format),
  }));
}

/** Inserts `columns`, and updates those whose id exists. */
export function saveColumns(executor, datasetId, columns) {
  return executor.run(
    `INSERT INTO dataset_columns (dataset_id, id, column_index, name, type, format)
     SELECT ?, value ->> 'id', value ->> 'index', value ->> 'name', value ->> 'type', value -> 'format'
     FROM json_each(?) WHERE true
     ON CONFLICT (dataset_id, id) DO UPDATE
     SET column_index = excluded.column_index, name = excluded.name, type = excluded.type, format = excluded.format`,
    [datasetId, JSON.stringify(columns)],
  );
}
