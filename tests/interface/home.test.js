import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatLocalDay } from '../../utils/formatDate';
import { enterText, launchApp, press } from '../support/app';

const FILES = { 'rainfall.csv': 'month,mm\nJan,40\nFeb,31\n', 'Ölpreis.csv': 'day,price\n2024-01-02,77\n' };

test('a card gives the name, source type, row count and updated date', async () => {
  await launchApp({ files: FILES });

  const today = formatLocalDay(new Date().toISOString());
  expect(
    await screen.findByRole('button', { name: `rainfall, CSV · 2 rows, Updated ${today}` }),
  ).toBeOnTheScreen();
});

test('the search box matches names in any case', async () => {
  await launchApp({ files: FILES });

  await enterText('Search files', 'öl');

  expect(screen.getByText('Ölpreis')).toBeOnTheScreen();
  expect(screen.queryByText('rainfall')).toBeNull();
});

test('a long press offers to rename the dataset', async () => {
  await launchApp({ files: FILES });

  fireEvent(await screen.findByRole('button', { name: /^rainfall, / }), 'longPress');
  await press('Rename');
  await enterText('Name', '  Rain 2024 ');
  await press('Rename');

  expect(await screen.findByText('Rain 2024')).toBeOnTheScreen();
});

test.each([
  ['empty', '   '],
  ['81-character', 'x'.repeat(81)],
])('an %s name is refused', async (_, name) => {
  await launchApp({ files: FILES });

  await press('Actions for rainfall');
  await press('Rename');
  await enterText('Name', name);
  await press('Rename');

  expect(await screen.findByText('Enter a name of 1 to 80 characters.')).toBeOnTheScreen();
});

test('a dataset is deleted once the user confirms', async () => {
  await launchApp({ files: FILES });

  await press('Actions for rainfall');
  await press('Delete');
  await screen.findByText('Delete “rainfall”?');
  await press('Delete');

  await screen.findByText('Ölpreis');
  await waitFor(() => expect(screen.queryByText('rainfall')).toBeNull());
});

test('cancelling the confirmation keeps the dataset', async () => {
  const { services } = await launchApp({ files: FILES });

  await press('Actions for rainfall');
  await press('Delete');
  await press('Cancel');

  expect(await services.datasets.listDatasets()).toHaveLength(2);
});

test('a cancelled picker leaves Home as it was', async () => {
  const { adapters } = await launchApp();

  await press('Import');

  expect(adapters.filePicker.pickFiles).toHaveBeenCalledTimes(1);
  expect(screen.getByText('No data yet')).toBeOnTheScreen();
});
