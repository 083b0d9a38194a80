const SELECT_RUNS_SQL = `
  SELECT simulation_runs.*, config FROM simulation_runs
  JOIN lottery_configs ON lottery_configs.id = lottery_config_id`;

function toRun(record) {
  return {
    id: record.id,
    lotteryConfigId: record.lottery_config_id,
    game: JSON.parse(record.config),
    drawCount: record.draw_count,
    seed: record.seed,
    resultDatasetId: record.result_dataset_id,
    createdAt: record.created_at,
  };
}

export async function listSimulationRuns(executor) {
  const records = await executor.readAll(
    `${SELECT_RUNS_SQL} ORDER BY created_at DESC, simulation_runs.rowid DESC`,
  );
  return records.map(toRun);
}

export async function findSimulationRun(executor, runId) {
  const record = await executor.readFirst(`${SELECT_RUNS_SQL} WHERE simulation_runs.id = ?`, [runId]);
  return record ? toRun(record) : null;
}

export function insertSimulationRun(
  executor,
  { id, lotteryConfigId, drawCount, seed, resultDatasetId, createdAt },
) {
  return executor.run(
    `INSERT INTO simulation_runs (id, lottery_config_id, draw_count, seed, result_dataset_id, created_at)
     VALUES (?, ?, CAST(? AS INTEGER), ?, (SELECT id FROM datasets WHERE id = ?), ?)`,
    [id, lotteryConfigId, drawCount, seed, resultDatasetId, createdAt],
  );
}

export function setResultDataset(executor, runId, datasetId) {
  return executor.run('UPDATE simulation_runs SET result_dataset_id = ? WHERE id = ?', [datasetId, runId]);
}
