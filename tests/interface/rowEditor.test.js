import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, launchApp, openDataset, press } from '../support/app';
import { listAllCells } from '../support/testServices';

const SCORES_CSV = 'name,score,day\nred,80,2024-01-02 09:30\ngreen,20,2024-01-03\nblue,55,2024-01-04\n';

async function openScores() {
  const context = await launchApp({ files: { 'scores.csv': SCORES_CSV } });
  await openDataset('scores');
  const [{ id }] = await context.services.datasets.listDatasets();
  return { ...context, listStoredCells: () => listAllCells(context.services, id) };
}

async function openFirstRow() {
  const context = await openScores();
  await press(/^Row 1, /);
  return context;
}

const findRow = (name) => screen.findByRole('button', { name });

test('"abc" in a number cell shows a type error and blocks Save', async () => {
  const { listStoredCells } = await openFirstRow();

  await enterText('score', 'abc');
  await press('Save');

  expect(screen.getByText(/^Enter a number, such as/)).toBeOnTheScreen();
  expect(screen.getByText('Correct “score” before saving.')).toBeOnTheScreen();
  expect((await listStoredCells())[0][1]).toBe('80');
});

test('the editor shows how it reads a typed number', async () => {
  await openFirstRow();
  await enterText('score', '1.5K');
  expect(screen.getByText('Reads as 1,500')).toBeOnTheScreen();
});

test('a number field has a keyboard with a minus sign and both separators', async () => {
  await openFirstRow();
  const expectedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(await screen.findByLabelText('score')).toHaveProp('keyboardType', expectedKeyboard);
});

test('the date picker changes the day and keeps the time', async () => {
  await openFirstRow();

  await press('Choose a date for day');
  await enterText('Date (YYYY-MM-DD)', '2024-03-15');
  await press('Set date');

  expect(screen.getByLabelText('day')).toHaveDisplayValue(/^2024-03-15 09:30/);
});

test('a saved edit appears in the grid', async () => {
  await openFirstRow();

  await enterText('score', '12');
  await press('Save');

  expect(await findRow(/^Row 1, name: red, score: 12/)).toBeOnTheScreen();
});

test('a failed write keeps the typed text on screen and the stored row unchanged', async () => {
  const { adapters, listStoredCells } = await openFirstRow();
  const connection = await adapters.openConnection();
  await connection.execAsync(
    "CREATE TRIGGER fail_update BEFORE UPDATE ON datasets BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
  );

  await enterText('score', '12');
  await press('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('score')).toHaveDisplayValue('12');
  expect((await listStoredCells())[0][1]).toBe('80');
});

test('Back asks before discarding an edit', async () => {
  await openFirstRow();

  await enterText('name', 'crimson');
  await press('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('Next row offers to save an edit first', async () => {
  const { listStoredCells } = await openFirstRow();
  await enterText('name', 'crimson');

  await press('Next row');
  await press('Save and continue');

  expect(await screen.findByDisplayValue('green')).toBeOnTheScreen();
  expect((await listStoredCells())[0][0]).toBe('crimson');
});

test("Next row follows the grid's sort", async () => {
  await openScores();
  await press('score, Number');
  await press('High to low', 'radio');
  await findRow('score, Number, sorted descending');
  await press(/^Row 1, /);

  await press('Next row');

  expect(await screen.findByDisplayValue('blue')).toBeOnTheScreen();
});

test('an added row may leave cells empty', async () => {
  await openFirstRow();

  await press('Add row');
  await screen.findByText('New row');
  await enterText('name', 'grey');
  await press('Save');

  expect(await findRow('Row 4, name: grey, score: empty, day: empty')).toBeOnTheScreen();
});

test('a deleted row comes back with Undo', async () => {
  await openFirstRow();
  await press('Delete');
  await screen.findByText('2 rows · 3 columns');

  await press('Undo');

  expect(await findRow(/^Row 1, name: red/)).toBeOnTheScreen();
});

test("the dataset's menu undoes an edit", async () => {
  await openFirstRow();
  await enterText('score', '12');
  await press('Save');
  await findRow(/score: 12/);

  await press('More actions');
  await press('Undo row edit');

  expect(await findRow(/^Row 1, name: red, score: 80/)).toBeOnTheScreen();
});
