import { createFakePriceSource, listFakePoints } from '../../dev/fakePriceSource';
import { importContent, listAllCells, openTestServices } from '../../tests/support/testServices';
import { AppError } from '../../utils/AppError';

const REQUEST = { assetId: 'ACME', from: '2024-01-01', to: '2024-01-31' };
const POINTS = listFakePoints(REQUEST.from, REQUEST.to);

async function openPrices({ isCached = false, ...sourceOptions } = {}) {
  const priceSource = createFakePriceSource(sourceOptions);
  const context = await openTestServices({ priceSource });
  if (isCached) await context.services.prices.fetchPrices(REQUEST);
  return { ...context, priceSource, prices: context.services.prices };
}

test('a fetch returns the points without a cache date', async () => {
  const { prices } = await openPrices({ isCached: true });

  expect(await prices.fetchPrices(REQUEST)).toEqual({ points: POINTS });
});

describe.each([
  ['offline', 'PRICE_SOURCE_UNREACHABLE'],
  ['refuses', 'PRICE_SOURCE_REFUSED'],
])('in the %s mode', (mode, code) => {
  test('a cached request returns the cache with its date and the failure', async () => {
    const { prices, priceSource } = await openPrices({ isCached: true });
    priceSource.setMode(mode);

    expect(await prices.fetchPrices(REQUEST)).toMatchObject({
      points: POINTS,
      cachedAt: expect.any(String),
      failure: { code },
    });
  });

  test.each([{ assetId: 'OTHER' }, { to: '2024-02-29' }])(
    'a request that differs by %j fails',
    async (fields) => {
      const { prices, priceSource } = await openPrices({ isCached: true });
      priceSource.setMode(mode);

      await expect(prices.fetchPrices({ ...REQUEST, ...fields })).rejects.toMatchObject({ code });
    },
  );
});

test('the cache of one source does not answer for another', async () => {
  const { prices, priceSource } = await openPrices({ isCached: true });
  priceSource.setMode('offline');
  priceSource.getSourceId = async () => 'other';

  await expect(prices.fetchPrices(REQUEST)).rejects.toMatchObject({ code: 'PRICE_SOURCE_UNREACHABLE' });
});

test.each([
  ['no points', async () => []],
  ['no prices', async () => [{ date: '2024-01-02', price: null }]],
  ['only other dates', async () => [{ date: '2023-01-02', price: 1 }]],
  ['a web page', () => Promise.reject(new AppError('PRICE_REPLY_INVALID', 'html', { problem: 'html' }))],
])('a reply with %s is a failure that leaves the cache as it was', async (_, fetchBadReply) => {
  const { prices, priceSource } = await openPrices({ isCached: true });
  priceSource.fetch = fetchBadReply;
  await prices.fetchPrices(REQUEST);

  expect(await prices.fetchPrices(REQUEST)).toMatchObject({
    points: POINTS,
    failure: { code: expect.stringMatching(/^PRICE_REPLY_/) },
  });
});

test('a reply that arrives after a cancellation is not cached', async () => {
  const controller = new AbortController();
  const { prices } = await openPrices({ mode: 'slow', waitForReply: async () => controller.abort() });

  await expect(prices.fetchPrices(REQUEST, { signal: controller.signal })).rejects.toMatchObject({
    code: 'CANCELLED',
  });
  expect((await prices.loadOnlineStatus()).recentRequests).toEqual([]);
});

test('a newest-first reply is returned oldest first', async () => {
  const { prices, priceSource } = await openPrices();
  priceSource.fetch = async () => [...POINTS].reverse();

  expect((await prices.fetchPrices(REQUEST)).points).toEqual(POINTS);
});

test('the cache keeps the 30 most recent requests', async () => {
  const { prices } = await openPrices();
  for (let index = 0; index <= 30; index += 1) await prices.fetchPrices({ ...REQUEST, assetId: `A${index}` });

  const { recentRequests } = await prices.loadOnlineStatus();

  expect(recentRequests.map(({ assetId }) => assetId)).toEqual(
    Array.from({ length: 30 }, (_, index) => `A${30 - index}`),
  );
});

test('points are saved as an online dataset, with a blank for a gap', async () => {
  const { prices, services } = await openPrices();
  const points = [
    { date: '2024-01-02', price: 0.0000125 },
    { date: '2024-01-03', price: null },
  ];

  const datasetId = await prices.savePointsAsDataset('ACME', points);

  expect(await services.datasets.getDataset(datasetId)).toMatchObject({ name: 'ACME', sourceType: 'online' });
  expect(await listAllCells(services, datasetId)).toEqual([
    ['2024-01-02', '0.0000125'],
    ['2024-01-03', ''],
  ]);
});

test('an address can be saved and removed', async () => {
  const { prices } = await openPrices();

  await prices.savePriceAddress('https://example.com/{asset}');
  expect(await prices.hasPriceAddress()).toBe(true);
  await prices.removePriceAddress();
  expect(await prices.hasPriceAddress()).toBe(false);
});

test('testing an address stores neither it nor its prices', async () => {
  const { prices } = await openPrices();

  await prices.testPriceAddress('https://example.com/{asset}', 'ACME');

  expect(await prices.hasPriceAddress()).toBe(false);
  expect((await prices.loadOnlineStatus()).recentRequests).toEqual([]);
});

test('a comparison is offered the datasets that have another price of one asset', async () => {
  const context = await openPrices();
  const { id } = await importContent(context, 'own.csv', 'Date,Close,Volume\n2024-01-02,1,500');
  await importContent(context, 'other.csv', 'Date,Close\n2024-01-02,2');
  await importContent(context, 'undated.csv', 'Item,Price\nTea,2');
  await importContent(
    context,
    'mixed.csv',
    `Symbol,Date,Close\n${'A,2024-01-02,1\nB,2024-01-02,2\n'.repeat(2)}`,
  );
  const { chart } = await context.prices.loadLiveDraft(id);

  const candidates = await context.prices.listComparisonCandidates(chart);

  expect(candidates.map(({ dataset }) => dataset.name)).toEqual(['other']);
});

test('a table with a column for each currency is offered its next column', async () => {
  const context = await openPrices();
  const { id } = await importContent(context, 'rates.csv', 'Date,USD,JPY\n2024-01-02,1.1,156');
  const { chart } = await context.prices.loadLiveDraft(id);

  expect(await context.prices.listComparisonCandidates(chart)).toMatchObject([{ columnName: 'JPY' }]);
});
