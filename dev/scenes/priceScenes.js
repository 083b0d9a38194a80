import { listFakePoints } from '../fakePriceSource';
import { PRICES_FILE } from './fixtures';

const SHARES_FILE = {
  name: 'Wind power shares.csv',
  content: [
    'Date,Open,High,Low,Close',
    ...listFakePoints('2016-03-01', '2024-10-18').map(({ date, open, high, low, price }) =>
      [date, ...[open, high, low, price].map((value) => `$${value.toFixed(2)}`)].join(','),
    ),
  ].join('\n'),
};

const setPriceMode = (app, mode) => app.page.evaluate((value) => globalThis.setPriceMode(value), mode);
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function openLiveChart(app, ...files) {
  for (const file of files) {
    await app.importFile(file);
    await app.press('Back');
  }
  await app.press('Tools', 'tab');
  await app.press('Live chart');
}

export async function captureLiveChart(app, capture) {
  await openLiveChart(app, PRICES_FILE, SHARES_FILE);
  await app.waitForText(/in a year/);
  await capture('prices-datasets');
  await app.press(/^Wind power shares, /);
  await app.waitForText('Statistics');
  await capture('prices-chart');
  await scrollToTop(app.getControl('Statistics', 'heading'));
  await capture('prices-statistics');
  await scrollToTop(app.getControl('Returns by year', 'heading'));
  await capture('prices-yearly-returns');

  await app.press('MA 50');
  await app.press('1 year', 'radio');
  await app.getControl('Replay position', 'slider').click({ position: { x: 200, y: 20 } });
  await scrollToTop(app.getControl('Compare'));
  await capture('prices-replay');
  await app.press('Candles');
  await app.press('6 months', 'radio');
  await scrollToTop(app.getControl('Compare'));
  await capture('prices-candles');
  await app.press('Full screen');
  await capture('prices-full-screen');
}

export async function captureComparison(app, capture) {
  await openLiveChart(app, PRICES_FILE, SHARES_FILE);
  await app.press(/^Wind power shares, /);
  await app.press('Compare');
  await capture('prices-compare-picker');
  await app.press('Index fund', 'radio');
  await app.waitForText(/Rebased to 100|= 100/);
  await capture('prices-comparison');
  await app.press('Columns', 'radio');
  await scrollToTop(app.getControl('Add a dataset'));
  await capture('prices-comparison-columns');
}

export async function captureOnlinePrices(app, capture) {
  await openLiveChart(app);
  await capture('prices-no-datasets');
  await app.press('Online', 'radio');
  await app.press('Get prices');
  await capture('prices-online-error');
  await app.enterText('Asset ID', 'WIND');
  await setPriceMode(app, 'offline');
  await app.press('Get prices');
  await capture('prices-offline');
  await setPriceMode(app, 'refuses');
  await app.press('Try again');
  await capture('prices-refused');
  await setPriceMode(app, 'slow');
  await app.press('Try again');
  await capture('prices-loading');
  await app.waitForText('Statistics');
  await capture('prices-online');
  await app.press('Back');
  await capture('prices-online-form');
  await setPriceMode(app, 'offline');
  await app.press('WIND');
  await capture('prices-cached');
}

export async function capturePriceAddress(app, capture) {
  await openLiveChart(app);
  await setPriceMode(app, 'unconfigured');
  await app.press('Online', 'radio');
  await capture('prices-no-address');
  await app.press('Add an address');
  await capture('price-address-empty');
  await app.enterText('Address', 'http://example.com/prices.csv');
  await app.press('Save');
  await capture('price-address-error');
  await app.enterText('Address', 'https://example.com/daily/{asset}.csv?from={from}&to={to}');
  await app.enterText('Asset ID to test with', 'WIND');
  await app.press('Test');
  await app.waitForText(/^It works/);
  await capture('price-address-tested');
}
