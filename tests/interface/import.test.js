import { screen } from '@testing-library/react-native';

import { launchApp, press, queuePickedFile, selectOption } from '../support/app';
import { createCsv } from '../support/importFixtures';
import { createPickedFile } from '../support/testServices';

const LATE_DATE_CSV = `${createCsv('n,day', 4000, (index) => `${index},`)}\n1,04/05/2023`;

async function openPreview(content) {
  const context = await launchApp();
  queuePickedFile(context.adapters, 'table.csv', content);
  await press('Import');
  return context;
}

async function getImportedColumns({ datasets }) {
  await screen.findByRole('button', { name: 'Chart' });
  const [{ id }] = await datasets.listDatasets();
  return (await datasets.getDataset(id)).columns;
}

const listPickedUris = ({ fileSystem }) => fileSystem.listUris(fileSystem.getCacheUri('DocumentPicker'));

test('the preview says what was detected', async () => {
  await openPreview('Ort;Grad\nKöln;7,5');
  expect(await screen.findByText('CSV · Semicolon-separated · UTF-8')).toBeOnTheScreen();
});

test('the preview shows the first 20 rows', async () => {
  await openPreview(createCsv('item', 30, (index) => `item ${index + 1}`));
  expect(await screen.findByText('item 20')).toBeOnTheScreen();
  expect(screen.queryByText('item 21')).toBeNull();
});

test('turning the header off makes the first row data', async () => {
  await openPreview('1,2\n3,4');
  await press('First row is header', 'switch');
  expect(await screen.findByText('2 rows, 2 columns')).toBeOnTheScreen();
});

test('the answer to a question of the preview decides the date order', async () => {
  const { services } = await openPreview('day\n04/05/2023');
  await press('Day first', 'radio');
  await press('Import file');
  expect(await getImportedColumns(services)).toMatchObject([{ format: { dateOrder: 'dmy' } }]);
});

test('a question that only the full scan raises is asked after it', async () => {
  const { services } = await openPreview(LATE_DATE_CSV);
  await press('Import file');
  await press('Day first', 'radio');
  await press('Continue');
  expect((await getImportedColumns(services))[1].format.dateOrder).toBe('dmy');
});

test('the type of a column can be overridden', async () => {
  const { services } = await openPreview('year\n2023');
  await press('year, Number');
  await selectOption('Type', 'Text');
  await press('Done');
  await press('Import file');
  expect(await getImportedColumns(services)).toMatchObject([{ type: 'text' }]);
});

test('the delimiter can be overridden', async () => {
  await openPreview('a|b\n1|2');
  await press('Options');
  await selectOption('Delimiter', 'Comma');
  await press('Done');
  expect(await screen.findByText('1|2')).toBeOnTheScreen();
});

test('a parse error is shown inline with its line number', async () => {
  await openPreview('k,v\n1,"two\nlines"\n2,"unclosed');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Line 4 opens a quote/);
});

test('a refused file can be replaced by another', async () => {
  const { adapters } = await openPreview('%PDF-1.7');
  queuePickedFile(adapters, 'other.csv', 'fruit\nfig');
  await press('Choose another file');
  expect(await screen.findByText('fig')).toBeOnTheScreen();
});

test('a cancelled import leaves no dataset and no copy of the file', async () => {
  const { adapters, services } = await openPreview(LATE_DATE_CSV);
  await press('Import file');
  await screen.findByText('Before the import finishes');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Import file' });
  await press('Back');
  expect([await services.datasets.listDatasets(), listPickedUris(adapters)]).toEqual([[], []]);
});

test('a finished import deletes the copy of the file', async () => {
  const { adapters, services } = await openPreview('a\n1');
  await press('Import file');
  await getImportedColumns(services);
  expect(listPickedUris(adapters)).toEqual([]);
});

test('several files are imported in turn, and one can be skipped', async () => {
  const { adapters, services } = await launchApp();
  const files = ['first', 'second', 'third'].map((name) => createPickedFile(adapters, `${name}.csv`, 'a\n1'));
  adapters.filePicker.pickFiles.mockResolvedValueOnce(files);
  await press('Import');

  await press('Import file');
  await screen.findByText('Import 2 of 3');
  await press('Skip');
  await screen.findByText('Import 3 of 3');
  await press('Import file');

  await screen.findByText('Imported 2 files.');
  expect((await services.datasets.listDatasets()).map(({ name }) => name)).toEqual(['third', 'first']);
});
