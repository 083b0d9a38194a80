import { screen } from '@testing-library/react-native';

import { createFakePriceSource } from '../../dev/fakePriceSource';
import { launchApp, press } from '../support/app';
import { openOnlineForm, requestPrices } from '../support/prices';

test('offline and without a cache, a price request shows the offline message and the app goes on', async () => {
  await launchApp({ adapters: { priceSource: createFakePriceSource({ mode: 'offline' }) } });

  await openOnlineForm();
  await requestPrices('ACME');

  expect(await screen.findByText('Offline – import a CSV instead')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import a CSV' })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByLabelText('Asset ID')).toHaveDisplayValue('ACME');
});
