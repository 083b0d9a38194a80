import fc from 'fast-check';

import { buildFittedAxis, buildNumberAxis, buildTimeAxis, buildValueAxis } from './axes';

const listLabels = (axis) => axis.ticks.map(({ label }) => label);
const chartValue = fc.oneof(
  fc.double({ min: -1e100, max: 1e100, noNaN: true }),
  fc.integer({ min: -1000, max: 1000 }).map((integer) => integer / 10),
  fc.integer({ min: 0, max: 5000 }).map((integer) => 1e15 + integer),
);
const valueRange = fc
  .tuple(chartValue, chartValue)
  .map((pair) => pair.sort((first, second) => first - second));

describe('buildValueAxis', () => {
  test.each([
    [0, 97, ['0', '25', '50', '75', '100']],
    [0.8, 1.1, ['0.8', '0.9', '1', '1.1']],
    [-30, 45, ['−50', '−25', '0', '25', '50']],
    [0, 1_400_000, ['0', '0.5M', '1M', '1.5M']],
    [10_001, 10_004, ['10,001', '10,002', '10,003', '10,004']],
    [0, 3e-9, ['0', '1e-9', '2e-9', '3e-9']],
    [-250_001, 1e15, ['0', '250T', '500T', '750T', '1,000T']],
    [1e-9, 1e15, ['0', '250T', '500T', '750T', '1,000T']],
  ])('labels the range %d to %d', (min, max, expectedLabels) => {
    expect(listLabels(buildValueAxis(min, max))).toEqual(expectedLabels);
  });

  test('widens a range of one value', () => {
    expect(buildValueAxis(0, 0).domain).toEqual([-1, 1]);
  });

  test('writes fractions of a percentage column as percentages', () => {
    expect(listLabels(buildValueAxis(0, 0.3, { scale: 100, suffix: '%' }))).toEqual([
      '0%',
      '10%',
      '20%',
      '30%',
    ]);
  });

  test('gives counts only whole ticks', () => {
    expect(listLabels(buildValueAxis(0, 2, { isInteger: true }))).toEqual(['0', '1', '2']);
  });

  test('has four or five distinct labels for any range', () => {
    fc.assert(
      fc.property(valueRange, ([min, max]) => {
        const axis = buildValueAxis(min, max);
        expect([4, 5]).toContain(axis.ticks.length);
        expect(new Set(listLabels(axis)).size).toBe(axis.ticks.length);
      }),
    );
  });
});

describe('buildFittedAxis', () => {
  test('spends no tick on a range that the data barely enters', () => {
    expect(listLabels(buildFittedAxis(-1.6, 35.6))).toEqual(['0', '10', '20', '30', '40']);
  });

  test('has four or five ticks and holds the data for any range', () => {
    fc.assert(
      fc.property(valueRange, ([min, max]) => {
        const { domain, ticks } = buildFittedAxis(min, max);
        const tolerance = (domain[1] - domain[0]) / 100;
        expect([4, 5]).toContain(ticks.length);
        expect(domain[0] - tolerance <= min && max <= domain[1] + tolerance).toBe(true);
      }),
    );
  });
});

describe('buildNumberAxis', () => {
  test('writes years without a separator', () => {
    expect(listLabels(buildNumberAxis(1960, 2017, { isYear: true }))).toEqual(['1960', '1980', '2000']);
  });

  test('has one to four ticks and a domain of non-zero width for any range', () => {
    fc.assert(
      fc.property(valueRange, ([min, max]) => {
        const { domain, ticks } = buildNumberAxis(min, max);
        expect(domain[1]).toBeGreaterThan(domain[0]);
        expect([1, 2, 3, 4]).toContain(ticks.length);
      }),
    );
  });
});

describe('buildTimeAxis', () => {
  test.each([
    ['2012-01-01', '2015-12-31', ['2012', '2013', '2014', '2015']],
    ['2024-01-15', '2024-05-10', ['Feb 2024', 'Mar 2024', 'Apr 2024', 'May 2024']],
    ['2024-01-01', '2024-01-02', ['1 Jan', '2 Jan']],
    ['2024-01-28', '2024-02-03', ['28 Jan', '30 Jan', '1 Feb', '3 Feb']],
    ['2024-01-01T21:10Z', '2024-01-02T00:50Z', ['22:00', '23:00', '2 Jan']],
    ['2024-03-05', '2024-03-05', ['5 Mar 2024']],
  ])('labels %s to %s on calendar boundaries', (start, end, expectedLabels) => {
    expect(listLabels(buildTimeAxis(Date.parse(start), Date.parse(end)))).toEqual(expectedLabels);
  });

  test('has one to four ticks inside any range', () => {
    const start = fc.integer({ min: Date.UTC(1000, 0), max: Date.UTC(3000, 0) });
    const durationExponent = fc.double({ min: 0, max: 14, noNaN: true });
    fc.assert(
      fc.property(start, durationExponent, (min, exponent) => {
        const max = min + 10 ** exponent;
        const { ticks } = buildTimeAxis(min, max);
        expect([1, 2, 3, 4]).toContain(ticks.length);
        expect(ticks.every(({ value }) => value >= min && value <= max)).toBe(true);
      }),
    );
  });
});
