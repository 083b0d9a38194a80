import { createDrawGenerator } from '../../analysis/lottery/createDrawGenerator';
import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { SALES_FILE } from './fixtures';

const OLDER_DRAW_COUNT = 240;

// The pools change after `OLDER_DRAW_COUNT` draws, and two rows are invalid.
function createDrawsFile() {
  const { game } = LOTTERY_PRESETS[0];
  const generateOlderDraw = createDrawGenerator({ ...game, mainMax: 59, bonusMax: 35 }, 'older');
  const generateDraw = createDrawGenerator(game, 'current');
  const draws = Array.from({ length: 800 }, (_, index) =>
    index < OLDER_DRAW_COUNT ? generateOlderDraw() : generateDraw(),
  );
  draws[700] = [4, 17, 17, 40, 52, 9];
  draws[750] = [4, 17, 23, 40, 96, 9];
  const lines = draws.map(
    (draw, index) => `${formatIsoDate(Date.UTC(2018, 0, 3) + index * 3 * DAY_MS)},${draw}`,
  );
  return {
    name: 'Past draws.csv',
    content: ['Date,Ball 1,Ball 2,Ball 3,Ball 4,Ball 5,Bonus', ...lines].join('\n'),
  };
}

async function openTool(app, name) {
  await app.press('Tools', 'tab');
  await app.press(name);
}

async function scrollBy(app, distance) {
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, distance);
}

async function importDraws(app, file) {
  await app.pickFiles('Import past draws', file);
  await app.press('Import file');
}

export async function captureLotteryAnalysis(app, capture) {
  await openTool(app, 'Lottery analysis');
  await capture('lottery-empty');
  await importDraws(app, createDrawsFile());
  await app.waitForText('Latest draw');
  await capture('lottery-summary');
  await scrollBy(app, 500);
  await capture('lottery-grid');
  await app.press(/^23, drawn/);
  await capture('lottery-number');
  await app.press('Close');
  await scrollBy(app, 650);
  await capture('lottery-ranking');
  await app.press('Gaps', 'radio');
  await app.press('Bonus numbers');
  await capture('lottery-gaps');
  await app.press('See why');
  await capture('lottery-invalid-rows');
  await app.press('Close');
  await app.press('Pairs', 'radio');
  await capture('lottery-pairs');
  await app.press('Draws', 'radio');
  await app.press('All draws');
  await app.waitForText('The pools changed');
  await capture('lottery-all-draws');
  await app.press('Dates');
  await capture('lottery-date-range');
  await app.press('Close');
  await app.press('Columns and pools');
  await capture('lottery-settings');
  await app.press('6/49');
  await app.press('Apply');
  await app.waitForText('No valid draws');
  await capture('lottery-no-valid-draws');
  await app.press('Back');
  await capture('lottery-chooser');
  await importDraws(app, SALES_FILE);
  await app.waitForText('No draws found');
  await capture('lottery-no-draws');
}

export async function captureLotterySimulator(app, capture) {
  await openTool(app, 'Lottery simulator');
  await app.enterText('Seed', 'autumn');
  await capture('simulator-form');
  await app.press('History');
  await capture('simulator-history-empty');
  await app.press('Close');
  await app.enterText('Number of draws', '20000');
  await app.enterText('Pick, main numbers', '70');
  await app.enterText('Lowest, bonus', '40');
  await capture('simulator-errors');
  await app.enterText('Number of draws', '1000');
  await app.press('EuroMillions');
  await app.press('Run');
  await app.waitForText('1,000 draws');
  await capture('simulator-draws');
  await app.press('Ticket', 'radio');
  await app.press('Choose number 7');
  await app.press('Choose number 23');
  await capture('simulator-ticket');
  await app.press('Quick pick');
  await app.waitForText('Matches and odds');
  await capture('simulator-ticket-checked');
  await app.press('Save as dataset');
  await app.waitForText('Open in Analysis');
  await app.press('Export results');
  await capture('simulator-export-menu');
  await app.press('Close');
  await app.press('Back');
  await app.press('Pick 3');
  await app.press('Run');
  await app.press('Frequency', 'radio');
  await capture('simulator-digit-game');
  await app.press('Back');
  await app.press('History');
  await capture('simulator-history');
}

export async function captureLotteryCharts(app, capture) {
  await openTool(app, 'Lottery simulator');
  await app.enterText('Seed', 'autumn');
  await app.press('Run');
  for (const kind of ['grid', 'ranking']) {
    await app.press('Export results');
    await app.press(`Number ${kind}`);
    await capture(`lottery-export-${kind}`);
    await app.press('Back');
  }
}
