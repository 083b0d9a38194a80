import { CHART_DEFINITIONS } from '../analysis/charts/registry';
import { importContent, openTestServices } from '../tests/support/testServices';

test('the samples draw every chart type without a skipped row', async () => {
  const { services } = await openTestServices();
  await services.samples.addSamples();

  const models = await Promise.all(
    (await services.charts.listCharts()).map((chart) => services.charts.loadChartModel(chart)),
  );

  const drawnTypes = models
    .filter(({ emptyMessage, notices }) => !emptyMessage && notices.length === 0)
    .map(({ type }) => type);
  expect(drawnTypes.sort()).toEqual(CHART_DEFINITIONS.map(({ type }) => type).sort());
});

test("deleteSamples keeps the user's own datasets", async () => {
  const context = await openTestServices();
  await importContent(context, 'mine.csv', 'n\n1\n');
  await context.services.samples.addSamples();

  await context.services.samples.deleteSamples();

  expect(await context.services.datasets.listDatasets()).toMatchObject([{ name: 'mine' }]);
});
