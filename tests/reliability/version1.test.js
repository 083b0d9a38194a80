// The fixtures hold one database, with records in every table, as the first release stored and
// saved it. Every later release must open both, so they are never edited or generated again.
import fs from 'node:fs';
import path from 'node:path';

import { initialSchema } from '../../database/migrations/001-initial-schema';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { mergeContent, openBackupContext, replaceWithContent } from '../support/backups';
import { readAllTables } from '../support/databaseSnapshot';
import { listAllCells, openTestServices } from '../support/testServices';

const readFixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures/version-1', name), 'utf8');

async function createConnection(sql) {
  const connection = openSqliteConnection();
  await connection.execAsync(sql);
  return connection;
}

async function openSqliteFixture() {
  const connection = await createConnection(readFixture('database.sql'));
  return { ...(await openTestServices({ openConnection: async () => connection })), connection };
}

async function openFileFixture() {
  const context = await openBackupContext();
  await replaceWithContent(context, readFixture('database.json'));
  return context;
}

test('the first migration still creates the released schema', async () => {
  const readSchema = async (sql) =>
    (await createConnection(sql)).getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');

  expect(await readSchema(initialSchema)).toEqual(await readSchema(readFixture('database.sql')));
});

test('the file restores what the SQLite database holds', async () => {
  const [restored, migrated] = [await openFileFixture(), await openSqliteFixture()];

  expect(await readAllTables(restored.connection)).toEqual(await readAllTables(migrated.connection));
});

test('merging the file into the SQLite database adds nothing', async () => {
  const summary = await mergeContent(await openSqliteFixture(), readFixture('database.json'));

  expect(summary).toMatchObject({ datasetCount: 0, chartCount: 0, otherCount: 0 });
});

describe.each([
  ['the SQLite database', openSqliteFixture],
  ['the file', openFileFixture],
])('from %s', (_, openFixture) => {
  let services;

  beforeEach(async () => {
    ({ services } = await openFixture());
  });

  test('a dataset has its rows', async () => {
    const { id } = (await services.datasets.listDatasets()).find(({ name }) => name === 'Index');

    expect(await listAllCells(services, id)).toEqual([
      ['02.01.2024', '1.204,50', 'first "day"'],
      ['03.01.2024', '1.210,25', ''],
      ['15.01.2024', '1.230,75', 'two\nlines'],
    ]);
  });

  test('every chart has something to draw', async () => {
    const models = await Promise.all(
      (await services.charts.listCharts()).map((chart) => services.charts.loadChartModel(chart)),
    );

    expect(models.map(({ emptyMessage }) => Boolean(emptyMessage))).toEqual([false, false, false]);
  });

  test('the saved draws are analysed with their stored config', async () => {
    const [run] = await services.lottery.listRuns();

    expect(await services.lottery.analyzeDataset(run.resultDatasetId)).toMatchObject({
      config: run.game,
      isConfigOutdated: false,
      invalidRows: [],
      allRowIndexes: [0, 1, 2, 3],
    });
  });

  test('the export can be made again', async () => {
    const [job] = await services.exports.listJobs();

    expect(await services.exports.retryExport(job.id)).toMatchObject({
      state: 'done',
      fileName: 'Sales.csv',
    });
  });
});
