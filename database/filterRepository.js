export function insertFilter(executor, { id, datasetId, conditions, text = '' }) {
  return executor.run(
    'INSERT INTO search_filters (id, dataset_id, conditions, search_text) VALUES (?, ?, ?, ?)',
    [id, datasetId, JSON.stringify(conditions), text],
  );
}

export function deleteUnusedFilters(executor) {
  return executor.run(
    'DELETE FROM search_filters WHERE id NOT IN (SELECT filter_id FROM charts WHERE filter_id IS NOT NULL)',
  );
}
