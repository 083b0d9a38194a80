import { formatValue } from '../charts/valueFormat';
import { formatChange, formatRoundedPrice, formatSignedRatio, getPriceFormat } from './priceFormat';

const dollarFormat = getPriceFormat({ format: { currencySymbol: '$' } }, '', [273.36, 281.1, 286]);

test('a price is padded to the decimals of its series', () => {
  expect(formatValue(1.113, getPriceFormat({ format: {} }, '', [1.0994, 1.113, 1.1107]))).toBe('1.1130');
});

test('a price with more decimals than its series is not rounded', () => {
  expect(formatValue(29.8357, dollarFormat)).toBe('$29.8357');
});

test.each([
  [{ amount: 1.5, ratio: 0.02 }, '+$1.50 (+2.00%)'],
  [{ amount: -1.5, ratio: -0.02 }, '−$1.50 (−2.00%)'],
  [{ amount: 0, ratio: 0 }, '$0.00 (0.00%)'],
  [{ amount: 3, ratio: null }, '+$3.00'],
])('the change %j reads %s', (change, expectedText) => {
  expect(formatChange(change, dollarFormat)).toBe(expectedText);
});

test('a very large ratio drops its decimals', () => {
  expect(formatSignedRatio(672_118)).toBe('+67,211,800%');
});

test.each([
  [67_211.91234, '$67,211.91'],
  [1.110749, '$1.1107'],
  [0.0000123456, '$0.000012346'],
])('the average %d reads %s', (average, expectedText) => {
  expect(formatRoundedPrice(average, dollarFormat)).toBe(expectedText);
});
