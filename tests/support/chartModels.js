import { getChartDefinition } from '../../analysis/charts/registry';
import { importContent, openTestServices } from './testServices';

/** Returns CSV text with `header` and a line from `createCells(index)` for each of `rowCount` rows. */
export function buildCsv(header, rowCount, createCells) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => createCells(index).join(','))].join('\n');
}

/**
 * Imports `csv` and returns the `model` of a chart of `type`, whose `config` names its columns
 * instead of giving their ids. `listTableRows()` reads its table, and `countRows(...conditions)` searches.
 */
export async function loadChart(csv, type, config, filter) {
  const context = await openTestServices();
  const dataset = await importContent(context, 'data.csv', csv);
  const toId = (columnName) => dataset.columns.find(({ name }) => name === columnName).id;
  const entries = Object.entries(config).map(([key, value]) => {
    if (key.endsWith('ColumnIds')) return [key, value.map(toId)];
    return [key, key.endsWith('ColumnId') ? toId(value) : value];
  });
  const { charts, views } = context.services;
  const model = await charts.loadChartModel({
    datasetId: dataset.id,
    type,
    config: Object.fromEntries(entries),
    filter: filter && { text: '', conditions: [{ ...filter, columnId: toId(filter.columnId) }] },
  });

  function listTableRows() {
    const { rowCount, getRow } = getChartDefinition(type).buildTable(model);
    return Array.from({ length: rowCount }, (_, index) => getRow(index));
  }

  async function countRows(...conditions) {
    return (await views.loadRowIndexes(dataset, { filter: { text: '', conditions } })).length;
  }

  return { model, listTableRows, countRows };
}
