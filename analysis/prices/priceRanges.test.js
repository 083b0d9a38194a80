import { toDate } from '../../tests/support/priceFixtures';
import { findIndexAtDate, resolveRange } from './priceRanges';

test.each([
  ['1M', '2024-03-31', '2024-02-29'],
  ['6M', '2024-03-15', '2023-09-15'],
  ['1Y', '2024-02-29', '2023-02-28'],
  ['5Y', '2024-03-15', '2019-03-15'],
  ['YTD', '2024-03-15', '2023-12-31T23:59:59.999Z'],
  ['All', '2024-03-15', '2000-01-01'],
])('%s before %s starts on %s', (range, lastDay, expectedDay) => {
  expect(resolveRange(range, toDate('2000-01-01'), toDate(lastDay)).startDate).toBe(toDate(expectedDay));
});

test('a range that is longer than the history gives way to All', () => {
  expect(resolveRange('1Y', toDate('2024-01-02'), toDate('2024-03-15'))).toEqual({
    range: 'All',
    availableRanges: ['1M', 'All'],
    startDate: toDate('2024-01-02'),
  });
});

test('the price in force on a Sunday is that of the Friday', () => {
  expect(findIndexAtDate(['2024-03-14', '2024-03-15', '2024-03-18'].map(toDate), toDate('2024-03-17'))).toBe(
    1,
  );
});
