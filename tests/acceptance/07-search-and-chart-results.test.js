import { screen } from '@testing-library/react-native';

import { enterText, launchApp, openDataset, press, selectOption } from '../support/app';

async function searchHighScores() {
  await launchApp({ files: { 'teams.csv': 'team,score\nRed,90\nGreen,50\nBlue,60\nGrey,7\n' } });
  await openDataset('teams');
  await press('Search');
  await selectOption('Column', 'score');
  await selectOption('Operator', '>');
  await enterText('Value', '50');
  await screen.findByText('2 of 4 rows match');
}

test('searching "score" with > 50 lists only the matching rows', async () => {
  await searchHighScores();

  const rows = screen.getAllByRole('button', { name: /^Row \d/ });

  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Row 1, team: Red, score: 90',
    'Row 3, team: Blue, score: 60',
  ]);
});

test('Chart results plots only the matching rows', async () => {
  await searchHighScores();

  await press('Chart results');
  await press('Pie', 'radio');

  expect(await screen.findByText(/Where score > 50/)).toBeOnTheScreen();
  expect(await screen.findByText('60.0%')).toBeOnTheScreen();
  expect(screen.getByText('40.0%')).toBeOnTheScreen();
});
