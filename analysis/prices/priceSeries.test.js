import { buildPriceSeries, computeMovingAverage, slicePriceSeries } from './priceSeries';

test('a row without a price becomes a gap, not a zero', async () => {
  expect(await buildPriceSeries({ dates: [1, 2, 3], prices: [10, null, 12] })).toEqual({
    series: { dates: [1, 3], prices: [10, 12], gapIndexes: [1] },
    missingCount: 1,
    repeatedCount: 0,
  });
});

test('rows without a price before the first one, or without a date, make no gap', async () => {
  const { series, missingCount } = await buildPriceSeries({ dates: [1, 2, null], prices: [null, 11, 12] });

  expect(series.gapIndexes).toEqual([]);
  expect(missingCount).toBe(2);
});

test('a repeated date keeps the later row of an oldest-first file', async () => {
  const { series, repeatedCount } = await buildPriceSeries(
    { dates: [1, 2, 2], prices: [10, 11, 12] },
    [0, 1, 2],
  );

  expect(series.prices).toEqual([10, 12]);
  expect(repeatedCount).toBe(1);
});

test('a repeated date keeps the earlier row of a newest-first file', async () => {
  const { series } = await buildPriceSeries({ dates: [1, 2, 2], prices: [10, 12, 11] }, [2, 0, 1]);

  expect(series.prices).toEqual([10, 12]);
});

test('a blank beside a price on the same date makes no gap', async () => {
  const { series } = await buildPriceSeries({ dates: [1, 2, 2, 3], prices: [10, null, 11, 12] });

  expect(series).toEqual({ dates: [1, 2, 3], prices: [10, 11, 12], gapIndexes: [] });
});

test('a slice renumbers its gaps', () => {
  const series = { dates: [1, 3, 4, 6], prices: [10, 11, 12, 13], gapIndexes: [1, 3] };

  expect(slicePriceSeries(series, 1)).toEqual({ dates: [3, 4, 6], prices: [11, 12, 13], gapIndexes: [2] });
});

test('a moving average is null until it has a whole period', async () => {
  expect(await computeMovingAverage([1, 2, 3, 7], 3)).toEqual([null, null, 2, 4]);
});

test('a moving average uses the prices before its start index', async () => {
  expect(await computeMovingAverage([100, 1, 2, 3, 7], 3, 3)).toEqual([2, 4]);
});
