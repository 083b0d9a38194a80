import { screen } from '@testing-library/react-native';

import { launchApp, press, queuePickedFile } from '../support/app';

test('a CSV with three numeric columns becomes a dataset with its row count and number types', async () => {
  const { adapters } = await launchApp();
  queuePickedFile(adapters, 'sizes.csv', 'width,height,depth\n1,2,3\n4.5,5,6\n7,8,9\n10,11,12\n');

  await press('Import');
  await press('Import file');

  expect(await screen.findByText('4 rows · 3 columns')).toBeOnTheScreen();
  for (const name of ['width', 'height', 'depth']) {
    expect(await screen.findByLabelText(new RegExp(`^${name}, Number`))).toBeOnTheScreen();
  }
});
