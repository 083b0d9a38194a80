import { screen, waitFor } from '@testing-library/react-native';

import { createFakePriceSource } from '../../dev/fakePriceSource';
import { PRICE_ADDRESS_KEY } from '../../services/prices/priceAddress';
import { AppError } from '../../utils/AppError';
import { formatLocalDay } from '../../utils/formatDate';
import { enterText, flushUpdates, launchApp, press, queuePickedFile } from '../support/app';
import { decodeText } from '../support/exportedFiles';
import { exportAndShare } from '../support/exportSteps';
import { openOnlineForm, requestPrices } from '../support/prices';

const OFFLINE_MESSAGE = 'Offline – import a CSV instead';
const ADDRESS = 'https://example.com/{asset}.csv?key=secret-key-123';

// Opens the online form in `mode`. `sendReply` ends the wait of the slow mode.
async function launchOnlineForm({ mode = 'normal', isCached = false } = {}) {
  let resolveReply;
  const priceSource = createFakePriceSource({
    waitForReply: () => new Promise((resolve) => (resolveReply = resolve)),
  });
  priceSource.setMode(isCached ? 'normal' : mode);
  const context = await launchApp({ adapters: { priceSource } });
  await openOnlineForm();
  if (isCached) {
    await requestPrices('ACME');
    await screen.findByTestId('price');
    await press('Back');
    priceSource.setMode(mode);
  }
  async function sendReply() {
    await waitFor(() => expect(resolveReply).toBeDefined());
    resolveReply();
    await flushUpdates();
  }
  return { ...context, priceSource, sendReply };
}

describe.each([
  ['without a cache', false],
  ['with a cache', true],
])('%s', (_, isCached) => {
  test('the normal mode shows fresh prices', async () => {
    await launchOnlineForm({ isCached });

    await requestPrices('ACME');

    expect(await screen.findByText('ACME · Close')).toBeOnTheScreen();
    expect(screen.queryByText(/^cached /)).toBeNull();
  });

  test('the slow mode shows loading with Cancel until the reply arrives', async () => {
    const { sendReply } = await launchOnlineForm({ mode: 'slow', isCached });

    await requestPrices('ACME');
    expect(await screen.findByText('Getting prices…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    await sendReply();

    expect(await screen.findByText('ACME · Close')).toBeOnTheScreen();
  });
});

describe.each([
  ['offline', /could not be reached/],
  ['refuses', /status 429/],
])('the %s mode', (mode, causePattern) => {
  test('without a cache shows the offline message above its cause', async () => {
    await launchOnlineForm({ mode });

    await requestPrices('ACME');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(causePattern)).toBeOnTheScreen();
  });

  test('with a cache shows the cached prices with their date', async () => {
    await launchOnlineForm({ mode, isCached: true });

    await press('ACME');

    expect(await screen.findByText(`cached ${formatLocalDay(new Date().toISOString())}`)).toBeOnTheScreen();
    expect(screen.getByText('ACME · Close')).toBeOnTheScreen();
    expect(screen.getByText(causePattern)).toBeOnTheScreen();
  });
});

test('a reply that arrives after Cancel is ignored', async () => {
  const { services, sendReply } = await launchOnlineForm({ mode: 'slow' });
  await requestPrices('ACME');

  await press('Cancel');
  await sendReply();

  expect(await screen.findByRole('button', { name: 'Get prices' })).toBeOnTheScreen();
  expect(screen.queryByTestId('price')).toBeNull();
  expect((await services.prices.loadOnlineStatus()).recentRequests).toEqual([]);
});

test('a web page as the reply is an error that names its cause', async () => {
  const { priceSource } = await launchOnlineForm();
  priceSource.fetch = () => Promise.reject(new AppError('PRICE_REPLY_INVALID', 'html', { problem: 'html' }));

  await requestPrices('ACME');

  expect(await screen.findByText('The server sent a web page instead of a CSV file.')).toBeOnTheScreen();
});

test('Try again shows the prices once the source is back', async () => {
  const { priceSource } = await launchOnlineForm({ mode: 'offline' });
  await requestPrices('ACME');
  await screen.findByText(OFFLINE_MESSAGE);

  priceSource.setMode('normal');
  await press('Try again');

  expect(await screen.findByText('ACME · Close')).toBeOnTheScreen();
});

test('the offline message leads through an import to the live chart', async () => {
  const { adapters } = await launchOnlineForm({ mode: 'offline' });
  await requestPrices('ACME');
  queuePickedFile(adapters, 'fund.csv', 'Date,Close\n2024-01-02,10\n2024-01-03,12');

  await press('Import a CSV');
  await press('Import file');

  expect(await screen.findByText('fund · Close')).toBeOnTheScreen();
});

test('a blank asset id is refused beside its field', async () => {
  await launchOnlineForm();

  await press('Get prices');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter the ID/);
});

test('an end before the start is refused beside its field', async () => {
  await launchOnlineForm();
  await press(/^To: /);
  await enterText('Date (YYYY-MM-DD)', '2001-01-01');
  await press('Set date');

  await requestPrices('ACME');

  expect(await screen.findByRole('alert')).toHaveTextContent(/on or after/);
});

test('saving the chart first saves its prices as an online dataset', async () => {
  const { services } = await launchOnlineForm();
  await requestPrices('ACME');
  await press('Candles');

  await press('Save');

  await screen.findByRole('button', { name: 'Saved' });
  const [dataset] = await services.datasets.listDatasets();
  const [chart] = await services.charts.listCharts();
  expect(dataset).toMatchObject({ name: 'ACME', sourceType: 'online' });
  expect(await services.charts.loadChartModel(chart)).toMatchObject({
    title: 'ACME · Close',
    showsCandles: true,
  });
});

test('unsaved online prices export as a JPG', async () => {
  const { adapters } = await launchOnlineForm();
  await requestPrices('ACME');

  await press('Export chart');
  const jpg = await exportAndShare(adapters, 'JPG');

  expect(decodeText(jpg.bytes)).toContain('Max drawdown');
});

test('saving the dataset and then the chart stores the prices once', async () => {
  const { services } = await launchOnlineForm();
  await requestPrices('ACME');

  await press('Save as dataset');
  await screen.findByRole('button', { name: 'Open dataset' });
  await press('Save');

  await screen.findByRole('button', { name: 'Saved' });
  expect(await services.datasets.listDatasets()).toHaveLength(1);
});

describe('the price address', () => {
  async function openAddressForm() {
    const context = await launchOnlineForm({ mode: 'unconfigured' });
    await press('Add an address');
    return context;
  }

  test('is offered, beside an import, until the source has one', async () => {
    await launchOnlineForm({ mode: 'unconfigured' });

    expect(await screen.findByRole('button', { name: 'Add an address' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import a CSV' })).toBeOnTheScreen();
  });

  test('is refused without HTTPS', async () => {
    const { services } = await openAddressForm();

    await enterText('Address', ADDRESS.replace('https', 'http'));
    await press('Save');

    expect(await screen.findByText('Enter an address that starts with https://.')).toBeOnTheScreen();
    expect(await services.prices.hasPriceAddress()).toBe(false);
  });

  test('is saved to the secret storage', async () => {
    const { adapters } = await openAddressForm();

    await enterText('Address', ADDRESS);
    await press('Save');

    await screen.findByText('Price address saved');
    expect(await adapters.secretStorage.getItem(PRICE_ADDRESS_KEY)).toBe(ADDRESS);
  });

  test('can be tested before it is saved', async () => {
    await openAddressForm();

    await enterText('Address', ADDRESS);
    await enterText('Asset ID to test with', 'ACME');
    await press('Test');

    expect(await screen.findByText(/^It works: \d+ prices/)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openAddressForm();
    await enterText('Address', ADDRESS);

    await press('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    const { services } = await openAddressForm();
    await enterText('Address', ADDRESS);
    await press('Save');

    await press('Remove address');
    await press('Remove');

    await screen.findByText('Price address removed');
    expect(await services.prices.hasPriceAddress()).toBe(false);
  });
});
