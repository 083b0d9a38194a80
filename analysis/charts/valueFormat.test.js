import { alignDecimals, formatValue, getValueFormat } from './valueFormat';

test.each([
  [{}, undefined, 1234.5, '1,234.5'],
  [{ currencySymbol: '€' }, undefined, -5, '−€5'],
  [{ isPercent: true }, undefined, 0.0496, '4.96%'],
  [{ currencySymbol: '€' }, 'R$', 5, 'R$5'],
  [{}, '°C', 7, '7°C'],
  [{}, ' kg ', 7, '7 kg'],
  [{}, 'kg', null, '–'],
])('format %j with unit %j writes %j as %s', (format, unit, value, expectedText) => {
  expect(formatValue(value, getValueFormat({ format }, unit))).toBe(expectedText);
});

test('aligned values share their number of decimals', () => {
  const values = [12.25, 12.5, 3];
  const valueFormat = alignDecimals(getValueFormat(), values);

  expect(values.map((value) => formatValue(value, valueFormat))).toEqual(['12.25', '12.50', '3.00']);
});

test('aligned money with a fraction has two decimals', () => {
  expect(formatValue(2.5, alignDecimals(getValueFormat(null, '$'), [2.5, 3]))).toBe('$2.50');
});

test('one fraction does not pad a column of whole numbers', () => {
  expect(formatValue(4, alignDecimals(getValueFormat(), [1, 2, 3, 4, 5, 6.25]))).toBe('4');
});

test('rounded values beside larger ones share their two decimals', () => {
  expect(formatValue(5.573, alignDecimals(getValueFormat(), [19.861, 5.573], 'rounded'))).toBe('5.57');
});

test('compact values are not padded', () => {
  expect(formatValue(1200, alignDecimals(getValueFormat(), [0.25]), 'compact')).toBe('1.2K');
});
