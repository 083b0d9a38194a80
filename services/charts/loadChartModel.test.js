import { createPickedFile, importContent, openTestServices } from '../../tests/support/testServices';

const PRICES_CSV = 'day,close\n2024-01-02,4\n2024-01-03,5\n';

// Returns the dataset, and the id of a column that an update added and its Undo removed.
async function importWithRemovedColumn(context) {
  const { adapters, services } = context;
  const dataset = await importContent(context, 'Fund.csv', PRICES_CSV);
  const file = createPickedFile(adapters, 'newer.csv', 'day,close,bid\n2024-01-04,6,7\n');
  const update = await services.updates.stageUpdate(dataset.id, file);
  await services.updates.applyUpdate(update, { mode: 'replace' });
  await services.updates.undoUpdate();
  return { dataset, removedColumnId: update.match.newColumns[0].id };
}

test('a value column that became text is named, instead of counting the rows', async () => {
  const context = await openTestServices();
  const { id: datasetId, columns } = await importContent(context, 'sales.csv', 'item,total\ntea,3\njam,5\n');
  const [item, total] = columns;
  await context.services.data.changeColumnType(datasetId, total.id, { type: 'text', format: {} });

  const model = await context.services.charts.loadChartModel({
    datasetId,
    type: 'pie',
    config: { groupColumnId: item.id, yColumnIds: [total.id] },
  });

  expect(model.emptyMessage).toMatch(/^“total” is now a text column/);
});

test('a removed value column is reported, instead of counting the rows', async () => {
  const context = await openTestServices();
  const { dataset, removedColumnId } = await importWithRemovedColumn(context);

  const model = await context.services.charts.loadChartModel({
    datasetId: dataset.id,
    type: 'summary',
    config: { groupColumnId: dataset.columns[0].id, yColumnIds: [removedColumnId] },
  });

  expect(model.emptyMessage).toMatch(/no longer has the column for “Value”/);
});

test('a compared series whose column was removed is left out with a notice', async () => {
  const context = await openTestServices();
  const { dataset, removedColumnId } = await importWithRemovedColumn(context);
  const { id: datasetId, columns } = await importContent(context, 'Index.csv', PRICES_CSV);

  const model = await context.services.charts.loadChartModel({
    datasetId,
    type: 'comparison',
    config: { xColumnId: columns[0].id, yColumnIds: [columns[1].id] },
    comparedSeries: [{ datasetId: dataset.id, xColumnId: dataset.columns[0].id, yColumnId: removedColumnId }],
  });

  expect(model.notices[0]).toBe('“Fund” is left out, because it no longer has the compared column.');
});

test('a compared series whose dataset was deleted is left out with a notice', async () => {
  const context = await openTestServices();
  const { id: datasetId, columns } = await importContent(context, 'Index.csv', PRICES_CSV);

  const model = await context.services.charts.loadChartModel({
    datasetId,
    type: 'comparison',
    config: { xColumnId: columns[0].id, yColumnIds: [columns[1].id] },
    comparedSeries: [{ datasetId: 'deleted', xColumnId: 'day', yColumnId: 'close' }],
  });

  expect(model.notices[0]).toBe('A compared dataset is left out, because it has been deleted.');
});
