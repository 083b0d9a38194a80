import { PRICES_FILE, SALES_FILE } from './fixtures';

const PLAN_FILE = {
  name: 'Shop opening.csv',
  content: [
    'Task,Phase,Start,End',
    'Sign the lease,Planning,2025-01-13,',
    'Draw the floor plan,Planning,2025-01-14,2025-02-07',
    'Apply for building and signage permits,Planning,2025-01-27,2025-03-14',
    'Plumbing,Building,2025-03-10,2025-04-04',
    'Wiring,Building,2025-04-11,2025-03-24',
    'Fit the counter,Building,2025-04-07,2025-04-25',
    'Train the staff,Launch,2025-04-21,2025-05-09',
    'Opening day,Launch,2025-05-12,',
  ].join('\n'),
};

const EXTREMES_FILE = {
  name: 'Extremes.csv',
  content: [
    'Name,Value,Zero',
    `${'A very long label that goes on '.repeat(6)},1000000000000000.5,0`,
    '東京都の中央卸売市場の取扱高,0.000000001,0',
    'Loss,-250000000000000.5,0',
    'Unknown,,0',
  ].join('\n'),
};

async function openChart(app, file, typeLabel) {
  await app.importFile(file);
  await app.press('Chart');
  await chooseType(app, typeLabel);
}

async function chooseType(app, typeLabel) {
  await app.press('Type', 'radio');
  await app.press(typeLabel, 'radio');
  await app.press('Hide settings');
}

const tapPlot = (app) =>
  app.page
    .getByRole('img')
    .last()
    .click({ position: { x: 150, y: 40 } });

export async function captureLineCharts(app, capture) {
  await openChart(app, PRICES_FILE, 'Single');
  await tapPlot(app);
  await capture('chart-single');
  await app.press('Full screen');
  await app.press('Zoom in');
  await app.press('Zoom in');
  await capture('chart-single-zoomed');
  await app.press('Exit full screen');
  await chooseType(app, 'Yearly');
  await tapPlot(app);
  await capture('chart-yearly');
}

export async function captureSalesCharts(app, capture) {
  await openChart(app, SALES_FILE, 'Pie');
  await app.press(/^Coffee, /);
  await capture('chart-pie');
  for (const typeLabel of ['Multiple', 'Summary', 'Ranking', 'Scatter', 'Histogram']) {
    await chooseType(app, typeLabel);
    await capture(`chart-${typeLabel.toLowerCase()}`);
  }
  await chooseType(app, 'Calendar');
  await app.press(/^8 Jun 2022, /);
  await capture('chart-calendar');
}

export async function captureGanttChart(app, capture) {
  await openChart(app, PLAN_FILE, 'Gantt');
  await app.press(/^Plumbing, /);
  await capture('chart-gantt');
  await app.press('Full screen');
  await app.press('Zoom in');
  await capture('chart-gantt-zoomed');
}

export async function captureExtremeCharts(app, capture) {
  await openChart(app, EXTREMES_FILE, 'Ranking');
  await capture('chart-extreme-ranking');
  await chooseType(app, 'Pie');
  await capture('chart-extreme-pie');
  await app.press('Columns', 'radio');
  await app.selectOption('Value', 'Zero');
  await capture('chart-zero-pie');
}
