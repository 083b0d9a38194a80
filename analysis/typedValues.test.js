import { parseEditedCell } from './typedValues';

test.each([
  ['1.234,5', { type: 'number', format: { decimalSeparator: ',' } }, '1234,5'],
  ['4.96', { type: 'number', format: { isPercent: true } }, '4.96%'],
  ['-12', { type: 'number', format: { currencySymbol: '$', currencyPosition: 'prefix' } }, '-$12'],
  ['2023-05-25', { type: 'date', format: { dateOrder: 'dmy', dateSeparator: '/' } }, '25/05/2023'],
  ['2024-02-29T08:30:00+03:00', { type: 'date', format: { hasOffsets: true } }, '2024-02-29T08:30:00+03:00'],
  ['125.76W', { type: 'lon', format: {} }, '-125.76'],
  ['00420', { type: 'text', format: {} }, '00420'],
  [' ', { type: 'date', format: {} }, ''],
  ['N/A', { type: 'number', format: {} }, 'N/A'],
])('parseEditedCell stores %j in a column %j as %j', (text, column, expectedCell) => {
  expect(parseEditedCell(text, column).cell).toBe(expectedCell);
});

test.each([
  ['abc', { type: 'number', format: {} }, 'INVALID_VALUE'],
  ['1.5', { type: 'number', format: { decimalSeparator: ',' } }, 'INVALID_VALUE'],
  ['2023-02-29', { type: 'date', format: {} }, 'INVALID_VALUE'],
  ['9007199254740993', { type: 'number', format: {} }, 'TOO_MANY_DIGITS'],
  ['90.5', { type: 'lat', format: {} }, 'COORDINATE_OUT_OF_RANGE'],
  ['-181', { type: 'lon', format: {} }, 'COORDINATE_OUT_OF_RANGE'],
])('parseEditedCell refuses %j in a column %j with %s', (text, column, code) => {
  expect(() => parseEditedCell(text, column)).toThrow(expect.objectContaining({ code }));
});
