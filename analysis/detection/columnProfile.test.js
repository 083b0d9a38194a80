import fc from 'fast-check';

import { createBatchParser, createRowParser, parsePlainCells } from '../values';
import { addCell, addCells, createColumnProfile } from './columnProfile';

const DECIMAL_PATTERN = /^-?(\d{0,6}(\.\d{0,4})?|\d{16,18}(\.\d{1,4})?)$/;
// `Number` accepts several of these, although none is a bare decimal.
const OTHER_CELLS = [
  '',
  ' ',
  ' 7',
  '+5',
  '1e3',
  '0x10',
  'Infinity',
  '1,5',
  '1-2',
  'N/A',
  'Hall 3',
  '2023-02-29',
];

const decimalCell = fc.stringMatching(DECIMAL_PATTERN);
const anyCell = fc.oneof(
  decimalCell,
  fc.constantFrom('2024-02-29', '1969-12-31'),
  fc.constantFrom(...OTHER_CELLS),
);
const columnCells = fc.oneof(fc.array(decimalCell, { minLength: 1 }), fc.array(anyCell, { minLength: 1 }));

test('a batch of cells gives the same profile as its cells one by one', () => {
  fc.assert(
    fc.property(columnCells, (cells) => {
      const expected = createColumnProfile({ coordinateType: 'lat' });
      cells.forEach((cell) => addCell(expected, cell));
      const profile = createColumnProfile({ coordinateType: 'lat' });
      addCells(profile, cells);
      expect(profile).toEqual(expected);
    }),
  );
});

test.each([
  ['text', {}],
  ['number', { decimalSeparator: '.' }],
  ['number', { decimalSeparator: ',' }],
  ['lat', { decimalSeparator: '.' }],
  ['date', { dateOrder: 'dmy' }],
  ['date', { dateOrder: 'ymd', hasOffsets: true }],
])(
  'a %s column with format %j stores the same values whether or not it reuses plain values',
  (type, format) => {
    const columns = [{ type, format }];
    fc.assert(
      fc.property(columnCells, (cells) => {
        const rows = cells.map((cell) => [cell]);
        expect(createBatchParser(columns)(rows, [parsePlainCells(cells)])).toEqual(
          rows.map(createRowParser(columns)),
        );
      }),
    );
  },
);

test.each(['Product 12', 'Monitor 3', 'Market 2024'])('%j counts as text', (cell) => {
  const profile = createColumnProfile();
  addCell(profile, cell);
  expect(profile.textCount).toBe(1);
});

test.each(['USD 12', 'kr. 5', 'March 15, 2024', 'Friday, 15.03.2024'])(
  '%j does not count as text',
  (cell) => {
    const profile = createColumnProfile();
    addCell(profile, cell);
    expect(profile).toMatchObject({ filledCount: 1, textCount: 0 });
  },
);
