const SELECT_CHARTS_SQL = `
  SELECT charts.*, datasets.name AS dataset_name, conditions, search_text,
    (SELECT json_group_array(
       json_object('datasetId', dataset_id, 'xColumnId', x_column_id, 'yColumnId', y_column_id) ORDER BY series_index)
     FROM chart_series WHERE chart_id = charts.id) AS compared_series
  FROM charts
  JOIN datasets ON datasets.id = charts.dataset_id
  LEFT JOIN search_filters ON search_filters.id = filter_id`;

function toChart(record) {
  return {
    id: record.id,
    datasetId: record.dataset_id,
    datasetName: record.dataset_name,
    name: record.name,
    type: record.type,
    config: JSON.parse(record.config),
    filter: record.filter_id ? { conditions: JSON.parse(record.conditions), text: record.search_text } : null,
    comparedSeries: JSON.parse(record.compared_series),
    createdAt: record.created_at,
    updatedAt: record.updated_at,
  };
}

export async function listCharts(executor) {
  const records = await executor.readAll(
    `${SELECT_CHARTS_SQL} ORDER BY charts.updated_at DESC, charts.rowid DESC`,
  );
  return records.map(toChart);
}

export async function findChart(executor, chartId) {
  const record = await executor.readFirst(`${SELECT_CHARTS_SQL} WHERE charts.id = ?`, [chartId]);
  return record ? toChart(record) : null;
}

/** Inserts the chart with its compared series, or updates the chart that has its id. */
export async function saveChart(
  transaction,
  { id, datasetId, name, type, config, filterId, comparedSeries = [] },
) {
  const timestamp = new Date().toISOString();
  await transaction.run(
    `INSERT INTO charts (id, dataset_id, name, type, config, filter_id, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, type = excluded.type, config = excluded.config,
       filter_id = excluded.filter_id, updated_at = excluded.updated_at`,
    [id, datasetId, name, type, JSON.stringify(config), filterId, timestamp, timestamp],
  );
  await transaction.run('DELETE FROM chart_series WHERE chart_id = ?', [id]);
  await transaction.run(
    `INSERT INTO chart_series (chart_id, series_index, dataset_id, x_column_id, y_column_id)
     SELECT ?, key, value ->> 'datasetId', value ->> 'xColumnId', value ->> 'yColumnId' FROM json_each(?)`,
    [id, JSON.stringify(comparedSeries)],
  );
}

export function deleteChart(executor, chartId) {
  return executor.run('DELETE FROM charts WHERE id = ?', [chartId]);
}
