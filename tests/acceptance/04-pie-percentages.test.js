import { screen } from '@testing-library/react-native';

import { launchApp, openDataset, press } from '../support/app';

test('a pie of A 30 and B 70 reads 30.0% and 70.0%', async () => {
  await launchApp({ files: { 'shares.csv': 'category,value\nA,30\nB,70\n' } });

  await openDataset('shares');
  await press('Chart');
  await press('Pie', 'radio');

  expect(await screen.findByText('30.0%')).toBeOnTheScreen();
  expect(screen.getByText('70.0%')).toBeOnTheScreen();
});
