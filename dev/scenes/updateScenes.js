import { SALES_FILE } from './fixtures';

const [HEADER, ...LINES] = SALES_FILE.content.split('\n');

export async function captureUpdate(app, capture) {
  await app.importFile({ name: SALES_FILE.name, content: [HEADER, ...LINES.slice(0, 400)].join('\n') });
  await app.press('More actions');
  await app.press('Update from file');
  await capture('update-start');
  await app.pickFiles('Choose a file', { ...SALES_FILE, name: 'Shop sales, June.csv' });
  await app.waitForText('Every column matches');
  await capture('update-append');
  await app.pickFiles('Shop sales, June.csv', {
    name: 'Till export.csv',
    content: 'Date,Product,Till,Total\n03/07/2022,Tea,2,7.00\n04/07/2022,Juice,1,free',
  });
  await app.waitForText('New in the file');
  await app.press('Replace', 'radio');
  await capture('update-replace-warnings');
  await app.pickFiles('Till export.csv', { name: 'Towns.csv', content: 'Town,People\nUlm,129000' });
  await app.waitForText('No column in this table');
  await capture('update-no-match');
  await app.press('Import options');
  await capture('update-options');
  await app.press('Close');
  await app.pickFiles('Towns.csv', SALES_FILE);
  await app.waitForText('Every column matches');
  await app.press('Replace all rows');
  await app.waitForText('Replaced with');
  await capture('update-done');
}
