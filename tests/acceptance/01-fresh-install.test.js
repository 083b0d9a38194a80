import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app';

test('a fresh install shows "No data yet" and the Import button', async () => {
  await launchApp();

  expect(await screen.findByText('No data yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});
