import {
  formatByteCount,
  formatCompactNumber,
  formatCount,
  formatNumber,
  formatRoundedNumber,
} from './formatNumber';

test.each([
  [1234567.891, '1,234,567.891'],
  [0.1 + 0.2, '0.3'],
  [1e15, '1,000,000,000,000,000'],
  [1e-9, '1e-9'],
  [0, '0'],
])('formatNumber(%p) is %p', (value, expected) => expect(formatNumber(value)).toBe(expected));

test.each([
  [1234.5678, '1,234.57'],
  [0.00123456, '0.001235'],
])('formatRoundedNumber(%p) is %p', (value, expected) => expect(formatRoundedNumber(value)).toBe(expected));

test.each([
  [1234, '1.23K'],
  [999_999, '1M'],
  [7.4e9, '7.4B'],
  [12.34, '12.3'],
])('formatCompactNumber(%p) is %p', (value, expected) => expect(formatCompactNumber(value)).toBe(expected));

test.each([
  [1, '1 row'],
  [200_000, '200,000 rows'],
])('formatCount(%p, "row") is %p', (count, expected) => expect(formatCount(count, 'row')).toBe(expected));

test.each([
  [0, '0 bytes'],
  [1536, '1.5 KB'],
  [50 * 1024 ** 2, '50 MB'],
])('formatByteCount(%p) is %p', (byteCount, expected) => expect(formatByteCount(byteCount)).toBe(expected));
