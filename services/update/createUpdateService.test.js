import { expectAtomicOperation } from '../../tests/support/faultInjection';
import {
  createPickedFile,
  importContent,
  listAllCells,
  openTestServices,
} from '../../tests/support/testServices';
import { createWorkbook } from '../../tests/support/workbooks';
import { MAX_ROW_COUNT } from '../../utils/limits';
import { summarizeUpdate } from './buildUpdatedDataset';

const REPLACE = { mode: 'replace' };
const APPEND = { mode: 'append', skipsKnownRows: true };
const SALES_CSV = 'item,total\ntea,3\njam,5\n';

async function stageContent(storedContent, newerContent, context) {
  const { adapters, services } = context ?? (await openTestServices());
  const dataset = await importContent({ adapters, services }, 'sales', storedContent);
  const update = await services.updates.stageUpdate(
    dataset.id,
    createPickedFile(adapters, 'newer', newerContent),
  );
  return { adapters, services, dataset, update };
}

async function listUpdatedCells(storedContent, newerContent, settings) {
  const { services, dataset, update } = await stageContent(storedContent, newerContent);
  await services.updates.applyUpdate(update, settings);
  return listAllCells(services, dataset.id);
}

describe('appending', () => {
  test('skips rows that are already there', async () => {
    expect(await listUpdatedCells(SALES_CSV, 'item,total\njam,5.00\nham,7\n', APPEND)).toEqual([
      ['tea', '3'],
      ['jam', '5'],
      ['ham', '7'],
    ]);
  });

  test('keeps the second of two equal rows when only one is stored', async () => {
    expect(await listUpdatedCells(SALES_CSV, 'item,total\njam,5\njam,5\n', APPEND)).toEqual([
      ['tea', '3'],
      ['jam', '5'],
      ['jam', '5'],
    ]);
  });

  test('adds every row without skipsKnownRows', async () => {
    expect(await listUpdatedCells(SALES_CSV, SALES_CSV, { mode: 'append' })).toHaveLength(4);
  });

  test('leaves out the totals row of the file', async () => {
    expect(
      await listUpdatedCells(SALES_CSV, 'item,total\ntea,3\njam,5\nham,7\nTotal,15\n', APPEND),
    ).toHaveLength(3);
  });

  test('moves the totals row of the dataset below the new rows, and includes them in it', async () => {
    expect((await listUpdatedCells(`${SALES_CSV}Total,8\n`, 'item,total\nham,7\n', APPEND)).slice(2)).toEqual(
      [
        ['ham', '7'],
        ['Total', '15'],
      ],
    );
  });

  test('recognizes the totals row of a file with one other row', async () => {
    expect(
      await listUpdatedCells(`${SALES_CSV}Total,8\n`, 'item,total\nham,7\nTotal,7\n', APPEND),
    ).toHaveLength(4);
  });

  test('tells apart the same clock time at two UTC offsets', async () => {
    const createCsv = (offset) => `at,n\n2024-11-03T01:30${offset},1\n`;

    expect(await listUpdatedCells(createCsv('-04:00'), createCsv('-05:00'), APPEND)).toHaveLength(2);
  });

  test('recognizes a row whose text got an apostrophe in a CSV export', async () => {
    expect(await listUpdatedCells('balls,n\n-5-6-,1\n', "balls,n\n'-5-6-,1\n", APPEND)).toHaveLength(1);
  });

  test('pads the stored rows for a new column', async () => {
    expect(await listUpdatedCells('item\ntea\n', 'item,shop\nham,north\n', APPEND)).toEqual([
      ['tea', ''],
      ['ham', 'north'],
    ]);
  });

  test('is refused beyond the row limit', async () => {
    const { update } = await stageContent(SALES_CSV, 'item,total\nham,7\n');

    const { refusal } = summarizeUpdate({ ...update, dataset: { rowCount: MAX_ROW_COUNT } }, APPEND);

    expect(refusal.code).toBe('UPDATE_TOO_LONG');
  });
});

describe('columns', () => {
  test('match by name in any order and case', async () => {
    expect(await listUpdatedCells(SALES_CSV, 'TOTAL,Item\n7,ham\n', REPLACE)).toEqual([['ham', '7']]);
  });

  test('keep their ids and types', async () => {
    const { services, dataset, update } = await stageContent('code,total\n007,3\n', 'code,total\n123,4\n');

    await services.updates.applyUpdate(update, REPLACE);

    expect((await services.datasets.getDataset(dataset.id)).columns).toEqual(dataset.columns);
  });

  test('keep their decimal separator when the file uses another', async () => {
    expect(await listUpdatedCells('item,total\ntea,3.5\n', 'item;total\nham;1.234,5\n', REPLACE)).toEqual([
      ['ham', '1234.5'],
    ]);
  });

  test('read an ambiguous date in the order that the dataset uses', async () => {
    const { services, dataset, update } = await stageContent(
      'day,n\n25/01/2024,1\n',
      'day,n\n03/02/2024,2\n',
    );

    await services.updates.applyUpdate(update, REPLACE);

    const updatedDataset = await services.datasets.getDataset(dataset.id);
    expect(await services.views.loadColumnValues(updatedDataset, {}, dataset.columns[0])).toEqual([
      Date.UTC(2024, 1, 3),
    ]);
  });

  test.each([
    ['its own decimal separator', 'a;b\n1.5;2,5\n', 'a;b\n1.234;1.234\n', [['1.234', '1.234']]],
    [
      'its own date order',
      'a,b\n25/01/2024,01/25/2024\n',
      'a,b\n03/02/2024,03/02/2024\n',
      [['03/02/2024', '03/02/2024']],
    ],
    [
      'a leading two-digit year',
      'day,n\n24/01/05,1\n24/02/28,2\n',
      'day,n\n24/03/05,3\n',
      [['24/03/05', '3']],
    ],
    ['the separator that the rest of the file shows', 'a,b\n1.5,2\n', 'a;b\n1,5;1.234\n', [['1.5', '1234']]],
  ])(
    'that fit several formats are read with %s',
    async (description, storedContent, newerContent, expectedRows) => {
      expect(await listUpdatedCells(storedContent, newerContent, REPLACE)).toEqual(expectedRows);
    },
  );

  test.each(['total', 'Revenue'])('that were renamed and retyped match the name "%s"', async (name) => {
    const { adapters, services, dataset } = await stageContent(SALES_CSV, SALES_CSV);
    const columnId = dataset.columns[1].id;
    await services.data.renameColumn(dataset.id, columnId, 'Revenue');
    await services.data.changeColumnType(dataset.id, columnId, { type: 'text', format: {} });

    const { match } = await services.updates.stageUpdate(
      dataset.id,
      createPickedFile(adapters, 'newer', `item,${name}\nham,7\n`),
    );

    expect(match).toMatchObject({ newColumns: [], missingColumns: [] });
  });

  test('that are missing name the charts that use them', async () => {
    const { adapters, services, dataset } = await stageContent(SALES_CSV, SALES_CSV);
    const [item, total] = dataset.columns;
    await services.charts.saveChart({
      datasetId: dataset.id,
      name: 'Totals',
      type: 'pie',
      config: { groupColumnId: item.id, yColumnIds: [total.id] },
    });
    await services.charts.saveChart({
      datasetId: dataset.id,
      name: 'Items',
      type: 'pie',
      config: { groupColumnId: item.id },
    });

    const update = await services.updates.stageUpdate(
      dataset.id,
      createPickedFile(adapters, 'newer', 'item\nham\n'),
    );

    expect(update.affectedChartNames).toEqual(['Totals']);
  });

  test('must share at least one name', async () => {
    expect((await stageContent(SALES_CSV, 'city,people\nUlm,5\n')).update.error.code).toBe(
      'NO_MATCHING_COLUMNS',
    );
  });
});

test('the sheet that the dataset came from is read from a newer workbook', async () => {
  const storedWorkbook = createWorkbook({ Sales: [['item'], ['tea']] });
  const newerWorkbook = createWorkbook({ Notes: [['item'], ['none']], Sales: [['item'], ['ham']] });

  expect(await listUpdatedCells(storedWorkbook, newerWorkbook, REPLACE)).toEqual([['ham']]);
});

test('a staged file does not appear among the datasets', async () => {
  const { services } = await stageContent(SALES_CSV, SALES_CSV);

  expect(await services.datasets.listDatasets()).toHaveLength(1);
});

test('an updated sample is not deleted with the samples', async () => {
  const { adapters, services } = await openTestServices();
  const datasetId = await services.datasets.createDataset({
    name: 'Sample',
    sourceType: 'simulated',
    isSample: true,
    columns: [{ name: 'item', type: 'text' }],
    rows: [['tea']],
  });
  const update = await services.updates.stageUpdate(
    datasetId,
    createPickedFile(adapters, 'newer', SALES_CSV),
  );
  await services.updates.applyUpdate(update, REPLACE);

  await services.samples.deleteSamples();

  expect(await services.datasets.listDatasets()).toHaveLength(1);
});

test('undoUpdate restores the rows and columns', async () => {
  const { services, dataset, update } = await stageContent(SALES_CSV, 'item,shop\nham,north\n');
  await services.updates.applyUpdate(update, REPLACE);

  await services.updates.undoUpdate();

  expect(await listAllCells(services, dataset.id)).toEqual([
    ['tea', '3'],
    ['jam', '5'],
  ]);
  expect(await services.datasets.getDataset(dataset.id)).toMatchObject({
    rowCount: 2,
    columns: dataset.columns,
  });
});

test('undoUpdate never removes a later edit', async () => {
  const { services, dataset, update } = await stageContent(SALES_CSV, SALES_CSV);
  await services.updates.applyUpdate(update, REPLACE);
  await services.data.deleteRow(dataset.id, 0);

  await expect(services.updates.undoUpdate()).rejects.toMatchObject({ code: 'UPDATE_OUTDATED' });
});

describe('a failed write leaves the earlier or the later state', () => {
  const createBook = (item) =>
    createWorkbook({
      Sales: [
        ['item', item],
        [item, 1],
      ],
      Notes: [[item], [2]],
    });

  test.each([REPLACE, APPEND])('when the mode is $mode', (settings) =>
    expectAtomicOperation({
      prepare: (context) => stageContent(createBook('tea'), createBook('ham'), context),
      runOperation: ({ services }, { update }) => services.updates.applyUpdate(update, settings),
    }),
  );

  test('when undoing', () =>
    expectAtomicOperation({
      async prepare(context) {
        const { update } = await stageContent(createBook('tea'), createBook('ham'), context);
        await context.services.updates.applyUpdate(update, REPLACE);
      },
      runOperation: ({ services }) => services.updates.undoUpdate(),
    }));
});
