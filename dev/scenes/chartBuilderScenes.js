import { PRICES_FILE } from './fixtures';

const TEAMS_FILE = { name: 'Teams.csv', content: 'Team,Score,Players\nRed,90,11\nGreen,50,9\nBlue,60,12' };

async function changeColumnType(app, columnName, typeLabel) {
  await app.press(new RegExp(`^${columnName}, Number`));
  await app.press('Change type');
  await app.selectOption('Type', typeLabel);
  await app.press('Apply');
  await app.waitForText('is now read as');
  await app.page.getByText('is now read as').waitFor({ state: 'hidden' });
}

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

export async function captureOutdatedChart(app, capture) {
  await app.importFile(TEAMS_FILE);
  await app.press('Search');
  await app.selectOption('Column', 'Players');
  await app.selectOption('Operator', '>');
  await app.enterText('Value', '9');
  await app.waitForText('2 of 3 rows match');
  await app.press('Chart results');
  await app.press('Save');
  await app.waitForText('Saved to Charts');
  await app.press('Back');
  await app.press('Back');
  await changeColumnType(app, 'Players', 'Date');
  await app.press('Back');
  await app.press('Charts', 'tab');
  await app.press(/^Team ranked by Score, /);
  await app.waitForText('The filter compares');
  await capture('builder-outdated-filter');
  await app.press('Back');
  await app.press('Files', 'tab');
  await app.press(/^Teams, /);
  await changeColumnType(app, 'Score', 'Text');
  await app.press('Back');
  await app.press('Charts', 'tab');
  await app.press(/^Team ranked by Score, /);
  await app.press('Columns', 'radio');
  await app.waitForText('is now a text column');
  await capture('builder-outdated-column');
}
