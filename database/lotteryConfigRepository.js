// A config with a dataset is that dataset's analysis. One without holds the game of a simulation run.

/** A merged database file can add a second config to a dataset. The earlier one is returned. */
export async function findDatasetLotteryConfig(executor, datasetId) {
  const record = await executor.readFirst(
    'SELECT config FROM lottery_configs WHERE dataset_id = ? ORDER BY rowid',
    [datasetId],
  );
  return record ? JSON.parse(record.config) : null;
}

export function insertLotteryConfig(executor, { id, datasetId = null, config }) {
  return executor.run('INSERT INTO lottery_configs (id, dataset_id, config) VALUES (?, ?, ?)', [
    id,
    datasetId,
    JSON.stringify(config),
  ]);
}

export function deleteDatasetLotteryConfig(executor, datasetId) {
  return executor.run('DELETE FROM lottery_configs WHERE dataset_id = ?', [datasetId]);
}

/** Deletes the config and, by cascade, its simulation run. */
export function deleteLotteryConfig(executor, configId) {
  return executor.run('DELETE FROM lottery_configs WHERE id = ?', [configId]);
}
