import { openSqliteConnection } from '../dev/standIns/openSqliteConnection';
import { listAllCells, openTestServices } from '../tests/support/testServices';

const TABLE = {
  name: 'Scores',
  sourceType: 'simulated',
  columns: [{ name: 'score', type: 'number' }],
  rows: [['1'], ['2']],
};

async function openWithConnection() {
  const connection = openSqliteConnection();
  const { services } = await openTestServices({ openConnection: async () => connection });
  const countRecords = async (table) =>
    (await connection.getFirstAsync(`SELECT count(*) AS count FROM ${table}`)).count;
  return { services, countRecords };
}

test('createDataset stores every row', async () => {
  const { services } = await openTestServices();

  const datasetId = await services.datasets.createDataset(TABLE);

  expect(await listAllCells(services, datasetId)).toEqual([['1'], ['2']]);
});

test('a cancelled createDataset leaves no rows', async () => {
  const { services, countRecords } = await openWithConnection();

  await expect(services.datasets.createDataset(TABLE, { signal: AbortSignal.abort() })).rejects.toMatchObject(
    { code: 'CANCELLED' },
  );

  expect(await countRecords('dataset_rows')).toBe(0);
});

test('deleteDataset removes the rows, columns, charts and filters', async () => {
  const { services, countRecords } = await openWithConnection();
  const datasetId = await services.datasets.createDataset(TABLE);
  await services.charts.saveChart({
    datasetId,
    name: 'Chart',
    type: 'pie',
    config: {},
    filter: { conditions: [], text: '1' },
  });

  await services.datasets.deleteDataset(datasetId);

  const tables = ['datasets', 'dataset_rows', 'dataset_columns', 'charts', 'search_filters'];
  expect(await Promise.all(tables.map(countRecords))).toEqual([0, 0, 0, 0, 0]);
});

test('renameDataset counts an emoji as one character', async () => {
  const { services } = await openTestServices();
  const datasetId = await services.datasets.createDataset(TABLE);

  await services.datasets.renameDataset(datasetId, '📈'.repeat(80));

  expect((await services.datasets.getDataset(datasetId)).name).toBe('📈'.repeat(80));
});
