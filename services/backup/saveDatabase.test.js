import fc from 'fast-check';

import { insertDataset } from '../../database/datasetRepository';
import { createDatabase } from '../../database/createDatabase';
import { saveRows } from '../../database/rowRepository';
import {
  createCancellingOptions,
  createSquaresCsv,
  fillEveryTable,
  openBackupContext,
  replaceWithContent,
  saveAsText,
} from '../../tests/support/backups';
import { importContent, listAllCells } from '../../tests/support/testServices';
import { openServices } from '../openServices';

let context;
let backups;

beforeEach(async () => {
  context = await openBackupContext();
  backups = context.services.backups;
});

const listDocumentUris = () =>
  context.adapters.fileSystem.listUris(context.adapters.fileSystem.getDocumentUri(''));

const createTextDataset = (rows, name = 'Text') =>
  context.services.datasets.createDataset({
    name,
    sourceType: 'csv',
    columns: [{ name: 'text', type: 'text' }],
    rows,
  });

test('the file is valid JSON with records of every table', async () => {
  await fillEveryTable(context);

  const { batches } = JSON.parse(await saveAsText(context));

  expect([...new Set(batches.map(({ table }) => table))].sort()).toEqual(
    Object.keys(await context.readTables()),
  );
});

test('the header counts the records of every table', async () => {
  await fillEveryTable(context);
  const counts = Object.entries(await context.readTables()).map(([name, records]) => [name, records.length]);

  expect(JSON.parse(await saveAsText(context)).recordCounts).toEqual(Object.fromEntries(counts));
});

test('an empty database gives a valid file', async () => {
  expect(JSON.parse(await saveAsText(context)).batches).toEqual([]);
});

test('lines stay short when rows are long', async () => {
  await createTextDataset(Array.from({ length: 100 }, () => ['é'.repeat(10_000)]));

  const lineByteCounts = (await saveAsText(context)).split('\n').map((line) => Buffer.byteLength(line));

  expect(Math.max(...lineByteCounts)).toBeLessThan(64 * 1024);
});

test('a row that is longer than a slice is restored', async () => {
  const rows = [['a'], ['é'.repeat(400_000)], ['b']];
  const datasetId = await createTextDataset(rows);

  await replaceWithContent(context, await saveAsText(context));

  expect(await listAllCells(context.services, datasetId)).toEqual(rows);
});

test('any cell text is restored exactly', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary' }), { seed: 7, numRuns: 300 });
  const rows = [...texts, '\0', '\ud800', '\u2028\r\n', ']}', '\ufeff '].map((text) => [text]);
  const datasetId = await createTextDataset(rows);

  await replaceWithContent(context, await saveAsText(context));

  expect(await listAllCells(context.services, datasetId)).toEqual(rows);
});

test('an import in progress is not saved', async () => {
  const database = createDatabase(context.connection);
  await insertDataset(database, { id: 'hidden', name: 'Hidden', sourceType: 'csv' });
  await saveRows(database, 'hidden', 0, [[['a'], ['a']]]);

  expect(JSON.parse(await saveAsText(context)).batches).toEqual([]);
});

test('a deletion during a save waits until the file is complete', async () => {
  const dataset = await importContent(context, 'Squares.csv', createSquaresCsv(4_000));
  let deletion;
  const onProgress = () => (deletion ??= context.services.datasets.deleteDataset(dataset.id));

  const file = await backups.saveDatabase({}, { onProgress });
  await deletion;

  expect((await backups.inspectFile(file)).datasets).toMatchObject([{ rowCount: 4_000 }]);
});

test('a file is not listed until it is complete', async () => {
  await fillEveryTable(context);
  const listedUris = [];
  const onProgress = () => listedUris.push(...listDocumentUris().filter((uri) => uri.endsWith('.json')));

  await backups.saveDatabase({}, { onProgress });

  expect(listedUris).toEqual([]);
});

test('a cancelled save leaves no file', async () => {
  await fillEveryTable(context);

  await expect(backups.saveDatabase({}, createCancellingOptions(0.5))).rejects.toMatchObject({
    code: 'CANCELLED',
  });

  expect(listDocumentUris()).toEqual([]);
});

test('a partial file is deleted at launch', async () => {
  const { fileSystem } = context.adapters;
  fileSystem.writeFile(fileSystem.getDocumentUri('databases/partial/interrupted'), new Uint8Array(1));

  await openServices(context.adapters);

  expect(listDocumentUris()).toEqual([]);
});

test('a second save does not overwrite the first', async () => {
  const datasetId = await createTextDataset([['a']], 'Q1 #2: 50%/é');

  const files = [await backups.saveDatabase({ datasetId }), await backups.saveDatabase({ datasetId })];

  expect(files.map(({ name }) => name)).toEqual(['Q1 2 50 é.json', 'Q1 2 50 é (2).json']);
});

test('a file of one dataset holds its charts, but no other sheet, series or dataset', async () => {
  const { sales } = await fillEveryTable(context);

  const { recordCounts } = await backups.saveDatabase({ datasetId: sales.id });

  expect(Object.fromEntries(Object.entries(recordCounts).filter(([, count]) => count > 0))).toEqual({
    datasets: 1,
    dataset_columns: 2,
    dataset_rows: 3,
    workbook_sheets: 1,
    workbook_rows: 1,
    search_filters: 1,
    charts: 1,
  });
});

test('saving one dataset does not count as saving the database', async () => {
  await backups.saveDatabase({ datasetId: await createTextDataset([['a']]) });

  expect((await backups.getOverview()).lastSavedAt).toBeNull();
});

test('the time of the last save outlives its file', async () => {
  const file = await backups.saveDatabase();

  backups.deleteFile(file);

  expect(await backups.getOverview()).toMatchObject({ lastSavedAt: file.savedAt, files: [] });
});

test('the stored size includes saved files', async () => {
  const byteCount = await backups.getStoredByteCount();

  const file = await backups.saveDatabase();

  expect(await backups.getStoredByteCount()).toBe(byteCount + file.size);
});

test('a damaged file on the device stays listed', async () => {
  const file = await backups.saveDatabase();

  context.adapters.fileSystem.writeFile(file.uri, new Uint8Array(3));

  expect((await backups.getOverview()).files).toMatchObject([{ name: file.name, recordCounts: null }]);
});
