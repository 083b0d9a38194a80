import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { buildKeyCondition } from './dimension';

const CSV = 'team,score\nRed,10\nBlue,7\nRed,\nred,30\n,1\nGrey,N/A';
const CONFIG = { groupColumnId: 'team', yColumnIds: ['score'] };
const DATED_CSV = 'day,n\n2024-04-01,8\n2023-12-31 23:59,1\n2024-01-01,2\n2024-01-07 12:00,4';

test('each group has its count, sum, average, minimum and maximum, largest sum first', async () => {
  const { listTableRows } = await loadChart(CSV, 'summary', CONFIG);

  expect(listTableRows()).toEqual([
    ['Red', 2, 40, 20, 10, 30],
    ['Blue', 1, 7, 7, 7, 7],
    ['(blank)', 1, 1, 1, 1, 1],
    ['Grey', 0, null, null, null, null],
  ]);
});

test('without a value column it counts rows', async () => {
  const { listTableRows } = await loadChart(CSV, 'summary', { groupColumnId: 'team', yColumnIds: [] });

  expect(listTableRows()[0]).toEqual(['Red', 3]);
});

test('the bars show the chosen aggregate', async () => {
  const { model } = await loadChart(CSV, 'summary', { ...CONFIG, aggregate: 'min' });

  expect(model.series[0].values).toEqual([10, 7, 1, null]);
});

test.each([
  [
    'day',
    [
      ['31 Dec 2023', 1],
      ['1 Jan 2024', 2],
      ['7 Jan 2024', 4],
      ['1 Apr 2024', 8],
    ],
  ],
  [
    'week',
    [
      ['Week of 25 Dec 2023', 1],
      ['Week of 1 Jan 2024', 6],
      ['Week of 1 Apr 2024', 8],
    ],
  ],
  [
    'month',
    [
      ['Dec 2023', 1],
      ['Jan 2024', 6],
      ['Apr 2024', 8],
    ],
  ],
  [
    'quarter',
    [
      ['Q4 2023', 1],
      ['Q1 2024', 6],
      ['Q2 2024', 8],
    ],
  ],
  [
    'year',
    [
      ['2023', 1],
      ['2024', 14],
    ],
  ],
])('dates group by %s in date order', async (period, expectedSums) => {
  const { listTableRows } = await loadChart(DATED_CSV, 'summary', {
    groupColumnId: 'day',
    yColumnIds: ['n'],
    period,
  });

  expect(listTableRows().map(([label, , sum]) => [label, sum])).toEqual(expectedSums);
});

test.each([
  ['texts', CSV, CONFIG, [3, 1, 1, 1]],
  ['weeks', DATED_CSV, { groupColumnId: 'day', yColumnIds: ['n'], period: 'week' }, [1, 2, 1]],
  ['numbers', 'rate,n\n0.1,1\n0.25,1\n0.1,1', { groupColumnId: 'rate', yColumnIds: ['n'] }, [2, 1]],
])('the condition of each group of %s finds its rows', async (_, csv, config, expectedCounts) => {
  const { model, countRows } = await loadChart(csv, 'summary', config);

  const counts = await Promise.all(
    model.keys.map((key) => countRows(buildKeyCondition(model.dimension, key))),
  );

  expect(counts).toEqual(expectedCounts);
});

test('a year as a group has no separator', async () => {
  const { listTableRows } = await loadChart('year,n\n2024,1', 'summary', {
    groupColumnId: 'year',
    yColumnIds: ['n'],
  });

  expect(listTableRows()[0][0]).toBe('2024');
});

test('a group named like an object property is an ordinary group', async () => {
  const { model } = await loadChart('team,score\n__proto__,2\nconstructor,1', 'summary', CONFIG);

  expect(model.keys).toEqual(['__proto__', 'constructor']);
});

test('statistics span every slice of a long column', async () => {
  const csv = buildCsv('team,score', 30_000, (index) => [index % 2 === 0 ? 'Even' : 'Odd', index]);

  const { listTableRows } = await loadChart(csv, 'summary', CONFIG);

  // The first n odd numbers add up to n squared.
  expect(listTableRows()[0]).toEqual(['Odd', 15_000, 15_000 ** 2, 15_000, 1, 29_999]);
});

test('the rows of the blank bar include the mismatched cells that it counts', async () => {
  const csv = `size,n\n${'1,1\n'.repeat(10)}large,1\n,1`;
  const { model, countRows } = await loadChart(csv, 'summary', { groupColumnId: 'size' });

  expect([model.series[0].values[1], await countRows(buildKeyCondition(model.dimension, null))]).toEqual([
    2, 2,
  ]);
});
