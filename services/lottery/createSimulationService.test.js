import { generateDraws, getPresetGame } from '../../tests/support/lotteryFiles';
import { listAllCells, openTestServices } from '../../tests/support/testServices';

const SIMULATION = { game: getPresetGame('EuroMillions'), drawCount: 20, seed: 'autumn' };

async function saveAsDataset(simulation = SIMULATION) {
  const { services } = await openTestServices();
  const { lottery } = services;
  const run = await lottery.getRun(await lottery.recordRun(simulation));
  const { results } = await lottery.simulateRun(run.id);
  return { services, lottery, run, results, datasetId: await lottery.saveRunAsDataset(run, results) };
}

test('the history lists a repeated run once, at the top', async () => {
  const { lottery } = (await openTestServices()).services;

  for (const seed of ['a', 'b', 'a']) await lottery.recordRun({ ...SIMULATION, seed });

  expect((await lottery.listRuns()).map(({ seed }) => seed)).toEqual(['a', 'b']);
});

test('a saved run is a simulated dataset with one row a draw', async () => {
  const { services, datasetId } = await saveAsDataset();

  const expectedCells = generateDraws(SIMULATION.game, 20, 'autumn').map((draw, index) =>
    [index + 1, ...draw].map(String),
  );
  expect((await services.datasets.getDataset(datasetId)).sourceType).toBe('simulated');
  expect(await listAllCells(services, datasetId)).toEqual(expectedCells);
});

test.each(['EuroMillions', 'UK Lotto', 'Pick 3'])(
  'the analysis of a saved %s run equals its results',
  async (presetName) => {
    const { lottery, datasetId, results } = await saveAsDataset({
      ...SIMULATION,
      game: getPresetGame(presetName),
    });

    const { main, bonus, pairs } = (await lottery.analyzeDataset(datasetId)).results;

    expect({ main, bonus, pairs }).toEqual({
      main: results.main,
      bonus: results.bonus,
      pairs: results.pairs,
    });
  },
);

test('a repeated run still knows its dataset', async () => {
  const { lottery, datasetId } = await saveAsDataset();

  expect((await lottery.getRun(await lottery.recordRun(SIMULATION))).resultDatasetId).toBe(datasetId);
});

test('deleting the dataset keeps the run', async () => {
  const { services, lottery, run, datasetId } = await saveAsDataset();

  await services.datasets.deleteDataset(datasetId);

  expect(await lottery.listRuns()).toEqual([run]);
});

test('deleting the run keeps the dataset', async () => {
  const { services, lottery, run } = await saveAsDataset();

  await lottery.deleteRun(run);

  expect(await lottery.listRuns()).toEqual([]);
  expect(await services.datasets.listDatasets()).toHaveLength(1);
});
