import { screen } from '@testing-library/react-native';

import { launchApp, press, queuePickedFile, selectOption } from '../support/app';
import { createWorkbook } from '../support/workbooks';

test('choosing the second sheet of a workbook shows its rows in the grid', async () => {
  const { adapters } = await launchApp();
  const workbook = createWorkbook({
    Fruit: [
      ['name', 'count'],
      ['apple', 1],
    ],
    Vegetables: [
      ['name', 'count'],
      ['leek', 2],
      ['kale', 3],
    ],
  });
  queuePickedFile(adapters, 'stock.xlsx', workbook);

  await press('Import');
  await selectOption('Sheet', 'Vegetables');
  await press('Import file');

  await screen.findByText('2 rows · 2 columns');
  expect(await screen.findByText('leek')).toBeOnTheScreen();
  expect(screen.getByText('kale')).toBeOnTheScreen();
  expect(screen.queryByText('apple')).toBeNull();
});
