import fc from 'fast-check';

import { getValueFormat } from '../valueFormat';
import { buildLogAxis } from './logAxis';

const listLabels = (min, max) => buildLogAxis(min, max, getValueFormat()).ticks.map(({ label }) => label);

test('one decade takes the ticks 1, 2 and 5', () => {
  expect(listLabels(27, 327)).toEqual(['20', '50', '100', '200', '500']);
});

test('many decades take every other power of ten', () => {
  expect(listLabels(0.1, 73_000)).toEqual(['0.1', '10', '1K', '100K']);
});

test('any positive prices get two to six positive ticks that enclose them', () => {
  const price = fc.double({ min: 1e-12, max: 1e15, noNaN: true });
  fc.assert(
    fc.property(price, price, (first, second) => {
      const [min, max] = [Math.min(first, second), Math.max(first, second)];
      const { domain, ticks } = buildLogAxis(min, max, getValueFormat());

      expect(domain[0]).toBeGreaterThan(0);
      expect(domain[0]).toBeLessThanOrEqual(min * (1 + 1e-8));
      expect(domain[1]).toBeGreaterThanOrEqual(max * (1 - 1e-8));
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    { numRuns: 500 },
  );
});
