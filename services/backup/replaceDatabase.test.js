import {
  createCancellingOptions,
  createSquaresCsv,
  fillEveryTable,
  openBackupContext,
  replaceWithContent,
  saveAsText,
} from '../../tests/support/backups';
import { importContent } from '../../tests/support/testServices';

let source;
let target;
let records;

beforeEach(async () => {
  source = await openBackupContext();
  records = await fillEveryTable(source);
  await importContent(source, 'Squares.csv', createSquaresCsv(4_000));
  target = await openBackupContext();
});

const listFiles = async () => (await target.services.backups.getOverview()).files;

test('every table equals the source afterwards', async () => {
  await fillEveryTable(target);

  await replaceWithContent(target, await saveAsText(source));

  expect(await target.readTables()).toEqual(await source.readTables());
});

test('the restore point brings the earlier data back', async () => {
  await fillEveryTable(target);
  const before = await target.readTables();
  const { backups } = target.services;

  const restorePoint = await replaceWithContent(target, await saveAsText(source));
  await backups.replaceDatabase(await backups.inspectFile(restorePoint));

  expect(await target.readTables()).toEqual(before);
});

test('an empty device needs no restore point', async () => {
  await replaceWithContent(target, await saveAsText(source));

  expect(await listFiles()).toEqual([]);
});

test('a restored dataset has a new revision, so that no cached view of it is used', async () => {
  await replaceWithContent(source, await saveAsText(source));

  const { revision } = await source.services.datasets.getDataset(records.sales.id);
  expect([records.sales.revision, '']).not.toContain(revision);
});

test('an export that was being written is restored as failed', async () => {
  await source.connection.runAsync("UPDATE export_jobs SET state = 'writing'");

  await replaceWithContent(target, await saveAsText(source));

  expect((await target.readTables()).export_jobs).toMatchObject([{ state: 'failed' }]);
});

test('a restored export whose file is gone can be exported again', async () => {
  const request = { kind: 'table', format: 'csv', datasetId: records.sales.id };
  const { id } = await source.services.exports.startExport(request);
  const { exports } = target.services;
  await replaceWithContent(target, await saveAsText(source));
  expect((await exports.listJobs()).find((job) => job.id === id)).toMatchObject({
    state: 'done',
    file: null,
  });

  expect((await exports.retryExport(id)).file).toMatchObject({ mimeType: 'text/csv' });
});

test('the exported files of replaced data are deleted', async () => {
  const { sales } = await fillEveryTable(target);
  const { file } = await target.services.exports.startExport({
    kind: 'table',
    format: 'csv',
    datasetId: sales.id,
  });

  await replaceWithContent(target, await saveAsText(source));

  expect(target.adapters.fileSystem.getFileInfo(file.uri)).toBeNull();
});

test('progress rises to 1', async () => {
  await fillEveryTable(target);
  const fractions = [];

  await replaceWithContent(target, await saveAsText(source), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

test.each([
  ['saving the restore point', 0.05],
  ['deleting', 0.2],
  ['inserting', 0.6],
])('cancelling while %s leaves the data and no file', async (_, fraction) => {
  await fillEveryTable(target);
  const before = await target.readTables();

  const result = replaceWithContent(target, await saveAsText(source), createCancellingOptions(fraction));

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect([await target.readTables(), await listFiles()]).toEqual([before, []]);
});
