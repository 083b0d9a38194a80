import { getChartDefinition } from '../../analysis/charts/registry';
import { createDailyCsv, toDate } from '../../tests/support/priceFixtures';
import { importContent, openTestServices } from '../../tests/support/testServices';

async function importDraft(context, name, content) {
  const { id } = await importContent(context, name, content);
  return (await context.services.prices.loadLiveDraft(id)).chart;
}

async function loadLiveModel(content, config) {
  const context = await openTestServices();
  const chart = await importDraft(context, 'fund.csv', content);
  return context.services.charts.loadChartModel({ ...chart, config: { ...chart.config, ...config } });
}

async function createComparison(ownRows, otherRows, config) {
  const context = await openTestServices();
  const own = await importDraft(context, 'A.csv', `Date,Close\n${ownRows}`);
  const other = await importDraft(context, 'B.csv', `Date,Close\n${otherRows}`);
  const { xColumnId, yColumnIds } = other.config;
  const comparedSeries = [{ datasetId: other.datasetId, xColumnId, yColumnId: yColumnIds[0] }];
  const chart = {
    ...own,
    name: 'A vs B',
    type: 'comparison',
    config: { ...own.config, ...config },
    comparedSeries,
  };
  return { ...context.services, chart, model: await context.services.charts.loadChartModel(chart) };
}

describe('a live chart', () => {
  test('is the same for a newest-first file, repeated dates included', async () => {
    const rows = ['2024-01-02,10', '2024-01-03,11', '2024-01-03,12', '2024-01-04,9'];

    const oldestFirst = await loadLiveModel(['Date,Close', ...rows].join('\n'));
    const newestFirst = await loadLiveModel(['Date,Close', ...[...rows].reverse()].join('\n'));

    expect(oldestFirst.series.prices).toEqual([10, 12, 9]);
    expect(newestFirst).toEqual(oldestFirst);
  });

  test('counts the rows that it leaves out', async () => {
    const { notices } = await loadLiveModel(
      'Date,Close\n2024-01-02,1\n2024-01-02,2\n2024-01-03,.\n2024-01-04,3',
    );

    expect(notices).toEqual([
      '1 row without a date or a price is left out.',
      '1 row with the same date as a newer row is left out.',
    ]);
  });

  test('keeps the assets of one file apart', async () => {
    const content = 'Symbol,Date,Close\nB,2024-01-02,50\nA,2024-01-02,1\nB,2024-01-03,51\nA,2024-01-03,2';

    expect(await loadLiveModel(content)).toMatchObject({ assets: ['A', 'B'], series: { prices: [1, 2] } });
    expect(await loadLiveModel(content, { asset: 'B' })).toMatchObject({
      title: 'B · Close',
      series: { prices: [50, 51] },
    });
  });

  test('starts a range with a whole moving average', async () => {
    const content = createDailyCsv('Date,Close', 91, (index) => index);

    const { series, averages } = await loadLiveModel(content, { range: '1M', showsAverage20: true });

    expect(series.dates[0]).toBe(toDate('2020-02-29'));
    expect(averages[0].values[0]).toBe(49.5);
  });

  test('with a negative price stays linear and says why', async () => {
    const model = await loadLiveModel('Date,Close\n2020-04-17,18.27\n2020-04-20,-37.63', {
      isLogScale: true,
    });

    expect(model.isLogScale).toBe(false);
    expect(model.notices).toEqual([expect.stringContaining('needs prices above zero')]);
  });

  test('is sampled beyond 5,000 points, while its statistics use every one', async () => {
    const model = await loadLiveModel(
      createDailyCsv('Date,Close', 5001, (index) => (index === 2345 ? 999 : 5)),
    );

    expect(model).toMatchObject({ isSampled: true, statistics: { high: { price: 999 } } });
  });

  test('lists its candle values in its table', async () => {
    const model = await loadLiveModel('Date,Open,High,Low,Close\n2024-01-02,2,4,1,3');

    const table = getChartDefinition('live').buildTable(model);

    expect(table.columns.map(({ name }) => name)).toEqual(['Date', 'Close', 'Open', 'High', 'Low']);
    expect(table.getRow(0)).toEqual([toDate('2024-01-02'), 3, 2, 4, 1]);
  });
});

describe('a comparison', () => {
  const OWN_ROWS = '2024-01-01,1\n2024-01-02,10\n2024-01-03,15\n2024-01-04,99';
  const OTHER_ROWS = '2024-01-03,150\n2024-01-02,200';
  const listLines = ({ series }) => series.map(({ yValues }) => yValues);

  test('rebases the dates that every series covers to 100', async () => {
    const { model } = await createComparison(OWN_ROWS, OTHER_ROWS);

    expect(listLines(model)).toEqual([
      [100, 150],
      [100, 75],
    ]);
  });

  test('can show the prices themselves', async () => {
    const { model } = await createComparison(OWN_ROWS, OTHER_ROWS, { isRebased: false });

    expect(listLines(model)).toEqual([
      [10, 15],
      [200, 150],
    ]);
  });

  test('starts a market that was closed on the first day from its previous price', async () => {
    const { model } = await createComparison('2024-01-05,10\n2024-01-08,11', '2024-01-07,50\n2024-01-08,60');

    expect(model.series.map(({ statistics }) => statistics.change.ratio)).toEqual([0.1, 0.2]);
  });

  test('leaves a series that starts below zero out of a rebased chart, and says so', async () => {
    const { model } = await createComparison('2024-01-02,-1\n2024-01-03,2', OTHER_ROWS);

    expect(listLines(model)).toEqual([[100, 75]]);
    expect(model.notices).toEqual([expect.stringContaining('“A” is left out')]);
  });

  test('without common dates names the dates of each series', async () => {
    const { model } = await createComparison('2020-01-02,1\n2020-01-03,2', OTHER_ROWS);

    expect(model.emptyMessage).toContain('“B” covers 2 Jan 2024 – 3 Jan 2024.');
  });

  test('loses a series when its dataset is deleted', async () => {
    const { charts, datasets, chart } = await createComparison(OWN_ROWS, OTHER_ROWS);
    const chartId = await charts.saveChart(chart);

    await datasets.deleteDataset(chart.comparedSeries[0].datasetId);

    const model = await charts.loadChartModel(await charts.getChart(chartId));
    expect(model.series.map(({ name }) => name)).toEqual(['A']);
  });
});
