import { decodeText, runExport, unzipTexts } from '../../tests/support/exportedFiles';
import { createTestExportAdapters } from '../../tests/support/testExportAdapters';
import { importContent, openTestServices } from '../../tests/support/testServices';
import { createChartRequest } from './exportChart';

// Each "JPEG" is the model's title and the page's index.
const createImageCapture = (pageCount) => ({
  countChartPages: () => pageCount,
  captureChartPage: async (model, pageIndex) => ({
    bytes: new Uint8Array(Buffer.from(`${model.title} ${pageIndex}`)),
    width: 1_944,
    height: 2_600,
  }),
});

async function exportModel(format, pageCount) {
  const context = await openTestServices();
  Object.assign(context.adapters, createTestExportAdapters(context.adapters.fileSystem));
  const request = { kind: 'chart', format, name: 'Plan', model: { title: 'Tasks' } };
  return runExport(context, request, { imageCapture: createImageCapture(pageCount) });
}

test('a long chart becomes one PDF page per chart page', async () => {
  const { bytes } = await exportModel('pdf', 3);

  const pages = decodeText(bytes).split('<section').slice(1);
  expect(pages.map((page) => atob(/base64,([^"]*)/.exec(page)[1]))).toEqual([
    'Tasks 0',
    'Tasks 1',
    'Tasks 2',
  ]);
});

test('a long chart becomes numbered JPGs in one ZIP', async () => {
  expect(unzipTexts((await exportModel('jpg', 2)).bytes)).toEqual({
    'Plan 1.jpg': 'Tasks 0',
    'Plan 2.jpg': 'Tasks 1',
  });
});

test('a PDF of more than 25 chart pages is split', async () => {
  expect(await exportModel('pdf', 26)).toMatchObject({ fileName: 'Plan.zip', partCount: 2 });
});

test('more than 100 JPGs are refused with an alternative', async () => {
  expect((await exportModel('jpg', 101)).error).toMatch(/more than 100 JPG files\. Use PDF/);
});

test('a job can be run again after its chart was deleted', async () => {
  const context = await openTestServices();
  const { charts, exports } = context.services;
  const { id: datasetId, columns } = await importContent(
    context,
    'shares.csv',
    'category,value\nA,30\nB,70\n',
  );
  const config = { title: 'Shares', groupColumnId: columns[0].id, yColumnIds: [columns[1].id] };
  const chartId = await charts.saveChart({ datasetId, name: 'Shares', type: 'pie', config });
  const options = { imageCapture: createImageCapture(1) };
  const job = await runExport(
    context,
    { ...createChartRequest(await charts.getChart(chartId)), format: 'jpg' },
    options,
  );
  await charts.deleteChart(chartId);

  const { file } = await exports.retryExport(job.id, options);

  expect(decodeText(context.adapters.fileSystem.readFile(file.uri))).toBe('Shares 0');
});

test('the stored chart holds neither its own id nor that of its dataset', () => {
  const comparedSeries = [{ datasetId: 'own-dataset' }, { datasetId: 'other' }];

  const { chart } = createChartRequest({
    id: 'own-chart',
    datasetId: 'own-dataset',
    type: 'pie',
    config: {},
    comparedSeries,
  });

  expect(JSON.stringify(chart)).not.toContain('own-');
});
