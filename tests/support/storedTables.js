import { openTestServices } from './testServices';

/** Stores `rows` of cell text under `columns`, each `{ name, type, format }`, and returns the dataset. */
export async function storeTable({ datasets }, columns, rows) {
  return datasets.getDataset(
    await datasets.createDataset({ name: 'Table', sourceType: 'csv', columns, rows }),
  );
}

/** Opens the services with a dataset of one column that holds `cells`. */
export async function openColumn(type, cells, format = {}) {
  const context = await openTestServices();
  const rows = cells.map((cell) => [cell]);
  const dataset = await storeTable(context.services, [{ name: 'value', type, format }], rows);
  return { ...context, dataset, column: dataset.columns[0] };
}

/** Returns the first cell of each row of `view`, in its order. */
export async function listFirstCells({ views }, dataset, view) {
  const rows = await views.loadRows(dataset, await views.loadRowIndexes(dataset, view));
  return rows.map(({ cells }) => cells[0]);
}
