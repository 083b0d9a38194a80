import { expectAtomicOperation } from '../../tests/support/faultInjection';
import { openColumn, storeTable } from '../../tests/support/storedTables';
import { openTestServices } from '../../tests/support/testServices';

const NUMBER_TYPE = { type: 'number', format: { decimalSeparator: '.' } };

async function loadValues({ datasets, views }, datasetId) {
  const dataset = await datasets.getDataset(datasetId);
  return views.loadColumnValues(dataset, {}, dataset.columns[0]);
}

test('renameColumn refuses the name of another column, in any case', async () => {
  const { services } = await openTestServices();
  const columns = ['width', 'height'].map((name) => ({ name, type: 'text' }));
  const dataset = await storeTable(services, columns, []);

  await expect(
    services.data.renameColumn(dataset.id, dataset.columns[0].id, ' Height'),
  ).rejects.toMatchObject({
    code: 'DUPLICATE_COLUMN_NAME',
  });
});

test('a new decimal separator changes how every cell is read', async () => {
  const { services, dataset, column } = await openColumn('number', ['1,234', '2,500']);
  await services.data.changeColumnType(dataset.id, column.id, {
    type: 'number',
    format: { decimalSeparator: ',' },
  });
  expect(await loadValues(services, dataset.id)).toEqual([1.234, 2.5]);
});

test('a new date order changes how every cell is read', async () => {
  const { services, dataset, column } = await openColumn('date', ['04/05/2023'], { dateOrder: 'mdy' });
  await services.data.changeColumnType(dataset.id, column.id, { type: 'date', format: { dateOrder: 'dmy' } });
  expect(await loadValues(services, dataset.id)).toEqual([Date.UTC(2023, 4, 4)]);
});

test('a cancelled type change keeps the type and the values', async () => {
  const { services, dataset, column } = await openColumn('text', ['1', '2']);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(
    services.data.changeColumnType(dataset.id, column.id, NUMBER_TYPE, options),
  ).rejects.toMatchObject({ code: 'CANCELLED' });

  expect(await services.datasets.getDataset(dataset.id)).toEqual(dataset);
  expect(await loadValues(services, dataset.id)).toEqual(['1', '2']);
});

test('a chart whose filter no longer parses fails instead of drawing other rows', async () => {
  const { services } = await openTestServices();
  const columns = [
    { name: 'grade', type: 'text' },
    { name: 'amount', type: 'number' },
  ];
  const dataset = await storeTable(services, columns, [
    ['high', '1'],
    ['2', '5'],
  ]);
  const [gradeId, amountId] = dataset.columns.map(({ id }) => id);
  const chart = {
    datasetId: dataset.id,
    type: 'pie',
    config: { groupColumnId: gradeId, yColumnIds: [amountId] },
    filter: { conditions: [{ columnId: gradeId, operator: 'eq', value: 'high' }], text: '' },
  };

  await services.data.changeColumnType(dataset.id, gradeId, NUMBER_TYPE);

  await expect(services.charts.loadChartModel(chart)).rejects.toMatchObject({ code: 'FILTER_VALUE_INVALID' });
});

test('a type change is atomic when any write fails', () =>
  expectAtomicOperation({
    prepare: ({ services }) => storeTable(services, [{ name: 'size', type: 'text' }], [['1'], ['2']]),
    runOperation: ({ services }, { id, columns }) =>
      services.data.changeColumnType(id, columns[0].id, NUMBER_TYPE),
  }));
