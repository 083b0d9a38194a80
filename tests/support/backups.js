import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { readAllTables } from './databaseSnapshot';
import { createPickedFile, importContent, openTestServices } from './testServices';

/** Opens services whose context also has the `connection` and `readTables()`. */
export async function openBackupContext(adapterOverrides) {
  const connection = openSqliteConnection();
  const context = await openTestServices({ openConnection: async () => connection, ...adapterOverrides });
  return { ...context, connection, readTables: () => readAllTables(connection) };
}

/** Stores two datasets, `sales` and `prices`, a `chart` of both, and records in every other table. */
export async function fillEveryTable(context) {
  const sales = await importContent(
    context,
    'Sales.csv',
    'city,total\nZürich,30\n"東京 ""🗼""\nwest",70\nLeeds,\n',
  );
  const prices = await importContent(context, 'Prices.csv', 'day,close\n2024-01-02,4.5\n2024-01-03,4.75\n');
  const [city, total] = sales.columns;
  const [day, close] = prices.columns;
  const chartId = await context.services.charts.saveChart({
    datasetId: sales.id,
    name: 'Sales by city',
    type: 'pie',
    config: { groupColumnId: city.id, yColumnIds: [total.id] },
    filter: { conditions: [{ columnId: total.id, operator: 'gt', value: '10' }], text: '' },
  });
  const request = { kind: 'chart', format: 'jpg', chart: { comparedSeries: [{ datasetId: prices.id }] } };
  const connection = await context.adapters.openConnection();
  await connection.execAsync(`
    INSERT INTO chart_series VALUES ('${chartId}', 0, '${prices.id}', '${day.id}', '${close.id}');
    INSERT INTO workbook_sheets (dataset_id, sheet_index, name, visibility, table_row_index, table_column_index)
    VALUES ('${sales.id}', 0, 'Sales', 'visible', 1, 0), ('${sales.id}', 1, 'Notes', 'hidden', NULL, NULL);
    INSERT INTO workbook_rows
    VALUES ('${sales.id}', 0, 0, '["Title"]'), ('${sales.id}', 1, 4, '[null,0.1,true,{"value":45000,"format":"d/m/yy"}]');
    INSERT INTO lottery_configs (id, dataset_id, config) VALUES ('config', NULL, '{"mainMax":49}');
    INSERT INTO simulation_runs (id, lottery_config_id, draw_count, seed, result_dataset_id, created_at)
    VALUES ('run', 'config', 100, '007', '${prices.id}', '2024-05-01T10:00:00.000Z');
    INSERT INTO export_jobs (id, dataset_id, chart_id, format, state, request, file_name, file_path, created_at)
    VALUES ('job', '${sales.id}', '${chartId}', 'jpg', 'done', '${JSON.stringify(request)}', 'Sales.jpg',
      'exports/job/Sales.jpg', '2024-05-01T10:00:00.000Z');
    INSERT INTO price_cache VALUES ('source/FUND', '[{"date":"2024-01-02","price":4.5}]', '2024-05-01T10:00:00.000Z')`);
  return { sales, prices, chart: await context.services.charts.getChart(chartId) };
}

/** Saves the database of `context`, or the dataset that `scope` names, and returns the file's text. */
export async function saveAsText({ adapters, services }, scope) {
  const { uri } = await services.backups.saveDatabase(scope);
  return Buffer.from(adapters.fileSystem.readFile(uri)).toString();
}

export function inspectContent({ adapters, services }, content, options) {
  return services.backups.inspectFile(createPickedFile(adapters, 'picked.json', content), options);
}

export async function replaceWithContent(context, content, options) {
  return context.services.backups.replaceDatabase(await inspectContent(context, content), options);
}

export async function mergeContent(context, content, options) {
  return context.services.backups.mergeDatabase(await inspectContent(context, content), options);
}

/** Returns a CSV of `rowCount` rows. About 750 of them make one batch of a database file. */
export function createSquaresCsv(rowCount) {
  return ['id,square', ...Array.from({ length: rowCount }, (_, index) => `${index},${index ** 2}`)].join(
    '\n',
  );
}

/** Returns task options that cancel the task once its progress exceeds `fraction`. */
export function createCancellingOptions(fraction) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (progress) => progress > fraction && controller.abort() };
}
