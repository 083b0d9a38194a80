import { SALES_FILE } from './fixtures';

export async function captureReport(app, capture) {
  await app.importFile(SALES_FILE);
  await app.press('More actions');
  await app.press('Create report');
  await app.waitForText('no saved charts yet');
  await capture('report-no-charts');
  await app.press('Build a chart');
  await app.press('Save');
  await app.waitForText('Saved to Charts');
  await app.press('Back');
  await app.press('DOCX', 'radio');
  await capture('report-form');
  await app.press('Create report');
  await app.getControl('Save to a folder').waitFor();
  await capture('report-done');
}
