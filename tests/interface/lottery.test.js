import { screen } from '@testing-library/react-native';

import { enterText, launchApp, press, queuePickedFile } from '../support/app';
import { generateDraws, getPresetGame, toDrawsCsv } from '../support/lotteryFiles';

const DRAWS_CSV = [
  'Date,Ball 1,Ball 2,Ball 3,Bonus',
  '2024-01-03,1,2,12,1',
  '2024-01-10,2,3,11,2',
  '2024-01-17,2,2,10,1',
  '2024-01-24,1,2,10,2',
].join('\n');

async function openTool(name, launchOptions) {
  const context = await launchApp(launchOptions);
  await press('Tools', 'tab');
  await press(name);
  return context;
}

async function openAnalysis(content = DRAWS_CSV) {
  const context = await openTool('Lottery analysis', { files: { 'draws.csv': content } });
  await press(/^draws, /);
  return context;
}

async function chooseDate(fieldLabel, day) {
  await press(new RegExp(`^${fieldLabel}: `));
  await enterText('Date (YYYY-MM-DD)', day);
  await press('Set date');
}

const findBall = (label) => screen.findByRole('button', { name: label });

describe('analysis', () => {
  test('an imported file opens with its latest draw', async () => {
    const { adapters } = await openTool('Lottery analysis');
    queuePickedFile(adapters, 'draws.csv', DRAWS_CSV);

    await press('Import past draws');
    await press('Import file');

    expect(await screen.findByLabelText('Latest draw, 24 Jan 2024: 1, 2, 10 + 2')).toBeOnTheScreen();
  });

  test('the ranking gives each count beside the expected one', async () => {
    await openAnalysis();

    expect(await findBall('Rank 1: 2, drawn 3 times, expected 0.75')).toBeOnTheScreen();
  });

  test('bonus numbers have a grid of their own', async () => {
    await openAnalysis();

    await press('Bonus numbers');

    expect(await findBall('2, drawn 2 times')).toBeOnTheScreen();
  });

  test('a number opens its details', async () => {
    await openAnalysis();

    await press('12, drawn 1 time');

    expect(await screen.findByLabelText('Since last seen: 2 draws, 3 Jan 2024')).toBeOnTheScreen();
  });

  test.each([
    ['Gaps', '11: 1 draw ago'],
    ['Pairs', '1 and 2, drawn together 2 times'],
    ['Draws', '10 Jan 2024: 2, 3, 11 + 2'],
  ])('the %s tab lists "%s"', async (tab, label) => {
    await openAnalysis();

    await press(tab, 'radio');

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('an invalid row is listed with its reason, and counts once it is corrected', async () => {
    await openAnalysis();

    await press('See why');
    await press('2 is drawn twice');
    await enterText('Ball 2', '5');
    await press('Save');

    expect(await findBall('2, drawn 4 times')).toBeOnTheScreen();
  });

  test('a date range narrows the draws', async () => {
    await openAnalysis();

    await press('Dates');
    await chooseDate('To', '2024-01-10');
    await press('Apply');

    expect(await screen.findByText('2 draws · 3 Jan 2024 – 10 Jan 2024')).toBeOnTheScreen();
  });

  test('a range without draws offers all of them again', async () => {
    await openAnalysis();
    await press('Dates');
    await chooseDate('From', '2030-01-01');
    await press('Apply');

    await press('Show all draws');

    expect(await findBall('2, drawn 3 times')).toBeOnTheScreen();
  });

  test('including the draws of older pools shows a warning', async () => {
    const game = getPresetGame('6/49');
    const draws = [...generateDraws(game, 100), ...generateDraws({ ...game, mainMax: 59 }, 100)];
    await openAnalysis(toDrawsCsv('Date,N1,N2,N3,N4,N5,N6', draws));
    await screen.findByText(/older draws used other pools/);

    await press('All draws');

    expect(await screen.findByText(/^The pools changed around/)).toBeOnTheScreen();
  });

  test('changed pools are remembered', async () => {
    await openAnalysis();
    await press('Columns and pools');
    await enterText('Highest, main numbers', '20');
    await press('Apply');

    await press('Back');
    await press(/^draws, /);

    expect(await findBall('20, drawn 0 times')).toBeOnTheScreen();
  });

  test('leaving changed pools asks first', async () => {
    await openAnalysis();
    await press('Columns and pools');
    await enterText('Highest, main numbers', '20');

    await press('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('columns that were not recognized can be chosen', async () => {
    await openAnalysis('A,B\n1,2\n2,3');
    await press('Choose columns');
    await press(/^Number columns: /);
    await press('A', 'checkbox');
    await press('B', 'checkbox');
    await press('Done');
    await enterText('Pick, main numbers', '2');

    await press('Apply');

    expect(await findBall('2, drawn 2 times')).toBeOnTheScreen();
  });

  test('a ticket gets the count of each match level beside its odds', async () => {
    await openAnalysis();
    await press('Ticket', 'radio');

    for (const number of [1, 2, 10]) await press(`Choose number ${number}`);
    await press('Choose bonus number 2');

    expect(await screen.findByLabelText('Match 3 + bonus, 1 time, 1 in 440')).toBeOnTheScreen();
    expect(screen.getByText('Past draws do not predict future ones.')).toBeOnTheScreen();
  });

  test('the frequencies open in Export as a table', async () => {
    await openAnalysis();

    await press('Export results');
    await press('Frequencies and gaps');

    expect(await screen.findByLabelText('File name')).toHaveDisplayValue('draws frequencies and gaps');
  });

  test.each(['Number grid', 'Number ranking'])('the %s opens in Export as a chart', async (label) => {
    await openAnalysis();

    await press('Export results');
    await press(label);

    expect(await screen.findAllByText('draws: number frequency')).not.toHaveLength(0);
  });
});

describe('simulator', () => {
  const FIRST_DRAW = 'Draw 1: 3, 11, 35, 40, 42 + 18';

  async function runWithPinnedSeed() {
    await openTool('Lottery simulator');
    await enterText('Seed', 'plotsheet');
    await press('Run');
    await screen.findByLabelText(FIRST_DRAW);
  }

  test.each([
    ['Pick, main numbers', '70', 'You cannot pick 70 from a pool of 69.'],
    ['Lowest, main numbers', '70', 'The lowest number must be below the highest.'],
    ['Number of draws', '10001', 'Enter a whole number from 1 to 10,000.'],
  ])('"%s" set to %s gets a message and blocks the run', async (label, text, message) => {
    await openTool('Lottery simulator');

    await enterText(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  test('a preset sets the pools', async () => {
    await openTool('Lottery simulator');

    await press('EuroMillions');

    expect(screen.getByLabelText('Pick, bonus')).toHaveDisplayValue('2');
  });

  test('the seed can be copied', async () => {
    const { adapters } = await openTool('Lottery simulator');
    await enterText('Seed', 'autumn');

    await press('Copy seed');

    expect(adapters.copyText).toHaveBeenCalledWith('autumn');
  });

  test('a run repeats from the history', async () => {
    await runWithPinnedSeed();
    await press('Back');
    await press('New seed');

    await press('History');
    await press('Repeat Powerball · 1,000 draws, seed plotsheet');

    expect(await screen.findByLabelText(FIRST_DRAW)).toBeOnTheScreen();
  });

  test('a deleted run comes back with Undo', async () => {
    await runWithPinnedSeed();
    await press('Back');
    await press('History');
    await press(/^Delete Powerball/);
    await screen.findByText('No runs yet');

    await press('Undo');

    expect(await screen.findByText('Powerball · 1,000 draws')).toBeOnTheScreen();
  });

  test('a saved run opens in Analysis', async () => {
    await runWithPinnedSeed();

    await press('Save as dataset');
    await press('Open in Analysis');

    expect(await screen.findByLabelText(/^Latest draw, Draw 1,000: /)).toBeOnTheScreen();
  });
});
