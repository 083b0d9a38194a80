import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { decodeText, listExportedUris, runExport } from '../../tests/support/exportedFiles';
import { createTestExportAdapters } from '../../tests/support/testExportAdapters';
import { importContent, listAllCells, openTestServices } from '../../tests/support/testServices';
import { openServices } from '../openServices';

async function openContext() {
  const connection = openSqliteConnection();
  const context = await openTestServices({ openConnection: async () => connection });
  Object.assign(context.adapters, createTestExportAdapters(context.adapters.fileSystem));
  const dataset = await importContent(context, 'scores.csv', 'team,score\nRed,40\nBlue,70\n');
  return { ...context, connection, dataset, exports: context.services.exports };
}

/** Starts a PDF job and resolves once it waits for the printer, which `finishPrinting()` releases. */
async function startStalledJob({ adapters: { printer }, exports, dataset }, options) {
  const print = printer.printToFile.getMockImplementation();
  let promise;
  const finishPrinting = await new Promise((resolveStart) => {
    printer.printToFile.mockImplementationOnce(
      (printRequest) => new Promise((resolve) => resolveStart(() => resolve(print(printRequest)))),
    );
    promise = exports.startExport({ kind: 'table', format: 'pdf', datasetId: dataset.id }, options);
  });
  return { promise, finishPrinting };
}

/** Makes the disk full after `writeCount` writes, and returns the function that frees it. */
function fillDiskAfter({ fileSystem }, writeCount) {
  const { openWriter } = fileSystem;
  let remainingCount = writeCount;
  fileSystem.openWriter = (uri) => {
    const writer = openWriter(uri);
    function writeBytes(bytes) {
      remainingCount -= 1;
      if (remainingCount < 0) throw new Error('ENOSPC');
      writer.writeBytes(bytes);
    }
    return { ...writer, writeBytes };
  };
  return () => Object.assign(fileSystem, { openWriter });
}

test('a job goes from pending through writing to done', async () => {
  const context = await openContext();
  const listings = [];
  context.services.changes.subscribe(() => listings.push(context.exports.listJobs()));

  await runExport(context, { format: 'csv', datasetId: context.dataset.id });

  expect((await Promise.all(listings)).map(([{ state }]) => state)).toEqual(['pending', 'writing', 'done']);
});

test('a second job writes only after the first', async () => {
  const context = await openContext();
  const first = await startStalledJob(context);
  const second = runExport(context, { format: 'csv', datasetId: context.dataset.id });
  await new Promise(setImmediate);

  expect(listExportedUris(context.adapters)).toEqual([expect.stringMatching(/\.pdf$/)]);

  first.finishPrinting();
  expect(await Promise.all([first.promise, second])).toMatchObject([{ state: 'done' }, { state: 'done' }]);
});

test('an edit waits until the export has finished', async () => {
  const context = await openContext();
  const { services, dataset } = context;
  const job = await startStalledJob(context);
  const deletion = services.data.deleteRow(dataset.id, 0);
  await new Promise(setImmediate);

  expect(await listAllCells(services, dataset.id)).toHaveLength(2);

  job.finishPrinting();
  await Promise.all([job.promise, deletion]);
});

test.each([
  ['csv', 1],
  ['xlsx', 0],
  ['docx', 0],
  ['docx', 7],
  ['pdf', 0],
])('a full disk fails a %s job after %i writes and removes the partial file', async (format, writeCount) => {
  const context = await openContext();
  fillDiskAfter(context.adapters, writeCount);

  const job = await runExport(context, { format, datasetId: context.dataset.id });

  expect(job).toMatchObject({
    state: 'failed',
    error: expect.stringContaining('out of storage'),
    file: null,
  });
  expect(listExportedUris(context.adapters)).toEqual([]);
});

test('Retry finishes a failed job', async () => {
  const context = await openContext();
  const freeDisk = fillDiskAfter(context.adapters, 0);
  const { id } = await runExport(context, { format: 'csv', datasetId: context.dataset.id });
  freeDisk();

  const job = await context.exports.retryExport(id);

  expect(job).toMatchObject({ id, state: 'done', error: null });
  expect(decodeText(context.adapters.fileSystem.readFile(job.file.uri))).toContain('Blue,70');
});

test('cancelling leaves no job and no file, even the one that the printer delivers late', async () => {
  const context = await openContext();
  const uris = context.adapters.fileSystem.listUris();
  const controller = new AbortController();
  const job = await startStalledJob(context, { signal: controller.signal });

  controller.abort();
  await expect(job.promise).rejects.toMatchObject({ code: 'CANCELLED' });
  job.finishPrinting();
  await new Promise(setImmediate);

  expect(await context.exports.listJobs()).toEqual([]);
  expect(context.adapters.fileSystem.listUris()).toEqual(uris);
});

test('cancelling a retry keeps the failed job and its text', async () => {
  const context = await openContext();
  fillDiskAfter(context.adapters, 0);
  const { id, error } = await runExport(context, { format: 'csv', datasetId: context.dataset.id });

  await expect(context.exports.retryExport(id, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'CANCELLED',
  });

  expect(await context.exports.listJobs()).toMatchObject([{ id, state: 'failed', error }]);
});

test('a launch fails an interrupted job and deletes its partial file', async () => {
  const context = await openContext();
  const interruptedJob = await startStalledJob(context);

  const services = await openServices(context.adapters);

  expect(await services.exports.listJobs()).toMatchObject([
    { state: 'failed', error: 'Plotsheet was closed before this export finished.' },
  ]);
  expect(listExportedUris(context.adapters)).toEqual([]);
  interruptedJob.finishPrinting();
  await interruptedJob.promise;
});

test('deleteOrphanedFiles spares the file of a running job', async () => {
  const context = await openContext();
  const job = await startStalledJob(context);

  await context.exports.deleteOrphanedFiles();
  job.finishPrinting();

  expect((await job.promise).file.size).toBeGreaterThan(0);
});

test('deleting a dataset deletes its jobs and their files', async () => {
  const context = await openContext();
  await runExport(context, { format: 'csv', datasetId: context.dataset.id });

  await context.services.datasets.deleteDataset(context.dataset.id);

  expect([await context.exports.listJobs(), listExportedUris(context.adapters)]).toEqual([[], []]);
});

test('clearExports frees what getStoredByteCount counts', async () => {
  const context = await openContext();
  const { bytes } = await runExport(context, { format: 'csv', datasetId: context.dataset.id });
  expect(await context.exports.getStoredByteCount()).toBe(bytes.length);

  await context.exports.clearExports();

  expect([await context.exports.getStoredByteCount(), listExportedUris(context.adapters)]).toEqual([0, []]);
});

test('two exports of one name keep their own files', async () => {
  const context = await openContext();
  const request = { format: 'csv', name: '../Prices: 50% [new]', datasetId: context.dataset.id };

  const jobs = [await runExport(context, request), await runExport(context, request)];

  expect(jobs.map(({ fileName }) => fileName)).toEqual(['Prices 50 new.csv', 'Prices 50 new.csv']);
  expect(listExportedUris(context.adapters)).toHaveLength(2);
});

test('the stored request holds no dataset id', async () => {
  const context = await openContext();

  await runExport(context, { format: 'csv', datasetId: context.dataset.id });

  const { request } = await context.connection.getFirstAsync('SELECT request FROM export_jobs', []);
  expect(request).not.toContain(context.dataset.id);
});

test('a stored path that leaves the exports directory names no file', async () => {
  const context = await openContext();
  const { fileSystem } = context.adapters;
  await runExport(context, { format: 'csv', datasetId: context.dataset.id });
  fileSystem.writeFile(fileSystem.getDocumentUri('exports/../private.csv'), new Uint8Array(1));

  await context.connection.runAsync("UPDATE export_jobs SET file_path = 'exports/../private.csv'", []);

  expect(await context.exports.listJobs()).toMatchObject([{ state: 'done', file: null }]);
});
