// `request` can hold a whole table, so only `findExportJobRequest` reads it.
const SELECT_JOBS_SQL = `
  SELECT export_jobs.id, dataset_id AS datasetId, chart_id AS chartId, datasets.name AS datasetName, format, state,
    file_name AS fileName, file_path AS filePath, error, export_jobs.created_at AS createdAt
  FROM export_jobs LEFT JOIN datasets ON datasets.id = dataset_id`;

/** Inserts a pending job. A `chartId` that names no stored chart is stored as NULL. */
export function insertExportJob(
  executor,
  { id, datasetId = null, chartId = null, format, request, fileName },
) {
  return executor.run(
    `INSERT INTO export_jobs (id, dataset_id, chart_id, format, state, request, file_name, created_at)
     VALUES (?, ?, (SELECT id FROM charts WHERE id = ?), ?, 'pending', ?, ?, ?)`,
    [id, datasetId, chartId, format, JSON.stringify(request), fileName, new Date().toISOString()],
  );
}

/** Sets the job's `state` with its outcome. `fileName` stays as it is unless it is given. */
export function updateExportJob(executor, jobId, { state, fileName = null, filePath = null, error = null }) {
  return executor.run(
    'UPDATE export_jobs SET state = ?, file_name = coalesce(?, file_name), file_path = ?, error = ? WHERE id = ?',
    [state, fileName, filePath, error, jobId],
  );
}

/** Makes the job pending again, and the most recent. */
export function restartExportJob(executor, jobId) {
  return executor.run(
    "UPDATE export_jobs SET state = 'pending', file_path = NULL, error = NULL, created_at = ? WHERE id = ?",
    [new Date().toISOString(), jobId],
  );
}

export function failUnfinishedExportJobs(executor, error) {
  return executor.run(
    "UPDATE export_jobs SET state = 'failed', file_path = NULL, error = ? WHERE state IN ('pending', 'writing')",
    [error],
  );
}

export function listExportJobs(executor) {
  return executor.readAll(`${SELECT_JOBS_SQL} ORDER BY export_jobs.created_at DESC, export_jobs.rowid DESC`);
}

export function findExportJob(executor, jobId) {
  return executor.readFirst(`${SELECT_JOBS_SQL} WHERE export_jobs.id = ?`, [jobId]);
}

export async function findExportJobRequest(executor, jobId) {
  const record = await executor.readFirst('SELECT request FROM export_jobs WHERE id = ?', [jobId]);
  return record ? JSON.parse(record.request) : null;
}

export function deleteExportJob(executor, jobId) {
  return executor.run('DELETE FROM export_jobs WHERE id = ?', [jobId]);
}

export function deleteFinishedExportJobs(executor) {
  return executor.run("DELETE FROM export_jobs WHERE state IN ('done', 'failed')");
}
