import { screen } from '@testing-library/react-native';

import { enterText, launchApp, openDataset, press } from '../support/app';
import { listAllCells } from '../support/testServices';

const SCORES_CSV = 'name,score,day\nred,80,2024-01-02\ngreen,20,2024-01-03 09:30\nblue,55,2024-01-04\n';

async function openFirstRow(content = SCORES_CSV) {
  const context = await launchApp({ files: { 'scores.csv': content } });
  await openDataset('scores');
  await press(/^Row 1, /);
  const [{ id }] = await context.services.datasets.listDatasets();
  return { ...context, listStoredCells: () => listAllCells(context.services, id) };
}

test('"abc" in a number cell shows a type error and blocks Save', async () => {
  const { listStoredCells } = await openFirstRow();

  await enterText('score', 'abc');
  await press('Save');

  expect(screen.getByText(/^Enter a number, such as/)).toBeOnTheScreen();
  expect(screen.getByText('Correct “score” before saving.')).toBeOnTheScreen();
  expect((await listStoredCells())[0][1]).toBe('80');
});

test('a saved edit appears in the grid', async () => {
  await openFirstRow();

  await enterText('score', '12');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Row 1, name: red, score: 12/ })).toBeOnTheScreen();
});

test('a deleted row comes back with Undo', async () => {
  await openFirstRow();
  await press('Delete');
  await screen.findByText('2 rows · 3 columns');

  await press('Undo');

  expect(await screen.findByRole('button', { name: /^Row 1, name: red/ })).toBeOnTheScreen();
});
