import {
  createCancellingOptions,
  createSquaresCsv,
  fillEveryTable,
  inspectContent,
  mergeContent,
  openBackupContext,
  saveAsText,
} from '../../tests/support/backups';
import { importContent, listAllCells } from '../../tests/support/testServices';

let context;
let services;
let sales;
let prices;
let chart;
let content;

beforeEach(async () => {
  context = await openBackupContext();
  ({ services } = context);
  ({ sales, prices, chart } = await fillEveryTable(context));
  content = await saveAsText(context);
});

const editFirstRow = (dataset) =>
  context.connection.runAsync(
    "UPDATE dataset_rows SET cells = json_set(cells, '$[1]', '31') WHERE dataset_id = ? AND row_index = 0",
    [dataset.id],
  );

const findCopy = async (tableName) =>
  (await context.readTables())[tableName].find((record) => record.origin_id);

async function expectNoChange(mergedContent) {
  const before = await context.readTables();
  await mergeContent(context, mergedContent);
  expect(await context.readTables()).toEqual(before);
}

test('an empty device receives every record under its own id', async () => {
  const target = await openBackupContext();

  await mergeContent(target, content);

  expect(await target.readTables()).toEqual(await context.readTables());
});

test('the datasets of the device stay beside those of the file', async () => {
  const target = await openBackupContext();
  await importContent(target, 'Own.csv', 'a\n1\n');

  await mergeContent(target, content);

  const names = (await target.services.datasets.listDatasets()).map(({ name }) => name);
  expect(names.sort()).toEqual(['Own', 'Prices', 'Sales']);
});

test('a file of the same content adds nothing', () => expectNoChange(content));

test('a file of one dataset matches the dataset that it was saved from', async () => {
  await expectNoChange(await saveAsText(context, { datasetId: sales.id }));
});

test('a chart that was saved again without a change still matches', async () => {
  await services.charts.saveChart(chart);

  await expectNoChange(content);
});

test('content matches wherever its batches divide', async () => {
  await importContent(context, 'Squares.csv', createSquaresCsv(4_000));
  const savedContent = await saveAsText(context);
  const joinedContent = savedContent.replace(
    /\]\},\n\{"table":"dataset_rows"[^[]+\[(?=\{"row_index":[1-9])/,
    ',',
  );

  expect(joinedContent).not.toBe(savedContent);
  await expectNoChange(joinedContent);
});

test('a deleted chart returns to its dataset', async () => {
  await services.charts.deleteChart(chart.id);

  await mergeContent(context, content);

  expect(await services.charts.listCharts()).toEqual([chart]);
});

test('a chart that differs is kept in both versions', async () => {
  await services.charts.saveChart({ ...chart, filter: { conditions: [], text: 'leeds' } });

  await mergeContent(context, content);

  expect(await services.charts.listCharts()).toMatchObject([
    { name: 'Sales by city', datasetId: sales.id, filter: { text: 'leeds' } },
    { name: 'Sales by city (merged)', datasetId: sales.id, filter: chart.filter },
  ]);
});

test('a copied dataset that a chart compares gets a copy of that chart', async () => {
  await editFirstRow(prices);

  await mergeContent(context, content);

  expect(await services.charts.getChart((await findCopy('charts')).id)).toMatchObject({
    datasetId: sales.id,
    comparedSeries: [{ datasetId: (await findCopy('datasets')).id }],
  });
});

test('a copied export job compares the copied dataset', async () => {
  await editFirstRow(prices);

  await mergeContent(context, content);

  const { chart: requestedChart } = JSON.parse((await findCopy('export_jobs')).request);
  expect(requestedChart.comparedSeries).toEqual([{ datasetId: (await findCopy('datasets')).id }]);
});

test('a simulation is not repeated when its saved draws are copied', async () => {
  await editFirstRow(prices);

  await mergeContent(context, content);

  expect((await context.readTables()).simulation_runs).toHaveLength(1);
});

test.each([
  ['an older', '2020-01-01T00:00:00.000Z', '[{"date":"2024-01-02","price":4.5}]'],
  ['a later', '2030-01-01T00:00:00.000Z', '[]'],
])('with %s cached price series on the device, the later one stays', async (_, fetchedAt, points) => {
  await context.connection.runAsync("UPDATE price_cache SET points = '[]', fetched_at = ?", [fetchedAt]);

  await mergeContent(context, content);

  expect((await context.readTables()).price_cache).toMatchObject([{ points }]);
});

describe('a dataset that differs in one cell', () => {
  beforeEach(() => editFirstRow(sales));

  test('is kept in both versions', async () => {
    await mergeContent(context, content);

    const [[editedRow], [savedRow]] = [
      await listAllCells(services, sales.id),
      await listAllCells(services, (await findCopy('datasets')).id),
    ];
    expect([editedRow[1], savedRow[1]]).toEqual(['31', '30']);
  });

  test('gets a chart of its own, which draws', async () => {
    await mergeContent(context, content);

    const copy = await services.charts.getChart((await findCopy('charts')).id);
    expect(copy).toMatchObject({ datasetName: 'Sales (merged)', filter: chart.filter });
    expect((await services.charts.loadChartModel(copy)).emptyMessage).toBeFalsy();
  });

  test('gets an export job that refers to the copy and shares no file', async () => {
    await mergeContent(context, content);

    const { id: datasetId } = await findCopy('datasets');
    expect(await findCopy('export_jobs')).toMatchObject({
      dataset_id: datasetId,
      chart_id: (await findCopy('charts')).id,
      file_path: null,
    });
  });

  test('is not copied again by a second merge', async () => {
    await mergeContent(context, content);

    await expectNoChange(content);
  });

  test('is not copied again after the copies were changed', async () => {
    await mergeContent(context, content);
    await services.datasets.renameDataset((await findCopy('datasets')).id, 'Earlier sales');
    const copy = await services.charts.getChart((await findCopy('charts')).id);
    await services.charts.saveChart({ ...copy, filter: null });

    await expectNoChange(content);
  });

  test('is named in the preview', async () => {
    const preview = await services.backups.previewMerge(await inspectContent(context, content));

    expect(preview).toMatchObject({ datasetCount: 1, chartCount: 1 });
    expect(Object.fromEntries(preview.actionsByDatasetId)).toEqual({
      [sales.id]: 'copy',
      [prices.id]: 'skip',
    });
  });

  test('is not copied by a cancelled merge', async () => {
    const before = await context.readTables();

    await expect(mergeContent(context, content, createCancellingOptions(0.8))).rejects.toMatchObject({
      code: 'CANCELLED',
    });

    expect(await context.readTables()).toEqual(before);
  });
});
