import { range } from 'd3-array';
import fc from 'fast-check';

import { sampleIndexes } from './sampling';

test('keeps every point up to the limit', () => {
  expect(sampleIndexes([4, null, 6], 4)).toEqual([0, 1, 2]);
});

test('keeps a spike and a dip among 200,000 points', () => {
  const values = new Array(200_000).fill(1);
  values[77_777] = 900;
  values[77_778] = -900;

  const indexes = sampleIndexes(values);

  expect(indexes.length).toBeLessThanOrEqual(5000);
  expect(indexes).toEqual(expect.arrayContaining([0, 77_777, 77_778, 199_999]));
});

test('keeps a long run of missing values as a gap', () => {
  const values = range(1000).map((index) => (index >= 400 && index < 600 ? null : index));

  expect(sampleIndexes(values, 50).map((index) => values[index])).toContain(null);
});

test('keeps every point of a sparse stretch beside a dense one when given x values', () => {
  const xValues = [...range(10_000).map((index) => index / 10_000), ...range(1, 21).map((step) => step * 10)];

  const indexes = sampleIndexes(xValues.map(Math.sin), 100, 0, xValues.length, xValues);

  expect(indexes.slice(-20)).toEqual(range(10_000, 10_020));
});

test('returns ascending indexes within the range and the limit, with both extremes', () => {
  const valueList = fc.array(fc.integer(), { minLength: 20, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(valueList, fc.integer({ min: 4, max: 60 }), fc.boolean(), (values, maxCount, hasX) => {
      const xValues = hasX ? values.map((_, index) => Math.floor(index / 3) ** 2) : null;
      const indexes = sampleIndexes(values, maxCount, 5, values.length - 5, xValues);
      const innerValues = values.slice(5, -5);
      expect(indexes.length).toBeLessThanOrEqual(maxCount);
      expect(indexes).toEqual(range(5, values.length - 5).filter((index) => indexes.includes(index)));
      expect(indexes.map((index) => values[index])).toEqual(
        expect.arrayContaining([Math.min(...innerValues), Math.max(...innerValues)]),
      );
    }),
  );
});
