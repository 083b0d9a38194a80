import { describeRowProblem } from '../../analysis/lottery/descriptions';
import { getDraw } from '../../analysis/lottery/draws';
import { FULL_RANGE } from '../../analysis/lottery/ranges';
import { buildFrequencyTable } from '../../analysis/lottery/resultTables';
import { DEFAULT_GAME } from '../../data/lotteryPresets';
import { openTestServices } from '../../tests/support/testServices';

const GAME = { ...DEFAULT_GAME, mainMax: 6, mainPick: 3, bonusMax: 4, bonusPick: 1 };
const COLUMNS = [
  { name: 'Date', type: 'date' },
  ...['N1', 'N2', 'N3', 'Bonus'].map((name) => ({ name, type: 'number' })),
];
// Out of date order. From the newest: 1 2 5 + 1, 2 3 4 + 2, 1 2 3 + 1.
const LINES = ['2024-01-10,2,3,4,2', '2024-01-17,1,2,5,1', '2024-01-03,1,2,3,1'];

async function storeDraws(lines, configFields, textColumnName) {
  const { services } = await openTestServices();
  const columns = COLUMNS.map((column) =>
    column.name === textColumnName ? { ...column, type: 'text' } : column,
  );
  const rows = lines.map((line) => line.split(','));
  const dataset = await services.datasets.getDataset(
    await services.datasets.createDataset({ name: 'Draws', sourceType: 'csv', columns, rows }),
  );
  const [dateColumnId, ...ballColumnIds] = dataset.columns.map(({ id }) => id);
  await services.lottery.saveConfig(dataset.id, {
    ...GAME,
    numberColumnIds: ballColumnIds.slice(0, 3),
    bonusColumnIds: ballColumnIds.slice(3),
    dateColumnId,
    isNewestFirst: false,
    range: FULL_RANGE,
    currentPoolsRange: null,
    ...configFields,
  });
  return { lottery: services.lottery, dataset };
}

async function analyzeLines(lines, configFields, textColumnName) {
  const { lottery, dataset } = await storeDraws(lines, configFields, textColumnName);
  return lottery.analyzeDataset(dataset.id);
}

const listField = ({ entries }, key) => entries.map((entry) => entry[key]);

describe('frequencies', () => {
  test('main and bonus numbers are counted apart', async () => {
    const { results } = await analyzeLines(LINES);

    expect(listField(results.main, 'count')).toEqual([2, 3, 2, 1, 1, 0]);
    expect(listField(results.bonus, 'count')).toEqual([2, 1, 0, 0]);
  });

  test('the expected count is the draws times the pick over the pool size', async () => {
    expect((await analyzeLines(LINES)).results.main.expectedCount).toBe(1.5);
  });

  test('equal counts share a rank and keep number order', async () => {
    const { ranking } = (await analyzeLines(LINES)).results.main;

    expect(ranking.map(({ rank, number }) => `${rank}:${number}`)).toEqual([
      '1:2',
      '2:1',
      '2:3',
      '4:4',
      '4:5',
      '6:6',
    ]);
  });

  test('pairs count main numbers only', async () => {
    const { ranking } = (await analyzeLines(LINES)).results.pairs;

    expect(ranking.map(({ low, high, count }) => `${low}-${high}:${count}`).join(' ')).toBe(
      '1-2:2 2-3:2 1-3:1 1-5:1 2-4:1 2-5:1 3-4:1',
    );
  });

  test('a digit game counts each digit, and a pair once a draw', async () => {
    const { results } = await analyzeLines(['2024-01-03,2,2,5,1'], { allowsRepeats: true });

    expect(listField(results.main, 'count')).toEqual([0, 2, 0, 0, 1, 0]);
    expect(results.pairs.ranking).toEqual([{ low: 2, high: 5, count: 1 }]);
  });

  test('the exported table has the figures of each number', async () => {
    const { rows } = buildFrequencyTable('table', (await analyzeLines(LINES)).results);

    expect(rows[2]).toEqual(['Main', '2', '3', '2', '1.5', '1', '1', '2024-01-10']);
    expect(rows[5]).toEqual(['Main', '6', '6', '0', '1.5', '', '3', '']);
  });
});

describe('order', () => {
  test('gaps count draws in date order', async () => {
    expect(listField((await analyzeLines(LINES)).results.main, 'gap')).toEqual([0, 0, 1, 1, 0, null]);
  });

  test('the longest gap includes both ends of the history', async () => {
    expect(listField((await analyzeLines(LINES)).results.main, 'longestGap')).toEqual([1, 0, 1, 1, 2, 3]);
  });

  test.each([
    [false, [1, 2, 3, 1]],
    [true, [2, 3, 4, 2]],
  ])(
    'without a date column and with isNewestFirst %s the latest draw is %j',
    async (isNewestFirst, expected) => {
      const { results } = await analyzeLines(LINES, { dateColumnId: null, isNewestFirst });

      expect(getDraw(results.draws, 0)).toEqual(expected);
    },
  );

  test('a row without a date counts as the oldest draw', async () => {
    const { results } = await analyzeLines([...LINES, ',4,5,6,4']);

    expect(getDraw(results.draws, 3)).toEqual([4, 5, 6, 4]);
  });

  test('a date range includes both of its days, whatever the time', async () => {
    const range = { ...FULL_RANGE, startDate: Date.UTC(2024, 0, 10), endDate: Date.UTC(2024, 0, 17) };

    const { results } = await analyzeLines([...LINES, '2024-01-17 21:30,4,5,6,4', '2024-01-18,4,5,6,4'], {
      range,
    });

    expect(results.draws.count).toBe(3);
  });
});

test.each([
  ['1,2,7,1', '7 is not in the pool 1–6'],
  ['1,2,3,5', 'Bonus 5 is not in the pool 1–4'],
  ['1,2,2.5,1', '2.5 is not in the pool 1–6'],
  ['1,2,-3,1', '-3 is not in the pool 1–6'],
  ['1,2,2,1', '2 is drawn twice'],
  ['1,,3,1', 'Has 2 numbers instead of 3'],
  ['1,2,3,', 'Has 0 bonus numbers instead of 1'],
])('the row %s is left out because "%s"', async (cells, reason) => {
  const { results, invalidRows } = await analyzeLines([...LINES, `2024-01-24,${cells}`]);

  expect(invalidRows.map(({ rowIndex, problem }) => [rowIndex, describeRowProblem(problem)])).toEqual([
    [3, reason],
  ]);
  expect(listField(results.main, 'count')).toEqual([2, 3, 2, 1, 1, 0]);
});

test('a bonus from the main pool cannot repeat a main number', async () => {
  const { invalidRows } = await analyzeLines(['2024-01-03,1,2,3,2'], { isBonusFromMainPool: true });

  expect(describeRowProblem(invalidRows[0].problem)).toBe('Bonus 2 is drawn twice');
});

describe('a saved config', () => {
  test('still reads a ball column that has become text', async () => {
    const { config, results } = await analyzeLines(LINES, {}, 'N1');

    expect([config.mainMax, results.draws.count]).toEqual([6, 3]);
  });

  test('gives way to a proposal when its date column has become text', async () => {
    const { config, isConfigOutdated, results } = await analyzeLines(LINES, {}, 'Date');

    expect([isConfigOutdated, config.dateColumnId, results.draws.count]).toEqual([true, null, 3]);
  });

  test('gives way to a proposal when one of its columns is gone', async () => {
    const { isConfigOutdated } = await analyzeLines(LINES, { bonusColumnIds: ['deleted'] });

    expect(isConfigOutdated).toBe(true);
  });

  test('is forgotten by a reset', async () => {
    const { lottery, dataset } = await storeDraws(LINES, { mainMax: 99 });

    await lottery.resetConfig(dataset.id);

    expect((await lottery.analyzeDataset(dataset.id)).config.mainMax).toBe(5);
  });
});

test('an aborted analysis is cancelled', async () => {
  const { lottery, dataset } = await storeDraws(LINES);

  await expect(lottery.analyzeDataset(dataset.id, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'CANCELLED',
  });
});
