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
