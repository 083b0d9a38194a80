import { range } from 'd3-array';

import { getValueFormat } from '../../../analysis/charts/valueFormat';
import { DAY_MS } from '../../../utils/formatDate';
import { buildLinePaths } from './pricePaths';
import { buildRangeScene, buildReplayScene } from './priceScenes';

const SIZE = { width: 340, height: 240, hasLabels: true };

function createModel(prices, { showsCandles = false, gapIndexes = [] } = {}) {
  const dates = prices.map((_, index) => Date.UTC(2020, 0, 1) + index * DAY_MS);
  const series = { dates, prices, opens: prices, highs: prices, lows: prices, gapIndexes };
  return { series, averages: [], valueFormat: getValueFormat(), showsCandles };
}

const createWave = (pointCount) => range(pointCount).map((index) => 100 + (index % 20));

describe.each([
  ['line', false],
  ['candles', true],
])('a replay of %s', (_, showsCandles) => {
  test('has the same axes whatever the future prices are', () => {
    const prices = createWave(400);
    const spikedPrices = prices.map((price, index) => (index > 200 ? 9999 : price));

    const [layout, spikedLayout] = [prices, spikedPrices].map(
      (values) => buildReplayScene(createModel(values, { showsCandles }), SIZE, 200).layout,
    );

    expect(spikedLayout.yAxis).toEqual(layout.yAxis);
  });

  test.each([0, 30, 200, 217])('at index %i cuts the marks off before the next point', (latestIndex) => {
    const { getX, offsetX, clipRight } = buildReplayScene(
      createModel(createWave(400), { showsCandles }),
      SIZE,
      latestIndex,
    );

    expect(clipRight).toBeGreaterThan(getX(latestIndex) + offsetX - 1e-6);
    expect(clipRight).toBeLessThan(getX(latestIndex + 0.5) + offsetX + 1e-6);
  });

  test('cannot be scrubbed into the future', () => {
    const scene = buildReplayScene(createModel(createWave(400), { showsCandles }), SIZE, 10);

    expect(scene.findIndex(SIZE.width)).toBe(10);
  });

  test('reads as many prices for a frame of 200,000 points as for one of 2,000', () => {
    function countPriceReads(pointCount) {
      let readCount = 0;
      const model = createModel(createWave(pointCount), { showsCandles });
      model.series.prices = new Proxy(model.series.prices, {
        get(prices, key) {
          readCount += 1;
          return prices[key];
        },
      });
      buildReplayScene(model, SIZE, pointCount - 200);
      return readCount;
    }

    expect(countPriceReads(200_000)).toBe(countPriceReads(2000));
  });
});

test('a replay labels no future date', () => {
  const { xAxis } = buildReplayScene(createModel(createWave(400)), SIZE, 10).layout;

  expect(xAxis.ticks.map(({ label }) => label)).toEqual(['Jan 2020']);
});

test('a replay labels its first day until it reaches a calendar boundary', () => {
  const model = createModel(createWave(400));
  model.series.dates = model.series.dates.map((date) => date + 14 * DAY_MS);

  const { xAxis } = buildReplayScene(model, SIZE, 10).layout;

  expect(xAxis.ticks.map(({ label }) => label)).toEqual(['15 Jan 2020']);
});

test('a missing price breaks the line', () => {
  const model = createModel([1, 2, 3, 4], { gapIndexes: [2] });

  const { linePath } = buildLinePaths(buildRangeScene(model, SIZE), model.series, model.series.prices);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test.each([[[5]], [[0, 0]], [[-3, 2]]])('the prices %j give a path of finite coordinates', (prices) => {
  const model = createModel(prices);

  const { linePath } = buildLinePaths(buildRangeScene(model, SIZE), model.series, prices);

  expect(linePath).toMatch(/^M[\d.,LZ]+$/);
});
