import { SALES_FILE } from './fixtures';

// The sales file with an empty cell, an empty marker and a mismatch near the top.
const MESSY_SALES_FILE = {
  ...SALES_FILE,
  content: SALES_FILE.content
    .split('\n')
    .map((line, index) =>
      line.replace(/,\d+(,[\d.]+)$/, { 3: ',a few$1', 6: ',N/A$1', 8: ',$1' }[index] ?? '$&'),
    )
    .join('\n'),
};

const scrollGrid = (app, testId, offset) =>
  app.page
    .getByTestId(testId)
    .last()
    .evaluate((element, options) => Element.prototype.scrollTo.call(element, options), offset);

export async function captureDataset(app, capture) {
  await app.importFile(MESSY_SALES_FILE);
  await app.getControl(/^Suggested \w+ chart/).waitFor();
  await capture('dataset-grid');
  await scrollGrid(app, 'grid-columns', { left: 400 });
  await capture('dataset-scrolled');
  await app.press('More actions');
  await capture('dataset-menu');
  await app.press('Close');
  await app.press('Go to row');
  await app.enterText('Row number', '999');
  await app.press('Go');
  await capture('dataset-go-to-row-error');
  await app.enterText('Row number', '250');
  await app.press('Go');
  await capture('dataset-row-found');
}

export async function captureEmptyDataset(app, capture) {
  await app.importFile({ name: 'Stock.csv', content: 'Item,Count\nNails,40\n' });
  await capture('dataset-one-row');
  await app.press(/^Row 1, /);
  await app.press('Delete');
  await app.waitForText('No rows');
  await capture('dataset-empty');
}

export async function captureColumnSheet(app, capture) {
  await app.importFile(MESSY_SALES_FILE);
  await app.press(/^Product, Text/);
  await app.waitForText('Most frequent');
  await capture('column-text');
  await app.press('Close');
  await scrollGrid(app, 'grid-columns', { left: 400 });
  await app.press(/^Total, Number/);
  await app.waitForText('Distribution');
  await capture('column-number');
  await app.getControl(/^\d+ to \d+: /).scrollIntoViewIfNeeded();
  await capture('column-histogram');
  await app.press('High to low', 'radio');
  await app.getControl(/^Total, Number, sorted/).waitFor();
  await capture('dataset-sorted');
  await app.press(/^Quantity, Number/);
  await app.press('Change type');
  await app.waitForText(/would be mismatched/);
  await capture('column-type');
}

export async function captureRowEditor(app, capture) {
  await app.importFile(MESSY_SALES_FILE);
  await app.press(/^Row 3, /);
  await app.waitForText('Row 3');
  await capture('row-editor');
  await app.enterText('Date', '5 Jan 2022');
  await app.enterText('Quantity', 'abc');
  await app.press('Save');
  await capture('row-editor-error');
  await app.enterText('Quantity', '12');
  await app.press('Next row');
  await capture('row-editor-unsaved');
  await app.press('Save and continue');
  await app.waitForText('Row 4');
  await app.press('Add row');
  await app.waitForText('New row');
  await capture('row-editor-new');
}

export async function captureSearch(app, capture) {
  await app.importFile(MESSY_SALES_FILE);
  await app.press('Search');
  await capture('search-start');
  await app.selectOption('Column', 'Total');
  await app.press(/^Operator: /);
  await capture('search-operators');
  await app.press('between', 'radio');
  await app.enterText('From', '20');
  await app.enterText('To', 'lots');
  await app.waitForText('Check the value');
  await capture('search-error');
  await app.enterText('To', '50');
  await app.waitForText(/rows match/);
  await capture('search-results');
  await app.press('Add condition');
  await app.selectOption('Column', 'Product');
  await app.enterText('Value', 'tea');
  await app.press(/^Product contains/);
  await app.waitForText(/^\d\d of 480/);
  await capture('search-two-conditions');
  await app.enterText('Search all columns', 'cocoa');
  await app.waitForText('No matching rows');
  await capture('search-no-results');
}
