import { expectAtomicOperation } from '../support/faultInjection';
import { createPickedFile, importContent } from '../support/testServices';
import { createWorkbook } from '../support/workbooks';

const SCORES_CSV = 'name,score\nA,30\nB,70\nC,55\n';

function createCsv(rowCount) {
  return ['id,square', ...Array.from({ length: rowCount }, (_, index) => `${index},${index ** 2}`)].join(
    '\n',
  );
}

async function importScoresWithChart(context) {
  const dataset = await importContent(context, 'scores.csv', SCORES_CSV);
  const [labelColumn, valueColumn] = dataset.columns;
  const chart = {
    datasetId: dataset.id,
    name: 'Scores',
    type: 'pie',
    config: { labelColumnId: labelColumn.id, yColumnIds: [valueColumn.id] },
    filter: { conditions: [{ columnId: valueColumn.id, operator: 'gt', value: '50' }], text: '' },
  };
  return { dataset, chart: { ...chart, id: await context.services.charts.saveChart(chart) } };
}

describe('a failed write leaves the earlier or the later state', () => {
  test.each([
    ['a CSV of several batches', 'squares.csv', createCsv(11_000)],
    ['a workbook with another sheet', 'book.xlsx', createWorkbook({ One: [['a'], [1]], Two: [['b'], [2]] })],
  ])('when importing %s', (_, name, content) =>
    expectAtomicOperation({
      prepare: ({ adapters }) => createPickedFile(adapters, name, content),
      runOperation: ({ services }, file) => services.imports.importFile(file, {}),
    }),
  );

  test.each([
    ['deleting a dataset', ({ datasets }, { dataset }) => datasets.deleteDataset(dataset.id)],
    ['renaming a dataset', ({ datasets }, { dataset }) => datasets.renameDataset(dataset.id, 'Marks')],
    ['saving a chart', ({ charts }, { chart }) => charts.saveChart({ ...chart, name: 'Marks' })],
    ['deleting a chart', ({ charts }, { chart }) => charts.deleteChart(chart.id)],
  ])('when %s', (_, runOperation) =>
    expectAtomicOperation({
      prepare: importScoresWithChart,
      runOperation: ({ services }, prepared) => runOperation(services, prepared),
    }),
  );
});
