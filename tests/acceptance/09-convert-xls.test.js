import { launchApp, openDataset, press } from '../support/app';
import { listSheetValues, readWorkbook } from '../support/exportedFiles';
import { exportAndShare } from '../support/exportSteps';
import { importContent, listAllCells } from '../support/testServices';
import { createWorkbook } from '../support/workbooks';

const ROWS = [
  ['city', 'visitors'],
  ['Zürich', 120],
  ['Kraków, old town', 85],
  ['東京', 340],
];

async function convertXlsTo(formatLabel) {
  const context = await launchApp({ files: { 'visits.xls': createWorkbook({ Visits: ROWS }, 'xls') } });
  await openDataset('visits');
  await press('Export');
  return { context, file: await exportAndShare(context.adapters, formatLabel) };
}

test('an XLS dataset converted to CSV imports again with the same rows', async () => {
  const { context, file } = await convertXlsTo('CSV');

  const dataset = await importContent(context, file.name, file.bytes);

  expect([dataset.sourceType, dataset.rowCount]).toEqual(['csv', 3]);
  expect(await listAllCells(context.services, dataset.id)).toEqual(
    ROWS.slice(1).map((cells) => cells.map(String)),
  );
});

test('an XLS dataset converted to DOC opens as a table', async () => {
  const { file } = await convertXlsTo('DOC');

  expect([file.name, file.mimeType]).toEqual(['visits.doc', 'application/msword']);
  expect(listSheetValues(readWorkbook(file.bytes))).toEqual(ROWS);
});
