import { screen } from '@testing-library/react-native';

import { enterText, launchApp, press } from '../support/app';
import { listAllCells } from '../support/testServices';

const listShownDraws = () => screen.getAllByLabelText(/^Draw \d+: /).map(({ props }) => props['aria-label']);

/** Runs the simulator in a new app. Returns the draws on screen, and all of them as it saves them. */
async function runSimulator() {
  const { services } = await launchApp();
  await press('Tools', 'tab');
  await press('Lottery simulator');
  await enterText('Lowest, main numbers', '1');
  await enterText('Highest, main numbers', '69');
  await enterText('Pick, main numbers', '5');
  await press('None', 'radio');
  await enterText('Number of draws', '1000');
  await enterText('Seed', 'fixed seed');
  await press('Run');
  await screen.findByText('1,000 draws');
  const shownDraws = listShownDraws();
  await press('Save as dataset');
  await screen.findByRole('button', { name: 'Open in Analysis' });
  const [dataset] = await services.datasets.listDatasets();
  const rows = await listAllCells(services, dataset.id);
  screen.unmount();
  return { shownDraws, draws: rows.map((cells) => cells.slice(1).map(Number)) };
}

test('two runs of 1,000 draws with one seed are identical', async () => {
  const firstRun = await runSimulator();
  const secondRun = await runSimulator();

  expect(firstRun.draws).toHaveLength(1000);
  expect(firstRun.shownDraws[0]).toBe(`Draw 1: ${firstRun.draws[0].join(', ')}`);
  expect(secondRun).toEqual(firstRun);
});

test('each draw has 5 distinct numbers within 1 to 69', async () => {
  const { draws } = await runSimulator();

  expect(draws.filter((draw) => draw.length !== 5 || new Set(draw).size !== 5)).toEqual([]);
  expect(draws.flat().filter((number) => !(number >= 1 && number <= 69))).toEqual([]);
});
