import * as XLSX from 'xlsx';

import { PRICES_FILE, SALES_FILE } from './fixtures';

const joinLines = (header, rowCount, createLine) =>
  [header, ...Array.from({ length: rowCount }, (_, index) => createLine(index))].join('\n');

const AMBIGUOUS_FILE = {
  name: 'Marktstände.csv',
  content: joinLines(
    'Wochenmarkt 2024\n\nDatum;Stand;Umsatz',
    11,
    (index) =>
      `0${(index % 9) + 1}.03.2024;${['Käse', 'Brot', 'Obst'][index % 3]};${1 + index}.${250 + index * 35}`,
  ),
};

const LATE_DATES_FILE = {
  name: 'Orders.csv',
  content: joinLines(
    'Order,Shipped',
    60_000,
    (index) => `${index + 1},${index < 59_000 ? '' : '04/05/2024'}`,
  ),
};

function createWorkbookFile() {
  const workbook = XLSX.utils.book_new();
  const budget = [
    ['Household budget'],
    [],
    ['Category', 'Planned', 'Spent'],
    ['Rent', 900, 900],
    ['Food', 420, 447.35],
  ];
  const rowsBySheetName = {
    Budget: budget,
    Savings: [['Goal'], ['Bicycle']],
    Lookups: [['Rent']],
    Notes: [],
  };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  XLSX.utils.book_set_sheet_visibility(workbook, 'Lookups', 1);
  return { name: 'Budget.xlsx', content: XLSX.write(workbook, { type: 'buffer', bookType: 'xlsx' }) };
}

export async function captureImport(app, capture) {
  await app.pickFiles('Import', PRICES_FILE, SALES_FILE);
  await app.waitForText('Preview');
  await capture('import-several-files');
  await app.press('Back');

  await app.pickFiles('Import', AMBIGUOUS_FILE);
  await app.waitForText('Preview');
  await capture('import-questions');
  await app.press('Options');
  await capture('import-options');
  await app.press('Done');
  await app.press('Umsatz, Number');
  await capture('import-column');
  await app.press('Done');
  await app.press('Back');

  await app.pickFiles('Import', createWorkbookFile());
  await app.waitForText('Preview');
  await capture('import-workbook');
  await app.press('Sheet: Budget');
  await capture('import-sheets');
  await app.press('Close');
  await app.press('Back');

  await app.pickFiles('Import', { name: 'Statement.pdf', content: '%PDF-1.7' });
  await app.waitForText('This file is a PDF');
  await capture('import-refused');
  await app.pickFiles('Choose another file', {
    name: 'Notes.csv',
    content: 'day,note\n1,fine\n2,"unclosed\n',
  });
  await app.waitForText('Line 3');
  await capture('import-line-error');

  await app.pickFiles('Choose another file', LATE_DATES_FILE);
  await app.press('Import file');
  await capture('import-progress');
  await app.waitForText('Before the import finishes');
  await capture('import-late-question');
}
