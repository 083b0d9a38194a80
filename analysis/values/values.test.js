import fc from 'fast-check';

import { createRowParser, createValueParser, formatCell, isEmptyCell } from '.';

const parseCell = (cell, type, format = {}) => createValueParser({ type, format })(cell);
const toEpochMs = (isoText) => new Date(`${isoText}Z`).getTime();

describe('numbers', () => {
  test.each([
    ['42.50', '.', 42.5],
    [' 7 ', '.', 7],
    ['2,300,000', '.', 2_300_000],
    ['12,34,567.5', '.', 1_234_567.5],
    ["1'234.5", '.', 1234.5],
    ['1\u202f234,5', ',', 1234.5],
    ['R$39.158,92', ',', 39_158.92],
    ['1.234', ',', 1234],
    [',90', ',', 0.9],
    ['-0,25', ',', -0.25],
    ['4,50 €', ',', 4.5],
    ['(5)', '.', -5],
    ['($1,200.50)', '.', -1200.5],
    ['$ (3.00)', '.', -3],
    ['$-3', '.', -3],
    ['−8', '.', -8],
    ['12.5-', '.', -12.5],
    ['1e3', '.', 1000],
    ['1,5E-3', ',', 0.0015],
    ['65.59K', '.', 65_590],
    ['4.47B', '.', 4_470_000_000],
    ['4.96%', '.', 0.0496],
    ['02', '.', 2],
    [' $-   ', '.', 0],
    [' -   € ', ',', 0],
    ['1,200円', '.', 1200],
    ['Fr. 12.50', '.', 12.5],
  ])('%j with decimal separator %j is %d', (cell, decimalSeparator, expected) => {
    expect(parseCell(cell, 'number', { decimalSeparator })).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '-',
    '.',
    '7,5',
    '1,23,4',
    '0x1F',
    ' 0b1',
    'Infinity',
    '1e999',
    '--5',
    '(5',
    '11 21 27',
    '5m',
  ])('%j is not a number', (cell) => expect(parseCell(cell, 'number', { decimalSeparator: '.' })).toBeNull());
});

describe('dates', () => {
  test.each([
    ['2024-02-29', 'dmy', '2024-02-29T00:00'],
    ['2024/1/5 9:30', 'mdy', '2024-01-05T09:30'],
    ['04/05/2023', 'dmy', '2023-05-04T00:00'],
    ['04/05/2023', 'mdy', '2023-04-05T00:00'],
    ['24.12.99', 'dmy', '1999-12-24T00:00'],
    ['24-01-15', 'ymd', '2024-01-15T00:00'],
    ['3/30/12 12:05 AM', 'mdy', '2012-03-30T00:05'],
    ['03-Dec-2014', 'mdy', '2014-12-03T00:00'],
    ['Tuesday, January 2nd, 2024 at 1:15 pm', 'dmy', '2024-01-02T13:15'],
    ['Sept 2024', 'dmy', '2024-09-01T00:00'],
    ['Mar-24', 'dmy', '2024-03-01T00:00'],
    ['2024. 1. 15.', 'mdy', '2024-01-15T00:00'],
    ['2024年1月15日 9:30', 'mdy', '2024-01-15T09:30'],
    ['2024-01-01 24:00', 'ymd', '2024-01-02T00:00'],
    ['2024-03', 'dmy', '2024-03-01T00:00'],
    ['2024-02-29T06:00:00.250Z', 'ymd', '2024-02-29T06:00:00.250'],
    ['2024-02-29T23:30:00-08:00', 'ymd', '2024-02-29T23:30'],
  ])('%j in order %s is %s', (cell, dateOrder, expected) => {
    expect(parseCell(cell, 'date', { dateOrder })).toBe(toEpochMs(expected));
  });

  test.each([
    '12',
    '20240102',
    'Hall 3',
    'May 12',
    '2023-02-29',
    '2024-13-45',
    '130-98-8941',
    '1.2.3',
    '2024-01-02 25:00',
  ])('%j is not a date', (cell) => expect(parseCell(cell, 'date', { dateOrder: 'dmy' })).toBeNull());

  test('a column with offsets stores the written time and the instant', () => {
    const parseRow = createRowParser([{ type: 'date', format: { hasOffsets: true } }]);
    expect(parseRow(['2024-02-29T08:30:00+03:00'])).toEqual([
      [toEpochMs('2024-02-29T08:30'), toEpochMs('2024-02-29T05:30')],
    ]);
  });
});

describe('coordinates', () => {
  test.each([
    ['125.76W', 'lon', -125.76],
    ['S 33,9', 'lat', -33.9],
    ['40°30\'36"N', 'lat', 40.51],
    ['91', 'lat', 91],
    ['12E', 'lat', null],
  ])('%j as %s is %p', (cell, type, expected) => expect(parseCell(cell, type)).toBe(expected));
});

describe('empty cells', () => {
  test.each(['N/A', ' null ', '-', '.', '#DIV/0!'])('%j is empty in a number column', (cell) => {
    expect(isEmptyCell(cell, { type: 'number' })).toBe(true);
  });

  test('a text column keeps a marker as text', () => {
    expect(isEmptyCell('N/A', { type: 'text' })).toBe(false);
  });
});

describe('formatCell', () => {
  test.each([
    [0.07, { isPercent: true }, '7%'],
    [-12.5, { currencySymbol: '$', currencyPosition: 'prefix' }, '-$12.5'],
    [4.5, { decimalSeparator: ',', currencySymbol: '€', currencyPosition: 'suffix' }, '4,5 €'],
  ])('writes %d in format %j as %j', (value, format, expected) => {
    expect(formatCell(value, { type: 'number', format })).toBe(expected);
  });

  test.each([
    [{ dateOrder: 'ymd' }, '2024-03-05'],
    [{ dateOrder: 'dmy', dateSeparator: '.' }, '05.03.2024'],
    [{ dateOrder: 'dmy', dateSeparator: '-', hasMonthNames: true }, '05-Mar-2024'],
    [{ dateOrder: 'mdy', dateSeparator: ' ', hasMonthNames: true }, 'Mar 05, 2024'],
  ])('writes a date in format %j as %j', (format, expected) => {
    expect(formatCell(toEpochMs('2024-03-05T00:00'), { type: 'date', format })).toBe(expected);
  });

  test('every number parses back exactly', () => {
    const formats = fc.record({ decimalSeparator: fc.constantFrom('.', ','), isPercent: fc.boolean() });
    const property = fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      formats,
      (value, format) => {
        expect(parseCell(formatCell(value, { type: 'number', format }), 'number', format)).toBe(value + 0);
      },
    );
    fc.assert(property, { numRuns: 2000 });
  });

  test('every date parses back exactly', () => {
    const formats = fc.record({
      dateOrder: fc.constantFrom('dmy', 'mdy', 'ymd'),
      dateSeparator: fc.constantFrom(undefined, '/', '-'),
      hasMonthNames: fc.boolean(),
    });
    const property = fc.property(fc.integer({ min: -3e13, max: 2e14 }), formats, (value, format) => {
      expect(parseCell(formatCell(value, { type: 'date', format }), 'date', format)).toBe(value);
    });
    fc.assert(property, { numRuns: 2000 });
  });
});
