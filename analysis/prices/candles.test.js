import { toDate } from '../../tests/support/priceFixtures';
import { buildCandles, hasCandles } from './candles';

// Thursday and Friday, then Monday and Tuesday.
const series = {
  dates: ['2024-03-14', '2024-03-15', '2024-03-18', '2024-03-19'].map(toDate),
  opens: [10, 11, 12, 0],
  highs: [14, 13, 15, null],
  lows: [9, 8, 11, 0],
  prices: [11, 12, 13, 14],
};

test('points that fit get one candle each', () => {
  expect(buildCandles(series, 0, 1, 2).candles).toMatchObject([
    { open: 10, high: 14, low: 9, close: 11 },
    { open: 11, high: 13, low: 8, close: 12 },
  ]);
});

test('too many points merge by calendar period', () => {
  expect(buildCandles(series, 0, 3, 3)).toMatchObject({
    periodName: 'week',
    candles: [
      { open: 10, high: 14, low: 8, close: 12 },
      { open: 12, high: 15, low: 11, close: 14 },
    ],
  });
});

test('a blank or zero open, high or low takes the close', () => {
  expect(buildCandles(series, 3, 3).candles).toMatchObject([{ open: 14, high: 14, low: 14, close: 14 }]);
});

test('closes between the lows and highs make candles', () => {
  expect(hasCandles(series)).toBe(true);
});

test('adjusted closes below the lows make no candles', () => {
  expect(hasCandles({ ...series, prices: [5, 6, 7, 8] })).toBe(false);
});
