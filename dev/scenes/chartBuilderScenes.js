import { PRICES_FILE } from './fixtures';

export async function captureChartBuilder(app, capture) {
  await app.importFile(PRICES_FILE);
  await capture('builder-suggestions');
  await app.press('Chart');
  await app.press('Single', 'radio');
  await capture('builder-type');
  await app.press('Columns', 'radio');
  await capture('builder-columns');
  await app.press(/^Value: /);
  await capture('builder-column-picker');
  await app.press('Close', 'radio');
  await app.press('Options', 'radio');
  await app.press('Save');
  await capture('builder-saved');
  await app.press('Back');
  await app.press('Back');
  await app.press('Charts', 'tab');
  await capture('charts-list');
}
