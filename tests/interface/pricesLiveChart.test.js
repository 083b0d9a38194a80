import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, launchApp, press } from '../support/app';
import { createDailyCsv } from '../support/priceFixtures';
import { openLiveChart } from '../support/prices';

// The price on day n is 100 + n, so the readout gives the position of a replay.
const RISING_CSV = createDailyCsv('Date,Open,High,Low,Close', 401, (index) =>
  [99.5, 101, 99, 100].map((price) => price + index),
);
const WAVE_CSV = createDailyCsv('Date,Close', 401, (index) => 100 + (index % 20));

async function openPriceChart(files = { 'fund.csv': RISING_CSV }) {
  const context = await launchApp({ files });
  await openLiveChart();
  await press(/^fund, /);
  await screen.findByTestId('price');
  await flushUpdates();
  return context;
}

const readPrice = () => screen.getByTestId('price').props.children;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const pressNow = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const seekTo = (step) => fireEvent(screen.getByLabelText('Replay position'), 'valueChange', step);
const scrubTo = (x) => act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x }, { x }, { x }]));

// React's scheduler needs the other timers, and stalls if they are replaced while it has work queued.
const REAL_TIMER_APIS = [
  'Date',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setTimeout',
  'clearTimeout',
];
const installFakeInterval = () => jest.useFakeTimers({ doNotFake: REAL_TIMER_APIS });

function startReplay() {
  installFakeInterval();
  pressNow('Play');
}

// React gives an element new props each time that it renders it.
function countRenders(getElement, frameCount, showFrame) {
  const seenProps = new Set([getElement().props]);
  for (let index = 0; index < frameCount; index += 1) {
    showFrame(index);
    seenProps.add(getElement().props);
  }
  return seenProps.size - 1;
}

afterEach(() => {
  jest.useRealTimers();
});

test('without a price dataset the Live chart offers an import', async () => {
  await launchApp({ files: { 'names.csv': 'Name,Score\nA,1' } });

  await openLiveChart();

  expect(await screen.findByText('No price history yet')).toBeOnTheScreen();
});

test('the chart opens on the latest price and its change over the range', async () => {
  await openPriceChart();

  expect(readPrice()).toBe('500');
  expect(screen.getByText('+400 (+400.00%)')).toBeOnTheScreen();
});

test('a range chip changes the statistics', async () => {
  await openPriceChart();

  await press('1 month', 'radio');

  expect(await screen.findByLabelText('Low: 469, 4 Jan 2021')).toBeOnTheScreen();
});

test.each([
  ['Candles', 'rising-candles'],
  ['MA 50', 'average-line'],
])('the %s chip draws its marks', async (label, testId) => {
  await openPriceChart();

  await press(label);

  expect(await screen.findByTestId(testId)).toBeOnTheScreen();
});

test('a scrub reads the price under the finger until it is cleared', async () => {
  await openPriceChart();

  scrubTo(0);
  expect(readPrice()).toBe('100');
  await press('Show the latest price');

  expect(readPrice()).toBe('500');
});

describe('a replay', () => {
  test.each([
    ['1×', '108'],
    ['5×', '140'],
    ['20×', '260'],
  ])('at %s reaches %s from the oldest price in two seconds', async (speed, expectedPrice) => {
    await openPriceChart();
    await press(speed, 'radio');

    startReplay();
    advanceTime(2000);

    expect(readPrice()).toBe(expectedPrice);
  });

  test('stays where it is paused, and resumes from there', async () => {
    await openPriceChart();
    startReplay();
    advanceTime(1000);

    pressNow('Pause');
    advanceTime(5000);
    pressNow('Play');
    advanceTime(1000);

    expect(readPrice()).toBe('108');
  });

  test('seeks with the slider', async () => {
    await openPriceChart();

    seekTo(150);

    expect(readPrice()).toBe('300');
  });

  test('restarts from the oldest price', async () => {
    await openPriceChart();
    seekTo(150);

    installFakeInterval();
    pressNow('Restart');
    advanceTime(250);

    expect(readPrice()).toBe('101');
  });

  test('stops at the latest price', async () => {
    await openPriceChart();
    seekTo(299);

    startReplay();
    advanceTime(5000);

    expect(readPrice()).toBe('500');
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('pauses when the app goes to the background', async () => {
    await openPriceChart();
    startReplay();
    advanceTime(1000);

    const [, handleAppState] = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change');
    act(() => handleAppState('background'));
    advanceTime(5000);

    expect(readPrice()).toBe('104');
  });

  test('pauses while another screen covers it', async () => {
    await openPriceChart();
    await press('Play');

    await press('View as table');
    await press('Back');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('keeps its position when an option changes', async () => {
    await openPriceChart();
    seekTo(150);

    await press('Candles');

    await screen.findByTestId('rising-candles');
    expect(readPrice()).toBe('300');
  });
});

describe('render counts', () => {
  const getSeries = () => screen.getByTestId('price-line');
  const getScreenTitle = () => screen.getByRole('heading', { name: 'Live chart' });
  const getStatistics = () => screen.getByRole('heading', { name: 'Statistics' });
  const getPrice = () => screen.getByTestId('price');

  test.each([
    ['the price', 80, getPrice],
    ['the series', 2, getSeries],
    ['the statistics', 0, getStatistics],
    ['the screen', 0, getScreenTitle],
  ])('80 frames of a replay render %s %i times', async (_, expectedCount, getElement) => {
    await openPriceChart({ 'fund.csv': WAVE_CSV });
    seekTo(150);
    startReplay();

    expect(countRenders(getElement, 80, () => advanceTime(250))).toBe(expectedCount);
  });

  test.each([
    ['the price', 20, getPrice],
    ['the series', 0, getSeries],
    ['the screen', 0, getScreenTitle],
  ])('20 moves of a scrub render %s %i times', async (_, expectedCount, getElement) => {
    await openPriceChart();

    expect(countRenders(getElement, 20, (index) => scrubTo(100 + index * 10))).toBe(expectedCount);
  });
});

test('a saved live chart reopens from Charts with its options, and replays', async () => {
  await openPriceChart();
  await press('1 month', 'radio');
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await press('Back');
  await press('Back');

  await press('Charts', 'tab');
  await press(/^fund · Close, Live/);
  await screen.findByTestId('price');
  startReplay();
  advanceTime(250);

  expect(readPrice()).toBe('470');
});

describe('a comparison', () => {
  async function openComparison() {
    const context = await openPriceChart({ 'index.csv': WAVE_CSV, 'fund.csv': RISING_CSV });
    await press('Compare');
    await press('index', 'radio');
    await screen.findByText('fund vs index');
    return context;
  }

  test('draws a line for each dataset', async () => {
    await openComparison();

    expect(await screen.findAllByTestId('series-line')).toHaveLength(2);
  });

  test('is saved with its other dataset', async () => {
    const { services } = await openComparison();

    await press('Save');

    await screen.findByRole('button', { name: 'Saved' });
    const [chart] = await services.charts.listCharts();
    expect(chart).toMatchObject({
      type: 'comparison',
      name: 'fund vs index',
      comparedSeries: [expect.anything()],
    });
  });

  test('loses a dataset that is removed in the builder', async () => {
    await openComparison();

    await press('Columns', 'radio');
    await press('Remove index');

    expect(await screen.findByText(/^Add another dataset/)).toBeOnTheScreen();
  });
});
