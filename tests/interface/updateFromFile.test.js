import { screen } from '@testing-library/react-native';

import { launchApp, openDataset, press, queuePickedFile, selectOption } from '../support/app';

async function chooseNewerFile(content, prepare, storedContent = 'item,total\ntea,3\njam,5\n') {
  const { adapters } = await launchApp({ files: { 'sales.csv': storedContent }, prepare });
  queuePickedFile(adapters, 'newer.csv', content);
  await openDataset('sales');
  await press('More actions');
  await press('Update from file');
  await press('Choose a file');
}

async function deleteFirstRow({ services }) {
  const [dataset] = await services.datasets.listDatasets();
  await services.data.deleteRow(dataset.id, 0);
}

test('appending adds only the new rows to the grid', async () => {
  await chooseNewerFile('item,total\njam,5\nham,7\n');

  await press('Add 1 row');

  expect(await screen.findByText('3 rows · 2 columns')).toBeOnTheScreen();
});

test('Undo brings the replaced rows back', async () => {
  await chooseNewerFile('item,total\nham,7\n');
  await press('Replace', 'radio');
  await press('Replace all rows');
  await screen.findByText('1 row · 2 columns');

  await press('Undo');

  expect(await screen.findByText('2 rows · 2 columns')).toBeOnTheScreen();
});

test('the preview names new and missing columns', async () => {
  await chooseNewerFile('item,shop\nham,north\n');

  expect(await screen.findByText(/New in the file.*“shop”/)).toBeOnTheScreen();
  expect(screen.getByText(/Missing from the file.*“total”/)).toBeOnTheScreen();
});

test('replacing an edited dataset warns first', async () => {
  await chooseNewerFile('item,total\nham,7\n', deleteFirstRow);

  await press('Replace', 'radio');

  expect(await screen.findByText(/Replacing its rows removes those edits/)).toBeOnTheScreen();
});

test('appending a file that still has a deleted row warns first', async () => {
  await chooseNewerFile('item,total\ntea,3\njam,5\n', deleteFirstRow);

  expect(await screen.findByText(/changed or deleted counts as new/)).toBeOnTheScreen();
});

test('appending dates in the other order warns first', async () => {
  await chooseNewerFile('day,n\n25/01/2024,1\n', undefined, 'day,n\n01/02/2024,1\n');

  expect(await screen.findByText(/day and month in the other order in “day”/)).toBeOnTheScreen();
});

test('a broken file names its line', async () => {
  await chooseNewerFile('item,total\n"ham,7\n');

  expect(await screen.findByText(/line 2/i)).toBeOnTheScreen();
});

test('choosing the header row matches the columns of a file that had no match', async () => {
  await chooseNewerFile('shop,north\nitem,total\nham,7\n');
  await screen.findByText(/^No column in this table/);

  await press(/Import options/);
  await selectOption('Header row', /Row 2/);

  expect(await screen.findByRole('button', { name: 'Add 1 row' })).toBeOnTheScreen();
});
