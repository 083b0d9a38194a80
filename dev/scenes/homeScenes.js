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

// A browser lets one tab hold the database, so a second tab fails to open it.
export async function captureLaunchFailure(app, capture) {
  const url = app.page.url();
  await app.waitForText('No data yet');
  await app.page.goto('about:blank');
  const otherPage = await app.page.context().newPage();
  await otherPage.goto(url);
  await otherPage.getByText('No data yet').waitFor();
  await app.page.goto(url);
  await app.waitForText('Your data could not be opened');
  await capture('launch-failure');
}
