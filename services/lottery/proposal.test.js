import { describeGame } from '../../analysis/lottery/game';
import { DEFAULT_GAME } from '../../data/lotteryPresets';
import { generateDraws, getDrawDay, getPresetGame, toDrawsCsv } from '../../tests/support/lotteryFiles';
import { importContent, openTestServices } from '../../tests/support/testServices';
import { formatIsoDate } from '../../utils/formatDate';

const powerball = getPresetGame('Powerball');
const SIX_BALL_HEADER = 'Date,N1,N2,N3,N4,N5,N6';
const POWERBALL_HEADER = 'Date,N1,N2,N3,N4,N5,Powerball';

const padNumbers = (numbers) => numbers.map((number) => String(number).padStart(2, '0')).join(' ');
const rotateNumbers = (numbers, count) =>
  numbers.map((_, index) => numbers[(index + count) % numbers.length]);

async function proposeFor(content, importOptions) {
  const context = await openTestServices();
  const dataset = await importContent(context, 'draws.csv', content, importOptions);
  const { config, results, invalidRows } = await context.services.lottery.analyzeDataset(dataset.id);
  const listNames = (ids) => ids.map((id) => dataset.columns.find((column) => column.id === id).name).join();
  return {
    pools: describeGame(config),
    numbers: listNames(config.numberColumnIds),
    bonus: listNames(config.bonusColumnIds),
    date: config.dateColumnId && listNames([config.dateColumnId]),
    isNewestFirst: config.isNewestFirst,
    startDay: config.range.startDate && formatIsoDate(config.range.startDate),
    drawCount: results?.draws.count,
    invalidRowCount: invalidRows?.length,
  };
}

describe('columns', () => {
  test('one cell holds every ball, the last being the bonus, and a multiplier is no ball', async () => {
    const toCells = (draw, index) => [getDrawDay(index), padNumbers(draw), 2 + (index % 3)];

    const proposal = await proposeFor(
      toDrawsCsv('Draw Date,Winning Numbers,Multiplier', generateDraws(powerball, 200), toCells),
    );

    expect(proposal).toMatchObject({ numbers: 'Winning Numbers', bonus: '', pools: '5 of 1–69 + 1 of 1–26' });
  });

  test('a bonus column follows a cell of main numbers', async () => {
    const toCells = (draw) => [padNumbers(draw.slice(0, 5)), draw[5]];

    const proposal = await proposeFor(
      toDrawsCsv('Numbers,Mega Ball', generateDraws(getPresetGame('Mega Millions'), 300), toCells),
    );

    expect(proposal).toMatchObject({
      numbers: 'Numbers',
      bonus: 'Mega Ball',
      pools: '5 of 1–70 + 1 of 1–24',
    });
  });

  test('two star columns are the bonus, and summaries, winner counts and a deadline are ignored', async () => {
    const header =
      'date_de_forclusion,date_de_tirage,boule_1,boule_2,boule_3,boule_4,boule_5,étoile_1,étoile_2,boules_gagnantes,nombre_de_gagnant_au_rang1_Etoile+';
    const toCells = (draw, index) => [
      getDrawDay(index + 9),
      getDrawDay(index),
      ...draw,
      `-${draw.slice(0, 5).join('-')}-`,
      index % 4,
    ];

    const proposal = await proposeFor(
      toDrawsCsv(header, generateDraws(getPresetGame('EuroMillions'), 100), toCells),
    );

    expect(proposal).toMatchObject({
      numbers: 'boule_1,boule_2,boule_3,boule_4,boule_5',
      bonus: 'étoile_1,étoile_2',
      date: 'date_de_tirage',
      pools: '5 of 1–50 + 2 of 1–12',
    });
  });

  test('a bonus that never repeats a main number comes from the main pool', async () => {
    const header = 'Ball 1,Ball 2,Ball 3,Ball 4,Ball 5,Ball 6,Bonus Ball,Ball Set,DrawNumber';
    const toCells = (draw, index) => [...draw, 1 + (index % 8), index + 1];

    const proposal = await proposeFor(
      toDrawsCsv(header, generateDraws(getPresetGame('UK Lotto'), 52), toCells),
    );

    expect(proposal).toMatchObject({ bonus: 'Bonus Ball', pools: '6 of 1–59 + 1 bonus' });
  });

  test('a file without a header and with unsorted balls shows its bonus by its repeats', async () => {
    const toCells = (draw, index) => [
      'Game',
      1 + (index % 12),
      2000 + index,
      ...rotateNumbers(draw.slice(0, 5), index),
      draw[5],
      2 + (index % 4),
    ];
    const content = toDrawsCsv('', generateDraws(powerball, 300), toCells).trimStart();

    const proposal = await proposeFor(content, { hasHeader: false });

    expect(proposal).toMatchObject({ pools: '5 of 1–69 + 1 of 1–26', drawCount: 300 });
  });

  test('a draw counter beside unnamed balls is no ball', async () => {
    const toCells = (draw, index) => [index + 1, ...draw];

    const proposal = await proposeFor(toDrawsCsv('#,A,B,C,D,E,F', generateDraws(DEFAULT_GAME, 40), toCells));

    expect(proposal).toMatchObject({ numbers: 'A,B,C,D,E,F', pools: '6 of 1–49' });
  });

  test('a falling draw counter shows that the newest draw is first', async () => {
    const toCells = (draw, index) => [900 - index, ...draw];

    const proposal = await proposeFor(
      toDrawsCsv('Draw,N1,N2,N3,N4,N5,N6', generateDraws(DEFAULT_GAME, 40), toCells),
    );

    expect(proposal.isNewestFirst).toBe(true);
  });

  test('a bonus that the lottery has dropped gives way to the current one', async () => {
    const game = { ...DEFAULT_GAME, bonusMin: 0, bonusMax: 9, bonusPick: 1 };
    const toCells = (draw, index) => [
      ...draw.slice(0, 6),
      ...(index < 300 ? [draw[6] + 1, ''] : ['', draw[6]]),
    ];
    const header = 'Zahl1,Zahl2,Zahl3,Zahl4,Zahl5,Zahl6,Zusatzzahl,Superzahl';

    const proposal = await proposeFor(toDrawsCsv(header, generateDraws(game, 600), toCells));

    expect(proposal).toMatchObject({
      bonus: 'Superzahl',
      pools: '6 of 1–49 + 1 of 0–9',
      drawCount: 300,
      invalidRowCount: 0,
    });
  });

  test.each([
    ['one column each', 'Digit 1,Digit 2,Digit 3', (draw) => draw],
    ['one cell with dashes', 'Result', (draw) => [draw.join('-')]],
    ['one cell with leading zeros', 'Winning number', (draw) => [draw.join('')]],
    ['one cell without leading zeros', 'Winning number', (draw) => [Number(draw.join(''))]],
  ])('digits in %s are a digit game', async (_, header, toCells) => {
    const proposal = await proposeFor(
      toDrawsCsv(header, generateDraws(getPresetGame('Pick 3'), 200), toCells),
    );

    expect(proposal).toMatchObject({ pools: '3 of 0–9, with repeats', drawCount: 200 });
  });

  test.each([
    ['a sales table', 'Date,Product,Quantity,Total\n2024-01-02,Tea,3,7.50\n2024-01-03,Coffee,1,2.50'],
    ['a header alone', 'Ball 1,Ball 2,Ball 3\n,,x'],
  ])('%s has no draws', async (_, content) => {
    expect(await proposeFor(content)).toMatchObject({ numbers: '', drawCount: undefined });
  });
});

describe('pools', () => {
  const joinEras = (...eras) =>
    eras.flatMap(([game, drawCount], index) => generateDraws(game, drawCount, `era ${index}`));
  const toDatedFrom = (firstDate) => (draw, index) => [getDrawDay(index, firstDate), ...draw];

  test('an unusual pool is read from the draws', async () => {
    const draws = generateDraws({ ...DEFAULT_GAME, mainMax: 37 }, 100);

    expect(await proposeFor(toDrawsCsv(SIX_BALL_HEADER, draws))).toMatchObject({
      pools: '6 of 1–37',
      startDay: null,
    });
  });

  test('a few draws that miss the top numbers take the pools of a known lottery', async () => {
    const content = 'Numbers\n11 21 27 36 62 24\n14 18 36 49 67 18\n18 31 36 43 47 20';

    expect((await proposeFor(content)).pools).toBe('5 of 1–69 + 1 of 1–26');
  });

  test('a mistyped number makes its row invalid and changes neither the pool nor the range', async () => {
    const draws = generateDraws(DEFAULT_GAME, 300);
    draws[250] = [4, 17, 23, 30, 40, 94];

    const proposal = await proposeFor(toDrawsCsv(SIX_BALL_HEADER, draws));

    expect(proposal).toMatchObject({ pools: '6 of 1–49', drawCount: 299, invalidRowCount: 1 });
  });

  test.each([
    ['grew', 45, 52],
    ['shrank', 52, 45],
  ])('the draws before a pool %s are left out', async (_, olderMax, mainMax) => {
    const draws = joinEras(
      [{ ...DEFAULT_GAME, mainMax: olderMax }, 1000],
      [{ ...DEFAULT_GAME, mainMax }, 100],
    );

    const { pools, drawCount, invalidRowCount } = await proposeFor(toDrawsCsv(SIX_BALL_HEADER, draws));

    expect([pools, invalidRowCount]).toEqual([`6 of 1–${mainMax}`, 0]);
    expect(Math.abs(drawCount - 100)).toBeLessThan(5);
  });

  test('the draws before a change are left out of a file without dates', async () => {
    const draws = joinEras([DEFAULT_GAME, 300], [{ ...DEFAULT_GAME, mainMax: 59 }, 200]);

    const { drawCount } = await proposeFor(toDrawsCsv('N1,N2,N3,N4,N5,N6', draws, (draw) => draw));

    expect(Math.abs(drawCount - 200)).toBeLessThan(5);
  });

  test('the latest of several changes takes its day from the preset', async () => {
    const draws = joinEras(
      [{ ...powerball, mainMax: 59, bonusMax: 39 }, 100],
      [{ ...powerball, mainMax: 59, bonusMax: 35 }, 200],
      [powerball, 300],
    );

    const proposal = await proposeFor(
      toDrawsCsv(POWERBALL_HEADER, draws, toDatedFrom(Date.UTC(2015, 9, 7 - 300 * 7))),
    );

    expect(proposal).toMatchObject({
      pools: '5 of 1–69 + 1 of 1–26',
      startDay: '2015-10-07',
      drawCount: 300,
    });
  });

  test('a bonus pool that lately lost one number is recognized from the preset', async () => {
    const game = getPresetGame('Mega Millions');
    const draws = joinEras([{ ...game, bonusMax: 25 }, 400], [game, 60]);

    const proposal = await proposeFor(
      toDrawsCsv(POWERBALL_HEADER, draws, toDatedFrom(Date.UTC(2025, 3, 8 - 400 * 7))),
    );

    expect(proposal).toMatchObject({ pools: '5 of 1–70 + 1 of 1–24', startDay: '2025-04-08', drawCount: 60 });
  });

  test.each(['a', 'b', 'c', 'd', 'e'])('unchanged pools keep every draw (seed %s)', async (seed) => {
    const proposal = await proposeFor(toDrawsCsv(POWERBALL_HEADER, generateDraws(powerball, 2000, seed)));

    expect(proposal).toMatchObject({ startDay: null, drawCount: 2000 });
  });
});
