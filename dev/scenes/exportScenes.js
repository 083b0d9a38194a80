import { SALES_FILE } from './fixtures';

const WIDE_FILE = {
  name: 'Sensor readings from the north greenhouse, spring and summer.csv',
  content: Array.from({ length: 61 }, (_, rowIndex) =>
    Array.from({ length: 300 }, (_, index) =>
      rowIndex === 0 ? `Sensor ${index + 1}` : (rowIndex * index) % 997,
    ).join(','),
  ).join('\n'),
};

const FORMULA_FILE = {
  name: 'Notes.csv',
  content: `Note,Amount\n=1+1,-5\n@home,2\n${'Long text. '.repeat(3_000)},3`,
};

export async function captureTableExport(app, capture) {
  await app.importFile(SALES_FILE);
  await app.press('Export');
  await app.waitForText('The first 5 of 480 rows');
  await capture('export-form');
  await app.enterText('From row', '900');
  await capture('export-invalid-range');
  await app.enterText('From row', '400');
  await app.page.getByText('The first 5 of 81 rows').scrollIntoViewIfNeeded();
  await app.page.mouse.wheel(0, 600);
  await capture('export-preview');
  await app.press('JPG', 'radio');
  await app.press('Export JPG');
  await app.waitForText('Your file is ready');
  await capture('export-ready');
}

export async function captureExportLimits(app, capture) {
  await app.importFile(WIDE_FILE);
  await app.press('Export');
  await app.press('XLS', 'radio');
  await app.waitForText('An XLS file holds at most 256 columns');
  await capture('export-refused');
  await app.press('JPG', 'radio');
  await app.waitForText('files in one ZIP');
  await capture('export-parts');
  await app.press('Export JPG');
  await capture('export-progress');
}

export async function captureChartExport(app, capture) {
  await app.importFile(SALES_FILE);
  await app.press('Chart');
  await app.press('Export chart');
  await app.waitForText('Preview');
  await capture('export-chart');
}

export async function captureSaveWorkbook(app, capture) {
  await app.importFile(SALES_FILE);
  await app.press('More actions');
  await app.press('Save XLSX');
  await app.waitForText('Only values are saved');
  await capture('export-workbook-warning');
  await app.press('Continue');
  await app.waitForText('Your workbook is ready');
  await capture('export-workbook-ready');
}

export async function captureRecentExports(app, capture) {
  await app.press('Tools', 'tab');
  await app.press('Recent exports');
  await app.waitForText('No exports yet');
  await capture('export-recent-empty');
  await app.press('Back');
  await app.press('Files', 'tab');
  await app.importFile(FORMULA_FILE);
  await app.press('More actions');
  await app.press('Save XLSX');
  await app.press('Continue');
  await app.getControl('Retry').waitFor();
  await capture('export-workbook-failed');
  await app.press('Close');
  await app.press('Export');
  await app.press('CSV', 'radio');
  await app.press('Export CSV');
  await app.waitForText('Your file is ready');
  await capture('export-formulas');
  await app.press('Close');
  await app.press('Recent exports');
  await app.waitForText('Notes.xlsx');
  await capture('export-recent');
  await app.press(/^Notes.xlsx, /);
  await capture('export-recent-menu');
  await app.press('Delete');
  await capture('export-recent-delete');
}
