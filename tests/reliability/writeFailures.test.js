import { createSquaresCsv, fillEveryTable, inspectContent, saveAsText } from '../support/backups';
import { expectAtomicOperation } from '../support/faultInjection';
import { createPickedFile, importContent } from '../support/testServices';
import { createWorkbook } from '../support/workbooks';

const SCORES_CSV = 'name,score\nA,30\nB,70\nC,55\n';

const createEdits = (dataset) => new Map([[dataset.columns[1].id, '12']]);

/** Returns the inspection of a file that the device has since diverged from. */
async function prepareDivergedFile(context) {
  const { sales, prices } = await fillEveryTable(context);
  const content = await saveAsText(context);
  await context.services.data.updateRow(sales.id, 0, createEdits(sales));
  await context.services.datasets.deleteDataset(prices.id);
  return inspectContent(context, content);
}

async function expectOnlyCompleteFiles({ adapters: { fileSystem }, services }) {
  for (const uri of fileSystem.listUris(fileSystem.getDocumentUri('databases/'))) {
    await expect(services.backups.inspectFile({ uri })).resolves.toMatchObject({ uri });
  }
}

async function importScoresWithChart(context) {
  const dataset = await importContent(context, 'scores.csv', SCORES_CSV);
  const [labelColumn, valueColumn] = dataset.columns;
  const chart = {
    datasetId: dataset.id,
    name: 'Scores',
    type: 'pie',
    config: { groupColumnId: labelColumn.id, yColumnIds: [valueColumn.id] },
    filter: { conditions: [{ columnId: valueColumn.id, operator: 'gt', value: '50' }], text: '' },
  };
  return { dataset, chart: { ...chart, id: await context.services.charts.saveChart(chart) } };
}

describe('a failed write leaves the earlier or the later state', () => {
  test.each([
    ['a CSV of several batches', 'squares.csv', createSquaresCsv(11_000)],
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

  test.each([
    ['saving the database', ({ backups }) => backups.saveDatabase()],
    ['replacing the database', ({ backups }, inspection) => backups.replaceDatabase(inspection)],
    ['merging a database', ({ backups }, inspection) => backups.mergeDatabase(inspection)],
  ])('and no incomplete file when %s', (_, runOperation) =>
    expectAtomicOperation({
      prepare: prepareDivergedFile,
      runOperation: ({ services }, inspection) => runOperation(services, inspection),
      verify: expectOnlyCompleteFiles,
    }),
  );
});

test('the harness reports an operation that can stop halfway', async () => {
  const result = expectAtomicOperation({
    prepare: importScoresWithChart,
    async runOperation({ services }, { dataset, chart }) {
      await services.datasets.renameDataset(dataset.id, 'Marks');
      await services.charts.deleteChart(chart.id);
    },
  });

  await expect(result).rejects.toThrow('write 1: BEGIN');
});
