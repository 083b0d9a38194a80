import fc from 'fast-check';

import { listFirstCells, openColumn, storeTable } from '../tests/support/storedTables';
import { openTestServices } from '../tests/support/testServices';
import { DAY_MS, formatIsoDate } from '../utils/formatDate';
import { MAX_COLUMN_COUNT } from '../utils/limits';
import { getUserMessage } from '../utils/messages';

const PROPERTY_OPTIONS = { numRuns: 150 };

async function search(type, cells, condition, format) {
  const { services, dataset, column } = await openColumn(type, cells, format);
  return listFirstCells(services, dataset, {
    filter: { conditions: [{ columnId: column.id, ...condition }] },
  });
}

describe('against a plain JavaScript filter', () => {
  let services;
  beforeAll(async () => ({ services } = await openTestServices()));

  const createTextArbitrary = (minLength) =>
    fc.string({ unit: fc.constantFrom(...'abBéÉжЖωΩ東😀 %_\'"\\*?[]^-,n\n'), minLength, maxLength: 4 });
  const searchTextArbitrary = createTextArbitrary(1).filter((text) => text.trim() !== '');
  const fold = (text) => text.trim().toLowerCase();
  const compareText = (cell, text) => Buffer.compare(Buffer.from(fold(cell)), Buffer.from(fold(text)));
  const numberArbitrary = fc
    .oneof(fc.integer({ min: -3, max: 3 }), fc.double({ noNaN: true, noDefaultInfinity: true }))
    .map(String);
  const dateArbitrary = fc.integer({ min: -6, max: 6 }).map((step) => formatIsoDate((step * DAY_MS) / 2));

  // `compare(cell, text)` is negative, zero or positive, and NaN for a cell without a value.
  const TYPES = {
    text: {
      cell: createTextArbitrary(0),
      bound: searchTextArbitrary,
      compare: (cell, text) => (cell.trim() === '' ? NaN : compareText(cell, text)),
    },
    number: {
      cell: fc.oneof(numberArbitrary, fc.constantFrom('', 'N/A', 'Ждём')),
      bound: numberArbitrary,
      compare: (cell, text) => parseFloat(cell) - Number(text),
    },
    date: {
      cell: fc.oneof(dateArbitrary, fc.constantFrom('', 'soon')),
      bound: dateArbitrary,
      compare: (cell, text) => (/^\d/.test(cell) ? compareText(cell.slice(0, text.length), text) : NaN),
    },
  };
  const PREDICATES = {
    contains: (compare, cell, value) => cell.toLowerCase().includes(fold(value)),
    eq: (compare, cell, value) => compare(cell, value) === 0,
    gt: (compare, cell, value) => compare(cell, value) > 0,
    lt: (compare, cell, value) => compare(cell, value) < 0,
    between: (compare, cell, ...bounds) =>
      bounds.some((bound) => compare(cell, bound) >= 0) && bounds.some((bound) => compare(cell, bound) <= 0),
  };
  const cases = Object.keys(TYPES).flatMap((type) =>
    Object.keys(PREDICATES).map((operator) => [operator, type]),
  );

  test.each(cases)('%s selects the same rows of a %s column', (operator, type) => {
    const { cell, bound, compare } = TYPES[type];
    const property = fc.asyncProperty(
      fc.array(cell, { minLength: 20, maxLength: 40 }),
      bound,
      bound,
      async (otherCells, value, value2) => {
        const cells = [value, value2, ...otherCells];
        const dataset = await storeTable(
          services,
          [{ name: 'value', type }],
          cells.map((text) => [text]),
        );
        const conditions = [{ columnId: dataset.columns[0].id, operator, value, value2 }];

        expect(await listFirstCells(services, dataset, { filter: { conditions } })).toEqual(
          cells.filter((text) => PREDICATES[operator](compare, text, value, value2)),
        );
      },
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the text search selects the same rows', () => {
    const rowsArbitrary = fc.array(fc.tuple(createTextArbitrary(0), createTextArbitrary(0)), {
      minLength: 20,
      maxLength: 40,
    });
    const columns = [
      { name: 'label', type: 'text' },
      { name: 'amount', type: 'number' },
    ];
    const property = fc.asyncProperty(rowsArbitrary, searchTextArbitrary, async (rows, text) => {
      const dataset = await storeTable(services, columns, rows);

      expect(await services.views.loadRowIndexes(dataset, { filter: { conditions: [], text } })).toEqual(
        [...rows.keys()].filter((index) =>
          rows[index].some((cell) => cell.toLowerCase().includes(fold(text))),
        ),
      );
    });
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});

test.each([
  ['%', '50%'],
  ['_', 'a_b'],
  ["'", "o'clock"],
  ['"', '6" nail'],
  ['*', '2*3'],
])('contains treats %s as literal text', async (value, expectedCell) => {
  const cells = ['50%', 'a_b', "o'clock", '6" nail', '2*3', 'plain'];
  expect(await search('text', cells, { operator: 'contains', value })).toEqual([expectedCell]);
});

test.each([
  ['οδος', 'ΟΔΟΣ'],
  ['ΟΔΟΣ', 'οδοστρωτήρας'],
  ['istanbul', 'İSTANBUL'],
  ['ILIK', 'ılık'],
])('contains finds %s in %s', async (value, cell) => {
  expect(await search('text', [cell, 'other'], { operator: 'contains', value })).toEqual([cell]);
});

test('= tells apart identifiers beyond double precision', async () => {
  const cells = ['9007199254740993', '9007199254740992'];
  expect(await search('text', cells, { operator: 'eq', value: cells[0] })).toEqual([cells[0]]);
});

test('a bare number in a percent column is a percentage', async () => {
  expect(await search('number', ['4%', '6%'], { operator: 'gt', value: '5' }, { isPercent: true })).toEqual([
    '6%',
  ]);
});

test('a written midnight means that moment, not the whole day', async () => {
  const cells = ['2024-03-01', '2024-03-01 09:30'];
  expect(await search('date', cells, { operator: 'eq', value: '2024-03-01 00:00' })).toEqual(['2024-03-01']);
});

test('a date with an offset is searched by its written day', async () => {
  const cells = ['2024-03-01T23:30:00-08:00', '2024-03-02T01:00:00+09:00'];
  expect(await search('date', cells, { operator: 'eq', value: '2024-03-01' }, { hasOffsets: true })).toEqual([
    cells[0],
  ]);
});

test('= with a blank value matches empty markers but not mismatches', async () => {
  const cells = ['1', '', ' N/A\u00a0', '#DIV/0!', 'abc'];
  expect(await search('number', cells, { operator: 'eq', value: '' })).toEqual(cells.slice(1, 4));
});

test('mismatched matches only cells that miss the type', async () => {
  expect(await search('number', ['1', '', 'N/A', 'abc'], { operator: 'mismatched', value: '' })).toEqual([
    'abc',
  ]);
});

test('valueless matches empty and mismatched cells', async () => {
  const cells = ['1', '', 'N/A', 'abc'];
  expect(await search('number', cells, { operator: 'valueless', value: '' })).toEqual(cells.slice(1));
});

test('conditions and the text search must all match', async () => {
  const { services, dataset, column } = await openColumn('number', ['5', '15', '16', '25']);
  const conditions = [
    { columnId: column.id, operator: 'gt', value: '10' },
    { columnId: column.id, operator: 'lt', value: '20' },
  ];
  expect(await listFirstCells(services, dataset, { filter: { conditions, text: '5' } })).toEqual(['15']);
});

test('the text search reaches the last of 1,000 columns', async () => {
  const { services } = await openTestServices();
  const columns = Array.from({ length: MAX_COLUMN_COUNT }, (_, index) => ({
    name: `c${index}`,
    type: 'text',
  }));
  const blankRow = columns.map(() => '');
  const dataset = await storeTable(services, columns, [blankRow, [...blankRow.slice(1), 'Needle']]);

  expect(
    await services.views.loadRowIndexes(dataset, { filter: { conditions: [], text: 'needle' } }),
  ).toEqual([1]);
});

test('a value that does not parse for its column is refused with both named', async () => {
  const error = await search('number', ['1'], { operator: 'eq', value: 'red' }).catch((reason) => reason);
  expect(getUserMessage(error)).toMatch('compares “value” with “red”, which is not a number');
});

test('a condition on a column that no longer exists is refused', async () => {
  await expect(
    search('number', ['1'], { columnId: 'removed', operator: 'eq', value: '1' }),
  ).rejects.toMatchObject({
    code: 'FILTER_COLUMN_MISSING',
  });
});
