import { updateDataset } from '../../database/datasetRepository';
import { createDatabase } from '../../database/createDatabase';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { expectAtomicOperation } from '../../tests/support/faultInjection';
import { storeTable } from '../../tests/support/storedTables';
import { listAllCells, openTestServices } from '../../tests/support/testServices';
import { MAX_ROW_COUNT } from '../../utils/limits';

const COLUMNS = [
  { name: 'item', type: 'text' },
  { name: 'cost', type: 'number' },
];
const ROWS = [
  ['tea', '3'],
  ['cake', 'ask'],
  ['Total', '3'],
];

const toEdits = ({ columns }, textsByName) =>
  new Map(columns.filter(({ name }) => name in textsByName).map(({ id, name }) => [id, textsByName[name]]));

/** Stores the table with the dataset `fields`, and binds the editing functions to it. */
async function openTable(fields = {}) {
  const connection = openSqliteConnection();
  const { services } = await openTestServices({ openConnection: async () => connection });
  const { data, datasets } = services;
  const dataset = await storeTable(services, COLUMNS, ROWS);
  await updateDataset(createDatabase(connection), dataset.id, fields);
  return {
    services,
    updateRow: (rowIndex, texts) => data.updateRow(dataset.id, rowIndex, toEdits(dataset, texts)),
    addRow: (texts) => data.addRow(dataset.id, toEdits(dataset, texts)),
    deleteRow: (rowIndex) => data.deleteRow(dataset.id, rowIndex),
    undoLastEdit: () => data.undoLastEdit(dataset.id),
    getDataset: () => datasets.getDataset(dataset.id),
    listCells: () => listAllCells(services, dataset.id),
  };
}

test('updateRow refuses text in a number column and stores nothing', async () => {
  const table = await openTable();
  await expect(table.updateRow(0, { item: 'milk', cost: 'abc' })).rejects.toMatchObject({
    code: 'INVALID_VALUE',
  });
  expect(await table.listCells()).toEqual(ROWS);
});

test('an existing mismatch does not block an edit of another cell', async () => {
  const table = await openTable();
  await table.updateRow(1, { item: 'pie' });
  expect((await table.listCells())[1]).toEqual(['pie', 'ask']);
});

test('an edit replaces the cached values that charts read', async () => {
  const table = await openTable();
  async function loadCosts() {
    const dataset = await table.getDataset();
    return table.services.views.loadColumnValues(dataset, {}, dataset.columns[1]);
  }
  await loadCosts();

  await table.updateRow(0, { cost: '12' });

  expect(await loadCosts()).toEqual([12, null, 3]);
});

test('an edit marks the dataset as edited', async () => {
  const table = await openTable();
  await table.updateRow(0, { cost: '' });
  expect((await table.getDataset()).hasEdits).toBe(true);
});

test('addRow does not reuse the index of a deleted row', async () => {
  const table = await openTable();
  await table.deleteRow(2);
  expect(await table.addRow({ item: 'jam' })).toBe(3);
});

test('addRow is refused at the row limit', async () => {
  const table = await openTable({ rowCount: MAX_ROW_COUNT });
  await expect(table.addRow({ item: 'jam' })).rejects.toMatchObject({ code: 'DATASET_FULL' });
});

test('deleting a row twice lowers the row count once', async () => {
  const table = await openTable();
  await Promise.allSettled([table.deleteRow(0), table.deleteRow(0)]);
  expect((await table.getDataset()).rowCount).toBe(2);
});

test('the totals row follows an edit', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.updateRow(1, { cost: '0.1' });
  expect((await table.listCells())[2]).toEqual(['Total', '3.1']);
});

test('the totals row follows a deletion, without rounding error', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.updateRow(1, { cost: '0.1' });
  await table.deleteRow(0);
  expect((await table.listCells())[1]).toEqual(['Total', '0.1']);
});

test('the totals row moves below a new row and includes it', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.addRow({ item: 'jam', cost: '10' });
  expect((await table.listCells()).slice(2)).toEqual([
    ['jam', '10'],
    ['Total', '13'],
  ]);
});

test('a figure of the totals row that is no sum stays as it is', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.updateRow(2, { cost: '1.5' });
  await table.updateRow(0, { cost: '4' });
  expect((await table.listCells())[2]).toEqual(['Total', '1.5']);
});

test('a totals row that the user counts as data stays as it is', async () => {
  const table = await openTable({ totalsRowIndex: 2, includesTotalsRow: true });
  await table.addRow({ cost: '10' });
  expect((await table.listCells())[2]).toEqual(['Total', '3']);
});

test('statistics count a new row, but not the totals row', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.addRow({ cost: '10' });
  const dataset = await table.getDataset();

  const profile = await table.services.data.loadColumnProfile(dataset, dataset.columns[1]);

  expect(profile.statistics.sum).toBe(13);
});

test('deleting the totals row leaves the dataset without one', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  await table.deleteRow(2);
  expect((await table.getDataset()).totalsRowIndex).toBeNull();
});

test('undoing every edit restores the rows and the dataset', async () => {
  const table = await openTable({ totalsRowIndex: 2 });
  const { revision, updatedAt, ...fieldsBefore } = await table.getDataset();
  await table.updateRow(1, { cost: '4' });
  await table.addRow({ item: 'jam' });
  await table.deleteRow((await table.getDataset()).totalsRowIndex);

  for (let step = 0; step < 3; step += 1) await table.undoLastEdit();

  expect(await table.listCells()).toEqual(ROWS);
  expect(await table.getDataset()).toMatchObject(fieldsBefore);
});

test('undo is refused after another kind of change to the dataset', async () => {
  const table = await openTable();
  await table.deleteRow(0);
  const { id, columns } = await table.getDataset();
  await table.services.data.changeColumnType(id, columns[1].id, { type: 'text', format: {} });

  await expect(table.undoLastEdit()).rejects.toMatchObject({ code: 'NOTHING_TO_UNDO' });
});

test.each([
  ['updateRow', (data, dataset) => data.updateRow(dataset.id, 0, toEdits(dataset, { cost: '9' }))],
  ['addRow', (data, dataset) => data.addRow(dataset.id, toEdits(dataset, { cost: '9' }))],
  ['deleteRow', (data, dataset) => data.deleteRow(dataset.id, 0)],
])('%s is atomic when any write fails', (_, editRow) =>
  expectAtomicOperation({
    prepare: ({ services }) => storeTable(services, COLUMNS, ROWS),
    runOperation: ({ services }, dataset) => editRow(services.data, dataset),
  }),
);
