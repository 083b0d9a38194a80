import fc from 'fast-check';

import { createStoredValueParser } from '../values';
import { addReading, createColumnProfile } from './columnProfile';
import { createCellScanner } from './createCellScanner';
import { readCell } from './readCell';

const CACHE_SIZE = 5;
const DECIMAL_PATTERN = /^-?(\d{0,6}([.,]\d{0,4})?|\d{16,18}([.,]\d{1,4})?)$/;
// `Number` accepts several of these, although none is a bare decimal.
const OTHER_CELLS = ['', ' ', ' 7', '1.234 ', '+5', '1e3', '0x10', 'Infinity', '1-2', 'N/A', 'Hall 3', '$4'];
const DATE_CELLS = ['2024-02-29', '2023-02-29', '4/5/23', '13/5/2023', '2024-02-29T08:30:00+03:00'];
const COLUMNS = [
  { type: 'text', format: {} },
  { type: 'number', format: { decimalSeparator: '.' } },
  { type: 'number', format: { decimalSeparator: ',' } },
  { type: 'lat', format: { decimalSeparator: '.' } },
  { type: 'lat', format: { decimalSeparator: ',' } },
  { type: 'date', format: { dateOrder: 'dmy' } },
  { type: 'date', format: { dateOrder: 'ymd', hasOffsets: true } },
];

const columnCells = fc.array(
  fc.oneof(fc.stringMatching(DECIMAL_PATTERN), fc.constantFrom(...OTHER_CELLS, ...DATE_CELLS)),
  { size: 'medium' },
);

function scanCells(cells, column, { maxCacheSize = CACHE_SIZE, coordinateType } = {}) {
  const profile = createColumnProfile({ coordinateType });
  const scanCell = createCellScanner(profile, column, maxCacheSize);
  return { profile, values: cells.map((cell) => scanCell(cell)) };
}

describe.each(COLUMNS)('a $type column with format $format', (column) => {
  test('gives the values that the column stores', () => {
    fc.assert(
      fc.property(columnCells, (cells) => {
        expect(scanCells(cells, column).values).toEqual(cells.map(createStoredValueParser(column)));
      }),
    );
  });

  test('gives the same profile with and without its cache', () => {
    fc.assert(
      fc.property(columnCells, (cells) => {
        const expected = scanCells(cells, column, { coordinateType: 'lat', maxCacheSize: 0 }).profile;
        expect(scanCells(cells, column, { coordinateType: 'lat' }).profile).toEqual(expected);
      }),
    );
  });

  test('counts the separators, codes and dates that a full reading of each cell finds', () => {
    fc.assert(
      fc.property(columnCells, (cells) => {
        const profile = createColumnProfile();
        cells.forEach((cell) => addReading(profile, readCell(cell, { coordinateType: null })));
        // A bare number counts as an integer even with a sign, and as a coordinate in any column.
        const ignoredCounts = { fractionCount: expect.any(Number), coordinateCount: expect.any(Number) };
        expect(scanCells(cells, column).profile).toEqual({ ...profile, ...ignoredCounts });
      }),
    );
  });
});

test('only a bare number with decimals counts as a fraction', () => {
  expect(scanCells(['5', '-5', '2.5', '1.234']).profile.fractionCount).toBe(2);
});

test('bare and hemisphere coordinates both count as coordinates', () => {
  const { profile } = scanCells(['5', '-2.5', '40.1N', 'north'], undefined, { coordinateType: 'lat' });

  expect(profile.coordinateCount).toBe(3);
});

test.each(['Product 12', 'Monitor 3', 'Market 2024'])('%j counts as text', (cell) => {
  expect(scanCells([cell]).profile.textCount).toBe(1);
});

test.each(['USD 12', 'kr. 5', 'March 15, 2024', 'Friday, 15.03.2024'])(
  '%j does not count as text',
  (cell) => {
    expect(scanCells([cell]).profile).toMatchObject({ filledCount: 1, textCount: 0 });
  },
);
