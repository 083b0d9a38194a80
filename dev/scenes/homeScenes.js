import { PRICES_FILE, SALES_FILE } from './fixtures';

export async function captureHome(app, capture) {
  await app.waitForText('No data yet');
  await capture('home-empty');
  await app.importFile(PRICES_FILE);
  await app.press('Back');
  await app.importFile(SALES_FILE);
  await app.press('Back');
  await capture('home-list');
  await app.press('Actions for Shop sales');
  await capture('home-menu');
  await app.press('Rename');
  await app.enterText('Name', '');
  await app.press('Rename');
  await capture('home-rename-error');
  await app.press('Cancel');
  await app.press('Actions for Shop sales');
  await app.press('Delete');
  await capture('home-delete');
  await app.press('Cancel');
  await app.enterText('Search files', 'budget');
  await capture('home-no-results');
  await app.press('Tools', 'tab');
  await capture('tools');
}
