import { range } from 'd3-array';

import { openColumn } from '../../tests/support/storedTables';
import { openRowSource } from './openRowSource';

const openNumbers = (count) => openColumn('number', range(count).map(String));

async function openCountingSource(rowCount) {
  const { services, dataset } = await openNumbers(rowCount);
  const loadRows = jest.fn(services.views.loadRows);
  const source = await openRowSource({ ...services.views, loadRows }, dataset, {});
  loadRows.mockClear();
  return { source, loadRows };
}

test('a page of a sorted view holds its rows by position, with their numbers in the file', async () => {
  const { services, dataset, column } = await openNumbers(200);
  const source = await services.data.openRowSource(dataset, {
    sort: { columnId: column.id, isDescending: true },
  });

  const rows = await source.loadPages(3, 3);

  expect(rows.get(150)).toEqual({ index: 49, number: 50, cells: ['49'] });
});

test('row numbers close the gap that a deletion leaves', async () => {
  const { services, dataset } = await openNumbers(3);
  await services.data.deleteRow(dataset.id, 1);

  const source = await services.data.openRowSource(await services.datasets.getDataset(dataset.id), {});

  expect([...source.firstRows.values()].map(({ number, cells }) => [number, cells[0]])).toEqual([
    [1, '0'],
    [2, '2'],
  ]);
});

test('a page request that is aborted while it waits runs no query', async () => {
  const { source, loadRows } = await openCountingSource(500);
  const controller = new AbortController();

  const request = source.loadPages(5, 6, controller);
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(loadRows).not.toHaveBeenCalled();
});

test('only recent pages stay in memory', async () => {
  const { source, loadRows } = await openCountingSource(2_000);
  await source.loadPages(1, 30);
  loadRows.mockClear();

  await source.loadPages(30, 30);
  await source.loadPages(1, 1);

  expect(loadRows.mock.calls.map(([, rowIndexes]) => rowIndexes[0])).toEqual([50]);
});
