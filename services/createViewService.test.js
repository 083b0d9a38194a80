import fc from 'fast-check';

import { listFirstCells, openColumn } from '../tests/support/storedTables';

const sortBy = (column, isDescending = false) => ({ sort: { columnId: column.id, isDescending } });

test('column values keep every digit of a double', async () => {
  const values = fc
    .sample(fc.double({ noNaN: true, noDefaultInfinity: true }), { seed: 7, numRuns: 2_000 })
    .map((value) => value + 0)
    .concat(0.1 + 0.2, Number.MAX_VALUE, Number.MIN_VALUE, 2 ** 63);
  const { services, dataset, column } = await openColumn('number', values.map(String));

  expect(await services.views.loadColumnValues(dataset, {}, column)).toEqual(values);
});

test('column cells lose the same whitespace as parsed values do', async () => {
  const { services, dataset, column } = await openColumn('text', ['Paris\u00a0', '\tParis', '[1]']);
  expect(await services.views.loadColumnCells(dataset, {}, column)).toEqual(['Paris', 'Paris', '[1]']);
});

test('a sorted column of several slices is aligned with its row indexes', async () => {
  const cells = Array.from({ length: 60_000 }, (_, index) => String((index * 7_919) % 1_000));
  const { services, dataset, column } = await openColumn('number', cells);
  const filter = { conditions: [{ columnId: column.id, operator: 'gt', value: '99' }] };
  const view = { ...sortBy(column), filter, excludedRowIndex: 59_999 };

  const rowIndexes = await services.views.loadRowIndexes(dataset, view);

  expect(await services.views.loadColumnCells(dataset, view, column)).toEqual(
    rowIndexes.map((index) => cells[index]),
  );
});

test.each([
  [false, ['-1', '9', '10', '', 'abc']],
  [true, ['10', '9', '-1', '', 'abc']],
])('a sort with isDescending %s puts cells without a value last', async (isDescending, expected) => {
  const { services, dataset, column } = await openColumn('number', ['', '10', 'abc', '-1', '9']);
  expect(await listFirstCells(services, dataset, sortBy(column, isDescending))).toEqual(expected);
});

test('a text sort ignores case and keeps ties in file order', async () => {
  const { services, dataset, column } = await openColumn('text', ['b', 'a', 'B', 'A']);
  expect(await listFirstCells(services, dataset, sortBy(column))).toEqual(['a', 'A', 'b', 'B']);
});

test('dates with different offsets sort by instant', async () => {
  const cells = ['2024-02-29T06:00:00.250Z', '2024-02-29T08:30:00+03:00'];
  const { services, dataset, column } = await openColumn('date', cells, { hasOffsets: true });
  expect(await listFirstCells(services, dataset, sortBy(column))).toEqual([cells[1], cells[0]]);
});

test('a totals row stays last in a sort', async () => {
  const { services, dataset, column } = await openColumn('number', ['1', '2', '3']);
  expect(await listFirstCells(services, { ...dataset, totalsRowIndex: 2 }, sortBy(column, true))).toEqual([
    '2',
    '1',
    '3',
  ]);
});

test('a scan whose signal aborts while it waits is dropped', async () => {
  const { services, dataset, column } = await openColumn('number', ['2', '1']);
  const controller = new AbortController();

  const scan = services.views.loadRowIndexes(dataset, sortBy(column), controller);
  controller.abort();

  await expect(scan).rejects.toMatchObject({ code: 'CANCELLED' });
});
