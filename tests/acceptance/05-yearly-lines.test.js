import { screen } from '@testing-library/react-native';

import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { launchApp, openDataset, press } from '../support/app';

test('three years of daily prices draw three lines over days 1 to 366', async () => {
  const lines = Array.from(
    { length: 1096 },
    (_, day) => `${formatIsoDate(Date.UTC(2022, 0, 1) + day * DAY_MS)},${100 + (day % 17)}`,
  );
  await launchApp({ files: { 'prices.csv': `date,price\n${lines.join('\n')}` } });

  await openDataset('prices');
  await press('Chart');
  await press('Yearly', 'radio');

  await screen.findAllByLabelText(/3 lines over days 1 to 366/);
  expect(screen.getAllByTestId('series-line')).toHaveLength(3);
});
